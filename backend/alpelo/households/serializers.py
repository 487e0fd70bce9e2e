from datetime import datetime
from typing import cast

from django.utils import timezone
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from alpelo.households.models import Household, Membership
from alpelo.stamps.appearance import validate_appearance
from alpelo.sync.fields import validate_time_zone_name
from alpelo.sync.serializers import RECORD_FIELDS, RecordSerializer


def validate_membership_end(ends_at: datetime) -> None:
    if ends_at <= timezone.now():
        raise serializers.ValidationError(_("The end date must be in the future."))


class HouseholdSerializer(RecordSerializer[Household]):
    household_id = serializers.UUIDField(source="id", read_only=True)
    owner_id = serializers.UUIDField(read_only=True)
    country = serializers.RegexField(
        r"^[A-Z]{2}$", required=False, error_messages={"invalid": _("Choose a country.")}
    )
    time_zone = serializers.CharField(required=False, validators=[validate_time_zone_name])

    class Meta:
        model = Household
        read_only_fields = ("plan", "plan_expires_at", "needs_pet_selection")
        fields = (
            *RECORD_FIELDS,
            "name",
            "country",
            "time_zone",
            "owner_id",
            "theme",
            "decoration",
            *read_only_fields,
        )

    def validate_record(self, record: Household) -> None:
        validate_appearance(saved=cast(Household, self.instance), requested=record)


class TransferSerializer(serializers.Serializer[None]):
    membership_id = serializers.UUIDField()


class MembershipSerializer(RecordSerializer[Membership]):
    id = serializers.UUIDField(read_only=True)
    household_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True)
    ends_at = serializers.DateTimeField(
        required=False, allow_null=True, validators=[validate_membership_end]
    )

    class Meta:
        model = Membership
        read_only_fields = ("display_name", "joined_at")
        fields = (*RECORD_FIELDS, "user_id", "role", "ends_at", *read_only_fields)
