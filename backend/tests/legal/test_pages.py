import re

import pytest
from django.conf import settings
from django.test import Client


@pytest.mark.parametrize(
    ("url", "expected_heading"),
    [
        ("/legal/privacy", "Política de privacidad"),
        ("/legal/privacy?language=en", "Privacy policy"),
        ("/legal/privacy?language=unknown", "Política de privacidad"),
        ("/legal/terms?language=es", "Términos de uso"),
        ("/legal/terms?language=en", "Terms of use"),
        ("/legal/delete-account", "Eliminar tu cuenta"),
        ("/legal/delete-account?language=en", "Delete your account"),
    ],
)
def test_a_page_opens_in_the_requested_language(
    client: Client, url: str, expected_heading: str
) -> None:
    assert f"<h1>{expected_heading}</h1>" in client.get(url).text


def test_the_privacy_policy_names_its_version_and_the_data_controller(client: Client) -> None:
    page = client.get("/legal/privacy").text

    assert settings.POLICY_VERSION in page
    assert settings.LEGAL_ENTITY_NAME in page
    assert settings.SUPPORT_EMAIL in page


def test_this_server_serves_the_fonts_of_a_page(client: Client) -> None:
    font_urls = re.findall(r"url\((.+?)\)", client.get("/legal/terms").text)

    assert [client.get(url)["Content-Type"] for url in font_urls] == ["font/ttf"] * 3
