from smtplib import SMTPDataError
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core import mail
from pytest_django import DjangoCaptureOnCommitCallbacks
from rest_framework.test import APIClient

from alpelo.accounts.models import User
from alpelo.feedback.models import Feedback
from alpelo.feedback.tasks import email_pending_feedback

BODY = {"topic": "idea", "message": "Más sellos <3", "app_version": "1.0.0", "platform": "ios"}


def test_feedback_is_stored(user: User, user_client: APIClient) -> None:
    response = user_client.post("/feedback", BODY)

    assert response.status_code == 204
    assert Feedback.objects.values(*BODY).get(user=user) == BODY


def test_feedback_is_emailed_to_the_configured_address(
    user: User,
    user_client: APIClient,
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
) -> None:
    with django_capture_on_commit_callbacks(execute=True):
        user_client.post("/feedback", BODY)

    [email] = mail.outbox
    assert (email.to, email.reply_to) == ([settings.FEEDBACK_EMAIL], [user.email])
    assert BODY["message"] in email.body


def test_feedback_that_could_not_be_emailed_is_sent_once_later(
    user_client: APIClient, django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks
) -> None:
    with (
        patch("django.core.mail.EmailMessage.send", side_effect=ConnectionRefusedError),
        django_capture_on_commit_callbacks(execute=True),
    ):
        user_client.post("/feedback", BODY)

    email_pending_feedback()
    email_pending_feedback()

    assert len(mail.outbox) == 1


@pytest.mark.usefixtures("isolate_task_failures")
def test_refused_feedback_delays_no_other(user: User) -> None:
    Feedback.objects.bulk_create([Feedback(user=user, message=text) for text in ("Uno", "Dos")])

    with patch("django.core.mail.EmailMessage.send", side_effect=[SMTPDataError(550, "Spam"), 1]):
        email_pending_feedback()

    assert Feedback.objects.exclude(emailed_at=None).count() == 1


@pytest.mark.parametrize("message", ["  ", "a" * 5001], ids=["blank", "too long"])
def test_an_invalid_message_is_refused(user_client: APIClient, message: str) -> None:
    response = user_client.post("/feedback", {"message": message})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["message"])


def test_feedback_is_limited_per_user(user_client: APIClient) -> None:
    statuses = [user_client.post("/feedback", BODY).status_code for _ in range(11)]

    assert statuses == [204] * 10 + [429]
