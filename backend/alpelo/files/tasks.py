from celery.schedules import crontab

from alpelo.core.scheduling import periodic_task
from alpelo.files.services import delete_unreferenced_files


@periodic_task(crontab(hour=8, minute=30))
def clean_up_files() -> None:
    delete_unreferenced_files()
