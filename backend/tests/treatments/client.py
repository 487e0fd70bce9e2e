"""Treatment and dose requests, with instants written as Bogotá wall-clock times."""

import uuid
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from rest_framework.test import APIClient

from alpelo.pets.models import Pet
from alpelo.treatments.models import Dose

BOGOTA = ZoneInfo("America/Bogota")
TODAY = "2027-01-14"


def build_instant(clock_time: str, day: int = 14) -> datetime:
    return datetime.fromisoformat(f"2027-01-{day:02}T{clock_time}").replace(tzinfo=BOGOTA)


def build_treatment_body(pet: Pet, **fields: Any) -> dict[str, Any]:
    return {
        "id": str(uuid.uuid4()),
        "pet_id": str(pet.id),
        "medicine": "Amoxicilina",
        "dose": "5 mg",
        "route": "oral",
        "times": ["08:00", "20:00"],
        "time_zone": "America/Bogota",
        "start": TODAY,
        "end": "2027-01-15",
        **fields,
    }


def post_treatment(client: APIClient, pet: Pet, **fields: Any) -> str:
    """Create a treatment and return its id."""
    response = client.post("/treatments", build_treatment_body(pet, **fields))
    assert response.status_code == 201, response.json()
    treatment_id: str = response.json()["id"]
    return treatment_id


def get_dose(treatment_id: str, clock_time: str, day: int = 14) -> Dose:
    return Dose.objects.get(treatment_id=treatment_id, due_at=build_instant(clock_time, day))


def list_due_times(treatment_id: str) -> list[str]:
    """List the live doses as `<day of month> <time>`."""
    doses = Dose.objects.filter(treatment_id=treatment_id, deleted_at__isnull=True)
    return [f"{dose.due_at.astimezone(BOGOTA):%d %H:%M}" for dose in doses.order_by("due_at")]


def post_action(
    client: APIClient, dose: Dose, action: str, key: uuid.UUID | None = None, **body: Any
) -> Any:
    headers = {"Idempotency-Key": str(key)} if key else {}
    return client.post(f"/doses/{dose.id}/{action}", body, headers=headers)


def get_outcome(response: Any) -> tuple[int, str | None]:
    return response.status_code, response.json().get("code")
