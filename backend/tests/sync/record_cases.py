"""One case per record type that has all four routes. `test_record_routes.py` runs each."""

import uuid
from dataclasses import dataclass, field
from typing import Any

from alpelo.files.models import ContentType
from alpelo.households.models import Role
from alpelo.pets.models import Pet
from tests.factories import create_stored_file
from tests.files.samples import build_pdf


@dataclass(frozen=True)
class RecordCase:
    record_type: str
    fields: dict[str, Any]
    """The smallest valid POST body, without the ids."""
    server_fields: dict[str, Any]
    """What the response adds to `fields`, apart from the fields of every record."""
    edit: dict[str, Any]
    text_field: str | None = None
    text_max_length: int = 120
    write_role: Role = Role.RECORDER
    parent_field: str = "pet_id"
    pdf_fields: list[str] = field(default_factory=list)

    @property
    def path(self) -> str:
        return "/" + self.record_type.replace("_", "-")

    def build_body(self, pet: Pet, **overrides: Any) -> dict[str, Any]:
        parent_id = pet.id if self.parent_field == "pet_id" else pet.household_id
        file_keys = {
            name: str(create_stored_file(pet.household, content_type=ContentType.PDF).key)
            for name in self.pdf_fields
        }
        ids = {"id": str(uuid.uuid4()), self.parent_field: str(parent_id)}
        return ids | self.fields | file_keys | overrides


RECORD_CASES = [
    RecordCase(
        "pets",
        {"name": "Ñoño 🐶", "species": "guinea_pig"},
        {
            "sex": "unknown",
            "birth_date": None,
            "is_birth_date_estimated": False,
            "breed": "",
            "color": "",
            "is_neutered": False,
            "microchip_number": "",
            "photo_key": None,
            "rescued": False,
            "allergies": [],
            "conditions": [],
            "active": True,
            "is_deactivated_by_plan": False,
        },
        edit={"breed": "Peruano"},
        text_field="name",
        write_role=Role.OWNER,
        parent_field="household_id",
    ),
    RecordCase(
        "clinics",
        {"name": "El Parque", "phone": "+576015550142"},
        {"emergency": False},
        edit={"emergency": True},
        text_field="name",
        write_role=Role.OWNER,
        parent_field="household_id",
    ),
    RecordCase(
        "vaccines",
        {"name": "Rabia", "schedule_code": "rabies", "given_on": "2025-03-01"},
        {
            "product": "",
            "batch": "",
            "suggested_next": "2026-03-01",
            "vet_next": None,
            "sticker_key": None,
            "is_dismissed": False,
        },
        edit={"vet_next": "2026-01-15"},
        text_field="batch",
    ),
    RecordCase(
        "dewormings",
        {"product": "Drontal", "deworming_type": "both", "given_on": "2025-03-01"},
        {"batch": "", "next_on": None, "is_dismissed": False},
        edit={"next_on": "2025-06-01"},
        text_field="product",
    ),
    RecordCase(
        "treatments",
        {
            "medicine": "Amoxicilina",
            "dose": "1 tableta",
            "route": "oral",
            "times": ["08:00", "20:00"],
            "time_zone": "America/Bogota",
            "start": "2025-03-01",
            "end": "2025-03-07",
        },
        {"instructions": "", "interval_days": 1, "stopped_at": None},
        edit={"dose": "2 tabletas"},
        text_field="medicine",
    ),
    RecordCase("weights", {"on": "2025-03-01", "kg": "0.0385"}, {"bcs": None}, edit={"bcs": 5}),
    RecordCase(
        "visits",
        {"on": "2025-03-01", "reason": "Control"},
        {
            "clinic_id": None,
            "deleted_clinic_name": "",
            "notes": "",
            "next_on": None,
            "is_dismissed": False,
            "is_checkup_completed": False,
        },
        edit={"is_checkup_completed": True},
        text_field="notes",
        text_max_length=5000,
    ),
    RecordCase(
        "feeding_slots",
        {"time": "07:30", "food": "Concentrado"},
        {"amount": ""},
        edit={"time": "18:00"},
        text_field="food",
    ),
    RecordCase(
        "documents",
        {"title": "Hemograma", "type": "lab"},
        {"pages": 1, "bytes": len(build_pdf())},
        edit={"title": "Hemograma de marzo"},
        text_field="title",
        pdf_fields=["file_key"],
    ),
    RecordCase(
        "expenses",
        {"on": "2025-03-01", "amount_cop": 45000, "category": "food"},
        {"note": ""},
        edit={"amount_cop": 54000},
        text_field="note",
        text_max_length=5000,
    ),
]
