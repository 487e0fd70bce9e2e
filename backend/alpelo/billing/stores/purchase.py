"""What both store clients return and raise."""

from dataclasses import dataclass
from datetime import datetime

from alpelo.billing.models import SubscriptionStatus

REQUEST_TIMEOUT_SECONDS = 5


@dataclass(frozen=True, kw_only=True)
class StorePurchase:
    """A store's answer. `Subscription` describes the fields that it stores."""

    purchase_id: str
    account_token: str
    product_id: str
    renewal_product_id: str
    status: SubscriptionStatus
    expires_at: datetime
    replaced_purchase_id: str = ""
    needs_acknowledgement: bool = False


class StoreError(Exception):
    pass


class StoreNotConfiguredError(StoreError):
    """The server has no credentials for the store."""


class StoreUnavailableError(StoreError):
    """The store did not answer, refused the server's credentials or sent an unreadable body."""


class PurchaseNotFoundError(StoreError):
    """The store knows no subscription to a catalog product under the receipt."""
