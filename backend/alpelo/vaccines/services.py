from datetime import date

from alpelo.catalog.vaccines import compute_suggested_date, is_scheduled_for_species
from alpelo.pets.models import Pet
from alpelo.sync.writes import HouseholdWrite
from alpelo.vaccines.models import Vaccine


def save_vaccine(*, write: HouseholdWrite, vaccine: Vaccine) -> None:
    vaccine.suggested_next = _get_suggested_date(vaccine, vaccine.pet.species)
    write.save(vaccine)


def refresh_suggested_dates(*, write: HouseholdWrite, pet: Pet) -> None:
    """Keep the suggestions right after a correction of the pet's species."""
    outdated_vaccines = []
    for vaccine in Vaccine.objects.filter(pet=pet, deleted_at__isnull=True):
        suggested_date = _get_suggested_date(vaccine, pet.species)
        if vaccine.suggested_next != suggested_date:
            vaccine.suggested_next = suggested_date
            outdated_vaccines.append(vaccine)
    write.update_all(outdated_vaccines, fields=["suggested_next"])


def _get_suggested_date(vaccine: Vaccine, species: str) -> date | None:
    code = vaccine.schedule_code
    if code is None or not is_scheduled_for_species(schedule_code=code, species=species):
        return None
    return compute_suggested_date(given_on=vaccine.given_on, schedule_code=code)
