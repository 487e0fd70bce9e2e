from alpelo.feeding.models import FeedingSlot
from alpelo.feeding.serializers import FeedingSlotSerializer
from alpelo.pets.viewsets import PetRecordViewSet


class FeedingSlotViewSet(PetRecordViewSet[FeedingSlot]):
    queryset = FeedingSlot.objects.all()
    serializer_class = FeedingSlotSerializer
