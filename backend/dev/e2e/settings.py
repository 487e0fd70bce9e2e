"""Settings of the servers that the end-to-end tests start, one per Playwright worker."""

import dev.environment  # noqa: F401  # isort: skip
import os
from datetime import timedelta

from dev.settings import *
from dev.settings import CHANNEL_LAYERS, DATABASES, SIMPLE_JWT

ROOT_URLCONF = "dev.e2e.urls"
EMAIL_BACKEND = "dev.e2e.mailbox.MailboxBackend"

DATABASES["default"]["NAME"] += f"_e2e_{os.environ['E2E_WORKER_INDEX']}"
DATABASES["default"]["OPTIONS"]["options"] = "-c synchronous_commit=off"

# Each server has its own keys in Redis.
CHANNEL_LAYERS["default"]["CONFIG"]["prefix"] = DATABASES["default"]["NAME"]
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": DATABASES["default"]["NAME"]}
CELERY_IMPORTS = ["dev.e2e.tasks"]

# Sessions and socket groups must last when a test moves the clock by years.
LONGEST_CLOCK_JUMP = timedelta(days=50 * 365)
SIMPLE_JWT["REFRESH_TOKEN_LIFETIME"] = LONGEST_CLOCK_JUMP
CHANNEL_LAYERS["default"]["CONFIG"]["group_expiry"] = int(LONGEST_CLOCK_JUMP.total_seconds())
