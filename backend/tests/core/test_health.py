from rest_framework.test import APIClient


def test_health_needs_no_session(anonymous_client: APIClient) -> None:
    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})
