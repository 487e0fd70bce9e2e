"""The vaccine schedule of `data/vaccine_schedule.json` and its groups."""

from datetime import date
from typing import Literal, TypedDict

from dateutil.relativedelta import relativedelta

from alpelo.catalog.data_files import load_catalog_data

PERIOD_UNITS = {
    "day": relativedelta(days=1),
    "week": relativedelta(weeks=1),
    "month": relativedelta(months=1),
}


class Period(TypedDict):
    amount: int
    unit: Literal["day", "week", "month"]


class VaccineGroup(TypedDict):
    code: str
    species: list[str]
    name: dict[str, str]
    synonyms: list[str]
    is_optional: bool


class ScheduleEntry(TypedDict):
    code: str
    vaccine_group: str
    is_series: bool
    minimum_age: Period
    interval: Period


def get_vaccine_groups() -> dict[str, VaccineGroup]:
    return {group["code"]: group for group in load_catalog_data()["vaccine_groups"]}


def get_vaccine_schedule() -> dict[str, ScheduleEntry]:
    return {entry["code"]: entry for entry in load_catalog_data()["vaccine_schedule"]}


def is_scheduled_for_species(*, schedule_code: str, species: str) -> bool:
    entry = get_vaccine_schedule().get(schedule_code)
    return entry is not None and species in get_vaccine_groups()[entry["vaccine_group"]]["species"]


def compute_suggested_date(*, given_on: date, schedule_code: str) -> date:
    """Add the interval of `schedule_code`. Months clamp to the last day of a shorter month."""
    interval = get_vaccine_schedule()[schedule_code]["interval"]
    return given_on + PERIOD_UNITS[interval["unit"]] * interval["amount"]
