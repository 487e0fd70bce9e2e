from datetime import UTC, date, datetime, timedelta
from decimal import Decimal

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone
from time_machine import TimeMachineFixture

from alpelo.dewormings.models import Deworming
from alpelo.documents.models import Document
from alpelo.expenses.models import Expense
from alpelo.feeding.models import FeedingSlot
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.sync.models import PetRecord
from alpelo.treatments.models import MISSED_AFTER, Dose, Treatment
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight
from tests.factories import create_pet, create_record, save_record
from tests.reports.history import create_history
from tests.reports.markup import create_pet_with_markup
from tests.reports.text import ParsedHtml
from tests.vet_links.factories import create_browser, create_link, fetch_vet_page

CARD_TEXTS = {"Beagle", "Ivermectina", "Epilepsia", "Giardia", "Drontal"}
SUMMARY_TEXTS = CARD_TEXTS | {"Fenobarbital", "9:58", "17.25", "Visita 2", "Visita 3", "Visita 4"}
FULL_TEXTS = SUMMARY_TEXTS | {"Visita 1", "Meloxicam", "1 given", "Concentrado", "Hemograma"}
PRIVATE_TEXTS = {"Guacal", "87654", "87,654", "@example.com", "Camila", "Casa Rincón", "Mora"}


def read_page(pet: Pet, *, scope: str = "full") -> str:
    return ParsedHtml(fetch_vet_page(pet, scope=scope)).text


def create_records_of_every_type(pet: Pet) -> None:
    save_record(pet, breed="Beagle", allergies=["Ivermectina"], conditions=["Epilepsia"])
    create_record(Vaccine, pet, name="Giardia")
    create_record(Deworming, pet, product="Drontal")
    treatment = create_record(Treatment, pet, medicine="Fenobarbital")
    given_at = datetime(2027, 1, 14, 14, 58, tzinfo=UTC)
    create_record(Dose, pet, treatment=treatment, given_at=given_at, given_by=pet.household.owner)
    create_record(Treatment, pet, medicine="Meloxicam", end=date(2027, 1, 13))
    create_record(Weight, pet, kg=Decimal("17.25"))
    for day in range(1, 5):
        create_record(Visit, pet, on=date(2026, 5, day), reason=f"Visita {day}")
    create_record(FeedingSlot, pet, food="Concentrado")
    create_record(Document, pet, title="Hemograma")
    create_record(Expense, pet, note="Guacal", amount_cop=87654)
    create_record(Vaccine, create_pet(pet.household, name="Mora"), name="Vacuna de Mora")


@pytest.mark.parametrize(
    ("scope", "expected"), [("card", CARD_TEXTS), ("summary", SUMMARY_TEXTS), ("full", FULL_TEXTS)]
)
def test_a_scope_reveals_exactly_its_content(pet: Pet, scope: str, expected: set[str]) -> None:
    create_records_of_every_type(pet)

    html = fetch_vet_page(pet, scope=scope)

    assert {text for text in FULL_TEXTS | PRIVATE_TEXTS if text in html} == expected


def test_deleted_records_are_hidden(pet: Pet) -> None:
    empty_page = read_page(pet)
    models: list[type[PetRecord]] = [
        Vaccine,
        Deworming,
        Treatment,
        Weight,
        Visit,
        FeedingSlot,
        Document,
    ]
    for model in models:
        create_record(model, pet, deleted_at=timezone.now())

    assert read_page(pet) == empty_page


def test_markup_in_user_text_stays_text(household: Household) -> None:
    pet, texts = create_pet_with_markup(household)

    page = ParsedHtml(fetch_vet_page(pet))

    assert "ins" not in page.tags
    assert [text for text in texts if text not in page.text] == []


def test_allergies_come_before_any_other_section(pet: Pet) -> None:
    save_record(pet, name="Ñoño 🐶", allergies=["Ivermectina"])

    assert "Ñoño 🐶 Dog Allergies Ivermectina" in read_page(pet)


def test_empty_allergies_read_none_recorded(pet: Pet) -> None:
    assert "Allergies None recorded" in read_page(pet)


def test_the_page_names_its_source(pet: Pet) -> None:
    assert (
        "The family entered this data. It does not replace a certificate signed by a vet."
        in read_page(pet, scope="card")
    )


def test_the_page_shows_a_record_logged_after_the_link_was_made(pet: Pet) -> None:
    _, path = create_link(pet)
    create_record(Vaccine, pet, name="Giardia")

    assert "Giardia" in create_browser().get(path).text


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "Mar 1, 2027 Suggested"),
        ({"vet_next": date(2027, 2, 15)}, "Feb 15, 2027 Vet's date"),
        ({"vet_next": date(2027, 1, 13)}, "Jan 13, 2027 Overdue Vet's date"),
        ({"is_dismissed": True}, "Marked as not needed"),
        ({"suggested_next": None}, "No date recorded"),
    ],
)
def test_a_next_date_shows_its_source_and_state(
    pet: Pet, fields: dict[str, object], expected: str
) -> None:
    create_record(Vaccine, pet, **{"suggested_next": date(2027, 3, 1), **fields})

    assert f"Rabia Mar 1, 2025 {expected}" in read_page(pet)


