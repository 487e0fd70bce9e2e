import os
import subprocess
import sys

from django.conf import settings

from alpelo.core.link_tokens import generate_link_token

LOGGER_NAMES = ["django.request", "uvicorn.access", "gunicorn.access"]

# uvicorn configures logging for the whole process before it loads Django.
SCRIPT = """
import logging, sys, uvicorn
uvicorn.Config("config.asgi:application").load()
for logger_name in sys.argv[2:]:
    logging.getLogger(logger_name).error("GET %s", sys.argv[1])
"""


def test_server_logs_omit_link_tokens() -> None:
    path = f"/invite/{generate_link_token()}?language=en"

    output = subprocess.check_output(
        [sys.executable, "-c", SCRIPT, path, *LOGGER_NAMES],
        cwd=settings.BASE_DIR,
        env=os.environ | {"DJANGO_SETTINGS_MODULE": "tests.settings"},
        stderr=subprocess.STDOUT,
        text=True,
    )

    assert [line.split(" ERROR ")[-1] for line in output.splitlines() if "GET" in line] == [
        f"{name} GET /invite/[token]?language=en" for name in LOGGER_NAMES
    ]
