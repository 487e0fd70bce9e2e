"""Sign-in with Apple or Google.

The provider receives only the nonce's hash and this server requires the nonce itself, so an
identity token intercepted on its way back to the app cannot be exchanged for a session.
"""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.accounts.email_sign_in import consume_sign_in_code
from alpelo.accounts.identity_tokens import (
    IdentityClaims,
    InvalidIdentityTokenError,
    verify_apple_token,
    verify_google_token,
)
from alpelo.accounts.models import Identity, SignInNonce
from alpelo.accounts.services import get_or_create_user
from alpelo.accounts.sessions import SessionTokens, create_session
from alpelo.accounts.tasks import store_apple_refresh_token
from alpelo.core.errors import ApiError
from alpelo.core.rate_limits import consume_rate_limit

NONCE_LIFETIME = timedelta(minutes=30)


@dataclass(frozen=True)
class IssuedNonce:
    nonce: str
    nonce_hash: str


def create_nonce(*, client_address: str) -> IssuedNonce:
    consume_rate_limit(scope="nonce_per_client", subject=client_address)
    nonce = secrets.token_urlsafe(32)
    stored_nonce = SignInNonce.objects.create(
        nonce_hash=_hash_nonce(nonce), expires_at=timezone.now() + NONCE_LIFETIME
    )
    return IssuedNonce(nonce, stored_nonce.nonce_hash)


def sign_in_with_apple(
    *,
    identity_token: str,
    nonce: str,
    email_code: str = "",
    authorization_code: str = "",
    display_name: str = "",
) -> SessionTokens:
    claims = verify_apple_token(identity_token=identity_token, display_name=display_name)
    identity = _resolve_identity(claims, nonce, email_code)
    if authorization_code:
        transaction.on_commit(
            lambda: store_apple_refresh_token.delay(
                identity.id, claims.client_id, authorization_code
            ),
            robust=True,
        )
    return create_session(user=identity.user)


def sign_in_with_google(*, identity_token: str, nonce: str, email_code: str = "") -> SessionTokens:
    claims = verify_google_token(identity_token=identity_token)
    return create_session(user=_resolve_identity(claims, nonce, email_code).user)


def _resolve_identity(claims: IdentityClaims, nonce: str, email_code: str) -> Identity:
    """Use up `nonce` and return the identity, linking a new one to the account of its email."""
    if claims.nonce_hash != _hash_nonce(nonce) or not _filter_live_nonce(claims).exists():
        raise InvalidIdentityTokenError
    identity = Identity.objects.filter(provider=claims.provider, subject=claims.subject).first()
    if identity is None:
        _require_email_ownership(claims, email_code)
    deleted_count, _deleted_by_model = _filter_live_nonce(claims).delete()
    if deleted_count == 0:
        raise InvalidIdentityTokenError
    return identity or _create_identity(claims)


def _require_email_ownership(claims: IdentityClaims, email_code: str) -> None:
    """New accounts need the proof too, or the address's real owner would later sign in to them."""
    if not claims.email:
        raise ApiError(
            status=400,
            code="email_missing",
            message=_("That account shared no email address. Sign in with your email instead."),
        )
    if claims.is_email_trusted:
        return
    if not email_code:
        raise ApiError(
            status=409,
            code="email_code_required",
            message=_("Confirm your email address with a code to continue."),
            details={"email": claims.email},
        )
    consume_sign_in_code(email=claims.email, code=email_code)


def _create_identity(claims: IdentityClaims) -> Identity:
    user = get_or_create_user(email=claims.email, display_name=claims.display_name)
    return Identity.objects.get_or_create(
        provider=claims.provider, subject=claims.subject, defaults={"user": user}
    )[0]


def _filter_live_nonce(claims: IdentityClaims) -> QuerySet[SignInNonce]:
    return SignInNonce.objects.filter(nonce_hash=claims.nonce_hash, expires_at__gt=timezone.now())


def _hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()
