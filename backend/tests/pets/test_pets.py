import uuid
from functools import partial
from typing import Any

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.files.models import ContentType
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.weights.models import Weight
from tests.accounts.factories import create_client
from tests.concurrency import run_in_parallel
from tests.factories import (
    create_household,
    create_pet,
    create_record,
    create_stored_file,
    save_record,
)


def post_pet(client: APIClient, household: Household) -> Any:
    ids = {"id": str(uuid.uuid4()), "household_id": str(household.id)}
    return client.post("/pets", ids | {"name": "Luna", "species": "cat"})


def create_pets(household: Household, count: int) -> None:
    for _ in range(count):
        create_pet(household)


def test_free_plan_refuses_a_sixth_pet(user_client: APIClient, household: Household) -> None:
    create_pets(household, 5)

    response = post_pet(user_client, household)

    assert response.status_code == 403
    assert response.json() == {
        "code": "plan_limit_reached",
        "message": (
            "The Free plan allows up to 5 active pets. The Standard plan raises that to 10."
        ),
        "details": {"limit_name": "active_pets", "limit": 5, "required_plan": "standard"},
    }


@pytest.mark.django_db(transaction=True)
def test_ten_parallel_inserts_with_four_pets_leave_five(household: Household) -> None:
    create_pets(household, 4)

    responses = run_in_parallel(
        [partial(post_pet, create_client(household.owner), household) for _ in range(10)]
    )

    assert sorted(response.status_code for response in responses) == [201] + [403] * 9
    assert Pet.objects.count() == 5


def test_archived_and_deleted_pets_do_not_count(
    user_client: APIClient, household: Household
) -> None:
    create_pets(household, 4)
    create_pet(household, active=False)
    create_pet(household, deleted_at=timezone.now())

    assert post_pet(user_client, household).status_code == 201


def test_restore_checks_the_limit(user_client: APIClient, household: Household) -> None:
    deleted_pet = create_pet(household, deleted_at=timezone.now())
    create_pets(household, 5)

    response = user_client.post(f"/pets/{deleted_pet.id}/restore")

    assert response.json()["code"] == "plan_limit_reached"


def test_reactivation_checks_the_limit(user_client: APIClient, household: Household) -> None:
    archived_pet = create_pet(household, active=False)
    create_pets(household, 5)

    response = user_client.patch(f"/pets/{archived_pet.id}", {"active": True})

    assert response.json()["code"] == "plan_limit_reached"


@pytest.mark.parametrize("active", [True, False])
def test_owners_choice_replaces_a_plan_deactivation(
    user_client: APIClient, pet: Pet, active: bool
) -> None:
    save_record(pet, active=False, is_deactivated_by_plan=True)

    row = user_client.patch(f"/pets/{pet.id}", {"active": active}).json()

    assert (row["active"], row["is_deactivated_by_plan"]) == (active, False)


def test_archived_pet_cannot_be_edited(user_client: APIClient, pet: Pet) -> None:
    user_client.patch(f"/pets/{pet.id}", {"active": False})

    assert user_client.patch(f"/pets/{pet.id}", {"name": "Tobías"}).json() == {
        "code": "pet_inactive",
        "message": "The record of Toby is archived and can only be read.",
    }


def test_deleting_a_pet_leaves_its_records_for_undo(user_client: APIClient, pet: Pet) -> None:
    create_record(Weight, pet)

    user_client.delete(f"/pets/{pet.id}")

    assert Weight.objects.get().deleted_at is None


@pytest.mark.parametrize("field", ["allergies", "conditions"])
def test_additions_from_two_phones_are_both_kept(
    user_client: APIClient, pet: Pet, field: str
) -> None:
    user_client.patch(f"/pets/{pet.id}", {f"{field}_added": ["pollo"]})

    row = user_client.patch(f"/pets/{pet.id}", {f"{field}_added": ["maíz"]}).json()

    assert row[field] == ["pollo", "maíz"]


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"allergies_added": [" MAIZ "]}, ["pollo", "maíz"]),
        ({"allergies_removed": ["Maiz"]}, ["pollo"]),
        ({"allergies_removed": ["maíz"], "allergies_added": ["Maíz"]}, ["pollo", "Maíz"]),
    ],
)
def test_allergies_are_compared_without_case_or_accents(
    user_client: APIClient, pet: Pet, body: dict[str, list[str]], expected: list[str]
) -> None:
    save_record(pet, allergies=["pollo", "maíz"])

    assert user_client.patch(f"/pets/{pet.id}", body).json()["allergies"] == expected


def test_additions_cannot_grow_the_list_past_its_limit(user_client: APIClient, pet: Pet) -> None:
    save_record(pet, allergies=[str(number) for number in range(50)])

    response = user_client.patch(f"/pets/{pet.id}", {"allergies_added": ["pollo"]})

    assert response.json()["fields"] == {"allergies": "The list can have up to 50 items."}


def test_photo_is_attached_by_key(user_client: APIClient, pet: Pet) -> None:
    key = str(create_stored_file(pet.household).key)

    assert user_client.patch(f"/pets/{pet.id}", {"photo_key": key}).json()["photo_key"] == key


def test_photo_must_belong_to_the_household(user_client: APIClient, pet: Pet) -> None:
    key = str(create_stored_file(create_household()).key)

    response = user_client.patch(f"/pets/{pet.id}", {"photo_key": key})

    assert response.json()["fields"] == {"photo_key": "The file was not uploaded. Attach it again."}


def test_photo_cannot_be_a_pdf(user_client: APIClient, pet: Pet) -> None:
    key = str(create_stored_file(pet.household, content_type=ContentType.PDF).key)

    response = user_client.patch(f"/pets/{pet.id}", {"photo_key": key})

    assert response.json()["fields"] == {"photo_key": "The file must be a photo."}


def test_pasted_allergy_is_not_added_twice(user_client: APIClient, household: Household) -> None:
    pet = create_pet(household, allergies=["Pollo"])

    response = user_client.patch(f"/pets/{pet.id}", {"allergies_added": ["\u200ePollo\u200b"]})

    assert response.json()["allergies"] == ["Pollo"]
