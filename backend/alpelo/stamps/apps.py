from django.apps import AppConfig


class StampsConfig(AppConfig):
    name = "alpelo.stamps"

    def ready(self) -> None:
        from alpelo.stamps import receivers  # noqa: F401
