"""Earns the whole catalog through the API, as a family that logs everything would."""

import uuid
from datetime import date
from typing import Any

import pytest
from dateutil.relativedelta import relativedelta
from django.conf import settings
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.catalog.data_files import load_catalog_data
from alpelo.catalog.species import Species
from alpelo.catalog.stamps import UNCOUNTED_CODES, get_slot_codes
from alpelo.catalog.vaccines import get_vaccine_schedule, is_scheduled_for_species
from alpelo.files.models import ContentType
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from tests.factories import create_stored_file
from tests.stamps.queries import list_stamp_codes

FIRST_DATE = date(2020, 1, 15)


def post_record(client: APIClient, path: str, **body: Any) -> str:
    record_id = str(uuid.uuid4())
    response = client.post(path, {"id": record_id, **body}, format="json")
    assert response.status_code == 201, response.json()
    return record_id


def log_history(client: APIClient, pet: Pet) -> None:
    def log(path: str, **body: Any) -> None:
        post_record(client, path, pet_id=pet.id, **body)

    for month in range(24):
        log("/weights", on=FIRST_DATE + relativedelta(months=month), kg="4.5", bcs=5)
    for month in range(12):
        given_on = FIRST_DATE + relativedelta(months=month)
        log("/dewormings", given_on=given_on, product="Drontal", deworming_type="both")
    for code in get_vaccine_schedule():
        if is_scheduled_for_species(schedule_code=code, species=pet.species):
            log("/vaccines", name=code, schedule_code=code, given_on=FIRST_DATE)
    has_rabies = is_scheduled_for_species(schedule_code="rabies", species=pet.species)
    for year in range(5):
        day, next_day = (FIRST_DATE + relativedelta(years=year + offset) for offset in (0, 1))
        log("/visits", on=day, reason="Control", next_on=next_day)
        log(
            "/vaccines",
            name="Rabia",
            schedule_code="rabies" if has_rabies else None,
            given_on=day,
            vet_next=next_day,
            batch="A123",
            sticker_key=pet.photo_id,
        )
    for hour in (10, 14, 18):
        log("/feeding-slots", time=f"{hour}:00", food="Concentrado")
        file = create_stored_file(pet.household, content_type=ContentType.PDF)
        log("/documents", title="Carné", type="record", file_key=file.key)


@pytest.mark.parametrize("species", Species.values)
def test_logging_records_earns_every_automatic_stamp(
    user: User, user_client: APIClient, household: Household, species: str
) -> None:
    User.objects.filter(id=user.id).update(created_at=settings.LAUNCH_GIFT_ENDS_AT)
    pet_id = post_record(
        user_client,
        "/pets",
        household_id=household.id,
        name="Toby",
        species=species,
        birth_date=date(2015, 6, 1),
        breed="Criollo",
        color="Miel",
        microchip_number="170000012345678",
        photo_key=create_stored_file(household).key,
        rescued=True,
    )
    pet = Pet.objects.get(id=pet_id)

    log_history(user_client, pet)

    automatic_codes = {stamp["code"] for stamp in load_catalog_data()["stamps"] if stamp["rule"]}
    expected = automatic_codes & get_slot_codes(species) | set(UNCOUNTED_CODES)
    assert list_stamp_codes(pet) == expected
