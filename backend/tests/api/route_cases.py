"""Who may call each route of openapi.yaml, with a valid request for it. A new route needs a row."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from tests.api import route_requests as requests
from tests.api.route_requests import RouteRequest
from tests.api.scenario import Scenario
from tests.sync.record_cases import RECORD_CASES

OK = "2xx"

# Anonymous, non-member, viewer, recorder, co-owner, owner.
Statuses = tuple[int | str, ...]
EVERYONE = (OK, OK, OK, OK, OK, OK)
SIGNED_IN_USERS = (401, OK, OK, OK, OK, OK)
MEMBERS = (401, 404, OK, OK, OK, OK)
RECORDERS = (401, 404, 403, OK, OK, OK)
OWNERS = (401, 404, 403, 403, OK, OK)
PRIMARY_OWNER = (401, 404, 403, 403, 403, OK)
NON_MEMBERS = (401, OK, 409, 409, 409, 409)
REQUESTING_VIEWER = (401, 404, OK, 404, 404, 404)
USERS_WITHOUT_OWN_HOUSEHOLD = (401, 409, OK, OK, OK, 409)
# A session never stands in for the credential that a sign-in route asks for.
WRONG_CREDENTIAL = (400,) * 6
WRONG_REFRESH_TOKEN = (401,) * 6

OWNER_RECORD_TYPES = {"pets", "clinics"}


@dataclass(frozen=True)
class RouteCase:
    route: str
    """The method and the path, as in openapi.yaml."""
    statuses: Statuses
    build_request: Callable[[Scenario], RouteRequest] = lambda _: RouteRequest()


def with_body(**body: object) -> Callable[[Scenario], RouteRequest]:
    return lambda _: RouteRequest(body=body)


def list_record_cases() -> list[RouteCase]:
    return [
        RouteCase(
            route,
            OWNERS if case.record_type in OWNER_RECORD_TYPES else RECORDERS,
            partial(build_request, case),
        )
        for case in RECORD_CASES
        for route, build_request in (
            (f"POST {case.path}", requests.build_record_creation),
            (f"PATCH {case.path}/{{id}}", requests.build_record_edit),
            (f"DELETE {case.path}/{{id}}", requests.build_record_deletion),
            (f"POST {case.path}/{{id}}/restore", requests.build_record_restoration),
        )
    ]


ROUTE_CASES = [
    RouteCase("GET /health", EVERYONE),
    RouteCase("GET /catalog", EVERYONE),
    RouteCase("POST /auth/code", EVERYONE, with_body(email="ana@example.com")),
    RouteCase("POST /auth/nonce", EVERYONE),
    RouteCase("POST /auth/verify", WRONG_CREDENTIAL, with_body(email="a@b.co", code="123456")),
    RouteCase("POST /auth/apple", WRONG_CREDENTIAL, with_body(identity_token="a", nonce="b")),
    RouteCase("POST /auth/google", WRONG_CREDENTIAL, with_body(identity_token="a", nonce="b")),
    RouteCase("POST /auth/refresh", WRONG_REFRESH_TOKEN, with_body(refresh_token="a")),
    RouteCase("POST /auth/sign-out", SIGNED_IN_USERS),
    RouteCase("GET /me", SIGNED_IN_USERS),
    RouteCase("PATCH /me", SIGNED_IN_USERS, with_body(display_name="Ana")),
    RouteCase("DELETE /me", USERS_WITHOUT_OWN_HOUSEHOLD),
    RouteCase("POST /feedback", SIGNED_IN_USERS, with_body(message="Hola")),
    RouteCase("GET /sync", MEMBERS, requests.build_household_query),
    RouteCase("POST /households", SIGNED_IN_USERS, requests.build_household_creation),
    RouteCase("PATCH /households/{id}", OWNERS, requests.build_household_edit),
    RouteCase("DELETE /households/{id}", PRIMARY_OWNER, requests.build_household_request),
    RouteCase("POST /households/{id}/transfer", PRIMARY_OWNER, requests.build_transfer),
    RouteCase("GET /households/{id}/subscription", MEMBERS, requests.build_household_request),
    RouteCase("POST /households/{id}/purchases", OWNERS, requests.build_purchase),
    RouteCase("POST /households/{id}/active-pets", OWNERS, requests.build_pet_selection),
    RouteCase("GET /households/{id}/expense-totals", MEMBERS, requests.build_household_request),
    RouteCase("GET /pets/{id}/book", MEMBERS, requests.build_pet_request),
    RouteCase("PATCH /memberships/{id}", OWNERS, requests.build_role_change),
    RouteCase("DELETE /memberships/{id}", OWNERS, requests.build_member_removal),
    RouteCase("GET /invites", OWNERS, requests.build_household_query),
    RouteCase("POST /invites", OWNERS, requests.build_invite_creation),
    RouteCase("GET /invites/{id}", OWNERS, requests.build_invite_request),
    RouteCase("DELETE /invites/{id}", OWNERS, requests.build_invite_request),
    RouteCase("POST /invites/preview", NON_MEMBERS, requests.build_invite_token_request),
    RouteCase("POST /invites/accept", NON_MEMBERS, requests.build_invite_token_request),
    RouteCase("POST /files", RECORDERS, requests.build_upload),
    RouteCase("GET /files/{key}", MEMBERS, requests.build_download),
    RouteCase("POST /doses/{id}/give", RECORDERS, requests.build_give),
    RouteCase("POST /doses/{id}/skip", RECORDERS, requests.build_skip),
    RouteCase("POST /doses/{id}/undo", OWNERS, requests.build_undo_for_other_giver),
    RouteCase("POST /stamps", RECORDERS, requests.build_milestone_claim),
    RouteCase("PATCH /stamps/{id}", RECORDERS, requests.build_milestone_edit),
    RouteCase("GET /vet-links", OWNERS, requests.build_household_query),
    RouteCase("POST /vet-links", OWNERS, requests.build_vet_link_creation),
    RouteCase("DELETE /vet-links/{id}", OWNERS, requests.build_vet_link_revocation),
    RouteCase("POST /reports", MEMBERS, requests.build_report_creation),
    RouteCase("GET /reports/{id}", REQUESTING_VIEWER, requests.build_request_for_viewer_report),
    RouteCase("GET /reports/{id}/pdf", REQUESTING_VIEWER, requests.build_request_for_viewer_report),
    *list_record_cases(),
]
