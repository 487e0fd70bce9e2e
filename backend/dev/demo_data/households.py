import uuid
from datetime import timedelta
from typing import NamedTuple

from django.conf import settings
from django.utils import timezone

from alpelo.accounts.models import User
from alpelo.catalog.plans import Plan
from alpelo.households.models import Household, Role
from alpelo.households.services import add_member, create_household
from alpelo.sync.writes import write_household


class DemoLogin(NamedTuple):
    email: str
    display_name: str
    description: str


OWNER = DemoLogin("camila@example.com", "Camila", "owner of Casa Rincón (Premium plan)")
RECORDER = DemoLogin("andres@example.com", "Andrés", "recorder in Casa Rincón")
VIEWER = DemoLogin("marta@example.com", "Marta", "viewer in Casa Rincón")
FREE_OWNER = DemoLogin("julian@example.com", "Julián", "owner of Apartamento 502 (Free plan)")
DEMO_LOGINS = (OWNER, RECORDER, VIEWER, FREE_OWNER)


def create_premium_household() -> tuple[Household, User, User]:
    """Return Casa Rincón, its owner and its recorder."""
    owner, recorder, viewer = map(_create_user, (OWNER, RECORDER, VIEWER))
    household = _create_household(owner, "Casa Rincón")
    with write_household(household_id=household.id, user=owner) as write:
        write.household.plan = Plan.PREMIUM
        write.household.plan_expires_at = timezone.now() + timedelta(days=365)
        write.save(write.household)
        add_member(write=write, user=recorder, role=Role.RECORDER)
        add_member(write=write, user=viewer, role=Role.VIEWER)
    return write.household, owner, recorder


def create_free_household() -> Household:
    return _create_household(_create_user(FREE_OWNER), "Apartamento 502")


def _create_household(owner: User, name: str) -> Household:
    return create_household(user=owner, household_id=uuid.uuid4(), fields={"name": name})


def _create_user(login: DemoLogin) -> User:
    return User.objects.create(
        email=login.email,
        display_name=login.display_name,
        accepted_policy_version=settings.POLICY_VERSION,
        consented_at=timezone.now(),
    )
