from alpelo.dewormings.models import Deworming, DewormingType
from dev.demo_data.context import DemoContext


def seed_dewormings(demo: DemoContext) -> None:
    for pet, product, deworming_type, given_offset, next_offset in (
        (demo.dog, "Drontal Plus", DewormingType.INTERNAL, -135, -44),
        (demo.dog, "Drontal Plus", DewormingType.INTERNAL, -43, 48),
        (demo.dog, "Frontline Plus", DewormingType.EXTERNAL, -9, 21),
        (demo.cat, "Drontal Gatos", DewormingType.INTERNAL, -87, 4),
    ):
        demo.add_record(
            Deworming,
            pet,
            product=product,
            deworming_type=deworming_type,
            given_on=demo.get_date(given_offset),
            next_on=demo.get_date(next_offset),
        )
