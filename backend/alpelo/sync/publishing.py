"""Notifies the sockets of `LiveConsumer` after the current transaction commits."""

import asyncio
from functools import cache
from threading import Thread
from uuid import UUID

from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.db import transaction


def get_household_group(household_id: UUID) -> str:
    return f"household.{household_id}"


def get_user_group(user_id: UUID) -> str:
    return f"user.{user_id}"


def publish_household_change(*, household_id: UUID, version: int) -> None:
    _send_on_commit(
        get_household_group(household_id),
        {"type": "household.changed", "household_id": str(household_id), "version": version},
    )


def publish_access_change(*, user_id: UUID) -> None:
    """Make the user's sockets check their session and memberships again."""
    _send_on_commit(get_user_group(user_id), {"type": "access.changed"})


def _send_on_commit(group: str, event: dict[str, str | int]) -> None:
    def send_event() -> None:
        sending = channel_layers[DEFAULT_CHANNEL_LAYER].group_send(group, event)
        asyncio.run_coroutine_threadsafe(sending, _get_event_loop()).result()

    # With `robust`, a Redis failure is logged and the committed write still succeeds.
    transaction.on_commit(send_event, robust=True)


@cache
def _get_event_loop() -> asyncio.AbstractEventLoop:
    """Return this process's publishing loop, on which the layer keeps its Redis connections.

    `async_to_sync` would create a loop, and so a connection, for every write.
    """
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="publishing", daemon=True).start()
    return loop
