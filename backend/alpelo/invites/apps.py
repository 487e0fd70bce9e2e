from django.apps import AppConfig


class InvitesConfig(AppConfig):
    name = "alpelo.invites"

    def ready(self) -> None:
        from alpelo.invites import receivers  # noqa: F401
