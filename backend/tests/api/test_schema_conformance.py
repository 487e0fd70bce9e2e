"""Schemathesis against openapi.yaml as each caller: no 5xx and no response outside the schema."""

import os
from collections.abc import Iterator
from typing import Any

import hypothesis
import pytest
import schemathesis
from django.core.handlers.wsgi import WSGIHandler
from django.db import connection
from hypothesis import strategies
from pytest_django import Settings
from schemathesis import Case, GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.extreme_values import list_extreme_fields
from tests.api.route_cases import ROUTE_CASES, RouteCase
from tests.api.route_requests import RouteRequest
from tests.api.scenario import OPENAPI_PATH, Caller, Scenario, roll_back_changes

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "5"))
CHECKS: list[Any] = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema() -> schemathesis.BaseSchema:
    return schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def application(settings: Settings, monkeypatch: pytest.MonkeyPatch) -> WSGIHandler:
    settings.ALLOWED_HOSTS = [*settings.ALLOWED_HOSTS, "localhost"]
    # The handler would otherwise close the connection that holds the test's transaction.
    monkeypatch.setattr(connection, "close_if_unusable_or_obsolete", lambda: None)
    return WSGIHandler()


def check_response(case: Case[Any], application: WSGIHandler, headers: dict[str, str]) -> None:
    with roll_back_changes():
        response = case.call(app=application, headers=headers)
    case.validate_response(response, checks=CHECKS)


def use_real_ids(case: Case[Any], request: RouteRequest) -> None:
    """Replace the generated ids, which would all be answered with 404."""
    case.path_parameters = dict.fromkeys(case.path_parameters, str(request.path_id))
    case.query = {**(case.query or {}), **request.query}
    if isinstance(case.body, dict):
        real_ids = {name: value for name, value in request.body.items() if is_id_field(name)}
        case.body = {**case.body, **real_ids}


def is_id_field(name: str) -> bool:
    return name.endswith(("_id", "_ids", "_key"))


def list_single_field_cases(case: Case[Any], request: RouteRequest) -> Iterator[Case[Any]]:
    """Put each generated field in a valid body, where no other field's error can hide it."""
    for name, value in case.body.items() if isinstance(case.body, dict) else ():
        yield case.operation.Case(
            path_parameters=case.path_parameters,
            body={**request.body, name: value},
            media_type=case.media_type,
        )


@pytest.mark.parametrize("route_case", ROUTE_CASES, ids=lambda route_case: route_case.route)
def test_generated_requests_get_documented_responses(
    schema: schemathesis.BaseSchema,
    application: WSGIHandler,
    scenario: Scenario,
    route_case: RouteCase,
) -> None:
    method, path = route_case.route.split()
    request = route_case.build_request(scenario)
    headers_by_caller = {caller: scenario.create_headers(caller) for caller in Caller}
    cases = [schema[path][method].as_strategy(generation_mode=mode) for mode in GenerationMode]

    @hypothesis.given(strategies.one_of(cases))
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    def check_case(case: Case[Any]) -> None:
        use_real_ids(case, request)
        for caller in Caller:
            check_response(case, application, headers_by_caller[caller])
        for single_field_case in list_single_field_cases(case, request):
            check_response(single_field_case, application, headers_by_caller[Caller.OWNER])

    check_case()


@pytest.mark.parametrize(
    "route_case",
    [route_case for route_case in ROUTE_CASES if list_extreme_fields(route_case.route)],
    ids=lambda route_case: route_case.route,
)
def test_extreme_values_get_documented_responses(
    schema: schemathesis.BaseSchema,
    application: WSGIHandler,
    scenario: Scenario,
    route_case: RouteCase,
) -> None:
    method, path = route_case.route.split()
    request = route_case.build_request(scenario)
    headers = scenario.create_headers(Caller.OWNER)

    for name, value in list_extreme_fields(route_case.route):
        case = schema[path][method].Case(
            path_parameters={"id": str(request.path_id)},
            body={**request.body, name: value},
            media_type="application/json",
        )
        check_response(case, application, headers)
