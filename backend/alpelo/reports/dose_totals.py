from django.db.models import QuerySet

from alpelo.pets.models import Pet
from alpelo.treatments.counts import DoseCounts, count_doses
from alpelo.treatments.models import MISSED_AFTER, Dose


def find_countable_doses(*, pet: Pet) -> QuerySet[Dose]:
    """Omit the unrecorded doses that lapsed while `pet` was inactive: nobody could give them."""
    doses = Dose.objects.filter(pet=pet)
    if pet.active:
        return doses
    # A pet that was created inactive has no `archived_at`.
    inactive_since = pet.archived_at or pet.created_at
    return doses.exclude(given_at=None, skipped_at=None, due_at__gt=inactive_since - MISSED_AFTER)


def count_dose_totals(*, doses: QuerySet[Dose]) -> DoseCounts:
    """Count `doses` across all their treatments."""
    counts = count_doses(doses=doses).values()
    return DoseCounts(
        given=sum(count.given for count in counts),
        skipped=sum(count.skipped for count in counts),
        missed=sum(count.missed for count in counts),
    )
