from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.weights.models import Weight
from alpelo.weights.serializers import WeightSerializer


class WeightViewSet(PetRecordViewSet[Weight]):
    queryset = Weight.objects.all()
    serializer_class = WeightSerializer
