from datetime import UTC, date, datetime
from smtplib import SMTPServerDisconnected
from typing import Any
from unittest.mock import patch

import pytest
from django.core import mail
from django.core.mail import EmailMultiAlternatives
from django.test import Client
from time_machine import TimeMachineFixture

from alpelo.accounts.models import User
from alpelo.dewormings.models import Deworming
from alpelo.households.models import Household, Membership, Role
from alpelo.pets.models import Pet
from alpelo.reports.tasks import queue_weekly_summaries, send_weekly_summary
from alpelo.reports.unsubscribe import build_unsubscribe_url
from alpelo.treatments.models import Dose
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from tests.accounts.factories import create_user
from tests.concurrency import run_in_parallel
from tests.factories import (
    create_membership,
    create_pet,
    create_record,
    save_record,
    update_household,
)
from tests.reports.text import ParsedHtml

pytestmark = pytest.mark.usefixtures("pet")


@pytest.fixture(autouse=True)
def move_to_monday(freeze_time: None, time_machine: TimeMachineFixture) -> None:
    time_machine.move_to("2027-01-18T07:00:00-05:00", tick=False)


@pytest.fixture
def user(db: None) -> User:
    return create_user(language="en")


def send_summary() -> tuple[str, ParsedHtml]:
    """Return the text body, with plain spaces, and the HTML body."""
    queue_weekly_summaries()
    email: Any = mail.outbox[0]
    return email.body.replace("\N{NO-BREAK SPACE}", " "), ParsedHtml(email.alternatives[0].content)


def test_only_owners_get_the_email(household: Household, user: User) -> None:
    second_owner = create_membership(household, role=Role.OWNER).user
    create_membership(household, role=Role.RECORDER)
    create_membership(household, role=Role.OWNER, deleted_at=datetime(2027, 1, 1, tzinfo=UTC))

    queue_weekly_summaries()

    assert sorted(email.to for email in mail.outbox) == sorted([[user.email], [second_owner.email]])


@pytest.mark.parametrize(("plan", "email_count"), [("free", 0), ("standard", 1), ("premium", 1)])
def test_only_paid_plans_get_the_email(household: Household, plan: str, email_count: int) -> None:
    update_household(household, plan=plan)

    queue_weekly_summaries()

    assert len(mail.outbox) == email_count


def test_the_switch_turns_the_email_off() -> None:
    User.objects.update(is_weekly_summary_enabled=False)

    queue_weekly_summaries()

    assert mail.outbox == []


def test_a_household_without_active_pets_gets_no_email(pet: Pet) -> None:
    save_record(pet, active=False)

    queue_weekly_summaries()

    assert mail.outbox == []


@pytest.mark.parametrize(
    ("time_zone", "now", "email_count"),
    [
        ("America/Bogota", "2027-01-18T06:59:00-05:00", 0),
        ("America/Bogota", "2027-01-18T23:00:00-05:00", 1),
        ("America/Bogota", "2027-01-19T07:00:00-05:00", 0),
        ("Pacific/Auckland", "2027-01-17T18:00:00+00:00", 1),
    ],
)
def test_the_email_goes_out_on_the_households_monday(
    household: Household,
    time_machine: TimeMachineFixture,
    time_zone: str,
    now: str,
    email_count: int,
) -> None:
    update_household(household, time_zone=time_zone)
    time_machine.move_to(now)

    queue_weekly_summaries()

    assert len(mail.outbox) == email_count


def test_a_retried_task_sends_nothing() -> None:
    queue_weekly_summaries()

    queue_weekly_summaries()
    send_weekly_summary(str(Membership.objects.get().id))

    assert len(mail.outbox) == 1


@pytest.mark.django_db(transaction=True)
def test_parallel_tasks_send_one_email() -> None:
    membership_id = str(Membership.objects.get().id)

    run_in_parallel([lambda: send_weekly_summary(membership_id)] * 4)

    assert len(mail.outbox) == 1


def test_the_next_week_gets_its_own_email(time_machine: TimeMachineFixture) -> None:
    queue_weekly_summaries()
    time_machine.move_to("2027-01-25T07:00:00-05:00")

    queue_weekly_summaries()

    assert len(mail.outbox) == 2


