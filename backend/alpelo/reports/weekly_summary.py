"""Reads what the Monday email says about a household's active pets."""

from dataclasses import dataclass
from datetime import date, timedelta

from alpelo.dewormings.models import Deworming
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.reports.dose_totals import count_dose_totals
from alpelo.reports.due_items import DueItem, list_due_items
from alpelo.treatments.counts import DoseCounts
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit

WEEK = timedelta(weeks=1)


@dataclass(frozen=True)
class WeeklySummary:
    household: Household
    week_start: date
    week_end: date
    overdue_items: list[DueItem]
    upcoming_items: list[DueItem]
    last_week_doses: list[tuple[Pet, DoseCounts]]


def load_weekly_summary(*, household: Household, week_start: date) -> WeeklySummary:
    """Doses are assigned to a day in the active time zone."""
    week_end = week_start + timedelta(days=6)
    pets = list(household.pet_set.filter(active=True, deleted_at=None).order_by("name"))
    due_items = list_due_items(
        vaccines=Vaccine.objects.filter(pet__in=pets, deleted_at=None).prefetch_related("pet"),
        dewormings=Deworming.objects.filter(pet__in=pets, deleted_at=None).prefetch_related("pet"),
        visits=Visit.objects.filter(pet__in=pets, deleted_at=None).prefetch_related("pet"),
    )
    last_week = (week_start - WEEK, week_end - WEEK)
    dose_totals = [
        (pet, count_dose_totals(doses=pet.dose_set.filter(due_at__date__range=last_week)))
        for pet in pets
    ]
    return WeeklySummary(
        household=household,
        week_start=week_start,
        week_end=week_end,
        overdue_items=[item for item in due_items if item.due_on < week_start],
        upcoming_items=[item for item in due_items if week_start <= item.due_on <= week_end],
        last_week_doses=[(pet, totals) for pet, totals in dose_totals if totals != DoseCounts()],
    )
