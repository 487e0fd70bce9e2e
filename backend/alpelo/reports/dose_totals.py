from django.db.models import QuerySet, Subquery

from alpelo.pets.models import Pet
from alpelo.treatments.counts import DoseCounts, count_doses
from alpelo.treatments.models import Dose


def find_countable_doses(*, pet: Pet) -> QuerySet[Dose]:
    """Nobody can give an inactive pet's doses, so those after its last recorded one are omitted."""
    doses = Dose.objects.filter(pet=pet)
    if pet.active:
        return doses
    recorded_doses = doses.exclude(given_at=None, skipped_at=None).order_by("-due_at")
    return doses.filter(due_at__lte=Subquery(recorded_doses.values("due_at")[:1]))


def count_dose_totals(*, doses: QuerySet[Dose]) -> DoseCounts:
    """Count `doses` across all their treatments."""
    counts = count_doses(doses=doses).values()
    return DoseCounts(
        given=sum(count.given for count in counts),
        skipped=sum(count.skipped for count in counts),
        missed=sum(count.missed for count in counts),
    )
