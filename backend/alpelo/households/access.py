"""Resolves what a user can do in a household. Every route about a household starts here."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any
from uuid import UUID

from django.db.models import QuerySet, Subquery
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils.translation import gettext as _

from alpelo.accounts.models import User
from alpelo.core.errors import ApiError
from alpelo.households.models import Household, Membership, Role
from alpelo.households.reconciliation import reconcile_household
from alpelo.sync.writes import HouseholdWrite, write_household

ROLE_RANKS = {Role.VIEWER.value: 0, Role.RECORDER.value: 1, Role.OWNER.value: 2}

PERMANENT_MEMBER_HOUSEHOLD_SQL = f"""
    SELECT * FROM {Household._meta.db_table} household WHERE id = %s AND EXISTS (
        SELECT FROM {Membership._meta.db_table}
        WHERE household_id = household.id AND user_id = %s
        AND deleted_at IS NULL AND ends_at IS NULL
    )
"""


def get_household_ids(*, user: User) -> list[UUID]:
    memberships = Membership.objects.current().filter(user=user).order_by("joined_at")
    return list(memberships.values_list("household_id", flat=True))


def get_membership(*, user: User, household_id: UUID | QuerySet[Any, Any]) -> Membership:
    """Return the user's membership with its household in one query, or raise 404.

    `household_id` can be a queryset of one id. Any expiry that is due is applied first, so call
    this outside the household's lock.
    """
    household = household_id if isinstance(household_id, UUID) else Subquery(household_id)
    memberships = Membership.objects.current().select_related("household")
    member = get_object_or_404(memberships, user=user, household_id=household)
    if reconcile_household(household=member.household):
        member.household.refresh_from_db()
    return member


def get_readable_household(*, user: User, household_id: UUID) -> Household:
    """Return the household of `get_membership`, faster for a member without an end date.

    Building that function's query takes most of a `GET /sync` that finds no change.
    """
    for household in Household.objects.raw(PERMANENT_MEMBER_HOUSEHOLD_SQL, [household_id, user.id]):
        if not reconcile_household(household=household):
            return household
    return get_membership(user=user, household_id=household_id).household


def require_role(*, member: Membership, role: Role) -> None:
    """Raise 403 `role_forbidden` unless `member` has `role` or a higher one."""
    if ROLE_RANKS[member.role] >= ROLE_RANKS[role]:
        return
    message = (
        _("Only an owner of the household can do this.")
        if role == Role.OWNER
        else _("Your role lets you read the records but not change them.")
    )
    raise ApiError(status=403, code="role_forbidden", message=message)


@contextmanager
def write_as_member(*, member: Membership, user: User) -> Iterator[HouseholdWrite]:
    """Lock the household of `member`, and update `member` if it changed during the wait."""
    known_version = member.household.sync_version
    with write_household(household_id=member.household_id, user=user) as write:
        if write.household.type_versions.get(Membership.record_type, 0) > known_version:
            try:
                member.refresh_from_db(from_queryset=Membership.objects.current())
            except Membership.DoesNotExist:
                raise Http404 from None
        yield write
