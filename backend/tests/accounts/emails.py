from django.core import mail
from rest_framework.test import APIClient


def request_code(client: APIClient, email: str) -> str:
    """Ask for a sign-in code and return it, read from the email's subject."""
    assert client.post("/auth/code", {"email": email}).status_code == 204
    return str(mail.outbox[-1].subject)[:6]


def get_different_code(code: str) -> str:
    return f"{(int(code) + 1) % 1_000_000:06d}"
