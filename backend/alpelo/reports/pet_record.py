"""Reads what the vet page and the record PDF show, in a fixed number of queries.

A section outside the scope is never read, so no template can reveal it.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import date, datetime
from uuid import UUID

from django.db.models import Count, Max
from django.utils import timezone

from alpelo.catalog.vaccines import VaccineGroup, get_vaccine_groups
from alpelo.dewormings.models import Deworming
from alpelo.documents.models import Document
from alpelo.feeding.models import FeedingSlot
from alpelo.pets.models import Pet
from alpelo.reports.dose_totals import find_countable_doses
from alpelo.reports.due_items import (
    DatedRecord,
    DueItem,
    get_vaccine_group,
    list_current_dewormings,
    list_current_vaccines,
    list_due_items,
)
from alpelo.reports.models import RecordScope
from alpelo.reports.weight_chart import WeightChart, build_weight_chart
from alpelo.treatments.counts import DoseCounts, count_doses
from alpelo.treatments.models import Dose, Treatment
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight

SUMMARY_VISIT_COUNT = 3


@dataclass(frozen=True)
class DatedEntry:
    record: DatedRecord
    due_item: DueItem | None


@dataclass(frozen=True)
class GivenDoses:
    """The doses of a treatment that were given with the same medicine and dose text."""

    medicine: str
    dose: str
    count: int
    last_given_at: datetime


@dataclass(frozen=True)
class TreatmentEntry:
    treatment: Treatment
    given_doses: list[GivenDoses]
    """Most recent first."""
    counts: DoseCounts | None
    """None outside the full scope."""

    @property
    def has_changed_dose(self) -> bool:
        current = (self.treatment.medicine, self.treatment.dose)
        return any((given.medicine, given.dose) != current for given in self.given_doses)


@dataclass
class SharedRecord:
    """Current vaccines and dewormings are in order of due date, and history is newest first."""

    pet: Pet
    scope: str
    today: date
    loaded_at: datetime
    current_vaccines: list[DatedEntry] = field(default_factory=list)
    earlier_vaccines: list[Vaccine] = field(default_factory=list)
    unrecorded_groups: list[VaccineGroup] = field(default_factory=list)
    current_dewormings: list[DatedEntry] = field(default_factory=list)
    earlier_dewormings: list[Deworming] = field(default_factory=list)
    current_treatments: list[TreatmentEntry] = field(default_factory=list)
    past_treatments: list[TreatmentEntry] = field(default_factory=list)
    weight_chart: WeightChart | None = None
    weights: list[Weight] = field(default_factory=list)
    visits: list[DatedEntry] = field(default_factory=list)
    feeding_slots: list[FeedingSlot] = field(default_factory=list)
    documents: list[Document] = field(default_factory=list)

    @property
    def includes_summary(self) -> bool:
        return self.scope != RecordScope.CARD

    @property
    def is_full(self) -> bool:
        return self.scope == RecordScope.FULL

    @property
    def has_history(self) -> bool:
        return any(
            [self.earlier_vaccines, self.earlier_dewormings, self.past_treatments, self.weights]
        )


def load_pet_record(*, pet: Pet, scope: str) -> SharedRecord:
    record = SharedRecord(pet, scope, today=pet.household.get_today(), loaded_at=timezone.now())
    _load_card(record)
    if record.includes_summary:
        _load_treatments(record)
        _load_weights(record)
        _load_visits(record)
    if record.is_full:
        record.feeding_slots = list(pet.feedingslot_set.filter(deleted_at=None).order_by("time"))
        record.documents = list(pet.document_set.filter(deleted_at=None).order_by("-created_at"))
    return record


def _load_card(record: SharedRecord) -> None:
    pet = record.pet
    vaccines = list(pet.vaccine_set.filter(deleted_at=None).order_by("-given_on", "-created_at"))
    dewormings = list(
        pet.deworming_set.filter(deleted_at=None).order_by("-given_on", "-created_at")
    )
    due_items = list_due_items(vaccines=vaccines, dewormings=dewormings, visits=[])

    current_vaccines = set(list_current_vaccines(vaccines))
    record.current_vaccines = _sort_by_due_date(
        _attach_due_items([item for item in vaccines if item in current_vaccines], due_items)
    )
    record.earlier_vaccines = [vaccine for vaccine in vaccines if vaccine not in current_vaccines]
    recorded_groups = {get_vaccine_group(vaccine) for vaccine in current_vaccines}
    record.unrecorded_groups = [
        group
        for code, group in get_vaccine_groups().items()
        if pet.species in group["species"] and code not in recorded_groups
    ]

    current_dewormings = set(list_current_dewormings(dewormings))
    record.current_dewormings = _sort_by_due_date(
        _attach_due_items([item for item in dewormings if item in current_dewormings], due_items)
    )
    record.earlier_dewormings = [item for item in dewormings if item not in current_dewormings]


def _load_treatments(record: SharedRecord) -> None:
    treatments = record.pet.treatment_set.filter(deleted_at=None).order_by("-start", "-created_at")
    given_doses = _group_given_doses(record.pet)
    counts = count_doses(doses=find_countable_doses(pet=record.pet)) if record.is_full else None
    for treatment in treatments:
        entry = TreatmentEntry(
            treatment, given_doses[treatment.id], None if counts is None else counts[treatment.id]
        )
        has_ended = treatment.end is not None and treatment.end < record.today
        if treatment.stopped_at is None and not has_ended:
            record.current_treatments.append(entry)
        elif record.is_full:
            record.past_treatments.append(entry)


def _group_given_doses(pet: Pet) -> Mapping[UUID, list[GivenDoses]]:
    rows = (
        Dose.objects.filter(pet=pet, deleted_at=None, given_at__isnull=False)
        .values_list("treatment_id", "given_medicine", "given_dose")
        .annotate(count=Count("id"), last_given_at=Max("given_at"))
        .order_by("-last_given_at")
    )
    groups = defaultdict(list)
    for treatment_id, medicine, dose, count, last_given_at in rows:
        groups[treatment_id].append(GivenDoses(medicine, dose, count, last_given_at))
    return groups


def _load_weights(record: SharedRecord) -> None:
    weights = list(record.pet.weight_set.filter(deleted_at=None).order_by("on", "created_at"))
    record.weight_chart = build_weight_chart(weights)
    if record.is_full:
        record.weights = weights[::-1]


def _load_visits(record: SharedRecord) -> None:
    all_visits = (
        Visit.objects.filter(pet=record.pet, deleted_at=None)
        .select_related("clinic")
        .order_by("-on", "-created_at")
    )
    visits = list(all_visits if record.is_full else all_visits[:SUMMARY_VISIT_COUNT])
    due_items = list_due_items(vaccines=[], dewormings=[], visits=visits)
    record.visits = _attach_due_items(visits, due_items)


def _attach_due_items(records: Iterable[DatedRecord], due_items: list[DueItem]) -> list[DatedEntry]:
    due_item_by_record = {item.record: item for item in due_items}
    return [DatedEntry(record, due_item_by_record.get(record)) for record in records]


def _sort_by_due_date(entries: list[DatedEntry]) -> list[DatedEntry]:
    return sorted(entries, key=lambda entry: entry.due_item.due_on if entry.due_item else date.max)
