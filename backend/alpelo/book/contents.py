from dataclasses import dataclass

from django.db.models import QuerySet

from alpelo.catalog.stamps import get_moment_codes
from alpelo.pets.models import Pet
from alpelo.stamps.birthdays import find_applicable_stamps
from alpelo.stamps.models import Stamp
from alpelo.vaccines.models import Vaccine
from alpelo.weights.models import Weight


@dataclass(frozen=True)
class Book:
    moments: QuerySet[Stamp]
    vaccines: QuerySet[Vaccine]
    weights: QuerySet[Weight]


def load_book(*, pet: Pet, age: int) -> Book:
    moments = find_applicable_stamps(pet=pet, age=age).filter(code__in=get_moment_codes())
    return Book(
        moments=moments.order_by("awarded_at", "created_at"),
        vaccines=pet.vaccine_set.filter(deleted_at=None).order_by("given_on", "created_at"),
        weights=pet.weight_set.filter(deleted_at=None).order_by("on", "created_at"),
    )
