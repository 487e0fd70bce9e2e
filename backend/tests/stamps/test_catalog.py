from collections import Counter

import pytest

from alpelo.catalog.data_files import load_catalog_data
from alpelo.catalog.plans import Limit, Plan, get_limit
from alpelo.catalog.species import Species
from alpelo.catalog.stamps import UNCOUNTED_CODES, get_rules, get_slot_codes, is_milestone

STAMPS = load_catalog_data()["stamps"]


def test_catalog_has_more_than_200_automatic_slots() -> None:
    codes = {stamp["code"] for stamp in STAMPS if stamp["rule"]} - set(UNCOUNTED_CODES)

    assert len(codes) > 200


@pytest.mark.parametrize("species", [Species.DOG, Species.CAT])
def test_dog_and_cat_have_47_slots(species: str) -> None:
    assert len(get_slot_codes(species)) == 47


@pytest.mark.parametrize("species", Species.values)
def test_every_species_has_milestones(species: str) -> None:
    assert any(is_milestone(code=code, species=species) for code in get_slot_codes(species))


def test_slots_hold_every_stamp_except_the_uncounted_ones() -> None:
    slot_codes = {code for species in Species.values for code in get_slot_codes(species)}

    assert slot_codes == {stamp["code"] for stamp in STAMPS} - set(UNCOUNTED_CODES)


def test_codes_titles_and_artwork_are_unique() -> None:
    counts = Counter(
        key
        for stamp in STAMPS
        for key in (
            ("code", stamp["code"]),
            *stamp["title"].items(),
            ("frame and motif", stamp["frame"], stamp["motif"]),
            ("palette and motif", stamp["palette"], stamp["motif"]),
        )
    )

    assert [key for key, count in counts.items() if count > 1] == []


def test_no_rule_counts_illness_spending_or_kilograms() -> None:
    measures = [rule.measure for rule in get_rules().values()]

    assert not {measure.record_type for measure in measures} & {"treatments", "doses", "expenses"}
    assert not {measure.field for measure in measures} & {"kg", "allergies", "conditions"}


@pytest.mark.parametrize("limit", [Limit.THEMES, Limit.DECORATIONS])
def test_top_plan_includes_every_choice(limit: Limit) -> None:
    assert len(load_catalog_data()[limit]) == get_limit(plan=Plan.PREMIUM, limit=limit)
