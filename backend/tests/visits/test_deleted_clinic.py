import uuid
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.pets.models import Pet
from alpelo.sync.tasks import purge_deleted_records
from alpelo.visits.models import Visit
from tests.factories import create_clinic, create_record
from tests.sync.client import fetch_page


@pytest.fixture
def visit(user_client: APIClient, pet: Pet) -> Visit:
    """A visit to El Parque, which was deleted afterwards."""
    visit = create_record(Visit, pet, clinic=create_clinic(pet.household))
    user_client.delete(f"/clinics/{visit.clinic_id}")
    return visit


def purge_clinic() -> None:
    with time_machine.travel(timezone.now() + timedelta(days=31)):
        purge_deleted_records()


def test_phones_receive_the_name_with_the_visit(user_client: APIClient, visit: Visit) -> None:
    [row] = fetch_page(user_client, visit.household)["changes"]["visits"]

    assert row["deleted_clinic_name"] == "El Parque"


@pytest.mark.usefixtures("visit")
def test_name_outlasts_the_purge() -> None:
    purge_clinic()

    assert Visit.objects.get(clinic=None).clinic_name == "El Parque"


def test_edit_after_the_purge_keeps_the_name(user_client: APIClient, visit: Visit) -> None:
    purge_clinic()

    response = user_client.patch(f"/visits/{visit.id}", {"notes": "Bien", "clinic_id": None})

    assert response.json()["deleted_clinic_name"] == "El Parque"


def test_clearing_the_clinic_clears_the_name(user_client: APIClient, visit: Visit) -> None:
    response = user_client.patch(f"/visits/{visit.id}", {"clinic_id": None})

    assert response.json()["deleted_clinic_name"] == ""


def test_restoring_the_clinic_clears_the_name(user_client: APIClient, visit: Visit) -> None:
    user_client.post(f"/clinics/{visit.clinic_id}/restore")

    assert Visit.objects.get().deleted_clinic_name == ""


def test_visit_queued_before_the_deletion_gets_the_name(
    user_client: APIClient, visit: Visit
) -> None:
    ids = {"id": uuid.uuid4(), "pet_id": visit.pet_id, "clinic_id": visit.clinic_id}

    response = user_client.post("/visits", {**ids, "on": "2025-03-02", "reason": "Otitis"})

    assert response.json()["deleted_clinic_name"] == "El Parque"
