from django.db import transaction
from django.utils import timezone, translation

from alpelo.accounts.models import MAXIMUM_NAME_LENGTH, User
from alpelo.accounts.signals import display_name_changed
from alpelo.core.errors import NotAuthenticatedError


def get_or_create_user(*, email: str, display_name: str = "") -> User:
    """Return the account of `email`. A new one takes `display_name` and the active language."""
    defaults = {
        "display_name": display_name[:MAXIMUM_NAME_LENGTH],
        "language": translation.get_language(),
    }
    return User.objects.get_or_create(email=email, defaults=defaults)[0]


def lock_user(*, user: User) -> User:
    """Reload `user` under its row lock, which does not block inserts that refer to the user."""
    locked_user = User.objects.select_for_update(no_key=True).get(id=user.id)
    if locked_user.deleted_at is not None:
        raise NotAuthenticatedError
    return locked_user


@transaction.atomic
def update_profile(
    *,
    user: User,
    display_name: str | None = None,
    language: str | None = None,
    accepted_policy_version: str | None = None,
    is_weekly_summary_enabled: bool | None = None,
) -> User:
    """Change the given fields. Accepting a policy version again keeps the first timestamp."""
    user = lock_user(user=user)
    previous_display_name = user.display_name
    if display_name is not None:
        user.display_name = display_name
    if language is not None:
        user.language = language
    if is_weekly_summary_enabled is not None:
        user.is_weekly_summary_enabled = is_weekly_summary_enabled
    if accepted_policy_version and accepted_policy_version != user.accepted_policy_version:
        user.accepted_policy_version = accepted_policy_version
        user.consented_at = timezone.now()
    user.save()
    if user.display_name != previous_display_name:
        display_name_changed.send(User, user=user)
    return user
