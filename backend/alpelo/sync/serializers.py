"""Base serializers of the synced record types.

Each readable field must map to one column through its `source`, because `GET /sync` reads those
columns directly (see `rows.py`).
"""

from copy import copy
from functools import cache
from typing import Any, ClassVar, Self, TypeVar

from django.db import models
from rest_framework import serializers

from alpelo.core.text import SingleLineField
from alpelo.households.models import Household
from alpelo.sync.fields import validate_next_date, validate_past_date
from alpelo.sync.models import SyncedRecord

RECORD_FIELDS = ("id", "household_id", "version", "created_at", "created_by", "deleted_at")
PET_RECORD_FIELDS = (*RECORD_FIELDS, "pet_id")
IMMUTABLE_FIELDS = frozenset({"id", "household_id", "pet_id"})

RecordT = TypeVar("RecordT", bound=SyncedRecord)


class RecordSerializer(serializers.ModelSerializer[RecordT]):
    """Validates a request against `instance`, which for a POST is a new, unsaved record."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.CharField: SingleLineField,
    }

    past_date_field: ClassVar[str | None] = None
    """The date of the record, which cannot be in the future."""

    next_date_field: ClassVar[str | None] = None
    """An optional date that must be after the one in `past_date_field`."""

    id = serializers.UUIDField()
    household_id = serializers.UUIDField()
    version = serializers.IntegerField(read_only=True)
    created_at = serializers.DateTimeField(read_only=True)
    created_by = serializers.UUIDField(source="created_by_id", read_only=True, allow_null=True)
    deleted_at = serializers.DateTimeField(read_only=True, allow_null=True)

    @classmethod
    def get_model(cls) -> type[RecordT]:
        model: type[RecordT] = cls.Meta.model
        return model

    @classmethod
    @cache
    def get_shared_instance(cls) -> Self:
        """Return an instance for `to_representation` only, so that its fields are built once."""
        return cls()

    @property
    def household(self) -> Household:
        household: Household = self.context["household"]
        return household

    def get_validators(self) -> list[Any]:
        # Services keep rows unique under the household's lock; DRF would add a query for each.
        return []

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        changes = {name: value for name, value in attrs.items() if name not in IMMUTABLE_FIELDS}
        merged_record: Any = copy(self.instance)
        apply_changes(record=merged_record, changes=changes)
        self.validate_record(merged_record)
        return changes

    def validate_record(self, record: RecordT) -> None:
        """Check rules that span fields, on a copy of the record with the request applied."""
        if self.past_date_field is None:
            return
        record_date = getattr(record, self.past_date_field)
        validate_past_date(field=self.past_date_field, value=record_date, household=self.household)
        if self.next_date_field is not None:
            next_date = getattr(record, self.next_date_field)
            validate_next_date(field=self.next_date_field, value=next_date, record_date=record_date)


class PetRecordSerializer(RecordSerializer[RecordT]):
    household_id = serializers.UUIDField(read_only=True)
    pet_id = serializers.UUIDField()


def apply_changes(*, record: SyncedRecord, changes: dict[str, Any]) -> None:
    for name, value in changes.items():
        setattr(record, name, value)