def test_an_email_that_smtp_refused_is_sent_by_the_next_run() -> None:
    with (
        patch.object(EmailMultiAlternatives, "send", side_effect=SMTPServerDisconnected),
        pytest.raises(SMTPServerDisconnected),
    ):
        queue_weekly_summaries()

    queue_weekly_summaries()

    assert len(mail.outbox) == 1


def test_due_items_are_split_into_overdue_and_this_week(pet: Pet) -> None:
    create_record(Vaccine, pet, schedule_code="rabies", suggested_next=date(2027, 1, 17))
    create_record(Deworming, pet, next_on=date(2027, 1, 18))
    create_record(Visit, pet, reason="Otitis", next_on=date(2027, 1, 24))
    create_record(Visit, pet, reason="Cojera", next_on=date(2027, 1, 25))

    text, _ = send_summary()

    assert (
        "Overdue\n"
        "- Toby · Vaccine: Rabies · Was due on Jan 17, 2027 (suggested date)\n\n"
        "Due this week\n"
        "- Toby · Deworming: Drontal · Monday, January 18 (suggested date)\n"
        "- Toby · Check-up: Otitis · Sunday, January 24\n\n"
    ) in text


def test_an_archived_pet_is_left_out(household: Household) -> None:
    archived_pet = create_pet(household, name="Mora", active=False)
    create_record(Vaccine, archived_pet, vet_next=date(2027, 1, 1))
    create_record(Dose, archived_pet, due_at=datetime(2027, 1, 15, tzinfo=UTC))

    text, _ = send_summary()

    assert "Mora" not in text


def test_doses_are_counted_for_the_previous_local_week(pet: Pet) -> None:
    for due_at, is_given in [
        ("2027-01-10T23:00:00-05:00", True),
        ("2027-01-11T00:00:00-05:00", True),
        ("2027-01-17T23:00:00-05:00", False),
        ("2027-01-18T01:00:00-05:00", False),
    ]:
        instant = datetime.fromisoformat(due_at)
        create_record(Dose, pet, due_at=instant, given_at=instant if is_given else None)

    text, html = send_summary()

    assert "- Toby · Given: 1 · Skipped: 0 · Missed: 1" in text
    assert "Given Skipped Missed Toby 1 0 1" in html.text


def test_user_text_stays_text_in_both_bodies(pet: Pet, household: Household) -> None:
    save_record(pet, name="<ins>Ñoño 🐶")
    update_household(household, name="<ins>Casa & Co")
    User.objects.update(display_name="<ins>Camila")
    create_record(Visit, pet, reason="<ins>Otitis", next_on=date(2027, 1, 20))

    text, html = send_summary()

    assert "ins" not in html.tags
    for user_text in ("<ins>Ñoño 🐶", "<ins>Casa & Co", "<ins>Camila", "<ins>Otitis"):
        assert user_text in text
        assert user_text in html.text


def test_the_email_is_in_the_owners_language() -> None:
    User.objects.update(language="es")

    queue_weekly_summaries()

    assert mail.outbox[0].subject == "Esta semana en Casa Rincón"


def test_the_email_offers_the_unsubscribe_link(user: User) -> None:
    url = build_unsubscribe_url(user=user)

    text, html = send_summary()

    assert url in text
    assert html.urls == {url}
    assert mail.outbox[0].extra_headers["List-Unsubscribe"] == f"<{url}>"


def test_opening_the_unsubscribe_link_changes_nothing(user: User) -> None:
    response = Client().get(build_unsubscribe_url(user=user))

    assert "Stop getting this email?" in response.text
    assert User.objects.get().is_weekly_summary_enabled


def test_posting_to_the_unsubscribe_link_turns_the_email_off(user: User) -> None:
    response = Client(enforce_csrf_checks=True).post(build_unsubscribe_url(user=user))

    assert "The Monday summary is off" in response.text
    assert not User.objects.get().is_weekly_summary_enabled


def test_the_signature_of_another_user_is_refused(user: User) -> None:
    other_user = create_user()
    url = build_unsubscribe_url(user=other_user).replace(str(other_user.id), str(user.id))

    assert Client().post(url).status_code == 404
    assert not User.objects.filter(is_weekly_summary_enabled=False).exists()
