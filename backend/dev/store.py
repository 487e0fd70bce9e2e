"""A stand-in for the App Store: it sells any product for free, and the real client verifies it."""

import json
from datetime import datetime, timedelta
from typing import Any

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from redis import Redis
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from alpelo.billing.models import Store
from alpelo.catalog.plans import get_plans_by_product_id
from alpelo.core.validation import validate_body
from alpelo.core.views import PublicAPIView
from dev.identity_provider import sign_claims

ACTIVE_STATUS = 1
EXPIRED_STATUS = 2
GRACE_PERIOD = timedelta(days=16)
PURCHASE_RETENTION = timedelta(days=400)
NOT_FOUND_BODY = {"errorCode": 4040010, "errorMessage": "Transaction id not found."}

redis_client = Redis.from_url(settings.REDIS_URL)


def build_status_response(
    *,
    transaction_id: str,
    account_token: str,
    product_id: str,
    renewal_product_id: str,
    status: int,
    expires_at: datetime,
) -> dict[str, Any]:
    """Build the StatusResponse of Apple's Get All Subscription Statuses."""
    identifiers = {"originalTransactionId": transaction_id, "productId": product_id}
    transaction = {
        **identifiers,
        "bundleId": settings.IOS_BUNDLE_ID,
        "expiresDate": int(expires_at.timestamp() * 1000),
        **({"appAccountToken": account_token} if account_token else {}),
    }
    renewal = {
        **identifiers,
        "autoRenewStatus": int(bool(renewal_product_id)),
        "autoRenewProductId": renewal_product_id or product_id,
        "gracePeriodExpiresDate": int((expires_at + GRACE_PERIOD).timestamp() * 1000),
    }
    last_transaction = {
        "originalTransactionId": transaction_id,
        "status": status,
        "signedTransactionInfo": sign_claims(transaction),
        "signedRenewalInfo": sign_claims(renewal),
    }
    return {
        "bundleId": settings.IOS_BUNDLE_ID,
        "data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [last_transaction]}],
    }


class StorePurchaseSerializer(serializers.Serializer[None]):
    product_id = serializers.ChoiceField(list(get_plans_by_product_id()))
    household_id = serializers.UUIDField()
    will_renew = serializers.BooleanField(default=True)
    status = serializers.IntegerField(min_value=1, max_value=5, default=ACTIVE_STATUS)


class StorePurchaseView(PublicAPIView):
    schema = None

    def post(self, request: Request) -> Response:
        """Start a subscription now, replacing the household's previous one."""
        body = validate_body(StorePurchaseSerializer, request)
        transaction_id = str(body["household_id"].int)
        purchase = json.dumps({**body, "purchased_at": timezone.now()}, default=str)
        redis_client.set(f"dev_store:{transaction_id}", purchase, ex=PURCHASE_RETENTION)
        return Response({"store": Store.APPLE, "receipt": transaction_id})


def serve_subscription_status(request: HttpRequest, transaction_id: str) -> JsonResponse:
    stored_purchase = redis_client.get(f"dev_store:{transaction_id}")
    if stored_purchase is None:
        return JsonResponse(NOT_FOUND_BODY, status=404)
    purchase = json.loads(stored_purchase)
    product_id = purchase["product_id"]
    period = timedelta(days=365 if product_id.endswith("yearly") else 30)
    purchased_at = datetime.fromisoformat(purchase["purchased_at"])
    renewal_count = (timezone.now() - purchased_at) // period if purchase["will_renew"] else 0
    expires_at = purchased_at + period * (renewal_count + 1)
    return JsonResponse(
        build_status_response(
            transaction_id=transaction_id,
            account_token=purchase["household_id"],
            product_id=product_id,
            renewal_product_id=product_id if purchase["will_renew"] else "",
            status=purchase["status"] if expires_at > timezone.now() else EXPIRED_STATUS,
            expires_at=expires_at,
        )
    )
