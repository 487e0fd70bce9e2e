from datetime import timedelta

from celery.schedules import crontab
from dateutil.relativedelta import relativedelta
from django.db.models import Q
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
    """Award the age stamps, which time completes without any write."""
    today = timezone.now().date()
    has_birthday = Q()
    for rule in get_rules().values():
        if rule.measure.type == RuleType.AGE:
            born_on = today - relativedelta(years=rule.threshold)
            has_birthday |= Q(
                birth_date__range=(born_on - BIRTHDAY_MARGIN, born_on + BIRTHDAY_MARGIN)
            )
    pets = Pet.objects.filter(has_birthday, active=True, deleted_at__isnull=True)
    for household_id in pets.values_list("household_id", flat=True).distinct():
        with write_household(household_id=household_id) as write:
            for pet in pets.filter(household_id=household_id):
                award_all_stamps(write=write, pet=pet)
