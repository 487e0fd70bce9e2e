from django.apps import AppConfig


class FilesConfig(AppConfig):
    name = "alpelo.files"

    def ready(self) -> None:
        from alpelo.files import receivers  # noqa: F401
