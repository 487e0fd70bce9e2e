from datetime import timedelta
from functools import partial
from pathlib import Path
from typing import Any

import pytest
from django.apps import apps
from django.utils import timezone
from pytest_django import Settings
from rest_framework.test import APIClient

from alpelo.catalog.plans import Plan
from alpelo.households.models import Household, Membership, Role
from alpelo.pets.models import Pet
from tests.accounts.factories import create_client, create_user
from tests.concurrency import run_in_parallel
from tests.factories import (
    DEFAULT_FIELDS,
    create_clinic,
    create_household,
    create_member_client,
    create_membership,
    create_pet,
    create_record,
    create_stored_file,
    update_household,
)
from tests.invites.factories import create_invite_with_token
from tests.sync.client import fetch_cursor, fetch_page


def post_transfer(client: APIClient, household: Household, membership: Membership) -> Any:
    return client.post(f"/households/{household.id}/transfer", {"membership_id": membership.id})


def fill_household(household: Household) -> None:
    pet = create_pet(household, photo=create_stored_file(household))
    for model in DEFAULT_FIELDS:
        create_record(model, pet)
    create_clinic(household)
    create_invite_with_token(household)


def count_rows() -> dict[str, int]:
    models = [model for model in apps.get_models() if model._meta.app_label != "accounts"]
    return {model._meta.label: model._default_manager.count() for model in models}


def list_stored_files(settings: Settings) -> set[Path]:
    return {path for path in Path(settings.MEDIA_ROOT).rglob("*") if path.is_file()}


def test_transfer_makes_a_sitter_the_permanent_owner(
    user_client: APIClient, household: Household
) -> None:
    sitter = create_membership(household, ends_at=timezone.now() + timedelta(days=3))
    cursor = fetch_cursor(user_client, household)

    post_transfer(user_client, household, sitter)

    changes = fetch_page(user_client, household, cursor)["changes"]
    assert [row["owner_id"] for row in changes["households"]] == [str(sitter.user_id)]
    assert [(row["role"], row["ends_at"]) for row in changes["memberships"]] == [("owner", None)]


def test_previous_owner_can_leave_after_a_transfer(
    user_client: APIClient, household: Household
) -> None:
    own_membership = Membership.objects.get()

    post_transfer(user_client, household, create_membership(household))

    assert user_client.delete(f"/memberships/{own_membership.id}").status_code == 200


def test_transfer_needs_a_current_member_of_the_household(
    user_client: APIClient, household: Household
) -> None:
    former_member = create_membership(household, deleted_at=timezone.now())
    outsider = create_membership(create_household())

    responses = [post_transfer(user_client, household, row) for row in (former_member, outsider)]

    assert [response.status_code for response in responses] == [404, 404]


def test_transfer_names_the_member_who_is_at_their_ownership_limit(
    user_client: APIClient, household: Household
) -> None:
    other_owner = create_household(owner=create_user(display_name="Julián")).owner

    response = post_transfer(user_client, household, create_membership(household, user=other_owner))

    assert (response.status_code, response.json()["code"]) == (403, "plan_limit_reached")
    assert response.json()["message"].startswith("Julián already owns")


def test_transferred_top_plan_raises_the_new_owners_limit(
    user_client: APIClient, household: Household
) -> None:
    update_household(household, plan=Plan.PREMIUM)
    membership = create_membership(household, user=create_household().owner)

    assert post_transfer(user_client, household, membership).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_parallel_transfers_to_one_person_respect_their_limit() -> None:
    recipient = create_user()
    actions = [
        partial(
            post_transfer,
            create_client(household.owner),
            household,
            create_membership(household, user=recipient),
        )
        for household in (create_household(), create_household())
    ]

    assert sorted(response.status_code for response in run_in_parallel(actions)) == [200, 403]


@pytest.mark.parametrize("role", Role)
def test_only_the_primary_owner_transfers_or_deletes(household: Household, role: Role) -> None:
    membership = create_membership(household, role=role)
    client = create_client(membership.user)

    responses = [
        post_transfer(client, household, membership),
        client.delete(f"/households/{household.id}"),
    ]

    assert [response.json()["code"] for response in responses] == ["role_forbidden"] * 2


def test_deletion_removes_only_that_households_rows(
    user_client: APIClient, household: Household
) -> None:
    fill_household(household)
    single_household_counts = count_rows()
    other_household = create_household()
    fill_household(other_household)

    assert user_client.delete(f"/households/{household.id}").status_code == 204

    assert count_rows() == single_household_counts
    assert Pet.objects.get().household == other_household


def test_deletion_removes_only_that_households_files(
    user_client: APIClient,
    household: Household,
    settings: Settings,
    django_capture_on_commit_callbacks: Any,
) -> None:
    fill_household(create_household())
    other_files = list_stored_files(settings)
    fill_household(household)

    with django_capture_on_commit_callbacks(execute=True):
        user_client.delete(f"/households/{household.id}")

    assert list_stored_files(settings) == other_files


def test_deletion_ends_every_membership(user_client: APIClient, household: Household) -> None:
    member_client = create_member_client(household, Role.RECORDER)

    user_client.delete(f"/households/{household.id}")

    assert member_client.get("/me").json()["household_ids"] == []
