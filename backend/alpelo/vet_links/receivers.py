from typing import Any

from django.dispatch import receiver

from alpelo.sync.writes import HouseholdWrite, records_written
from alpelo.vet_links.services import revoke_orphaned_links


@receiver(records_written)
def handle_records_written(write: HouseholdWrite, **kwargs: Any) -> None:
    revoke_orphaned_links(write=write)
