from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from alpelo.accounts.deletion import delete_account
from alpelo.accounts.models import User
from alpelo.core.errors import ApiError


class Command(BaseCommand):
    help = "Deletes an account whose holder asked support for it by email."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        user = User.objects.filter(email=email.strip().lower()).first()
        if user is None:
            raise CommandError(f"No account has email={email}")
        try:
            delete_account(user=user)
        except ApiError as error:
            raise CommandError(f"The deletion was refused: code={error.code}") from error
        self.stdout.write(f"Deleted the account with id={user.id}")
