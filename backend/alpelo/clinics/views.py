from alpelo.clinics.models import Clinic
from alpelo.clinics.serializers import ClinicSerializer
from alpelo.clinics.services import delete_clinic, enforce_clinic_limit, restore_clinic, save_clinic
from alpelo.households.models import Role
from alpelo.sync.viewsets import RecordViewSet
from alpelo.sync.writes import HouseholdWrite


class ClinicViewSet(RecordViewSet[Clinic]):
    queryset = Clinic.objects.all()
    serializer_class = ClinicSerializer
    write_role = Role.OWNER

    def enforce_limits(self, write: HouseholdWrite, record: Clinic) -> None:
        enforce_clinic_limit(household=write.household)

    def save_record(self, write: HouseholdWrite, record: Clinic) -> None:
        save_clinic(write=write, clinic=record)

    def delete_record(self, write: HouseholdWrite, record: Clinic) -> None:
        delete_clinic(write=write, clinic=record)

    def restore_record(self, write: HouseholdWrite, record: Clinic) -> None:
        restore_clinic(write=write, clinic=record)
