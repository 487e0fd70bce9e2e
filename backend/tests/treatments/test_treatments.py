from typing import Any

import pytest
from rest_framework.test import APIClient

from alpelo.pets.models import Pet
from alpelo.treatments.models import Dose
from tests.sync.client import fetch_cursor, fetch_page
from tests.treatments.client import (
    build_instant,
    build_treatment_body,
    get_dose,
    get_outcome,
    list_due_times,
    post_action,
    post_treatment,
)
from tests.treatments.conftest import SetTime

ALL_DOSES = ["14 08:00", "14 20:00", "15 08:00", "15 20:00"]


@pytest.fixture
def path(treatment_id: str) -> str:
    return f"/treatments/{treatment_id}"


def test_doses_run_from_the_day_of_saving_through_the_end(user_client: APIClient, pet: Pet) -> None:
    assert list_due_times(post_treatment(user_client, pet, start="2027-01-01")) == ALL_DOSES


def test_treatment_saved_offline_starts_on_the_day_of_saving(
    user_client: APIClient, pet: Pet
) -> None:
    saved_at = build_instant("21:00", day=13)

    treatment_id = post_treatment(user_client, pet, start="2027-01-01", saved_at=saved_at)

    assert list_due_times(treatment_id) == ["13 08:00", "13 20:00", *ALL_DOSES]


@pytest.mark.parametrize(
    ("saved_at", "expected"), [("2020-01-01T00:00Z", "07 08:00"), ("2030-01-01T00:00Z", "14 08:00")]
)
def test_wrong_phone_clock_is_bounded(
    user_client: APIClient, pet: Pet, saved_at: str, expected: str
) -> None:
    treatment_id = post_treatment(user_client, pet, start="2019-01-01", saved_at=saved_at)

    assert list_due_times(treatment_id)[0] == expected


def test_earlier_dose_can_be_entered_as_given(user_client: APIClient, pet: Pet) -> None:
    treatment_id = post_treatment(user_client, pet, given_due_ats=[build_instant("08:00")])

    dose = get_dose(treatment_id, "08:00")
    assert (dose.given_at, dose.given_by_id, dose.given_dose) == (
        build_instant("08:00"),
        pet.household.owner_id,
        "5 mg",
    )


def test_earlier_dose_can_be_entered_as_not_needed(user_client: APIClient, pet: Pet) -> None:
    treatment_id = post_treatment(user_client, pet, skipped_due_ats=[build_instant("08:00")])

    assert get_dose(treatment_id, "08:00").skip_reason == "The treatment had not started yet."


def test_future_dose_cannot_be_entered_as_given(user_client: APIClient, pet: Pet) -> None:
    treatment_id = post_treatment(user_client, pet, given_due_ats=[build_instant("20:00")])

    assert get_dose(treatment_id, "20:00").given_at is None


def test_repeated_create_generates_the_doses_once(user_client: APIClient, pet: Pet) -> None:
    body = build_treatment_body(pet)

    user_client.post("/treatments", body)
    user_client.post("/treatments", body)

    assert list_due_times(body["id"]) == ALL_DOSES


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("end", "2027-01-13"),
        ("end", "9999-12-31"),
        ("start", "0001-01-01"),
        ("times", []),
        ("times", ["08:00", "08:00"]),
        ("times", ["24:00"]),
        ("times", [f"08:{minute:02}" for minute in range(25)]),
        ("interval_days", 0),
        ("interval_days", 366),
        ("time_zone", "Bogotá"),
        ("medicine", " "),
        ("route", "nasal"),
    ],
)
def test_bad_input_is_refused_at_its_field(
    user_client: APIClient, pet: Pet, field: str, value: Any
) -> None:
    response = user_client.post("/treatments", build_treatment_body(pet, **{field: value}))

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_given_dose_keeps_its_dose_text(user_client: APIClient, path: str, dose: Dose) -> None:
    post_action(user_client, dose, "give")

    user_client.patch(path, {"medicine": "Clavamox", "dose": "10 mg"})

    dose.refresh_from_db()
    assert (dose.given_medicine, dose.given_dose) == ("Amoxicilina", "5 mg")


def test_new_dose_text_applies_to_an_ungiven_past_dose(
    user_client: APIClient, path: str, dose: Dose
) -> None:
    user_client.patch(path, {"dose": "10 mg"})

    assert post_action(user_client, dose, "give").json()["given_dose"] == "10 mg"


