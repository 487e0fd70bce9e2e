from decimal import Decimal

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer
from alpelo.weights.models import WEIGHT_LIMIT_KG, Weight

WEIGHT_STEP_KG = Decimal("0.0001")
RANGE_MESSAGE = _("The weight must be more than 0 and under 1,500 kg.")


class WeightSerializer(PetRecordSerializer[Weight]):
    past_date_field = "on"

    kg = serializers.DecimalField(
        # Without a bound, rounding a huge number raises before the range is checked.
        max_digits=20,
        decimal_places=4,
        min_value=WEIGHT_STEP_KG,
        max_value=WEIGHT_LIMIT_KG - WEIGHT_STEP_KG,
        error_messages=dict.fromkeys(
            ("min_value", "max_value", "max_digits", "max_whole_digits"), RANGE_MESSAGE
        ),
    )

    class Meta:
        model = Weight
        fields = (*PET_RECORD_FIELDS, "on", "kg", "bcs")
