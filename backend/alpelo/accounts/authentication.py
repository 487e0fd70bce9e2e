from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from alpelo.accounts.models import Session, User
from alpelo.accounts.sessions import find_session
from alpelo.core.errors import NotAuthenticatedError


class BearerAuthentication(BaseAuthentication):
    """Sets `request.user` and, as `request.auth`, the Session."""

    def authenticate(self, request: Request) -> tuple[User, Session] | None:
        scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        session = find_session(access_token=access_token)
        return (session.user, session) if session else None

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


# drf-spectacular registers an extension in an untyped __init_subclass__.
class BearerAuthenticationScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = BearerAuthentication
    name = "bearerAuth"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_session(request: Request) -> Session:
    if not isinstance(request.auth, Session):
        raise NotAuthenticatedError
    return request.auth


def get_user(request: Request) -> User:
    """Return `request.user`, typed as a signed-in User."""
    return get_session(request).user
