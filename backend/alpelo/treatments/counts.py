from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Count, Max, Q, QuerySet
from django.utils import timezone

from alpelo.treatments.models import MISSED_AFTER, Dose


@dataclass(frozen=True)
class DoseCounts:
    given: int = 0
    skipped: int = 0
    missed: int = 0
    last_given_at: datetime | None = None


def count_doses(*, doses: QuerySet[Dose]) -> defaultdict[UUID, DoseCounts]:
    """Count `doses` per treatment id in one query. Cancelled and pending doses count as nothing."""
    is_missed = Q(
        given_at__isnull=True,
        skipped_at__isnull=True,
        due_at__lte=timezone.now() - MISSED_AFTER,
    )
    rows = (
        doses.filter(deleted_at__isnull=True, treatment__deleted_at__isnull=True)
        .order_by()
        .values("treatment_id")
        .annotate(
            given=Count("given_at"),
            skipped=Count("skipped_at"),
            missed=Count("id", filter=is_missed),
            last_given_at=Max("given_at"),
        )
        .values_list("treatment_id", "given", "skipped", "missed", "last_given_at")
    )
    return defaultdict(DoseCounts, {row[0]: DoseCounts(*row[1:]) for row in rows})
