"""When a treatment's doses are due. The app has the same rules, tested from the same vectors."""

import uuid
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from alpelo.treatments.models import MISSED_AFTER, Dose, Treatment

HORIZON = timedelta(days=53)
MAX_MOVE_ACROSS_MIDNIGHT = timedelta(hours=6)


@dataclass(frozen=True)
class DoseChanges:
    added: list[datetime]
    cancelled: list[Dose]


def build_dose_id(*, treatment: Treatment, due_at: datetime) -> uuid.UUID:
    """Derive the id, so that a phone knows it before the treatment has reached the server."""
    return uuid.uuid5(treatment.id, str(int(due_at.timestamp())))


def get_local_date(*, treatment: Treatment, instant: datetime) -> date:
    return instant.astimezone(ZoneInfo(treatment.time_zone)).date()


def get_instant(*, treatment: Treatment, day: date, clock_time: time = time.min) -> datetime:
    """Resolve a wall-clock time: a repeated one is its first occurrence, a skipped one moves on."""
    return datetime.combine(day, clock_time, ZoneInfo(treatment.time_zone)).astimezone(UTC)


def list_day_instants(*, treatment: Treatment, day: date) -> set[datetime]:
    return {get_instant(treatment=treatment, day=day, clock_time=t) for t in treatment.times}


def get_shortest_interval(*, treatment: Treatment) -> timedelta:
    offsets = sorted(timedelta(hours=value.hour, minutes=value.minute) for value in treatment.times)
    offsets.append(offsets[0] + timedelta(days=treatment.interval_days))
    return min(later - earlier for earlier, later in pairwise(offsets))


def list_dose_days(*, treatment: Treatment, since: datetime, now: datetime) -> list[date]:
    """List the days with doses, from the day of `since` to the first one beyond the horizon."""
    first_day = get_local_date(treatment=treatment, instant=since)
    horizon_day = get_local_date(treatment=treatment, instant=now) + HORIZON
    days_to_first_dose = (treatment.start - first_day).days % treatment.interval_days
    day = max(treatment.start, first_day + timedelta(days=days_to_first_dose))
    days = []
    while treatment.end is None or day <= treatment.end:
        days.append(day)
        if day > horizon_day:
            break
        day += timedelta(days=treatment.interval_days)
    return days


def plan_dose_changes(
    *, treatment: Treatment, doses: Collection[Dose], since: datetime, now: datetime
) -> DoseChanges:
    """Return what makes the live `doses` follow the treatment's schedule from `since` on."""
    unrecorded_doses = [dose for dose in doses if not dose.is_recorded]
    if treatment.stopped_at is not None:
        cutoff = treatment.stopped_at - MISSED_AFTER
        return DoseChanges([], [dose for dose in unrecorded_doses if dose.due_at > cutoff])

    instants_by_day = {
        day: list_day_instants(treatment=treatment, day=day)
        for day in list_dose_days(treatment=treatment, since=since, now=now)
    }
    scheduled = set().union(*instants_by_day.values())
    missing = scheduled - {dose.due_at for dose in doses}
    cancelled = [
        dose
        for dose in unrecorded_doses
        if (dose.due_at >= since and dose.due_at not in scheduled)
        or not _is_within_course(treatment, dose.due_at)
    ]

    def take_nearest(due_at: datetime, candidates: set[datetime]) -> datetime | None:
        day = get_schedule_day(treatment=treatment, due_at=due_at)
        nearest = find_nearest(due_at, candidates & instants_by_day.get(day, set()))
        if nearest is not None:
            missing.remove(nearest)
        return nearest

    # Each dose of earlier times stands for the nearest new one of its day. A recorded dose is not
    # created again, and a future dose moves even if its new time has just passed.
    moved_doses = sorted(
        (dose for dose in doses if dose.due_at not in scheduled),
        key=lambda dose: (not dose.is_recorded, dose.due_at),
    )
    added = set()
    for dose in moved_doses:
        if dose.is_recorded:
            take_nearest(dose.due_at, missing)
        elif dose.due_at < since:
            take_nearest(dose.due_at, {due_at for due_at in missing if due_at < since})
        elif nearest := take_nearest(dose.due_at, missing):
            added.add(nearest)

    # A day that has just entered the course also gets the doses that are not missed yet.
    first_day = get_local_date(treatment=treatment, instant=since)
    is_new_day = all(
        get_local_date(treatment=treatment, instant=dose.due_at) != first_day for dose in doses
    )
    earliest = since - MISSED_AFTER if is_new_day else since
    added |= {due_at for due_at in missing if due_at >= earliest}
    return DoseChanges(added=sorted(added), cancelled=cancelled)


def get_schedule_day(*, treatment: Treatment, due_at: datetime) -> date:
    """Return the day whose doses include `due_at`: 00:00 is yesterday's once it moves to 23:00."""
    day = get_local_date(treatment=treatment, instant=due_at)
    if treatment.interval_days > 1:
        return day
    margin = min(get_shortest_interval(treatment=treatment) / 2, MAX_MOVE_ACROSS_MIDNIGHT)
    for other_day, clock_time in (
        (day - timedelta(days=1), max(treatment.times)),
        (day + timedelta(days=1), min(treatment.times)),
    ):
        instant = get_instant(treatment=treatment, day=other_day, clock_time=clock_time)
        if abs(instant - due_at) < margin:
            return other_day
    return day


def find_nearest(instant: datetime, candidates: Collection[datetime]) -> datetime | None:
    """A tie goes to the earlier candidate."""
    return min(candidates, key=lambda other: (abs(other - instant), other), default=None)


def _is_within_course(treatment: Treatment, due_at: datetime) -> bool:
    day = get_local_date(treatment=treatment, instant=due_at)
    return treatment.start <= day <= (treatment.end or day)
