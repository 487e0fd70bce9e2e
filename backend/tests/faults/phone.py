import json
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any

import httpx
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import ClientConnection, connect

from tests.faults.processes import TIMEOUT_SECONDS, wait_until

CONNECTION_ATTEMPT_COUNT = 5


@dataclass
class Phone:
    """Talks to the production processes as the app does, and logs expenses of one new pet."""

    api_url: str
    socket_url: str
    household_id: str
    access_token: str

    def __post_init__(self) -> None:
        headers = {
            "Accept-Language": "en",
            "Authorization": f"Bearer {self.access_token}",
            "Connection": "close",
            "X-Forwarded-Proto": "https",
        }
        self.client = httpx.Client(
            base_url=self.api_url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
        )
        self.pet_id = str(uuid.uuid4())
        pet = {"id": self.pet_id, "household_id": self.household_id, "name": "Toby"}
        wait_until(lambda: self._is_accepted("/pets", {**pet, "species": "dog"}))

    def build_expense(self) -> dict[str, Any]:
        fields = {"on": "2025-03-01", "amount_cop": 45000, "category": "food"}
        return {"id": str(uuid.uuid4()), "pet_id": self.pet_id, **fields}

    def create_record(self, path: str, body: dict[str, Any]) -> httpx.Response:
        return self.client.post(path, json=body, headers={"Idempotency-Key": body["id"]})

    def send_until_accepted(self, expense: dict[str, Any]) -> None:
        """Repeat the request with one `Idempotency-Key`, as the outbox does."""
        wait_until(lambda: self._is_accepted("/expenses", expense))

    def list_expense_ids(self) -> list[str]:
        """Return the pet's sorted expense ids from a first sync."""
        page = self.client.get("/sync", params={"household_id": self.household_id}).json()
        expenses = page["changes"].get("expenses", [])
        return sorted(row["id"] for row in expenses if row["pet_id"] == self.pet_id)

    @contextmanager
    def open_socket(self) -> Iterator[ClientConnection]:
        """Connect until the server answers "ready", as the app does."""
        for _ in range(CONNECTION_ATTEMPT_COUNT):
            with connect(self.socket_url, proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
                try:
                    socket.send(json.dumps({"access_token": self.access_token}))
                    assert receive_message_type(socket) == "ready"
                except ConnectionClosed:
                    continue
                yield socket
                return
        raise ConnectionError(f"{self.socket_url} closed {CONNECTION_ATTEMPT_COUNT} sockets")

    def _is_accepted(self, path: str, body: dict[str, Any]) -> bool:
        try:
            response = self.create_record(path, body)
        except httpx.TransportError:
            return False
        assert response.is_success or response.is_server_error, response.text
        return response.is_success


def receive_message_type(socket: ClientConnection) -> str:
    return str(json.loads(socket.recv(TIMEOUT_SECONDS))["type"])
