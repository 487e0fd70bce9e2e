from datetime import UTC, datetime

from django.test import Client
from pytest_django import Settings
from rest_framework.test import APIClient

from alpelo.households.models import Household
from tests.factories import update_household
from tests.invites.factories import create_invite_with_token


def test_page_leads_to_the_app_and_the_stores(
    client: Client, household: Household, settings: Settings
) -> None:
    _, token = create_invite_with_token(household)

    html = client.get(f"/invite/{token}").text

    for url in (f"alpelo://invite/{token}", settings.STORE_URL_IOS, settings.STORE_URL_ANDROID):
        assert f'href="{url}"' in html


def test_page_shows_the_end_date_in_the_households_time_zone(
    client: Client, household: Household
) -> None:
    ends_at = datetime(2099, 3, 2, 4, 59, tzinfo=UTC)
    _, token = create_invite_with_token(household, membership_ends_at=ends_at)

    assert "Tu acceso va hasta el 1 de marzo." in client.get(f"/invite/{token}").text


def test_page_escapes_names(client: Client, household: Household) -> None:
    update_household(household, name='"><mark>')
    household.owner.display_name = "<mark>"
    household.owner.save()
    _, token = create_invite_with_token(household)

    assert "<mark>" not in client.get(f"/invite/{token}").text


def test_page_is_not_cached(client: Client, household: Household) -> None:
    _, token = create_invite_with_token(household)

    assert "no-store" in client.get(f"/invite/{token}").headers["Cache-Control"]


def test_page_of_a_cancelled_invite_gives_the_reason_and_no_name(
    client: Client, user_client: APIClient, household: Household
) -> None:
    invite, token = create_invite_with_token(household)
    user_client.delete(f"/invites/{invite.id}")

    response = client.get(f"/invite/{token}?language=en")

    assert response.status_code == 410
    assert "This invitation was cancelled." in response.text
    assert household.name not in response.text


def test_page_of_a_truncated_link_asks_for_the_whole_link(anonymous_client: APIClient) -> None:
    response = anonymous_client.get("/invite/4f2a")

    assert response.status_code == 404
    assert "Check that the link is complete" in response.text


def test_ios_app_links_come_from_settings(client: Client, settings: Settings) -> None:
    settings.APPLE_TEAM_ID = "TEAM123456"

    assert client.get("/.well-known/apple-app-site-association").json() == {
        "applinks": {
            "details": [
                {"appIDs": ["TEAM123456.co.alpelo.app"], "components": [{"/": "/invite/*"}]}
            ]
        }
    }


def test_android_app_links_come_from_settings(client: Client, settings: Settings) -> None:
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = ["AA:BB"]

    assert client.get("/.well-known/assetlinks.json").json() == [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": "co.alpelo.app",
                "sha256_cert_fingerprints": ["AA:BB"],
            },
        }
    ]
