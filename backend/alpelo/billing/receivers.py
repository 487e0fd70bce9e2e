from typing import Any

from django.dispatch import receiver

from alpelo.billing.expiry import resolve_plan_expiry
from alpelo.households.models import Household
from alpelo.households.reconciliation import plan_expiry_due


@receiver(plan_expiry_due)
def handle_plan_expiry_due(household: Household, **kwargs: Any) -> None:
    resolve_plan_expiry(household_id=household.id)
