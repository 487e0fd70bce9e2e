"""A local HTTP server that answers like the App Store Server API and the Play Developer API."""

import json
import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl

from dev.store import NOT_FOUND_BODY, build_status_response

GOOGLE_ACCESS_TOKEN = "google-access-token"
GOOGLE_PREFIX = "/androidpublisher/v3/applications/co.alpelo.app/purchases"

# State -> Apple's status code and Google's subscription state.
STATES = {
    "active": (1, "ACTIVE"),
    "cancelled": (1, "CANCELED"),
    "expired": (2, "EXPIRED"),
    "on_hold": (3, "ON_HOLD"),
    "grace": (4, "IN_GRACE_PERIOD"),
    "refunded": (5, "EXPIRED"),
    "replaced": (0, "EXPIRED"),
    "pending": (0, "PENDING"),
}


@dataclass(kw_only=True)
class MockPurchase:
    store: str
    receipt: str
    account_token: str
    expires_at: datetime
    product_id: str = "alpelo.premium.monthly"
    state: str = "active"
    next_product_id: str = ""
    apple_environment: str = "production"
    linked_token: str = ""
    is_acknowledged: bool = False

    def build_apple_body(self) -> dict[str, Any]:
        will_renew = self.state not in ("cancelled", "expired", "refunded")
        return build_status_response(
            transaction_id=self.receipt,
            account_token=self.account_token,
            product_id=self.product_id,
            renewal_product_id=(self.next_product_id or self.product_id) if will_renew else "",
            status=STATES[self.state][0],
            expires_at=self.expires_at,
        )

    def build_google_body(self) -> dict[str, Any]:
        will_renew = self.state in ("active", "grace", "on_hold")
        item: dict[str, Any] = {
            "productId": self.product_id,
            "autoRenewingPlan": {"autoRenewEnabled": True} if will_renew else {},
        }
        acknowledgement = "ACKNOWLEDGED" if self.is_acknowledged else "PENDING"
        body: dict[str, Any] = {
            "kind": "androidpublisher#subscriptionPurchaseV2",
            "subscriptionState": f"SUBSCRIPTION_STATE_{STATES[self.state][1]}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": [item],
        }
        if self.state != "pending":
            body["startTime"] = "2027-01-14T15:00:00.000Z"
            item["expiryTime"] = self.expires_at.strftime("%Y-%m-%dT%H:%M:%S.%f000Z")
        if self.next_product_id:
            item["deferredItemReplacement"] = {"productId": self.next_product_id}
        if self.state == "replaced":
            body["canceledStateContext"] = {"replacementCancellation": {}}
        if self.linked_token:
            body["linkedPurchaseToken"] = self.linked_token
        if self.account_token:
            body["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": self.account_token}
        return body


class MockStores(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), MockStoreHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.purchases: dict[str, MockPurchase] = {}
        # Answers every request whose path contains the key with that status.
        self.failures: dict[str, int] = {}
        self.lookup_count = 0
        self.before_answer: Callable[[], object] = lambda: None
        self.apple_token = ""
        self.google_form: dict[str, str] = {}


class MockStoreHandler(BaseHTTPRequestHandler):
    server: MockStores

    def do_GET(self) -> None:
        self.server.lookup_count += 1
        status, body = self._look_up_purchase()
        self.server.before_answer()
        self._send_json(status, body)

    def do_POST(self) -> None:
        content = self.rfile.read(int(self.headers["Content-Length"])).decode()
        if self.path == "/token":
            self.server.google_form = dict(parse_qsl(content))
            self._send_json(200, {"access_token": GOOGLE_ACCESS_TOKEN, "expires_in": 3599})
            return
        for purchase in self.server.purchases.values():
            path = f"subscriptions/{purchase.product_id}/tokens/{purchase.receipt}:acknowledge"
            if self.path == f"{GOOGLE_PREFIX}/{path}" and self._find_failure() is None:
                purchase.is_acknowledged = True
        self._send_json(200, {})

    def _look_up_purchase(self) -> tuple[int, dict[str, Any]]:
        purchase = self.server.purchases.get(self.path.rpartition("/")[2])
        token = self.headers["Authorization"].removeprefix("Bearer ")
        if match := re.fullmatch(r"/(production|sandbox)/inApps/v1/subscriptions/[^/]+", self.path):
            self.server.apple_token = token
            if purchase is None or purchase.apple_environment != match[1]:
                return 404, NOT_FOUND_BODY
            return 200, purchase.build_apple_body()
        if token != GOOGLE_ACCESS_TOKEN:
            return 401, {"error": {"code": 401, "status": "UNAUTHENTICATED"}}
        if purchase is None or not self.path.startswith(f"{GOOGLE_PREFIX}/subscriptionsv2/tokens/"):
            return 400, {"error": {"code": 400, "message": "Invalid Value"}}
        return 200, purchase.build_google_body()

    def _find_failure(self) -> int | None:
        failures = self.server.failures.items()
        return next((status for fragment, status in failures if fragment in self.path), None)

    def _send_json(self, status: int, body: dict[str, Any]) -> None:
        failure_status = self._find_failure()
        self.send_response(failure_status or status)
        self.end_headers()
        self.wfile.write(b"<html></html>" if failure_status else json.dumps(body).encode())
