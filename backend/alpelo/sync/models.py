"""Base classes of the synced record types, and the idempotency keys of their writes."""

import uuid
from typing import ClassVar

from django.conf import settings
from django.db import models
from django.utils import timezone

NAME_MAX_LENGTH = 120
NOTE_MAX_LENGTH = 5000


class SyncedRecord(models.Model):
    """A row that every member's phone holds. Save it only through `HouseholdWrite`."""

    record_type: ClassVar[str]
    """The key of this model in `SyncPage.changes`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    version = models.BigIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    deleted_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        abstract = True


class HouseholdRecord(SyncedRecord):
    # The (household, version) index also serves lookups by household.
    household = models.ForeignKey(
        "households.Household", models.CASCADE, related_name="%(class)s_set", db_index=False
    )

    class Meta:
        abstract = True
        indexes: ClassVar[tuple[models.Index, ...]] = (
            models.Index(fields=["household", "version"], name="%(class)s_sync_idx"),
            models.Index(
                fields=["deleted_at"],
                condition=models.Q(deleted_at__isnull=False),
                name="%(class)s_purge_idx",
            ),
        )


class PetRecord(HouseholdRecord):
    pet = models.ForeignKey("pets.Pet", models.CASCADE, related_name="%(class)s_set")

    class Meta(HouseholdRecord.Meta):
        abstract = True


class IdempotencyKey(models.Model):
    """Marks a request as applied. It commits or rolls back with the write that it names."""

    pk = models.CompositePrimaryKey("household_id", "key")
    household = models.ForeignKey(
        "households.Household", models.CASCADE, related_name="+", db_index=False
    )
    key = models.UUIDField()
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
