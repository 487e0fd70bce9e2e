import socket
import uuid
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from typing import Any

import pytest
from django.db import connection
from django.http import Http404
from django.test.utils import CaptureQueriesContext
from django.utils import timezone
from pytest_django import Settings
from rest_framework.test import APIClient

from alpelo.households.access import get_membership, write_as_member
from alpelo.households.models import Household, Role
from alpelo.pets.models import Pet
from alpelo.sync.models import SyncedRecord
from alpelo.sync.writes import HouseholdWrite, records_written, write_household
from alpelo.weights.models import Weight
from tests.accounts.factories import create_client
from tests.concurrency import run_in_parallel
from tests.factories import DEFAULT_FIELDS, create_membership, create_record, save_record
from tests.sync.client import fetch_cursor, fetch_page, get_row_ids


def build_weight(pet: Pet) -> Weight:
    return Weight(household=pet.household, pet=pet, **DEFAULT_FIELDS[Weight])


def build_weight_body(pet: Pet, **fields: Any) -> dict[str, Any]:
    return {"id": str(uuid.uuid4()), "pet_id": str(pet.id), "on": "2025-03-01", "kg": 4} | fields


@pytest.fixture
def written_records() -> Iterator[list[list[SyncedRecord]]]:
    """The changed records of each `records_written` signal."""
    calls: list[list[SyncedRecord]] = []

    def handle_records_written(write: HouseholdWrite, **kwargs: Any) -> None:
        calls.append(list(write.changed_records))

    records_written.connect(handle_records_written)
    yield calls
    records_written.disconnect(handle_records_written)


def test_each_row_of_a_bulk_write_gets_its_own_version(pet: Pet) -> None:
    weights = [build_weight(pet) for _ in range(3)]

    with write_household(household_id=pet.household_id) as write:
        first_version = write.household.sync_version + 1
        write.create_all(weights)

    versions = Weight.objects.order_by("version").values_list("version", flat=True)
    assert list(versions) == [first_version, first_version + 1, first_version + 2]


def test_records_written_is_sent_once_per_write(
    pet: Pet, written_records: list[list[SyncedRecord]]
) -> None:
    weights = [build_weight(pet), build_weight(pet)]

    with write_household(household_id=pet.household_id) as write:
        write.create_all(weights)

    assert [records[:2] for records in written_records] == [weights]


def test_nested_write_of_one_household_is_refused(pet: Pet) -> None:
    with (
        write_household(household_id=pet.household_id),
        pytest.raises(RuntimeError, match="has an open write"),
    ):
        create_record(Weight, pet)


def test_refused_request_does_not_use_up_its_key(user_client: APIClient, pet: Pet) -> None:
    headers = {"Idempotency-Key": str(uuid.uuid4())}
    user_client.post("/weights", build_weight_body(pet, kg=0), headers=headers)

    assert user_client.post("/weights", build_weight_body(pet), headers=headers).status_code == 201


def test_replay_does_not_recreate_a_purged_record(user_client: APIClient, pet: Pet) -> None:
    body, headers = build_weight_body(pet), {"Idempotency-Key": str(uuid.uuid4())}
    user_client.post("/weights", body, headers=headers)
    Weight.objects.all().delete()

    assert user_client.post("/weights", body, headers=headers).json()["code"] == "record_deleted"


def test_query_count_is_independent_of_history(user_client: APIClient, pet: Pet) -> None:
    query_counts = []
    for added_row_count in (1, 200):
        with write_household(household_id=pet.household_id) as write:
            write.create_all([build_weight(pet) for _ in range(added_row_count)])
        with CaptureQueriesContext(connection) as queries:
            user_client.post("/weights", build_weight_body(pet))
            query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


def test_role_is_read_again_after_waiting_for_the_lock(household: Household) -> None:
    membership = create_membership(household, role=Role.RECORDER)
    member = get_membership(user=membership.user, household_id=household.id)
    save_record(membership, role=Role.VIEWER)

    with write_as_member(member=member, user=membership.user):
        assert member.role == Role.VIEWER


def test_member_removed_while_waiting_for_the_lock_cannot_write(household: Household) -> None:
    membership = create_membership(household)
    member = get_membership(user=membership.user, household_id=household.id)
    save_record(membership, deleted_at=timezone.now())

    with pytest.raises(Http404), write_as_member(member=member, user=membership.user):
        pass


@pytest.mark.django_db(transaction=True)
def test_parallel_repeats_of_a_request_create_one_row(pet: Pet) -> None:
    body, headers = build_weight_body(pet), {"Idempotency-Key": str(uuid.uuid4())}
    clients = [create_client(pet.household.owner) for _ in range(5)]

    responses = run_in_parallel(
        [partial(client.post, "/weights", body, headers=headers) for client in clients]
    )

    assert {response.status_code for response in responses} == {201}
    assert Weight.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_write_that_commits_late_is_still_delivered(user_client: APIClient, pet: Pet) -> None:
    cursor = fetch_cursor(user_client, pet.household)
    writer_client = create_client(pet.household.owner)
    late_weight, next_body = build_weight(pet), build_weight_body(pet)

    with ThreadPoolExecutor() as executor, write_household(household_id=pet.household_id) as write:
        write.save(late_weight)
        executor.submit(run_in_parallel, [lambda: writer_client.post("/weights", next_body)])
        [early_page] = run_in_parallel([lambda: fetch_page(user_client, pet.household, cursor)])
    later_page = fetch_page(user_client, pet.household, early_page["cursor"])

    assert early_page["changes"] == {}
    assert set(get_row_ids([later_page], "weights")) == {str(late_weight.id), next_body["id"]}


@pytest.mark.django_db(transaction=True)
def test_write_succeeds_while_redis_is_down(
    user_client: APIClient, pet: Pet, settings: Settings, caplog: pytest.LogCaptureFixture
) -> None:
    # A bound socket that does not listen refuses every connection.
    with socket.socket() as refusing_socket:
        refusing_socket.bind(("127.0.0.1", 0))
        config = {"hosts": [refusing_socket.getsockname()]}
        settings.CHANNEL_LAYERS = {
            "default": settings.CHANNEL_LAYERS["default"] | {"CONFIG": config}
        }

        response = user_client.post("/weights", build_weight_body(pet))

    assert response.status_code == 201
    assert "on_commit" in caplog.text
