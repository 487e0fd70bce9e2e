from datetime import date, datetime, time, timedelta
from typing import Any, cast

from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.sync.fields import EARLIEST_DATE, WallClockTimeField, validate_time_zone_name
from alpelo.sync.models import NOTE_MAX_LENGTH
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer
from alpelo.treatments.models import Dose, Treatment
from alpelo.treatments.services import clamp_phone_time

MAX_DOSE_TIME_COUNT = 24
LATEST_DATE = date(2100, 12, 31)
MAX_CLOCK_SKEW = timedelta(minutes=5)


def create_due_ats_field(*, help_text: str) -> serializers.ListField:
    return serializers.ListField(
        child=serializers.DateTimeField(),
        max_length=MAX_DOSE_TIME_COUNT,
        required=False,
        write_only=True,
        help_text=help_text,
    )


class TreatmentSerializer(PetRecordSerializer[Treatment]):
    times = serializers.ListField(
        child=WallClockTimeField(), min_length=1, max_length=MAX_DOSE_TIME_COUNT
    )
    time_zone = serializers.CharField(validators=[validate_time_zone_name])
    saved_at = serializers.DateTimeField(
        required=False,
        write_only=True,
        help_text="When the user saved this change, for an edit that waited in a phone's outbox.",
    )
    given_due_ats = create_due_ats_field(help_text="POST only: past doses that were given.")
    skipped_due_ats = create_due_ats_field(help_text="POST only: past doses that were not needed.")

    class Meta:
        model = Treatment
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
            "stopped_at",
            "saved_at",
            "given_due_ats",
            "skipped_due_ats",
        )

    def validate_times(self, times: list[time]) -> list[time]:
        if len(set(times)) != len(times):
            raise serializers.ValidationError(_("A dose time is repeated."))
        return sorted(times)

    def validate_stopped_at(self, stopped_at: datetime | None) -> datetime | None:
        first_stopped_at = cast("Treatment", self.instance).stopped_at
        if stopped_at is not None:
            return first_stopped_at or clamp_phone_time(stopped_at)
        if first_stopped_at is not None:
            raise serializers.ValidationError(_("A stopped treatment cannot be resumed."))
        return None

    def validate_record(self, record: Treatment) -> None:
        for field, value in (("start", record.start), ("end", record.end)):
            if value is not None and not EARLIEST_DATE <= value <= LATEST_DATE:
                raise serializers.ValidationError({field: _("Check the year of this date.")})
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


class GiveDoseSerializer(serializers.Serializer[Any]):
    given_at = serializers.DateTimeField(
        required=False, help_text="The actual time of a dose that is entered late. Default: now."
    )
    is_skip_confirmed = serializers.BooleanField(
        required=False, help_text="The user's confirmation after `dose_skipped`."
    )
    confirmed_given_at = serializers.DateTimeField(
        required=False,
        help_text="The user's confirmation after `dose_interval_too_short`: its `given_at`.",
    )

    def validate_given_at(self, given_at: datetime) -> datetime:
        now = timezone.now()
        if given_at > now + MAX_CLOCK_SKEW:
            raise serializers.ValidationError(_("The time cannot be in the future."))
        return min(given_at, now)


class SkipDoseSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=NOTE_MAX_LENGTH)


class UndoDoseSerializer(serializers.Serializer[Any]):
    given_at = serializers.DateTimeField(
        allow_null=True, help_text="The `given_at` that the user saw; null undoes a skip."
    )
