"""Private PostgreSQL, Redis and AlPelo processes on loopback ports, which a test can kill."""

import os
import shutil
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path

import psycopg

TIMEOUT_SECONDS = 90
# PostgreSQL refuses to run as root.
SERVICE_USER = "nobody" if os.geteuid() == 0 else None
# Debian, Red Hat, Homebrew and Postgres.app keep PostgreSQL's server programs off the PATH.
PROGRAM_DIRECTORY_PATTERNS = (
    "usr/lib/postgresql/*/bin",
    "usr/pgsql-*/bin",
    "opt/homebrew/opt/postgresql*/bin",
    "usr/local/opt/postgresql*/bin",
    "Applications/Postgres.app/Contents/Versions/latest/bin",
)


def find_program(name: str) -> str:
    directories = [
        str(directory)
        for pattern in PROGRAM_DIRECTORY_PATTERNS
        for directory in sorted(Path("/").glob(pattern), reverse=True)
    ]
    program = shutil.which(name, path=os.pathsep.join([*directories, os.environ["PATH"]]))
    if program is None:
        raise FileNotFoundError(f"{name} is not installed, or its directory is not on PATH")
    return program


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} is still false after {TIMEOUT_SECONDS} seconds")
        time.sleep(0.05)


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def is_database_ready(database_url: str) -> bool:
    try:
        psycopg.connect(database_url).close()
    except psycopg.OperationalError:
        return False
    return True


@dataclass
class Service:
    command: list[str]
    directory: Path
    is_ready: Callable[[], object]
    environment: dict[str, str] | None = None
    user: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    process: subprocess.Popen[bytes] | None = field(default=None, init=False)

    def start(self) -> None:
        """Start the service unless it is running, and wait until it answers."""
        if self.process is not None:
            return
        process = self.process = subprocess.Popen(
            self.command,
            cwd=self.directory,
            env=self.environment,
            user=self.user,
            start_new_session=True,
        )
        wait_until(lambda: process.poll() is not None or self.is_ready())
        if process.returncode is not None:
            self.process = None
            raise RuntimeError(f"{self.command} exited with code {process.returncode}")

    def kill(self) -> None:
        """End the service and its children, without a clean shutdown."""
        if self.process is not None:
            os.killpg(self.process.pid, self.kill_signal)
            self.process.wait()
            self.process = None


def create_postgresql(*, directory: Path, port: int, database_url: str) -> Service:
    """Create a cluster in the empty `directory`."""
    if SERVICE_USER:
        shutil.chown(directory, SERVICE_USER)
    cluster_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
    subprocess.run(
        [find_program("initdb"), *cluster_options, "--no-sync", "."],
        cwd=directory,
        user=SERVICE_USER,
        check=True,
    )
    # A killed process loses nothing without fsync; only a power cut would.
    server_options = ["-h", "127.0.0.1", "-p", str(port), "-k", "", "-c", "fsync=off"]
    return Service(
        command=[find_program("postgres"), "-D", ".", *server_options],
        directory=directory,
        is_ready=lambda: is_database_ready(database_url),
        user=SERVICE_USER,
        # An immediate shutdown: the next start runs crash recovery.
        kill_signal=signal.SIGQUIT,
    )


def create_redis(*, port: int) -> Service:
    options = ["--port", str(port), "--bind", "127.0.0.1", "--save", ""]
    return Service(
        command=[find_program("redis-server"), *options],
        directory=Path("/"),
        is_ready=lambda: is_port_open(port),
        user=SERVICE_USER,
    )
