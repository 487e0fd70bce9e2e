"""Which pets are active when a household has more than its plan allows. Nothing is deleted."""

from collections.abc import Collection
from uuid import UUID

from django.apps import apps
from django.db.models import Max, Q
from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.billing.treatment_warning import queue_treatment_warnings, select_running_treatments
from alpelo.catalog.limits import enforce_limit
from alpelo.catalog.plans import Limit, get_limit
from alpelo.core.errors import ApiError
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.sync.models import PetRecord
from alpelo.sync.writes import HouseholdWrite


def fit_pets_to_plan(*, write: HouseholdWrite, previous_plan: str) -> None:
    """Deactivate the pets over a lower limit, or reactivate them up to a higher one.

    It sets `write.household.needs_pet_selection`; the caller saves the household.
    """
    household = write.household
    limit = get_limit(plan=household.plan, limit=Limit.ACTIVE_PETS)
    is_upgrade = limit > get_limit(plan=previous_plan, limit=Limit.ACTIVE_PETS)
    pets = [pet for pet in _list_selectable_pets(household) if pet.active or is_upgrade]
    is_over_limit = len(pets) > limit
    kept_pets = _sort_by_priority(household, pets)[:limit] if is_over_limit else pets
    _set_active_pets(write, pets, {pet.id for pet in kept_pets})
    if is_over_limit or is_upgrade:
        household.needs_pet_selection = is_over_limit


def select_active_pets(*, write: HouseholdWrite, pet_ids: Collection[UUID]) -> None:
    """Apply an owner's choice. Archived pets stay archived and cannot be chosen."""
    household = write.household
    selected_ids = set(pet_ids)
    pets = _list_selectable_pets(household)
    if not selected_ids <= {pet.id for pet in pets}:
        message = _("One of the pets was archived or deleted. Check your choice.")
        raise ApiError(status=409, code="pet_selection_outdated", message=message)
    enforce_limit(plan=household.plan, limit=Limit.ACTIVE_PETS, requested=len(selected_ids))
    # A choice that arrives after an upgrade must not deactivate pets for which there is room.
    if len(pets) <= get_limit(plan=household.plan, limit=Limit.ACTIVE_PETS):
        selected_ids = {pet.id for pet in pets}
    _set_active_pets(write, pets, selected_ids)
    household.needs_pet_selection = False
    write.save(household)


def _list_selectable_pets(household: Household) -> list[Pet]:
    is_selectable = Q(active=True) | Q(is_deactivated_by_plan=True)
    return list(household.pet_set.filter(is_selectable, deleted_at__isnull=True))


def _sort_by_priority(household: Household, pets: list[Pet]) -> list[Pet]:
    """Order active pets first, then those under treatment, then the most recently updated."""
    treated_ids = set(select_running_treatments(household).values_list("pet_id", flat=True))
    last_versions = {pet.id: pet.version for pet in pets}
    for model in apps.get_models():
        if issubclass(model, PetRecord):
            records = model._default_manager.filter(pet__in=pets).values_list("pet_id")
            for pet_id, version in records.annotate(Max("version")):
                last_versions[pet_id] = max(last_versions[pet_id], version)
    return sorted(
        pets,
        key=lambda pet: (pet.active, pet.id in treated_ids, last_versions[pet.id]),
        reverse=True,
    )


def _set_active_pets(write: HouseholdWrite, pets: list[Pet], active_ids: set[UUID]) -> None:
    changed_pets = [pet for pet in pets if pet.active != (pet.id in active_ids)]
    for pet in changed_pets:
        pet.active = pet.id in active_ids
        pet.is_deactivated_by_plan = not pet.active
        pet.archived_at = None if pet.active else timezone.now()
    write.update_all(changed_pets, fields=["active", "is_deactivated_by_plan", "archived_at"])
    deactivated_pets = [pet for pet in changed_pets if not pet.active]
    queue_treatment_warnings(household=write.household, pets=deactivated_pets)
