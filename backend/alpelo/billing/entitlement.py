"""Derives a household's plan from its subscriptions."""

from datetime import datetime, timedelta
from uuid import UUID

from django.utils import timezone

from alpelo.billing.active_pets import fit_pets_to_plan
from alpelo.billing.models import ENTITLING_STATUSES, Subscription
from alpelo.catalog.plans import Plan, get_plans_by_product_id
from alpelo.sync.writes import write_household

# How long a plan outlasts its paid period while the store confirms neither a renewal nor the end.
UNCONFIRMED_EXPIRY_TOLERANCE = timedelta(days=3)
# How often the store is asked during that time.
EXPIRY_RETRY_INTERVAL = timedelta(minutes=15)


def find_entitling_subscription(*, household_id: UUID) -> Subscription | None:
    """Return the subscription with the highest plan and, among equals, the latest expiry."""
    subscriptions = Subscription.objects.open().filter(
        household_id=household_id,
        status__in=ENTITLING_STATUSES,
        expires_at__gt=timezone.now() - UNCONFIRMED_EXPIRY_TOLERANCE,
    )
    return max(
        subscriptions,
        key=lambda item: (Plan.values.index(_get_subscribed_plan(item)), item.expires_at),
        default=None,
    )


def find_displayed_subscription(*, household_id: UUID) -> Subscription | None:
    """Return the entitling subscription, or else the latest one that waits for a payment."""
    return find_entitling_subscription(household_id=household_id) or (
        Subscription.objects.open()
        .filter(household_id=household_id)
        .exclude(status__in=ENTITLING_STATUSES)
        .order_by("expires_at")
        .last()
    )


def apply_entitlement(*, household_id: UUID) -> None:
    """Set the plan and its expiry from the stored subscriptions. Repeating it is harmless."""
    with write_household(household_id=household_id) as write:
        household = write.household
        subscription = find_entitling_subscription(household_id=household_id)
        plan = _get_subscribed_plan(subscription) if subscription else Plan.FREE
        expires_at = _get_plan_expiry(subscription) if subscription else None
        if (plan, expires_at) == (household.plan, household.plan_expires_at):
            return
        previous_plan = household.plan
        household.plan = plan
        household.plan_expires_at = expires_at
        if plan != previous_plan:
            fit_pets_to_plan(write=write, previous_plan=previous_plan)
        write.save(household)


def _get_subscribed_plan(subscription: Subscription) -> str:
    return get_plans_by_product_id()[subscription.product_id]


def _get_plan_expiry(subscription: Subscription) -> datetime:
    now = timezone.now()
    return subscription.expires_at if subscription.expires_at > now else now + EXPIRY_RETRY_INTERVAL
