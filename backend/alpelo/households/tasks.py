from celery import shared_task
from celery.schedules import crontab
from django.db.models import Q
from django.utils import timezone

from alpelo.catalog.plans import Plan
from alpelo.core.scheduling import periodic_task
from alpelo.households.models import Household
from alpelo.households.reconciliation import reconcile_household


@periodic_task(crontab())
def reconcile_due_households() -> None:
    """Queue one task per household with an expiry due, so that one failure delays no other."""
    now = timezone.now()
    households = Household.objects.filter(
        Q(next_membership_expiry__lte=now) | (Q(plan_expires_at__lte=now) & ~Q(plan=Plan.FREE))
    )
    for household_id in households.values_list("id", flat=True):
        reconcile_due_household.delay(str(household_id))


@shared_task
def reconcile_due_household(household_id: str) -> None:
    for household in Household.objects.filter(id=household_id):
        reconcile_household(household=household)
