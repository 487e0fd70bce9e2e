"""The geometry of the weight chart. Positions are percentages of the plot, from its top left."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise

from alpelo.weights.models import Weight

MAXIMUM_MARKER_COUNT = 40
WEIGHT_INTERVAL_COUNT = 4
# The axis spans at least this part of the weight, so that a small change does not look large.
MINIMUM_RELATIVE_SPAN = Decimal("0.2")
MINIMUM_STEP_KG = Decimal("0.0001")


@dataclass(frozen=True)
class ChartPoint:
    x: str
    y: str


@dataclass(frozen=True)
class WeightTick:
    kg: Decimal
    y: str


@dataclass(frozen=True)
class WeightChart:
    first: Weight
    previous: Weight | None
    latest: Weight
    segments: list[tuple[ChartPoint, ChartPoint]]
    markers: list[ChartPoint]
    weight_ticks: list[WeightTick]
    date_ticks: list[date]
    """The dates at the left edge, the middle and the right edge, or the only date."""

    @property
    def latest_change_kg(self) -> Decimal | None:
        return None if self.previous is None else self.latest.kg - self.previous.kg

    @property
    def total_change_kg(self) -> Decimal:
        return self.latest.kg - self.first.kg


def build_weight_chart(weights: Sequence[Weight]) -> WeightChart | None:
    """`weights` is in date order. Returns None when it is empty."""
    if not weights:
        return None
    first, latest = weights[0], weights[-1]
    day_count = (latest.on - first.on).days
    tick_values = _list_tick_values([weight.kg for weight in weights])
    bottom, top = tick_values[0], tick_values[-1]

    def format_x(on: date) -> str:
        return f"{(on - first.on).days / day_count if day_count else 0.5:.2%}"

    def format_y(kg: Decimal) -> str:
        return f"{(top - kg) / (top - bottom):.2%}"

    points = [ChartPoint(format_x(weight.on), format_y(weight.kg)) for weight in weights]
    middle_date = first.on + timedelta(days=day_count // 2)
    return WeightChart(
        first=first,
        previous=weights[-2] if len(weights) > 1 else None,
        latest=latest,
        segments=list(pairwise(points)),
        markers=points if len(points) <= MAXIMUM_MARKER_COUNT else points[-1:],
        weight_ticks=[WeightTick(kg, format_y(kg)) for kg in tick_values],
        date_ticks=sorted({first.on, middle_date, latest.on}),
    )


def _list_tick_values(values: list[Decimal]) -> list[Decimal]:
    """Return round, evenly spaced weights that enclose `values`, lowest first."""
    lowest, highest = min(values), max(values)
    padding = max(highest * MINIMUM_RELATIVE_SPAN - (highest - lowest), Decimal(0)) / 2
    lowest, highest = lowest - padding, highest + padding
    exact_step = max((highest - lowest) / WEIGHT_INTERVAL_COUNT, MINIMUM_STEP_KG)
    magnitude = Decimal(10) ** exact_step.adjusted()
    step = next(magnitude * factor for factor in (1, 2, 5, 10) if magnitude * factor >= exact_step)
    indexes = range(math.floor(lowest / step), math.ceil(highest / step) + 1)
    return [step * index for index in indexes]
