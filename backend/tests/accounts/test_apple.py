from unittest.mock import ANY
from urllib.parse import urlencode

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    PublicFormat,
    load_pem_private_key,
)
from django.conf import settings
from django.test import Client
from pytest_django import DjangoCaptureOnCommitCallbacks

from alpelo.accounts.apple_client import exchange_authorization_code
from alpelo.accounts.models import Identity
from tests.accounts.factories import create_client
from tests.accounts.provider_server import APPLE_REFRESH_TOKEN, ProviderServer, build_sign_in_body


def test_signing_in_stores_the_token_that_deletion_revokes(
    provider_server: ProviderServer,
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
) -> None:
    body = build_sign_in_body("apple") | {"authorization_code": "apple-code"}

    with django_capture_on_commit_callbacks(execute=True):
        create_client().post("/auth/apple", body)

    assert provider_server.form_by_path["/token"] == {
        "client_id": settings.IOS_BUNDLE_ID,
        "client_secret": ANY,
        "grant_type": "authorization_code",
        "code": "apple-code",
    }
    assert Identity.objects.get().apple_refresh_token == APPLE_REFRESH_TOKEN


def test_a_web_code_is_exchanged_with_its_redirect_uri(provider_server: ProviderServer) -> None:
    exchange_authorization_code(client_id="co.alpelo.web", authorization_code="apple-code")

    redirect_uri = provider_server.form_by_path["/token"]["redirect_uri"]
    assert redirect_uri == "https://alpelo.example/auth/apple/callback"


def test_the_client_secret_is_an_es256_token_of_the_team(provider_server: ProviderServer) -> None:
    exchange_authorization_code(client_id="co.alpelo.web", authorization_code="apple-code")

    private_key = load_pem_private_key(settings.APPLE_SIGN_IN_PRIVATE_KEY.encode(), None)
    public_key = private_key.public_key().public_bytes(
        Encoding.PEM, PublicFormat.SubjectPublicKeyInfo
    )
    secret = jwt.decode_complete(
        provider_server.form_by_path["/token"]["client_secret"],
        jwt.Key.load(public_key, "ES256"),
        algorithms=["ES256"],
        audience="https://appleid.apple.com",
    )
    assert secret["header"]["kid"] == "KEY_ID"
    assert (secret["payload"]["iss"], secret["payload"]["sub"]) == ("TEAM_ID", "co.alpelo.web")


@pytest.mark.parametrize(
    ("form", "expected_query"),
    [
        ({"id_token": "t", "code": "c", "state": "s"}, "id_token=t&code=c&state=s"),
        ({"user": "A & B#Intent;", "other": "x"}, "user=A%20%26%20B%23Intent%3B"),
        ({"error": "user_cancelled_authorize"}, "error=user_cancelled_authorize"),
    ],
)
def test_the_callback_forwards_the_form_to_the_android_app(
    form: dict[str, str], expected_query: str
) -> None:
    response = Client(enforce_csrf_checks=True).post(
        "/auth/apple/callback", urlencode(form), content_type="application/x-www-form-urlencoded"
    )

    assert response.status_code == 303
    assert response["Location"] == (
        f"intent://auth/apple?{expected_query}#Intent;scheme=alpelo;package=co.alpelo.app;end"
    )
