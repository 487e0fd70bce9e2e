from datetime import UTC, datetime, timedelta
from typing import Any

import pytest
from django.utils import timezone
from rest_framework.test import APIClient
from time_machine import TimeMachineFixture

from alpelo.catalog.plans import Plan
from alpelo.households.models import Household, Role
from alpelo.invites.models import Invite, InviteStatus
from alpelo.invites.services import MAXIMUM_PENDING_INVITE_COUNT
from alpelo.invites.tasks import purge_invites
from tests.accounts.factories import create_client, create_user
from tests.factories import create_member_client, create_membership, update_household
from tests.invites.factories import create_invite_with_token, post_acceptance

NOW = datetime(2030, 1, 10, 15, tzinfo=UTC)


def post_invite(client: APIClient, household: Household, **fields: Any) -> Any:
    return client.post("/invites", {"household_id": household.id, "role": "recorder", **fields})


def test_created_invite_lasts_seven_days(
    household: Household, time_machine: TimeMachineFixture
) -> None:
    time_machine.move_to(NOW, tick=False)

    response = post_invite(create_client(household.owner), household, invitee_name=" Abuela ")

    assert response.status_code == 201
    assert response.json()["invite"] == {
        "id": str(Invite.objects.get().id),
        "household_id": str(household.id),
        "role": "recorder",
        "invitee_name": "Abuela",
        "membership_ends_at": None,
        "status": "pending",
        "expires_at": "2030-01-17T15:00:00Z",
        "created_by": str(household.owner_id),
        "used_by": None,
    }


def test_created_url_opens_the_landing_page(user_client: APIClient, household: Household) -> None:
    url = post_invite(user_client, household).json()["url"]

    assert create_client().get(url).status_code == 200


def test_token_is_not_stored(user_client: APIClient, household: Household) -> None:
    token = post_invite(user_client, household).json()["url"].rsplit("/", 1)[1]

    assert token not in str(Invite.objects.values().get())


def test_invite_expires_no_later_than_its_membership(household: Household) -> None:
    ends_at = timezone.now() + timedelta(days=2)

    invite, _ = create_invite_with_token(household, membership_ends_at=ends_at)

    assert invite.expires_at == ends_at


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("membership_ends_at", "2020-01-01T00:00:00Z"),
        ("role", "admin"),
        ("invitee_name", "a" * 121),
    ],
)
def test_invalid_field_is_named(
    user_client: APIClient, household: Household, field: str, value: str
) -> None:
    response = post_invite(user_client, household, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_full_household_cannot_invite(user_client: APIClient, household: Household) -> None:
    create_membership(household)

    response = post_invite(user_client, household)

    assert response.status_code == 403
    assert response.json()["details"] == {
        "limit_name": "members",
        "limit": 2,
        "required_plan": "standard",
    }


def test_pending_invites_are_limited(user_client: APIClient, household: Household) -> None:
    for _ in range(MAXIMUM_PENDING_INVITE_COUNT):
        create_invite_with_token(household)

    assert post_invite(user_client, household).json()["code"] == "too_many_invites"


@pytest.mark.parametrize(("role", "expected"), [("recorder", 403), ("viewer", 403), (None, 404)])
def test_only_owners_manage_invites(household: Household, role: Role | None, expected: int) -> None:
    invite, _ = create_invite_with_token(household)
    client = create_member_client(household, role) if role else create_client(create_user())

    responses = [
        post_invite(client, household),
        client.get(f"/invites?household_id={household.id}"),
        client.get(f"/invites/{invite.id}"),
        client.delete(f"/invites/{invite.id}"),
    ]

    assert [response.status_code for response in responses] == [expected] * 4


def test_list_has_only_pending_invites(user_client: APIClient, household: Household) -> None:
    pending, cancelled, expired, used = [create_invite_with_token(household) for _ in range(4)]
    user_client.delete(f"/invites/{cancelled[0].id}")
    Invite.objects.filter(id=expired[0].id).update(expires_at=timezone.now())
    post_acceptance(create_client(create_user()), used[1])

    response = user_client.get(f"/invites?household_id={household.id}")

    assert [item["id"] for item in response.json()] == [str(pending[0].id)]


def test_used_invite_names_its_user(user_client: APIClient, household: Household) -> None:
    invite, token = create_invite_with_token(household)
    invitee = create_user()
    post_acceptance(create_client(invitee), token)

    body = user_client.get(f"/invites/{invite.id}").json()

    assert (body["status"], body["used_by"]) == ("used", str(invitee.id))


def test_cancelling_twice_succeeds(user_client: APIClient, household: Household) -> None:
    invite, _ = create_invite_with_token(household)

    statuses = [user_client.delete(f"/invites/{invite.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]


def test_used_invite_cannot_be_cancelled(user_client: APIClient, household: Household) -> None:
    invite, token = create_invite_with_token(household)
    post_acceptance(create_client(create_user()), token)

    response = user_client.delete(f"/invites/{invite.id}")

    assert (response.status_code, response.json()["code"]) == (409, "invite_used")


@pytest.mark.parametrize(("method", "body"), [("delete", None), ("patch", {"role": "viewer"})])
def test_losing_the_owner_role_cancels_only_that_owners_invites(
    user_client: APIClient, household: Household, method: str, body: dict[str, str] | None
) -> None:
    update_household(household, plan=Plan.STANDARD)
    second_owner = create_membership(household, role=Role.OWNER)
    create_invite_with_token(household, inviter=second_owner.user)
    create_invite_with_token(household)

    getattr(user_client, method)(f"/memberships/{second_owner.id}", body)

    assert {invite.created_by: invite.status for invite in Invite.objects.all()} == {
        second_owner.user: InviteStatus.CANCELLED,
        household.owner: InviteStatus.PENDING,
    }


def test_purge_keeps_recently_expired_invites(household: Household) -> None:
    old_invite, _ = create_invite_with_token(household)
    recent_invite, _ = create_invite_with_token(household)
    Invite.objects.update(expires_at=timezone.now() - timedelta(days=89))
    Invite.objects.filter(id=old_invite.id).update(expires_at=timezone.now() - timedelta(days=91))

    purge_invites()

    assert list(Invite.objects.all()) == [recent_invite]
