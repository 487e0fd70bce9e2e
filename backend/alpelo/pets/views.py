from typing import Any

from alpelo.households.models import Role
from alpelo.pets.models import Pet
from alpelo.pets.serializers import PetSerializer
from alpelo.pets.services import enforce_active_pet_limit, update_pet
from alpelo.sync.viewsets import RecordViewSet
from alpelo.sync.writes import HouseholdWrite


class PetViewSet(RecordViewSet[Pet]):
    queryset = Pet.objects.all()
    serializer_class = PetSerializer
    write_role = Role.OWNER

    def enforce_limits(self, write: HouseholdWrite, record: Pet) -> None:
        if record.active:
            enforce_active_pet_limit(household=write.household)

    def update_record(self, write: HouseholdWrite, record: Pet, changes: dict[str, Any]) -> None:
        update_pet(write=write, pet=record, changes=changes)
