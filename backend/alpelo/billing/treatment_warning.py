"""Emails every member when the plan deactivates a pet under treatment, whose reminders stop."""

from celery import shared_task
from django.db import transaction
from django.db.models import Q, QuerySet
from django.utils import translation
from django.utils.translation import gettext as _

from alpelo.core.emails import build_email
from alpelo.households.models import Household, Membership, Role
from alpelo.pets.models import Pet
from alpelo.treatments.models import Treatment


def select_running_treatments(household: Household) -> QuerySet[Treatment]:
    """Select the treatments that still have doses to give, those that start later included."""
    return Treatment.objects.filter(
        Q(end__isnull=True) | Q(end__gte=household.get_today()),
        household=household,
        stopped_at__isnull=True,
        deleted_at__isnull=True,
    )


def queue_treatment_warnings(*, household: Household, pets: list[Pet]) -> None:
    if not select_running_treatments(household).filter(pet__in=pets).exists():
        return
    pet_ids = [str(pet.id) for pet in pets]
    for membership in Membership.objects.current().filter(household=household):
        _queue_warning(str(membership.id), pet_ids)


def _queue_warning(membership_id: str, pet_ids: list[str]) -> None:
    transaction.on_commit(lambda: send_treatment_warning.delay(membership_id, pet_ids), robust=True)


@shared_task(autoretry_for=(OSError,), retry_backoff=60, max_retries=6)
def send_treatment_warning(membership_id: str, pet_ids: list[str]) -> None:
    """Send nothing if the pets have been reactivated or the member has left in the meantime."""
    membership = Membership.objects.current().filter(id=membership_id).first()
    if membership is None:
        return
    household = membership.household
    treatments = (
        select_running_treatments(household)
        .filter(pet_id__in=pet_ids, pet__is_deactivated_by_plan=True)
        .select_related("pet")
        .order_by("pet__name", "medicine")
    )
    if not treatments:
        return
    with translation.override(membership.user.language):
        build_email(
            recipient=membership.user.email,
            subject=_("Dose reminders have stopped in %(name)s") % {"name": household.name},
            template_name="billing/treatment_warning",
            context={
                "household_name": household.name,
                "owner_name": household.owner.display_name,
                "is_owner": membership.role == Role.OWNER,
                "treatments": treatments,
            },
        ).send()
