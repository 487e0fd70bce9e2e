from alpelo.dewormings.models import Deworming
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer


class DewormingSerializer(PetRecordSerializer[Deworming]):
    past_date_field = "given_on"
    next_date_field = "next_on"

    class Meta:
        model = Deworming
        fields = (
            *PET_RECORD_FIELDS,
            "product",
            "deworming_type",
            "batch",
            "given_on",
            "next_on",
            "is_dismissed",
        )
