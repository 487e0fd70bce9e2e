from datetime import timedelta

import pytest
from django.db import connection
from time_machine import TimeMachineFixture

from alpelo.households.models import Household
from alpelo.households.tasks import reconcile_due_households
from dev.store import GRACE_PERIOD
from tests.accounts.factories import create_client
from tests.billing.client import (
    NOW,
    PERIOD,
    PERIOD_END,
    fetch_subscription,
    read_plan,
    subscribe_household,
)
from tests.billing.mock_stores import MockPurchase, MockStores
from tests.factories import update_household
from tests.sync.client import fetch_page


@pytest.fixture
def due_purchase(
    stores: MockStores, store: str, household: Household, time_machine: TimeMachineFixture
) -> MockPurchase:
    """A premium subscription whose period ends at this instant."""
    purchase = subscribe_household(stores, store, household)
    time_machine.move_to(PERIOD_END)
    stores.lookup_count = 0
    return purchase


def fetch_synced_plan(household: Household) -> str:
    page = fetch_page(create_client(household.owner), household)
    return str(page["changes"]["households"][0]["plan"])


def test_request_finds_the_renewal(due_purchase: MockPurchase, household: Household) -> None:
    due_purchase.expires_at += PERIOD

    assert fetch_synced_plan(household) == "premium"
    assert read_plan(household) == ("premium", PERIOD_END + PERIOD)


@pytest.mark.parametrize("state", ["expired", "on_hold"])
def test_request_downgrades_without_waiting_for_a_job(
    due_purchase: MockPurchase, household: Household, state: str
) -> None:
    due_purchase.state = state

    assert fetch_synced_plan(household) == "free"


def test_periodic_task_downgrades(due_purchase: MockPurchase, household: Household) -> None:
    due_purchase.state = "expired"

    reconcile_due_households()

    assert read_plan(household) == ("free", None)


def test_grace_period_keeps_the_plan(due_purchase: MockPurchase, household: Household) -> None:
    due_purchase.state = "grace"
    # Google moves the expiry time; Apple reports the end of the grace period beside it.
    if due_purchase.store == "google":
        due_purchase.expires_at += GRACE_PERIOD

    assert fetch_subscription(household)["status"] == "grace"
    assert read_plan(household) == ("premium", PERIOD_END + GRACE_PERIOD)


@pytest.mark.usefixtures("due_purchase")
def test_renewal_still_in_progress_keeps_the_plan(household: Household) -> None:
    assert fetch_synced_plan(household) == "premium"


def test_cancelled_google_purchase_ends_at_its_expiry_time(
    stores: MockStores, household: Household, time_machine: TimeMachineFixture
) -> None:
    subscribe_household(stores, "google", household, state="cancelled")
    time_machine.move_to(PERIOD_END)

    assert fetch_synced_plan(household) == "free"


@pytest.mark.usefixtures("due_purchase")
def test_outage_keeps_the_plan_and_delays_only_one_request(
    stores: MockStores, household: Household
) -> None:
    stores.failures["subscriptions"] = 503

    plans = [fetch_synced_plan(household) for _ in range(3)]

    assert (plans, stores.lookup_count) == (["premium"] * 3, 1)


def test_store_is_asked_again_after_an_outage(
    stores: MockStores,
    due_purchase: MockPurchase,
    household: Household,
    time_machine: TimeMachineFixture,
) -> None:
    stores.failures["subscriptions"] = 503
    reconcile_due_households()
    stores.failures.clear()
    due_purchase.expires_at += PERIOD
    time_machine.shift(timedelta(minutes=15))

    reconcile_due_households()

    assert read_plan(household) == ("premium", PERIOD_END + PERIOD)


@pytest.mark.usefixtures("due_purchase")
@pytest.mark.parametrize(("hour_count", "expected_plan"), [(71, "premium"), (72, "free")])
def test_unconfirmed_plan_lasts_three_days(
    stores: MockStores,
    household: Household,
    time_machine: TimeMachineFixture,
    hour_count: int,
    expected_plan: str,
) -> None:
    stores.failures["subscriptions"] = 503
    time_machine.shift(timedelta(hours=hour_count))

    assert fetch_synced_plan(household) == expected_plan


@pytest.mark.django_db(transaction=True)
def test_other_requests_proceed_while_the_store_is_asked(
    stores: MockStores, due_purchase: MockPurchase, household: Household
) -> None:
    due_purchase.expires_at += PERIOD
    client = create_client(household.owner)
    statuses: list[int] = []

    def rename_household() -> None:
        statuses.append(client.patch(f"/households/{household.id}", {"name": "Finca"}).status_code)
        connection.close()

    stores.before_answer = rename_household

    reconcile_due_households()

    assert (statuses, read_plan(household)) == ([200], ("premium", PERIOD_END + PERIOD))


def test_plan_without_a_subscription_ends_at_once(household: Household) -> None:
    update_household(household, plan="premium", plan_expires_at=NOW)

    assert fetch_synced_plan(household) == "free"
