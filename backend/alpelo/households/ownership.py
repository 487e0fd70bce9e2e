"""What only `Household.owner` can do: transfer the household or delete it."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from alpelo.accounts.models import User
from alpelo.accounts.services import lock_user
from alpelo.core.errors import ApiError, NotAuthenticatedError, NotFoundError
from alpelo.households.access import write_as_member
from alpelo.households.models import Household, Membership, Role
from alpelo.households.reconciliation import reconcile_household
from alpelo.households.services import enforce_owned_household_limit
from alpelo.sync.publishing import publish_access_change


def transfer_household(*, member: Membership, user: User, membership_id: UUID) -> Household:
    """Make another member `Household.owner`. `user` stays in the household as an owner."""
    _require_primary_owner(member.household, user)
    candidates = Membership.objects.current().filter(household=member.household).exclude(user=user)
    new_owner = get_object_or_404(candidates, id=membership_id).user
    for owned_household in new_owner.owned_households.all():
        reconcile_household(household=owned_household)
    with transaction.atomic():
        try:
            lock_user(user=new_owner)
        except NotAuthenticatedError:
            # The deleted account is that of `new_owner`, so the caller's session stands.
            raise NotFoundError from None
        with write_as_member(member=member, user=user) as write:
            _require_primary_owner(write.household, user)
            membership = get_object_or_404(candidates, id=membership_id)
            _require_room_for_household(new_owner, write.household)
            membership.role = Role.OWNER
            membership.ends_at = None
            write.save(membership)
            write.household.owner = new_owner
            write.save(write.household)
    return write.household


def delete_household(*, member: Membership, user: User) -> None:
    """Delete every row of the household at once. Its stored files go after the commit."""
    with write_as_member(member=member, user=user) as write:
        _require_primary_owner(write.household, user)
        memberships = Membership.objects.filter(household=write.household, deleted_at__isnull=True)
        for user_id in memberships.values_list("user_id", flat=True):
            publish_access_change(user_id=user_id)
        write.household.delete()


def _require_primary_owner(household: Household, user: User) -> None:
    if household.owner_id != user.id:
        message = _("Only the primary owner of the household can do this.")
        raise ApiError(status=403, code="role_forbidden", message=message)


def _require_room_for_household(new_owner: User, household: Household) -> None:
    try:
        enforce_owned_household_limit(user=new_owner, added_plan=household.plan)
    except ApiError as limit_error:
        # The default message would read as a limit of the caller's plan.
        limit_error.message = _(
            "%(name)s already owns as many households as their plan allows. "
            "They need to transfer or delete one first."
        ) % {"name": new_owner.display_name}
        raise
