from typing import Any

from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.sync.serializers import apply_changes
from alpelo.sync.writes import HouseholdWrite
from alpelo.visits.models import Visit
from alpelo.visits.serializers import VisitSerializer
from alpelo.visits.services import get_deleted_clinic_name


class VisitViewSet(PetRecordViewSet[Visit]):
    queryset = Visit.objects.all()
    serializer_class = VisitSerializer

    def create_record(self, write: HouseholdWrite, record: Visit) -> None:
        record.deleted_clinic_name = get_deleted_clinic_name(clinic=record.clinic)
        write.save(record)

    def update_record(self, write: HouseholdWrite, record: Visit, changes: dict[str, Any]) -> None:
        previous_clinic_id = record.clinic_id
        apply_changes(record=record, changes=changes)
        if record.clinic_id != previous_clinic_id:
            record.deleted_clinic_name = get_deleted_clinic_name(clinic=record.clinic)
        write.save(record)
