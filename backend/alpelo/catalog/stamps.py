"""The stamps of `data/stamps.json`, their rules, and the slots of each species."""

from dataclasses import dataclass
from functools import cache

from django.db import models

from alpelo.catalog.data_files import load_catalog_data

UNCOUNTED_CODES = ("rescued", "welcome")
"""Stamps that any species can have, outside its slots."""


class RuleType(models.TextChoices):
    RECORDS = "records"
    PROFILE = "profile"
    AGE = "age"
    COLLECTION = "collection"
    EARLY_USER = "early_user"


@dataclass(frozen=True)
class Measure:
    """What a rule counts. Rules that differ only in their threshold share a measure."""

    type: RuleType
    record_type: str | None
    field: str
    """When not empty, only a row whose `field` is in `values`, or else is not blank, counts."""
    values: tuple[str, ...]
    unit: str
    """`record`, or the period (`day`, `month`, `year`) within which records count as one."""


@dataclass(frozen=True)
class Rule:
    measure: Measure
    threshold: int


@cache
def get_rules() -> dict[str, Rule]:
    return {
        row["code"]: Rule(
            Measure(
                RuleType(row["type"]),
                row["record_type"],
                row["field"],
                tuple(row["values"]),
                row["unit"],
            ),
            row["threshold"],
        )
        for row in load_catalog_data()["stamp_rules"]
    }


@cache
def get_slot_codes(species: str) -> frozenset[str]:
    rows = load_catalog_data()["stamp_slots"]
    return frozenset(next(row["codes"] for row in rows if row["species"] == species))


@cache
def get_automatic_stamps(species: str) -> dict[str, Rule]:
    """Return the rule of each automatic stamp of `species`, by stamp code, in catalog order."""
    codes = get_slot_codes(species).union(UNCOUNTED_CODES)
    return {
        row["code"]: get_rules()[row["rule"]]
        for row in load_catalog_data()["stamps"]
        if row["code"] in codes and row["rule"] is not None
    }


def is_milestone(*, code: str, species: str) -> bool:
    return code in get_slot_codes(species) and code not in get_automatic_stamps(species)


@cache
def get_age_by_code() -> dict[str, int]:
    """Return the age in years that each age stamp of every species celebrates."""
    rules = get_rules()
    return {
        row["code"]: rules[row["rule"]].threshold
        for row in load_catalog_data()["stamps"]
        if row["rule"] is not None and rules[row["rule"]].measure.type == RuleType.AGE
    }


@cache
def get_moment_codes() -> frozenset[str]:
    """Return the codes of every species' milestones and birthdays, which the book lists."""
    milestone_codes = (row["code"] for row in load_catalog_data()["stamps"] if row["rule"] is None)
    return frozenset(milestone_codes).union(get_age_by_code())
