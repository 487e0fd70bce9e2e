from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta

from alpelo.catalog.vaccines import get_vaccine_groups, get_vaccine_schedule
from alpelo.pets.models import Pet
from alpelo.vaccines.models import Vaccine
from alpelo.vaccines.services import save_vaccine
from dev.demo_data.context import DemoContext


def seed_vaccines(demo: DemoContext) -> None:
    dog, cat = demo.dog, demo.cat
    overdue_rabies_date = demo.get_date(-3) - relativedelta(years=1)
    _add_vaccine(demo, dog, "rabies", overdue_rabies_date - relativedelta(years=1))
    _add_vaccine(demo, dog, "rabies", overdue_rabies_date, product="Rabisin", batch="L481209")
    _add_vaccine(demo, dog, "dog_polyvalent", demo.get_date(-314), vet_next=demo.get_date(36))
    _add_vaccine(demo, dog, "dog_leptospirosis", demo.get_date(-314), product="Nobivac Lepto")

    _add_vaccine(demo, cat, "cat_trivalent_series", demo.get_date(-143))
    _add_vaccine(demo, cat, "cat_trivalent", demo.get_date(-122), product="Felocell 3")
    _add_vaccine(demo, cat, "cat_leukemia", demo.get_date(-122), product="Leucogen")
    _add_vaccine(demo, cat, "rabies", demo.get_date(-101), created_by=demo.recorder)

    demo.add_record(
        Vaccine,
        demo.rabbit,
        name="Mixomatosis",
        given_on=demo.get_date(-120),
        vet_next=demo.get_date(60),
    )


def _add_vaccine(
    demo: DemoContext, pet: Pet, schedule_code: str, given_on: date, **fields: Any
) -> None:
    group = get_vaccine_groups()[get_vaccine_schedule()[schedule_code]["vaccine_group"]]
    vaccine = demo.build_record(
        Vaccine,
        pet,
        name=group["name"]["es"],
        schedule_code=schedule_code,
        given_on=given_on,
        **fields,
    )
    save_vaccine(write=demo.write, vaccine=vaccine)
