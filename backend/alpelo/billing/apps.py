from django.apps import AppConfig


class BillingConfig(AppConfig):
    name = "alpelo.billing"

    def ready(self) -> None:
        from alpelo.billing import receivers  # noqa: F401
