from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from django.utils import timezone

from alpelo.core.scheduling import periodic_task
from alpelo.reports.models import Report
from alpelo.reports.rendering import (
    RENDER_TIMEOUT,
    complete_report,
    fail_exhausted_reports,
    find_unclaimed_reports,
)
from alpelo.reports.weekly_delivery import (
    delete_old_deliveries,
    deliver_weekly_summary,
    list_due_membership_ids,
)


@shared_task(soft_time_limit=RENDER_TIMEOUT // timedelta(seconds=1))
def render_report(report_id: str) -> None:
    complete_report(report_id=UUID(report_id))


@periodic_task(crontab())
def recover_reports() -> None:
    """Deletes expired reports, and queues those that Redis never received or a worker lost."""
    Report.objects.filter(expires_at__lte=timezone.now()).delete()
    fail_exhausted_reports()
    for report_id in find_unclaimed_reports().values_list("id", flat=True):
        render_report.delay(str(report_id))


@shared_task
def send_weekly_summary(membership_id: str) -> None:
    deliver_weekly_summary(membership_id=UUID(membership_id))


@periodic_task(crontab(minute=0))
def queue_weekly_summaries() -> None:
    """Runs hourly to reach each time zone's Monday morning, and to retry failed deliveries."""
    delete_old_deliveries()
    for membership_id in list_due_membership_ids():
        send_weekly_summary.delay(str(membership_id))
