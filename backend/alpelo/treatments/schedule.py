"""When a treatment's doses are due. The app has the same rules, tested from the same vectors."""

import uuid
from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from alpelo.treatments.models import MISSED_AFTER, Dose, Treatment

HORIZON = timedelta(days=53)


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
        day: {get_instant(treatment=treatment, day=day, clock_time=t) for t in treatment.times}
        for day in list_dose_days(treatment=treatment, since=since, now=now)
    }
    scheduled = set().union(*instants_by_day.values())
    added = scheduled - {dose.due_at for dose in doses}

    # A dose recorded under earlier times takes the place of that day's nearest new dose.
    moved_instants = [
        dose.due_at for dose in doses if dose.is_recorded and dose.due_at not in scheduled
    ]
    for moved_instant in sorted(moved_instants):
        day = get_local_date(treatment=treatment, instant=moved_instant)
        candidates = added & instants_by_day.get(day, set())
        if candidates:
            added.remove(min((abs(due_at - moved_instant), due_at) for due_at in candidates)[1])

    return DoseChanges(
        added=sorted(due_at for due_at in added if due_at >= since),
        cancelled=[
            dose
            for dose in unrecorded_doses
            if (dose.due_at >= since and dose.due_at not in scheduled)
            or not _is_within_course(treatment, dose.due_at)
        ],
    )


def _is_within_course(treatment: Treatment, due_at: datetime) -> bool:
    day = get_local_date(treatment=treatment, instant=due_at)
    return treatment.start <= day <= (treatment.end or day)
