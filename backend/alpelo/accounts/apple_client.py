"""The Sign in with Apple REST API."""

from datetime import timedelta

import httpx
import jwt
from django.conf import settings
from django.urls import reverse
from django.utils import timezone

from alpelo.accounts.identity_tokens import APPLE_ISSUER


def exchange_authorization_code(*, client_id: str, authorization_code: str) -> str:
    """Return Apple's refresh token for `authorization_code`."""
    form = {"grant_type": "authorization_code", "code": authorization_code}
    if client_id == settings.APPLE_SERVICES_ID:
        form["redirect_uri"] = settings.PUBLIC_URL + reverse("apple_callback")
    return str(_post_form("token", client_id, form).json()["refresh_token"])


def revoke_refresh_token(*, client_id: str, refresh_token: str) -> None:
    _post_form("revoke", client_id, {"token": refresh_token, "token_type_hint": "refresh_token"})


def _post_form(endpoint: str, client_id: str, form: dict[str, str]) -> httpx.Response:
    credentials = {"client_id": client_id, "client_secret": _create_client_secret(client_id)}
    url = f"{settings.APPLE_AUTH_URL}/{endpoint}"
    return httpx.post(url, data=credentials | form, timeout=10).raise_for_status()


def _create_client_secret(client_id: str) -> str:
    now = timezone.now()
    return jwt.encode(
        {
            "iss": settings.APPLE_TEAM_ID,
            "sub": client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + timedelta(minutes=5),
        },
        jwt.Key.load(settings.APPLE_SIGN_IN_PRIVATE_KEY, "ES256"),
        algorithm="ES256",
        headers={"kid": settings.APPLE_SIGN_IN_KEY_ID},
    )
