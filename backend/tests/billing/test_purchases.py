import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pytest_django import Settings
from rest_framework.test import APIClient

from alpelo.billing.models import Subscription
from alpelo.households.models import Household, Role
from dev.identity_provider import get_signing_key
from tests.billing.client import (
    PERIOD_END,
    add_purchase,
    fetch_subscription,
    read_plan,
    send_receipt,
    subscribe_household,
)
from tests.billing.mock_stores import MockStores
from tests.concurrency import run_in_parallel
from tests.factories import create_household, create_member_client

FREE = ("free", None)
PREMIUM = ("premium", PERIOD_END)


def test_receipt_grants_its_plan(stores: MockStores, store: str, household: Household) -> None:
    response = send_receipt(household, add_purchase(stores, store, household))

    assert response.json() == {
        "store": store,
        "status": "active",
        "product_id": "alpelo.premium.monthly",
        "renewal_product_id": "alpelo.premium.monthly",
        "expires_at": "2027-02-13T15:00:00Z",
        "account_token": str(household.id),
    }
    assert read_plan(household) == PREMIUM


def test_repeated_receipt_changes_nothing(
    stores: MockStores, store: str, household: Household
) -> None:
    purchase = subscribe_household(stores, store, household)
    household.refresh_from_db()

    assert send_receipt(household, purchase).status_code == 200
    assert Household.objects.get().sync_version == household.sync_version


@pytest.mark.parametrize("state", ["expired", "on_hold", "refunded"])
def test_unpaid_receipt_grants_nothing(
    stores: MockStores, store: str, household: Household, state: str
) -> None:
    subscribe_household(stores, store, household, state=state)

    assert read_plan(household) == FREE


def test_pending_payment_is_shown_but_not_granted(stores: MockStores, household: Household) -> None:
    purchase = subscribe_household(stores, "google", household, state="pending")

    assert fetch_subscription(household)["status"] == "pending"
    assert (read_plan(household), purchase.is_acknowledged) == (FREE, False)


def test_unknown_receipt_is_refused(stores: MockStores, store: str, household: Household) -> None:
    purchase = add_purchase(stores, store, household)
    stores.purchases.clear()

    assert send_receipt(household, purchase).json()["code"] == "receipt_invalid"


def test_product_outside_the_catalog_is_refused(
    stores: MockStores, store: str, household: Household
) -> None:
    purchase = add_purchase(stores, store, household, product_id="other.product")

    assert send_receipt(household, purchase).json()["code"] == "receipt_invalid"


@pytest.mark.parametrize("receipt", ["", "..", "1/2", "1?a=b", "1 2", "1" * 2001])
def test_malformed_receipt_never_reaches_the_store(
    stores: MockStores, household: Household, receipt: str
) -> None:
    purchase = add_purchase(stores, "google", household)
    purchase.receipt = receipt

    assert send_receipt(household, purchase).json()["code"] == "validation_error"
    assert stores.lookup_count == 0


@pytest.mark.parametrize("failure_status", [200, 401, 429, 500])
def test_store_failure_is_reported_as_temporary(
    stores: MockStores, store: str, household: Household, failure_status: int
) -> None:
    stores.failures["/"] = failure_status

    response = send_receipt(household, add_purchase(stores, store, household))

    assert (response.status_code, response.json()["code"]) == (503, "store_unavailable")


def test_server_without_credentials_refuses_purchases(
    stores: MockStores, store: str, household: Household, settings: Settings
) -> None:
    settings.APP_STORE_PRIVATE_KEY = settings.GOOGLE_PLAY_PRIVATE_KEY = ""

    response = send_receipt(household, add_purchase(stores, store, household))

    assert (response.status_code, stores.lookup_count, read_plan(household)) == (503, 0, FREE)


@pytest.mark.parametrize("route", ["purchases", "active-pets"])
def test_only_an_owner_changes_the_plan(household: Household, route: str) -> None:
    client = create_member_client(household, Role.RECORDER)

    assert client.post(f"/households/{household.id}/{route}").json()["code"] == "role_forbidden"


