import uuid
from collections import Counter
from datetime import timedelta
from functools import partial
from unittest.mock import ANY

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from alpelo.households.models import Role
from alpelo.pets.models import Pet
from alpelo.sync.writes import write_household
from alpelo.treatments.models import Dose
from tests.concurrency import run_in_parallel
from tests.factories import create_member_client, create_pet
from tests.sync.client import fetch_cursor, fetch_page
from tests.treatments.client import (
    build_instant,
    get_dose,
    get_outcome,
    post_action,
    post_treatment,
)
from tests.treatments.conftest import SetTime

TOO_SHORT = (409, "dose_interval_too_short")


def test_give_returns_the_given_dose(user_client: APIClient, pet: Pet, dose: Dose) -> None:
    response = post_action(user_client, dose, "give")

    assert response.status_code == 200
    assert response.json() == {
        "id": str(dose.id),
        "household_id": str(pet.household_id),
        "pet_id": str(pet.id),
        "treatment_id": str(dose.treatment_id),
        "version": ANY,
        "created_at": ANY,
        "created_by": str(pet.household.owner_id),
        "deleted_at": None,
        "due_at": "2027-01-14T13:00:00Z",
        "given_at": "2027-01-14T13:04:00Z",
        "given_by": str(pet.household.owner_id),
        "given_medicine": "Amoxicilina",
        "given_dose": "5 mg",
        "skipped_at": None,
        "skipped_by": None,
        "skip_reason": "",
    }


def test_given_dose_syncs_to_the_other_member(
    user_client: APIClient, recorder_client: APIClient, pet: Pet, dose: Dose
) -> None:
    cursor = fetch_cursor(recorder_client, pet.household)

    row = post_action(user_client, dose, "give").json()

    assert fetch_page(recorder_client, pet.household, cursor)["changes"]["doses"] == [row]


def test_second_give_names_the_giver(
    user_client: APIClient, recorder_client: APIClient, dose: Dose
) -> None:
    post_action(recorder_client, dose, "give")

    response = post_action(user_client, dose, "give")

    assert response.status_code == 409
    assert response.json() == {
        "code": "dose_already_given",
        "message": "Already given by Andrés.",
        "details": {"given_by_name": "Andrés", "given_at": "2027-01-14T13:04:00Z"},
    }


def test_second_give_by_the_giver_is_not_a_toggle(user_client: APIClient, dose: Dose) -> None:
    post_action(user_client, dose, "give", uuid.uuid4())

    response = post_action(user_client, dose, "give", uuid.uuid4())

    assert get_outcome(response) == (409, "dose_already_given")


@pytest.mark.django_db(transaction=True)
def test_one_of_twenty_parallel_gives_succeeds(pet: Pet, dose: Dose) -> None:
    clients = [create_member_client(pet.household, Role.RECORDER) for _ in range(20)]

    responses = run_in_parallel([partial(post_action, client, dose, "give") for client in clients])

    assert Counter(map(get_outcome, responses)) == {(200, None): 1, (409, "dose_already_given"): 19}


@pytest.mark.django_db(transaction=True)
def test_one_of_two_parallel_gives_of_one_medicine_succeeds(
    user_client: APIClient, recorder_client: APIClient, pet: Pet, dose: Dose
) -> None:
    duplicate_dose = get_dose(post_treatment(recorder_client, pet), "08:00")

    responses = run_in_parallel(
        [
            partial(post_action, user_client, dose, "give"),
            partial(post_action, recorder_client, duplicate_dose, "give"),
        ]
    )

    assert set(map(get_outcome, responses)) == {(200, None), TOO_SHORT}


def test_retry_succeeds_and_changes_nothing(
    user_client: APIClient, dose: Dose, set_time: SetTime
) -> None:
    key = uuid.uuid4()
    row = post_action(user_client, dose, "give", key).json()
    set_time("08:10")

    response = post_action(user_client, dose, "give", key)

    assert (response.status_code, response.json()) == (200, row)


def test_retry_after_an_undo_does_not_give_again(user_client: APIClient, dose: Dose) -> None:
    key = uuid.uuid4()
    row = post_action(user_client, dose, "give", key).json()
    post_action(user_client, dose, "undo", given_at=row["given_at"])

    assert get_outcome(post_action(user_client, dose, "give", key)) == (409, "dose_changed")


def test_retry_after_another_members_give_is_refused(
    user_client: APIClient, recorder_client: APIClient, dose: Dose
) -> None:
    key = uuid.uuid4()
    row = post_action(user_client, dose, "give", key).json()
    post_action(user_client, dose, "undo", given_at=row["given_at"])
    post_action(recorder_client, dose, "give")

    assert get_outcome(post_action(user_client, dose, "give", key)) == (409, "dose_already_given")


@pytest.mark.parametrize("stop_time", ["08:04", "12:00"], ids=["pending", "missed"])
def test_stop_removes_give(
    user_client: APIClient, dose: Dose, set_time: SetTime, stop_time: str
) -> None:
    set_time(stop_time)
    user_client.patch(f"/treatments/{dose.treatment_id}", {"stopped_at": build_instant(stop_time)})

    assert get_outcome(post_action(user_client, dose, "give")) == (409, "dose_cancelled")


def test_moved_dose_cannot_be_given(user_client: APIClient, treatment_id: str) -> None:
    user_client.patch(f"/treatments/{treatment_id}", {"times": ["08:00", "21:00"]})

    response = post_action(user_client, get_dose(treatment_id, "20:00"), "give")

    assert get_outcome(response) == (409, "dose_cancelled")


