from typing import Any

import pytest
import time_machine
from rest_framework.test import APIClient

from alpelo.pets.models import Pet
from alpelo.visits.models import Visit
from tests.accounts.factories import create_client
from tests.factories import create_clinic, create_household, create_record
from tests.sync.record_cases import RECORD_CASES

CASES = {case.record_type: case for case in RECORD_CASES}
FUTURE_MESSAGE = "The date cannot be in the future."
NEXT_DATE_MESSAGE = "The next date must be after the date of the record."
WEIGHT_MESSAGE = "The weight must be more than 0 and under 1,500 kg."


def post_record(client: APIClient, pet: Pet, record_type: str, **fields: Any) -> Any:
    case = CASES[record_type]
    return client.post(case.path, case.build_body(pet, **fields))


@pytest.mark.parametrize(
    ("record_type", "field", "value", "message"),
    [
        ("pets", "birth_date", "2999-01-01", FUTURE_MESSAGE),
        ("vaccines", "given_on", "9999-12-31", FUTURE_MESSAGE),
        ("dewormings", "given_on", "2999-01-01", FUTURE_MESSAGE),
        ("weights", "on", "2999-01-01", FUTURE_MESSAGE),
        ("visits", "on", "2999-01-01", FUTURE_MESSAGE),
        ("expenses", "on", "2999-01-01", FUTURE_MESSAGE),
        ("expenses", "on", "0025-03-01", "Check the year: it is too long ago."),
        ("vaccines", "vet_next", "2025-03-01", NEXT_DATE_MESSAGE),
        ("dewormings", "next_on", "2025-02-28", NEXT_DATE_MESSAGE),
        ("visits", "next_on", "2025-03-01", NEXT_DATE_MESSAGE),
        ("weights", "kg", "0", WEIGHT_MESSAGE),
        ("weights", "kg", "1500", WEIGHT_MESSAGE),
        ("weights", "kg", "123456789", WEIGHT_MESSAGE),
        ("weights", "bcs", 0, "Ensure this value is greater than or equal to 1."),
        ("weights", "bcs", 10, "Ensure this value is less than or equal to 9."),
        ("expenses", "amount_cop", 0, "Ensure this value is greater than or equal to 1."),
        ("clinics", "phone", "555 0142", "Enter the full phone number, with its country code."),
        ("pets", "name", "   ", "This field may not be blank."),
        ("vaccines", "pet_id", "toby", "Must be a valid UUID."),
    ],
)
def test_invalid_value_is_refused_at_its_field(
    user_client: APIClient, pet: Pet, record_type: str, field: str, value: Any, message: str
) -> None:
    response = post_record(user_client, pet, record_type, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (400, {field: message})


@pytest.mark.parametrize("kg", ["0.0001", "1499.9999"])
def test_weight_range_includes_its_extremes(user_client: APIClient, pet: Pet, kg: str) -> None:
    assert post_record(user_client, pet, "weights", kg=kg).json()["kg"] == kg


@pytest.mark.parametrize(("date", "status"), [("2027-01-11", 201), ("2027-01-12", 400)])
@time_machine.travel("2027-01-10T19:30:00-05:00")
def test_date_can_be_one_day_ahead_of_the_household(pet: Pet, date: str, status: int) -> None:
    client = create_client(pet.household.owner)

    assert post_record(client, pet, "weights", on=date).status_code == status


def test_edit_is_validated_against_the_stored_fields(user_client: APIClient, pet: Pet) -> None:
    visit = create_record(Visit, pet, next_on="2025-04-01")

    response = user_client.patch(f"/visits/{visit.id}", {"on": "2025-05-01"})

    assert response.json()["fields"] == {"next_on": NEXT_DATE_MESSAGE}


def test_visit_cannot_name_another_households_clinic(user_client: APIClient, pet: Pet) -> None:
    clinic = create_clinic(create_household())

    response = post_record(user_client, pet, "visits", clinic_id=str(clinic.id))

    assert response.json()["fields"] == {"clinic_id": "Choose one of the household's clinics."}


def test_messages_follow_accept_language(user_client: APIClient, pet: Pet) -> None:
    body = CASES["weights"].build_body(pet, kg="0")

    response = user_client.post("/weights", body, headers={"Accept-Language": "es-CO"})

    assert response.json()["fields"] == {"kg": "El peso debe ser mayor que 0 y menor que 1.500 kg."}


def test_body_must_be_an_object(user_client: APIClient) -> None:
    assert user_client.post("/weights", []).status_code == 400


def test_pasted_name_is_stored_as_a_typed_one(user_client: APIClient, pet: Pet) -> None:
    response = post_record(user_client, pet, "vaccines", name="\u200eQui\u0301ntuple\ncanina")

    assert response.json()["name"] == "Quíntuple canina"


def test_invisible_name_is_refused_as_blank(user_client: APIClient, pet: Pet) -> None:
    response = post_record(user_client, pet, "pets", name="\u200b")

    assert response.json()["fields"] == {"name": "This field may not be blank."}


def test_note_keeps_its_line_breaks(user_client: APIClient, pet: Pet) -> None:
    response = post_record(user_client, pet, "visits", notes="Otitis\n\nGotas")

    assert response.json()["notes"] == "Otitis\n\nGotas"
