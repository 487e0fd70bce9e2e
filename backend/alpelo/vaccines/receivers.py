from typing import Any

from django.dispatch import receiver

from alpelo.pets.models import Pet
from alpelo.pets.services import species_changed
from alpelo.sync.writes import HouseholdWrite
from alpelo.vaccines.services import refresh_suggested_dates


@receiver(species_changed)
def handle_species_changed(write: HouseholdWrite, pet: Pet, **kwargs: Any) -> None:
    refresh_suggested_dates(write=write, pet=pet)
