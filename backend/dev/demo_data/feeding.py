from datetime import time

from alpelo.feeding.models import FeedingSlot
from dev.demo_data.context import DemoContext


def seed_feeding_slots(demo: DemoContext) -> None:
    for pet, slot_time, food, amount in (
        (demo.dog, time(7), "Concentrado para adultos", "110 g"),
        (demo.dog, time(18, 30), "Concentrado para adultos", "110 g"),
        (demo.cat, time(7), "Concentrado para gatitos", "30 g"),
        (demo.cat, time(19), "Alimento húmedo", "Medio sobre"),
        (demo.rabbit, time(8), "Heno y hojas verdes", "1 taza"),
    ):
        demo.add_record(FeedingSlot, pet, time=slot_time, food=food, amount=amount)
