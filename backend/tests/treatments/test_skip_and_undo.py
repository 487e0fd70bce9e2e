import uuid
from typing import Any

import pytest
from rest_framework.test import APIClient

from alpelo.households.models import Role
from alpelo.pets.models import Pet
from alpelo.treatments.models import Dose
from tests.accounts.factories import create_client
from tests.factories import create_household, create_member_client, save_record
from tests.treatments.client import (
    build_instant,
    get_dose,
    get_outcome,
    list_due_times,
    post_action,
)
from tests.treatments.conftest import SetTime

GIVEN_AT = "2027-01-14T13:04:00Z"


def call_every_action(client: APIClient, dose: Dose) -> set[tuple[int, str | None]]:
    return {
        get_outcome(post_action(client, dose, action, reason="Vomitó", given_at=GIVEN_AT))
        for action in ("give", "skip", "undo")
    }


def select_fields(row: dict[str, Any], prefix: str) -> dict[str, Any]:
    return {name: value for name, value in row.items() if name.startswith(prefix)}


def test_anonymous_requests_are_refused(dose: Dose) -> None:
    assert call_every_action(create_client(), dose) == {(401, "not_authenticated")}


def test_another_households_owner_finds_nothing(dose: Dose) -> None:
    assert call_every_action(create_client(create_household().owner), dose) == {(404, "not_found")}


def test_viewer_cannot_record(pet: Pet, dose: Dose) -> None:
    client = create_member_client(pet.household, Role.VIEWER)

    assert call_every_action(client, dose) == {(403, "role_forbidden")}


def test_inactive_pet_is_read_only(user_client: APIClient, pet: Pet, dose: Dose) -> None:
    save_record(pet, active=False)

    assert call_every_action(user_client, dose) == {(403, "pet_inactive")}


def test_skip_stores_its_reason(user_client: APIClient, pet: Pet, dose: Dose) -> None:
    row = post_action(user_client, dose, "skip", reason="Vomitó").json()

    assert select_fields(row, "skip") == {
        "skipped_at": GIVEN_AT,
        "skipped_by": str(pet.household.owner_id),
        "skip_reason": "Vomitó",
    }


def test_skip_needs_a_reason(user_client: APIClient, dose: Dose) -> None:
    response = post_action(user_client, dose, "skip", reason=" ")

    assert (response.status_code, list(response.json()["fields"])) == (400, ["reason"])


def test_skip_can_be_retried(user_client: APIClient, dose: Dose) -> None:
    key = uuid.uuid4()
    row = post_action(user_client, dose, "skip", key, reason="Vomitó").json()

    assert post_action(user_client, dose, "skip", key, reason="Vomitó").json() == row


def test_second_skip_is_refused(user_client: APIClient, dose: Dose) -> None:
    post_action(user_client, dose, "skip", reason="Vomitó")

    response = post_action(user_client, dose, "skip", reason="Ayuno")

    assert get_outcome(response) == (409, "dose_skipped")


def test_given_dose_cannot_be_skipped(user_client: APIClient, dose: Dose) -> None:
    post_action(user_client, dose, "give")

    response = post_action(user_client, dose, "skip", reason="Vomitó")

    assert get_outcome(response) == (409, "dose_already_given")


def test_give_of_a_skipped_dose_asks_first(
    user_client: APIClient, recorder_client: APIClient, dose: Dose
) -> None:
    post_action(recorder_client, dose, "skip", reason="Vomitó")

    response = post_action(user_client, dose, "give")

    assert get_outcome(response) == (409, "dose_skipped")
    assert response.json()["details"] == {"skipped_by_name": "Andrés", "skip_reason": "Vomitó"}


def test_confirmed_give_replaces_the_skip(user_client: APIClient, dose: Dose) -> None:
    post_action(user_client, dose, "skip", reason="Vomitó")

    row = post_action(user_client, dose, "give", is_skip_confirmed=True).json()

    assert (row["given_at"], row["skipped_at"], row["skip_reason"]) == (GIVEN_AT, None, "")


def test_giver_can_undo(recorder_client: APIClient, dose: Dose) -> None:
    post_action(recorder_client, dose, "give")

    row = post_action(recorder_client, dose, "undo", given_at=GIVEN_AT).json()

    assert select_fields(row, "given") == {
        "given_at": None,
        "given_by": None,
        "given_medicine": "",
        "given_dose": "",
    }


def test_owner_can_undo_another_members_dose(
    user_client: APIClient, recorder_client: APIClient, dose: Dose
) -> None:
    post_action(recorder_client, dose, "give")

    assert post_action(user_client, dose, "undo", given_at=GIVEN_AT).status_code == 200


def test_recorder_cannot_undo_another_members_dose(
    user_client: APIClient, recorder_client: APIClient, dose: Dose
) -> None:
    post_action(user_client, dose, "give")

    response = post_action(recorder_client, dose, "undo", given_at=GIVEN_AT)

    assert get_outcome(response) == (403, "role_forbidden")


@pytest.mark.parametrize("expected_given_at", [GIVEN_AT, None])
def test_stale_undo_keeps_a_later_give(
    user_client: APIClient, dose: Dose, set_time: SetTime, expected_given_at: str | None
) -> None:
    set_time("08:30")
    post_action(user_client, dose, "give")

    response = post_action(user_client, dose, "undo", given_at=expected_given_at)

    assert get_outcome(response) == (409, "dose_changed")


def test_undo_can_be_retried(user_client: APIClient, dose: Dose) -> None:
    key = uuid.uuid4()
    post_action(user_client, dose, "give")
    row = post_action(user_client, dose, "undo", key, given_at=GIVEN_AT).json()

    assert post_action(user_client, dose, "undo", key, given_at=GIVEN_AT).json() == row


def test_skip_can_be_undone(recorder_client: APIClient, dose: Dose) -> None:
    post_action(recorder_client, dose, "skip", reason="Vomitó")

    assert post_action(recorder_client, dose, "undo", given_at=None).json()["skipped_at"] is None


def test_undo_after_a_stop_cancels_the_dose(user_client: APIClient, dose: Dose) -> None:
    post_action(user_client, dose, "give")
    user_client.patch(f"/treatments/{dose.treatment_id}", {"stopped_at": build_instant("08:04")})

    assert post_action(user_client, dose, "undo", given_at=GIVEN_AT).json()["deleted_at"]


def test_undo_after_new_times_moves_the_dose(user_client: APIClient, treatment_id: str) -> None:
    dose = get_dose(treatment_id, "20:00")
    post_action(user_client, dose, "give")
    user_client.patch(f"/treatments/{treatment_id}", {"times": ["08:00", "21:00"]})

    post_action(user_client, dose, "undo", given_at=GIVEN_AT)

    assert list_due_times(treatment_id) == ["14 08:00", "14 21:00", "15 08:00", "15 21:00"]
