"""The clock and the setting overrides of this process."""

import time
from functools import cache
from typing import Any

import time_machine
from django.test import override_settings

_active_overrides: list[override_settings] = []


@cache
def _get_traveller() -> time_machine.Traveller:
    return time_machine.travel(time.time()).start()


def set_clock(*, timestamp: float) -> None:
    """Move the clock to the Unix `timestamp`, from which it keeps running."""
    _get_traveller().move_to(timestamp)


def add_setting_overrides(*, values: dict[str, Any]) -> None:
    override = override_settings(**values)
    override.enable()
    _active_overrides.append(override)


def clear_setting_overrides() -> None:
    while _active_overrides:
        _active_overrides.pop().disable()
