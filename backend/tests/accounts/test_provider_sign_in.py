from collections import Counter
from datetime import timedelta
from typing import Any

import jwt
import pytest
import time_machine
from cryptography.hazmat.primitives.asymmetric import rsa
from django.utils import timezone

from alpelo.accounts.models import Identity, User
from dev.identity_provider import KEY_ID, get_signing_key, sign_claims
from tests.accounts.emails import get_different_code, request_code
from tests.accounts.factories import create_client, create_user
from tests.accounts.provider_server import (
    GMAIL_ADDRESS,
    ProviderServer,
    build_sign_in_body,
    start_sign_in,
)
from tests.concurrency import run_in_parallel

pytestmark = pytest.mark.usefixtures("provider_server")

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])

OTHER_ADDRESS = "camila@example.com"


def sign_in(provider: str, body: dict[str, str]) -> dict[str, Any]:
    return dict(create_client().post(f"/auth/{provider}", body).json())


def get_outcome(provider: str, body: dict[str, str]) -> str:
    return str(sign_in(provider, body).get("code", "signed_in"))


@for_each_provider
def test_the_first_sign_in_creates_an_account_without_consent(provider: str) -> None:
    user = sign_in(provider, build_sign_in_body(provider))["user"]

    assert (user["email"], user["has_consented"]) == (GMAIL_ADDRESS, False)


@for_each_provider
def test_a_trusted_email_links_to_its_account(provider: str) -> None:
    user = create_user(email=GMAIL_ADDRESS)

    body = build_sign_in_body(provider, email=GMAIL_ADDRESS.upper())

    assert sign_in(provider, body)["user"]["id"] == str(user.id)


@for_each_provider
def test_an_identity_keeps_its_account_when_its_email_changes(provider: str) -> None:
    first_user = sign_in(provider, build_sign_in_body(provider))["user"]
    create_user(email="andres@gmail.com")

    body = build_sign_in_body(provider, email="andres@gmail.com")

    assert sign_in(provider, body)["user"] == first_user


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "true", "email": OTHER_ADDRESS}),
        ("apple", {"aud": "co.alpelo.web"}),
        ("google", {"iss": "accounts.google.com"}),
        ("google", {"aud": "android-client"}),
        ("google", {"email": OTHER_ADDRESS, "hd": "example.com"}),
    ],
)
def test_documented_claim_variants_are_accepted(provider: str, claims: dict[str, Any]) -> None:
    assert get_outcome(provider, build_sign_in_body(provider, **claims)) == "signed_in"


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.example"},
        {"aud": "another-app"},
        {"aud": ""},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
def test_a_token_with_a_wrong_claim_is_refused(provider: str, claims: dict[str, Any]) -> None:
    assert get_outcome(provider, build_sign_in_body(provider, **claims)) == "identity_token_invalid"


@for_each_provider
@pytest.mark.parametrize(
    ("key", "algorithm", "key_id"),
    [
        pytest.param(rsa.generate_private_key(65537, 2048), "RS256", KEY_ID, id="wrong signature"),
        pytest.param(get_signing_key(), "RS256", "unknown", id="unknown key id"),
        pytest.param(get_signing_key(), "RS512", KEY_ID, id="RS512"),
        pytest.param("k" * 32, "HS256", KEY_ID, id="HS256"),
        pytest.param(None, "none", KEY_ID, id="unsigned"),
    ],
)
def test_a_wrongly_signed_token_is_refused(
    provider: str, key: Any, algorithm: str, key_id: str
) -> None:
    nonce, claims = start_sign_in(provider)
    signing_key = jwt.Key.load(key, algorithm) if key else ""
    token = jwt.encode(claims, signing_key, algorithm=algorithm, headers={"kid": key_id})

    outcome = get_outcome(provider, {"nonce": nonce, "identity_token": token})

    assert outcome == "identity_token_invalid"


def test_a_token_of_the_other_provider_is_refused() -> None:
    assert get_outcome("apple", build_sign_in_body("google")) == "identity_token_invalid"


def test_a_token_is_useless_without_the_nonce_behind_its_hash() -> None:
    _, claims = start_sign_in("apple")

    body = {"nonce": claims["nonce"], "identity_token": sign_claims(claims)}

    assert get_outcome("apple", body) == "identity_token_invalid"


def test_an_expired_nonce_is_refused() -> None:
    body = build_sign_in_body("google", exp=timezone.now() + timedelta(hours=1))

    with time_machine.travel(timezone.now() + timedelta(minutes=30)):
        assert get_outcome("google", body) == "identity_token_invalid"


@pytest.mark.django_db(transaction=True)
def test_a_nonce_sent_in_parallel_signs_in_once() -> None:
    body = build_sign_in_body("google")

    outcomes = run_in_parallel([lambda: get_outcome("google", body)] * 4)

    assert Counter(outcomes) == {"signed_in": 1, "identity_token_invalid": 3}


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {"email_verified": False}),
        ("google", {"email_verified": True}),
        ("google", {"email_verified": False, "hd": "example.com"}),
    ],
)
def test_an_untrusted_email_needs_a_code(provider: str, claims: dict[str, Any]) -> None:
    create_user(email=OTHER_ADDRESS)

    error = sign_in(provider, build_sign_in_body(provider, email=OTHER_ADDRESS, **claims))

    assert (error["code"], error["details"]) == ("email_code_required", {"email": OTHER_ADDRESS})
    assert not Identity.objects.exists()


def test_an_untrusted_email_creates_no_account() -> None:
    sign_in("google", build_sign_in_body("google", email=OTHER_ADDRESS))

    assert not User.objects.exists()


def test_the_emailed_code_links_an_untrusted_email() -> None:
    user = create_user(email=OTHER_ADDRESS)
    body = build_sign_in_body("google", email=OTHER_ADDRESS)
    code = request_code(create_client(), OTHER_ADDRESS)

    outcomes = [
        get_outcome("google", body | {"email_code": email_code})
        for email_code in (get_different_code(code), code)
    ]

    assert outcomes == ["code_invalid", "signed_in"]
    assert Identity.objects.get().user == user


@for_each_provider
def test_a_new_identity_needs_an_email(provider: str) -> None:
    assert get_outcome(provider, build_sign_in_body(provider, email=None)) == "email_missing"


def test_a_new_account_takes_the_name_from_apple() -> None:
    body = build_sign_in_body("apple") | {"display_name": "Camila"}

    assert sign_in("apple", body)["user"]["display_name"] == "Camila"


def test_a_provider_name_does_not_replace_a_chosen_one() -> None:
    create_user(email=GMAIL_ADDRESS, display_name="Cami")

    body = build_sign_in_body("google", given_name="Camila")

    assert sign_in("google", body)["user"]["display_name"] == "Cami"


def test_an_unavailable_key_set_is_reported(provider_server: ProviderServer) -> None:
    provider_server.response_status = 503

    assert get_outcome("google", build_sign_in_body("google")) == "provider_unavailable"
