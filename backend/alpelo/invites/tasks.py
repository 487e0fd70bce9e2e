from celery.schedules import crontab

from alpelo.core.scheduling import periodic_task
from alpelo.invites.services import delete_old_invites


@periodic_task(crontab(hour=8, minute=15))
def purge_invites() -> None:
    delete_old_invites()
