from uuid import UUID

from celery import shared_task
from celery.schedules import crontab

from alpelo.core.scheduling import periodic_task
from alpelo.sync.purge import (
    delete_old_idempotency_keys,
    find_purgeable_household_ids,
    purge_household,
)


@periodic_task(crontab(hour=8, minute=0))
def purge_deleted_records() -> None:
    """Queue one task per household, so that one failure delays no other."""
    for household_id in find_purgeable_household_ids():
        purge_household_records.delay(str(household_id))
    delete_old_idempotency_keys()


@shared_task
def purge_household_records(household_id: str) -> None:
    purge_household(household_id=UUID(household_id))
