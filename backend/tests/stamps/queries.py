from alpelo.pets.models import Pet


def list_stamp_codes(pet: Pet) -> set[str]:
    return set(pet.stamp_set.values_list("code", flat=True))