def test_a_date_due_today_is_not_overdue_in_the_evening(
    pet: Pet, time_machine: TimeMachineFixture
) -> None:
    create_record(Vaccine, pet, vet_next=date(2027, 1, 14))
    time_machine.move_to("2027-01-14T19:30:00-05:00")

    assert "Overdue" not in read_page(pet)


def test_an_earlier_vaccine_of_a_group_is_never_overdue(pet: Pet) -> None:
    create_record(Vaccine, pet, given_on=date(2025, 3, 1), vet_next=date(2026, 3, 1))
    create_record(Vaccine, pet, given_on=date(2026, 3, 1), vet_next=date(2027, 3, 1))

    page = read_page(pet)

    assert "Earlier vaccines Mar 1, 2025 Rabia" in page
    assert "Overdue" not in page


def test_unlogged_vaccine_groups_are_listed(pet: Pet) -> None:
    save_record(pet, species="cat")
    create_record(Vaccine, pet, schedule_code="cat_trivalent")

    assert "Not recorded: Rabies, Feline leukemia" in read_page(pet)


def test_a_given_dose_keeps_the_text_that_it_was_given_with(pet: Pet) -> None:
    treatment = create_record(Treatment, pet, dose="10 mg")
    given_fields = {
        "given_at": timezone.now(),
        "given_medicine": "Amoxicilina",
        "given_dose": "5 mg",
    }
    create_record(Dose, pet, treatment=treatment, **given_fields)

    assert "Jan 14, 2027, 10:00 a.m. Amoxicilina, 5 mg" in read_page(pet, scope="summary")


def test_doses_are_counted_per_treatment(pet: Pet) -> None:
    treatment = create_record(Treatment, pet)
    now = timezone.now()
    for index, fields in enumerate([{"given_at": now}, {"given_at": now}, {"skipped_at": now}, {}]):
        due_at = now - timedelta(days=index + 1)
        create_record(Dose, pet, treatment=treatment, due_at=due_at, **fields)

    assert "2 given 1 skipped 1 missed" in read_page(pet)


@pytest.mark.parametrize(
    ("archived_at", "expected"),
    [
        (datetime(2027, 1, 10, tzinfo=UTC), "1 given 0 skipped 3 missed"),
        (datetime(2027, 1, 3, tzinfo=UTC) + MISSED_AFTER, "1 given 0 skipped 2 missed"),
        (datetime(2027, 1, 3, tzinfo=UTC), "1 given 0 skipped 1 missed"),
        (datetime(2027, 1, 1, tzinfo=UTC), "1 given 0 skipped 0 missed"),
        (None, "1 given 0 skipped 0 missed"),
    ],
)
def test_an_inactive_pet_misses_only_the_doses_that_lapsed_while_it_was_active(
    pet: Pet, archived_at: datetime | None, expected: str
) -> None:
    treatment = create_record(Treatment, pet)
    for day, given_at in [(1, None), (2, timezone.now()), (3, None), (4, None)]:
        due_at = datetime(2027, 1, day, tzinfo=UTC)
        create_record(Dose, pet, treatment=treatment, due_at=due_at, given_at=given_at)
    created_at = datetime(2026, 12, 1, tzinfo=UTC)
    save_record(pet, active=False, archived_at=archived_at, created_at=created_at)

    assert expected in read_page(pet)


def test_the_language_parameter_overrides_the_browser(pet: Pet) -> None:
    create_record(Vaccine, pet, schedule_code="rabies", suggested_next=date(2027, 3, 1))
    _, path = create_link(pet)

    page = ParsedHtml(create_browser().get(path, {"language": "es"}).text)

    assert "Rabia 1 mar 2025 1 mar 2027 Sugerida" in page.text


@pytest.mark.parametrize(("scope", "expected"), [("card", 4), ("summary", 8), ("full", 11)])
@pytest.mark.parametrize("year_count", [1, 10])
def test_the_query_count_is_independent_of_history(
    pet: Pet, scope: str, expected: int, year_count: int
) -> None:
    create_history(pet, years=range(2027 - year_count, 2027))
    _, path = create_link(pet, scope=scope)

    with CaptureQueriesContext(connection) as queries:
        create_browser().get(path)

    assert len(queries) == expected


def test_a_visit_names_its_deleted_clinic(pet: Pet) -> None:
    create_record(Visit, pet, deleted_clinic_name="El Parque")

    assert "El Parque" in fetch_vet_page(pet)
