from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.accounts.models import User
from alpelo.accounts.services import lock_user
from alpelo.core.errors import ApiError
from alpelo.core.link_tokens import generate_link_token, hash_link_token
from alpelo.households.models import Household, Membership, Role
from alpelo.households.reconciliation import reconcile_household
from alpelo.households.services import add_member, enforce_member_limit
from alpelo.invites import errors
from alpelo.invites.models import Invite, InviteStatus
from alpelo.sync.writes import HouseholdWrite, write_household

INVITE_LIFETIME = timedelta(days=7)
MAXIMUM_PENDING_INVITE_COUNT = 30
# For this long after its expiry, an old link still says why it no longer works.
EXPIRED_INVITE_RETENTION = timedelta(days=90)


def create_invite(
    *,
    write: HouseholdWrite,
    inviter: User,
    role: str,
    invitee_name: str = "",
    membership_ends_at: datetime | None = None,
) -> tuple[Invite, str]:
    """Return the new invite and its token, which is not stored."""
    enforce_member_limit(household=write.household)
    pending_count = Invite.objects.pending().filter(household=write.household).count()
    if pending_count >= MAXIMUM_PENDING_INVITE_COUNT:
        message = _("This household has too many pending invitations. Cancel one first.")
        raise ApiError(status=409, code="too_many_invites", message=message)
    token = generate_link_token()
    expires_at = timezone.now() + INVITE_LIFETIME
    invite = Invite.objects.create(
        household=write.household,
        token_hash=hash_link_token(token),
        role=role,
        invitee_name=invitee_name,
        membership_ends_at=membership_ends_at,
        created_by=inviter,
        expires_at=min(expires_at, membership_ends_at or expires_at),
    )
    return invite, token


def cancel_invite(*, invite: Invite) -> None:
    """Cancel `invite`, read under its household's lock. Repeating the call changes nothing."""
    if invite.status == InviteStatus.USED:
        message = _("Someone already joined with this invitation. You can remove them instead.")
        raise ApiError(status=409, code="invite_used", message=message)
    Invite.objects.pending().filter(id=invite.id).update(cancelled_at=timezone.now())


def cancel_invites_of_former_owners(*, write: HouseholdWrite) -> None:
    """Keep a removed or demoted owner from regaining access through their own invite."""
    user_ids = [
        record.user_id
        for record in write.changed_records
        if isinstance(record, Membership) and (record.deleted_at or record.role != Role.OWNER)
    ]
    if user_ids:
        invites = Invite.objects.pending().filter(household=write.household)
        invites.filter(created_by__in=user_ids).update(cancelled_at=timezone.now())


def preview_invite(*, token: str, user: User | None) -> Invite:
    """Return the invite without consuming it, or raise the refusal that accepting would get."""
    invite = _get_reconciled_invite(token)
    if user is not None and _find_membership(invite.household, user) is not None:
        raise errors.build_already_member_error(invite=invite)
    _require_acceptable(invite)
    return invite


def accept_invite(*, token: str, user: User) -> Membership:
    """Add `user` to the household. A repeat returns the same membership while it lasts."""
    household_id = _get_reconciled_invite(token).household_id
    with transaction.atomic():
        # The lock orders this with a change of display name and with account deletion.
        user = lock_user(user=user)
        with write_household(household_id=household_id, user=user) as write:
            invite = _get_invite(token)
            membership = _find_membership(write.household, user)
            if membership is not None:
                if invite.used_by_id != user.id:
                    raise errors.build_already_member_error(invite=invite)
                return membership
            _require_acceptable(invite)
            invite.used_by = user
            invite.save(update_fields=["used_by"])
            return add_member(
                write=write, user=user, role=Role(invite.role), ends_at=invite.membership_ends_at
            )


def delete_old_invites() -> None:
    Invite.objects.filter(expires_at__lt=timezone.now() - EXPIRED_INVITE_RETENTION).delete()


def _get_invite(token: str) -> Invite:
    invites = Invite.objects.select_related("household", "created_by")
    invite = invites.filter(token_hash=hash_link_token(token)).first()
    if invite is None:
        raise errors.build_not_found_error()
    return invite


def _get_reconciled_invite(token: str) -> Invite:
    """Apply the household's due expiry, which can lower its limit or cancel the invite."""
    invite = _get_invite(token)
    return _get_invite(token) if reconcile_household(household=invite.household) else invite


def _find_membership(household: Household, user: User) -> Membership | None:
    return Membership.objects.current().filter(household=household, user=user).first()


def _require_acceptable(invite: Invite) -> None:
    if invite.status != InviteStatus.PENDING:
        raise errors.build_status_error(status=invite.status)
    try:
        enforce_member_limit(household=invite.household)
    except ApiError as limit_error:
        # The default message is for owners, who can change the plan.
        limit_error.message = _(
            "This household is full. Ask the person who invited you to make room or upgrade the "
            "plan, then open the invitation again."
        )
        raise
