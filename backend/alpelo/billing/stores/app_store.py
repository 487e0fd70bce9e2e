"""The App Store Server API and its version 2 notifications."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Any

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from alpelo.billing.models import ENTITLING_STATUSES, SubscriptionStatus
from alpelo.billing.stores.purchase import (
    REQUEST_TIMEOUT_SECONDS,
    PurchaseNotFoundError,
    StoreNotConfiguredError,
    StorePurchase,
)
from alpelo.catalog.plans import get_plans_by_product_id

STATUS_BY_CODE = {
    1: SubscriptionStatus.ACTIVE,
    2: SubscriptionStatus.ENDED,  # Expired.
    3: SubscriptionStatus.SUSPENDED,  # In billing retry.
    4: SubscriptionStatus.GRACE,
    5: SubscriptionStatus.ENDED,  # Refunded or revoked.
}
UNKNOWN_TRANSACTION_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND)


def fetch_purchase(transaction_id: str) -> StorePurchase:
    """Return the current state of the subscription that includes `transaction_id`."""
    purchases = [
        _parse_last_transaction(item)
        for group in _fetch_statuses(transaction_id)["data"]
        for item in group["lastTransactions"]
    ]
    plans_by_product_id = get_plans_by_product_id()
    purchases = [purchase for purchase in purchases if purchase.product_id in plans_by_product_id]
    if not purchases:
        raise PurchaseNotFoundError("the customer has no subscription to a catalog product")
    # The answer lists all of the customer's subscriptions, under their original transaction ids.
    return max(
        purchases,
        key=lambda purchase: (
            purchase.purchase_id == transaction_id,
            purchase.status in ENTITLING_STATUSES,
            purchase.expires_at,
        ),
    )


def read_notified_receipt(body: Any) -> Any:
    """Return the unverified transaction id in a notification, or None if it is about none."""
    signed_transaction = (
        _decode_payload(body["signedPayload"]).get("data", {}).get("signedTransactionInfo")
    )
    return signed_transaction and _decode_payload(signed_transaction)["originalTransactionId"]


def _fetch_statuses(transaction_id: str) -> Any:
    path = f"/inApps/v1/subscriptions/{transaction_id}"
    headers = {"Authorization": f"Bearer {_create_api_token()}"}
    with httpx.Client(headers=headers, timeout=REQUEST_TIMEOUT_SECONDS) as client:
        response = client.get(settings.APP_STORE_API_URL + path)
        # App Review buys in the sandbox. Before the first release, production can answer 401.
        if response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.UNAUTHORIZED):
            sandbox_response = client.get(settings.APP_STORE_SANDBOX_API_URL + path)
            if sandbox_response.status_code != HTTPStatus.NOT_FOUND:
                response = sandbox_response
    if response.status_code in UNKNOWN_TRANSACTION_STATUSES:
        raise PurchaseNotFoundError(f"the App Store answered {response.status_code}")
    return response.raise_for_status().json()


def _create_api_token() -> str:
    if not all(
        (settings.APP_STORE_ISSUER_ID, settings.APP_STORE_KEY_ID, settings.APP_STORE_PRIVATE_KEY)
    ):
        raise StoreNotConfiguredError("an APP_STORE_* setting is empty")
    now = timezone.now()
    return jwt.encode(
        {
            "iss": settings.APP_STORE_ISSUER_ID,
            "iat": now,
            "exp": now + timedelta(minutes=5),
            "aud": "appstoreconnect-v1",
            "bid": settings.IOS_BUNDLE_ID,
        },
        jwt.Key.load(settings.APP_STORE_PRIVATE_KEY, "ES256"),
        algorithm="ES256",
        headers={"kid": settings.APP_STORE_KEY_ID},
    )


def _parse_last_transaction(item: Any) -> StorePurchase:
    transaction = _decode_payload(item["signedTransactionInfo"])
    renewal = _decode_payload(item["signedRenewalInfo"])
    status = STATUS_BY_CODE[item["status"]]
    expiry_milliseconds = (
        renewal["gracePeriodExpiresDate"]
        if status == SubscriptionStatus.GRACE
        else transaction["expiresDate"]
    )
    return StorePurchase(
        purchase_id=item["originalTransactionId"],
        account_token=transaction.get("appAccountToken", ""),
        product_id=transaction["productId"],
        renewal_product_id=renewal["autoRenewProductId"] if renewal["autoRenewStatus"] else "",
        status=status,
        expires_at=datetime.fromtimestamp(expiry_milliseconds / 1000, UTC),
    )


def _decode_payload(signed_payload: str) -> dict[str, Any]:
    """Skip the signature: an API answer arrives over TLS, and a notification is never trusted."""
    return jwt.decode(signed_payload, options={"verify_signature": False})
