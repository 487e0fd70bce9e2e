"""Decides who gets the Monday email and when, and sends it at most once a week."""

import calendar
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.core.mail import EmailMultiAlternatives
from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone, translation
from django.utils.translation import gettext as _

from alpelo.catalog.plans import Feature, get_plans
from alpelo.core.emails import build_email
from alpelo.households.models import Membership, Role
from alpelo.households.reconciliation import reconcile_household
from alpelo.pets.models import Pet
from alpelo.reports.models import WeeklySummaryDelivery
from alpelo.reports.unsubscribe import build_unsubscribe_url
from alpelo.reports.weekly_summary import load_weekly_summary

DELIVERY_HOUR = 7
DELIVERY_RETENTION = timedelta(weeks=4)


def list_due_membership_ids() -> list[UUID]:
    """Return the recipients for whom it is Monday and whose email has not been sent."""
    recipients = _find_recipients()
    membership_ids: list[UUID] = []
    for time_zone in recipients.values_list("household__time_zone", flat=True).distinct():
        week_start = _find_due_week_start(time_zone)
        if week_start is not None:
            sent = WeeklySummaryDelivery.objects.filter(week_start=week_start).values("membership")
            pending = recipients.filter(household__time_zone=time_zone).exclude(id__in=sent)
            membership_ids.extend(pending.values_list("id", flat=True))
    return membership_ids


def deliver_weekly_summary(*, membership_id: UUID) -> None:
    recipients = _find_recipients().filter(id=membership_id).select_related("household", "user")
    member = recipients.first()
    if member is not None and reconcile_household(household=member.household):
        member = recipients.first()
    week_start = _find_due_week_start(member.household.time_zone) if member else None
    if member is None or week_start is None:
        return
    email = _build_summary_email(member, week_start)
    # The row commits before sending, so a task that is delivered again finds it.
    delivery, is_new = WeeklySummaryDelivery.objects.get_or_create(
        membership=member, week_start=week_start
    )
    if not is_new:
        return
    try:
        email.send()
    except OSError:  # SMTPException is one too.
        delivery.delete()
        raise


def delete_old_deliveries() -> None:
    cutoff = timezone.localdate() - DELIVERY_RETENTION
    WeeklySummaryDelivery.objects.filter(week_start__lt=cutoff).delete()


def _find_recipients() -> QuerySet[Membership]:
    plans = [plan["code"] for plan in get_plans() if Feature.WEEKLY_SUMMARY in plan["features"]]
    active_pets = Pet.objects.filter(household=OuterRef("household"), active=True, deleted_at=None)
    return Membership.objects.current().filter(
        Exists(active_pets),
        role=Role.OWNER,
        household__plan__in=plans,
        user__is_weekly_summary_enabled=True,
    )


def _find_due_week_start(time_zone: str) -> date | None:
    """Return today's date in `time_zone` if it is Monday there and past the delivery hour."""
    now = timezone.localtime(timezone=ZoneInfo(time_zone))
    return now.date() if now.weekday() == calendar.MONDAY and now.hour >= DELIVERY_HOUR else None


def _build_summary_email(member: Membership, week_start: date) -> EmailMultiAlternatives:
    user, household = member.user, member.household
    unsubscribe_url = build_unsubscribe_url(user=user)
    with translation.override(user.language), timezone.override(ZoneInfo(household.time_zone)):
        email = build_email(
            recipient=user.email,
            subject=_("This week at %(household)s") % {"household": household.name},
            template_name="reports/weekly_summary",
            context={
                "summary": load_weekly_summary(household=household, week_start=week_start),
                "recipient_name": user.display_name,
                "unsubscribe_url": unsubscribe_url,
            },
        )
    # RFC 8058: a mail client's own unsubscribe button sends a POST to this URL.
    email.extra_headers["List-Unsubscribe"] = f"<{unsubscribe_url}>"
    email.extra_headers["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    return email
