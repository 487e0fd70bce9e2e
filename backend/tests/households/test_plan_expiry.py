from collections.abc import Iterator
from datetime import timedelta
from typing import Any
from uuid import UUID

import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from alpelo.catalog.plans import Plan
from alpelo.households.models import Household
from alpelo.households.reconciliation import plan_expiry_due
from alpelo.households.tasks import reconcile_due_households
from tests.factories import update_household
from tests.sync.client import fetch_page


@pytest.fixture
def due_household_ids() -> Iterator[list[UUID]]:
    household_ids: list[UUID] = []

    def handle_plan_expiry_due(household: Household, **kwargs: Any) -> None:
        household_ids.append(household.id)

    plan_expiry_due.connect(handle_plan_expiry_due)
    yield household_ids
    plan_expiry_due.disconnect(handle_plan_expiry_due)


def set_plan_expiry(household: Household, *, day_offset: int) -> None:
    expires_at = timezone.now() + timedelta(days=day_offset)
    update_household(household, plan=Plan.STANDARD, plan_expires_at=expires_at)


def test_request_reports_an_expired_plan(
    user_client: APIClient, household: Household, due_household_ids: list[UUID]
) -> None:
    set_plan_expiry(household, day_offset=-1)

    fetch_page(user_client, household)

    assert due_household_ids == [household.id]


@pytest.mark.parametrize(("day_offset", "signal_count"), [(-1, 1), (1, 0)])
def test_periodic_task_reports_only_an_expired_plan(
    household: Household, due_household_ids: list[UUID], day_offset: int, signal_count: int
) -> None:
    set_plan_expiry(household, day_offset=day_offset)

    reconcile_due_households()

    assert due_household_ids == [household.id] * signal_count
