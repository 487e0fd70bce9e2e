import uuid
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest
import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext
from pytest_django import DjangoAssertNumQueries
from rest_framework.test import APIClient

from alpelo.expenses.models import Expense
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.stamps.services import award_stamps_for_changes
from alpelo.stamps.tasks import award_birthday_stamps
from alpelo.sync.models import PetRecord, SyncedRecord
from alpelo.sync.writes import HouseholdWrite, write_household
from alpelo.treatments.models import Dose, Treatment
from alpelo.weights.models import Weight
from tests.concurrency import run_in_parallel
from tests.factories import create_pet, create_record, save_record
from tests.stamps.queries import list_stamp_codes
from tests.sync.client import fetch_page


def build_weights(pet: Pet, count: int) -> list[Weight]:
    days = (date(2020, 1, 1) + timedelta(days=offset) for offset in range(count))
    return [Weight(household=pet.household, pet=pet, on=day, kg=Decimal(12)) for day in days]


def build_write(household: Household, records: list[SyncedRecord]) -> HouseholdWrite:
    household.refresh_from_db()
    write = HouseholdWrite(household=household, user=None)
    write.changed_records = records
    return write


def test_rescued_pet_syncs_with_the_rescued_stamp(
    user_client: APIClient, household: Household
) -> None:
    body = {"household_id": household.id, "name": "Luna", "species": "cat", "rescued": True}

    user_client.post("/pets", {"id": uuid.uuid4(), **body}, format="json")

    stamps = fetch_page(user_client, household)["changes"]["stamps"]
    assert ("rescued", "auto") in [(stamp["code"], stamp["source"]) for stamp in stamps]


def test_pet_that_was_not_rescued_has_no_rescued_stamp(pet: Pet) -> None:
    assert "rescued" not in list_stamp_codes(pet)


def test_stamp_is_awarded_once(pet: Pet) -> None:
    create_record(Weight, pet)
    create_record(Weight, pet)

    assert pet.stamp_set.filter(code="dog_weight").count() == 1


def test_stamp_stays_after_its_record_is_deleted(pet: Pet) -> None:
    weight = create_record(Weight, pet)

    save_record(weight, deleted_at=datetime.now(UTC))

    assert pet.stamp_set.get(code="dog_weight").deleted_at is None


def test_deleted_records_do_not_count(pet: Pet) -> None:
    create_record(Weight, pet, on=date(2025, 3, 1), deleted_at=datetime.now(UTC))
    create_record(Weight, pet, on=date(2025, 3, 2))
    create_record(Weight, pet, on=date(2025, 3, 3))

    assert "dog_weight_days_3" not in list_stamp_codes(pet)


def test_records_of_another_pet_do_not_count(household: Household, pet: Pet) -> None:
    other_pet = create_pet(household)
    for day, weighed_pet in enumerate((other_pet, other_pet, pet), start=1):
        create_record(Weight, weighed_pet, on=date(2025, 3, day))

    assert "dog_weight_days_3" not in list_stamp_codes(pet)


def test_stamp_has_the_date_of_the_record_that_reached_its_threshold(pet: Pet) -> None:
    for day in (20, 5, 10):
        create_record(Weight, pet, on=date(2025, 3, day))

    stamp = pet.stamp_set.get(code="dog_weight_days_3")
    assert stamp.awarded_at == datetime(2025, 3, 20, 17, tzinfo=UTC)


def test_corrected_species_earns_its_stamps_and_keeps_the_old_ones(
    user_client: APIClient, pet: Pet
) -> None:
    create_record(Weight, pet)

    user_client.patch(f"/pets/{pet.id}", {"species": "cat"}, format="json")

    assert {"dog_weight", "cat_weight"} <= list_stamp_codes(pet)


@pytest.mark.parametrize(("day", "is_awarded"), [(14, False), (15, True)])
def test_daily_task_awards_an_age_stamp_on_the_birthday(
    household: Household, day: int, is_awarded: bool
) -> None:
    with time_machine.travel(datetime(2026, 6, 1, tzinfo=UTC)):
        pet = create_pet(household, birth_date=date(2026, 3, 15))

    with time_machine.travel(datetime(2027, 3, day, 12, tzinfo=UTC)):
        award_birthday_stamps()

    assert ("dog_age_1" in list_stamp_codes(pet)) is is_awarded


def test_archived_pet_gets_no_birthday_stamp(household: Household) -> None:
    pet = create_pet(household, birth_date=date(2020, 3, 15), active=False)

    assert "dog_age_1" not in list_stamp_codes(pet)


@pytest.mark.parametrize("model", [Treatment, Dose, Expense])
def test_write_that_affects_no_stamp_costs_no_query(
    pet: Pet, model: type[PetRecord], django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    write = build_write(pet.household, [create_record(model, pet)])

    with django_assert_num_queries(0):
        award_stamps_for_changes(write=write)


@pytest.mark.parametrize(("pet_count", "weight_count"), [(1, 1), (1, 500), (5, 20)])
def test_awarding_takes_three_queries_for_any_history(
    household: Household, pet_count: int, weight_count: int
) -> None:
    pets = [create_pet(household) for _ in range(pet_count)]
    weights = [weight for pet in pets for weight in build_weights(pet, weight_count)]
    write = build_write(household, list(Weight.objects.bulk_create(weights)))

    with CaptureQueriesContext(connection) as queries:
        award_stamps_for_changes(write=write)

    assert len(queries) == 3


def test_records_are_not_read_once_their_stamps_are_earned(
    pet: Pet, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    with write_household(household_id=pet.household_id) as write:
        write.create_all(build_weights(pet, 730))
    next_write = build_write(pet.household, [create_record(Weight, pet)])

    with django_assert_num_queries(1):
        award_stamps_for_changes(write=next_write)


@pytest.mark.django_db(transaction=True)
def test_parallel_writes_award_a_stamp_once(pet: Pet) -> None:
    run_in_parallel([lambda: create_record(Weight, pet)] * 4)

    assert pet.stamp_set.filter(code="dog_weight").count() == 1
