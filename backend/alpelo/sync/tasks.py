from celery.schedules import crontab

from alpelo.core.scheduling import periodic_task
from alpelo.sync.purge import purge_expired_rows


@periodic_task(crontab(hour=8, minute=0))
def purge_deleted_records() -> None:
    purge_expired_rows()
