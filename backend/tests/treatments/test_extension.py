from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.pets.models import Pet
from alpelo.treatments.models import Dose, Treatment
from alpelo.treatments.tasks import extend_due_treatments
from tests.factories import save_record
from tests.treatments.client import build_instant, list_due_times, post_action, post_treatment


@pytest.fixture
def treatment_id(user_client: APIClient, pet: Pet) -> str:
    return post_treatment(user_client, pet, end=None)


def run_task_after(day_count: int) -> timedelta:
    """Run the task `day_count` days later and return how far ahead the last dose then is."""
    with time_machine.travel(timezone.now() + timedelta(days=day_count), tick=False):
        extend_due_treatments()
        return Dose.objects.latest("due_at").due_at - timezone.now()


@pytest.mark.usefixtures("treatment_id")
def test_open_ended_treatment_stays_45_days_ahead() -> None:
    assert min(run_task_after(day_count) for day_count in range(30)) >= timedelta(days=45)


def test_long_course_is_extended_to_its_end(user_client: APIClient, pet: Pet) -> None:
    treatment_id = post_treatment(user_client, pet, times=["08:00"], end="2027-03-31")

    run_task_after(30)

    assert len(list_due_times(treatment_id)) == 77
    assert Treatment.objects.get().extend_doses_at is None


def test_extension_does_not_recreate_a_given_dose(user_client: APIClient, dose: Dose) -> None:
    post_action(user_client, dose, "give")
    user_client.patch(f"/treatments/{dose.treatment_id}", {"times": ["10:00"]})
    Treatment.objects.update(extend_doses_at=timezone.now())

    run_task_after(0)

    assert "14 10:00" not in list_due_times(str(dose.treatment_id))[:3]


def test_stopped_treatment_is_not_extended(user_client: APIClient, treatment_id: str) -> None:
    user_client.patch(f"/treatments/{treatment_id}", {"stopped_at": build_instant("08:04")})

    run_task_after(30)

    assert list_due_times(treatment_id) == []


@pytest.mark.usefixtures("treatment_id")
def test_archived_pets_treatment_is_not_extended(pet: Pet) -> None:
    save_record(pet, active=False)

    assert run_task_after(30) < timedelta(days=45)


@pytest.mark.usefixtures("treatment_id")
def test_reactivated_pets_treatment_is_extended(pet: Pet) -> None:
    save_record(pet, active=False)
    run_task_after(90)
    save_record(pet, active=True)

    assert run_task_after(90) >= timedelta(days=45)
