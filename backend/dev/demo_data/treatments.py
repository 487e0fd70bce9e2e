from datetime import time, timedelta

from django.utils import timezone

from alpelo.pets.models import Pet
from alpelo.sync.serializers import apply_changes
from alpelo.treatments.doses import build_given_fields
from alpelo.treatments.models import Dose, Route, Treatment
from alpelo.treatments.services import create_treatment
from dev.demo_data.context import DemoContext

COURSE_DAY_COUNT = 7
GIVING_DELAY = timedelta(minutes=4)


def seed_treatments(demo: DemoContext) -> None:
    antibiotic = _add_treatment(
        demo,
        demo.dog,
        start_offset=-2,
        medicine="Amoxicilina",
        dose="1 tableta",
        route=Route.ORAL,
        times=[time(8), time(20)],
    )
    ear_drops = _add_treatment(
        demo,
        demo.cat,
        start_offset=-1,
        medicine="Gotas óticas",
        dose="3 gotas",
        route=Route.TOPICAL,
        times=[time(10)],
        instructions="Limpiar la oreja antes",
    )
    # Of today's doses only the first is given, so that there is always one to try Give on.
    _give_doses(demo, list(antibiotic.doses.order_by("due_at")[:5]))
    _give_doses(demo, list(ear_drops.doses.order_by("due_at")[:1]))


def _add_treatment(demo: DemoContext, pet: Pet, start_offset: int, **fields: object) -> Treatment:
    saved_at = timezone.now() + timedelta(days=start_offset)
    treatment = demo.build_record(
        Treatment,
        pet,
        time_zone=demo.write.household.time_zone,
        start=demo.get_date(start_offset),
        end=demo.get_date(start_offset + COURSE_DAY_COUNT - 1),
        created_at=saved_at,
        **fields,
    )
    create_treatment(write=demo.write, treatment=treatment, saved_at=saved_at)
    return treatment


def _give_doses(demo: DemoContext, doses: list[Dose]) -> None:
    for index, dose in enumerate(doses):
        given_at = dose.due_at + GIVING_DELAY
        if given_at <= timezone.now():
            giver = demo.owner if index % 2 else demo.recorder
            fields = build_given_fields(treatment=dose.treatment, user=giver, given_at=given_at)
            apply_changes(record=dose, changes=fields)
            demo.write.save(dose)
