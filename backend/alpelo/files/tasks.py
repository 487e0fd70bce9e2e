from uuid import UUID

from celery import shared_task
from celery.schedules import crontab

from alpelo.core.scheduling import periodic_task
from alpelo.files.services import delete_expired_files, find_expired_files


@periodic_task(crontab(hour=8, minute=30))
def clean_up_files() -> None:
    """Queue one task per household, so that one failure delays no other."""
    for household_id in find_expired_files().values_list("household_id", flat=True).distinct():
        clean_up_household_files.delay(str(household_id))


@shared_task
def clean_up_household_files(household_id: str) -> None:
    delete_expired_files(household_id=UUID(household_id))
