import uuid
from typing import Any

from django.core.management.base import BaseCommand

from alpelo.households.models import Household


class Command(BaseCommand):
    help = (
        "Invalidate every sync cursor, so that all phones reload their records. "
        "Run it after restoring a database backup and before starting the API."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        household_count = Household.objects.update(sync_epoch=uuid.uuid4())
        self.stdout.write(f"Rotated the sync epoch of {household_count} households.")
