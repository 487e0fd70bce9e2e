from datetime import timedelta
from typing import Any
from unittest.mock import Mock, patch

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError
from pytest_django import Settings
from rest_framework.test import APIClient
from time_machine import TimeMachineFixture

from alpelo.households.models import Role
from alpelo.pets.models import Pet
from alpelo.reports.models import Report
from alpelo.reports.tasks import recover_reports, render_report
from tests.accounts.factories import create_client, create_user
from tests.factories import create_member_client, create_membership, save_record, update_household

PDF_CONTENT = b"%PDF-1.7 example"


@pytest.fixture(autouse=True)
def render_pdf(monkeypatch: pytest.MonkeyPatch) -> Mock:
    """test_pdfs.py covers the rendering itself."""
    mock = Mock(return_value=PDF_CONTENT)
    monkeypatch.setattr("alpelo.reports.pdf.render_pdf", mock)
    return mock


def post_report(client: APIClient, pet: Pet, **fields: Any) -> Any:
    """Outside a transactional test nothing commits, so the report stays queued."""
    return client.post("/reports", {"pet_id": pet.id, "kind": "record", **fields})


def create_ready_report(client: APIClient, pet: Pet) -> str:
    report_id = post_report(client, pet).json()["id"]
    render_report(report_id)
    return f"/reports/{report_id}"


def test_a_request_answers_with_the_queued_report(user_client: APIClient, pet: Pet) -> None:
    response = post_report(user_client, pet, scope="summary")

    assert response.status_code == 202
    assert response.json() == {
        "id": str(Report.objects.get().id),
        "pet_id": str(pet.id),
        "kind": "record",
        "scope": "summary",
        "year": None,
        "status": "queued",
        "expires_at": "2027-01-14T16:00:00Z",
    }


@pytest.mark.django_db(transaction=True)
def test_a_viewer_downloads_the_pdf_that_the_worker_rendered(pet: Pet) -> None:
    client = create_member_client(pet.household, Role.VIEWER)
    report_id = post_report(client, pet).json()["id"]

    response = client.get(f"/reports/{report_id}/pdf")

    assert (response["Content-Type"], response.getvalue()) == ("application/pdf", PDF_CONTENT)
    assert response["Cache-Control"] == "private, no-store"


@pytest.mark.parametrize(
    ("plan", "fields", "status"),
    [
        ("free", {}, 403),
        ("standard", {}, 202),
        ("standard", {"kind": "yearly", "year": 2026}, 403),
        ("premium", {"kind": "yearly", "year": 2026}, 202),
    ],
)
def test_each_kind_needs_its_plan(
    user_client: APIClient, pet: Pet, plan: str, fields: dict[str, Any], status: int
) -> None:
    update_household(pet.household, plan=plan)

    assert post_report(user_client, pet, **fields).status_code == status


@pytest.mark.parametrize(
    "fields",
    [
        {"kind": "yearly"},
        {"kind": "yearly", "year": 2028},
        {"kind": "yearly", "year": 0},
        {"year": 2026},
    ],
)
def test_a_wrong_year_is_refused(user_client: APIClient, pet: Pet, fields: dict[str, Any]) -> None:
    assert list(post_report(user_client, pet, **fields).json()["fields"]) == ["year"]


def test_a_non_member_cannot_request_a_report(pet: Pet) -> None:
    assert post_report(create_client(create_user()), pet).status_code == 404


def test_requests_are_rate_limited(user_client: APIClient, pet: Pet, settings: Settings) -> None:
    settings.RATE_LIMITS = {"report_per_user": (1, timedelta(hours=1))}

    assert [post_report(user_client, pet).status_code for _ in range(2)] == [202, 429]


def test_an_unfinished_report_cannot_be_downloaded(user_client: APIClient, pet: Pet) -> None:
    report_id = post_report(user_client, pet).json()["id"]

    assert user_client.get(f"/reports/{report_id}/pdf").json()["code"] == "report_not_ready"


def test_only_the_requester_can_download(user_client: APIClient, pet: Pet) -> None:
    path = create_ready_report(user_client, pet)

    assert create_member_client(pet.household, Role.OWNER).get(f"{path}/pdf").status_code == 404


def test_a_removed_member_cannot_download(pet: Pet) -> None:
    membership = create_membership(pet.household)
    client = create_client(membership.user)
    path = create_ready_report(client, pet)

    save_record(membership, deleted_at=timezone.now())

    assert client.get(f"{path}/pdf").status_code == 404


def test_an_expired_report_cannot_be_downloaded(user_client: APIClient, pet: Pet) -> None:
    path = create_ready_report(user_client, pet)

    Report.objects.update(expires_at=timezone.now())

    assert user_client.get(f"{path}/pdf").status_code == 404


def test_an_expired_report_is_deleted(
    user_client: APIClient, pet: Pet, time_machine: TimeMachineFixture
) -> None:
    create_ready_report(user_client, pet)
    time_machine.shift(timedelta(hours=1))

    recover_reports()

    assert not Report.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_a_report_requested_while_redis_is_down_is_rendered_later(
    user_client: APIClient, pet: Pet
) -> None:
    with patch.object(render_report, "delay", side_effect=OperationalError):
        report_id = post_report(user_client, pet).json()["id"]

    recover_reports()

    assert user_client.get(f"/reports/{report_id}").json()["status"] == "ready"


def test_a_task_delivered_twice_renders_once(
    user_client: APIClient, pet: Pet, render_pdf: Mock
) -> None:
    report_id = post_report(user_client, pet).json()["id"]

    render_report(report_id)
    render_report(report_id)

    assert render_pdf.call_count == 1


@pytest.mark.parametrize(
    ("minute_count", "attempt_count", "expected"),
    [(1, 1, "rendering"), (6, 1, "ready"), (6, 2, "failed")],
)
def test_a_report_whose_worker_died_is_retried_once(
    user_client: APIClient, pet: Pet, minute_count: int, attempt_count: int, expected: str
) -> None:
    post_report(user_client, pet)
    started_at = timezone.now() - timedelta(minutes=minute_count)
    Report.objects.update(status="rendering", started_at=started_at, attempt_count=attempt_count)

    recover_reports()

    assert Report.objects.get().status == expected


def test_a_rendering_error_fails_the_report(
    user_client: APIClient, pet: Pet, render_pdf: Mock
) -> None:
    report_id = post_report(user_client, pet).json()["id"]
    render_pdf.side_effect = MemoryError

    with pytest.raises(MemoryError):
        render_report(report_id)

    assert Report.objects.get().status == "failed"
