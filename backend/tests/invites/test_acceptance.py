from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone
from rest_framework.test import APIClient
from time_machine import TimeMachineFixture

from alpelo.catalog.plans import Plan
from alpelo.households.models import Household, Membership, Role
from alpelo.invites.models import Invite
from tests.accounts.factories import create_client, create_user
from tests.concurrency import run_in_parallel
from tests.factories import create_household, create_membership
from tests.invites.factories import create_invite_with_token, post_acceptance

each_token_route = pytest.mark.parametrize("path", ["/invites/preview", "/invites/accept"])


@pytest.fixture
def invitee_client(db: None) -> APIClient:
    return create_client(create_user(display_name="Andrés"))


def post_token(client: APIClient, path: str, token: str) -> tuple[int, str]:
    response = client.post(path, {"token": token})
    return response.status_code, response.json()["code"]


def test_preview_describes_the_invite(household: Household, invitee_client: APIClient) -> None:
    _, token = create_invite_with_token(household, role=Role.VIEWER)

    assert invitee_client.post("/invites/preview", {"token": token}).json() == {
        "household_name": "Casa Rincón",
        "inviter_name": household.owner.display_name,
        "role": "viewer",
        "membership_ends_at": None,
    }


def test_acceptance_gives_the_invites_role_and_end_date(
    household: Household, invitee_client: APIClient
) -> None:
    ends_at = timezone.now() + timedelta(days=10)
    _, token = create_invite_with_token(household, role=Role.VIEWER, membership_ends_at=ends_at)

    membership = Membership.objects.get(id=post_acceptance(invitee_client, token).json()["id"])

    assert (membership.household, membership.role, membership.ends_at) == (
        household,
        Role.VIEWER,
        ends_at,
    )


def test_link_fetched_twice_by_a_preview_is_still_accepted(
    household: Household, anonymous_client: APIClient, invitee_client: APIClient
) -> None:
    _, token = create_invite_with_token(household)
    for _ in range(2):
        anonymous_client.get(f"/invite/{token}")
        invitee_client.post("/invites/preview", {"token": token})

    assert post_acceptance(invitee_client, token).status_code == 200


def test_token_case_is_ignored(household: Household, invitee_client: APIClient) -> None:
    _, token = create_invite_with_token(household)

    assert post_acceptance(invitee_client, token.upper()).status_code == 200


def test_repeated_acceptance_returns_the_same_membership(
    household: Household, invitee_client: APIClient
) -> None:
    _, token = create_invite_with_token(household)

    first_response = post_acceptance(invitee_client, token)

    assert post_acceptance(invitee_client, token).json() == first_response.json()


def test_removed_member_cannot_reuse_their_invite(
    household: Household, user_client: APIClient, invitee_client: APIClient
) -> None:
    _, token = create_invite_with_token(household)
    user_client.delete(f"/memberships/{post_acceptance(invitee_client, token).json()['id']}")

    assert post_token(invitee_client, "/invites/accept", token) == (410, "invite_used")


@each_token_route
def test_unknown_token_is_not_found(invitee_client: APIClient, path: str) -> None:
    assert post_token(invitee_client, path, "ñ" * 32) == (404, "invite_not_found")


@each_token_route
def test_expired_invite_says_so(
    household: Household, time_machine: TimeMachineFixture, path: str
) -> None:
    invite, token = create_invite_with_token(household)
    time_machine.move_to(invite.expires_at)

    assert post_token(create_client(create_user()), path, token) == (410, "invite_expired")


@each_token_route
def test_used_invite_says_so(household: Household, invitee_client: APIClient, path: str) -> None:
    _, token = create_invite_with_token(household)
    post_acceptance(create_client(create_user()), token)

    assert post_token(invitee_client, path, token) == (410, "invite_used")


@each_token_route
def test_cancelled_invite_says_so(
    household: Household, user_client: APIClient, invitee_client: APIClient, path: str
) -> None:
    invite, token = create_invite_with_token(household)
    user_client.delete(f"/invites/{invite.id}")

    assert post_token(invitee_client, path, token) == (410, "invite_cancelled")


@each_token_route
def test_full_household_says_so(household: Household, invitee_client: APIClient, path: str) -> None:
    _, token = create_invite_with_token(household)
    create_membership(household)

    response = invitee_client.post(path, {"token": token})

    assert (response.status_code, response.json()["code"]) == (403, "plan_limit_reached")
    assert response.json()["message"].startswith("This household is full.")


@each_token_route
def test_member_is_told_and_does_not_consume_the_invite(
    household: Household, user_client: APIClient, path: str
) -> None:
    _, token = create_invite_with_token(household, role=Role.VIEWER)

    assert user_client.post(path, {"token": token}).json() == {
        "code": "already_member",
        "message": "You are already part of Casa Rincón.",
        "details": {"household_id": str(household.id)},
    }
    assert Invite.objects.pending().count() == 1


def test_invite_refused_as_full_works_once_there_is_room(
    household: Household, user_client: APIClient, invitee_client: APIClient
) -> None:
    _, token = create_invite_with_token(household)
    other_member = create_membership(household)
    post_acceptance(invitee_client, token)
    user_client.delete(f"/memberships/{other_member.id}")

    assert post_acceptance(invitee_client, token).status_code == 200


@pytest.mark.django_db
def test_invite_ends_with_its_inviters_membership(time_machine: TimeMachineFixture) -> None:
    household = create_household(plan=Plan.STANDARD)
    ends_at = timezone.now() + timedelta(days=1)
    sitter = create_membership(household, role=Role.OWNER, ends_at=ends_at).user
    _, token = create_invite_with_token(household, inviter=sitter)
    time_machine.move_to(ends_at)

    assert post_token(create_client(sitter), "/invites/accept", token) == (410, "invite_cancelled")


def accept_in_parallel(tokens: list[str]) -> list[int]:
    actions = [partial(post_acceptance, create_client(create_user()), token) for token in tokens]
    return sorted(response.status_code for response in run_in_parallel(actions))


@pytest.mark.django_db(transaction=True)
def test_two_people_accepting_the_last_membership_at_once_add_one() -> None:
    household = create_household()
    tokens = [create_invite_with_token(household)[1] for _ in range(2)]

    assert accept_in_parallel(tokens) == [200, 403]
    assert Membership.objects.current().count() == 2


@pytest.mark.django_db(transaction=True)
def test_one_invite_accepted_in_parallel_adds_one_member() -> None:
    _, token = create_invite_with_token(create_household(plan=Plan.STANDARD))

    assert accept_in_parallel([token] * 4) == [200, 410, 410, 410]
    assert Membership.objects.current().count() == 2
