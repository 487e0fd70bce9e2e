from collections import Counter
from datetime import timedelta
from typing import Any
from unittest.mock import ANY, patch

import pytest
import time_machine
from django.core import mail
from django.utils import timezone
from pytest_django import Settings
from rest_framework.test import APIClient

from alpelo.accounts.models import SignInCode, User
from tests.accounts.emails import get_different_code, request_code
from tests.accounts.factories import create_client, create_user
from tests.concurrency import run_in_parallel

pytestmark = pytest.mark.django_db

EMAIL = "camila@example.com"


def verify_code(code: str, email: str = EMAIL) -> dict[str, Any]:
    return dict(create_client().post("/auth/verify", {"email": email, "code": code}).json())


def get_outcome(code: str, email: str = EMAIL) -> str:
    return str(verify_code(code, email).get("code", "signed_in"))


@pytest.fixture
def code(anonymous_client: APIClient) -> str:
    return request_code(anonymous_client, EMAIL)


def test_the_first_sign_in_creates_the_account(code: str) -> None:
    assert verify_code(code) == {
        "access_token": ANY,
        "refresh_token": ANY,
        "user": {
            "id": str(User.objects.get().id),
            "email": EMAIL,
            "display_name": "",
            "language": "en",
            "has_consented": False,
            "is_weekly_summary_enabled": True,
            "created_at": ANY,
        },
    }


def test_the_address_is_compared_without_case_or_outer_spaces(anonymous_client: APIClient) -> None:
    user = create_user(email=EMAIL)
    code = request_code(anonymous_client, " Camila@Example.com ")

    assert verify_code(code, "CAMILA@example.com\n")["user"]["id"] == str(user.id)


def test_a_code_with_leading_zeros_and_spaces_is_accepted(anonymous_client: APIClient) -> None:
    with patch("secrets.randbelow", return_value=42):
        request_code(anonymous_client, EMAIL)

    assert get_outcome(" 000 042 ") == "signed_in"


def test_known_and_unknown_addresses_get_the_same_answer(anonymous_client: APIClient) -> None:
    create_user(email=EMAIL)

    responses = [
        anonymous_client.post("/auth/code", {"email": email})
        for email in (EMAIL, "unknown@example.com")
    ]

    assert [(response.status_code, response.content) for response in responses] == [(204, b"")] * 2


def test_the_code_is_stored_hashed(code: str) -> None:
    assert code not in map(str, SignInCode.objects.values_list().get())


def test_a_code_works_only_for_its_address(anonymous_client: APIClient, code: str) -> None:
    with patch("secrets.randbelow", return_value=int(get_different_code(code))):
        request_code(anonymous_client, "andres@example.com")

    assert get_outcome(code, "andres@example.com") == "code_invalid"


def test_a_new_code_replaces_the_previous_one(anonymous_client: APIClient, code: str) -> None:
    with patch("secrets.randbelow", return_value=int(get_different_code(code))):
        new_code = request_code(anonymous_client, EMAIL)

    assert [get_outcome(code), get_outcome(new_code)] == ["code_invalid", "signed_in"]


@pytest.mark.parametrize(("minutes", "expected_outcome"), [(9, "signed_in"), (10, "code_expired")])
def test_a_code_lasts_ten_minutes(code: str, minutes: int, expected_outcome: str) -> None:
    with time_machine.travel(timezone.now() + timedelta(minutes=minutes)):
        assert get_outcome(code) == expected_outcome


@pytest.mark.parametrize(
    ("failure_count", "expected_outcome"), [(4, "signed_in"), (5, "code_attempts_exceeded")]
)
def test_a_code_allows_five_attempts(code: str, failure_count: int, expected_outcome: str) -> None:
    for _ in range(failure_count):
        verify_code(get_different_code(code))

    assert get_outcome(code) == expected_outcome


def test_a_malformed_code_costs_no_attempt(code: str) -> None:
    assert verify_code("12345")["fields"] == {"code": "The code has six digits."}
    assert SignInCode.objects.get().failed_attempt_count == 0


@pytest.mark.django_db(transaction=True)
def test_only_five_parallel_attempts_are_checked(code: str) -> None:
    outcomes = run_in_parallel([lambda: get_outcome(get_different_code(code))] * 12)

    assert Counter(outcomes) == {"code_invalid": 5, "code_attempts_exceeded": 7}


@pytest.mark.django_db(transaction=True)
def test_a_code_sent_in_parallel_signs_in_once(code: str) -> None:
    outcomes = run_in_parallel([lambda: get_outcome(code)] * 6)

    assert Counter(outcomes) == {"signed_in": 1, "code_expired": 5}


@time_machine.travel("2027-01-10T12:00:00Z", tick=False)
def test_codes_are_limited_per_address(anonymous_client: APIClient) -> None:
    for index in range(5):
        anonymous_client.post("/auth/code", {"email": EMAIL}, REMOTE_ADDR=f"192.0.2.{index}")

    response = anonymous_client.post("/auth/code", {"email": EMAIL.upper()})

    assert response.status_code == 429
    assert response.json() == {
        "code": "rate_limited",
        "message": "Too many attempts. Try again in 15 minutes.",
        "details": {"retry_after_seconds": 900},
    }
    assert len(mail.outbox) == 5


def test_codes_are_limited_per_client_whatever_it_puts_in_x_forwarded_for(
    anonymous_client: APIClient, settings: Settings
) -> None:
    settings.REST_FRAMEWORK = settings.REST_FRAMEWORK | {"NUM_PROXIES": 1}
    limit, _ = settings.RATE_LIMITS["sign_in_code_per_client"]

    statuses = [
        anonymous_client.post(
            "/auth/code",
            {"email": f"user{index}@example.com"},
            HTTP_X_FORWARDED_FOR=f"192.0.2.{index}, 198.51.100.1",
        ).status_code
        for index in range(limit + 1)
    ]

    assert statuses == [204] * limit + [429]
