"""An email backend that keeps messages in Redis, where both the API and the worker reach them."""

import json
from collections.abc import Sequence
from typing import Any, cast

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.e2e.redis_store import build_key, redis_client

MAILBOX_KEY = build_key("mailbox")


class MailboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            fields = {"to": message.to, "subject": message.subject, "body": message.body}
            redis_client.rpush(MAILBOX_KEY, json.dumps(fields, default=str))
        return len(email_messages)


def list_emails() -> list[dict[str, Any]]:
    entries = cast(list[bytes], redis_client.lrange(MAILBOX_KEY, 0, -1))
    return [json.loads(entry) for entry in entries]


def clear_mailbox() -> None:
    redis_client.delete(MAILBOX_KEY)
