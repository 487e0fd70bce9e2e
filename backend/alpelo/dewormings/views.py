from alpelo.dewormings.models import Deworming
from alpelo.dewormings.serializers import DewormingSerializer
from alpelo.pets.viewsets import PetRecordViewSet


class DewormingViewSet(PetRecordViewSet[Deworming]):
    queryset = Deworming.objects.all()
    serializer_class = DewormingSerializer
