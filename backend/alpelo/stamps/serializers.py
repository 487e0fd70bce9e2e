from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.catalog.stamps import is_milestone
from alpelo.stamps.models import Stamp
from alpelo.sync.fields import validate_past_date
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer


class StampSerializer(PetRecordSerializer[Stamp]):
    class Meta:
        model = Stamp
        read_only_fields = ("source",)
        fields = (*PET_RECORD_FIELDS, "code", "awarded_at", *read_only_fields)

    def validate_record(self, record: Stamp) -> None:
        if not is_milestone(code=record.code, species=record.pet.species):
            raise serializers.ValidationError({"code": _("This is not a milestone of this pet.")})
        if isinstance(self.instance, Stamp) and self.instance.code not in ("", record.code):
            raise serializers.ValidationError({"code": _("Only the date can be changed.")})
        awarded_on = record.awarded_at.date()
        validate_past_date(field="awarded_at", value=awarded_on, household=self.household)
