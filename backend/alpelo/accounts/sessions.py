"""Sessions and their tokens."""

from dataclasses import dataclass

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from alpelo.accounts.models import Session, User
from alpelo.accounts.signals import session_revoked
from alpelo.core.errors import NotAuthenticatedError

SESSION_ID_CLAIM = "sid"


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
        raise NotAuthenticatedError
    Session.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return _issue_tokens(session)


@transaction.atomic
def revoke_session(*, session: Session) -> None:
    Session.objects.filter(id=session.id).delete()
    session_revoked.send(Session, user_id=session.user_id, session_id=session.id)


def _issue_tokens(session: Session) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return SessionTokens(str(refresh_token.access_token), str(refresh_token), session.user)


def _find_token_session(token_class: type[Token], encoded_token: str) -> Session | None:
    try:
        # simplejwt annotates the encoded token as Token, although it takes a string.
        token = token_class(encoded_token)  # type: ignore[arg-type]
        return Session.objects.select_related("user").get(id=token[SESSION_ID_CLAIM])
    except (TokenError, Session.DoesNotExist):
        return None
