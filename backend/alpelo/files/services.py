import uuid
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import Count, QuerySet, Sum
from django.utils import timezone
from django.utils.translation import gettext as _

from alpelo.accounts.models import User
from alpelo.catalog.limits import enforce_limit
from alpelo.catalog.plans import Limit, get_plans
from alpelo.core.errors import ApiError
from alpelo.files.inspection import inspect_upload
from alpelo.files.models import StoredFile
from alpelo.households.models import Household
from alpelo.sync.errors import build_id_conflict_error
from alpelo.sync.writes import write_household

BYTES_PER_MEGABYTE = 1024 * 1024
# A phone can upload a file and then stay offline before it sends the record that names it.
UNREFERENCED_FILE_RETENTION = timedelta(days=30)
# No plan limit counts the files that no row names, such as replaced photos and refused documents.
MAX_UNREFERENCED_FILE_COUNT = 1000
MAX_UNREFERENCED_BYTES = 500 * BYTES_PER_MEGABYTE


def refuse_oversized_upload(*, byte_count: int) -> None:
    """Raise 413 for a size that no plan allows."""
    megabytes = max(plan["limits"][Limit.FILE_MEGABYTES] for plan in get_plans())
    if byte_count > megabytes * BYTES_PER_MEGABYTE:
        message = _("The file is larger than %(count)d MB.") % {"count": megabytes}
        raise ApiError(status=413, code="file_too_large", message=message)


def store_file(*, household: Household, user: User, key: UUID, upload: "File[Any]") -> StoredFile:
    """Check and store `upload` under `key`. Repeating a key returns the first file."""
    stored_file = StoredFile.objects.filter(key=key).first() or _create_file(
        household, user, key, upload
    )
    if stored_file.household_id != household.id:
        raise build_id_conflict_error()
    return stored_file


def _create_file(household: Household, user: User, key: UUID, upload: "File[Any]") -> StoredFile:
    refuse_oversized_upload(byte_count=upload.size)
    enforce_limit(
        plan=household.plan, limit=Limit.FILE_MEGABYTES, requested=upload.size / BYTES_PER_MEGABYTE
    )
    _refuse_excess_unreferenced_files(household)
    inspected = inspect_upload(content=upload.read())
    # The name is not the key, so that a parallel repeat cannot overwrite the stored content.
    name = default_storage.save(
        f"households/{household.id}/{uuid.uuid4()}", ContentFile(inspected.content)
    )
    stored_file, is_created = StoredFile.objects.get_or_create(
        key=key,
        defaults={
            "household": household,
            "content": name,
            "content_type": inspected.content_type,
            "bytes": len(inspected.content),
            "pages": inspected.pages,
            "created_by": user,
        },
    )
    if not is_created:
        default_storage.delete(name)
    return stored_file


def _refuse_excess_unreferenced_files(household: Household) -> None:
    """It takes no lock, so parallel uploads can pass a limit by one file each."""
    files = _find_unreferenced_files().filter(household=household)
    totals = files.aggregate(file_count=Count("key"), byte_count=Sum("bytes", default=0))
    if (
        totals["file_count"] >= MAX_UNREFERENCED_FILE_COUNT
        or totals["byte_count"] >= MAX_UNREFERENCED_BYTES
    ):
        message = _(
            "This household has uploaded too many files that no record uses. "
            "Each one is removed after %(count)d days; try again then."
        ) % {"count": UNREFERENCED_FILE_RETENTION.days}
        raise ApiError(status=409, code="too_many_unused_files", message=message)


def find_expired_files() -> QuerySet[StoredFile]:
    cutoff = timezone.now() - UNREFERENCED_FILE_RETENTION
    return _find_unreferenced_files().filter(created_at__lt=cutoff)


def delete_expired_files(*, household_id: UUID) -> None:
    # Under the lock, no write can start to reference a file that is being deleted.
    with write_household(household_id=household_id):
        find_expired_files().filter(household_id=household_id).delete()


def _find_unreferenced_files() -> QuerySet[StoredFile]:
    """Find the files that no row names. A tombstone keeps its file, for Undo."""
    return StoredFile.objects.filter(
        **{f"{relation.name}__isnull": True for relation in StoredFile._meta.related_objects}
    )
