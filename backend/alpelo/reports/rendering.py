"""The worker's side of a report: claims it, renders it and stores the result."""

from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.core.files.storage import default_storage
from django.db.models import F, Q, QuerySet
from django.utils import timezone, translation

from alpelo.reports.models import Report, ReportStatus
from alpelo.reports.pet_record import load_pet_record
from alpelo.reports.yearly_report import load_yearly_report

RENDER_TIMEOUT = timedelta(minutes=4)
# A report that has been rendering for this long has lost its worker.
ABANDONED_AFTER = RENDER_TIMEOUT + timedelta(minutes=1)
MAXIMUM_ATTEMPT_COUNT = 2


def find_unclaimed_reports() -> QuerySet[Report]:
    abandoned_before = timezone.now() - ABANDONED_AFTER
    return Report.objects.filter(
        Q(status=ReportStatus.QUEUED)
        | Q(status=ReportStatus.RENDERING, started_at__lt=abandoned_before)
    )


def fail_exhausted_reports() -> None:
    """Stop retrying a report whose rendering keeps killing its worker."""
    exhausted = find_unclaimed_reports().filter(attempt_count__gte=MAXIMUM_ATTEMPT_COUNT)
    exhausted.update(status=ReportStatus.FAILED)


def complete_report(*, report_id: UUID) -> None:
    """Does nothing if another worker has the report, so a task can be delivered twice."""
    unclaimed = find_unclaimed_reports().filter(attempt_count__lt=MAXIMUM_ATTEMPT_COUNT)
    is_claimed = unclaimed.filter(id=report_id).update(
        status=ReportStatus.RENDERING,
        started_at=timezone.now(),
        attempt_count=F("attempt_count") + 1,
    )
    if not is_claimed:
        return
    reports = Report.objects.filter(id=report_id)
    try:
        content = _render_report(reports.select_related("pet__household", "pet__photo").get())
    except Exception:
        reports.update(status=ReportStatus.FAILED)
        raise
    reports.update(status=ReportStatus.READY, content=content)


def _render_report(report: Report) -> bytes:
    # API processes import this module to queue the task, and must not load WeasyPrint and Pango.
    from alpelo.reports.pdf import render_pdf

    pet = report.pet
    # A restore can bring back a row whose file is gone, and the record matters more than its photo.
    if pet.photo and not default_storage.exists(str(pet.photo.content.name)):
        pet.photo = None
    with (
        translation.override(report.language),
        timezone.override(ZoneInfo(pet.household.time_zone)),
    ):
        if report.year is None:
            return render_pdf(
                template_name="reports/record.html",
                context={"record": load_pet_record(pet=pet, scope=report.scope)},
                photo=pet.photo,
            )
        return render_pdf(
            template_name="reports/yearly_report.html",
            context={"report": load_yearly_report(pet=pet, year=report.year)},
            photo=pet.photo,
        )
