from django.apps import AppConfig


class HouseholdsConfig(AppConfig):
    name = "alpelo.households"

    def ready(self) -> None:
        from alpelo.households import receivers  # noqa: F401
