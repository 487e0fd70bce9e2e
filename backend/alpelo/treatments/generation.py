"""Keeps a treatment's Dose rows equal to its schedule."""

from datetime import datetime, timedelta

from django.db.models import Q
from django.utils import timezone

from alpelo.sync.writes import HouseholdWrite
from alpelo.treatments.models import MISSED_AFTER, Dose, Treatment
from alpelo.treatments.schedule import (
    HORIZON,
    build_dose_id,
    find_nearest,
    get_instant,
    get_local_date,
    get_schedule_day,
    list_day_instants,
    plan_dose_changes,
)

# The horizon less this period is the least that doses are ahead: 46 days.
EXTENSION_PERIOD = timedelta(days=7)


def build_first_doses(*, treatment: Treatment, saved_at: datetime) -> list[Dose]:
    """Build the unsaved doses of a new treatment, from the day of `saved_at` on."""
    saved_on = get_local_date(treatment=treatment, instant=saved_at)
    changes = plan_dose_changes(
        treatment=treatment,
        doses=[],
        since=get_instant(treatment=treatment, day=saved_on),
        now=timezone.now(),
    )
    return [_build_dose(treatment, due_at) for due_at in changes.added]


def reconcile_doses(*, write: HouseholdWrite, treatment: Treatment, since: datetime) -> None:
    """Add and cancel doses so that those from `since` on follow the treatment's schedule."""
    now = timezone.now()
    doses = list(treatment.doses.filter(_select_affected_doses(treatment, since)))
    tombstones = {dose.due_at: dose for dose in doses if dose.deleted_at is not None}
    changes = plan_dose_changes(
        treatment=treatment,
        doses=[dose for dose in doses if dose.deleted_at is None],
        since=since,
        now=now,
    )
    restored_doses = [tombstones[due_at] for due_at in changes.added if due_at in tombstones]
    for dose in restored_doses:
        dose.deleted_at = None
    for dose in changes.cancelled:
        dose.deleted_at = now
    write.update_all([*restored_doses, *changes.cancelled], fields=["deleted_at"])
    write.create_all(
        [_build_dose(treatment, due_at) for due_at in changes.added if due_at not in tombstones]
    )


def cancel_replacement_dose(*, write: HouseholdWrite, given_dose: Dose) -> None:
    """Cancel the dose that an edit of the times added while `given_dose` was due and unrecorded."""
    treatment, due_at = given_dose.treatment, given_dose.due_at
    day = get_schedule_day(treatment=treatment, due_at=due_at)
    nearest = find_nearest(due_at, list_day_instants(treatment=treatment, day=day))
    if nearest is None or nearest == due_at:
        return
    open_doses = treatment.doses.filter(given_at=None, skipped_at=None, deleted_at=None)
    for replacement in open_doses.filter(due_at=nearest, created_at__gt=due_at):
        write.delete(replacement)


def get_extension_time(*, treatment: Treatment) -> datetime | None:
    """Return the `extend_doses_at` of a treatment whose doses are being generated now."""
    now = timezone.now()
    horizon_day = get_local_date(treatment=treatment, instant=now) + HORIZON
    is_complete = treatment.end is not None and treatment.end <= horizon_day
    return None if is_complete or treatment.stopped_at else now + EXTENSION_PERIOD


def extend_doses(*, write: HouseholdWrite, treatment: Treatment) -> None:
    reconcile_doses(write=write, treatment=treatment, since=timezone.now())
    # No phone holds this column, so the treatment keeps its version.
    Treatment.objects.filter(id=treatment.id).update(
        extend_doses_at=get_extension_time(treatment=treatment)
    )


def _select_affected_doses(treatment: Treatment, since: datetime) -> Q:
    """Select the doses that `plan_dose_changes` needs, which leaves out most of the history."""
    if treatment.stopped_at is not None:
        return Q(due_at__gt=treatment.stopped_at - MISSED_AFTER)
    # The previous day's last dose can stand for this day's first one.
    first_day = get_local_date(treatment=treatment, instant=since) - timedelta(days=1)
    if treatment.end is not None:
        first_day = min(first_day, treatment.end)
    return Q(due_at__gte=get_instant(treatment=treatment, day=first_day)) | Q(
        due_at__lt=get_instant(treatment=treatment, day=treatment.start)
    )


def _build_dose(treatment: Treatment, due_at: datetime) -> Dose:
    return Dose(
        id=build_dose_id(treatment=treatment, due_at=due_at),
        household_id=treatment.household_id,
        pet_id=treatment.pet_id,
        treatment=treatment,
        due_at=due_at,
    )
