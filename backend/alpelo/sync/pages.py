"""Builds the pages of `GET /sync`."""

import re
from typing import Any, TypedDict

from django.db import models
from django.shortcuts import get_object_or_404

from alpelo.households.models import Household
from alpelo.sync.record_types import RECORD_SERIALIZERS
from alpelo.sync.rows import get_row_reader

# No two rows of a household share a version, so a page holds at most this many rows.
PAGE_VERSION_COUNT = 4000

CURSOR_PATTERN = re.compile(
    r"(?P<epoch>[0-9a-f]{32})\.(?P<purge_count>[0-9]{1,9})\.(?P<version>[0-9]{1,18})"
)


class ResetReason(models.TextChoices):
    RESTORED = "restored"
    EXPIRED = "expired"


class SyncPage(TypedDict):
    cursor: str
    has_more: bool
    reset_reason: ResetReason | None
    changes: dict[str, list[dict[str, Any]]]


def build_sync_page(*, household: Household, cursor: str | None) -> SyncPage:
    """Return the rows that changed after `cursor`, up to `household.sync_version` at most."""
    after_version, reset_reason = _resolve_cursor(household, cursor)
    last_version = min(after_version + PAGE_VERSION_COUNT, household.sync_version)
    changes = _read_changes(household, after_version, last_version)

    # A version without a row was either overwritten or purged after `household` was read.
    if sum(map(len, changes.values())) < last_version - after_version:
        latest_household = get_object_or_404(Household, id=household.id)
        if latest_household.purge_count != household.purge_count:
            return build_sync_page(household=latest_household, cursor=cursor)

    return {
        "cursor": f"{household.sync_epoch.hex}.{household.purge_count}.{last_version}",
        "has_more": last_version < household.sync_version,
        "reset_reason": reset_reason,
        "changes": changes,
    }


def _resolve_cursor(household: Household, cursor: str | None) -> tuple[int, ResetReason | None]:
    """Return the version to continue after, and the reason if the phone must start again."""
    if not cursor:
        return 0, None
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        return 0, ResetReason.EXPIRED
    version = int(match["version"])
    if match["epoch"] != household.sync_epoch.hex or version > household.sync_version:
        return 0, ResetReason.RESTORED
    # Only a purge after the cursor was issued can have removed a row that the phone holds.
    if int(match["purge_count"]) != household.purge_count and version < household.purged_version:
        return 0, ResetReason.EXPIRED
    return version, None


def _read_changes(
    household: Household, after_version: int, last_version: int
) -> dict[str, list[dict[str, Any]]]:
    changes = {}
    for record_type, serializer_class in RECORD_SERIALIZERS.items():
        if household.type_versions.get(record_type, 0) <= after_version:
            continue
        rows = get_row_reader(serializer_class).read_rows(
            household_id=household.id, after_version=after_version, last_version=last_version
        )
        if rows:
            changes[record_type] = rows
    return changes
