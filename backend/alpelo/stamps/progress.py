"""Measures a pet's progress as a list of dates: the Nth is the day on which it reached N.

The app computes the same counts for locked slots. `test_vectors/stamp_progress.json` tests both.
"""

from collections.abc import Collection
from datetime import date
from functools import lru_cache
from typing import Any
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.contrib.postgres.expressions import ArraySubquery
from django.db import connection
from django.db.models import Min, OuterRef, Q, QuerySet, Value
from django.db.models.functions import Trunc

from alpelo.catalog.stamps import Measure
from alpelo.dewormings.models import Deworming
from alpelo.documents.models import Document
from alpelo.feeding.models import FeedingSlot
from alpelo.pets.models import Pet
from alpelo.sync.models import PetRecord, SyncedRecord
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from alpelo.weights.models import Weight

# Treatments, doses and expenses are absent: no stamp rewards illness or spending.
DATE_FIELD_BY_MODEL: dict[type[PetRecord], str | None] = {
    Vaccine: "given_on",
    Deworming: "given_on",
    Weight: "on",
    Visit: "on",
    FeedingSlot: None,
    Document: None,
}
MODEL_BY_RECORD_TYPE: dict[str | None, type[PetRecord]] = {
    model.record_type: model for model in DATE_FIELD_BY_MODEL
}
COLUMN_BY_API_FIELD = {"photo_key": "photo_id", "sticker_key": "sticker_id"}
COMPILED_QUERY_COUNT = 256


def matches_measure(*, record: SyncedRecord, measure: Measure) -> bool:
    if not measure.field:
        return True
    value = getattr(record, _get_column(measure))
    return value in measure.values if measure.values else bool(value)


def list_birthdays(*, pet: Pet, today: date) -> list[date]:
    if pet.birth_date is None:
        return []
    age = relativedelta(today, pet.birth_date).years
    return [pet.birth_date + relativedelta(years=year) for year in range(1, age + 1)]


def read_record_dates(
    *, pet_ids: Collection[UUID], limits: dict[Measure, int], today: date
) -> dict[UUID, dict[Measure, list[date]]]:
    """Return each pet's progress in each measure of `limits`, up to its limit, in one query."""
    if not limits:
        return {}
    sql, params = _compile_dates_query(tuple(limits.items()), today)
    with connection.cursor() as cursor:
        cursor.execute(f"SELECT * FROM ({sql}) pet WHERE id = ANY(%s)", [*params, list(pet_ids)])
        return {pet_id: dict(zip(limits, dates, strict=True)) for pet_id, *dates in cursor}


@lru_cache(maxsize=COMPILED_QUERY_COUNT)
def _compile_dates_query(
    limits: tuple[tuple[Measure, int], ...], today: date
) -> tuple[str, tuple[Any, ...]]:
    """Return the query for all pets. Compiling it takes longer than running it, so it is cached."""
    subqueries = [ArraySubquery(_select_dates(measure, today)[:limit]) for measure, limit in limits]
    return Pet.objects.values_list("id", *subqueries).query.sql_with_params()


def _select_dates(measure: Measure, today: date) -> QuerySet[Any, Any]:
    model = MODEL_BY_RECORD_TYPE[measure.record_type]
    records = model._default_manager.filter(
        _build_condition(model, measure), pet=OuterRef("id"), deleted_at__isnull=True
    )
    date_field = DATE_FIELD_BY_MODEL[model]
    if date_field is None:
        return records.values(day=Value(today))
    periods = records.values(period=Trunc(date_field, measure.unit))
    return periods.annotate(day=Min(date_field)).values("day").order_by("day")


def _build_condition(model: type[PetRecord], measure: Measure) -> Q:
    if not measure.field:
        return Q()
    column = _get_column(measure)
    if measure.values:
        return Q((f"{column}__in", measure.values))
    return ~Q((column, None if model._meta.get_field(column).null else ""))


def _get_column(measure: Measure) -> str:
    return COLUMN_BY_API_FIELD.get(measure.field, measure.field)
