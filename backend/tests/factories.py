"""Creates households and records through `HouseholdWrite`, without the API's checks."""

import uuid
from datetime import UTC, date, datetime, time
from decimal import Decimal
from typing import Any, TypeVar

from django.core.files.base import ContentFile
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.catalog.plans import Plan
from alpelo.clinics.models import Clinic
from alpelo.dewormings.models import Deworming
from alpelo.documents.models import Document
from alpelo.expenses.models import Expense
from alpelo.feeding.models import FeedingSlot
from alpelo.files.models import ContentType, StoredFile
from alpelo.households.models import Household, Membership, Role
from alpelo.pets.models import Pet
from alpelo.stamps.models import Stamp
from alpelo.sync.models import HouseholdRecord, PetRecord
from alpelo.sync.writes import write_household
from alpelo.treatments.models import Dose, Treatment
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight
from tests.accounts.factories import create_client, create_user
from tests.files.samples import build_image, build_pdf

RecordT = TypeVar("RecordT", bound=HouseholdRecord)
PetRecordT = TypeVar("PetRecordT", bound=PetRecord)

RECORD_DATE = date(2025, 3, 1)

DEFAULT_FIELDS: dict[type[PetRecord], dict[str, Any]] = {
    Vaccine: {"name": "Rabia", "given_on": RECORD_DATE},
    Deworming: {"product": "Drontal", "deworming_type": "internal", "given_on": RECORD_DATE},
    Treatment: {
        "medicine": "Amoxicilina",
        "dose": "1 tableta",
        "route": "oral",
        "times": [time(8), time(20)],
        "time_zone": "America/Bogota",
        "start": RECORD_DATE,
    },
    Dose: {"due_at": datetime(2025, 3, 1, 13, tzinfo=UTC)},
    Weight: {"on": RECORD_DATE, "kg": Decimal("12.4")},
    Visit: {"on": RECORD_DATE, "reason": "Control"},
    FeedingSlot: {"time": time(7, 30), "food": "Concentrado"},
    Document: {"title": "Hemograma", "type": "lab", "pages": 1, "bytes": 1000},
    Expense: {"on": RECORD_DATE, "amount_cop": 45000, "category": "food"},
    Stamp: {"code": "example", "source": "auto"},
}


def create_household(
    *, owner: User | None = None, plan: str = Plan.FREE, **fields: Any
) -> Household:
    owner = owner or create_user()
    household = Household.objects.create(
        **{"name": "Casa Rincón", **fields}, owner=owner, plan=plan, created_by=owner
    )
    with write_household(household_id=household.id) as write:
        write.save(write.household)
    create_membership(household, user=owner, role=Role.OWNER)
    household.refresh_from_db()
    return household


def update_household(household: Household, **fields: Any) -> None:
    with write_household(household_id=household.id) as write:
        for name, value in fields.items():
            setattr(write.household, name, value)
        write.save(write.household)
    household.refresh_from_db()


def save_record(record: RecordT, **fields: Any) -> RecordT:
    """Set `fields` on `record`, new or existing, and save it with the next version."""
    for name, value in fields.items():
        setattr(record, name, value)
    with write_household(household_id=record.household_id, user=record.household.owner) as write:
        write.save(record)
    return record


def create_membership(
    household: Household, *, user: User | None = None, role: Role = Role.RECORDER, **fields: Any
) -> Membership:
    user = user or create_user(display_name="Andrés")
    membership = Membership(household=household, user=user, display_name=user.display_name)
    return save_record(membership, role=role, **fields)


def create_member_client(household: Household, role: Role) -> APIClient:
    return create_client(create_membership(household, role=role).user)


def create_pet(household: Household, **fields: Any) -> Pet:
    return save_record(Pet(household=household, name="Toby", species="dog"), **fields)


def create_clinic(household: Household, **fields: Any) -> Clinic:
    clinic = Clinic(household=household, name="El Parque", phone="+576015550142")
    return save_record(clinic, **fields)


def create_record(model: type[PetRecordT], pet: Pet, **fields: Any) -> PetRecordT:
    """Create a record of `pet`, with the file or treatment that its type requires."""
    if model is Document and "file" not in fields:
        fields["file"] = create_stored_file(pet.household, content_type=ContentType.PDF)
    if model is Dose and "treatment" not in fields:
        fields["treatment"] = create_record(Treatment, pet)
    return save_record(model(household=pet.household, pet=pet, **DEFAULT_FIELDS[model]), **fields)


def create_stored_file(
    household: Household, *, content_type: ContentType = ContentType.JPEG, **fields: Any
) -> StoredFile:
    is_pdf = content_type == ContentType.PDF
    content = build_pdf() if is_pdf else build_image(content_type.name)
    key = uuid.uuid4()
    return StoredFile.objects.create(
        key=key,
        household=household,
        content=ContentFile(content, name=str(key)),
        content_type=content_type,
        bytes=len(content),
        pages=1 if is_pdf else None,
        **fields,
    )
