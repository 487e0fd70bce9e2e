from __future__ import annotations

from collections.abc import Callable

from celery import Task, current_app, shared_task, signature
from celery.schedules import crontab


def periodic_task(schedule: crontab) -> Callable[[Callable[[], None]], Task[[], None]]:
    """Declare a Celery task that beat runs on `schedule` (UTC). Use it in an app's tasks.py."""

    def register_task(function: Callable[[], None]) -> Task[[], None]:
        name = f"{function.__module__}.{function.__name__}"
        current_app.add_periodic_task(schedule, signature(name), name=name)
        return shared_task(name=name)(function)

    return register_task
