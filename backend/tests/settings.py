"""Test settings. Django creates the database `test_<name in DATABASE_URL>`."""

import dev.environment  # noqa: F401  # isort: skip
import os

from config.settings import *
from config.settings import CHANNEL_LAYERS, DATABASES

SECURE_SSL_REDIRECT = False
PUBLIC_URL = "https://alpelo.example"

# Race tests hold one connection per thread.
DATABASES["default"]["OPTIONS"]["pool"]["max_size"] = 24

# Each pytest process has its own keys in Redis.
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = f"alpelo_test_{os.getpid()}"

CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