def test_deleted_treatments_dose_cannot_be_given(user_client: APIClient, dose: Dose) -> None:
    user_client.delete(f"/treatments/{dose.treatment_id}")

    assert get_outcome(post_action(user_client, dose, "give")) == (409, "dose_cancelled")


def test_missed_dose_is_recorded_with_its_actual_time(
    user_client: APIClient, dose: Dose, set_time: SetTime
) -> None:
    set_time("15:00")

    response = post_action(user_client, dose, "give", given_at=build_instant("08:20"))

    assert response.json()["given_at"] == "2027-01-14T13:20:00Z"


@pytest.mark.parametrize(("clock_time", "day"), [("08:30", 14), ("07:59", 13)])
def test_implausible_actual_time_is_refused(
    user_client: APIClient, dose: Dose, clock_time: str, day: int
) -> None:
    response = post_action(user_client, dose, "give", given_at=build_instant(clock_time, day))

    assert (response.status_code, list(response.json()["fields"])) == (400, ["given_at"])


def test_close_dose_is_refused_with_the_giver_and_time(
    user_client: APIClient, recorder_client: APIClient, treatment_id: str, dose: Dose
) -> None:
    post_action(recorder_client, dose, "give")

    response = post_action(user_client, get_dose(treatment_id, "20:00"), "give")

    assert get_outcome(response) == TOO_SHORT
    assert response.json()["details"] == {
        "given_by_name": "Andrés",
        "given_at": "2027-01-14T13:04:00Z",
    }
    assert get_dose(treatment_id, "20:00").given_at is None


@pytest.mark.parametrize(("clock_time", "expected"), [("14:03", 409), ("14:04", 200)])
def test_close_means_under_half_the_shortest_interval(
    user_client: APIClient, dose: Dose, set_time: SetTime, clock_time: str, expected: int
) -> None:
    post_action(user_client, dose, "give")
    set_time(clock_time)

    response = post_action(user_client, get_dose(str(dose.treatment_id), "20:00"), "give")

    assert response.status_code == expected


def test_close_dose_is_recorded_after_confirmation(
    user_client: APIClient, treatment_id: str, dose: Dose
) -> None:
    post_action(user_client, dose, "give")
    next_dose, key = get_dose(treatment_id, "20:00"), uuid.uuid4()
    given_at = post_action(user_client, next_dose, "give", key).json()["details"]["given_at"]

    response = post_action(user_client, next_dose, "give", key, confirmed_given_at=given_at)

    assert response.json()["given_at"] == "2027-01-14T13:04:00Z"


def test_confirmation_does_not_cover_a_dose_given_since(
    user_client: APIClient, treatment_id: str, dose: Dose, set_time: SetTime
) -> None:
    confirmation = {"confirmed_given_at": post_action(user_client, dose, "give").json()["given_at"]}
    set_time("09:00")
    post_action(user_client, get_dose(treatment_id, "20:00"), "give", None, **confirmation)

    response = post_action(
        user_client, get_dose(treatment_id, "08:00", day=15), "give", None, **confirmation
    )

    assert get_outcome(response) == TOO_SHORT


def test_late_entry_is_compared_with_later_doses(
    user_client: APIClient, treatment_id: str, dose: Dose, set_time: SetTime
) -> None:
    set_time("20:00")
    post_action(user_client, get_dose(treatment_id, "20:00"), "give")

    response = post_action(user_client, dose, "give", given_at=build_instant("17:00"))

    assert get_outcome(response) == TOO_SHORT


@pytest.mark.parametrize(("medicine", "expected"), [("AMOXÍCILINA", 409), ("Meloxicam", 200)])
def test_other_treatment_counts_only_with_the_same_medicine(
    user_client: APIClient, pet: Pet, dose: Dose, medicine: str, expected: int
) -> None:
    post_action(user_client, dose, "give")
    other_dose = get_dose(post_treatment(user_client, pet, medicine=medicine), "08:00")

    assert post_action(user_client, other_dose, "give").status_code == expected


def test_other_pets_dose_does_not_count(user_client: APIClient, pet: Pet, dose: Dose) -> None:
    post_action(user_client, dose, "give")
    other_dose = get_dose(post_treatment(user_client, create_pet(pet.household)), "08:00")

    assert post_action(user_client, other_dose, "give").status_code == 200


def test_query_count_does_not_grow_with_history(
    user_client: APIClient, pet: Pet, treatment_id: str, dose: Dose, set_time: SetTime
) -> None:
    def count_give_queries(clock_time: str, day: int) -> int:
        set_time(clock_time, day)
        next_dose = get_dose(treatment_id, clock_time, day)
        with CaptureQueriesContext(connection) as queries:
            assert post_action(user_client, next_dose, "give").status_code == 200
        return len(queries)

    post_action(user_client, dose, "give")
    short_history_count = count_give_queries("20:00", 14)
    instants = [dose.due_at - timedelta(days=day_count) for day_count in range(1, 300)]
    parents = {"household": pet.household, "pet": pet, "treatment_id": treatment_id}
    with write_household(household_id=pet.household_id) as write:
        write.create_all([Dose(**parents, due_at=at, given_at=at) for at in instants])

    assert count_give_queries("08:00", 15) <= short_history_count
