"""Serializer fields and checks that several record types share."""

from datetime import date, timedelta
from functools import cache
from typing import Any
from zoneinfo import available_timezones

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from alpelo.households.models import Household

EARLIEST_DATE = date(1900, 1, 1)

get_time_zone_names = cache(available_timezones)


@extend_schema_field(
    {"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$", "example": "08:00"}
)
class WallClockTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


def validate_time_zone_name(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError(_("This time zone is not recognized."))


def validate_past_date(*, field: str, value: date | None, household: Household) -> None:
    """Refuse a future date, allowing one day for a phone in a time zone further east."""
    if value is None:
        return
    if value > household.get_today() + timedelta(days=1):
        raise serializers.ValidationError({field: _("The date cannot be in the future.")})
    if value < EARLIEST_DATE:
        raise serializers.ValidationError({field: _("Check the year: it is too long ago.")})


def validate_next_date(*, field: str, value: date | None, record_date: date) -> None:
    if value is not None and value <= record_date:
        raise serializers.ValidationError(
            {field: _("The next date must be after the date of the record.")}
        )
