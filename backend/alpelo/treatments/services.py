from collections.abc import Collection
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.core.errors import ApiError
from alpelo.sync.serializers import apply_changes
from alpelo.sync.writes import HouseholdWrite
from alpelo.treatments.doses import build_given_fields
from alpelo.treatments.generation import build_first_doses, get_extension_time, reconcile_doses
from alpelo.treatments.models import Treatment

SCHEDULE_FIELDS = frozenset({"times", "time_zone", "interval_days", "start", "end", "stopped_at"})
MAX_BACKDATING = timedelta(days=7)


def clamp_phone_time(instant: datetime | None) -> datetime:
    """Return when a queued edit takes effect, trusting the phone's clock only within bounds."""
    now = timezone.now()
    return now if instant is None else min(now, max(instant, now - MAX_BACKDATING))


def create_treatment(
    *,
    write: HouseholdWrite,
    treatment: Treatment,
    saved_at: datetime,
    given_due_ats: Collection[datetime] = (),
    skipped_due_ats: Collection[datetime] = (),
) -> None:
    """Save `treatment` with its doses, recording those that were due before it was entered."""
    treatment.extend_doses_at = get_extension_time(treatment=treatment)
    write.save(treatment)
    doses = build_first_doses(treatment=treatment, saved_at=saved_at)
    now = timezone.now()
    for dose in doses:
        if dose.due_at > now:
            break
        if dose.due_at in given_due_ats:
            fields = build_given_fields(treatment=treatment, user=write.user, given_at=dose.due_at)
            apply_changes(record=dose, changes=fields)
        elif dose.due_at in skipped_due_ats:
            dose.skipped_at, dose.skipped_by = saved_at, write.user
            dose.skip_reason = _("The treatment had not started yet.")
    write.create_all(doses)


def update_treatment(
    *, write: HouseholdWrite, treatment: Treatment, changes: dict[str, Any], saved_at: datetime
) -> None:
    """Edit or stop `treatment`. A new schedule applies to the doses due after `saved_at`."""
    apply_changes(record=treatment, changes=changes)
    if SCHEDULE_FIELDS.isdisjoint(changes):
        write.save(treatment)
        return
    treatment.extend_doses_at = get_extension_time(treatment=treatment)
    write.save(treatment)
    reconcile_doses(write=write, treatment=treatment, since=saved_at)


def delete_treatment(*, write: HouseholdWrite, treatment: Treatment) -> None:
    if treatment.doses.filter(given_at__isnull=False).exists():
        raise ApiError(
            status=409,
            code="treatment_has_given_doses",
            message=_("This treatment has given doses, so it can be stopped but not deleted."),
        )
    write.delete(treatment)
