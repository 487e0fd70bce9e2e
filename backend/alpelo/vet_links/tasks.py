from celery.schedules import crontab

from alpelo.core.scheduling import periodic_task
from alpelo.vet_links.services import delete_expired_links


@periodic_task(crontab(hour=8, minute=20))
def purge_vet_links() -> None:
    delete_expired_links()
