"""Reads one calendar year of a pet's record. Every list is bounded, so that it fits one page."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Generic, TypeVar

from django.db.models import Sum

from alpelo.catalog.data_files import load_catalog_data
from alpelo.pets.models import Pet
from alpelo.reports.dose_totals import count_dose_totals, find_countable_doses
from alpelo.reports.weight_chart import WeightChart, build_weight_chart
from alpelo.stamps.birthdays import find_applicable_stamps, get_reached_age
from alpelo.treatments.counts import DoseCounts
from alpelo.treatments.models import Treatment
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit

MAXIMUM_ROW_COUNT = 5

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Excerpt(Generic[ItemT]):
    items: Sequence[ItemT]
    total_count: int

    @property
    def omitted_count(self) -> int:
        return self.total_count - len(self.items)


@dataclass(frozen=True)
class MonthActivity:
    first_day: date
    vaccine_count: int
    deworming_count: int
    visit_count: int


@dataclass(frozen=True)
class YearlyReport:
    pet: Pet
    year: int
    today: date
    months: list[MonthActivity]
    vaccines: Excerpt[Vaccine]
    visits: Excerpt[Visit]
    treatments: Excerpt[Treatment]
    stamp_titles: Excerpt[dict[str, str]]
    deworming_count: int
    doses: DoseCounts
    weight_chart: WeightChart | None
    expenses: list[tuple[str, int]]
    """Category and amount, largest first."""

    @property
    def expense_total(self) -> int:
        return sum(amount for _, amount in self.expenses)


def load_yearly_report(*, pet: Pet, year: int) -> YearlyReport:
    """Instants are assigned to a year in the active time zone."""
    vaccines = list(
        pet.vaccine_set.filter(deleted_at=None, given_on__year=year).order_by("-given_on", "name")
    )
    dewormings = list(pet.deworming_set.filter(deleted_at=None, given_on__year=year))
    visits = list(pet.visit_set.filter(deleted_at=None, on__year=year).order_by("-on"))
    weights = pet.weight_set.filter(deleted_at=None, on__year=year).order_by("on", "created_at")
    expenses = pet.expense_set.filter(deleted_at=None, on__year=year)

    vaccine_months = Counter(vaccine.given_on.month for vaccine in vaccines)
    deworming_months = Counter(deworming.given_on.month for deworming in dewormings)
    visit_months = Counter(visit.on.month for visit in visits)
    return YearlyReport(
        pet=pet,
        year=year,
        today=pet.household.get_today(),
        months=[
            MonthActivity(
                date(year, month, 1),
                vaccine_months[month],
                deworming_months[month],
                visit_months[month],
            )
            for month in range(1, 13)
        ],
        vaccines=_build_excerpt(vaccines),
        visits=_build_excerpt(visits),
        treatments=_build_excerpt(_list_treatments(pet, year)),
        stamp_titles=_build_excerpt(_list_stamp_titles(pet, year)),
        deworming_count=len(dewormings),
        doses=count_dose_totals(doses=find_countable_doses(pet=pet).filter(due_at__year=year)),
        weight_chart=build_weight_chart(list(weights)),
        expenses=list(
            expenses.values_list("category").annotate(total=Sum("amount_cop")).order_by("-total")
        ),
    )


def _build_excerpt(items: Sequence[ItemT]) -> Excerpt[ItemT]:
    return Excerpt(items[:MAXIMUM_ROW_COUNT], len(items))


def _list_treatments(pet: Pet, year: int) -> list[Treatment]:
    """Return the treatments that ran at any time in `year`."""
    treatments = pet.treatment_set.filter(deleted_at=None, start__year__lte=year)
    running = treatments.exclude(end__year__lt=year).exclude(stopped_at__year__lt=year)
    return list(running.order_by("-start"))


def _list_stamp_titles(pet: Pet, year: int) -> list[dict[str, str]]:
    title_by_code = {stamp["code"]: stamp["title"] for stamp in load_catalog_data()["stamps"]}
    age = get_reached_age(pet=pet, household=pet.household)
    stamps = find_applicable_stamps(pet=pet, age=age).filter(awarded_at__year=year)
    return [title_by_code[stamp.code] for stamp in stamps.order_by("-awarded_at")]
