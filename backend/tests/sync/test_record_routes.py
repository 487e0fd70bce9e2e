"""The behaviour that the routes of every record type share."""

import uuid
from typing import Any
from unittest.mock import ANY

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.households.models import Role
from alpelo.pets.models import Pet
from tests.accounts.factories import create_client
from tests.factories import create_household, create_member_client, create_pet, save_record
from tests.sync.client import fetch_cursor, fetch_page
from tests.sync.record_cases import RECORD_CASES, RecordCase

PET_RECORD_CASES = [case for case in RECORD_CASES if case.parent_field == "pet_id"]
TEXT_CASES = [case for case in RECORD_CASES if case.text_field]


def get_case_id(case: RecordCase) -> str:
    return case.record_type


@pytest.fixture(params=RECORD_CASES, ids=get_case_id)
def case(request: pytest.FixtureRequest) -> RecordCase:
    record_case: RecordCase = request.param
    return record_case


@pytest.fixture
def row(case: RecordCase, pet: Pet, user_client: APIClient) -> Any:
    return user_client.post(case.path, case.build_body(pet)).json()


@pytest.fixture
def row_path(case: RecordCase, row: Any) -> str:
    return f"{case.path}/{row['id']}"


def call_every_route(
    client: APIClient, case: RecordCase, pet: Pet, row_path: str
) -> set[tuple[int, str]]:
    """Return the distinct statuses and error codes of the four routes."""
    responses = [
        client.post(case.path, case.build_body(pet)),
        client.patch(row_path, case.edit),
        client.delete(row_path),
        client.post(f"{row_path}/restore"),
    ]
    return {(response.status_code, response.json().get("code")) for response in responses}


def create_key_header() -> dict[str, str]:
    return {"Idempotency-Key": str(uuid.uuid4())}


def test_create_returns_the_whole_row(case: RecordCase, pet: Pet, user_client: APIClient) -> None:
    body = case.build_body(pet)

    response = user_client.post(case.path, body)

    assert response.status_code == 201
    assert response.json() == {
        **body,
        **case.server_fields,
        "household_id": str(pet.household_id),
        "version": ANY,
        "created_at": ANY,
        "created_by": str(pet.household.owner_id),
        "deleted_at": None,
    }


def test_sync_delivers_the_created_row(
    case: RecordCase, pet: Pet, row: Any, user_client: APIClient
) -> None:
    assert row in fetch_page(user_client, pet.household)["changes"][case.record_type]


def test_edit_changes_only_the_sent_fields(
    case: RecordCase, row: Any, row_path: str, user_client: APIClient
) -> None:
    edited_row = user_client.patch(row_path, case.edit).json()

    assert edited_row == row | case.edit | {"version": ANY}
    assert edited_row["version"] > row["version"]


def test_edit_cannot_move_a_record(
    case: RecordCase, row: Any, row_path: str, user_client: APIClient
) -> None:
    other_body = case.build_body(create_pet(create_household()))
    ids = {name: other_body[name] for name in ("id", case.parent_field)}

    assert user_client.patch(row_path, ids).json() == row | {"version": ANY}


def test_delete_syncs_a_whole_tombstone(
    case: RecordCase, pet: Pet, row: Any, row_path: str, user_client: APIClient
) -> None:
    cursor = fetch_cursor(user_client, pet.household)

    tombstone = user_client.delete(row_path).json()

    assert tombstone["deleted_at"] is not None
    assert tombstone == row | {"version": ANY, "deleted_at": ANY}
    assert fetch_page(user_client, pet.household, cursor)["changes"] == {
        case.record_type: [tombstone]
    }


def test_restore_undoes_a_deletion(row: Any, row_path: str, user_client: APIClient) -> None:
    user_client.delete(row_path)

    assert user_client.post(f"{row_path}/restore").json() == row | {"version": ANY}


def test_editing_a_deleted_record_is_a_conflict(
    case: RecordCase, row_path: str, user_client: APIClient
) -> None:
    user_client.delete(row_path)

    response = user_client.patch(row_path, case.edit)

    assert response.status_code == 409
    assert response.json() == {"code": "record_deleted", "message": "This record was deleted."}


