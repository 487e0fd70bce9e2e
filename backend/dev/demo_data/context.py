from dataclasses import dataclass
from datetime import date, timedelta
from typing import Any, TypeVar

from alpelo.accounts.models import User
from alpelo.pets.models import Pet
from alpelo.sync.models import PetRecord
from alpelo.sync.writes import HouseholdWrite

RecordT = TypeVar("RecordT", bound=PetRecord)


@dataclass(frozen=True)
class DemoContext:
    """The open write of Casa Rincón, with its people and pets."""

    write: HouseholdWrite
    today: date
    owner: User
    recorder: User
    dog: Pet
    cat: Pet
    rabbit: Pet

    def get_date(self, day_offset: int) -> date:
        return self.today + timedelta(days=day_offset)

    def build_record(self, model: type[RecordT], pet: Pet, **fields: Any) -> RecordT:
        return model(household=self.write.household, pet=pet, **fields)

    def add_record(self, model: type[RecordT], pet: Pet, **fields: Any) -> RecordT:
        record = self.build_record(model, pet, **fields)
        self.write.save(record)
        return record
