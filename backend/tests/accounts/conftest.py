import uuid
from collections.abc import Iterator
from threading import Thread

import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pytest_django import Settings

from tests.accounts.provider_server import ProviderServer


@pytest.fixture
def apple_private_key() -> ec.EllipticCurvePrivateKey:
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture
def provider_server(
    db: None, settings: Settings, apple_private_key: ec.EllipticCurvePrivateKey
) -> Iterator[ProviderServer]:
    with ProviderServer() as server:
        settings.APPLE_AUTH_URL = server.url
        # The query makes the URL unique, because key sets are cached by URL and ports are reused.
        settings.APPLE_JWKS_URL = settings.GOOGLE_JWKS_URL = f"{server.url}/keys?{uuid.uuid4()}"
        settings.APPLE_SERVICES_ID = "co.alpelo.web"
        settings.APPLE_TEAM_ID = "TEAM_ID"
        settings.APPLE_SIGN_IN_KEY_ID = "KEY_ID"
        settings.APPLE_SIGN_IN_PRIVATE_KEY = apple_private_key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ).decode()
        settings.GOOGLE_CLIENT_IDS = ["ios-client", "android-client"]
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()
