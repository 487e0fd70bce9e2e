"""Events of an account that other apps react to. Each is sent inside the change's transaction."""

from django.dispatch import Signal

# Arguments: user.
display_name_changed = Signal()

# Arguments: user_id, session_id.
session_revoked = Signal()
