"""Applies plan and membership expiry, for requests and for the periodic task alike."""

from django.dispatch import Signal
from django.utils import timezone

from alpelo.households.models import Household, Membership
from alpelo.sync.writes import write_household

plan_expiry_due = Signal()
"""Sent with `household`, outside its lock, when its paid plan is past `plan_expires_at`.

The receiver renews or downgrades the plan. Parallel requests can each send it.
"""


def reconcile_household(*, household: Household) -> bool:
    """Apply what is due and return whether anything was. It runs no query when nothing is due."""
    now = timezone.now()
    is_membership_expiry_due = household.is_membership_expiry_due(now)
    is_plan_expiry_due = household.is_plan_expiry_due(now)
    if is_membership_expiry_due:
        with write_household(household_id=household.id) as write:
            for membership in Membership.objects.filter(
                household=household, deleted_at__isnull=True, ends_at__lte=now
            ):
                write.delete(membership)
    if is_plan_expiry_due:
        plan_expiry_due.send(sender=Household, household=household)
    return is_membership_expiry_due or is_plan_expiry_due
