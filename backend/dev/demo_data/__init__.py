"""Demo households for development, with one module per feature and dates relative to today."""

from django.db import transaction

from alpelo.accounts.models import User
from alpelo.sync.writes import write_household
from dev.demo_data import households, pets
from dev.demo_data.context import DemoContext
from dev.demo_data.dewormings import seed_dewormings
from dev.demo_data.documents import seed_documents
from dev.demo_data.expenses import seed_expenses
from dev.demo_data.feeding import seed_feeding_slots
from dev.demo_data.stamps import seed_stamps
from dev.demo_data.treatments import seed_treatments
from dev.demo_data.vaccines import seed_vaccines
from dev.demo_data.visits import seed_visits
from dev.demo_data.weights import seed_weights

FEATURE_SEEDERS = (
    seed_vaccines,
    seed_dewormings,
    seed_weights,
    seed_visits,
    seed_feeding_slots,
    seed_expenses,
    seed_treatments,
    seed_documents,
    seed_stamps,
)


@transaction.atomic
def seed_demo_data() -> None:
    """Create the demo data, unless an earlier run has."""
    if User.objects.filter(email=households.OWNER.email).exists():
        return
    _seed_premium_household()
    _seed_free_household()


def _seed_premium_household() -> None:
    household, owner, recorder = households.create_premium_household()
    with write_household(household_id=household.id, user=owner) as write:
        dog, cat, rabbit = pets.create_premium_pets(write)
        demo = DemoContext(write, household.get_today(), owner, recorder, dog, cat, rabbit)
        for seed_feature in FEATURE_SEEDERS:
            seed_feature(demo)


def _seed_free_household() -> None:
    household = households.create_free_household()
    with write_household(household_id=household.id, user=household.owner) as write:
        pets.create_free_pets(write)
