import json
import uuid
from datetime import date
from typing import Any

import pytest
from django.conf import settings
from rest_framework.test import APIClient

from alpelo.catalog.vaccines import compute_suggested_date, get_vaccine_schedule
from alpelo.pets.models import Pet
from alpelo.vaccines.models import Vaccine
from tests.factories import save_record

VECTORS = json.loads((settings.BASE_DIR.parent / "test_vectors/suggested_date.json").read_text())


def post_vaccine(client: APIClient, pet: Pet, schedule_code: str | None) -> Any:
    ids = {"id": str(uuid.uuid4()), "pet_id": str(pet.id)}
    fields = {"name": "Rabia", "schedule_code": schedule_code, "given_on": "2025-03-01"}
    return client.post("/vaccines", ids | fields).json()


@pytest.mark.parametrize("vector", VECTORS)
def test_suggested_date_matches_the_shared_vector(vector: dict[str, str]) -> None:
    suggested_date = compute_suggested_date(
        given_on=date.fromisoformat(vector["given_on"]), schedule_code=vector["schedule_code"]
    )

    assert suggested_date.isoformat() == vector["expected"]


def test_vectors_cover_the_whole_schedule() -> None:
    assert {vector["schedule_code"] for vector in VECTORS} == set(get_vaccine_schedule())


def test_suggestion_follows_an_edited_date(user_client: APIClient, pet: Pet) -> None:
    path = f"/vaccines/{post_vaccine(user_client, pet, 'rabies')['id']}"

    row = user_client.patch(path, {"given_on": "2024-02-29"}).json()

    assert row["suggested_next"] == "2025-02-28"


def test_free_text_vaccine_has_no_suggestion(user_client: APIClient, pet: Pet) -> None:
    assert post_vaccine(user_client, pet, None)["suggested_next"] is None


@pytest.mark.parametrize(
    ("species", "schedule_code"), [("rabbit", "rabies"), ("cat", "dog_polyvalent"), ("dog", "x")]
)
def test_schedule_code_must_suit_the_species(
    user_client: APIClient, pet: Pet, species: str, schedule_code: str
) -> None:
    save_record(pet, species=species)

    assert post_vaccine(user_client, pet, schedule_code)["fields"] == {
        "schedule_code": "This vaccine is not in the schedule for this species."
    }


def test_corrected_species_loses_the_suggestion(user_client: APIClient, pet: Pet) -> None:
    post_vaccine(user_client, pet, "rabies")

    user_client.patch(f"/pets/{pet.id}", {"species": "ferret"})

    assert Vaccine.objects.get().suggested_next is None


@pytest.mark.parametrize("species", ["rabbit", "cat"])
def test_vaccine_of_the_former_species_can_become_free_text(
    user_client: APIClient, pet: Pet, species: str
) -> None:
    path = f"/vaccines/{post_vaccine(user_client, pet, 'dog_polyvalent')['id']}"
    user_client.patch(f"/pets/{pet.id}", {"species": species})
    changes = {"name": "Polivalente", "schedule_code": None, "vet_next": "2026-03-01"}

    response = user_client.patch(path, changes | {"suggested_next": None})

    assert response.status_code == 200
    assert changes.items() <= response.json().items()
