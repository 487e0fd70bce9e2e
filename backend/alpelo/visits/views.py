from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.visits.models import Visit
from alpelo.visits.serializers import VisitSerializer


class VisitViewSet(PetRecordViewSet[Visit]):
    queryset = Visit.objects.all()
    serializer_class = VisitSerializer
