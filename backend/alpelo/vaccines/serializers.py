from typing import cast

from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.catalog.vaccines import is_scheduled_for_species
from alpelo.files.fields import FileKeyField
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer
from alpelo.vaccines.models import Vaccine


class VaccineSerializer(PetRecordSerializer[Vaccine]):
    past_date_field = "given_on"
    next_date_field = "vet_next"

    sticker_key = FileKeyField(source="sticker_id", is_pdf=False, required=False, allow_null=True)

    class Meta:
        model = Vaccine
        read_only_fields = ("suggested_next",)
        fields = (
            *PET_RECORD_FIELDS,
            "name",
            "schedule_code",
            "product",
            "batch",
            "given_on",
            "vet_next",
            "sticker_key",
            "is_dismissed",
            *read_only_fields,
        )

    def validate_schedule_code(self, schedule_code: str | None) -> str | None:
        species = cast("Vaccine", self.instance).pet.species
        if schedule_code is not None and not is_scheduled_for_species(
            schedule_code=schedule_code, species=species
        ):
            raise serializers.ValidationError(
                _("This vaccine is not in the schedule for this species.")
            )
        return schedule_code
