"""The worker runs one task at a time, so a task's end implies the end of all earlier ones."""

import uuid

from celery import shared_task

from dev.e2e.process_state import set_clock
from dev.e2e.redis_store import build_key, redis_client

WORKER_TIMEOUT_SECONDS = 90


@shared_task
def set_worker_clock(timestamp: float) -> None:
    set_clock(timestamp=timestamp)


@shared_task
def send_reply(reply_key: str) -> None:
    redis_client.rpush(reply_key, "")


def wait_for_queued_tasks() -> None:
    reply_key = build_key(f"reply:{uuid.uuid4()}")
    send_reply.delay(reply_key)
    if redis_client.blpop([reply_key], timeout=WORKER_TIMEOUT_SECONDS) is None:
        raise TimeoutError(f"The Celery worker did not reply in {WORKER_TIMEOUT_SECONDS} seconds")
