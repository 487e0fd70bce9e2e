from collections.abc import Callable
from datetime import timedelta
from unittest.mock import patch

import pytest
from dateutil.relativedelta import relativedelta
from django.db import OperationalError
from django.utils import timezone

from alpelo.files.tasks import clean_up_files
from alpelo.stamps.tasks import award_birthday_stamps
from alpelo.sync.tasks import purge_deleted_records
from tests.factories import create_household, create_pet, create_stored_file


def create_household_with_due_jobs() -> None:
    household, now = create_household(), timezone.now()
    create_pet(household, birth_date=now.date() - relativedelta(years=1))
    create_pet(household, deleted_at=now - timedelta(days=31))
    create_stored_file(household, created_at=now - timedelta(days=31))


@pytest.mark.usefixtures("db", "isolate_task_failures")
@pytest.mark.parametrize(
    ("task", "module_name"),
    [
        (clean_up_files, "alpelo.files.services"),
        (award_birthday_stamps, "alpelo.stamps.tasks"),
        (purge_deleted_records, "alpelo.sync.purge"),
    ],
)
def test_failing_household_stops_no_other(task: Callable[[], None], module_name: str) -> None:
    create_household_with_due_jobs()
    create_household_with_due_jobs()

    with patch(f"{module_name}.write_household", side_effect=OperationalError) as write_household:
        task()

    assert write_household.call_count == 2
