import json
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID

import pytest
from django.conf import settings

from alpelo.treatments.models import Dose, Treatment
from alpelo.treatments.schedule import build_dose_id, get_shortest_interval, plan_dose_changes

VECTORS = json.loads((settings.BASE_DIR.parent / "test_vectors/dose_schedule.json").read_text())


def parse_treatment(fields: dict[str, Any]) -> Treatment:
    return Treatment(
        times=[time.fromisoformat(value) for value in fields["times"]],
        time_zone=fields["time_zone"],
        interval_days=fields["interval_days"],
        start=date.fromisoformat(fields["start"]),
        end=fields["end"] and date.fromisoformat(fields["end"]),
        stopped_at=fields["stopped_at"] and datetime.fromisoformat(fields["stopped_at"]),
    )


def parse_dose(fields: dict[str, str]) -> Dose:
    due_at = datetime.fromisoformat(fields["due_at"])
    return Dose(
        due_at=due_at,
        given_at=due_at if fields["status"] == "given" else None,
        skipped_at=due_at if fields["status"] == "skipped" else None,
    )


@pytest.mark.parametrize("vector", VECTORS["changes"], ids=lambda vector: vector["name"])
def test_dose_changes(vector: dict[str, Any]) -> None:
    since = datetime.fromisoformat(vector["since"])

    changes = plan_dose_changes(
        treatment=parse_treatment(vector["treatment"]),
        doses=[parse_dose(dose) for dose in vector["doses"]],
        since=since,
        now=since,
    )

    assert changes.added == list(map(datetime.fromisoformat, vector["expected_added"]))
    assert [dose.due_at for dose in changes.cancelled] == list(
        map(datetime.fromisoformat, vector["expected_cancelled"])
    )


def test_dose_id() -> None:
    vector = VECTORS["dose_id"]
    treatment = Treatment(id=UUID(vector["treatment_id"]))

    dose_id = build_dose_id(treatment=treatment, due_at=datetime.fromisoformat(vector["due_at"]))

    assert dose_id == UUID(vector["expected"])


@pytest.mark.parametrize(
    ("hours", "interval_days", "expected_hours"),
    [([8], 1, 24), ([8], 3, 72), ([8, 14, 22], 1, 6), ([1, 23], 1, 2), ([1, 23], 2, 22)],
)
def test_shortest_interval(hours: list[int], interval_days: int, expected_hours: int) -> None:
    treatment = Treatment(times=[time(hour) for hour in hours], interval_days=interval_days)

    assert get_shortest_interval(treatment=treatment) == timedelta(hours=expected_hours)
