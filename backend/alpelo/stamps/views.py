from typing import Any

from django.utils.translation import gettext as _

from alpelo.core.errors import ApiError
from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.stamps.models import Stamp, StampSource
from alpelo.stamps.serializers import StampSerializer
from alpelo.sync.writes import HouseholdWrite


class StampViewSet(PetRecordViewSet[Stamp]):
    """Claims a milestone or corrects its date. A stamp is never withdrawn."""

    queryset = Stamp.objects.all()
    serializer_class = StampSerializer
    http_method_names = ("post", "patch")

    @classmethod
    def get_extra_actions(cls) -> list[Any]:
        """Leave out `restore`, since there is no DELETE."""
        return []

    def create_record(self, write: HouseholdWrite, record: Stamp) -> None:
        if Stamp.objects.filter(pet_id=record.pet_id, code=record.code).exists():
            message = _("%(name)s already has this stamp.") % {"name": record.pet.name}
            raise ApiError(status=409, code="stamp_already_claimed", message=message)
        record.source = StampSource.CLAIMED
        write.save(record)
