"""The only way to change synced rows: under the household's lock, one new version per row."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from contextvars import ContextVar
from typing import Any, TypeVar
from uuid import UUID

from django.db import connection, transaction
from django.db.models import Min, Q
from django.dispatch import Signal
from django.http import Http404
from django.utils import timezone

from alpelo.accounts.models import User
from alpelo.households.models import Household, Membership
from alpelo.sync.models import IdempotencyKey, SyncedRecord
from alpelo.sync.publishing import publish_access_change, publish_household_change

BULK_BATCH_SIZE = 500

RecordT = TypeVar("RecordT", bound=SyncedRecord)

_open_household_ids: ContextVar[frozenset[str]] = ContextVar("open_writes", default=frozenset())

records_written = Signal()
"""Sent with `write` once per write that changed a row, inside its transaction and lock.

A receiver reads `write.changed_records` and can save more rows through `write`.
"""


class HouseholdWrite:
    """Saves rows of one locked household. `write_household` creates it."""

    def __init__(self, *, household: Household, user: User | None) -> None:
        self.household = household
        self.user = user
        self.changed_records: list[SyncedRecord] = []

    def save(self, record: SyncedRecord) -> None:
        """Insert or update `record`, which must be new or have been read under the lock."""
        self._assign_version(record)
        record.save(force_insert=record._state.adding)

    def create_all(self, records: Sequence[RecordT]) -> None:
        """Insert `records`, all of one model, in bulk."""
        for record in records:
            self._assign_version(record)
        if records:
            type(records[0])._default_manager.bulk_create(records, batch_size=BULK_BATCH_SIZE)

    def update_all(self, records: Sequence[RecordT], *, fields: Sequence[str]) -> None:
        """Update `fields` of `records`, all of one model, in bulk."""
        for record in records:
            self._assign_version(record)
        if records:
            type(records[0])._default_manager.bulk_update(
                records, [*fields, "version"], batch_size=BULK_BATCH_SIZE
            )

    def update_if(self, record: SyncedRecord, *, changes: dict[str, Any], condition: Q) -> bool:
        """Apply `changes` in one UPDATE if the row meets `condition`, and tell whether it did."""
        rows = type(record)._default_manager.filter(condition, id=record.id)
        if not rows.update(**changes, version=self.household.sync_version + 1):
            return False
        self._assign_version(record)
        for name, value in changes.items():
            setattr(record, name, value)
        return True

    def delete(self, record: SyncedRecord) -> None:
        """Turn `record` into a tombstone. Its children stay as they are."""
        record.deleted_at = timezone.now()
        self.save(record)

    def claim_idempotency_key(self, key: UUID) -> bool:
        """Store `key` with this write. Return False if an earlier write has stored it."""
        with connection.cursor() as cursor:
            cursor.execute(
                f"INSERT INTO {IdempotencyKey._meta.db_table} (household_id, key, created_at) "
                "VALUES (%s, %s, %s) ON CONFLICT DO NOTHING",
                [self.household.id, key, timezone.now()],
            )
            return bool(cursor.rowcount)

    def _assign_version(self, record: SyncedRecord) -> None:
        if isinstance(record, Household) and record is not self.household:
            raise ValueError("record must be write.household, which holds the current counters")
        if record._state.adding and record.created_by_id is None:
            record.created_by = self.user
        self.household.sync_version += 1
        record.version = self.household.sync_version
        self.household.type_versions[record.record_type] = record.version
        self.changed_records.append(record)


@contextmanager
def write_household(*, household_id: UUID, user: User | None = None) -> Iterator[HouseholdWrite]:
    """Open a transaction that holds the household's lock, and notify the phones after its commit.

    Versions become visible in order, because the lock is held until the commit.
    """
    with transaction.atomic(), _forbid_nesting(str(household_id)):
        try:
            household = Household.objects.select_for_update(no_key=True).get(id=household_id)
        except Household.DoesNotExist:
            raise Http404 from None
        write = HouseholdWrite(household=household, user=user)
        yield write
        if write.changed_records:
            records_written.send(sender=HouseholdWrite, write=write)
            _finish_write(write)


@contextmanager
def _forbid_nesting(household_id: str) -> Iterator[None]:
    """Two open writes of one household would give out the same versions."""
    open_ids = _open_household_ids.get()
    if household_id in open_ids:
        raise RuntimeError(f"household {household_id} has an open write: pass that one down")
    token = _open_household_ids.set(open_ids | {household_id})
    try:
        yield
    finally:
        _open_household_ids.reset(token)


def _finish_write(write: HouseholdWrite) -> None:
    household = write.household
    memberships = [record for record in write.changed_records if isinstance(record, Membership)]
    if memberships:
        household.next_membership_expiry = Membership.objects.filter(
            household=household, deleted_at__isnull=True
        ).aggregate(earliest=Min("ends_at"))["earliest"]
    Household.objects.filter(id=household.id).update(
        sync_version=household.sync_version,
        type_versions=household.type_versions,
        next_membership_expiry=household.next_membership_expiry,
    )
    for membership in memberships:
        publish_access_change(user_id=membership.user_id)
    publish_household_change(household_id=household.id, version=household.sync_version)
