from datetime import timedelta
from typing import Any

import pytest
import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.core.errors import ApiError
from alpelo.households.models import Household, Membership, Role
from alpelo.households.services import add_member
from alpelo.sync.writes import write_household
from tests.accounts.factories import create_client, create_user
from tests.factories import create_member_client, create_membership, save_record
from tests.sync.client import fetch_cursor, fetch_page

SITTER_DURATION = timedelta(minutes=10)


@pytest.fixture
def membership(household: Household) -> Membership:
    return create_membership(household)


def get_sync_status(membership: Membership) -> int:
    client = create_client(membership.user)
    return client.get("/sync", {"household_id": str(membership.household_id)}).status_code


def test_owner_changes_a_role(user_client: APIClient, membership: Membership) -> None:
    response = user_client.patch(f"/memberships/{membership.id}", {"role": "viewer"})

    assert response.json()["role"] == "viewer"


def test_member_cannot_change_their_own_role(membership: Membership) -> None:
    client = create_client(membership.user)

    response = client.patch(f"/memberships/{membership.id}", {"role": "owner"})

    assert (response.status_code, response.json()["code"]) == (403, "role_forbidden")


def test_recorder_cannot_remove_another_member(membership: Membership) -> None:
    client = create_member_client(membership.household, Role.RECORDER)

    assert client.delete(f"/memberships/{membership.id}").status_code == 403


def test_removal_ends_access(user_client: APIClient, membership: Membership) -> None:
    user_client.delete(f"/memberships/{membership.id}")

    assert get_sync_status(membership) == 404


def test_viewer_can_leave(household: Household) -> None:
    membership = create_membership(household, role=Role.VIEWER)

    create_client(membership.user).delete(f"/memberships/{membership.id}")

    assert get_sync_status(membership) == 404


@pytest.mark.parametrize(
    ("method", "body"),
    [("patch", {"role": "viewer"}), ("patch", {"ends_at": "2999-01-01T00:00Z"}), ("delete", None)],
)
def test_primary_owner_is_protected(household: Household, method: str, body: Any) -> None:
    path = f"/memberships/{Membership.objects.get().id}"
    client = create_member_client(household, Role.OWNER)

    response = getattr(client, method)(path, body)

    assert (response.status_code, response.json()["code"]) == (409, "ownership_transfer_required")


def test_owner_cannot_remove_their_own_end_date(household: Household) -> None:
    sitter = create_membership(household, role=Role.OWNER, ends_at=timezone.now() + SITTER_DURATION)

    response = create_client(sitter.user).patch(f"/memberships/{sitter.id}", {"ends_at": None})

    assert (response.status_code, response.json()["code"]) == (403, "role_forbidden")


def test_end_date_must_be_in_the_future(user_client: APIClient, membership: Membership) -> None:
    response = user_client.patch(f"/memberships/{membership.id}", {"ends_at": "2020-01-01T00:00Z"})

    assert response.json()["fields"] == {"ends_at": "The end date must be in the future."}


def test_access_ends_at_the_end_date_without_a_job(membership: Membership) -> None:
    ends_at = timezone.now() + SITTER_DURATION
    save_record(membership, ends_at=ends_at)

    with time_machine.travel(ends_at - timedelta(seconds=1), tick=False):
        assert get_sync_status(membership) == 200
    with time_machine.travel(ends_at, tick=False):
        assert get_sync_status(membership) == 404


def test_any_request_applies_a_due_expiry(user_client: APIClient, membership: Membership) -> None:
    save_record(membership, ends_at=timezone.now() + SITTER_DURATION)
    cursor = fetch_cursor(user_client, membership.household)

    with time_machine.travel(timezone.now() + SITTER_DURATION):
        [row] = fetch_page(user_client, membership.household, cursor)["changes"]["memberships"]

    assert row["id"] == str(membership.id)
    assert row["deleted_at"] is not None


def test_new_display_name_reaches_sync(user_client: APIClient, household: Household) -> None:
    cursor = fetch_cursor(user_client, household)

    user_client.patch("/me", {"display_name": "Cami"})

    [row] = fetch_page(user_client, household, cursor)["changes"]["memberships"]
    assert row["display_name"] == "Cami"


def test_free_plan_refuses_a_third_person(membership: Membership) -> None:
    with (
        pytest.raises(ApiError, match="plan_limit_reached"),
        write_household(household_id=membership.household_id) as write,
    ):
        add_member(write=write, user=create_user(), role=Role.VIEWER)


def test_former_member_can_be_added_again(membership: Membership) -> None:
    save_record(membership, deleted_at=timezone.now())

    with write_household(household_id=membership.household_id) as write:
        add_member(write=write, user=membership.user, role=Role.VIEWER)

    assert get_sync_status(membership) == 200
