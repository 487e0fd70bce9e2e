"""What the app and the stores send to the billing routes."""

import base64
import json
from datetime import UTC, datetime, timedelta
from typing import Any

from rest_framework.test import APIClient

from alpelo.households.models import Household
from dev.identity_provider import sign_claims
from tests.accounts.factories import create_client
from tests.billing.mock_stores import MockPurchase, MockStores

NOW = datetime(2027, 1, 14, 15, tzinfo=UTC)
PERIOD = timedelta(days=30)
PERIOD_END = NOW + PERIOD


def add_purchase(
    stores: MockStores, store: str, household: Household, **fields: Any
) -> MockPurchase:
    """Sell a subscription in the store, without telling the server."""
    receipt = str(2_000_000_000 + len(stores.purchases))
    defaults: dict[str, Any] = {"account_token": str(household.id), "expires_at": PERIOD_END}
    stores.purchases[receipt] = MockPurchase(store=store, receipt=receipt, **defaults | fields)
    return stores.purchases[receipt]


def send_receipt(household: Household, purchase: MockPurchase) -> Any:
    body = {"store": purchase.store, "receipt": purchase.receipt}
    return create_client(household.owner).post(f"/households/{household.id}/purchases", body)


def subscribe_household(
    stores: MockStores, store: str, household: Household, **fields: Any
) -> MockPurchase:
    purchase = add_purchase(stores, store, household, **fields)
    assert send_receipt(household, purchase).status_code == 200
    return purchase


def build_notification(store: str, payload: dict[str, Any]) -> dict[str, Any]:
    if store == "apple":
        return {"signedPayload": sign_claims(payload)}
    return {"message": {"data": base64.b64encode(json.dumps(payload).encode()).decode()}}


def send_notification(purchase: MockPurchase) -> Any:
    """Always claim a renewal: the server must believe only the look-up."""
    transaction = sign_claims({"originalTransactionId": purchase.receipt})
    payload = (
        {"notificationType": "DID_RENEW", "data": {"signedTransactionInfo": transaction}}
        if purchase.store == "apple"
        else {
            "subscriptionNotification": {"notificationType": 2, "purchaseToken": purchase.receipt}
        }
    )
    body = build_notification(purchase.store, payload)
    return APIClient().post(f"/store-notifications/{purchase.store}", body)


def fetch_subscription(household: Household) -> Any:
    response = create_client(household.owner).get(f"/households/{household.id}/subscription")
    return response.json()["subscription"]


def read_plan(household: Household) -> tuple[str, datetime | None]:
    household.refresh_from_db()
    return household.plan, household.plan_expires_at
