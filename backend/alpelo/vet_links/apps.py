from django.apps import AppConfig


class VetLinksConfig(AppConfig):
    name = "alpelo.vet_links"

    def ready(self) -> None:
        from alpelo.vet_links import receivers  # noqa: F401
