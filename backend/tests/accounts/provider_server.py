"""A local HTTP server with the provider endpoints that sign-in calls."""

import json
from http.server import BaseHTTPRequestHandler, HTTPServer
from typing import Any
from urllib.parse import parse_qsl

from rest_framework.test import APIClient

from dev.identity_provider import build_claims, build_key_set, sign_claims

APPLE_REFRESH_TOKEN = "apple-refresh-token"
GMAIL_ADDRESS = "camila@gmail.com"


class ProviderServer(HTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), ProviderRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.response_status = 200
        self.form_by_path: dict[str, dict[str, str]] = {}


class ProviderRequestHandler(BaseHTTPRequestHandler):
    server: ProviderServer

    def do_GET(self) -> None:
        self._send_json(build_key_set())

    def do_POST(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"])).decode()
        self.server.form_by_path[self.path] = dict(parse_qsl(body))
        self._send_json({"refresh_token": APPLE_REFRESH_TOKEN})

    def _send_json(self, body: dict[str, Any]) -> None:
        self.send_response(self.server.response_status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


def start_sign_in(provider: str) -> tuple[str, dict[str, Any]]:
    """Return a new nonce and the claims that `provider` would sign for it."""
    nonce = APIClient().post("/auth/nonce").json()
    claims = build_claims(provider=provider, nonce=nonce["nonce_hash"], email=GMAIL_ADDRESS)
    return nonce["nonce"], claims


def build_sign_in_body(provider: str, **claim_overrides: Any) -> dict[str, str]:
    """Build a request body with a signed token. An override of None removes that claim."""
    nonce, claims = start_sign_in(provider)
    claims = {
        name: value for name, value in (claims | claim_overrides).items() if value is not None
    }
    return {"nonce": nonce, "identity_token": sign_claims(claims)}
