"""Tries every limit and feature of every plan through the API."""

import uuid
from collections.abc import Callable
from typing import Any

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from alpelo.catalog.data_files import load_catalog_data
from alpelo.catalog.plans import Feature, Limit, get_limit, get_plans, has_feature
from alpelo.clinics.models import Clinic
from alpelo.documents.models import Document
from alpelo.files.models import ContentType
from alpelo.files.services import BYTES_PER_MEGABYTE
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.sync.writes import write_household
from tests.accounts.factories import create_client
from tests.factories import (
    DEFAULT_FIELDS,
    create_household,
    create_membership,
    create_pet,
    create_stored_file,
)
from tests.files.samples import build_pdf
from tests.vet_links.factories import create_link

pytestmark = pytest.mark.django_db


def post_as_owner(household: Household, path: str, **body: Any) -> Any:
    ids = {"id": uuid.uuid4(), "household_id": household.id}
    return create_client(household.owner).post(path, ids | body)


def insert_rows(household: Household, rows: list[Any]) -> None:
    with write_household(household_id=household.id) as write:
        write.create_all(rows)


def add_pet(household: Household, total: int) -> Any:
    insert_rows(household, [Pet(household=household, species="dog") for _ in range(total - 1)])
    return post_as_owner(household, "/pets", name="Toby", species="dog")


def invite_member(household: Household, total: int) -> Any:
    for _ in range(total - 2):
        create_membership(household)
    return post_as_owner(household, "/invites", role="viewer")


def add_document(household: Household, total: int) -> Any:
    pet = create_pet(household)
    file = create_stored_file(household, content_type=ContentType.PDF)
    fields = {"household": household, "pet": pet, "file": file, **DEFAULT_FIELDS[Document]}
    insert_rows(household, [Document(**fields) for _ in range(total - 1)])
    body = {"pet_id": pet.id, "file_key": file.key, "title": "Hemograma", "type": "lab"}
    return post_as_owner(household, "/documents", **body)


def upload_file(household: Household, megabyte_count: int) -> Any:
    """Past the plan's limit the file has one byte too many, not a whole megabyte."""
    allowed_bytes = get_limit(plan=household.plan, limit=Limit.FILE_MEGABYTES) * BYTES_PER_MEGABYTE
    byte_count = min(megabyte_count * BYTES_PER_MEGABYTE, allowed_bytes + 1)
    content = build_pdf(padding_bytes=byte_count - 2000).ljust(byte_count, b"\n")
    file = SimpleUploadedFile("lab.pdf", content)
    body = {"household_id": household.id, "key": uuid.uuid4(), "file": file}
    return create_client(household.owner).post("/files", body, format="multipart")


def add_clinic(household: Household, total: int) -> Any:
    insert_rows(household, [Clinic(household=household) for _ in range(total - 1)])
    return post_as_owner(household, "/clinics", name="El Parque", phone="+576015550142")


def add_vet_link(
    household: Household, total: int = 1, *, scope: str = "card", days: int = 1
) -> Any:
    pet = create_pet(household)
    for _ in range(total - 1):
        create_link(pet)
    return post_as_owner(household, "/vet-links", pet_id=pet.id, scope=scope, days=days)


def add_owned_household(household: Household, total: int) -> Any:
    owner = household.owner
    if total == 1:
        household.delete()
    for _ in range(total - 2):
        create_household(owner=owner)
    return create_client(owner).post("/households", {"id": uuid.uuid4(), "name": "Finca"})


def choose_appearance(household: Household, field: str, position: int) -> Any:
    codes = [row["code"] for row in load_catalog_data()[f"{field}s"]] + ["past_the_last_one"]
    body = {field: codes[position - 1]}
    return create_client(household.owner).patch(f"/households/{household.id}", body)


def request_report(household: Household, **body: Any) -> Any:
    return post_as_owner(household, "/reports", pet_id=create_pet(household).id, **body)


