from django.db.models import QuerySet

from alpelo.catalog.limits import enforce_limit
from alpelo.catalog.plans import Limit
from alpelo.clinics.models import Clinic
from alpelo.households.models import Household
from alpelo.sync.writes import HouseholdWrite
from alpelo.visits.services import refresh_deleted_clinic_name


def get_clinics(*, household: Household) -> QuerySet[Clinic]:
    return Clinic.objects.filter(household=household, deleted_at__isnull=True)


def enforce_clinic_limit(*, household: Household) -> None:
    clinic_count = get_clinics(household=household).count()
    enforce_limit(plan=household.plan, limit=Limit.CLINICS, requested=clinic_count + 1)


def save_clinic(*, write: HouseholdWrite, clinic: Clinic) -> None:
    """Save `clinic`. If it is the emergency clinic, the previous one stops being it."""
    if clinic.emergency:
        other_clinics = get_clinics(household=write.household).exclude(id=clinic.id)
        for previous_clinic in other_clinics.filter(emergency=True):
            previous_clinic.emergency = False
            write.save(previous_clinic)
    write.save(clinic)


def delete_clinic(*, write: HouseholdWrite, clinic: Clinic) -> None:
    write.delete(clinic)
    refresh_deleted_clinic_name(write=write, clinic=clinic)


def restore_clinic(*, write: HouseholdWrite, clinic: Clinic) -> None:
    """Undo the deletion of `clinic`. An emergency clinic chosen since then keeps that role."""
    if get_clinics(household=write.household).filter(emergency=True).exists():
        clinic.emergency = False
    clinic.deleted_at = None
    write.save(clinic)
    refresh_deleted_clinic_name(write=write, clinic=clinic)
