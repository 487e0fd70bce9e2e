from typing import Any

from django.dispatch import receiver

from alpelo.pets.models import Pet
from alpelo.pets.services import birth_date_changed, species_changed
from alpelo.stamps.birthdays import update_age_stamp_dates
from alpelo.stamps.services import award_all_stamps, award_stamps_for_changes
from alpelo.sync.writes import HouseholdWrite, records_written


@receiver(records_written)
def award_after_write(*, write: HouseholdWrite, **kwargs: Any) -> None:
    award_stamps_for_changes(write=write)


@receiver(species_changed)
def award_after_species_change(*, write: HouseholdWrite, pet: Pet, **kwargs: Any) -> None:
    award_all_stamps(write=write, pet=pet)


@receiver(birth_date_changed)
def update_after_birth_date_change(*, write: HouseholdWrite, pet: Pet, **kwargs: Any) -> None:
    update_age_stamp_dates(write=write, pet=pet)
