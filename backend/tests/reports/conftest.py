import pytest
from time_machine import TimeMachineFixture

from alpelo.accounts.models import User
from alpelo.households.models import Household
from tests.factories import create_household


@pytest.fixture(autouse=True)
def freeze_time(time_machine: TimeMachineFixture) -> None:
    time_machine.move_to("2027-01-14T15:00:00+00:00", tick=False)


@pytest.fixture
def household(user: User) -> Household:
    return create_household(owner=user, plan="premium")
