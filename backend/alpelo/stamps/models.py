from django.db import models
from django.utils import timezone

from alpelo.sync.models import PetRecord


class StampSource(models.TextChoices):
    AUTO = "auto"
    CLAIMED = "claimed"


class Stamp(PetRecord):
    record_type = "stamps"

    code = models.CharField(max_length=64)
    awarded_at = models.DateTimeField(default=timezone.now)
    source = models.CharField(max_length=8, choices=StampSource.choices)

    class Meta(PetRecord.Meta):
        constraints = (models.UniqueConstraint(fields=["pet", "code"], name="stamp_unique_code"),)
