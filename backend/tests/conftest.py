from collections.abc import Iterator
from pathlib import Path

import pytest
from django.utils import translation
from pytest_django import Settings
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from tests.accounts.factories import create_client, create_user
from tests.factories import create_household, create_pet


@pytest.fixture(autouse=True)
def isolate_media_root(settings: Settings, tmp_path: Path) -> None:
    settings.MEDIA_ROOT = str(tmp_path / "media")


@pytest.fixture(autouse=True)
def reset_language() -> Iterator[None]:
    """A request leaves its language active in the test's thread."""
    yield
    translation.deactivate()


@pytest.fixture
def isolate_task_failures(settings: Settings) -> None:
    """As with a worker, an exception in a task does not reach the code that queued it."""
    settings.CELERY_TASK_EAGER_PROPAGATES = False


@pytest.fixture
def user(db: None) -> User:
    return create_user()


@pytest.fixture
def user_client(user: User) -> APIClient:
    return create_client(user)


@pytest.fixture
def anonymous_client(db: None) -> APIClient:
    return create_client()


@pytest.fixture
def household(user: User) -> Household:
    """A household on the free plan. `user` owns it, so `user_client` acts as its owner."""
    return create_household(owner=user)


@pytest.fixture
def pet(household: Household) -> Pet:
    return create_pet(household)
