import pytest

from alpelo.households.models import Household, Membership
from dev.demo_data import seed_demo_data

pytestmark = pytest.mark.django_db


def test_seed_has_every_role_and_a_free_household() -> None:
    seed_demo_data()

    assert set(Membership.objects.values_list("household__name", "household__plan", "role")) == {
        ("Casa Rincón", "premium", "owner"),
        ("Casa Rincón", "premium", "recorder"),
        ("Casa Rincón", "premium", "viewer"),
        ("Apartamento 502", "free", "owner"),
    }


def test_second_run_changes_nothing() -> None:
    seed_demo_data()
    versions = set(Household.objects.values_list("id", "sync_version"))

    seed_demo_data()

    assert set(Household.objects.values_list("id", "sync_version")) == versions
