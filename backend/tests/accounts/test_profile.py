from datetime import UTC, datetime
from typing import Any
from unittest.mock import ANY

import pytest
import time_machine
from django.conf import settings
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from tests.accounts.factories import create_client, create_user

pytestmark = pytest.mark.django_db

WITHOUT_CONSENT = {"accepted_policy_version": "", "consented_at": None}


def test_a_change_keeps_the_other_fields(user: User, user_client: APIClient) -> None:
    user_client.patch("/me", {"language": "en", "is_weekly_summary_enabled": False})

    assert user_client.get("/me").json() == {
        "user": {
            "id": str(user.id),
            "email": user.email,
            "display_name": user.display_name,
            "language": "en",
            "has_consented": True,
            "is_weekly_summary_enabled": False,
            "created_at": ANY,
        },
        "household_ids": [],
    }


def test_whitespace_in_a_display_name_is_collapsed(user_client: APIClient) -> None:
    response = user_client.patch("/me", {"display_name": "  María \n José "})

    assert response.json()["display_name"] == "María José"


@pytest.mark.parametrize(
    "changes",
    [
        {"display_name": "  "},
        {"display_name": "a" * 121},
        {"language": "fr"},
        {"accepted_policy_version": "1999-01"},
    ],
)
def test_an_invalid_value_is_refused_on_its_field(
    user_client: APIClient, changes: dict[str, str]
) -> None:
    response = user_client.patch("/me", changes)

    assert (response.status_code, list(response.json()["fields"])) == (400, list(changes))


def test_consent_is_stored_with_its_version_and_time() -> None:
    user = create_user(**WITHOUT_CONSENT)
    now = datetime(2027, 1, 10, 12, tzinfo=UTC)

    with time_machine.travel(now, tick=False):
        create_client(user).patch("/me", {"accepted_policy_version": settings.POLICY_VERSION})

    user.refresh_from_db()
    assert (user.accepted_policy_version, user.consented_at) == (settings.POLICY_VERSION, now)


def test_accepting_the_same_version_keeps_the_first_time(
    user: User, user_client: APIClient
) -> None:
    user_client.patch("/me", {"accepted_policy_version": settings.POLICY_VERSION})

    assert User.objects.get().consented_at == user.consented_at


@pytest.mark.parametrize("fields", [WITHOUT_CONSENT, {"display_name": ""}])
def test_other_routes_need_consent_and_a_display_name(fields: dict[str, Any]) -> None:
    response = create_client(create_user(**fields)).post("/feedback", {"message": "Hola"})

    assert (response.status_code, response.json()["code"]) == (403, "consent_required")
