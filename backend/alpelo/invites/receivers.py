from typing import Any

from django.dispatch import receiver

from alpelo.invites.services import cancel_invites_of_former_owners
from alpelo.sync.writes import HouseholdWrite, records_written


@receiver(records_written)
def handle_records_written(write: HouseholdWrite, **kwargs: Any) -> None:
    cancel_invites_of_former_owners(write=write)
