"""A plausible history of any length, inserted in bulk."""

from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from typing import Any

from alpelo.dewormings.models import Deworming
from alpelo.pets.models import Pet
from alpelo.sync.models import PetRecord
from alpelo.treatments.models import Dose, Treatment
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight
from tests.factories import DEFAULT_FIELDS, create_clinic


def create_history(pet: Pet, *, years: range) -> None:
    clinic = create_clinic(pet.household)
    records: dict[type[PetRecord], list[Any]] = {
        model: [] for model in (Vaccine, Deworming, Weight, Visit, Treatment, Dose)
    }

    def add_record(model: type[PetRecord], **fields: Any) -> PetRecord:
        record = model(household=pet.household, pet=pet, **{**DEFAULT_FIELDS[model], **fields})
        records[model].append(record)
        return record

    for year in years:
        for month, code in enumerate(("rabies", "dog_polyvalent", "dog_leptospirosis"), start=1):
            add_record(
                Vaccine,
                schedule_code=code,
                product="Nobivac",
                batch=f"A{year}{month}",
                given_on=date(year, month, 7),
                suggested_next=date(year + 1, month, 7),
            )
        for month in range(1, 13):
            kg = Decimal(110 + 3 * (year - years.start) + abs(month - 6)) / 10
            add_record(Weight, on=date(year, month, 12), kg=kg, bcs=5)
        for month in (2, 5, 8, 11):
            given_on = date(year, month, 20)
            add_record(Deworming, given_on=given_on, next_on=given_on + timedelta(days=90))
        for month in (3, 9):
            add_record(Visit, on=date(year, month, 2), clinic=clinic, notes="Examen sin hallazgos.")
        treatment = add_record(Treatment, start=date(year, 9, 2), end=date(year, 9, 8))
        for index in range(14):
            due_at = datetime.combine(date(year, 9, 2), time(13), UTC) + timedelta(hours=12 * index)
            add_record(
                Dose,
                treatment=treatment,
                due_at=due_at,
                given_at=due_at if index else None,
                given_medicine="Amoxicilina",
                given_dose="1 tableta",
            )
    for model, rows in records.items():
        model._default_manager.bulk_create(rows)
