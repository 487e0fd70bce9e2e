import unicodedata
from collections.abc import Iterable
from typing import Any

from django.dispatch import Signal
from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.catalog.limits import enforce_limit
from alpelo.catalog.plans import Limit
from alpelo.core.errors import ApiError
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.sync.serializers import apply_changes
from alpelo.sync.writes import HouseholdWrite

species_changed = Signal()
"""Sent with `write` and `pet` inside the write that corrects a pet's species."""

birth_date_changed = Signal()
"""Sent with `write` and `pet` inside the write that sets, corrects or clears a birth date."""


def require_writable_pet(*, pet: Pet) -> None:
    """Raise unless the pet's record can be changed."""
    if pet.deleted_at is not None:
        raise ApiError(status=409, code="record_deleted", message=_("This pet was deleted."))
    if pet.active:
        return
    message = (
        _("%(name)s is read-only because the plan has no room for more active pets.")
        if pet.is_deactivated_by_plan
        else _("The record of %(name)s is archived and can only be read.")
    )
    raise ApiError(status=403, code="pet_inactive", message=message % {"name": pet.name})


def enforce_active_pet_limit(*, household: Household) -> None:
    """Raise if `household` has no room for one more active pet."""
    pet_count = household.pet_set.filter(active=True, deleted_at__isnull=True).count()
    enforce_limit(plan=household.plan, limit=Limit.ACTIVE_PETS, requested=pet_count + 1)


def update_pet(*, write: HouseholdWrite, pet: Pet, changes: dict[str, Any]) -> None:
    """Edit, archive or reactivate `pet`. An inactive pet accepts only a change of `active`."""
    if changes.get("active") and not pet.active:
        enforce_active_pet_limit(household=write.household)
    elif set(changes) != {"active"}:
        require_writable_pet(pet=pet)
    if "active" in changes:
        pet.is_deactivated_by_plan = False
        pet.archived_at = None if changes["active"] else pet.archived_at or timezone.now()
    previous_species, previous_birth_date = pet.species, pet.birth_date
    apply_changes(record=pet, changes=changes)
    write.save(pet)
    if pet.birth_date != previous_birth_date:
        birth_date_changed.send(sender=Pet, write=write, pet=pet)
    if pet.species != previous_species:
        species_changed.send(sender=Pet, write=write, pet=pet)


def normalize_text(text: str) -> str:
    """Return a form of `text` that ignores case, accents and repeated spaces."""
    characters = unicodedata.normalize("NFD", " ".join(text.casefold().split()))
    return "".join(character for character in characters if not unicodedata.combining(character))


def merge_labels(
    *, current: Iterable[str], added: Iterable[str], removed: Iterable[str]
) -> list[str]:
    """Remove, then add, allergies or conditions. Of two equivalent labels the first stays."""
    removed_keys = {normalize_text(label) for label in removed}
    kept = [label for label in current if normalize_text(label) not in removed_keys]
    labels: dict[str, str] = {}
    for label in [*kept, *added]:
        labels.setdefault(normalize_text(label), label)
    return list(labels.values())
