from celery.schedules import crontab
from django.utils import timezone

from alpelo.core.models import RateLimitCounter
from alpelo.core.scheduling import periodic_task


@periodic_task(crontab(minute=5))
def purge_rate_limit_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lte=timezone.now()).delete()
