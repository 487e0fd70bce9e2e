"""Removes deleted rows for good once Undo is no longer offered."""

from datetime import timedelta
from uuid import UUID

from django.db.models import F, Max
from django.utils import timezone

from alpelo.households.models import Household
from alpelo.sync.models import HouseholdRecord, IdempotencyKey
from alpelo.sync.record_types import RECORD_SERIALIZERS
from alpelo.sync.writes import write_household
from alpelo.visits.models import Visit

TOMBSTONE_RETENTION = timedelta(days=30)
# Longer than a phone can be expected to hold an edit whose response it never received.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=180)

PURGED_MODELS: list[type[HouseholdRecord]] = [
    serializer_class.get_model()
    for serializer_class in RECORD_SERIALIZERS.values()
    if issubclass(serializer_class.get_model(), HouseholdRecord)
]


def find_purgeable_household_ids() -> set[UUID]:
    cutoff = timezone.now() - TOMBSTONE_RETENTION
    household_ids: set[UUID] = set()
    for model in PURGED_MODELS:
        tombstones = model._default_manager.filter(deleted_at__lt=cutoff)
        household_ids.update(tombstones.values_list("household_id", flat=True).distinct())
    return household_ids


def delete_old_idempotency_keys() -> None:
    cutoff = timezone.now() - IDEMPOTENCY_KEY_RETENTION
    IdempotencyKey.objects.filter(created_at__lt=cutoff).delete()


def purge_household(*, household_id: UUID) -> None:
    """Delete old tombstones with their children, and expire the cursors that missed them."""
    cutoff = timezone.now() - TOMBSTONE_RETENTION
    with write_household(household_id=household_id) as write:
        # The database would clear these references without giving the visits a new version.
        visits = list(
            Visit.objects.filter(household_id=household_id, clinic__deleted_at__lt=cutoff)
        )
        for visit in visits:
            visit.clinic = None
        write.update_all(visits, fields=["clinic"])

        purged_version = write.household.purged_version
        for model in PURGED_MODELS:
            tombstones = model._default_manager.filter(
                household_id=household_id, deleted_at__lt=cutoff
            )
            last_version = tombstones.aggregate(last=Max("version", default=0))["last"]
            purged_version = max(purged_version, last_version)
            tombstones.delete()
        Household.objects.filter(id=household_id).update(
            purged_version=purged_version, purge_count=F("purge_count") + 1
        )
