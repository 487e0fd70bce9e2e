"""Keeps age stamps, which are never withdrawn, true to a corrected birth date or species."""

from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from django.db.models import QuerySet
from django.utils import timezone

from alpelo.catalog.stamps import get_age_by_code, get_slot_codes
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.stamps.models import Stamp
from alpelo.stamps.progress import list_birthdays
from alpelo.stamps.services import get_stamp_instant
from alpelo.sync.writes import HouseholdWrite


def update_age_stamp_dates(*, write: HouseholdWrite, pet: Pet) -> None:
    """Date each age stamp on its birthday, even a future one, with one read and one update."""
    if pet.birth_date is None:
        return
    age_by_code = get_age_by_code()
    stamps = list(pet.stamp_set.filter(code__in=age_by_code))
    for stamp in stamps:
        birthday = pet.birth_date + relativedelta(years=age_by_code[stamp.code])
        stamp.awarded_at = get_stamp_instant(household=write.household, day=birthday)
    write.update_all(stamps, fields=["awarded_at"])


def get_reached_age(*, pet: Pet, household: Household) -> int:
    """Return the age in years, which stops at `pet.archived_at` and is 0 without a birth date."""
    last_day = timezone.localdate(pet.archived_at, ZoneInfo(household.time_zone))
    return len(list_birthdays(pet=pet, today=last_day))


def find_applicable_stamps(*, pet: Pet, age: int) -> QuerySet[Stamp]:
    """Omit the age stamps above `age` and those of another species."""
    slot_codes = get_slot_codes(pet.species)
    omitted_codes = [
        code
        for code, stamp_age in get_age_by_code().items()
        if stamp_age > age or code not in slot_codes
    ]
    return pet.stamp_set.filter(deleted_at=None).exclude(code__in=omitted_codes)
