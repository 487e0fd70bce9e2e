import re
from io import BytesIO

import pytest
from rest_framework.test import APIClient

from tests.api.route_cases import OK, ROUTE_CASES, RouteCase
from tests.api.route_requests import RouteRequest
from tests.api.scenario import Caller, Scenario, load_openapi_document, roll_back_changes


def fetch_status(route: str, request: RouteRequest, headers: dict[str, str]) -> int | str:
    method, path_template = route.split()
    body, body_format = request.body, "json"
    if "file" in body:
        body, body_format = {**body, "file": BytesIO(body["file"])}, "multipart"
    send_request = getattr(APIClient(headers=headers), method.lower())
    path = re.sub(r"\{\w+\}", str(request.path_id), path_template)
    with roll_back_changes():
        status: int = send_request(path, request.query or body, format=body_format).status_code
    return OK if 200 <= status < 300 else status


def test_every_route_has_one_row() -> None:
    paths = load_openapi_document()["paths"]
    routes = [f"{method.upper()} {path}" for path, methods in paths.items() for method in methods]

    assert sorted(case.route for case in ROUTE_CASES) == sorted(routes)


@pytest.mark.parametrize("case", ROUTE_CASES, ids=lambda case: case.route)
def test_each_caller_gets_the_status_of_their_role(scenario: Scenario, case: RouteCase) -> None:
    request = case.build_request(scenario)

    statuses = {
        caller: fetch_status(case.route, request, scenario.create_headers(caller))
        for caller in Caller
    }

    assert statuses == dict(zip(Caller, case.statuses, strict=True))
