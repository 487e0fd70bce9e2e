import json
from datetime import date
from typing import Any

import pytest
from django.conf import settings

from alpelo.catalog.stamps import RuleType, get_rules
from alpelo.households.models import Household
from alpelo.pets.models import Pet
from alpelo.stamps.progress import (
    MODEL_BY_RECORD_TYPE,
    list_birthdays,
    matches_measure,
    read_record_dates,
)
from tests.factories import DEFAULT_FIELDS

VECTORS = json.loads((settings.BASE_DIR.parent / "test_vectors/stamp_progress.json").read_text())
TODAY = date.fromisoformat(VECTORS["today"])


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["title"])
def test_progress_matches_the_vector(household: Household, case: dict[str, Any]) -> None:
    rule = get_rules()[case["rule"]]
    pet = Pet.objects.create(household=household, name="Toby", species="dog", **case["pet"])
    pet.refresh_from_db()

    if rule.measure.type == RuleType.RECORDS:
        model = MODEL_BY_RECORD_TYPE[rule.measure.record_type]
        for fields in case["records"]:
            model(household=household, pet=pet, **{**DEFAULT_FIELDS[model], **fields}).save()
        limits = {rule.measure: rule.threshold}
        dates = read_record_dates(pet_ids=[pet.id], limits=limits, today=TODAY)
        progress = len(dates[pet.id][rule.measure])
    elif rule.measure.type == RuleType.AGE:
        progress = len(list_birthdays(pet=pet, today=TODAY))
    else:
        progress = matches_measure(record=pet, measure=rule.measure)

    assert progress == case["expected"]
