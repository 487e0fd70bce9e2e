from datetime import UTC, datetime

from pytest_django import Settings
from rest_framework.test import APIClient

from alpelo.catalog.data_files import load_catalog_data


def test_catalog_serves_each_data_file_unchanged(anonymous_client: APIClient) -> None:
    catalog = anonymous_client.get("/catalog").json()

    assert {key: catalog[key] for key in load_catalog_data()} == load_catalog_data()


def test_launch_gift_ends_with_2026_in_colombia(anonymous_client: APIClient) -> None:
    catalog = anonymous_client.get("/catalog").json()

    assert catalog["launch_gift_ends_at"] == "2027-01-01T04:59:59Z"


def test_current_etag_gets_304(anonymous_client: APIClient) -> None:
    etag = anonymous_client.get("/catalog")["ETag"]

    response = anonymous_client.get("/catalog", headers={"If-None-Match": etag})

    assert (response.status_code, response.content) == (304, b"")


def test_changed_setting_invalidates_the_etag(
    anonymous_client: APIClient, settings: Settings
) -> None:
    etag = anonymous_client.get("/catalog")["ETag"]
    settings.LAUNCH_GIFT_ENDS_AT = datetime(2030, 1, 1, tzinfo=UTC)

    assert anonymous_client.get("/catalog", headers={"If-None-Match": etag}).status_code == 200
