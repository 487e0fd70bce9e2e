from datetime import datetime

from django.conf import settings


def is_within_launch_gift(instant: datetime) -> bool:
    """Tell whether the gift applies at `instant`. The setting names its last whole second."""
    ends_at: datetime = settings.LAUNCH_GIFT_ENDS_AT
    return instant.replace(microsecond=0) <= ends_at
