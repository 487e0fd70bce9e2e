from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from django.db.models import QuerySet
from django.utils import timezone

from alpelo.core.scheduling import periodic_task
from alpelo.sync.writes import write_household
from alpelo.treatments.generation import extend_doses
from alpelo.treatments.models import Treatment


# Each treatment is due weekly. The short period is for a pet that has just been reactivated.
@periodic_task(crontab(minute="*/10"))
def extend_due_treatments() -> None:
    """Queue one task per household, so that one failure delays no other."""
    for household_id in _select_due_treatments().values_list("household_id", flat=True).distinct():
        extend_household_treatments.delay(str(household_id))


@shared_task
def extend_household_treatments(household_id: str) -> None:
    with write_household(household_id=UUID(household_id)) as write:
        for treatment in _select_due_treatments().filter(household_id=household_id):
            extend_doses(write=write, treatment=treatment)


def _select_due_treatments() -> QuerySet[Treatment]:
    return Treatment.objects.filter(
        extend_doses_at__lte=timezone.now(),
        deleted_at__isnull=True,
        pet__active=True,
        pet__deleted_at__isnull=True,
    )
