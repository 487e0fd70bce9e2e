from collections.abc import Iterator
from threading import Thread

import pytest
from cryptography.hazmat.primitives import serialization
from django.core.cache import cache
from pytest_django import Settings
from time_machine import TimeMachineFixture

from dev.identity_provider import get_signing_key
from dev.private_keys import generate_es256_private_key
from tests.billing.client import NOW
from tests.billing.mock_stores import MockStores


@pytest.fixture(autouse=True)
def freeze_time(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to(NOW, tick=False)


@pytest.fixture(params=["apple", "google"])
def store(request: pytest.FixtureRequest) -> str:
    return str(request.param)


@pytest.fixture
def stores(settings: Settings) -> Iterator[MockStores]:
    with MockStores() as server:
        settings.APP_STORE_API_URL = f"{server.url}/production"
        settings.APP_STORE_SANDBOX_API_URL = f"{server.url}/sandbox"
        settings.APP_STORE_ISSUER_ID = "ISSUER_ID"
        settings.APP_STORE_KEY_ID = "KEY_ID"
        settings.APP_STORE_PRIVATE_KEY = generate_es256_private_key()
        settings.GOOGLE_PLAY_API_URL = server.url
        settings.GOOGLE_OAUTH_TOKEN_URL = f"{server.url}/token"
        settings.GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL = "billing@alpelo.example"
        settings.GOOGLE_PLAY_PRIVATE_KEY = (
            get_signing_key()
            .private_bytes(
                serialization.Encoding.PEM,
                serialization.PrivateFormat.PKCS8,
                serialization.NoEncryption(),
            )
            .decode()
        )
        cache.clear()
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
