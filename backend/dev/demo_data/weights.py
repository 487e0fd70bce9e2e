from decimal import Decimal

from alpelo.weights.models import Weight
from dev.demo_data.context import DemoContext


def seed_weights(demo: DemoContext) -> None:
    for pet, interval_days, weights_kg in (
        (demo.dog, 45, ("11.2", "11.5", "11.9", "12.5", "12.9", "12.8", "12.6", "12.4")),
        (demo.cat, 30, ("1.1", "1.6", "2.1", "2.5", "2.8", "3.1")),
        (demo.rabbit, 90, ("1.72", "1.8", "1.78")),
    ):
        for index, kg in enumerate(reversed(weights_kg)):
            date = demo.get_date(-2 - index * interval_days)
            demo.add_record(Weight, pet, on=date, kg=Decimal(kg), bcs=5)
