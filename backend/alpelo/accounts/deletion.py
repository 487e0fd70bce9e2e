from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.accounts.models import Identity, SignInCode, User
from alpelo.accounts.services import lock_user
from alpelo.accounts.sessions import revoke_session
from alpelo.accounts.tasks import revoke_apple_authorization
from alpelo.core.errors import ApiError
from alpelo.feedback.models import Feedback
from alpelo.invites.models import Invite
from alpelo.sync.writes import write_household


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Erase the personal data of `user`. What they logged in other people's households stays."""
    user = lock_user(user=user)
    if user.owned_households.exists():
        raise ApiError(
            status=409,
            code="ownership_transfer_required",
            message=_("Transfer or delete the households you own before deleting your account."),
        )
    for session in user.sessions.all():
        revoke_session(session=session)
    _erase_memberships(user)
    for identity in user.identities.exclude(apple_refresh_token=""):
        _queue_apple_revocation(identity)
    user.identities.all().delete()
    Feedback.objects.filter(user=user).delete()
    Invite.objects.filter(used_by=user).update(invitee_name="")
    SignInCode.objects.filter(email=user.email).delete()
    _anonymize_user(user)


def _erase_memberships(user: User) -> None:
    """Ended memberships lose the name too, since the phones credit old records from them."""
    # A fixed order keeps two transactions that lock several households from deadlocking.
    household_ids = user.memberships.order_by("household_id").values_list("household_id", flat=True)
    for household_id in household_ids:
        with write_household(household_id=household_id, user=user) as write:
            for membership in user.memberships.filter(household_id=household_id):
                membership.display_name = ""
                write.delete(membership)


def _queue_apple_revocation(identity: Identity) -> None:
    """The deletion stands even if Redis or Apple fails."""
    transaction.on_commit(
        lambda: revoke_apple_authorization.delay(
            identity.apple_client_id, identity.apple_refresh_token
        ),
        robust=True,
    )


def _anonymize_user(user: User) -> None:
    user.email = f"{user.id}@deleted.invalid"
    user.display_name = ""
    user.accepted_policy_version = ""
    user.consented_at = None
    user.is_weekly_summary_enabled = False
    user.deleted_at = timezone.now()
    user.save()
