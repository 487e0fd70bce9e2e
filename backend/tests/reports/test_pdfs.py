from datetime import UTC, date, datetime
from io import BytesIO
from pathlib import Path
from typing import Any

import pytest
from django.utils import timezone
from pypdf import PdfReader

from alpelo.dewormings.models import Deworming
from alpelo.expenses.models import Expense, ExpenseCategory
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.reports.pdf import PreloadedFetcher
from alpelo.reports.rendering import complete_report
from alpelo.reports.services import create_report
from alpelo.treatments.models import Dose, Treatment
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight
from tests.factories import create_record, create_stored_file, save_record
from tests.reports.history import create_history
from tests.reports.markup import create_pet_with_markup

YEARLY: dict[str, Any] = {"kind": "yearly", "year": 2025}


def render_report(
    pet: Pet, *, kind: str = "record", language: str = "en", **fields: Any
) -> PdfReader:
    report = create_report(
        user=pet.household.owner, pet=pet, kind=kind, language=language, **fields
    )
    complete_report(report_id=report.id)
    report.refresh_from_db()
    return PdfReader(BytesIO(report.content))


def read_text(pdf: PdfReader) -> str:
    """Return the text without white space, which a PDF does not preserve."""
    return remove_spaces("".join(page.extract_text() for page in pdf.pages))


def remove_spaces(text: str) -> str:
    return "".join(text.split())


@pytest.mark.parametrize("fields", [{}, YEARLY], ids=["record", "yearly"])
def test_a_pet_with_an_emoji_name_and_no_records_gets_one_page(
    pet: Pet, fields: dict[str, Any]
) -> None:
    save_record(pet, name="Ñoño 🐶")

    pdf = render_report(pet, **fields)

    assert len(pdf.pages) == 1
    assert "Ñoño" in read_text(pdf)


def test_markup_in_user_text_stays_text_in_the_record(household: Household) -> None:
    pet, texts = create_pet_with_markup(household)

    pdf_text = read_text(render_report(pet))

    assert [text for text in texts if text not in pdf_text] == []


def test_markup_in_user_text_stays_text_in_the_yearly_report(household: Household) -> None:
    pet, _ = create_pet_with_markup(household)
    vaccine, visit = Vaccine.objects.get(), Visit.objects.get()
    texts = [pet.name, pet.breed, vaccine.name, vaccine.product, visit.reason]
    texts.extend(Treatment.objects.values_list("medicine", flat=True))

    pdf_text = read_text(render_report(pet, **YEARLY))

    assert [text for text in texts if text not in pdf_text] == []


def test_the_record_follows_its_scope(pet: Pet) -> None:
    create_record(Deworming, pet, product="Drontal")
    create_record(Treatment, pet, medicine="Fenobarbital")

    pdf_text = read_text(render_report(pet, scope="card"))

    assert "Drontal" in pdf_text
    assert "Fenobarbital" not in pdf_text


def test_every_page_names_the_pet_and_its_source_in_the_requested_language(pet: Pet) -> None:
    create_history(pet, years=range(2024, 2027))

    page_texts = [page.extract_text() for page in render_report(pet, language="es").pages]

    assert len(page_texts) > 1
    assert all("Toby" in text and "No reemplazan un certificado" in text for text in page_texts)


def test_a_photo_that_the_storage_has_lost_is_left_out(pet: Pet) -> None:
    photo = create_stored_file(pet.household)
    save_record(pet, photo=photo)
    photo.content.delete(save=False)

    assert pet.name in read_text(render_report(pet))


def test_the_photo_and_the_font_are_embedded(pet: Pet) -> None:
    save_record(pet, photo=create_stored_file(pet.household))

    page: Any = render_report(pet).pages[0]

    assert len(page.images) == 1
    assert all("Prompt" in font["/BaseFont"] for font in page["/Resources"]["/Font"].values())


def test_the_fetcher_refuses_a_local_file(tmp_path: Path) -> None:
    path = tmp_path / "example.css"
    path.write_text("p { color: red }")

    with pytest.raises(ValueError, match="not a preloaded resource"):
        PreloadedFetcher({"/fonts/400": b""})(path.as_uri())


@pytest.mark.parametrize(
    "url", ["https://alpelo.example/health", "https://other.invalid/fonts/400"]
)
def test_the_fetcher_refuses_a_url_that_was_not_preloaded(url: str) -> None:
    with pytest.raises(ValueError, match="not a preloaded resource"):
        PreloadedFetcher({"/fonts/400": b""})(url)


def test_the_yearly_report_counts_only_its_year(pet: Pet) -> None:
    create_history(pet, years=range(2024, 2027))

    pdf_text = read_text(render_report(pet, **YEARLY))

    assert remove_spaces("3 vaccines 4 dewormings 2 vet visits 13 doses given") in pdf_text


def test_a_dose_belongs_to_the_year_of_the_households_time_zone(pet: Pet) -> None:
    new_years_eve_in_bogota = datetime(2026, 1, 1, 1, tzinfo=UTC)
    create_record(Dose, pet, due_at=new_years_eve_in_bogota, given_at=new_years_eve_in_bogota)

    assert remove_spaces("1 dose given") in read_text(render_report(pet, **YEARLY))


def test_the_yearly_report_totals_the_years_expenses(pet: Pet) -> None:
    create_record(Expense, pet, amount_cop=45_000, category="food")
    create_record(Expense, pet, amount_cop=1_200_000, category="vet")
    create_record(Expense, pet, amount_cop=7, on=date(2024, 12, 31))
    create_record(Expense, pet, amount_cop=9, deleted_at=timezone.now())

    assert "$1,245,000COP" in read_text(render_report(pet, **YEARLY))


def test_a_crowded_year_with_long_texts_fits_one_page(pet: Pet) -> None:
    long_text = "Texto muy largo " * 7
    save_record(pet, name=long_text, breed=long_text)
    for month in range(1, 13):
        on = date(2025, month, 1)
        create_record(Vaccine, pet, given_on=on, name=long_text, product=long_text)
        create_record(Visit, pet, on=on, reason=long_text)
        create_record(Treatment, pet, start=on, medicine=long_text)
        create_record(Weight, pet, on=on, kg=month * 100)
    for category in ExpenseCategory:
        create_record(Expense, pet, category=category, amount_cop=2_000_000_000)

    pdf = render_report(pet, language="es", **YEARLY)

    assert len(pdf.pages) == 1
    assert read_text(pdf).count("y7más") == 3
