from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer
from alpelo.visits.models import Visit


class VisitSerializer(PetRecordSerializer[Visit]):
    past_date_field = "on"
    next_date_field = "next_on"

    clinic_id = serializers.UUIDField(required=False, allow_null=True)

    class Meta:
        model = Visit
        read_only_fields = ("deleted_clinic_name",)
        fields = (
            *PET_RECORD_FIELDS,
            "on",
            "clinic_id",
            "reason",
            "notes",
            "next_on",
            "is_dismissed",
            "is_checkup_completed",
            *read_only_fields,
        )

    def validate_clinic_id(self, clinic_id: UUID | None) -> UUID | None:
        # A deleted clinic is accepted: the visit may have been logged offline before the deletion.
        if clinic_id is not None and not self.household.clinic_set.filter(id=clinic_id).exists():
            raise serializers.ValidationError(_("Choose one of the household's clinics."))
        return clinic_id
