"""Rate limits counted under a row lock, because DRF's throttles are not atomic."""

import math

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.translation import ngettext
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from alpelo.core.errors import ApiError
from alpelo.core.models import RateLimitCounter


class RateLimitedError(ApiError):
    def __init__(self, *, retry_after_seconds: int) -> None:
        minute_count = math.ceil(retry_after_seconds / 60)
        message = ngettext(
            "Too many attempts. Try again in %(count)d minute.",
            "Too many attempts. Try again in %(count)d minutes.",
            minute_count,
        )
        super().__init__(
            status=429,
            code="rate_limited",
            message=message % {"count": minute_count},
            details={"retry_after_seconds": retry_after_seconds},
            headers={"Retry-After": str(retry_after_seconds)},
        )


def get_client_address(request: Request) -> str:
    """Return the client's IP address, trusting only the last PROXY_COUNT forwarding hops."""
    return str(BaseThrottle().get_ident(request))


@transaction.atomic
def consume_rate_limit(*, scope: str, subject: str) -> None:
    """Count one request of `subject`, or raise RateLimitedError past `RATE_LIMITS[scope]`."""
    limit, window = settings.RATE_LIMITS[scope]
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key=salted_hmac(scope, subject, algorithm="sha256").hexdigest(),
        defaults={"expires_at": now + window},
    )
    if counter.expires_at <= now:
        counter.request_count = 0
        counter.expires_at = now + window
    if counter.request_count >= limit:
        remaining_seconds = (counter.expires_at - now).total_seconds()
        raise RateLimitedError(retry_after_seconds=math.ceil(remaining_seconds))
    counter.request_count += 1
    counter.save()
