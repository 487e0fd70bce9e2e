from datetime import time

from alpelo.treatments.models import Route, Treatment
from dev.demo_data.context import DemoContext


def seed_treatments(demo: DemoContext) -> None:
    for pet, medicine, dose, route, times, start_offset in (
        (demo.dog, "Amoxicilina", "1 tableta", Route.ORAL, [time(8), time(20)], -2),
        (demo.cat, "Gotas óticas", "3 gotas", Route.TOPICAL, [time(10)], -1),
    ):
        demo.add_record(
            Treatment,
            pet,
            medicine=medicine,
            dose=dose,
            route=route,
            times=times,
            time_zone=demo.write.household.time_zone,
            start=demo.get_date(start_offset),
            end=demo.get_date(start_offset + 6),
        )
