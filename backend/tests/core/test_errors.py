from unittest.mock import patch

import pytest
from pytest_django import Settings
from rest_framework.test import APIClient

NOT_FOUND_IN_SPANISH = "No encontramos lo que buscas."
NOT_FOUND_IN_ENGLISH = "We could not find what you asked for."


@pytest.mark.parametrize(
    ("accept_language", "expected_message"),
    [
        ("", NOT_FOUND_IN_SPANISH),
        ("es-CO", NOT_FOUND_IN_SPANISH),
        ("fr-FR", NOT_FOUND_IN_SPANISH),
        ("en-US,en;q=0.9", NOT_FOUND_IN_ENGLISH),
    ],
)
def test_the_message_follows_accept_language(accept_language: str, expected_message: str) -> None:
    response = APIClient().get("/unknown", HTTP_ACCEPT_LANGUAGE=accept_language)

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": expected_message}


def test_a_validation_error_has_one_message_per_field(anonymous_client: APIClient) -> None:
    response = anonymous_client.post("/auth/verify", {"email": "camila@"})

    assert response.status_code == 400
    assert response.json() == {
        "code": "validation_error",
        "message": "Check the information you entered.",
        "fields": {"email": "Enter a valid email address.", "code": "This field is required."},
    }


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [("{", "parse_error"), ("[]", "validation_error"), ("null", "validation_error")],
)
def test_a_body_that_is_not_a_json_object_is_refused(
    anonymous_client: APIClient, body: str, expected_code: str
) -> None:
    response = anonymous_client.post("/auth/code", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, expected_code)


def test_a_json_body_over_256_kb_is_refused(anonymous_client: APIClient) -> None:
    response = anonymous_client.post("/auth/code", {"email": "a" * 256 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


def test_an_unsupported_method_has_the_error_body(anonymous_client: APIClient) -> None:
    response = anonymous_client.get("/auth/code")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_a_crash_reveals_no_detail(anonymous_client: APIClient) -> None:
    anonymous_client.raise_request_exception = False

    with patch("alpelo.core.views.HealthView.get", side_effect=RuntimeError("internal detail")):
        response = anonymous_client.get("/health")

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Try again in a moment.",
    }


def test_an_outdated_app_gets_the_store_links(
    anonymous_client: APIClient, settings: Settings
) -> None:
    response = anonymous_client.get("/me", HTTP_X_APP_VERSION="0.9.0")

    assert response.status_code == 426
    assert response.json() == {
        "code": "app_outdated",
        "message": "Update AlPelo to keep using it.",
        "details": {
            "store_url_ios": settings.STORE_URL_IOS,
            "store_url_android": settings.STORE_URL_ANDROID,
        },
    }


@pytest.mark.parametrize(
    ("version", "expected_status"),
    [("1.8.9", 426), ("1.9", 200), ("1.9.0-beta", 200), ("1.10.0", 200), ("unknown", 426)],
)
def test_app_versions_are_compared_as_numbers(
    anonymous_client: APIClient, settings: Settings, version: str, expected_status: int
) -> None:
    settings.MINIMUM_APP_VERSION = "1.9.0"

    response = anonymous_client.get("/health", HTTP_X_APP_VERSION=version)

    assert response.status_code == expected_status
