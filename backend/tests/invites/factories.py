from datetime import datetime
from typing import Any

from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.households.models import Household, Role
from alpelo.invites.models import Invite
from alpelo.invites.services import create_invite
from alpelo.sync.writes import write_household


def create_invite_with_token(
    household: Household,
    *,
    role: Role = Role.RECORDER,
    inviter: User | None = None,
    membership_ends_at: datetime | None = None,
) -> tuple[Invite, str]:
    with write_household(household_id=household.id) as write:
        return create_invite(
            write=write,
            inviter=inviter or household.owner,
            role=role,
            membership_ends_at=membership_ends_at,
        )


def post_acceptance(client: APIClient, token: str) -> Any:
    return client.post("/invites/accept", {"token": token})
