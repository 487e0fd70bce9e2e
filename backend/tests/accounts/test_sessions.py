from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from pytest_django import DjangoAssertNumQueries
from rest_framework.test import APIClient

from alpelo.accounts.models import Session, SignInCode, SignInNonce, User
from alpelo.accounts.sessions import SessionTokens, create_session, find_session
from alpelo.accounts.tasks import purge_expired_credentials
from tests.accounts.emails import request_code


@pytest.fixture
def tokens(user: User) -> SessionTokens:
    return create_session(user=user)


def get_profile_status(access_token: str) -> int:
    return APIClient().get("/me", HTTP_AUTHORIZATION=f"Bearer {access_token}").status_code


def get_refresh_status(refresh_token: str) -> int:
    return APIClient().post("/auth/refresh", {"refresh_token": refresh_token}).status_code


def sign_out(access_token: str) -> None:
    response = APIClient().post("/auth/sign-out", HTTP_AUTHORIZATION=f"Bearer {access_token}")
    assert response.status_code == 204


def test_a_request_without_a_token_is_refused(anonymous_client: APIClient) -> None:
    response = anonymous_client.get("/me")

    assert response.status_code == 401
    assert response.json() == {
        "code": "not_authenticated",
        "message": "Your session has ended. Sign in again.",
    }


@pytest.mark.parametrize("access_token", ["", "not-a-token", "a.b.c", "ñ"])
def test_a_malformed_token_is_refused(access_token: str) -> None:
    assert get_profile_status(access_token) == 401


def test_authentication_takes_one_query(
    tokens: SessionTokens, django_assert_num_queries: DjangoAssertNumQueries
) -> None:
    with django_assert_num_queries(1):
        session = find_session(access_token=tokens.access_token)

        assert session is not None
        assert session.user.email == tokens.user.email


def test_the_two_tokens_are_not_interchangeable(tokens: SessionTokens) -> None:
    assert get_profile_status(tokens.refresh_token) == 401
    assert get_refresh_status(tokens.access_token) == 401


def test_a_refresh_replaces_an_expired_access_token(tokens: SessionTokens) -> None:
    with time_machine.travel(timezone.now() + timedelta(hours=2)):
        response = APIClient().post("/auth/refresh", {"refresh_token": tokens.refresh_token})

        assert get_profile_status(tokens.access_token) == 401
        assert get_profile_status(response.json()["access_token"]) == 200


def test_a_refresh_can_be_repeated_after_a_lost_response(tokens: SessionTokens) -> None:
    assert [get_refresh_status(tokens.refresh_token) for _ in range(2)] == [200, 200]


def test_signing_out_revokes_both_tokens(tokens: SessionTokens) -> None:
    sign_out(tokens.access_token)

    assert get_profile_status(tokens.access_token) == 401
    assert get_refresh_status(tokens.refresh_token) == 401


def test_signing_out_keeps_other_devices_signed_in(tokens: SessionTokens) -> None:
    sign_out(create_session(user=tokens.user).access_token)

    assert get_profile_status(tokens.access_token) == 200


def test_the_purge_keeps_only_sessions_refreshed_within_a_year(tokens: SessionTokens) -> None:
    create_session(user=tokens.user)
    with time_machine.travel(timezone.now() + timedelta(days=200)):
        get_refresh_status(tokens.refresh_token)

    with time_machine.travel(timezone.now() + timedelta(days=366)):
        purge_expired_credentials()

    assert Session.objects.get() == find_session(access_token=tokens.access_token)


def test_the_purge_removes_expired_codes_and_nonces(anonymous_client: APIClient) -> None:
    request_code(anonymous_client, "camila@example.com")
    anonymous_client.post("/auth/nonce")

    with time_machine.travel(timezone.now() + timedelta(hours=1)):
        purge_expired_credentials()

    assert (SignInCode.objects.count(), SignInNonce.objects.count()) == (0, 0)
