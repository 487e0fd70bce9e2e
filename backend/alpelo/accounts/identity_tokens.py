"""Verification of the identity tokens that Apple and Google issue."""

import logging
from dataclasses import dataclass
from functools import cache
from typing import Any

import jwt
from django.conf import settings
from django.utils.translation import gettext as _

from alpelo.accounts.models import Provider
from alpelo.core.errors import ApiError

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
CLOCK_SKEW_SECONDS = 30


@dataclass(frozen=True)
class IdentityClaims:
    provider: Provider
    subject: str
    client_id: str
    nonce_hash: str
    email: str
    # True when the provider proves that the user controls `email` today.
    is_email_trusted: bool
    display_name: str


class InvalidIdentityTokenError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            status=400,
            code="identity_token_invalid",
            message=_("We could not confirm who you are. Try signing in again."),
        )


def verify_apple_token(*, identity_token: str, display_name: str) -> IdentityClaims:
    """Apple sends `display_name` outside the token, and only on the first sign-in."""
    payload = _decode_token(
        identity_token,
        jwks_url=settings.APPLE_JWKS_URL,
        issuers=[APPLE_ISSUER],
        audiences=[settings.IOS_BUNDLE_ID, settings.APPLE_SERVICES_ID],
    )
    return IdentityClaims(
        provider=Provider.APPLE,
        subject=payload["sub"],
        client_id=payload["aud"],
        nonce_hash=payload["nonce"],
        email=payload.get("email", "").lower(),
        is_email_trusted=payload.get("email_verified") in (True, "true"),
        display_name=display_name,
    )


def verify_google_token(*, identity_token: str) -> IdentityClaims:
    """Google is authoritative only for Gmail and for verified Workspace (`hd`) addresses."""
    payload = _decode_token(
        identity_token,
        jwks_url=settings.GOOGLE_JWKS_URL,
        issuers=GOOGLE_ISSUERS,
        audiences=settings.GOOGLE_CLIENT_IDS,
    )
    email = payload.get("email", "").lower()
    is_hosted_by_google = email.endswith("@gmail.com") or "hd" in payload
    return IdentityClaims(
        provider=Provider.GOOGLE,
        subject=payload["sub"],
        client_id=payload["aud"],
        nonce_hash=payload["nonce"],
        email=email,
        is_email_trusted=is_hosted_by_google and payload.get("email_verified") is True,
        display_name=payload.get("given_name", ""),
    )


@cache
def _get_jwks_client(jwks_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(jwks_url, timeout=5)


def _decode_token(
    identity_token: str, *, jwks_url: str, issuers: list[str], audiences: list[str]
) -> dict[str, Any]:
    try:
        return jwt.decode(
            identity_token,
            _get_jwks_client(jwks_url).get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            issuer=issuers,
            audience=audiences,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "iss", "aud", "sub", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        logger.exception("Could not fetch the key set at %s", jwks_url)
        raise ApiError(
            status=503,
            code="provider_unavailable",
            message=_("That sign-in service is not answering. Try again or use your email."),
        ) from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError from error
