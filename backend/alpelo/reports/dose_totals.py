from django.db.models import QuerySet

from alpelo.treatments.counts import DoseCounts, count_doses
from alpelo.treatments.models import Dose


def count_dose_totals(*, doses: QuerySet[Dose]) -> DoseCounts:
    """Count `doses` across all their treatments."""
    counts = count_doses(doses=doses).values()
    return DoseCounts(
        given=sum(count.given for count in counts),
        skipped=sum(count.skipped for count in counts),
        missed=sum(count.missed for count in counts),
    )
