from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from django.db.models import F, QuerySet
from django.utils import timezone

from alpelo.core.scheduling import periodic_task
from alpelo.sync.writes import write_household
from alpelo.treatments.generation import extend_doses
from alpelo.treatments.models import MISSED_AFTER, Dose, Treatment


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


# Upcoming doses stay, so that a pet reactivated offline has its reminders at once.
@periodic_task(crontab(minute=25))
def cancel_archived_pet_doses() -> None:
    """Cancel the doses that an inactive pet missed, since nobody could record them."""
    for household_id in _select_lapsed_doses().values_list("household_id", flat=True).distinct():
        cancel_household_lapsed_doses.delay(str(household_id))


@shared_task
def cancel_household_lapsed_doses(household_id: str) -> None:
    with write_household(household_id=UUID(household_id)) as write:
        for dose in _select_lapsed_doses().filter(household_id=household_id):
            write.delete(dose)


def _select_lapsed_doses() -> QuerySet[Dose]:
    """Select the unrecorded doses that became missed while their pet was inactive."""
    return Dose.objects.filter(
        pet__archived_at__isnull=False,
        due_at__gt=F("pet__archived_at") - MISSED_AFTER,
        due_at__lte=timezone.now() - MISSED_AFTER,
        given_at__isnull=True,
        skipped_at__isnull=True,
        deleted_at__isnull=True,
    )


def _select_due_treatments() -> QuerySet[Treatment]:
    return Treatment.objects.filter(
        extend_doses_at__lte=timezone.now(),
        deleted_at__isnull=True,
        pet__active=True,
        pet__deleted_at__isnull=True,
    )
