import uuid
from typing import Any
from unittest.mock import ANY

import pytest
from django.core.management import call_command
from pytest_django import DjangoCaptureOnCommitCallbacks
from rest_framework.test import APIClient

from alpelo.accounts.models import Identity, SignInCode, User
from alpelo.accounts.sessions import create_session
from alpelo.feedback.models import Feedback
from alpelo.households.models import Household, Role
from alpelo.households.services import add_member, create_household
from alpelo.invites.models import Invite
from alpelo.sync.writes import write_household
from tests.accounts.emails import request_code
from tests.accounts.factories import create_client, create_user
from tests.accounts.provider_server import ProviderServer
from tests.invites.factories import create_invite_with_token, post_acceptance


def create_owned_household(owner: User) -> Household:
    return create_household(user=owner, household_id=uuid.uuid4(), fields={"name": "Casa"})


@pytest.fixture
def joined_household(user: User) -> Household:
    """Another person's household, in which `user` has the owner role."""
    household = create_owned_household(create_user())
    with write_household(household_id=household.id) as write:
        add_member(write=write, user=user, role=Role.OWNER)
    return household


@pytest.fixture
def apple_identity(user: User) -> Identity:
    return Identity.objects.create(
        user=user,
        provider="apple",
        subject="subject",
        apple_client_id="co.alpelo.web",
        apple_refresh_token="refresh-token",
    )


def pull_changes(household: Household) -> dict[str, list[dict[str, Any]]]:
    response = create_client(household.owner).get("/sync", {"household_id": str(household.id)})
    return dict(response.json()["changes"])


def test_the_owner_of_a_household_is_refused(user: User, user_client: APIClient) -> None:
    create_owned_household(user)

    response = user_client.delete("/me")

    assert (response.status_code, response.json()["code"]) == (409, "ownership_transfer_required")
    assert user_client.get("/me").json()["user"]["email"] == user.email


@pytest.mark.usefixtures("apple_identity")
def test_personal_data_is_erased(user: User, user_client: APIClient) -> None:
    user_client.post("/feedback", {"message": "Hola"})
    request_code(user_client, user.email)

    assert user_client.delete("/me").status_code == 204

    user.refresh_from_db()
    assert (user.email, user.display_name) == (f"{user.id}@deleted.invalid", "")
    assert (Feedback.objects.count(), Identity.objects.count(), SignInCode.objects.count()) == (
        0,
        0,
        0,
    )


def test_another_device_learns_of_the_deletion_on_refresh(
    user: User, user_client: APIClient
) -> None:
    refresh_token = create_session(user=user).refresh_token
    user_client.delete("/me")

    response = create_client().post("/auth/refresh", {"refresh_token": refresh_token})

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_an_ended_session_is_not_reported_as_a_deletion(user: User) -> None:
    refresh_token = create_session(user=user).refresh_token
    user.sessions.all().delete()

    response = create_client().post("/auth/refresh", {"refresh_token": refresh_token})

    assert response.json()["code"] == "not_authenticated"


def test_every_device_is_signed_out(user: User, user_client: APIClient) -> None:
    other_device = create_client(user)

    user_client.delete("/me")

    assert other_device.get("/me").status_code == 401


def test_the_same_address_later_gets_a_new_account(user: User, user_client: APIClient) -> None:
    user_client.delete("/me")

    body = {"email": user.email, "code": request_code(user_client, user.email)}

    assert user_client.post("/auth/verify", body).json()["user"]["id"] != str(user.id)


def test_other_members_receive_an_ended_membership_without_the_name(
    user: User, user_client: APIClient, joined_household: Household
) -> None:
    user_client.delete("/me")

    memberships = pull_changes(joined_household)["memberships"]

    [membership] = [row for row in memberships if row["user_id"] == str(user.id)]
    assert membership["display_name"] == ""
    assert membership["deleted_at"] is not None


def test_records_in_another_household_stay(
    user_client: APIClient, joined_household: Household
) -> None:
    body = {"id": uuid.uuid4(), "household_id": joined_household.id, "name": "Toby"}
    pet = user_client.post("/pets", body | {"species": "dog"}).json()

    user_client.delete("/me")

    assert pull_changes(joined_household)["pets"] == [pet]


@pytest.mark.usefixtures("apple_identity")
def test_the_apple_authorization_is_revoked(
    user_client: APIClient,
    provider_server: ProviderServer,
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
) -> None:
    with django_capture_on_commit_callbacks(execute=True):
        user_client.delete("/me")

    assert provider_server.form_by_path["/revoke"] == {
        "client_id": "co.alpelo.web",
        "client_secret": ANY,
        "token": "refresh-token",
        "token_type_hint": "refresh_token",
    }


@pytest.mark.django_db(transaction=True)
@pytest.mark.usefixtures("apple_identity")
def test_the_deletion_stands_when_apple_fails(
    user_client: APIClient, provider_server: ProviderServer
) -> None:
    provider_server.response_status = 500

    response = user_client.delete("/me")

    assert "/revoke" in provider_server.form_by_path
    assert response.status_code == 204
    assert User.objects.get().deleted_at is not None


def test_support_can_delete_an_account_by_its_email(user: User) -> None:
    call_command("delete_account", user.email.upper())

    assert User.objects.get().deleted_at is not None


def test_the_name_on_an_accepted_invite_is_erased(user_client: APIClient) -> None:
    _invite, token = create_invite_with_token(create_owned_household(create_user()))
    Invite.objects.update(invitee_name="Camila")
    post_acceptance(user_client, token)

    user_client.delete("/me")

    assert Invite.objects.get().invitee_name == ""
