from argparse import ArgumentParser
from typing import Any

from django.conf import settings
from django.core.management import BaseCommand, call_command
from psycopg import sql

from dev.prerequisites import connect_to_maintenance_database


class Command(BaseCommand):
    help = "Creates the database if it does not exist, then applies the migrations."
    requires_system_checks = ()

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--fresh", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, fresh: bool, **options: Any) -> None:
        name = settings.DATABASES["default"]["NAME"]
        identifier = sql.Identifier(name)
        with connect_to_maintenance_database() as connection:
            if fresh:
                connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if not connection.execute(
                "SELECT FROM pg_database WHERE datname = %s", [name]
            ).rowcount:
                connection.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
                self.stdout.write(f"Created the database {name}.")
        call_command("migrate", verbosity=0)
