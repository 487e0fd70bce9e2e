"""Awards automatic stamps, with at most two reads and one insert per write."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from alpelo.catalog.launch_gift import is_within_launch_gift
from alpelo.catalog.stamps import Measure, Rule, RuleType, get_automatic_stamps, get_slot_codes
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.stamps.models import Stamp, StampSource
from alpelo.stamps.progress import (
    DATE_FIELD_BY_MODEL,
    list_birthdays,
    matches_measure,
    read_record_dates,
)
from alpelo.sync.models import PetRecord, SyncedRecord
from alpelo.sync.writes import HouseholdWrite

Candidates = dict[Pet, dict[str, Rule]]
"""The stamps to evaluate for each pet, by code."""

COUNTED_MODELS: tuple[type[PetRecord], ...] = (*DATE_FIELD_BY_MODEL, Stamp)


def award_stamps_for_changes(*, write: HouseholdWrite) -> None:
    """Evaluate the stamps that `write.changed_records` can affect. Other writes cost no query."""
    pets: dict[UUID, Pet] = {}
    changes: dict[UUID, list[SyncedRecord]] = defaultdict(list)
    for record in write.changed_records:
        if isinstance(record, Pet):
            pets[record.id] = record
            changes[record.id].append(record)
        elif isinstance(record, COUNTED_MODELS) and record.deleted_at is None:
            if record.pet_id not in pets:
                pets[record.pet_id] = record.pet
            changes[record.pet_id].append(record)
    candidates = {
        pet: {
            code: rule
            for code, rule in get_automatic_stamps(pet.species).items()
            if any(_can_affect(record, rule.measure) for record in changes[pet.id])
        }
        for pet in pets.values()
        if pet.active and pet.deleted_at is None
    }
    if candidates:
        _award_stamps(write, candidates)


def award_all_stamps(*, write: HouseholdWrite, pet: Pet) -> None:
    _award_stamps(write, {pet: get_automatic_stamps(pet.species)})


def get_stamp_instant(*, household: Household, day: date) -> datetime:
    """Return noon of `day`, which is the same day on phones in neighbouring time zones."""
    return datetime.combine(day, time(12), ZoneInfo(household.time_zone))


def _can_affect(record: SyncedRecord, measure: Measure) -> bool:
    if measure.type == RuleType.RECORDS:
        is_same_type = record.record_type == measure.record_type
        return is_same_type and matches_measure(record=record, measure=measure)
    if measure.type in (RuleType.PROFILE, RuleType.EARLY_USER):
        return not isinstance(record, PetRecord)
    return True


def _award_stamps(write: HouseholdWrite, candidates: Candidates) -> None:
    earned_codes = _read_earned_codes(candidates)
    pending = {
        pet: {code: rule for code, rule in rules.items() if code not in earned_codes[pet.id]}
        for pet, rules in candidates.items()
    }
    today = write.household.get_today()
    record_dates = read_record_dates(
        pet_ids=[pet.id for pet in pending], limits=_get_record_limits(pending), today=today
    )
    stamps = []
    for pet, rules in pending.items():
        # A collection counts the other stamps of this write, so it is evaluated after them.
        for code in sorted(rules, key=lambda code: rules[code].measure.type == RuleType.COLLECTION):
            measure, threshold = rules[code].measure, rules[code].threshold
            if measure.type == RuleType.RECORDS:
                dates = record_dates[pet.id][measure]
            else:
                dates = _list_pet_dates(write, pet, measure, earned_codes[pet.id], today)
            if len(dates) >= threshold:
                earned_codes[pet.id].add(code)
                stamps.append(_build_stamp(write, pet, code, dates[threshold - 1]))
    write.create_all(stamps)


def _read_earned_codes(pets: Collection[Pet]) -> dict[UUID, set[str]]:
    earned_codes: dict[UUID, set[str]] = defaultdict(set)
    stamps = Stamp.objects.filter(pet_id__in=[pet.id for pet in pets])
    for pet_id, code in stamps.values_list("pet_id", "code"):
        earned_codes[pet_id].add(code)
    return earned_codes


def _get_record_limits(pending: Candidates) -> dict[Measure, int]:
    """Return the largest threshold that is still unmet in each measure of records."""
    limits: dict[Measure, int] = {}
    for rules in pending.values():
        for rule in rules.values():
            if rule.measure.type == RuleType.RECORDS:
                limits[rule.measure] = max(rule.threshold, limits.get(rule.measure, 0))
    return limits


def _list_pet_dates(
    write: HouseholdWrite, pet: Pet, measure: Measure, earned_codes: set[str], today: date
) -> list[date]:
    """Return the progress in a measure that needs no query."""
    if measure.type == RuleType.AGE:
        return list_birthdays(pet=pet, today=today)
    if measure.type == RuleType.COLLECTION:
        return [today] * len(earned_codes & get_slot_codes(pet.species))
    if measure.type == RuleType.EARLY_USER:
        is_met = write.user is not None and is_within_launch_gift(write.user.created_at)
    else:
        is_met = matches_measure(record=pet, measure=measure)
    return [today] if is_met else []


def _build_stamp(write: HouseholdWrite, pet: Pet, code: str, earned_on: date) -> Stamp:
    noon = get_stamp_instant(household=write.household, day=earned_on)
    return Stamp(
        household=write.household,
        pet=pet,
        code=code,
        source=StampSource.AUTO,
        awarded_at=min(noon, timezone.now()),
    )
