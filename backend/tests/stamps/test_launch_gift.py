"""The gift with its default end, and the themes and decorations that it unlocks."""

from collections.abc import Iterator
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

import pytest
import time_machine

from alpelo.catalog.data_files import load_catalog_data
from alpelo.catalog.plans import Plan
from alpelo.households.models import Household
from tests.accounts.factories import create_client, create_user
from tests.factories import create_household, create_pet, update_household
from tests.stamps.queries import list_stamp_codes

COLOMBIA = ZoneInfo("America/Bogota")
LAST_SECOND = datetime(2026, 12, 31, 23, 59, 59, 999_999, tzinfo=COLOMBIA)
NEXT_SECOND = datetime(2027, 1, 1, 0, 0, 0, tzinfo=COLOMBIA)

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def clock() -> Iterator[time_machine.Traveller]:
    with time_machine.travel(NEXT_SECOND, tick=False) as traveller:
        yield traveller


def patch_household(household: Household, **body: str) -> Any:
    return create_client(household.owner).patch(f"/households/{household.id}", body, format="json")


@pytest.mark.parametrize("body", [{"theme": "candles"}, {"decoration": "crown"}])
@pytest.mark.parametrize(("instant", "status"), [(LAST_SECOND, 200), (NEXT_SECOND, 403)])
def test_gift_unlocks_every_choice_through_its_last_second(
    clock: time_machine.Traveller, instant: datetime, status: int, body: dict[str, str]
) -> None:
    clock.move_to(instant)

    assert patch_household(create_household(), **body).status_code == status


@pytest.mark.parametrize(("instant", "status"), [(LAST_SECOND, 200), (NEXT_SECOND, 403)])
def test_gift_unlocks_the_book_through_its_last_second(
    clock: time_machine.Traveller, instant: datetime, status: int
) -> None:
    clock.move_to(instant)
    pet = create_pet(create_household())

    assert create_client(pet.household.owner).get(f"/pets/{pet.id}/book").status_code == status


@pytest.mark.parametrize(("created_at", "is_awarded"), [(LAST_SECOND, True), (NEXT_SECOND, False)])
def test_only_an_early_user_gets_the_welcome_stamp(created_at: datetime, is_awarded: bool) -> None:
    household = create_household(owner=create_user(created_at=created_at))

    assert ("welcome" in list_stamp_codes(create_pet(household))) is is_awarded


@pytest.mark.parametrize(
    ("plan", "field", "expected_count"),
    [
        (Plan.FREE, "theme", 2),
        (Plan.FREE, "decoration", 2),
        (Plan.STANDARD, "theme", 7),
        (Plan.STANDARD, "decoration", 5),
        (Plan.PREMIUM, "theme", 10),
        (Plan.PREMIUM, "decoration", 7),
    ],
)
def test_plan_allows_its_number_of_choices(plan: Plan, field: str, expected_count: int) -> None:
    household = create_household(plan=plan)
    codes = [row["code"] for row in load_catalog_data()[f"{field}s"]]

    responses = [patch_household(household, **{field: code}) for code in codes]

    assert sum(response.status_code == 200 for response in responses) == expected_count


def test_refusal_names_the_plan_that_has_the_choice(household: Household) -> None:
    response = patch_household(household, theme="candles")

    assert response.json()["details"] == {
        "limit_name": "themes",
        "limit": 2,
        "required_plan": "premium",
    }


def test_locked_choice_stays_saved_through_other_changes(household: Household) -> None:
    update_household(household, theme="candles")

    response = patch_household(household, theme="candles", decoration="bow_tie")

    assert (response.json()["theme"], response.json()["decoration"]) == ("candles", "bow_tie")


def test_decoration_can_be_removed(household: Household) -> None:
    update_household(household, decoration="crown")

    assert patch_household(household, decoration="").json()["decoration"] == ""


@pytest.mark.parametrize("code", ["", "unknown"])
def test_unknown_theme_is_refused(household: Household, code: str) -> None:
    assert list(patch_household(household, theme=code).json()["fields"]) == ["theme"]
