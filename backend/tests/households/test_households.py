import uuid
from functools import partial
from typing import Any
from unittest.mock import ANY

import pytest
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.catalog.plans import Plan
from alpelo.households.models import Household, Role
from tests.accounts.factories import create_client
from tests.concurrency import run_in_parallel
from tests.factories import create_household, create_member_client, create_membership
from tests.sync.client import fetch_page


def build_body(**fields: Any) -> dict[str, Any]:
    return {"id": str(uuid.uuid4()), "name": "Casa Rincón"} | fields


def test_new_household_is_free_and_in_colombia(user: User, user_client: APIClient) -> None:
    body = build_body(plan="premium")

    response = user_client.post("/households", body)

    assert response.status_code == 201
    assert response.json() == {
        "id": body["id"],
        "household_id": body["id"],
        "version": 1,
        "created_at": ANY,
        "created_by": str(user.id),
        "deleted_at": None,
        "name": "Casa Rincón",
        "country": "CO",
        "time_zone": "America/Bogota",
        "owner_id": str(user.id),
        "plan": "free",
        "plan_expires_at": None,
        "needs_pet_selection": False,
        "theme": "classic",
        "decoration": "",
    }


def test_creator_becomes_an_owner(user: User, user_client: APIClient) -> None:
    user_client.post("/households", build_body())

    [membership] = fetch_page(user_client, Household.objects.get())["changes"]["memberships"]

    assert (membership["user_id"], membership["role"]) == (str(user.id), "owner")


def test_account_lists_its_households(user: User, user_client: APIClient) -> None:
    households = [create_household(), create_household()]
    for household in households:
        create_membership(household, user=user)

    assert user_client.get("/me").json()["household_ids"] == [str(item.id) for item in households]


def test_repeated_request_returns_the_same_household(user_client: APIClient) -> None:
    body = build_body()
    first_row = user_client.post("/households", body).json()

    assert user_client.post("/households", body).json() == first_row


def test_another_users_household_id_is_a_conflict(user_client: APIClient) -> None:
    response = user_client.post("/households", build_body(id=str(create_household().id)))

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


@pytest.mark.parametrize(
    ("field", "value"), [("country", "Colombia"), ("time_zone", "Bogotá"), ("name", ""), ("id", "")]
)
def test_invalid_field_is_refused(user_client: APIClient, field: str, value: str) -> None:
    response = user_client.post("/households", build_body(**{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


@pytest.mark.parametrize(
    ("plan", "expected_statuses"),
    [(Plan.FREE, [403] * 3), (Plan.STANDARD, [403] * 3), (Plan.PREMIUM, [201, 201, 403])],
)
def test_owned_households_are_limited_by_the_best_plan(
    user: User, user_client: APIClient, plan: Plan, expected_statuses: list[int]
) -> None:
    create_household(owner=user, plan=plan)

    statuses = [user_client.post("/households", build_body()).status_code for _ in range(3)]

    assert statuses == expected_statuses


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_create_one_household(user: User) -> None:
    run_in_parallel(
        [partial(create_client(user).post, "/households", build_body()) for _ in range(5)]
    )

    assert Household.objects.count() == 1


def test_rename_reaches_sync(user_client: APIClient, household: Household) -> None:
    row = user_client.patch(f"/households/{household.id}", {"name": "La finca"}).json()

    assert row["name"] == "La finca"
    assert fetch_page(user_client, household)["changes"]["households"] == [row]


def test_recorder_cannot_rename(household: Household) -> None:
    client = create_member_client(household, Role.RECORDER)

    response = client.patch(f"/households/{household.id}", {"name": "La finca"})

    assert (response.status_code, response.json()["code"]) == (403, "role_forbidden")
