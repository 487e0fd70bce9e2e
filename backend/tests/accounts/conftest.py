import uuid
from collections.abc import Iterator
from threading import Thread

import pytest
from pytest_django import Settings

from dev.private_keys import generate_es256_private_key
from tests.accounts.provider_server import ProviderServer


@pytest.fixture
def provider_server(db: None, settings: Settings) -> Iterator[ProviderServer]:
    with ProviderServer() as server:
        settings.APPLE_AUTH_URL = server.url
        # The query makes the URL unique, because key sets are cached by URL and ports are reused.
        settings.APPLE_JWKS_URL = settings.GOOGLE_JWKS_URL = f"{server.url}/keys?{uuid.uuid4()}"
        settings.APPLE_SERVICES_ID = "co.alpelo.web"
        settings.APPLE_TEAM_ID = "TEAM_ID"
        settings.APPLE_SIGN_IN_KEY_ID = "KEY_ID"
        settings.APPLE_SIGN_IN_PRIVATE_KEY = generate_es256_private_key()
        settings.GOOGLE_CLIENT_IDS = ["ios-client", "android-client"]
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
