"""The Google Play Developer API and its real-time developer notifications."""

import base64
import json
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Any

import httpx
import jwt
from django.conf import settings
from django.core.cache import cache
from django.utils import timezone

from alpelo.billing.models import ENTITLING_STATUSES, SubscriptionStatus
from alpelo.billing.stores.purchase import (
    REQUEST_TIMEOUT_SECONDS,
    PurchaseNotFoundError,
    StoreNotConfiguredError,
    StorePurchase,
)
from alpelo.catalog.plans import get_plans_by_product_id

STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.GRACE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.SUSPENDED,
    "SUBSCRIPTION_STATE_PENDING": SubscriptionStatus.PENDING,
    "SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": SubscriptionStatus.ENDED,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.ENDED,
}
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
ACCESS_TOKEN_CACHE_KEY = "google_play_access_token"
# An access token is valid for an hour.
ACCESS_TOKEN_CACHE_SECONDS = 30 * 60


def fetch_purchase(purchase_token: str) -> StorePurchase:
    response = _send_request("GET", f"subscriptionsv2/tokens/{purchase_token}")
    if response.status_code in UNKNOWN_TOKEN_STATUSES:
        raise PurchaseNotFoundError(f"Google Play answered {response.status_code}")
    body = response.raise_for_status().json()
    plans_by_product_id = get_plans_by_product_id()
    items = [item for item in body["lineItems"] if item["productId"] in plans_by_product_id]
    if not items:
        raise PurchaseNotFoundError("the purchase has no catalog product")
    # An item that is unpaid, or that starts at the next renewal, has no expiry time.
    item = max(items, key=lambda item: item.get("expiryTime", ""))
    is_paid = "expiryTime" in item
    expires_at = datetime.fromisoformat(item["expiryTime"]) if is_paid else timezone.now()
    status = _get_status(body, expires_at)
    return StorePurchase(
        purchase_id=purchase_token,
        account_token=body.get("externalAccountIdentifiers", {}).get(
            "obfuscatedExternalAccountId", ""
        ),
        product_id=item["productId"],
        renewal_product_id=_get_renewal_product_id(item),
        status=status,
        expires_at=expires_at,
        # A plan change that was never paid replaces nothing.
        replaced_purchase_id=body.get("linkedPurchaseToken", "") if "startTime" in body else "",
        needs_acknowledgement=status in ENTITLING_STATUSES
        and body["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_PENDING",
    )


def acknowledge_purchase(purchase: StorePurchase) -> None:
    """Google refunds a purchase that is not acknowledged within three days."""
    path = f"subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
    _send_request("POST", path, body={}).raise_for_status()


def read_notified_receipt(body: Any) -> Any:
    """Return the unverified purchase token in a Pub/Sub push, or None if it is about none."""
    notification = json.loads(base64.b64decode(body["message"]["data"]))
    event = notification.get("subscriptionNotification") or notification.get(
        "voidedPurchaseNotification"
    )
    return event and event["purchaseToken"]


def _get_status(body: Any, expires_at: datetime) -> SubscriptionStatus:
    # A plan change can report the old purchase first. It stays until its replacement is recorded.
    if "replacementCancellation" in body.get("canceledStateContext", {}):
        return SubscriptionStatus.ACTIVE
    state = body["subscriptionState"]
    # Past the expiry time, only a cancellation is final: a renewal can still be in progress.
    if state == "SUBSCRIPTION_STATE_CANCELED" and expires_at <= timezone.now():
        return SubscriptionStatus.ENDED
    return STATUS_BY_STATE[state]


def _get_renewal_product_id(item: Any) -> str:
    if "deferredItemReplacement" in item:
        return str(item["deferredItemReplacement"]["productId"])
    return item["productId"] if item.get("autoRenewingPlan", {}).get("autoRenewEnabled") else ""


def _send_request(method: str, path: str, body: dict[str, Any] | None = None) -> httpx.Response:
    if not (settings.GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL and settings.GOOGLE_PLAY_PRIVATE_KEY):
        raise StoreNotConfiguredError("a GOOGLE_PLAY_* setting is empty")
    access_token = cache.get_or_set(
        ACCESS_TOKEN_CACHE_KEY, _fetch_access_token, ACCESS_TOKEN_CACHE_SECONDS
    )
    application_path = f"androidpublisher/v3/applications/{settings.ANDROID_PACKAGE_NAME}"
    return httpx.request(
        method,
        f"{settings.GOOGLE_PLAY_API_URL}/{application_path}/purchases/{path}",
        headers={"Authorization": f"Bearer {access_token}"},
        json=body,
        timeout=REQUEST_TIMEOUT_SECONDS,
    )


def _fetch_access_token() -> str:
    now = timezone.now()
    assertion = jwt.encode(
        {
            "iss": settings.GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL,
            "scope": "https://www.googleapis.com/auth/androidpublisher",
            "aud": settings.GOOGLE_OAUTH_TOKEN_URL,
            "iat": now,
            "exp": now + timedelta(minutes=5),
        },
        jwt.Key.load(settings.GOOGLE_PLAY_PRIVATE_KEY, "RS256"),
        algorithm="RS256",
    )
    form = {"grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer", "assertion": assertion}
    response = httpx.post(
        settings.GOOGLE_OAUTH_TOKEN_URL, data=form, timeout=REQUEST_TIMEOUT_SECONDS
    )
    return str(response.raise_for_status().json()["access_token"])
