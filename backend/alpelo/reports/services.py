from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from alpelo.accounts.models import User
from alpelo.catalog.limits import require_feature
from alpelo.catalog.plans import Feature
from alpelo.core.rate_limits import consume_rate_limit
from alpelo.pets.models import Pet
from alpelo.reports.models import RecordScope, Report, ReportKind
from alpelo.reports.tasks import render_report

REPORT_LIFETIME = timedelta(hours=1)
FEATURE_BY_KIND: dict[str, Feature] = {
    ReportKind.RECORD: Feature.RECORD_PDF,
    ReportKind.YEARLY: Feature.YEARLY_REPORT,
}


@transaction.atomic
def create_report(
    *,
    user: User,
    pet: Pet,
    language: str,
    kind: str,
    scope: str = RecordScope.FULL,
    year: int | None = None,
) -> Report:
    """Queue the rendering. If Redis is down, `recover_reports` queues it later."""
    require_feature(plan=pet.household.plan, feature=FEATURE_BY_KIND[kind])
    if year is not None and year > pet.household.get_today().year:
        raise ValidationError({"year": _("That year has not started yet.")})
    consume_rate_limit(scope="report_per_user", subject=str(user.id))
    report = Report.objects.create(
        pet=pet,
        requested_by=user,
        kind=kind,
        scope=scope,
        year=year,
        language=language,
        expires_at=timezone.now() + REPORT_LIFETIME,
    )
    transaction.on_commit(lambda: render_report.delay(str(report.id)), robust=True)
    return report
