from datetime import date

import pytest
from django.utils import timezone

from alpelo.catalog.plans import Plan
from alpelo.expenses.models import MAX_AMOUNT_COP, Expense, ExpenseCategory
from alpelo.weights.models import Weight
from tests.accounts.factories import create_client
from tests.factories import (
    create_household,
    create_pet,
    create_record,
    save_record,
    update_household,
)

NO_AMOUNTS = dict.fromkeys(ExpenseCategory.values, 0)

pytestmark = pytest.mark.django_db


@pytest.fixture
def pet():
    return create_pet(create_household(plan=Plan.STANDARD))


def create_expense(pet, on=date(2026, 12, 5), amount_cop=1000, category="food"):
    return create_record(Expense, pet, on=on, amount_cop=amount_cop, category=category)


def request_totals(pet, etag=""):
    client = create_client(pet.household.owner)
    path = f"/households/{pet.household_id}/expense-totals"
    return client.get(path, headers={"If-None-Match": etag})


def test_adds_up_each_calendar_month_by_category(pet):
    create_expense(pet, date(2026, 11, 30), 7000, "grooming")
    create_expense(pet, date(2026, 12, 1), 45_000, "food")
    create_expense(pet, date(2026, 12, 15), 85_000, "vet")
    create_expense(pet, date(2026, 12, 31), 5000, "food")

    assert request_totals(pet).json() == [
        {
            "pet_id": str(pet.id),
            "month": "2026-11-01",
            "expense_count": 1,
            "amounts_cop": NO_AMOUNTS | {"grooming": 7000},
        },
        {
            "pet_id": str(pet.id),
            "month": "2026-12-01",
            "expense_count": 3,
            "amounts_cop": NO_AMOUNTS | {"food": 50_000, "vet": 85_000},
        },
    ]


def test_has_one_total_per_pet_archived_ones_included(pet):
    archived_pet = create_pet(pet.household)
    create_expense(pet, amount_cop=100)
    create_expense(archived_pet, amount_cop=20)
    save_record(archived_pet, active=False)

    amounts = {row["pet_id"]: row["amounts_cop"]["food"] for row in request_totals(pet).json()}

    assert amounts == {str(pet.id): 100, str(archived_pet.id): 20}


def test_total_can_exceed_32_bits(pet):
    for _ in range(3):
        create_expense(pet, amount_cop=MAX_AMOUNT_COP)

    assert request_totals(pet).json()[0]["amounts_cop"]["food"] == 3 * MAX_AMOUNT_COP


def test_omits_a_deleted_expense(pet):
    save_record(create_expense(pet), deleted_at=timezone.now())

    assert request_totals(pet).json() == []


def test_omits_the_expenses_of_another_household(pet):
    create_expense(create_pet(create_household()))

    assert request_totals(pet).json() == []


def test_omits_the_expenses_of_a_pet_deleted_since_the_etag(pet):
    create_expense(pet)
    etag = request_totals(pet)["ETag"]
    save_record(pet, deleted_at=timezone.now())

    assert request_totals(pet, etag).json() == []


def test_includes_an_expense_added_since_the_etag(pet):
    etag = request_totals(pet)["ETag"]
    create_expense(pet)

    assert len(request_totals(pet, etag).json()) == 1


def test_answers_304_when_only_other_record_types_changed(pet):
    etag = request_totals(pet)["ETag"]
    create_record(Weight, pet)

    assert request_totals(pet, etag).status_code == 304


def test_refuses_a_current_etag_after_a_downgrade(pet):
    etag = request_totals(pet)["ETag"]
    update_household(pet.household, plan=Plan.FREE)

    assert request_totals(pet, etag).json()["code"] == "plan_limit_reached"
