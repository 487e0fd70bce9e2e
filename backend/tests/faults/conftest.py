import os
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import ExitStack, closing
from dataclasses import dataclass
from pathlib import Path

import pytest
from django.conf import settings

from tests.faults.phone import Phone
from tests.faults.processes import (
    Service,
    create_postgresql,
    create_redis,
    find_free_port,
    is_port_open,
)
from tests.test_production_settings import PRODUCTION_VARIABLES


@dataclass
class Deployment:
    """The processes of docs/deployment.md with production settings, without the proxy."""

    database_url: str
    postgresql: Service
    redis: Service
    api: Service
    api_port: int
    socket_port: int
    household_id: str
    access_token: str


def create_server(*, command_line: str, port: int, environment: dict[str, str]) -> Service:
    return Service(
        command=[sys.executable, "-m", *command_line.split()],
        directory=settings.BASE_DIR,
        is_ready=lambda: is_port_open(port),
        environment=environment,
    )


@pytest.fixture(scope="package")
def deployment() -> Iterator[Deployment]:
    database_port, redis_port, api_port, socket_port = (find_free_port() for _ in range(4))
    database_url = f"postgres://postgres@127.0.0.1:{database_port}/postgres"
    environment = {
        **PRODUCTION_VARIABLES,
        "PATH": os.environ["PATH"],
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": database_url,
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}/0",
        "WEB_CONCURRENCY": "1",
    }
    with ExitStack() as stack:
        # pytest's own temporary directory is closed to the user that runs PostgreSQL.
        directory = Path(stack.enter_context(tempfile.TemporaryDirectory()))
        postgresql = create_postgresql(
            directory=directory, port=database_port, database_url=database_url
        )
        redis = create_redis(port=redis_port)
        api = create_server(
            command_line=f"gunicorn --config config/gunicorn.py --bind 127.0.0.1:{api_port}",
            port=api_port,
            environment=environment,
        )
        sockets = create_server(
            command_line=f"uvicorn config.asgi:application --port {socket_port} --lifespan off",
            port=socket_port,
            environment=environment,
        )
        for service in (postgresql, redis, api, sockets):
            stack.callback(service.kill)
            service.start()
        household_id, access_token = subprocess.check_output(
            [sys.executable, "-m", "tests.faults.prepare_household"],
            cwd=settings.BASE_DIR,
            env=environment,
            text=True,
        ).split()
        yield Deployment(
            database_url, postgresql, redis, api, api_port, socket_port, household_id, access_token
        )


@pytest.fixture
def phone(deployment: Deployment) -> Iterator[Phone]:
    """Restarts whatever the previous test left stopped."""
    for service in (deployment.postgresql, deployment.redis, deployment.api):
        service.start()
    phone = Phone(
        api_url=f"http://127.0.0.1:{deployment.api_port}",
        socket_url=f"ws://127.0.0.1:{deployment.socket_port}/live",
        household_id=deployment.household_id,
        access_token=deployment.access_token,
    )
    with closing(phone.client):
        yield phone
