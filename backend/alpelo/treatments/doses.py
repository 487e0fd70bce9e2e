"""Give, skip and undo. Each needs the household's lock, and a refusal rolls its write back."""

from datetime import datetime, timedelta
from typing import Any

from django.db.models import Q
from django.utils import timezone

from alpelo.accounts.models import User
from alpelo.households.models import Membership, Role
from alpelo.pets.services import normalize_text
from alpelo.sync.serializers import apply_changes
from alpelo.sync.writes import HouseholdWrite
from alpelo.treatments import errors
from alpelo.treatments.generation import cancel_replacement_dose, reconcile_doses
from alpelo.treatments.models import Dose, Treatment
from alpelo.treatments.schedule import get_shortest_interval

MAX_BACKDATED_LEAD = timedelta(days=1)
UNGIVEN_FIELDS = {"given_at": None, "given_by": None, "given_medicine": "", "given_dose": ""}
UNSKIPPED_FIELDS = {"skipped_at": None, "skipped_by": None, "skip_reason": ""}


def build_given_fields(
    *, treatment: Treatment, user: User | None, given_at: datetime
) -> dict[str, Any]:
    return {
        "given_at": given_at,
        "given_by": user,
        "given_medicine": treatment.medicine,
        "given_dose": treatment.dose,
        **UNSKIPPED_FIELDS,
    }


def give_dose(
    *,
    write: HouseholdWrite,
    dose: Dose,
    given_at: datetime | None = None,
    is_skip_confirmed: bool = False,
    confirmed_given_at: datetime | None = None,
) -> None:
    """Record `dose` as given by the write's user, now or at the earlier `given_at`.

    `confirmed_given_at` names the nearby given dose that the user has been warned about.
    """
    if dose.given_at is None:
        _require_not_cancelled(dose)
    if dose.skipped_at is not None and not is_skip_confirmed:
        raise errors.build_skipped_error(dose)
    if given_at is not None and given_at < dose.due_at - MAX_BACKDATED_LEAD:
        raise errors.build_given_too_early_error()

    given_at = given_at or timezone.now()
    changes = build_given_fields(treatment=dose.treatment, user=write.user, given_at=given_at)
    if not write.update_if(dose, changes=changes, condition=Q(given_at__isnull=True)):
        raise errors.build_already_given_error(dose)

    nearby_dose = _find_nearby_dose(dose, given_at)
    if nearby_dose is not None and nearby_dose.given_at != confirmed_given_at:
        raise errors.build_interval_too_short_error(nearby_dose)
    cancel_replacement_dose(write=write, given_dose=dose)


def skip_dose(*, write: HouseholdWrite, dose: Dose, reason: str) -> None:
    if dose.given_at is not None:
        raise errors.build_already_given_error(dose)
    _require_not_cancelled(dose)
    if dose.skipped_at is not None:
        raise errors.build_skipped_error(dose)
    dose.skipped_at, dose.skipped_by, dose.skip_reason = timezone.now(), write.user, reason
    write.save(dose)


def undo_dose(
    *, write: HouseholdWrite, member: Membership, dose: Dose, given_at: datetime | None
) -> None:
    """Reopen a dose that was given at `given_at`, or a skipped one when `given_at` is None."""
    if not dose.is_recorded or dose.given_at != given_at:
        raise errors.build_changed_error()
    if member.role != Role.OWNER and member.user_id not in (dose.given_by_id, dose.skipped_by_id):
        raise errors.build_undo_forbidden_error()
    apply_changes(record=dose, changes=UNGIVEN_FIELDS | UNSKIPPED_FIELDS)
    write.save(dose)
    # An edit or a stop may have kept this dose only because it was recorded.
    reconcile_doses(write=write, treatment=dose.treatment, since=timezone.now())
    dose.refresh_from_db(fields=["deleted_at", "version"])


def _require_not_cancelled(dose: Dose) -> None:
    if dose.deleted_at or dose.treatment.deleted_at or dose.treatment.stopped_at:
        raise errors.build_cancelled_error()


def _find_nearby_dose(dose: Dose, given_at: datetime) -> Dose | None:
    """Find the pet's nearest dose of the same medicine within half the shortest interval."""
    margin = get_shortest_interval(treatment=dose.treatment) / 2
    medicine = normalize_text(dose.treatment.medicine)
    given_doses = (
        Dose.objects.filter(
            pet_id=dose.pet_id, given_at__gt=given_at - margin, given_at__lt=given_at + margin
        )
        .exclude(id=dose.id)
        .select_related("treatment")
    )
    return min(
        (
            other
            for other in given_doses
            if medicine in map(normalize_text, (other.given_medicine, other.treatment.medicine))
        ),
        key=lambda other: abs((other.given_at or given_at) - given_at),
        default=None,
    )
