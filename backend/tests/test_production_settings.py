import os
import secrets
import shutil
import subprocess
import sys
from pathlib import Path

import pytest
from django.conf import settings

PRODUCTION_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://alpelo.example",
    "DATABASE_URL": os.environ["DATABASE_URL"],
    "REDIS_URL": os.environ["REDIS_URL"],
    "EMAIL_URL": "smtp://127.0.0.1:2525",
    "DEFAULT_FROM_EMAIL": "hola@alpelo.example",
    "SUPPORT_EMAIL": "soporte@alpelo.example",
    "LEGAL_ENTITY_NAME": "AlPelo S.A.S.",
    "LEGAL_ENTITY_ADDRESS": "Bogotá",
    "LEGAL_ENTITY_PHONE": "+57 601 000 0000",
    "STORE_URL_IOS": "https://store.example/alpelo",
}


def run_deployment_check(
    directory: Path, variables: dict[str, str]
) -> subprocess.CompletedProcess[str]:
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=directory,
        env={"PATH": os.environ["PATH"], **variables},
        capture_output=True,
        text=True,
    )


def test_the_release_passes_the_deployment_checks_without_dev_code(tmp_path: Path) -> None:
    shutil.copy(settings.BASE_DIR / "manage.py", tmp_path)
    for package in ("alpelo", "config"):
        shutil.copytree(settings.BASE_DIR / package, tmp_path / package)

    result = run_deployment_check(tmp_path, PRODUCTION_VARIABLES)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("missing_name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"])
def test_production_refuses_to_start_without_a_secret(missing_name: str) -> None:
    variables = {
        name: value for name, value in PRODUCTION_VARIABLES.items() if name != missing_name
    }

    result = run_deployment_check(settings.BASE_DIR, variables)

    assert result.returncode != 0
    assert f"Set the {missing_name} environment variable" in result.stderr
