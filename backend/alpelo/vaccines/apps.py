from django.apps import AppConfig


class VaccinesConfig(AppConfig):
    name = "alpelo.vaccines"

    def ready(self) -> None:
        from alpelo.vaccines import receivers  # noqa: F401
