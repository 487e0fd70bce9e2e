import uuid
from uuid import UUID

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.catalog.plans import Plan
from alpelo.clinics.models import Clinic
from alpelo.households.models import Household
from tests.factories import create_clinic, update_household
from tests.sync.client import fetch_cursor, fetch_page


def test_free_plan_refuses_a_second_clinic(user_client: APIClient, household: Household) -> None:
    create_clinic(household)
    ids = {"id": str(uuid.uuid4()), "household_id": str(household.id)}

    response = user_client.post("/clinics", ids | {"name": "Huellas", "phone": "+573105550142"})

    assert response.json()["details"] == {
        "limit_name": "clinics",
        "limit": 1,
        "required_plan": "standard",
    }


def test_new_emergency_clinic_replaces_the_previous_one(
    user_client: APIClient, household: Household
) -> None:
    previous_clinic, clinic = create_clinic(household, emergency=True), create_clinic(household)
    cursor = fetch_cursor(user_client, household)

    user_client.patch(f"/clinics/{clinic.id}", {"emergency": True})

    rows = fetch_page(user_client, household, cursor)["changes"]["clinics"]
    assert {UUID(row["id"]): row["emergency"] for row in rows} == {
        previous_clinic.id: False,
        clinic.id: True,
    }


@pytest.mark.parametrize("has_other_emergency_clinic", [True, False])
def test_restored_clinic_yields_to_the_current_emergency_clinic(
    user_client: APIClient, household: Household, has_other_emergency_clinic: bool
) -> None:
    update_household(household, plan=Plan.STANDARD)
    deleted_clinic = create_clinic(household, emergency=True, deleted_at=timezone.now())
    other_clinic = create_clinic(household, emergency=has_other_emergency_clinic)

    user_client.post(f"/clinics/{deleted_clinic.id}/restore")

    expected = other_clinic if has_other_emergency_clinic else deleted_clinic
    assert Clinic.objects.get(emergency=True, deleted_at=None) == expected
