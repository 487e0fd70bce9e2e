"""Every release's database and queued edits must work with today's server."""

import json
from pathlib import Path
from typing import Any

import pytest
from django.conf import settings
from django.core.management import call_command
from django.db import connection
from rest_framework.test import APIClient
from time_machine import TimeMachineFixture

pytestmark = pytest.mark.django_db

RELEASE_DIRECTORIES = sorted((settings.BASE_DIR.parent / "test_vectors/stored_formats").iterdir())


@pytest.fixture(params=RELEASE_DIRECTORIES, ids=lambda directory: directory.name)
def release(request: pytest.FixtureRequest, time_machine: TimeMachineFixture) -> Any:
    """Replace the database with the release's, within the test's transaction, and migrate it."""
    directory: Path = request.param
    with connection.cursor() as cursor:
        cursor.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        cursor.execute((directory / "database.sql").read_text())
        cursor.execute("RESET ALL; SET TIME ZONE 'UTC'")
    call_command("migrate", verbosity=0)
    phone = json.loads((directory / "phone.json").read_text())
    time_machine.move_to(phone["saved_at"])
    return phone


@pytest.fixture
def client(release: Any) -> APIClient:
    """Signs in with the refresh token that the release's phone holds."""
    body = {"refresh_token": release["secrets"]["session"]["refresh_token"]}
    access_token = APIClient().post("/auth/refresh", body).json()["access_token"]
    return APIClient(headers={"Authorization": f"Bearer {access_token}"})


def list_stored_values(release: Any, section: str) -> list[Any]:
    return [value for key, value in release["storage"].items() if f"/{section}/" in key]


def test_every_field_of_every_cached_row_is_still_served(release: Any, client: APIClient) -> None:
    page = client.get("/sync", {"household_id": release["household_id"]}).json()

    rows = {row["id"]: row for rows in page["changes"].values() for row in rows}
    for partition in list_stored_values(release, "rows"):
        for cached_row in partition:
            assert {name: rows[cached_row["id"]][name] for name in cached_row} == cached_row


def test_the_stored_cursor_continues_without_a_reset(release: Any, client: APIClient) -> None:
    [position] = list_stored_values(release, "cursors")

    query = {"household_id": release["household_id"], "since": position["cursor"]}

    assert client.get("/sync", query).json()["reset_reason"] is None


def test_the_queued_requests_are_accepted(release: Any, client: APIClient) -> None:
    for request in release["queued_requests"]:
        response = client.generic(
            request["method"], request["url"], json.dumps(request["body"]), "application/json"
        )

        assert response.status_code in (200, 201), request


def test_a_shared_vet_link_still_opens(release: Any) -> None:
    assert "Toby" in APIClient().get(release["vet_link_path"]).text
