from datetime import UTC, date, datetime

import pytest
from django.core.management import call_command
from django.utils import timezone

from alpelo.catalog.plans import Plan
from alpelo.stamps.models import Stamp
from alpelo.vaccines.models import Vaccine
from alpelo.weights.models import Weight
from tests.accounts.factories import create_client
from tests.factories import create_household, create_pet, create_record, save_record

DATED_CHAPTERS = [("vaccines", Vaccine, "given_on"), ("weights", Weight, "on")]

pytestmark = pytest.mark.django_db


@pytest.fixture
def pet():
    return create_pet(create_household(plan=Plan.STANDARD))


def request_book(pet, etag=""):
    client = create_client(pet.household.owner)
    return client.get(f"/pets/{pet.id}/book", headers={"If-None-Match": etag})


def create_stamp(pet, code, year):
    awarded_at = datetime(year, 5, 1, tzinfo=UTC)
    save_record(Stamp(household=pet.household, pet=pet, code=code, awarded_at=awarded_at))


def test_moments_are_the_milestones_and_birthdays_oldest_first(pet):
    create_stamp(pet, "first_walk", 2026)
    create_stamp(pet, "rescued", 2024)
    save_record(pet, birth_date=date(2024, 5, 1))

    moments = request_book(pet).json()["moments"]

    assert [stamp["code"] for stamp in moments] == ["dog_age_1", "first_walk"]


@pytest.mark.parametrize(("chapter", "model", "date_field"), DATED_CHAPTERS)
def test_chapter_is_oldest_first(pet, chapter, model, date_field):
    for year in (2026, 2024, 2025):
        create_record(model, pet, **{date_field: date(year, 5, 1)})

    dates = [row[date_field] for row in request_book(pet).json()[chapter]]

    assert dates == ["2024-05-01", "2025-05-01", "2026-05-01"]


@pytest.mark.parametrize(("chapter", "model"), [("vaccines", Vaccine), ("weights", Weight)])
def test_chapter_omits_a_record_deleted_since_the_etag(pet, chapter, model):
    record = create_record(model, pet)
    etag = request_book(pet)["ETag"]
    save_record(record, deleted_at=timezone.now())

    assert request_book(pet, etag).json()[chapter] == []


def test_includes_a_milestone_claimed_since_the_etag(pet):
    etag = request_book(pet)["ETag"]
    create_stamp(pet, "first_walk", 2026)

    assert len(request_book(pet, etag).json()["moments"]) == 1


def test_omits_the_records_of_another_pet(pet):
    create_record(Vaccine, create_pet(pet.household))

    assert request_book(pet).json() == {"moments": [], "vaccines": [], "weights": []}


def test_answers_304_while_nothing_changes(pet):
    etag = request_book(pet)["ETag"]

    assert request_book(pet, etag).status_code == 304


def test_etag_from_before_a_restore_does_not_match(pet):
    etag = request_book(pet)["ETag"]
    call_command("rotate_sync_epoch")

    assert request_book(pet, etag).status_code == 200


def test_deleted_pet_has_no_book(pet):
    save_record(pet, deleted_at=timezone.now())

    assert request_book(pet).status_code == 404
