"""Renews or downgrades a plan that is past `plan_expires_at`."""

import logging
from uuid import UUID

from django.utils import timezone

from alpelo.billing.entitlement import EXPIRY_RETRY_INTERVAL, apply_entitlement
from alpelo.billing.models import Subscription
from alpelo.billing.purchases import verify_purchase
from alpelo.billing.stores.purchase import StoreError
from alpelo.sync.writes import write_household

logger = logging.getLogger(__name__)


def resolve_plan_expiry(*, household_id: UUID) -> None:
    if not _claim_expiry(household_id):
        return
    for subscription in Subscription.objects.open().filter(household_id=household_id):
        try:
            verify_purchase(store=subscription.store, receipt=subscription.purchase_id)
        except StoreError as error:
            logger.error("The renewal of subscription %s is unknown: %s", subscription.id, error)
    apply_entitlement(household_id=household_id)


def _claim_expiry(household_id: UUID) -> bool:
    """Postpone the expiry, so that only this caller waits for the store. False if it is not due."""
    with write_household(household_id=household_id) as write:
        now = timezone.now()
        if not write.household.is_plan_expiry_due(now):
            return False
        write.household.plan_expires_at = now + EXPIRY_RETRY_INTERVAL
        write.save(write.household)
        return True
