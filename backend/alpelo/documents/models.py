from django.db import models

from alpelo.sync.models import NAME_MAX_LENGTH, PetRecord


class DocumentType(models.TextChoices):
    RECORD = "record"
    LAB = "lab"
    PRESCRIPTION = "prescription"
    OTHER = "other"


class Document(PetRecord):
    record_type = "documents"

    title = models.CharField(max_length=NAME_MAX_LENGTH)
    type = models.CharField(max_length=16, choices=DocumentType.choices)
    file = models.ForeignKey("files.StoredFile", models.RESTRICT)
    # Copied from `file`, so that sync needs no join. `pages` is null for a protected PDF.
    pages = models.PositiveIntegerField(null=True, blank=True)
    bytes = models.PositiveIntegerField()
