"""A dose that was due and unrecorded when the times changed, and is recorded afterwards."""

import pytest

from tests.treatments.client import (
    TODAY,
    build_instant,
    get_dose,
    list_due_times,
    post_action,
    post_treatment,
)


@pytest.fixture
def edit_times(user_client, pet, set_time):
    def edit(old_times, new_times):
        treatment_id = post_treatment(user_client, pet, times=old_times, end=TODAY)
        set_time("11:00")
        user_client.patch(f"/treatments/{treatment_id}", {"times": new_times})
        return treatment_id

    return edit


def give_morning_dose(client, treatment_id):
    given_at = build_instant("09:00").isoformat()
    post_action(client, get_dose(treatment_id, "09:00"), "give", given_at=given_at)
    return given_at


def test_giving_it_cancels_its_replacement(user_client, edit_times):
    treatment_id = edit_times(["09:00"], ["20:00"])

    give_morning_dose(user_client, treatment_id)

    assert list_due_times(treatment_id) == ["14 09:00"]


def test_undoing_it_restores_its_replacement(user_client, edit_times):
    treatment_id = edit_times(["09:00"], ["20:00"])
    given_at = give_morning_dose(user_client, treatment_id)

    post_action(user_client, get_dose(treatment_id, "09:00"), "undo", given_at=given_at)

    assert list_due_times(treatment_id) == ["14 09:00", "14 20:00"]


def test_giving_it_keeps_a_dose_that_the_edit_did_not_add(user_client, edit_times):
    treatment_id = edit_times(["09:00", "20:00"], ["20:00"])

    give_morning_dose(user_client, treatment_id)

    assert list_due_times(treatment_id) == ["14 09:00", "14 20:00"]


def test_giving_it_keeps_the_moved_evening_dose(user_client, edit_times):
    treatment_id = edit_times(["09:00", "20:00"], ["10:00", "21:00"])

    give_morning_dose(user_client, treatment_id)

    assert list_due_times(treatment_id) == ["14 09:00", "14 21:00"]
