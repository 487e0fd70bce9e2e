"""Reads rows as the JSON of their serializer, without creating model instances."""

from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import Func, TextField
from django.db.models.functions import Cast
from rest_framework import serializers

from alpelo.sync.serializers import RecordSerializer

# The columns of these fields reach the JSON exactly as `to_representation` would write them.
PASSTHROUGH_FIELD_CLASSES = (
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.DateField,
    serializers.DateTimeField,
    serializers.DecimalField,
    serializers.IntegerField,
    serializers.UUIDField,
)

# The same text as `datetime.isoformat`, which leaves out a fraction of zero.
ISO_INSTANT_TEMPLATE = (
    """replace(to_char(%(expressions)s AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'), """
    "'.000000', '')"
)


class RowReader:
    def __init__(self, serializer_class: type[RecordSerializer[Any]]) -> None:
        fields = {
            name: field for name, field in serializer_class().fields.items() if not field.write_only
        }
        self.names = list(fields)
        columns = [_get_column(field) for field in fields.values()]
        self.queryset = serializer_class.get_model()._default_manager.values_list(*columns)
        self.household_column = str(fields["household_id"].source)
        self.converted_fields = {
            name: field
            for name, field in fields.items()
            if not isinstance(field, PASSTHROUGH_FIELD_CLASSES)
        }

    def read_rows(
        self, *, household_id: UUID, after_version: int, last_version: int
    ) -> list[dict[str, Any]]:
        values = self.queryset.filter(
            **{self.household_column: household_id},
            version__gt=after_version,
            version__lte=last_version,
        )
        rows = [dict(zip(self.names, row_values, strict=True)) for row_values in values]
        for name, field in self.converted_fields.items():
            for row in rows:
                if row[name] is not None:
                    row[name] = field.to_representation(row[name])
        return rows


def _get_column(field: serializers.Field[Any, Any, Any, Any]) -> str | Func:
    """Have PostgreSQL format ids and instants: Python objects for them cost half a page's time."""
    column = str(field.source)
    if isinstance(field, serializers.UUIDField):
        return Cast(column, TextField())
    if isinstance(field, serializers.DateTimeField):
        return Func(column, template=ISO_INSTANT_TEMPLATE, output_field=TextField())
    return column


@cache
def get_row_reader(serializer_class: type[RecordSerializer[Any]]) -> RowReader:
    return RowReader(serializer_class)
