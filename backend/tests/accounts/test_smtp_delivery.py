import socket
from collections.abc import Iterator
from email import message_from_bytes, policy
from email.message import EmailMessage

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from pytest_django import Settings
from rest_framework.test import APIClient

from tests.accounts.emails import request_code

EMAIL = "camila@example.com"
REFUSED_EMAIL = "nobody@example.com"


class RecordingHandler:
    """aiosmtpd finds its hooks by these method names."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []

    async def handle_RCPT(  # noqa: N802
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        if address == REFUSED_EMAIL:
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"


def use_smtp_on_free_port(settings: Settings) -> None:
    with socket.create_server(("127.0.0.1", 0)) as server:
        settings.EMAIL_HOST, settings.EMAIL_PORT = server.getsockname()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"


@pytest.fixture
def smtp_messages(settings: Settings) -> Iterator[list[EmailMessage]]:
    use_smtp_on_free_port(settings)
    handler = RecordingHandler()
    controller = Controller(handler, hostname=settings.EMAIL_HOST, port=settings.EMAIL_PORT)
    controller.start()
    yield handler.messages
    controller.stop()


def test_a_code_delivered_by_smtp_signs_in(
    anonymous_client: APIClient, smtp_messages: list[EmailMessage]
) -> None:
    anonymous_client.post("/auth/code", {"email": EMAIL})

    [message] = smtp_messages
    body = {"email": message["To"], "code": message["Subject"][:6]}
    assert anonymous_client.post("/auth/verify", body).json()["user"]["email"] == EMAIL


def test_the_email_shows_the_code_in_spanish_as_text_and_html(
    anonymous_client: APIClient, smtp_messages: list[EmailMessage]
) -> None:
    anonymous_client.post("/auth/code", {"email": EMAIL}, HTTP_ACCEPT_LANGUAGE="es-CO")

    [message] = smtp_messages
    code = message["Subject"][:6]
    parts = {part.get_content_type(): part.get_content() for part in message.iter_parts()}
    assert message["Subject"] == f"{code} es tu código de AlPelo"
    assert list(parts) == ["text/plain", "text/html"]
    assert all(code in part and "Vence en 10 minutos" in part for part in parts.values())


@pytest.mark.usefixtures("smtp_messages")
def test_a_refused_recipient_is_reported_on_the_email_field(anonymous_client: APIClient) -> None:
    response = anonymous_client.post("/auth/code", {"email": REFUSED_EMAIL})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["email"])


def test_the_user_is_told_when_smtp_is_down(
    anonymous_client: APIClient, settings: Settings
) -> None:
    use_smtp_on_free_port(settings)

    response = anonymous_client.post("/auth/code", {"email": EMAIL})

    assert response.status_code == 503
    assert response.json() == {
        "code": "email_unavailable",
        "message": "We could not send the email. Try again in a few minutes.",
    }


def test_a_failed_resend_keeps_the_previous_code(
    anonymous_client: APIClient, settings: Settings
) -> None:
    code = request_code(anonymous_client, EMAIL)
    use_smtp_on_free_port(settings)

    anonymous_client.post("/auth/code", {"email": EMAIL})

    assert anonymous_client.post("/auth/verify", {"email": EMAIL, "code": code}).status_code == 200
