from contextlib import chdir
from pathlib import Path
from typing import Any

from django.apps import apps
from django.core.management import BaseCommand, CommandParser, call_command


class Command(BaseCommand):
    help = "Extracts messages into each app's Spanish catalog and compiles it. Needs GNU gettext."
    requires_system_checks = ()

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("app_labels", nargs="+", metavar="app_label")

    def handle(self, *args: Any, app_labels: list[str], **options: Any) -> None:
        for app_label in app_labels:
            with chdir(apps.get_app_config(app_label).path):
                Path("locale").mkdir(exist_ok=True)
                call_command(
                    "makemessages", locale=["es"], no_location=True, no_obsolete=True, no_wrap=True
                )
                call_command("compilemessages", locale=["es"])
