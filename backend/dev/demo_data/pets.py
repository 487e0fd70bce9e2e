from typing import Any

from dateutil.relativedelta import relativedelta

from alpelo.catalog.species import Species
from alpelo.pets.models import Pet, Sex
from alpelo.sync.writes import HouseholdWrite


def create_premium_pets(write: HouseholdWrite) -> tuple[Pet, Pet, Pet]:
    """Return the dog, the cat and the rabbit of Casa Rincón."""
    dog = _add_pet(
        write,
        name="Toby",
        species=Species.DOG,
        age_months=40,
        sex=Sex.MALE,
        breed="Beagle",
        color="Tricolor",
        is_neutered=True,
        microchip_number="170000012345678",
        allergies=["ivermectina"],
        conditions=["epilepsia"],
    )
    cat = _add_pet(
        write,
        name="Luna",
        species=Species.CAT,
        age_months=8,
        sex=Sex.FEMALE,
        breed="Criolla",
        rescued=True,
        is_birth_date_estimated=True,
    )
    rabbit = _add_pet(write, name="Coco", species=Species.RABBIT, age_months=26, sex=Sex.MALE)
    return dog, cat, rabbit


def create_free_pets(write: HouseholdWrite) -> None:
    _add_pet(write, name="Canela", species=Species.DOG, age_months=15, sex=Sex.FEMALE)
    _add_pet(write, name="Pipo", species=Species.HAMSTER, age_months=5, sex=Sex.MALE)


def _add_pet(write: HouseholdWrite, *, age_months: int, **fields: Any) -> Pet:
    birth_date = write.household.get_today() - relativedelta(months=age_months)
    pet = Pet(household=write.household, birth_date=birth_date, **fields)
    write.save(pet)
    return pet
