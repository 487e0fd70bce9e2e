from datetime import datetime
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.accounts.models import User
from alpelo.accounts.services import lock_user
from alpelo.catalog.limits import enforce_limit
from alpelo.catalog.plans import Limit, Plan, get_limit
from alpelo.core.errors import ApiError
from alpelo.households.models import Household, Membership, Role
from alpelo.households.reconciliation import reconcile_household
from alpelo.sync.errors import build_id_conflict_error
from alpelo.sync.writes import HouseholdWrite, write_household


def create_household(*, user: User, household_id: UUID, fields: dict[str, Any]) -> Household:
    """Create a household that `user` owns. Repeating `household_id` returns the same one."""
    for owned_household in user.owned_households.all():
        reconcile_household(household=owned_household)
    with transaction.atomic():
        lock_user(user=user)
        existing_household = Household.objects.filter(id=household_id).first()
        if existing_household is not None:
            if existing_household.owner_id != user.id:
                raise build_id_conflict_error()
            return existing_household
        enforce_owned_household_limit(user=user)
        Household.objects.create(id=household_id, owner=user, created_by=user, **fields)
        with write_household(household_id=household_id, user=user) as write:
            write.save(write.household)
            add_member(write=write, user=user, role=Role.OWNER)
        return write.household


def enforce_owned_household_limit(*, user: User, added_plan: str = Plan.FREE) -> None:
    """Raise if `user` cannot own one more household, on `added_plan`. Hold `lock_user` first."""
    plans = [*user.owned_households.values_list("plan", flat=True), added_plan]
    best_plan = max(plans, key=lambda plan: get_limit(plan=plan, limit=Limit.OWNED_HOUSEHOLDS))
    enforce_limit(plan=best_plan, limit=Limit.OWNED_HOUSEHOLDS, requested=len(plans))


def enforce_member_limit(*, household: Household) -> None:
    """Raise if `household` has no room for one more member."""
    member_count = Membership.objects.current().filter(household=household).count()
    enforce_limit(plan=household.plan, limit=Limit.MEMBERS, requested=member_count + 1)


def add_member(
    *, write: HouseholdWrite, user: User, role: Role, ends_at: datetime | None = None
) -> Membership:
    """Add `user`, who is not a current member. A former member gets the same row back."""
    enforce_member_limit(household=write.household)
    membership = Membership.objects.filter(household=write.household, user=user).first()
    if membership is None:
        membership = Membership(household=write.household, user=user)
    membership.display_name = user.display_name
    membership.role = role
    membership.joined_at = timezone.now()
    membership.ends_at = ends_at
    membership.deleted_at = None
    write.save(membership)
    return membership


def protect_primary_owner(*, household: Household, membership: Membership) -> None:
    """Raise if `membership` is that of `Household.owner`, who must stay an owner for good."""
    if membership.user_id == household.owner_id:
        raise ApiError(
            status=409,
            code="ownership_transfer_required",
            message=_("Transfer the household to another person first."),
        )


def copy_display_name(*, user: User) -> None:
    """Update the name in the user's memberships, from which the other phones read it."""
    outdated = user.memberships.exclude(display_name=user.display_name)
    # A fixed order keeps two transactions that lock several households from deadlocking.
    for household_id in outdated.order_by("household_id").values_list("household_id", flat=True):
        with write_household(household_id=household_id, user=user) as write:
            for membership in outdated.filter(household_id=household_id):
                membership.display_name = user.display_name
                write.save(membership)
