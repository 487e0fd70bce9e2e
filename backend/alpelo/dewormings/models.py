from django.db import models

from alpelo.sync.models import NAME_MAX_LENGTH, PetRecord


class DewormingType(models.TextChoices):
    INTERNAL = "internal"
    EXTERNAL = "external"
    BOTH = "both"


class Deworming(PetRecord):
    record_type = "dewormings"

    product = models.CharField(max_length=NAME_MAX_LENGTH)
    deworming_type = models.CharField(max_length=8, choices=DewormingType.choices)
    batch = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    given_on = models.DateField()
    next_on = models.DateField(null=True, blank=True)
    is_dismissed = models.BooleanField(default=False)

    class Meta(PetRecord.Meta):
        constraints = (
            models.CheckConstraint(
                condition=models.Q(next_on__gt=models.F("given_on")), name="deworming_next_is_later"
            ),
        )
