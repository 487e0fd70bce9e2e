from collections.abc import Callable, Iterator
from datetime import timedelta

import pytest
import time_machine
from rest_framework.test import APIClient
from rest_framework_simplejwt.tokens import AccessToken

from alpelo.households.models import Household, Role
from alpelo.pets.models import Pet
from alpelo.treatments.models import Dose
from tests.factories import create_member_client
from tests.treatments.client import build_instant, get_dose, post_treatment

SetTime = Callable[..., None]


@pytest.fixture(autouse=True)
def set_time(monkeypatch: pytest.MonkeyPatch) -> Iterator[SetTime]:
    """Freeze the clock at 08:04 on 14 January in Bogotá, with tokens that outlive its moves."""
    monkeypatch.setattr(AccessToken, "lifetime", timedelta(days=365))
    with time_machine.travel(build_instant("08:04").timestamp(), tick=False) as traveller:
        yield lambda clock_time, day=14: traveller.move_to(
            build_instant(clock_time, day).timestamp()
        )


@pytest.fixture
def recorder_client(household: Household) -> APIClient:
    """Acts as Andrés. `user_client` acts as Camila, the owner."""
    return create_member_client(household, Role.RECORDER)


@pytest.fixture
def treatment_id(user_client: APIClient, pet: Pet) -> str:
    """5 mg at 08:00 and 20:00, on 14 and 15 January."""
    return post_treatment(user_client, pet)


@pytest.fixture
def dose(treatment_id: str) -> Dose:
    return get_dose(treatment_id, "08:00")
