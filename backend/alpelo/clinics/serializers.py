from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from alpelo.clinics.models import Clinic
from alpelo.sync.serializers import RECORD_FIELDS, RecordSerializer


class ClinicSerializer(RecordSerializer[Clinic]):
    phone = serializers.RegexField(
        r"^\+[1-9][0-9]{6,14}$",
        help_text="In E.164 format.",
        error_messages={"invalid": _("Enter the full phone number, with its country code.")},
    )

    class Meta:
        model = Clinic
        fields = (*RECORD_FIELDS, "name", "phone", "emergency")
