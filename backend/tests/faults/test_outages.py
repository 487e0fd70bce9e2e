"""Kills the production processes and their services, and checks that nothing is lost."""

from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
from websockets.exceptions import ConnectionClosed

from tests.faults.conftest import Deployment
from tests.faults.phone import Phone, receive_message_type
from tests.faults.processes import Service, wait_until

# One xdist worker runs them all, so that the processes start once.
pytestmark = pytest.mark.xdist_group("outages")

WRITE_COUNT = 60
WRITER_COUNT = 4


def restart_during_writes(phone: Phone, service: Service) -> list[str]:
    """Kill and start `service` a quarter into a burst of writes. Return the sorted record ids."""
    expenses = [phone.build_expense() for _ in range(WRITE_COUNT)]
    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writes = [executor.submit(phone.send_until_accepted, expense) for expense in expenses]
        writes[WRITE_COUNT // 4].result()
        service.kill()
        service.start()
        for write in writes:
            write.result()
    return sorted(expense["id"] for expense in expenses)


@pytest.mark.parametrize("service_name", ["api", "postgresql", "redis"])
def test_every_write_is_stored_once_across_a_crash(
    deployment: Deployment, phone: Phone, service_name: str
) -> None:
    expected_ids = restart_during_writes(phone, getattr(deployment, service_name))

    assert phone.list_expense_ids() == expected_ids


def test_a_write_killed_before_its_commit_can_be_repeated(
    deployment: Deployment, phone: Phone
) -> None:
    expense = phone.build_expense()
    with ThreadPoolExecutor() as executor:
        # The lock stops the request after it has stored its Idempotency-Key.
        with psycopg.connect(deployment.database_url) as connection:
            connection.execute("LOCK TABLE expenses_expense IN SHARE MODE")
            write = executor.submit(phone.send_until_accepted, expense)
            wait_until(
                lambda: connection.execute("SELECT FROM pg_locks WHERE NOT granted").rowcount
            )
            deployment.api.kill()

        deployment.api.start()
        write.result()

    assert phone.list_expense_ids() == [expense["id"]]


def test_the_user_is_told_to_retry_while_postgresql_is_down(
    deployment: Deployment, phone: Phone
) -> None:
    deployment.postgresql.kill()

    response = phone.create_record("/expenses", phone.build_expense())

    assert response.is_server_error
    assert response.json()["message"] == "Something went wrong on our side. Try again in a moment."


def test_the_first_write_after_a_postgresql_restart_succeeds(
    deployment: Deployment, phone: Phone
) -> None:
    deployment.postgresql.kill()
    deployment.postgresql.start()

    assert phone.create_record("/expenses", phone.build_expense()).status_code == 201


def test_sockets_close_while_redis_is_down_so_that_phones_poll(
    deployment: Deployment, phone: Phone
) -> None:
    with phone.open_socket() as socket:
        deployment.redis.kill()

        with pytest.raises(ConnectionClosed):
            receive_message_type(socket)


@pytest.mark.parametrize("service_name", ["postgresql", "redis"])
def test_live_updates_resume_after_a_restart(
    deployment: Deployment, phone: Phone, service_name: str
) -> None:
    service = getattr(deployment, service_name)
    with phone.open_socket():
        service.kill()
        service.start()

    with phone.open_socket() as socket:
        phone.send_until_accepted(phone.build_expense())

        assert receive_message_type(socket) == "changed"
