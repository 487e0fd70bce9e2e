from typing import TypeVar
from uuid import UUID

from alpelo.households.models import Membership
from alpelo.pets.models import Pet
from alpelo.pets.services import require_writable_pet
from alpelo.sync.models import PetRecord
from alpelo.sync.viewsets import RecordViewSet

RecordT = TypeVar("RecordT", bound=PetRecord)


class PetRecordViewSet(RecordViewSet[RecordT]):
    """All four routes, for a record whose POST names its pet. An inactive pet is read-only."""

    parent_field = "pet_id"

    def get_parent_member(self, parent_id: UUID) -> Membership:
        return self.get_member(Pet.objects.all(), parent_id)

    def authorize(self, member: Membership, record: RecordT) -> None:
        super().authorize(member, record)
        require_writable_pet(pet=record.pet)