@pytest.mark.parametrize("has_key", [True, False])
def test_repeated_create_returns_the_first_row(
    case: RecordCase, pet: Pet, user_client: APIClient, has_key: bool
) -> None:
    body, headers = case.build_body(pet), create_key_header() if has_key else {}
    first_row = user_client.post(case.path, body, headers=headers).json()

    response = user_client.post(case.path, body, headers=headers)

    assert (response.status_code, response.json()) == (201, first_row)


def test_replayed_edit_changes_nothing(
    case: RecordCase, row: Any, row_path: str, user_client: APIClient
) -> None:
    headers = create_key_header()
    user_client.patch(row_path, case.edit, headers=headers)
    reverted_row = user_client.patch(row_path, {name: row[name] for name in case.edit}).json()

    assert user_client.patch(row_path, case.edit, headers=headers).json() == reverted_row


def test_replayed_delete_keeps_a_restored_record(row_path: str, user_client: APIClient) -> None:
    headers = create_key_header()
    user_client.delete(row_path, headers=headers)
    restored_row = user_client.post(f"{row_path}/restore").json()

    assert user_client.delete(row_path, headers=headers).json() == restored_row


def test_replayed_restore_keeps_a_later_deletion(row_path: str, user_client: APIClient) -> None:
    headers = create_key_header()
    user_client.delete(row_path)
    user_client.post(f"{row_path}/restore", headers=headers)
    tombstone = user_client.delete(row_path).json()

    assert user_client.post(f"{row_path}/restore", headers=headers).json() == tombstone


def test_anonymous_requests_are_refused(case: RecordCase, pet: Pet, row_path: str) -> None:
    assert call_every_route(create_client(), case, pet, row_path) == {(401, "not_authenticated")}


def test_another_households_owner_finds_nothing(case: RecordCase, pet: Pet, row_path: str) -> None:
    client = create_client(create_household().owner)

    assert call_every_route(client, case, pet, row_path) == {(404, "not_found")}


def test_another_households_id_reveals_no_row(case: RecordCase, row: Any) -> None:
    other_pet = create_pet(create_household())
    client = create_client(other_pet.household.owner)

    response = client.post(case.path, case.build_body(other_pet, id=row["id"]))

    assert response.status_code == 409
    assert response.json() == {"code": "id_conflict", "message": "This id is already in use."}


def test_viewer_cannot_write(case: RecordCase, pet: Pet, row_path: str) -> None:
    client = create_member_client(pet.household, Role.VIEWER)

    assert call_every_route(client, case, pet, row_path) == {(403, "role_forbidden")}


def test_recorder_writes_all_but_the_owners_types(
    case: RecordCase, pet: Pet, row_path: str
) -> None:
    client = create_member_client(pet.household, Role.RECORDER)
    expected = (
        {(403, "role_forbidden")} if case.write_role == Role.OWNER else {(201, None), (200, None)}
    )

    assert call_every_route(client, case, pet, row_path) == expected


@pytest.mark.parametrize("case", PET_RECORD_CASES, ids=get_case_id)
def test_inactive_pet_is_read_only(
    case: RecordCase, pet: Pet, row_path: str, user_client: APIClient
) -> None:
    save_record(pet, active=False)

    assert call_every_route(user_client, case, pet, row_path) == {(403, "pet_inactive")}


@pytest.mark.parametrize("case", PET_RECORD_CASES, ids=get_case_id)
def test_deleted_pet_accepts_no_write(
    case: RecordCase, pet: Pet, row_path: str, user_client: APIClient
) -> None:
    save_record(pet, deleted_at=timezone.now())

    assert call_every_route(user_client, case, pet, row_path) == {(409, "record_deleted")}


@pytest.mark.parametrize("case", TEXT_CASES, ids=get_case_id)
def test_text_is_limited_in_length(case: RecordCase, row_path: str, user_client: APIClient) -> None:
    longest_text = "ñ" * case.text_max_length

    accepted = user_client.patch(row_path, {case.text_field: longest_text})
    refused = user_client.patch(row_path, {case.text_field: longest_text + "ñ"})

    assert (accepted.status_code, refused.status_code) == (200, 400)
    assert list(refused.json()["fields"]) == [case.text_field]


@pytest.mark.parametrize("case", TEXT_CASES, ids=get_case_id)
def test_nul_character_is_refused(case: RecordCase, row_path: str, user_client: APIClient) -> None:
    response = user_client.patch(row_path, {case.text_field: "a\0b"})

    assert (response.status_code, list(response.json()["fields"])) == (400, [case.text_field])
