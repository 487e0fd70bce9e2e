from typing import Any

from django.core.management.base import BaseCommand

from dev.demo_data import seed_demo_data
from dev.demo_data.households import DEMO_LOGINS


class Command(BaseCommand):
    help = "Create the demo households unless they exist, and print their logins."

    def handle(self, *args: Any, **options: Any) -> None:
        seed_demo_data()
        for login in DEMO_LOGINS:
            self.stdout.write(f"{login.email:<22}{login.description}")
