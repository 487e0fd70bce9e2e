import uuid
from datetime import timedelta
from typing import Any

import pytest
from rest_framework.test import APIClient
from time_machine import TimeMachineFixture

from alpelo.billing.models import Subscription
from alpelo.billing.tasks import recheck_subscriptions
from alpelo.households.models import Household
from tests.billing.client import (
    NOW,
    PERIOD,
    PERIOD_END,
    add_purchase,
    build_notification,
    fetch_subscription,
    read_plan,
    send_notification,
    subscribe_household,
)
from tests.billing.mock_stores import MockStores

STANDARD_PRODUCT = "alpelo.standard.monthly"


def test_renewal_extends_the_plan(stores: MockStores, store: str, household: Household) -> None:
    purchase = subscribe_household(stores, store, household)
    purchase.expires_at += PERIOD

    assert send_notification(purchase).status_code == 200
    assert read_plan(household) == ("premium", PERIOD_END + PERIOD)


def test_refund_ends_the_plan_whatever_the_notification_claims(
    stores: MockStores, store: str, household: Household
) -> None:
    purchase = subscribe_household(stores, store, household)
    purchase.state = "refunded"

    send_notification(purchase)

    assert (read_plan(household), fetch_subscription(household)) == (("free", None), None)


def test_cancellation_keeps_the_paid_period(
    stores: MockStores, store: str, household: Household
) -> None:
    purchase = subscribe_household(stores, store, household)
    purchase.state = "cancelled"

    send_notification(purchase)

    assert read_plan(household) == ("premium", PERIOD_END)
    assert fetch_subscription(household)["renewal_product_id"] == ""


def test_scheduled_plan_change_waits_for_the_renewal(
    stores: MockStores, store: str, household: Household
) -> None:
    purchase = subscribe_household(stores, store, household)
    purchase.next_product_id = STANDARD_PRODUCT

    send_notification(purchase)

    assert read_plan(household) == ("premium", PERIOD_END)
    assert fetch_subscription(household)["renewal_product_id"] == STANDARD_PRODUCT


def test_google_plan_change_of_a_restored_subscription_stays_in_its_household(
    stores: MockStores, household: Household
) -> None:
    token = str(uuid.uuid4())
    restored = subscribe_household(stores, "google", household, account_token=token)
    fields = {"account_token": token, "linked_token": restored.receipt}

    send_notification(
        add_purchase(stores, "google", household, product_id=STANDARD_PRODUCT, **fields)
    )

    assert read_plan(household) == ("standard", PERIOD_END)


def test_apple_plan_change_applies(stores: MockStores, household: Household) -> None:
    purchase = subscribe_household(stores, "apple", household)
    purchase.product_id = STANDARD_PRODUCT

    send_notification(purchase)

    assert read_plan(household) == ("standard", PERIOD_END)


def test_google_plan_change_retires_the_linked_purchase(
    stores: MockStores, household: Household
) -> None:
    old_purchase = subscribe_household(stores, "google", household)
    fields = {"product_id": STANDARD_PRODUCT, "linked_token": old_purchase.receipt}

    send_notification(add_purchase(stores, "google", household, account_token="", **fields))
    send_notification(old_purchase)

    assert read_plan(household) == ("standard", PERIOD_END)


def test_google_purchase_reported_as_replaced_lasts_until_its_replacement_arrives(
    stores: MockStores, household: Household
) -> None:
    purchase = subscribe_household(stores, "google", household)
    purchase.state, purchase.expires_at = "replaced", NOW

    send_notification(purchase)

    assert read_plan(household)[0] == "premium"


def test_unpaid_google_plan_change_replaces_nothing(
    stores: MockStores, household: Household
) -> None:
    receipt = subscribe_household(stores, "google", household).receipt

    subscribe_household(stores, "google", household, state="pending", linked_token=receipt)

    assert read_plan(household) == ("premium", PERIOD_END)


def test_purchase_that_the_app_never_reported_is_granted(
    stores: MockStores, store: str, household: Household
) -> None:
    send_notification(add_purchase(stores, store, household))

    assert read_plan(household) == ("premium", PERIOD_END)


def test_answer_older_than_the_stored_one_is_ignored(
    stores: MockStores, store: str, household: Household
) -> None:
    purchase = subscribe_household(stores, store, household)
    Subscription.objects.update(checked_at=NOW + timedelta(seconds=1))
    purchase.state = "on_hold"

    send_notification(purchase)

    assert read_plan(household) == ("premium", PERIOD_END)


def test_notification_about_an_unknown_purchase_stores_nothing(
    stores: MockStores, store: str, household: Household
) -> None:
    purchase = add_purchase(stores, store, household)
    stores.purchases.clear()

    assert send_notification(purchase).status_code == 200
    assert not Subscription.objects.exists()


def test_test_notification_is_accepted(
    stores: MockStores, store: str, anonymous_client: APIClient
) -> None:
    payload = {"notificationType": "TEST", "data": {}, "testNotification": {"version": "1.0"}}

    response = anonymous_client.post(
        f"/store-notifications/{store}", build_notification(store, payload)
    )

    assert (response.status_code, stores.lookup_count) == (200, 0)


@pytest.mark.parametrize(
    "body", [[], {}, {"signedPayload": "text", "message": {"data": "text"}}, {"message": 1}]
)
def test_malformed_notification_is_refused(
    stores: MockStores, store: str, anonymous_client: APIClient, body: Any
) -> None:
    assert anonymous_client.post(f"/store-notifications/{store}", body).status_code == 400


def test_daily_recheck_finds_a_refund(stores: MockStores, store: str, household: Household) -> None:
    subscribe_household(stores, store, household).state = "refunded"

    recheck_subscriptions()

    assert read_plan(household) == ("free", None)


def test_daily_recheck_finds_a_recovered_payment(
    stores: MockStores, store: str, household: Household, time_machine: TimeMachineFixture
) -> None:
    purchase = subscribe_household(stores, store, household, state="on_hold")
    time_machine.move_to(PERIOD_END + timedelta(days=10))
    purchase.state, purchase.expires_at = "active", PERIOD_END + PERIOD

    recheck_subscriptions()

    assert read_plan(household) == ("premium", PERIOD_END + PERIOD)


def test_daily_recheck_skips_ended_subscriptions(
    stores: MockStores, store: str, household: Household
) -> None:
    subscribe_household(stores, store, household, state="expired")
    stores.lookup_count = 0

    recheck_subscriptions()

    assert stores.lookup_count == 0
