import logging
from datetime import timedelta

from celery import shared_task
from celery.schedules import crontab
from django.utils import timezone

from alpelo.billing.models import Subscription
from alpelo.billing.purchases import verify_purchase
from alpelo.billing.stores.purchase import (
    PurchaseNotFoundError,
    StoreNotConfiguredError,
    StoreUnavailableError,
)
from alpelo.core.scheduling import periodic_task

logger = logging.getLogger(__name__)

# Longer than the stores' payment retries and pauses, after which a subscription can still resume.
RECHECK_PERIOD_AFTER_EXPIRY = timedelta(days=120)


@periodic_task(crontab(hour=7, minute=15))
def recheck_subscriptions() -> None:
    """Catch the refunds, renewals and plan changes whose notification was lost."""
    subscriptions = Subscription.objects.open().filter(
        household__isnull=False, expires_at__gt=timezone.now() - RECHECK_PERIOD_AFTER_EXPIRY
    )
    for store, purchase_id in subscriptions.values_list("store", "purchase_id").iterator():
        refresh_purchase.delay(store, purchase_id)


@shared_task(autoretry_for=(StoreUnavailableError,), retry_backoff=60, max_retries=6)
def refresh_purchase(store: str, receipt: str) -> None:
    try:
        verify_purchase(store=store, receipt=receipt)
    except (PurchaseNotFoundError, StoreNotConfiguredError) as error:
        logger.warning("A purchase in store=%s was not refreshed: %s", store, error)
