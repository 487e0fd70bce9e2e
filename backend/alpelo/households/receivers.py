from typing import Any

from django.dispatch import receiver

from alpelo.accounts.models import User
from alpelo.accounts.signals import display_name_changed
from alpelo.households.services import copy_display_name


@receiver(display_name_changed)
def handle_display_name_changed(user: User, **kwargs: Any) -> None:
    copy_display_name(user=user)
