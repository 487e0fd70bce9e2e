from rest_framework.test import APIClient

from alpelo.billing.active_pets import select_active_pets
from alpelo.pets.models import Pet
from alpelo.sync.writes import write_household
from alpelo.treatments.models import Dose
from alpelo.treatments.tasks import cancel_archived_pet_doses
from tests.factories import create_pet
from tests.treatments.client import list_due_times, post_action
from tests.treatments.conftest import SetTime


def test_only_doses_missed_while_archived_are_cancelled(
    user_client: APIClient, pet: Pet, treatment_id: str, set_time: SetTime
) -> None:
    set_time("12:00")
    user_client.patch(f"/pets/{pet.id}", {"active": False})
    set_time("09:00", day=15)

    cancel_archived_pet_doses()

    assert list_due_times(treatment_id) == ["14 08:00", "15 08:00", "15 20:00"]


def test_given_dose_is_kept(
    user_client: APIClient, pet: Pet, dose: Dose, set_time: SetTime
) -> None:
    post_action(user_client, dose, "give")
    user_client.patch(f"/pets/{pet.id}", {"active": False})
    set_time("12:00", day=16)

    cancel_archived_pet_doses()

    assert list_due_times(str(dose.treatment_id)) == ["14 08:00"]


def test_reactivated_pet_keeps_its_missed_doses(
    user_client: APIClient, pet: Pet, treatment_id: str, set_time: SetTime
) -> None:
    user_client.patch(f"/pets/{pet.id}", {"active": False})
    user_client.patch(f"/pets/{pet.id}", {"active": True})
    set_time("12:00", day=16)

    cancel_archived_pet_doses()

    assert len(list_due_times(treatment_id)) == 4


def test_doses_missed_while_read_only_by_the_plan_are_cancelled(
    pet: Pet, treatment_id: str, set_time: SetTime
) -> None:
    other_pet_ids = [create_pet(pet.household).id for _ in range(5)]
    set_time("12:00")
    with write_household(household_id=pet.household_id) as write:
        select_active_pets(write=write, pet_ids=other_pet_ids)
    set_time("09:00", day=15)

    cancel_archived_pet_doses()

    assert list_due_times(treatment_id) == ["14 08:00", "15 08:00", "15 20:00"]
