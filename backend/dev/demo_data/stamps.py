"""Milestones and the book's look. The other demo records earn the automatic stamps."""

from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from alpelo.stamps.models import Stamp, StampSource
from dev.demo_data.context import DemoContext


def seed_stamps(demo: DemoContext) -> None:
    # The owner is an early user whether `LAUNCH_GIFT_ENDS_AT` is past or future.
    demo.owner.created_at = min(timezone.now(), settings.LAUNCH_GIFT_ENDS_AT) - timedelta(days=30)
    demo.owner.save(update_fields=["created_at"])

    demo.write.household.decoration = "vueltiao_hat"
    demo.write.save(demo.write.household)

    for pet, code, days_ago in (
        (demo.dog, "first_night", 1150),
        (demo.dog, "first_walk", 1095),
        (demo.dog, "first_bath", 1060),
        (demo.dog, "first_trick", 980),
        (demo.dog, "first_river", 370),
        (demo.cat, "first_night", 170),
        (demo.cat, "first_purr", 168),
        (demo.cat, "first_box", 120),
        (demo.rabbit, "first_binky", 640),
    ):
        awarded_at = timezone.now() - timedelta(days=days_ago)
        demo.add_record(Stamp, pet, code=code, source=StampSource.CLAIMED, awarded_at=awarded_at)
