from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from dateutil.relativedelta import relativedelta
from django.db.models import Q, QuerySet
from django.utils import timezone

from alpelo.catalog.stamps import RuleType, get_rules
from alpelo.core.scheduling import periodic_task
from alpelo.pets.models import Pet
from alpelo.stamps.services import award_all_stamps
from alpelo.sync.writes import write_household

# Covers other time zones and missed runs. After that, the pet's next record awards the stamp.
BIRTHDAY_MARGIN = timedelta(days=2)


@periodic_task(crontab(hour=12, minute=0))
def award_birthday_stamps() -> None:
    """Award the age stamps, which time completes without any write, in one task per household."""
    for household_id in _select_birthday_pets().values_list("household_id", flat=True).distinct():
        award_household_birthday_stamps.delay(str(household_id))


@shared_task
def award_household_birthday_stamps(household_id: str) -> None:
    with write_household(household_id=UUID(household_id)) as write:
        for pet in _select_birthday_pets().filter(household_id=household_id):
            award_all_stamps(write=write, pet=pet)


def _select_birthday_pets() -> QuerySet[Pet]:
    today = timezone.now().date()
    has_birthday = Q()
    for rule in get_rules().values():
        if rule.measure.type == RuleType.AGE:
            born_on = today - relativedelta(years=rule.threshold)
            has_birthday |= Q(
                birth_date__range=(born_on - BIRTHDAY_MARGIN, born_on + BIRTHDAY_MARGIN)
            )
    return Pet.objects.filter(has_birthday, active=True, deleted_at__isnull=True)
