"""The plans of `data/plans.json`, which lists them from the lowest to the highest."""

from typing import TypedDict

from django.db import models

from alpelo.catalog.data_files import load_catalog_data


class Plan(models.TextChoices):
    FREE = "free"
    STANDARD = "standard"
    PREMIUM = "premium"


class Limit(models.TextChoices):
    ACTIVE_PETS = "active_pets"
    MEMBERS = "members"
    DOCUMENTS_PER_PET = "documents_per_pet"
    FILE_MEGABYTES = "file_megabytes"
    CLINICS = "clinics"
    VET_LINKS = "vet_links"
    VET_LINK_DAYS = "vet_link_days"
    OWNED_HOUSEHOLDS = "owned_households"
    THEMES = "themes"
    DECORATIONS = "decorations"


class Feature(models.TextChoices):
    EXPENSE_TOTALS = "expense_totals"
    RECORD_PDF = "record_pdf"
    BOOK = "book"
    VET_LINK_SUMMARY = "vet_link_summary"
    VET_LINK_FULL = "vet_link_full"
    WEEKLY_SUMMARY = "weekly_summary"
    YEARLY_REPORT = "yearly_report"


class StoreProduct(TypedDict):
    id: str
    period: str


class PlanDefinition(TypedDict):
    code: str
    name: dict[str, str]
    limits: dict[str, int]
    is_vet_link_limit_per_pet: bool
    features: list[str]
    products: list[StoreProduct]


def get_plans() -> list[PlanDefinition]:
    plans: list[PlanDefinition] = load_catalog_data()["plans"]
    return plans


def get_plan(plan: str) -> PlanDefinition:
    return next(definition for definition in get_plans() if definition["code"] == plan)


def get_plans_by_product_id() -> dict[str, str]:
    return {product["id"]: plan["code"] for plan in get_plans() for product in plan["products"]}


def get_limit(*, plan: str, limit: Limit) -> int:
    return get_plan(plan)["limits"][limit]


def has_feature(*, plan: str, feature: Feature) -> bool:
    return feature in get_plan(plan)["features"]
