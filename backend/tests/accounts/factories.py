import uuid
from typing import Any

from django.conf import settings
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.accounts.sessions import create_session


def create_user(**fields: Any) -> User:
    """Create a user who has finished sign-up."""
    defaults = {
        "email": f"{uuid.uuid4().hex}@example.com",
        "display_name": "Camila",
        "accepted_policy_version": settings.POLICY_VERSION,
        "consented_at": timezone.now(),
    }
    return User.objects.create(**defaults | fields)


def create_client(user: User | None = None) -> APIClient:
    """Create a client that asks for English, with a new session of `user` if one is given."""
    client = APIClient(HTTP_ACCEPT_LANGUAGE="en")
    if user is not None:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_session(user=user).access_token}")
    return client
