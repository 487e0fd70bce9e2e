from typing import Any

from django.db import transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from alpelo.files.models import StoredFile


@receiver(post_delete, sender=StoredFile)
def handle_file_deleted(instance: StoredFile, **kwargs: Any) -> None:
    """Remove the content from storage, also when the row goes with its household."""

    def delete_content() -> None:
        instance.content.delete(save=False)

    transaction.on_commit(delete_content, robust=True)