def get_as_owner(household: Household, path: str) -> Any:
    return create_client(household.owner).get(path)


def request_totals(household: Household) -> Any:
    return get_as_owner(household, f"/households/{household.id}/expense-totals")


def request_book(household: Household) -> Any:
    return get_as_owner(household, f"/pets/{create_pet(household).id}/book")


# Limit -> the request that takes a new household to the given value.
LIMIT_ATTEMPTS: dict[str, Callable[[Household, int], Any]] = {
    "active_pets": add_pet,
    "members": invite_member,
    "documents_per_pet": add_document,
    "file_megabytes": upload_file,
    "clinics": add_clinic,
    "vet_links": add_vet_link,
    "vet_link_days": lambda household, days: add_vet_link(household, days=days),
    "owned_households": add_owned_household,
    "themes": lambda household, position: choose_appearance(household, "theme", position),
    "decorations": lambda household, position: choose_appearance(household, "decoration", position),
}
# No plan lifts these, so the refusal is not about the plan.
ABSOLUTE_REFUSALS = {
    ("premium", "file_megabytes"): "file_too_large",
    ("premium", "themes"): "validation_error",
    ("premium", "decorations"): "validation_error",
}
FEATURE_ATTEMPTS: dict[Feature, Callable[[Household], Any]] = {
    Feature.EXPENSE_TOTALS: request_totals,
    Feature.BOOK: request_book,
    Feature.RECORD_PDF: lambda household: request_report(household, kind="record"),
    Feature.YEARLY_REPORT: lambda household: request_report(household, kind="yearly", year=2026),
    Feature.VET_LINK_SUMMARY: lambda household: add_vet_link(household, scope="summary"),
    Feature.VET_LINK_FULL: lambda household: add_vet_link(household, scope="full"),
}
# A periodic task sends it, and that task's tests cover each plan.
FEATURES_WITHOUT_A_ROUTE = {Feature.WEEKLY_SUMMARY}

LIMIT_CASES = [
    (plan["code"], limit, allowed)
    for plan in get_plans()
    for limit, allowed in plan["limits"].items()
]


def test_every_limit_of_the_catalog_has_an_attempt() -> None:
    assert {limit for _, limit, _ in LIMIT_CASES} == set(LIMIT_ATTEMPTS)


def test_every_feature_of_the_catalog_has_an_attempt_or_no_route() -> None:
    features = {feature for plan in get_plans() for feature in plan["features"]}

    assert features == set(FEATURE_ATTEMPTS) | FEATURES_WITHOUT_A_ROUTE


@pytest.mark.parametrize(("plan", "limit", "allowed"), LIMIT_CASES)
def test_last_allowed_value_is_accepted(plan: str, limit: str, allowed: int) -> None:
    response = LIMIT_ATTEMPTS[limit](create_household(plan=plan), allowed)

    assert response.status_code in (200, 201)


@pytest.mark.parametrize(("plan", "limit", "allowed"), LIMIT_CASES)
def test_first_value_past_the_limit_is_refused(plan: str, limit: str, allowed: int) -> None:
    body = LIMIT_ATTEMPTS[limit](create_household(plan=plan), allowed + 1).json()

    if (plan, limit) in ABSOLUTE_REFUSALS:
        assert body["code"] == ABSOLUTE_REFUSALS[plan, limit]
    else:
        assert (body["details"]["limit_name"], body["details"]["limit"]) == (limit, allowed)


@pytest.mark.parametrize("feature", FEATURE_ATTEMPTS)
@pytest.mark.parametrize("plan", [plan["code"] for plan in get_plans()])
def test_feature_works_only_on_the_plans_that_have_it(plan: str, feature: Feature) -> None:
    response = FEATURE_ATTEMPTS[feature](create_household(plan=plan))

    if has_feature(plan=plan, feature=feature):
        assert response.status_code in (200, 201, 202)
    else:
        assert response.json()["details"]["limit_name"] == feature
