from alpelo.stamps.models import Stamp
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer


class StampSerializer(PetRecordSerializer[Stamp]):
    class Meta:
        model = Stamp
        read_only_fields = ("source",)
        fields = (*PET_RECORD_FIELDS, "code", "awarded_at", *read_only_fields)
