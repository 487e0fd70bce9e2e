from rest_framework.test import APIClient


def test_api_response_is_not_stored(user_client: APIClient) -> None:
    assert user_client.get("/me")["Cache-Control"] == "no-store"


def test_view_keeps_its_own_cache_control(user_client: APIClient) -> None:
    assert user_client.get("/catalog")["Cache-Control"] == "no-cache"