@pytest.mark.parametrize(
    ("method", "route"), [("GET", "subscription"), ("POST", "purchases"), ("POST", "active-pets")]
)
def test_another_household_is_not_found(user_client: APIClient, method: str, route: str) -> None:
    path = f"/households/{create_household().id}/{route}"

    assert user_client.generic(method, path).status_code == 404


def test_receipt_bought_for_another_household_is_refused(
    stores: MockStores, store: str, household: Household
) -> None:
    response = send_receipt(household, add_purchase(stores, store, create_household()))

    assert (response.status_code, response.json()["code"]) == (409, "purchase_of_other_household")
    assert read_plan(household) == FREE


@pytest.mark.django_db(transaction=True)
def test_receipt_without_a_household_goes_to_one_claimant(stores: MockStores, store: str) -> None:
    first, second = create_household(), create_household()
    purchase = add_purchase(stores, store, first, account_token="")

    responses = run_in_parallel(
        [lambda: send_receipt(first, purchase), lambda: send_receipt(second, purchase)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert {read_plan(first), read_plan(second)} == {FREE, PREMIUM}


def test_subscription_of_a_deleted_household_can_be_restored_elsewhere(
    stores: MockStores, store: str, household: Household
) -> None:
    deleted_household = create_household()
    purchase = subscribe_household(stores, store, deleted_household)
    deleted_household.delete()

    send_receipt(household, purchase)

    assert read_plan(household) == PREMIUM


def test_apple_resubscription_moves_to_the_household_that_it_was_bought_for(
    stores: MockStores, household: Household
) -> None:
    former_household = create_household()
    purchase = subscribe_household(stores, "apple", former_household)
    purchase.account_token = str(household.id)

    send_receipt(household, purchase)

    assert (read_plan(former_household), read_plan(household)) == (FREE, PREMIUM)
    assert Subscription.objects.count() == 1


@pytest.mark.parametrize("failures", [{}, {"/production": 401}])
def test_apple_sandbox_purchase_is_accepted(
    stores: MockStores, household: Household, failures: dict[str, int]
) -> None:
    stores.failures = failures

    subscribe_household(stores, "apple", household, apple_environment="sandbox")

    assert read_plan(household) == PREMIUM


def test_apple_request_carries_a_signed_token(
    stores: MockStores, household: Household, settings: Settings
) -> None:
    subscribe_household(stores, "apple", household)

    public_key = load_pem_private_key(settings.APP_STORE_PRIVATE_KEY.encode(), None).public_key()
    assert isinstance(public_key, EllipticCurvePublicKey)
    key = jwt.Key.load(public_key, "ES256")
    claims = jwt.decode(stores.apple_token, key, ["ES256"], audience="appstoreconnect-v1")
    assert (claims["iss"], claims["bid"]) == ("ISSUER_ID", "co.alpelo.app")
    assert jwt.get_unverified_header(stores.apple_token)["kid"] == "KEY_ID"


def test_google_access_token_is_requested_with_a_signed_assertion(
    stores: MockStores, household: Household
) -> None:
    subscribe_household(stores, "google", household)

    key = jwt.Key.load(get_signing_key().public_key(), "RS256")
    form = stores.google_form
    claims = jwt.decode(form["assertion"], key, ["RS256"], audience=f"{stores.url}/token")
    assert (form["grant_type"], claims["iss"], claims["scope"]) == (
        "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "billing@alpelo.example",
        "https://www.googleapis.com/auth/androidpublisher",
    )


def test_google_purchase_is_acknowledged(stores: MockStores, household: Household) -> None:
    assert subscribe_household(stores, "google", household).is_acknowledged


def test_failed_acknowledgement_still_grants_the_plan(
    stores: MockStores, household: Household
) -> None:
    stores.failures[":acknowledge"] = 503

    subscribe_household(stores, "google", household)

    assert read_plan(household) == PREMIUM


def test_highest_of_two_subscriptions_applies(stores: MockStores, household: Household) -> None:
    subscribe_household(stores, "apple", household)

    subscribe_household(stores, "google", household, product_id="alpelo.standard.yearly")

    assert read_plan(household) == PREMIUM
