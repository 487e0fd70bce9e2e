import uuid
from datetime import date
from typing import Any

import pytest
from django.core.mail import EmailMultiAlternatives
from pytest_django import DjangoCaptureOnCommitCallbacks

from alpelo.accounts.models import User
from alpelo.households.models import Household, Role
from alpelo.households.tasks import reconcile_due_households
from alpelo.pets.models import Pet
from alpelo.treatments.models import Treatment
from alpelo.weights.models import Weight
from tests.accounts.factories import create_client, create_user
from tests.billing.client import NOW, subscribe_household
from tests.billing.mock_stores import MockStores
from tests.factories import (
    create_clinic,
    create_household,
    create_membership,
    create_pet,
    create_record,
    save_record,
    update_household,
)
from tests.sync.client import fetch_page


@pytest.fixture
def household(user: User) -> Household:
    return create_household(owner=user, plan="premium")


@pytest.fixture
def pets(household: Household) -> list[Pet]:
    """Eight pets, the least recently updated first."""
    return [create_pet(household, name=f"Pet {index}") for index in range(8)]


def expire_plan(household: Household) -> None:
    update_household(household, plan_expires_at=NOW)
    reconcile_due_households()
    household.refresh_from_db()


def select_pets(household: Household, pets: list[Pet]) -> Any:
    body = {"pet_ids": [pet.id for pet in pets]}
    return create_client(household.owner).post(f"/households/{household.id}/active-pets", body)


def read_active_pets() -> set[Pet]:
    return set(Pet.objects.filter(active=True))


def read_needs_selection() -> bool:
    return Household.objects.get().needs_pet_selection


def test_downgrade_keeps_the_most_recent_pets_and_asks_for_a_choice(
    household: Household, pets: list[Pet]
) -> None:
    expire_plan(household)

    assert read_active_pets() == set(pets[3:])
    assert set(Pet.objects.filter(is_deactivated_by_plan=True)) == set(pets[:3])
    assert read_needs_selection()


def test_new_record_counts_as_an_update(household: Household, pets: list[Pet]) -> None:
    create_record(Weight, pets[0])

    expire_plan(household)

    assert read_active_pets() == {pets[0], *pets[4:]}


@pytest.mark.parametrize(
    ("fields", "is_kept"),
    [
        ({}, True),
        ({"end": date(2027, 1, 14)}, True),
        ({"end": date(2027, 1, 13)}, False),
        ({"stopped_at": NOW}, False),
        ({"deleted_at": NOW}, False),
    ],
)
def test_running_treatment_comes_before_recent_updates(
    household: Household, pets: list[Pet], fields: dict[str, Any], is_kept: bool
) -> None:
    create_record(Treatment, pets[0], **fields)
    for pet in pets[1:]:
        save_record(pet)

    expire_plan(household)

    assert (pets[0] in read_active_pets()) == is_kept


def test_downgrade_deletes_nothing(household: Household, pets: list[Pet]) -> None:
    for pet in pets:
        create_record(Weight, pet)
        create_clinic(household)
        create_membership(household)

    expire_plan(household)

    changes = fetch_page(create_client(household.owner), household)["changes"]
    row_counts = {
        name: sum(row["deleted_at"] is None for row in changes[name])
        for name in ("pets", "weights", "clinics", "memberships")
    }
    assert row_counts == {"pets": 8, "weights": 8, "clinics": 8, "memberships": 9}


def test_archived_and_deleted_pets_take_no_slot(household: Household, pets: list[Pet]) -> None:
    save_record(pets[5], active=False)
    save_record(pets[6], active=False)
    save_record(pets[7], deleted_at=NOW)

    expire_plan(household)

    assert not Pet.objects.filter(is_deactivated_by_plan=True).exists()
    assert not read_needs_selection()


def test_upgrade_reactivates_all_but_the_archived_pets(
    stores: MockStores, household: Household, pets: list[Pet]
) -> None:
    save_record(pets[0], active=False)
    expire_plan(household)

    subscribe_household(stores, "apple", household)

    assert (read_active_pets(), read_needs_selection()) == (set(pets[1:]), False)


def test_partial_upgrade_keeps_the_choice_and_asks_again(
    stores: MockStores, household: Household
) -> None:
    pets = [create_pet(household) for _ in range(12)]
    expire_plan(household)
    select_pets(household, pets[:5])

    subscribe_household(stores, "apple", household, product_id="alpelo.standard.monthly")

    assert read_active_pets() > set(pets[:5])
    assert (len(read_active_pets()), read_needs_selection()) == (10, True)


def test_owner_changes_the_choice(household: Household, pets: list[Pet]) -> None:
    expire_plan(household)

    assert select_pets(household, pets[:5]).status_code == 204
    assert (read_active_pets(), read_needs_selection()) == (set(pets[:5]), False)


def test_choice_over_the_limit_is_refused(household: Household, pets: list[Pet]) -> None:
    expire_plan(household)

    assert select_pets(household, pets[:6]).json()["code"] == "plan_limit_reached"


def test_choice_with_an_unknown_pet_is_refused(household: Household, pets: list[Pet]) -> None:
    expire_plan(household)

    response = select_pets(household, [pets[0], Pet(id=uuid.uuid4())])

    assert response.json()["code"] == "pet_selection_outdated"


def test_choice_deactivates_nothing_when_all_pets_fit(
    household: Household, pets: list[Pet]
) -> None:
    select_pets(household, pets[:5])

    assert read_active_pets() == set(pets)


def test_deactivating_a_treated_pet_warns_every_member_in_their_language(
    household: Household,
    pets: list[Pet],
    mailoutbox: list[EmailMultiAlternatives],
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
) -> None:
    viewer = create_user(language="en")
    create_membership(household, user=viewer, role=Role.VIEWER)
    create_record(Treatment, save_record(pets[7], name="Ñoño 🐶 <b>"))
    expire_plan(household)

    with django_capture_on_commit_callbacks(execute=True):
        select_pets(household, pets[:5])

    assert {email.to[0]: email.subject for email in mailoutbox} == {
        household.owner.email: "Se detuvieron recordatorios de dosis en Casa Rincón",
        viewer.email: "Dose reminders have stopped in Casa Rincón",
    }
    assert "- Ñoño 🐶 <b>: Amoxicilina (1 tableta)" in mailoutbox[0].body
    assert "Ñoño 🐶 &lt;b&gt;" in str(mailoutbox[0].alternatives[0][0])


@pytest.mark.parametrize(("treated_count", "email_count"), [(5, 0), (6, 1)])
def test_downgrade_warns_only_when_a_treated_pet_does_not_fit(
    household: Household,
    pets: list[Pet],
    mailoutbox: list[EmailMultiAlternatives],
    django_capture_on_commit_callbacks: DjangoCaptureOnCommitCallbacks,
    treated_count: int,
    email_count: int,
) -> None:
    for pet in pets[:treated_count]:
        create_record(Treatment, pet)

    with django_capture_on_commit_callbacks(execute=True):
        expire_plan(household)

    assert len(mailoutbox) == email_count
