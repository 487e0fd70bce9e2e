from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.sync.writes import HouseholdWrite
from alpelo.vaccines.models import Vaccine
from alpelo.vaccines.serializers import VaccineSerializer
from alpelo.vaccines.services import save_vaccine


class VaccineViewSet(PetRecordViewSet[Vaccine]):
    queryset = Vaccine.objects.all()
    serializer_class = VaccineSerializer

    def save_record(self, write: HouseholdWrite, record: Vaccine) -> None:
        save_vaccine(write=write, vaccine=record)
