from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from alpelo.catalog.plans import Plan
from alpelo.reports.yearly_report import load_yearly_report
from alpelo.stamps.birthdays import update_age_stamp_dates
from alpelo.sync.writes import write_household
from tests.accounts.factories import create_client
from tests.factories import create_household, create_pet
from tests.stamps.queries import list_stamp_codes

pytestmark = pytest.mark.django_db


@pytest.fixture
def pet(time_machine):
    """A dog that has the stamps of the ages 1, 3 and 7."""
    time_machine.move_to("2027-01-14T10:00:00-05:00")
    return create_pet(create_household(plan=Plan.STANDARD), birth_date=date(2015, 6, 1))


def edit_pet(pet, **changes):
    response = create_client(pet.household.owner).patch(f"/pets/{pet.id}", changes, format="json")
    assert response.status_code == 200
    pet.refresh_from_db()


def request_book(pet, etag=""):
    client = create_client(pet.household.owner)
    return client.get(f"/pets/{pet.id}/book", headers={"If-None-Match": etag})


def read_moments(pet, etag=""):
    moments = request_book(pet, etag).json()["moments"]
    return {stamp["code"]: stamp["awarded_at"][:10] for stamp in moments}


@pytest.mark.parametrize(
    ("birth_date", "expected"),
    [
        ("2023-02-10", {"dog_age_1": "2024-02-10", "dog_age_3": "2026-02-10"}),
        ("2024-02-29", {"dog_age_1": "2025-02-28"}),
        ("2026-01-14", {"dog_age_1": "2027-01-14"}),
        ("2026-01-15", {}),
        (None, {}),
    ],
)
def test_book_has_the_birthdays_of_a_birth_date_corrected_since_the_etag(pet, birth_date, expected):
    etag = request_book(pet)["ETag"]

    edit_pet(pet, birth_date=birth_date)

    assert read_moments(pet, etag) == expected


def test_corrected_birth_date_withdraws_no_stamp(pet):
    edit_pet(pet, birth_date="2026-06-01")

    assert {"dog_age_1", "dog_age_3", "dog_age_7"} <= list_stamp_codes(pet)


def test_omitted_birthday_returns_to_the_book_on_its_day_without_a_write(pet, time_machine):
    edit_pet(pet, birth_date="2026-01-15")
    etag = request_book(pet)["ETag"]

    time_machine.move_to("2027-01-15T00:00:00-05:00")

    assert read_moments(pet, etag) == {"dog_age_1": "2027-01-15"}


def test_omitted_birthday_does_not_return_while_the_pet_is_archived(pet, time_machine):
    edit_pet(pet, birth_date="2026-01-15")
    edit_pet(pet, active=False)

    time_machine.move_to("2027-01-20T10:00:00-05:00")

    assert read_moments(pet) == {}


def test_book_has_only_the_birthdays_of_the_current_species(pet):
    edit_pet(pet, species="cat")
    etag = request_book(pet)["ETag"]

    edit_pet(pet, species="dog")

    assert list(read_moments(pet, etag)) == ["dog_age_1", "dog_age_3", "dog_age_7"]


def test_yearly_report_omits_a_birthday_later_in_the_year(pet):
    edit_pet(pet, birth_date="2026-06-01")

    report = load_yearly_report(pet=pet, year=2027)

    assert "One candle" not in [title["en"] for title in report.stamp_titles.items]


def test_updating_the_dates_takes_two_queries_for_any_number_of_stamps(pet):
    edit_pet(pet, species="cat")

    with (
        write_household(household_id=pet.household_id) as write,
        CaptureQueriesContext(connection) as queries,
    ):
        update_age_stamp_dates(write=write, pet=pet)

    assert len(queries) == 2
