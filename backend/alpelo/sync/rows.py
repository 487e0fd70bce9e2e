"""Reads rows as the JSON of their serializer, without creating model instances."""

from functools import cache
from typing import Any
from uuid import UUID

from rest_framework import serializers

from alpelo.sync.serializers import RecordSerializer

# orjson renders the database values of these fields exactly as `to_representation` does.
PASSTHROUGH_FIELD_CLASSES = (
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.DateField,
    serializers.DateTimeField,
    serializers.IntegerField,
    serializers.UUIDField,
)


class RowReader:
    def __init__(self, serializer_class: type[RecordSerializer[Any]]) -> None:
        fields = {
            name: field for name, field in serializer_class().fields.items() if not field.write_only
        }
        self.model = serializer_class.get_model()
        self.names = list(fields)
        self.columns = [str(field.source) for field in fields.values()]
        self.household_column = str(fields["household_id"].source)
        self.converted_fields = {
            name: field
            for name, field in fields.items()
            if not isinstance(field, PASSTHROUGH_FIELD_CLASSES)
        }

    def read_rows(
        self, *, household_id: UUID, after_version: int, last_version: int
    ) -> list[dict[str, Any]]:
        values = self.model._default_manager.filter(
            **{self.household_column: household_id},
            version__gt=after_version,
            version__lte=last_version,
        ).values_list(*self.columns)
        rows = [dict(zip(self.names, row_values, strict=True)) for row_values in values]
        for name, field in self.converted_fields.items():
            for row in rows:
                if row[name] is not None:
                    row[name] = field.to_representation(row[name])
        return rows


@cache
def get_row_reader(serializer_class: type[RecordSerializer[Any]]) -> RowReader:
    return RowReader(serializer_class)
