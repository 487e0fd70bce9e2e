from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.sync import pages
from alpelo.sync.models import HouseholdRecord
from alpelo.sync.tasks import purge_deleted_records
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight
from tests.factories import create_clinic, create_pet, create_record, save_record
from tests.sync.client import fetch_cursor, fetch_page, fetch_pages, get_row_ids


def delete_record(record: HouseholdRecord, *, age_days: int = 31) -> None:
    save_record(record, deleted_at=timezone.now() - timedelta(days=age_days))


@pytest.mark.parametrize(("age_days", "is_kept"), [(29, True), (31, False)])
def test_tombstone_is_kept_for_30_days(pet: Pet, age_days: int, is_kept: bool) -> None:
    delete_record(create_record(Weight, pet), age_days=age_days)

    purge_deleted_records()

    assert Weight.objects.exists() == is_kept


def test_children_go_with_their_pet(pet: Pet) -> None:
    create_record(Weight, pet)
    delete_record(pet)

    purge_deleted_records()

    assert not Weight.objects.exists()


def test_phone_that_missed_the_tombstone_reloads(user_client: APIClient, pet: Pet) -> None:
    cursor = fetch_cursor(user_client, pet.household)
    delete_record(pet)
    purge_deleted_records()

    page = fetch_page(user_client, pet.household, cursor)

    assert page == fetch_page(user_client, pet.household) | {"reset_reason": "expired"}


def test_phone_that_has_the_tombstone_continues(user_client: APIClient, pet: Pet) -> None:
    delete_record(pet)
    cursor = fetch_cursor(user_client, pet.household)
    purge_deleted_records()

    assert fetch_page(user_client, pet.household, cursor)["reset_reason"] is None


def test_first_sync_pages_past_an_earlier_purge(
    user_client: APIClient, pet: Pet, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(pages, "PAGE_VERSION_COUNT", 1)
    delete_record(create_record(Weight, pet))
    purge_deleted_records()

    fetched_pages = fetch_pages(user_client, pet.household)

    assert {page["reset_reason"] for page in fetched_pages} == {None}


def test_purge_between_pages_restarts_the_first_sync_once(
    user_client: APIClient, pet: Pet, monkeypatch: pytest.MonkeyPatch
) -> None:
    weight = create_record(Weight, pet)
    delete_record(pet)
    monkeypatch.setattr(pages, "PAGE_VERSION_COUNT", weight.version)
    first_page = fetch_page(user_client, pet.household)
    purge_deleted_records()

    later_pages = fetch_pages(user_client, pet.household, first_page["cursor"])

    assert get_row_ids([first_page], "weights") == [str(weight.id)]
    assert [page["reset_reason"] for page in later_pages] == ["expired", None]


def test_purge_during_a_request_is_detected(user_client: APIClient, household: Household) -> None:
    pet = create_pet(household)
    cursor = fetch_cursor(user_client, household)
    delete_record(pet)
    household_before_purge = Household.objects.get()
    purge_deleted_records()

    page = pages.build_sync_page(household=household_before_purge, cursor=cursor)

    assert page["reset_reason"] == "expired"


def test_visit_syncs_again_without_its_purged_clinic(user_client: APIClient, pet: Pet) -> None:
    clinic = create_clinic(pet.household)
    create_record(Visit, pet, clinic=clinic)
    delete_record(clinic)
    cursor = fetch_cursor(user_client, pet.household)

    purge_deleted_records()

    visits = fetch_page(user_client, pet.household, cursor)["changes"]["visits"]
    assert [visit["clinic_id"] for visit in visits] == [None]
