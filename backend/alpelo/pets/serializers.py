from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.core.text import SingleLineField
from alpelo.files.fields import FileKeyField
from alpelo.pets.models import Pet
from alpelo.pets.services import merge_labels
from alpelo.sync.models import NAME_MAX_LENGTH
from alpelo.sync.serializers import RECORD_FIELDS, RecordSerializer

MAX_LABEL_COUNT = 50


def create_labels_field(*, write_only: bool = False) -> serializers.ListField:
    return serializers.ListField(
        child=SingleLineField(max_length=NAME_MAX_LENGTH),
        max_length=MAX_LABEL_COUNT,
        required=False,
        write_only=write_only,
    )


class PetSerializer(RecordSerializer[Pet]):
    past_date_field = "birth_date"

    photo_key = FileKeyField(source="photo_id", is_pdf=False, required=False, allow_null=True)
    allergies = create_labels_field()
    allergies_added = create_labels_field(write_only=True)
    allergies_removed = create_labels_field(write_only=True)
    conditions = create_labels_field()
    conditions_added = create_labels_field(write_only=True)
    conditions_removed = create_labels_field(write_only=True)

    class Meta:
        model = Pet
        read_only_fields = ("is_deactivated_by_plan",)
        fields = (
            *RECORD_FIELDS,
            "name",
            "species",
            "sex",
            "birth_date",
            "is_birth_date_estimated",
            "breed",
            "color",
            "is_neutered",
            "microchip_number",
            "photo_key",
            "rescued",
            "allergies",
            "allergies_added",
            "allergies_removed",
            "conditions",
            "conditions_added",
            "conditions_removed",
            "active",
            *read_only_fields,
        )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for name in ("allergies", "conditions"):
            added = attrs.pop(f"{name}_added", [])
            removed = attrs.pop(f"{name}_removed", [])
            if name not in attrs and not added and not removed:
                continue
            current = attrs.get(name, getattr(self.instance, name))
            attrs[name] = merge_labels(current=current, added=added, removed=removed)
            if len(attrs[name]) > MAX_LABEL_COUNT:
                message = _("The list can have up to %(count)d items.") % {"count": MAX_LABEL_COUNT}
                raise serializers.ValidationError({name: message})
        return super().validate(attrs)