def test_text_edit_syncs_no_dose(user_client: APIClient, pet: Pet, path: str) -> None:
    cursor = fetch_cursor(user_client, pet.household)

    user_client.patch(path, {"instructions": "Con comida"})

    assert "doses" not in fetch_page(user_client, pet.household, cursor)["changes"]


def test_new_times_change_only_future_doses(
    user_client: APIClient, treatment_id: str, path: str
) -> None:
    user_client.patch(path, {"times": ["07:00", "19:00"]})

    assert list_due_times(treatment_id) == ["14 08:00", "14 19:00", "15 07:00", "15 19:00"]


def test_new_times_do_not_recreate_a_given_dose(
    user_client: APIClient, treatment_id: str, path: str, dose: Dose
) -> None:
    post_action(user_client, dose, "give")

    user_client.patch(path, {"times": ["10:00", "22:00"]})

    assert list_due_times(treatment_id) == ["14 08:00", "14 22:00", "15 10:00", "15 22:00"]


def test_edit_saved_offline_applies_from_when_it_was_saved(
    user_client: APIClient, treatment_id: str, path: str, set_time: SetTime
) -> None:
    set_time("20:30")

    user_client.patch(path, {"times": ["08:00", "21:00"], "saved_at": build_instant("12:00")})

    assert list_due_times(treatment_id) == ["14 08:00", "14 21:00", "15 08:00", "15 21:00"]


def test_reverted_times_restore_the_cancelled_doses(
    user_client: APIClient, treatment_id: str, path: str
) -> None:
    user_client.patch(path, {"times": ["08:00", "21:00"]})

    user_client.patch(path, {"times": ["08:00", "20:00"]})

    assert list_due_times(treatment_id) == ALL_DOSES


def test_end_in_the_past_cancels_the_ungiven_doses_after_it(
    user_client: APIClient, treatment_id: str, path: str, set_time: SetTime
) -> None:
    set_time("12:00", day=20)

    user_client.patch(path, {"end": "2027-01-14"})

    assert list_due_times(treatment_id) == ["14 08:00", "14 20:00"]


def test_later_start_cancels_the_ungiven_doses_before_it(
    user_client: APIClient, treatment_id: str, path: str, set_time: SetTime
) -> None:
    set_time("07:00", day=15)

    user_client.patch(path, {"start": "2027-01-15"})

    assert list_due_times(treatment_id) == ["15 08:00", "15 20:00"]


def test_stop_syncs_tombstones_of_the_pending_doses(
    user_client: APIClient, pet: Pet, path: str
) -> None:
    cursor = fetch_cursor(user_client, pet.household)

    user_client.patch(path, {"stopped_at": build_instant("08:04")})

    doses = fetch_page(user_client, pet.household, cursor)["changes"]["doses"]
    assert [dose["deleted_at"] for dose in doses] == ["2027-01-14T13:04:00Z"] * 4


def test_second_stop_keeps_the_first_time(
    user_client: APIClient, path: str, set_time: SetTime
) -> None:
    user_client.patch(path, {"stopped_at": build_instant("08:04")})
    set_time("12:00")

    response = user_client.patch(path, {"stopped_at": build_instant("12:00")})

    assert response.json()["stopped_at"] == "2027-01-14T13:04:00Z"


def test_stopped_treatment_cannot_be_resumed(user_client: APIClient, path: str) -> None:
    user_client.patch(path, {"stopped_at": build_instant("08:04")})

    response = user_client.patch(path, {"stopped_at": None})

    assert response.json()["fields"] == {"stopped_at": "A stopped treatment cannot be resumed."}


def test_edit_of_a_stopped_treatment_adds_no_dose(
    user_client: APIClient, treatment_id: str, path: str
) -> None:
    user_client.patch(path, {"stopped_at": build_instant("08:04")})

    user_client.patch(path, {"times": ["21:00"]})

    assert list_due_times(treatment_id) == []


def test_treatment_with_a_given_dose_cannot_be_deleted(
    user_client: APIClient, path: str, dose: Dose
) -> None:
    post_action(user_client, dose, "give")

    assert get_outcome(user_client.delete(path)) == (409, "treatment_has_given_doses")
