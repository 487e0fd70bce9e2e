"""Migrates the database, creates a household, and prints its id and its owner's access token."""

import django
from django.core.management import call_command

if __name__ == "__main__":
    django.setup()
    call_command("migrate", verbosity=0)

    from alpelo.accounts.sessions import create_session
    from tests.factories import create_household

    household = create_household(plan="premium")
    print(household.id, create_session(user=household.owner).access_token)
