from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.reports.models import Report, ReportKind

EARLIEST_YEAR = 1900


class ReportSerializer(serializers.ModelSerializer[Report]):
    id = serializers.UUIDField(read_only=True)
    pet_id = serializers.UUIDField()
    year = serializers.IntegerField(min_value=EARLIEST_YEAR, allow_null=True, required=False)

    class Meta:
        model = Report
        read_only_fields = ("status", "expires_at")
        fields = ("id", "pet_id", "kind", "scope", "year", "status", "expires_at")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["kind"] == ReportKind.YEARLY) != (attrs.get("year") is not None):
            message = _("A yearly report needs a year, and no other PDF takes one.")
            raise serializers.ValidationError({"year": message})
        return attrs
