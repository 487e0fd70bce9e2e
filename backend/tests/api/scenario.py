from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache
from typing import Any

import yaml
from django.conf import settings
from django.db import transaction

from alpelo.accounts.models import User
from alpelo.accounts.sessions import create_session
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from tests.billing.mock_stores import MockStores

OPENAPI_PATH = settings.BASE_DIR / "openapi.yaml"


@cache
def load_openapi_document() -> Any:
    return yaml.safe_load(OPENAPI_PATH.read_text())


class Caller(StrEnum):
    ANONYMOUS = auto()
    NON_MEMBER = auto()
    VIEWER = auto()
    RECORDER = auto()
    CO_OWNER = auto()
    """A member with the owner role who is not `Household.owner`."""
    OWNER = auto()


@dataclass
class Scenario:
    """A household on the top plan with one pet, and a user for each caller."""

    household: Household
    pet: Pet
    users: dict[Caller, User]
    stores: MockStores

    def create_headers(self, caller: Caller) -> dict[str, str]:
        if caller == Caller.ANONYMOUS:
            return {"Authorization": ""}
        return {"Authorization": f"Bearer {create_session(user=self.users[caller]).access_token}"}


@contextmanager
def roll_back_changes() -> Iterator[None]:
    """Undo the block's writes, so that each caller meets the same rows."""
    savepoint_id = transaction.savepoint()
    yield
    transaction.savepoint_rollback(savepoint_id)
