import uuid

from rest_framework.test import APIClient


def test_legacy_time_zone_name_is_accepted(user_client: APIClient) -> None:
    """Phones report this name, which some systems' time zone databases leave out."""
    body = {"id": uuid.uuid4(), "name": "Casa", "time_zone": "America/Buenos_Aires"}

    assert user_client.post("/households", body).status_code == 201
