"""What the end-to-end tests can do to the server. Only `dev.e2e.settings` routes to these."""

from typing import Any
from uuid import UUID

from celery import current_app
from django.conf import settings
from django.core.management import call_command
from django.db import connection, transaction
from django.utils import timezone
from django.utils.dateparse import parse_datetime

from alpelo.accounts.models import User
from alpelo.accounts.serializers import SessionTokensSerializer
from alpelo.accounts.sessions import create_session
from alpelo.households.models import Role
from alpelo.households.services import add_member
from alpelo.sync.writes import write_household
from dev.e2e.mailbox import clear_mailbox
from dev.e2e.process_state import clear_setting_overrides, set_clock
from dev.e2e.tasks import set_worker_clock, wait_for_queued_tasks


def reset_server() -> None:
    """Delete every row, email and setting override."""
    wait_for_queued_tasks()
    # Foreign keys are checked at commit, so the order of the tables does not matter.
    with transaction.atomic(), connection.cursor() as cursor:
        for table_name in connection.introspection.django_table_names(only_existing=True):
            cursor.execute(f"DELETE FROM {connection.ops.quote_name(table_name)}")
    clear_mailbox()
    clear_setting_overrides()


def set_clocks(*, timestamp: float) -> None:
    set_clock(timestamp=timestamp)
    set_worker_clock.delay(timestamp)


def run_tasks(*, names: list[str]) -> None:
    """Queue the tasks in `names`, then wait until the worker has finished its queue."""
    current_app.loader.import_default_modules()
    for name in names:
        current_app.tasks[name].delay()
    wait_for_queued_tasks()
    # The first wait can end before the tasks that those tasks queued.
    wait_for_queued_tasks()


def run_command(*, arguments: list[str]) -> None:
    call_command(*arguments)


def prepare_user(*, email: str, display_name: str, language: str) -> None:
    """Create a user who has finished sign-up. An existing user only changes language."""
    User.objects.update_or_create(
        email=email,
        defaults={"language": language},
        create_defaults={
            "display_name": display_name,
            "language": language,
            "accepted_policy_version": settings.POLICY_VERSION,
            "consented_at": timezone.now(),
        },
    )


def sign_in(*, email: str) -> dict[str, Any]:
    return SessionTokensSerializer(create_session(user=User.objects.get(email=email))).data


def set_plan(*, household_id: UUID, plan: str, expires_at: str | None) -> None:
    """Set the plan directly, without the effects of a purchase or a downgrade."""
    with write_household(household_id=household_id) as write:
        write.household.plan = plan
        write.household.plan_expires_at = parse_datetime(expires_at) if expires_at else None
        write.save(write.household)


def join_household(*, household_id: UUID, email: str, role: str) -> None:
    with write_household(household_id=household_id) as write:
        add_member(write=write, user=User.objects.get(email=email), role=Role(role))
