from django.test import Client

from alpelo.pets.models import Pet
from alpelo.sync.writes import write_household
from alpelo.vet_links.models import VetLink
from alpelo.vet_links.services import create_vet_link


def create_link(pet: Pet, *, scope: str = "card", days: int = 7) -> tuple[VetLink, str]:
    """Return a link made by the household's owner, and the path of its page."""
    with write_household(household_id=pet.household_id) as write:
        link, token = create_vet_link(
            write=write, creator=pet.household.owner, pet=pet, scope=scope, days=days
        )
    return link, f"/vet/{token}"


def create_browser() -> Client:
    return Client(headers={"Accept-Language": "en"})


def fetch_vet_page(pet: Pet, *, scope: str = "full") -> str:
    _, path = create_link(pet, scope=scope)
    return create_browser().get(path).text
