"""Sessions and their tokens."""

from dataclasses import dataclass
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from alpelo.accounts.models import Session, User
from alpelo.accounts.signals import session_revoked
from alpelo.core.errors import ApiError, NotAuthenticatedError

SESSION_ID_CLAIM = "sid"
USER_ID_CLAIM = "sub"


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    user: User


def create_session(*, user: User) -> SessionTokens:
    return _issue_tokens(Session.objects.create(user=user))


def find_session(*, access_token: str) -> Session | None:
    """Return the token's session and its user in one query; None if invalid, expired or revoked."""
    return _find_token_session(AccessToken, access_token)


def refresh_session(*, refresh_token: str) -> SessionTokens:
    """Issue new tokens. `refresh_token` stays valid, so a lost response signs nobody out."""
    session = _find_token_session(RefreshToken, refresh_token)
    if session is None:
        raise _build_refresh_error(refresh_token)
    Session.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return _issue_tokens(session)


@transaction.atomic
def revoke_session(*, session: Session) -> None:
    Session.objects.filter(id=session.id).delete()
    session_revoked.send(Session, user_id=session.user_id, session_id=session.id)


def _issue_tokens(session: Session) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    refresh_token[USER_ID_CLAIM] = str(session.user_id)
    return SessionTokens(str(refresh_token.access_token), str(refresh_token), session.user)


def _build_refresh_error(refresh_token: str) -> ApiError:
    """A phone keeps its data when a session ends, so it must be told when the account is gone."""
    user_id = _read_claim(RefreshToken, refresh_token, USER_ID_CLAIM)
    if User.objects.filter(id=user_id, deleted_at__isnull=False).exists():
        return ApiError(status=401, code="account_deleted", message=_("This account was deleted."))
    return NotAuthenticatedError()


def _find_token_session(token_class: type[Token], encoded_token: str) -> Session | None:
    session_id = _read_claim(token_class, encoded_token, SESSION_ID_CLAIM)
    try:
        return Session.objects.select_related("user").get(id=session_id) if session_id else None
    except Session.DoesNotExist:
        return None


def _read_claim(token_class: type[Token], encoded_token: str, claim: str) -> Any:
    """Return None if the token is invalid or expired."""
    try:
        # simplejwt annotates the encoded token as Token, although it takes a string.
        return token_class(encoded_token).get(claim)  # type: ignore[arg-type]
    except TokenError:
        return None
