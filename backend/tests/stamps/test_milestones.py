import uuid
from datetime import timedelta
from typing import Any
from unittest.mock import ANY

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.households.models import Household, Role
from alpelo.pets.models import Pet
from alpelo.weights.models import Weight
from tests.factories import create_household, create_member_client, create_pet, create_record
from tests.stamps.queries import list_stamp_codes

AWARDED_AT = "2025-03-01T17:00:00Z"


def claim_milestone(client: APIClient, pet: Pet, **fields: Any) -> Any:
    body = {"id": uuid.uuid4(), "pet_id": pet.id, "code": "first_sea", "awarded_at": AWARDED_AT}
    return client.post("/stamps", {**body, **fields}, format="json")


def test_claim_stores_the_date(user: User, user_client: APIClient, pet: Pet) -> None:
    response = claim_milestone(user_client, pet)

    assert response.status_code == 201
    assert response.json() == {
        "id": ANY,
        "household_id": str(pet.household_id),
        "version": ANY,
        "created_at": ANY,
        "created_by": str(user.id),
        "deleted_at": None,
        "pet_id": str(pet.id),
        "code": "first_sea",
        "awarded_at": AWARDED_AT,
        "source": "claimed",
    }


@pytest.mark.parametrize("code", ["dog_weight", "rescued", "first_purr", "unknown"])
def test_only_a_milestone_of_the_species_can_be_claimed(
    user_client: APIClient, pet: Pet, code: str
) -> None:
    response = claim_milestone(user_client, pet, code=code)

    assert response.json()["fields"] == {"code": "This is not a milestone of this pet."}


def test_future_date_is_refused(user_client: APIClient, pet: Pet) -> None:
    response = claim_milestone(user_client, pet, awarded_at=timezone.now() + timedelta(days=3))

    assert response.json()["fields"] == {"awarded_at": "The date cannot be in the future."}


def test_second_claim_is_refused(user_client: APIClient, pet: Pet) -> None:
    claim_milestone(user_client, pet)

    response = claim_milestone(user_client, pet)

    assert response.status_code == 409
    assert response.json() == {
        "code": "stamp_already_claimed",
        "message": "Toby already has this stamp.",
    }


def test_repeated_request_succeeds(user_client: APIClient, pet: Pet) -> None:
    first = claim_milestone(user_client, pet)

    second = claim_milestone(user_client, pet, id=first.json()["id"])

    assert (second.status_code, second.json()) == (201, first.json())


@pytest.mark.parametrize(("role", "status"), [(Role.RECORDER, 201), (Role.VIEWER, 403)])
def test_claim_needs_the_recorder_role(
    household: Household, pet: Pet, role: Role, status: int
) -> None:
    assert claim_milestone(create_member_client(household, role), pet).status_code == status


def test_pet_of_another_household_is_not_found(user_client: APIClient) -> None:
    assert claim_milestone(user_client, create_pet(create_household())).status_code == 404


def test_date_can_be_corrected(user_client: APIClient, pet: Pet) -> None:
    path = f"/stamps/{claim_milestone(user_client, pet).json()['id']}"

    response = user_client.patch(path, {"awarded_at": "2024-12-24T17:00:00Z"}, format="json")

    assert response.json()["awarded_at"] == "2024-12-24T17:00:00Z"


def test_code_cannot_be_changed(user_client: APIClient, pet: Pet) -> None:
    path = f"/stamps/{claim_milestone(user_client, pet).json()['id']}"

    response = user_client.patch(path, {"code": "first_walk"}, format="json")

    assert response.json()["fields"] == {"code": "Only the date can be changed."}


def test_automatic_stamp_cannot_be_edited(user_client: APIClient, pet: Pet) -> None:
    create_record(Weight, pet)
    path = f"/stamps/{pet.stamp_set.get(code='dog_weight').id}"

    assert user_client.patch(path, {"awarded_at": AWARDED_AT}, format="json").status_code == 400


def test_stamp_cannot_be_deleted(user_client: APIClient, pet: Pet) -> None:
    path = f"/stamps/{claim_milestone(user_client, pet).json()['id']}"

    assert user_client.delete(path).status_code == 405


def test_claim_counts_towards_a_collection(user_client: APIClient, household: Household) -> None:
    fish = create_pet(household, species="fish", breed="Betta", color="Azul")
    create_record(Weight, fish)

    for name in ("tank", "water_change", "plant", "friend", "christmas"):
        claim_milestone(user_client, fish, code=f"first_{name}")

    assert "fish_collection_8" in list_stamp_codes(fish)
