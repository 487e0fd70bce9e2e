from datetime import time

from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.sync.fields import WallClockTimeField, validate_time_zone_name
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer
from alpelo.treatments.models import Dose, Treatment

MAX_DOSE_TIME_COUNT = 24


class TreatmentSerializer(PetRecordSerializer[Treatment]):
    times = serializers.ListField(
        child=WallClockTimeField(), min_length=1, max_length=MAX_DOSE_TIME_COUNT
    )
    time_zone = serializers.CharField(validators=[validate_time_zone_name])

    class Meta:
        model = Treatment
        read_only_fields = ("stopped_at",)
        fields = (
            *PET_RECORD_FIELDS,
            "medicine",
            "dose",
            "route",
            "instructions",
            "times",
            "time_zone",
            "interval_days",
            "start",
            "end",
            *read_only_fields,
        )

    def validate_times(self, times: list[time]) -> list[time]:
        if len(set(times)) != len(times):
            raise serializers.ValidationError(_("A dose time is repeated."))
        return sorted(times)

    def validate_record(self, record: Treatment) -> None:
        if record.end is not None and record.end < record.start:
            raise serializers.ValidationError({"end": _("The end cannot be before the start.")})


class DoseSerializer(PetRecordSerializer[Dose]):
    treatment_id = serializers.UUIDField(read_only=True)
    given_by = serializers.UUIDField(source="given_by_id", read_only=True, allow_null=True)
    skipped_by = serializers.UUIDField(source="skipped_by_id", read_only=True, allow_null=True)

    class Meta:
        model = Dose
        read_only_fields = (
            "due_at",
            "given_at",
            "given_medicine",
            "given_dose",
            "skipped_at",
            "skip_reason",
        )
        fields = (*PET_RECORD_FIELDS, "treatment_id", "given_by", "skipped_by", *read_only_fields)
