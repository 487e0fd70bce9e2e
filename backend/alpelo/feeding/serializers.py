from alpelo.feeding.models import FeedingSlot
from alpelo.sync.fields import WallClockTimeField
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer


class FeedingSlotSerializer(PetRecordSerializer[FeedingSlot]):
    time = WallClockTimeField()

    class Meta:
        model = FeedingSlot
        fields = (*PET_RECORD_FIELDS, "time", "food", "amount")
