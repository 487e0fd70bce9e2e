from datetime import timedelta
from functools import partial
from typing import Any

import pytest
from django.utils import timezone
from rest_framework.test import APIClient
from time_machine import TimeMachineFixture

from alpelo.accounts.models import User
from alpelo.households.models import Household, Role
from alpelo.pets.models import Pet
from alpelo.vet_links.models import VetLink
from alpelo.vet_links.tasks import purge_vet_links
from tests.accounts.factories import create_client, create_user
from tests.concurrency import run_in_parallel
from tests.factories import (
    create_member_client,
    create_membership,
    create_pet,
    save_record,
    update_household,
)
from tests.vet_links.factories import create_browser, create_link


def post_link(client: APIClient, pet: Pet, **fields: Any) -> Any:
    return client.post("/vet-links", {"pet_id": pet.id, "scope": "card", "days": 7, **fields})


def test_creating_returns_the_link(user_client: APIClient, user: User, pet: Pet) -> None:
    response = post_link(user_client, pet, scope="full", days=30, recipient_name="Dra. Paz")

    assert response.status_code == 201
    assert response.json()["link"] == {
        "id": str(VetLink.objects.get().id),
        "pet_id": str(pet.id),
        "scope": "full",
        "recipient_name": "Dra. Paz",
        "created_at": "2027-01-14T15:00:00Z",
        "created_by": str(user.id),
        "expires_at": "2027-02-13T15:00:00Z",
        "last_opened_at": None,
    }


def test_the_token_is_not_stored(user_client: APIClient, pet: Pet) -> None:
    token = post_link(user_client, pet).json()["url"].removeprefix("https://alpelo.example/vet/")

    assert create_browser().get(f"/vet/{token}").status_code == 200
    assert token not in str(VetLink.objects.values().get())


@pytest.mark.parametrize(
    ("plan", "fields", "limit_name"),
    [
        ("free", {"scope": "summary"}, "vet_link_summary"),
        ("free", {"scope": "full"}, "vet_link_full"),
        ("free", {"days": 8}, "vet_link_days"),
        ("standard", {"days": 31}, "vet_link_days"),
        ("premium", {"days": 10**12}, "vet_link_days"),
    ],
)
def test_a_scope_or_duration_beyond_the_plan_is_refused(
    user_client: APIClient, pet: Pet, plan: str, fields: dict[str, Any], limit_name: str
) -> None:
    update_household(pet.household, plan=plan)

    response = post_link(user_client, pet, **fields)

    assert (response.status_code, response.json()["details"]["limit_name"]) == (403, limit_name)


def test_zero_days_is_refused(user_client: APIClient, pet: Pet) -> None:
    assert list(post_link(user_client, pet, days=0).json()["fields"]) == ["days"]


@pytest.mark.parametrize(("plan", "limit"), [("free", 1), ("standard", 5), ("premium", 20)])
def test_the_link_after_the_limit_is_refused(
    user_client: APIClient, pet: Pet, plan: str, limit: int
) -> None:
    update_household(pet.household, plan=plan)

    statuses = [post_link(user_client, pet).status_code for _ in range(limit + 1)]

    assert statuses == [201] * limit + [403]


@pytest.mark.parametrize(("plan", "limit", "status"), [("free", 1, 403), ("standard", 5, 201)])
def test_only_the_free_limit_counts_other_pets(
    user_client: APIClient, pet: Pet, plan: str, limit: int, status: int
) -> None:
    update_household(pet.household, plan=plan)
    for _ in range(limit):
        create_link(pet)

    assert post_link(user_client, create_pet(pet.household)).status_code == status


@pytest.mark.parametrize("ending_field", ["expires_at", "revoked_at"])
def test_an_ended_link_frees_its_slot(user_client: APIClient, pet: Pet, ending_field: str) -> None:
    update_household(pet.household, plan="free")
    create_link(pet)
    VetLink.objects.update(**{ending_field: timezone.now()})

    assert post_link(user_client, pet).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_cannot_pass_the_limit(user: User, pet: Pet) -> None:
    update_household(pet.household, plan="free")

    run_in_parallel([partial(post_link, create_client(user), pet) for _ in range(4)])

    assert VetLink.objects.count() == 1


def test_the_list_has_only_active_links(user_client: APIClient, pet: Pet) -> None:
    active_link, _ = create_link(pet)
    revoked_link, _ = create_link(pet)
    user_client.delete(f"/vet-links/{revoked_link.id}")

    response = user_client.get("/vet-links", {"household_id": str(pet.household_id)})

    assert [link["id"] for link in response.json()] == [str(active_link.id)]


def test_revoking_twice_succeeds(user_client: APIClient, pet: Pet) -> None:
    link, _ = create_link(pet)

    statuses = [user_client.delete(f"/vet-links/{link.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]


@pytest.mark.parametrize(
    ("role", "status"), [(Role.RECORDER, 403), (Role.VIEWER, 403), (None, 404)]
)
def test_only_an_owner_manages_links(pet: Pet, role: Role | None, status: int) -> None:
    link, _ = create_link(pet)
    client = create_member_client(pet.household, role) if role else create_client(create_user())

    responses = [
        post_link(client, pet),
        client.get("/vet-links", {"household_id": str(pet.household_id)}),
        client.delete(f"/vet-links/{link.id}"),
    ]

    assert [response.status_code for response in responses] == [status] * 3


def test_a_deleted_pet_gets_no_link(user_client: APIClient, pet: Pet) -> None:
    save_record(pet, deleted_at=timezone.now())

    assert post_link(user_client, pet).status_code == 404


def test_deleting_the_pet_revokes_its_links(user_client: APIClient, pet: Pet) -> None:
    _, path = create_link(pet)

    user_client.delete(f"/pets/{pet.id}")

    assert create_browser().get(path).status_code == 404


def test_removing_an_owner_revokes_only_their_links(
    user_client: APIClient, household: Household, pet: Pet
) -> None:
    kept_link, _ = create_link(pet)
    membership = create_membership(household, role=Role.OWNER)
    post_link(create_client(membership.user), pet)

    user_client.delete(f"/memberships/{membership.id}")

    assert list(VetLink.objects.active()) == [kept_link]


def test_a_link_keeps_its_scope_after_a_downgrade(pet: Pet) -> None:
    _, path = create_link(pet, scope="full")

    update_household(pet.household, plan="free")

    assert "Full history" in create_browser().get(path).text


def test_the_purge_deletes_expired_links(pet: Pet, time_machine: TimeMachineFixture) -> None:
    create_link(pet, days=1)
    kept_link, _ = create_link(pet, days=3)
    time_machine.shift(timedelta(days=2))

    purge_vet_links()

    assert list(VetLink.objects.all()) == [kept_link]
