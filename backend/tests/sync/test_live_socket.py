from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Any
from unittest.mock import patch

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.utils import timezone

from alpelo.accounts.models import Session
from alpelo.accounts.sessions import create_session, revoke_session
from alpelo.households.models import Household, Membership
from alpelo.households.tasks import reconcile_due_households
from alpelo.sync import consumers
from config.asgi import application
from tests.factories import create_household, create_membership, create_pet, save_record

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


@pytest.fixture
def membership(household: Household) -> Membership:
    return create_membership(household)


@pytest.fixture
def access_token(membership: Membership) -> str:
    return create_session(user=membership.user).access_token


@pytest.fixture
async def new_socket() -> AsyncIterator[WebsocketCommunicator]:
    communicator = WebsocketCommunicator(application, "/live")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.fixture
async def socket(access_token: str, new_socket: WebsocketCommunicator) -> WebsocketCommunicator:
    await new_socket.send_json_to({"access_token": access_token})
    assert await receive_message(new_socket) == {"type": "ready"}
    return new_socket


async def receive_message(socket: WebsocketCommunicator) -> Any:
    return await socket.receive_json_from(TIMEOUT_SECONDS)


async def wait_for_close_code(socket: WebsocketCommunicator) -> Any:
    while (event := await socket.receive_output(TIMEOUT_SECONDS))["type"] != "websocket.close":
        pass
    return event["code"]


async def add_pet(household: Household) -> dict[str, Any]:
    """Create a pet and return the message that announces it."""
    await database_sync_to_async(create_pet)(household)
    await household.arefresh_from_db(fields=["sync_version"])
    return {"type": "changed", "household_id": str(household.id), "version": household.sync_version}


async def test_write_announces_the_new_version(
    socket: WebsocketCommunicator, household: Household
) -> None:
    expected = await add_pet(household)

    assert await receive_message(socket) == expected


async def test_other_households_are_not_announced(
    socket: WebsocketCommunicator, household: Household
) -> None:
    await add_pet(await database_sync_to_async(create_household)())
    expected = await add_pet(household)

    assert await receive_message(socket) == expected


async def test_ping_is_answered(socket: WebsocketCommunicator) -> None:
    await socket.send_json_to({"type": "ping"})

    assert await receive_message(socket) == {"type": "pong"}


async def test_ping_announces_a_change_whose_notification_was_lost(
    socket: WebsocketCommunicator, household: Household
) -> None:
    with patch("alpelo.sync.writes.publish_household_change"):
        expected = await add_pet(household)

    await socket.send_json_to({"type": "ping"})

    assert await receive_message(socket) == expected


@pytest.mark.parametrize("text", ['{"access_token": "wrong"}', '{"access_token": 1}', "[]", "hola"])
async def test_bad_first_message_closes_with_4401(
    new_socket: WebsocketCommunicator, text: str
) -> None:
    await new_socket.send_to(text_data=text)

    assert await wait_for_close_code(new_socket) == 4401


async def test_silent_socket_closes_with_4401(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)
    communicator = WebsocketCommunicator(application, "/live")
    await communicator.connect(TIMEOUT_SECONDS)

    close_code = await wait_for_close_code(communicator)
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)

    assert close_code == 4401


async def test_sign_out_closes_with_4401(
    socket: WebsocketCommunicator, membership: Membership
) -> None:
    session = await Session.objects.aget(user=membership.user)

    await database_sync_to_async(revoke_session)(session=session)

    assert await wait_for_close_code(socket) == 4401


async def test_joined_household_is_announced_from_then_on(
    socket: WebsocketCommunicator, membership: Membership
) -> None:
    joined_household = await database_sync_to_async(create_household)(owner=membership.user)
    assert await receive_message(socket) == {"type": "memberships_changed"}

    expected = await add_pet(joined_household)

    while (message := await receive_message(socket))["version"] < expected["version"]:
        pass
    assert message == expected


async def test_removal_closes_with_4403(
    socket: WebsocketCommunicator, membership: Membership
) -> None:
    await database_sync_to_async(save_record)(membership, deleted_at=timezone.now())

    assert await wait_for_close_code(socket) == 4403


async def test_expiry_closes_with_4403(
    socket: WebsocketCommunicator, membership: Membership
) -> None:
    ends_at = timezone.now() - timedelta(seconds=1)
    await Membership.objects.filter(id=membership.id).aupdate(ends_at=ends_at)
    await Household.objects.aupdate(next_membership_expiry=ends_at)

    await database_sync_to_async(reconcile_due_households)()

    assert await wait_for_close_code(socket) == 4403


async def test_ping_detects_a_removal_that_was_not_published(
    socket: WebsocketCommunicator, membership: Membership
) -> None:
    await Membership.objects.filter(id=membership.id).aupdate(deleted_at=timezone.now())

    await socket.send_json_to({"type": "ping"})

    assert await wait_for_close_code(socket) == 4403
