"""The /live socket. It carries no records: it tells the phone when to call `GET /sync`."""

import asyncio
from typing import Any
from uuid import UUID

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from alpelo.accounts.models import Session
from alpelo.accounts.sessions import find_session
from alpelo.households.access import get_household_ids
from alpelo.households.models import Household
from alpelo.sync.publishing import get_household_group, get_user_group

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_NOT_AUTHENTICATED = 4401
CLOSE_MEMBERSHIP_ENDED = 4403


class LiveConsumer(AsyncJsonWebsocketConsumer):
    def __init__(self) -> None:
        super().__init__()
        self.session: Session | None = None
        self.household_ids: set[UUID] = set()
        self.announced_versions: dict[str, int] = {}
        self.is_closed = False

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self._close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def receive(
        self, text_data: str | None = None, bytes_data: bytes | None = None, **kwargs: Any
    ) -> None:
        if self.is_closed:
            return
        message = _parse_message(text_data)
        if self.session is None:
            await self._authenticate(message.get("access_token"))
        elif message.get("type") == "ping":
            # A notification is lost when Redis is down or the API dies right after a commit.
            await self._check_access(self.session)
            await self._announce_missed_changes()
            await self._send_message({"type": "pong"})

    async def household_changed(self, event: dict[str, Any]) -> None:
        await self._announce_change(event["household_id"], event["version"])

    async def access_changed(self, event: dict[str, Any]) -> None:
        if self.session is not None:
            await self._check_access(self.session)

    async def _authenticate(self, access_token: object) -> None:
        self.timeout_task.cancel()
        if isinstance(access_token, str):
            self.session = await database_sync_to_async(find_session)(access_token=access_token)
        if self.session is None:
            await self._close_once(CLOSE_NOT_AUTHENTICATED)
            return
        # The user's group comes first, so that no membership change falls between the two steps.
        await self._join_group(get_user_group(self.session.user_id))
        household_ids = await database_sync_to_async(get_household_ids)(user=self.session.user)
        await self._join_households(set(household_ids))
        # The phone pulls after "ready", so it receives at least these versions.
        self.announced_versions = await database_sync_to_async(_get_versions)(self.household_ids)
        await self._send_message({"type": "ready"})

    async def _announce_missed_changes(self) -> None:
        versions = await database_sync_to_async(_get_versions)(self.household_ids)
        for household_id, version in versions.items():
            await self._announce_change(household_id, version)

    async def _announce_change(self, household_id: str, version: int) -> None:
        if version > self.announced_versions.get(household_id, 0):
            self.announced_versions[household_id] = version
            await self._send_message(
                {"type": "changed", "household_id": household_id, "version": version}
            )

    async def _check_access(self, session: Session) -> None:
        household_ids = await database_sync_to_async(_find_household_ids)(session)
        if household_ids is None:
            await self._close_once(CLOSE_NOT_AUTHENTICATED)
            return
        has_changed = household_ids != self.household_ids
        has_lost_household = not self.household_ids <= household_ids
        # Redis expires a group membership after a day, so each check joins the groups again.
        await self._join_group(get_user_group(session.user_id))
        await self._join_households(household_ids)
        if has_changed:
            await self._send_message({"type": "memberships_changed"})
        if has_lost_household:
            await self._close_once(CLOSE_MEMBERSHIP_ENDED)

    async def _join_households(self, household_ids: set[UUID]) -> None:
        self.household_ids = household_ids
        for household_id in household_ids:
            await self._join_group(get_household_group(household_id))

    async def _join_group(self, group: str) -> None:
        # Channels leaves every group in `self.groups` on disconnection.
        self.groups = [*{*self.groups, group}]
        await self.channel_layer.group_add(group, self.channel_name)

    async def _send_message(self, message: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send_json(message)

    async def _close_once(self, code: int) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self._close_once(CLOSE_NOT_AUTHENTICATED)


def _parse_message(text: str | None) -> dict[str, Any]:
    """Return an empty message for anything but a JSON object."""
    try:
        message = orjson.loads(text or "")
    except orjson.JSONDecodeError:
        return {}
    return message if isinstance(message, dict) else {}


def _get_versions(household_ids: set[UUID]) -> dict[str, int]:
    rows = Household.objects.filter(id__in=household_ids).values_list("id", "sync_version")
    return {str(household_id): version for household_id, version in rows}


def _find_household_ids(session: Session) -> set[UUID] | None:
    """Return None if `session` has been revoked."""
    if not Session.objects.filter(id=session.id).exists():
        return None
    return set(get_household_ids(user=session.user))
