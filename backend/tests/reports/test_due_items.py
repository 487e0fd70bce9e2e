import json
from datetime import date, timedelta
from typing import Any, TypeVar
from uuid import NAMESPACE_OID, uuid5

import pytest
from django.conf import settings
from django.utils import timezone

from alpelo.dewormings.models import Deworming
from alpelo.reports.due_items import list_due_items
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit

RecordT = TypeVar("RecordT", Vaccine, Deworming, Visit)

DATE_FIELDS = ("on", "given_on", "next_on", "suggested_next", "vet_next")
VECTORS = json.loads((settings.BASE_DIR.parent / "test_vectors/due_items.json").read_text())


def build_records(model: type[RecordT], rows: list[dict[str, Any]]) -> list[RecordT]:
    """`rows` is in creation order. The result is reversed, so that only `created_at` tells it."""
    records = []
    for index, row in enumerate(rows):
        dates = {name: date.fromisoformat(row[name]) for name in DATE_FIELDS if row.get(name)}
        fields = {**row, **dates, "id": uuid5(NAMESPACE_OID, row["id"])}
        records.append(model(**fields, created_at=timezone.now() + timedelta(seconds=index)))
    return records[::-1]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["description"])
def test_due_items_match_the_shared_vectors(vector: dict[str, Any]) -> None:
    items = list_due_items(
        vaccines=build_records(Vaccine, vector["vaccines"]),
        dewormings=build_records(Deworming, vector["dewormings"]),
        visits=build_records(Visit, vector["visits"]),
    )

    assert [(item.record.id, item.due_on.isoformat()) for item in items] == [
        (uuid5(NAMESPACE_OID, item["id"]), item["due_on"]) for item in vector["expected"]
    ]
