import gc
import weakref
from datetime import UTC, date, datetime

import orjson
import pytest
from django.core.management import call_command
from django.utils import timezone
from pytest_django import DjangoAssertNumQueries
from rest_framework.test import APIClient, APIRequestFactory

from alpelo.accounts.sessions import create_session
from alpelo.core.json import encode_json
from alpelo.households.models import Household, Role
from alpelo.pets.models import Pet
from alpelo.sync import pages
from alpelo.sync.record_types import RECORD_SERIALIZERS
from alpelo.sync.views import SyncView
from alpelo.treatments.models import Dose
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight
from tests.accounts.factories import create_client
from tests.factories import (
    DEFAULT_FIELDS,
    create_clinic,
    create_household,
    create_member_client,
    create_pet,
    create_record,
    create_stored_file,
    save_record,
)
from tests.sync.client import fetch_cursor, fetch_page, fetch_pages, get_row_ids

AUTHENTICATION_QUERY_COUNT = 1


def create_every_record_type(pet: Pet) -> None:
    household = pet.household
    for model in DEFAULT_FIELDS:
        create_record(model, pet)
    save_record(pet, allergies=["maíz"], photo=create_stored_file(household))
    create_record(Visit, pet, clinic=create_clinic(household), next_on=date(2026, 1, 1))
    create_record(Weight, pet, kg="1000", deleted_at=timezone.now())
    given_at = datetime(2025, 3, 1, 13, 4, 5, 120000, tzinfo=UTC)
    create_record(Dose, pet, given_at=given_at, given_by=household.owner)


@pytest.mark.parametrize("record_type", RECORD_SERIALIZERS)
def test_rows_equal_the_serializers_output(
    user_client: APIClient, pet: Pet, record_type: str
) -> None:
    create_every_record_type(pet)
    serializer_class = RECORD_SERIALIZERS[record_type]
    records = serializer_class.get_model()._default_manager.order_by("version")

    rows = fetch_page(user_client, pet.household)["changes"][record_type]

    expected = orjson.loads(encode_json(serializer_class(records, many=True).data))
    assert sorted(rows, key=lambda row: row["version"]) == expected


def test_every_role_syncs_the_same_rows(user_client: APIClient, pet: Pet) -> None:
    viewer_client = create_member_client(pet.household, Role.VIEWER)

    assert fetch_page(viewer_client, pet.household) == fetch_page(user_client, pet.household)


def test_other_households_rows_are_left_out(user_client: APIClient, pet: Pet) -> None:
    create_pet(create_household())

    assert get_row_ids(fetch_pages(user_client, pet.household), "pets") == [str(pet.id)]


def test_non_member_gets_404(household: Household) -> None:
    client = create_client(create_household().owner)

    assert client.get("/sync", {"household_id": str(household.id)}).status_code == 404


def test_household_id_is_required(user_client: APIClient) -> None:
    assert list(user_client.get("/sync").json()["fields"]) == ["household_id"]


def test_unchanged_household_costs_one_query(
    user_client: APIClient, pet: Pet, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    cursor = fetch_cursor(user_client, pet.household)

    with django_assert_num_queries(AUTHENTICATION_QUERY_COUNT + 1):
        page = fetch_page(user_client, pet.household, cursor)

    assert page == {"cursor": cursor, "has_more": False, "reset_reason": None, "changes": {}}


def test_only_the_changed_type_is_queried(
    user_client: APIClient, pet: Pet, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    create_every_record_type(pet)
    cursor = fetch_cursor(user_client, pet.household)
    clinic = create_clinic(pet.household)

    with django_assert_num_queries(AUTHENTICATION_QUERY_COUNT + 2):
        page = fetch_page(user_client, pet.household, cursor)

    assert get_row_ids([page], "clinics") == [str(clinic.id)]


def test_pages_are_bounded_and_hold_each_row_once(
    user_client: APIClient, pet: Pet, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(pages, "PAGE_VERSION_COUNT", 3)
    weight_ids = [str(create_record(Weight, pet).id) for _ in range(8)]

    fetched_pages = fetch_pages(user_client, pet.household)

    assert max(sum(map(len, page["changes"].values())) for page in fetched_pages) <= 3
    assert sorted(get_row_ids(fetched_pages, "weights")) == sorted(weight_ids)


def test_row_edited_between_pages_arrives_again(
    user_client: APIClient, pet: Pet, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(pages, "PAGE_VERSION_COUNT", pet.version)
    create_record(Weight, pet)
    first_page = fetch_page(user_client, pet.household)
    save_record(pet, name="Tobías")

    later_pages = fetch_pages(user_client, pet.household, first_page["cursor"])

    assert get_row_ids([first_page, *later_pages], "pets") == [str(pet.id)] * 2


def test_rotated_epoch_restarts_from_zero(user_client: APIClient, pet: Pet) -> None:
    cursor = fetch_cursor(user_client, pet.household)
    call_command("rotate_sync_epoch")

    page = fetch_page(user_client, pet.household, cursor)

    assert page == fetch_page(user_client, pet.household) | {"reset_reason": "restored"}


def test_cursor_ahead_of_the_server_restarts_from_zero(user_client: APIClient, pet: Pet) -> None:
    cursor = fetch_cursor(user_client, pet.household)
    Household.objects.update(sync_version=pet.version - 1)

    assert fetch_page(user_client, pet.household, cursor)["reset_reason"] == "restored"


def test_unreadable_cursor_restarts_from_zero(user_client: APIClient, pet: Pet) -> None:
    page = fetch_page(user_client, pet.household, "not-a-cursor")

    assert page == fetch_page(user_client, pet.household) | {"reset_reason": "expired"}


def test_page_is_freed_without_a_garbage_collection(household: Household) -> None:
    access_token = create_session(user=household.owner).access_token
    request = APIRequestFactory().get(
        f"/sync?household_id={household.id}", headers={"Authorization": f"Bearer {access_token}"}
    )

    gc.disable()
    try:
        response_reference = weakref.ref(SyncView.as_view()(request))
        assert response_reference() is None
    finally:
        gc.enable()
