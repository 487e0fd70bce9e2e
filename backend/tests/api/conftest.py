import pytest

from alpelo.households.models import Role
from tests.accounts.conftest import provider_server
from tests.accounts.factories import create_user
from tests.accounts.provider_server import ProviderServer
from tests.api.scenario import Caller, Scenario
from tests.billing.conftest import stores
from tests.billing.mock_stores import MockStores
from tests.factories import create_household, create_membership, create_pet

__all__ = ["provider_server", "stores"]


@pytest.fixture
def scenario(provider_server: ProviderServer, stores: MockStores) -> Scenario:
    """With local stand-ins for Apple and Google, so that no route reaches another host."""
    household = create_household(plan="premium")
    users = {
        Caller.ANONYMOUS: create_user(),
        # Owning another household must grant nothing in this one.
        Caller.NON_MEMBER: create_household(plan="premium").owner,
        Caller.VIEWER: create_membership(household, role=Role.VIEWER).user,
        Caller.RECORDER: create_membership(household, role=Role.RECORDER).user,
        Caller.CO_OWNER: create_membership(household, role=Role.OWNER).user,
        Caller.OWNER: household.owner,
    }
    return Scenario(household=household, pet=create_pet(household), users=users, stores=stores)
