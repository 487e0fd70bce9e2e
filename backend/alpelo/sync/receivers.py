from typing import Any
from uuid import UUID

from django.dispatch import receiver

from alpelo.accounts.signals import session_revoked
from alpelo.sync.publishing import publish_access_change


@receiver(session_revoked)
def handle_session_revoked(user_id: UUID, **kwargs: Any) -> None:
    publish_access_change(user_id=user_id)
