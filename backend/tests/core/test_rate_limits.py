from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone
from pytest_django import Settings

from alpelo.core.models import RateLimitCounter
from alpelo.core.rate_limits import RateLimitedError, consume_rate_limit
from alpelo.core.tasks import purge_rate_limit_counters
from tests.concurrency import run_in_parallel

WINDOW = timedelta(minutes=5)


@pytest.fixture(autouse=True)
def configure_rate_limit(settings: Settings, db: None) -> None:
    settings.RATE_LIMITS = {"example": (2, WINDOW)}


def is_request_allowed(subject: str = "first") -> bool:
    try:
        consume_rate_limit(scope="example", subject=subject)
    except RateLimitedError:
        return False
    return True


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_do_not_exceed_the_limit() -> None:
    assert run_in_parallel([is_request_allowed] * 8).count(True) == 2


def test_the_count_restarts_after_the_window() -> None:
    assert [is_request_allowed() for _ in range(3)] == [True, True, False]

    with time_machine.travel(timezone.now() + WINDOW):
        assert [is_request_allowed() for _ in range(3)] == [True, True, False]


def test_the_purge_keeps_only_current_counters() -> None:
    is_request_allowed("expired")

    with time_machine.travel(timezone.now() + WINDOW):
        is_request_allowed("current")
        purge_rate_limit_counters()

        assert RateLimitCounter.objects.get().expires_at > timezone.now()
