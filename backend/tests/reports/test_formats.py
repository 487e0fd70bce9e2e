from datetime import date
from decimal import Decimal

import pytest
from django.utils import translation
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from alpelo.catalog.species import Species
from alpelo.dewormings.models import DewormingType
from alpelo.documents.models import DocumentType
from alpelo.expenses.models import ExpenseCategory
from alpelo.pets.models import Sex
from alpelo.reports.labels import LABELS
from alpelo.reports.models import RecordScope
from alpelo.reports.templatetags.record_formats import format_age, format_weight
from alpelo.reports.weight_chart import build_weight_chart
from alpelo.treatments.models import Route
from alpelo.weights.models import Weight

WEIGHTS_KG = st.decimals(min_value="0.0001", max_value="1499.9999", places=4)


def test_every_stored_code_has_a_label() -> None:
    assert {group: list(labels) for group, labels in LABELS.items()} == {
        "scope": RecordScope.values,
        "species": Species.values,
        "sex": Sex.values,
        "deworming_type": DewormingType.values,
        "route": Route.values,
        "document_type": DocumentType.values,
        "expense_category": ExpenseCategory.values,
    }


@pytest.mark.parametrize(
    ("language", "kg", "expected"),
    [
        ("es", "12.4000", "12,4 kg"),
        ("en", "12.4000", "12.4 kg"),
        ("es", "20.0000", "20 kg"),
        ("es", "0.0355", "35,5 g"),
        ("es", "0.5000", "500 g"),
        ("es", "1.2340", "1,234 kg"),
        ("es", "1200.0000", "1.200 kg"),
    ],
)
def test_a_weight_is_shown_without_rounding(language: str, kg: str, expected: str) -> None:
    with translation.override(language):
        assert format_weight(Decimal(kg)).split() == expected.split()


@pytest.mark.parametrize(
    ("birth_date", "expected"),
    [
        (date(2027, 1, 15), "0 days"),
        (date(2027, 1, 13), "1 day"),
        (date(2026, 10, 22), "12 weeks"),
        (date(2026, 5, 1), "8 months"),
        (date(2026, 1, 14), "1 year"),
        (date(2016, 10, 2), "10 years 3 months"),
    ],
)
def test_an_age_uses_the_unit_that_suits_it(birth_date: date, expected: str) -> None:
    with translation.override("en"):
        assert format_age(birth_date, date(2027, 1, 14)) == expected


@settings(derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow])
@given(st.lists(st.tuples(st.dates(), WEIGHTS_KG), min_size=1, max_size=20))
def test_every_weight_is_drawn_inside_the_plot(entries: list[tuple[date, Decimal]]) -> None:
    chart = build_weight_chart([Weight(on=on, kg=kg) for on, kg in sorted(entries)])

    assert chart is not None
    positions = [float(text[:-1]) for point in chart.markers for text in (point.x, point.y)]
    assert len(chart.markers) == len(entries)
    assert all(0 <= position <= 100 for position in positions)
