from alpelo.clinics.models import Clinic
from alpelo.sync.writes import HouseholdWrite
from alpelo.visits.models import Visit


def get_deleted_clinic_name(*, clinic: Clinic | None) -> str:
    """Return the `deleted_clinic_name` of a visit to `clinic`."""
    return clinic.name if clinic and clinic.deleted_at else ""


def refresh_deleted_clinic_name(*, write: HouseholdWrite, clinic: Clinic) -> None:
    """Update the visits to `clinic`, which has just been deleted or restored."""
    # Deleted visits are included, since they can be restored.
    visits = list(Visit.objects.filter(clinic=clinic))
    for visit in visits:
        visit.deleted_clinic_name = get_deleted_clinic_name(clinic=clinic)
    write.update_all(visits, fields=["deleted_clinic_name"])
