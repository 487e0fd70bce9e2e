from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import TypeVar

from django.db import connection

Result = TypeVar("Result")


def run_in_parallel(actions: Sequence[Callable[[], Result]]) -> list[Result]:
    """Start `actions` together, one thread each. Needs `django_db(transaction=True)`."""
    barrier = Barrier(len(actions))

    def run_action(action: Callable[[], Result]) -> Result:
        barrier.wait()
        try:
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))
