"""The latest record of each group sets its due date.

The app applies the same rule offline. Both sides are tested from test_vectors/due_items.json.
"""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import TypeVar
from uuid import UUID

from alpelo.catalog.vaccines import get_vaccine_schedule
from alpelo.dewormings.models import Deworming, DewormingType
from alpelo.pets.services import normalize_text
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit

DatedRecord = Vaccine | Deworming | Visit
GroupedRecordT = TypeVar("GroupedRecordT", Vaccine, Deworming)


@dataclass(frozen=True)
class DueItem:
    """A record whose next date is still open."""

    record: DatedRecord
    due_on: date

    @property
    def is_set_by_vet(self) -> bool:
        """A deworming's date may be the app's or the family's, so it counts as suggested."""
        if isinstance(self.record, Vaccine):
            return self.record.vet_next is not None
        return isinstance(self.record, Visit)


def get_vaccine_group(vaccine: Vaccine) -> str:
    """Return the code of the catalog's group, or a key made from a free-text name."""
    entry = get_vaccine_schedule().get(vaccine.schedule_code or "")
    return entry["vaccine_group"] if entry else f"name/{normalize_text(vaccine.name)}"


def list_current_vaccines(vaccines: Iterable[Vaccine]) -> list[Vaccine]:
    return _list_latest_per_group(vaccines, lambda vaccine: [get_vaccine_group(vaccine)])


def list_current_dewormings(dewormings: Iterable[Deworming]) -> list[Deworming]:
    return _list_latest_per_group(dewormings, _list_deworming_groups)


def list_due_items(
    *, vaccines: Iterable[Vaccine], dewormings: Iterable[Deworming], visits: Iterable[Visit]
) -> list[DueItem]:
    """Return the open due dates, earliest first. The records can be of several pets."""
    next_dates: list[tuple[DatedRecord, date | None]] = [
        *((item, item.vet_next or item.suggested_next) for item in list_current_vaccines(vaccines)),
        *((item, item.next_on) for item in list_current_dewormings(dewormings)),
        *((item, item.next_on) for item in visits if not item.is_checkup_completed),
    ]
    items = [
        DueItem(record, due_on)
        for record, due_on in next_dates
        if due_on is not None and not record.is_dismissed
    ]
    return sorted(items, key=lambda item: item.due_on)


def _list_deworming_groups(deworming: Deworming) -> Sequence[str]:
    if deworming.deworming_type == DewormingType.BOTH:
        return [DewormingType.INTERNAL, DewormingType.EXTERNAL]
    return [deworming.deworming_type]


def _list_latest_per_group(
    records: Iterable[GroupedRecordT], list_groups: Callable[[GroupedRecordT], Sequence[str]]
) -> list[GroupedRecordT]:
    latest: dict[tuple[UUID, str], GroupedRecordT] = {}
    for record in sorted(records, key=lambda record: (record.given_on, record.created_at)):
        for group in list_groups(record):
            latest[record.pet_id, group] = record
    return list(dict.fromkeys(latest.values()))
