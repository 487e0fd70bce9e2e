"""Names each missing prerequisite of the server. Run it as `python -m dev.prerequisites`."""

import importlib
import os
import sys
from urllib.parse import urlsplit

import django
import psycopg
import redis

import dev.environment  # noqa: F401

CONNECT_TIMEOUT_SECONDS = 3


def connect_to_maintenance_database() -> psycopg.Connection:
    """Connect to the `postgres` database of the server in DATABASE_URL."""
    return psycopg.connect(
        os.environ["DATABASE_URL"],
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def describe_connection_error(*, service_name: str, variable_name: str, error: Exception) -> str:
    address = urlsplit(os.environ[variable_name]).netloc.rpartition("@")[2]
    cause = str(error).strip().splitlines()[0]
    return (
        f"Cannot connect to {service_name} at {address}. "
        f"Start it, or set {variable_name} to a running server.\n  {cause}"
    )


def check_postgresql() -> str | None:
    try:
        connect_to_maintenance_database().close()
    except psycopg.Error as error:
        return describe_connection_error(
            service_name="PostgreSQL", variable_name="DATABASE_URL", error=error
        )
    return None


def check_redis() -> str | None:
    try:
        url = os.environ["REDIS_URL"]
        redis.Redis.from_url(url, socket_timeout=CONNECT_TIMEOUT_SECONDS).ping()
    except (redis.RedisError, ValueError) as error:
        return describe_connection_error(
            service_name="Redis", variable_name="REDIS_URL", error=error
        )
    return None


def check_pango() -> str | None:
    try:
        importlib.import_module("weasyprint")
    except OSError as error:
        return f"Cannot load the Pango library, which renders PDFs. Install Pango.\n  {error}"
    return None


if __name__ == "__main__":
    problems = [
        problem for problem in (check_postgresql(), check_redis(), check_pango()) if problem
    ]
    if problems:
        sys.exit("\n".join(problems))
    # Loading the apps raises ModuleNotFoundError for a package that is not installed.
    django.setup()
