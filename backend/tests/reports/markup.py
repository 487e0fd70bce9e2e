"""A record in which every text that a user can type contains markup."""

from datetime import date

from django.utils import timezone

from alpelo.dewormings.models import Deworming
from alpelo.documents.models import Document
from alpelo.feeding.models import FeedingSlot
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.treatments.models import Dose, Treatment
from alpelo.vaccines.models import Vaccine
from alpelo.visits.models import Visit
from tests.factories import create_clinic, create_pet, create_record


def create_pet_with_markup(household: Household) -> tuple[Pet, list[str]]:
    """Return the pet and its texts. Parsed as HTML, each would add an `ins` element."""
    texts: list[str] = []

    def build_fields(*names: str) -> dict[str, str]:
        fields = {name: f"<ins>{len(texts) + index}&amp;" for index, name in enumerate(names)}
        texts.extend(fields.values())
        return fields

    pet = create_pet(
        household,
        **build_fields("name", "breed", "color", "microchip_number"),
        **{name: [text] for name, text in build_fields("allergies", "conditions").items()},
    )
    create_record(Vaccine, pet, **build_fields("name", "product", "batch"))
    for given_on in (date(2025, 1, 1), date(2025, 2, 1)):
        create_record(Deworming, pet, given_on=given_on, **build_fields("product", "batch"))
    for end in (None, date(2025, 3, 2)):
        fields = build_fields("medicine", "dose", "instructions")
        treatment = create_record(Treatment, pet, end=end, **fields)
        fields = build_fields("given_medicine", "given_dose")
        create_record(Dose, pet, treatment=treatment, given_at=timezone.now(), **fields)
    clinic = create_clinic(household, **build_fields("name"))
    create_record(Visit, pet, clinic=clinic, **build_fields("reason", "notes"))
    create_record(FeedingSlot, pet, **build_fields("food", "amount"))
    create_record(Document, pet, **build_fields("title"))
    return pet, texts
