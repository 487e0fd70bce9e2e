from uuid import UUID

import pytest
from rest_framework.test import APIClient

from alpelo.treatments.counts import DoseCounts, count_doses
from alpelo.treatments.models import Dose
from tests.treatments.client import build_instant, get_dose, post_action
from tests.treatments.conftest import SetTime


def get_counts(treatment_id: str) -> DoseCounts:
    return count_doses(doses=Dose.objects.all())[UUID(treatment_id)]


def test_each_status_is_counted(
    user_client: APIClient, treatment_id: str, dose: Dose, set_time: SetTime
) -> None:
    post_action(user_client, dose, "give")
    post_action(user_client, get_dose(treatment_id, "20:00"), "skip", reason="Vomitó")
    set_time("12:00", day=15)

    assert get_counts(treatment_id) == DoseCounts(
        given=1, skipped=1, missed=1, last_given_at=build_instant("08:04")
    )


@pytest.mark.parametrize(("clock_time", "expected"), [("09:59", 0), ("10:00", 1)])
def test_dose_is_missed_after_two_hours(
    treatment_id: str, set_time: SetTime, clock_time: str, expected: int
) -> None:
    set_time(clock_time)

    assert get_counts(treatment_id).missed == expected


def test_stopped_treatment_counts_only_doses_missed_before_the_stop(
    user_client: APIClient, treatment_id: str, set_time: SetTime
) -> None:
    set_time("20:30")
    user_client.patch(f"/treatments/{treatment_id}", {"stopped_at": build_instant("20:30")})
    set_time("12:00", day=30)

    assert get_counts(treatment_id) == DoseCounts(missed=1)


def test_deleted_treatment_counts_nothing(
    user_client: APIClient, treatment_id: str, set_time: SetTime
) -> None:
    user_client.delete(f"/treatments/{treatment_id}")
    set_time("12:00", day=30)

    assert get_counts(treatment_id) == DoseCounts()
