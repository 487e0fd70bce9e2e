from django.apps import AppConfig


class SyncConfig(AppConfig):
    name = "alpelo.sync"

    def ready(self) -> None:
        from alpelo.sync import receivers  # noqa: F401
