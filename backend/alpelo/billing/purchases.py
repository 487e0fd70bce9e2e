"""Records what a store's API says about a purchase. Nothing else grants or ends a subscription."""

import logging
from datetime import datetime
from uuid import UUID

import httpx
import jwt
from django.db import transaction
from django.utils import timezone

from alpelo.billing.entitlement import apply_entitlement
from alpelo.billing.models import Store, Subscription
from alpelo.billing.stores import app_store, google_play
from alpelo.billing.stores.purchase import StorePurchase, StoreUnavailableError
from alpelo.households.models import Household

logger = logging.getLogger(__name__)

FETCHERS = {
    Store.APPLE.value: app_store.fetch_purchase,
    Store.GOOGLE.value: google_play.fetch_purchase,
}
REPORTED_FIELDS = (
    "account_token",
    "replaced_purchase_id",
    "product_id",
    "renewal_product_id",
    "status",
    "expires_at",
)


def verify_purchase(*, store: str, receipt: str, claimant_id: UUID | None = None) -> Subscription:
    """Look `receipt` up in the store and update the plans that it affects. Hold no lock.

    The household `claimant_id` gets the purchase only if it belongs to no other one.
    Raises a `StoreError` when the store does not confirm the receipt.
    """
    checked_at = timezone.now()
    purchase = _fetch_purchase(store, receipt)
    subscription, affected_ids = _save_purchase(store, purchase, checked_at, claimant_id)
    for household in Household.objects.filter(id__in=affected_ids):
        apply_entitlement(household_id=household.id)
    if purchase.needs_acknowledgement and subscription.household_id is not None:
        _acknowledge_purchase(purchase)
    return subscription


def _fetch_purchase(store: str, receipt: str) -> StorePurchase:
    try:
        return FETCHERS[store](receipt)
    # An httpx error's message contains the receipt, which must stay out of the logs.
    except httpx.HTTPStatusError as error:
        cause = f"status {error.response.status_code}"
    except (httpx.HTTPError, jwt.PyJWTError, KeyError, ValueError) as error:
        cause = type(error).__name__
    raise StoreUnavailableError(f"the look-up in store={store} failed with {cause}")


@transaction.atomic
def _save_purchase(
    store: str, purchase: StorePurchase, checked_at: datetime, claimant_id: UUID | None
) -> tuple[Subscription, list[UUID]]:
    """Return the subscription and the ids of the households whose plan may have changed."""
    fields = {name: getattr(purchase, name) for name in REPORTED_FIELDS}
    subscription, is_new = Subscription.objects.select_for_update().get_or_create(
        store=store, purchase_id=purchase.purchase_id, defaults={**fields, "checked_at": checked_at}
    )
    previous_id = subscription.household_id
    replaced_id = (
        Subscription.objects.filter(store=store, purchase_id=purchase.replaced_purchase_id)
        .values_list("household_id", flat=True)
        .first()
    )
    # Of two parallel look-ups, the one that was sent later has the newer state.
    if checked_at >= subscription.checked_at:
        # Apple reuses the purchase id when a lapsed subscriber buys again for another household.
        if is_new or purchase.account_token != subscription.account_token:
            subscription.household_id = _find_household_id(purchase.account_token) or previous_id
        for name, value in fields.items():
            setattr(subscription, name, value)
        subscription.checked_at = checked_at
    subscription.household_id = subscription.household_id or replaced_id or claimant_id
    subscription.save()
    return subscription, list(filter(None, {subscription.household_id, previous_id, replaced_id}))


def _find_household_id(account_token: str) -> UUID | None:
    try:
        household_id = UUID(account_token)
    except ValueError:
        return None
    return household_id if Household.objects.filter(id=household_id).exists() else None


def _acknowledge_purchase(purchase: StorePurchase) -> None:
    try:
        google_play.acknowledge_purchase(purchase)
    except httpx.HTTPError as error:
        # The app acknowledges it too, and the daily re-check tries again.
        logger.warning("Acknowledging a Google Play purchase failed: %s", type(error).__name__)
