from django.db import models

from alpelo.sync.models import NAME_MAX_LENGTH, PetRecord


class Vaccine(PetRecord):
    record_type = "vaccines"

    name = models.CharField(max_length=NAME_MAX_LENGTH)
    schedule_code = models.CharField(max_length=64, null=True)  # noqa: DJ001 - null: free text
    product = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    batch = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    given_on = models.DateField()
    suggested_next = models.DateField(null=True, blank=True)
    vet_next = models.DateField(null=True, blank=True)
    sticker = models.ForeignKey("files.StoredFile", models.RESTRICT, null=True, blank=True)
    is_dismissed = models.BooleanField(default=False)

    class Meta(PetRecord.Meta):
        constraints = (
            models.CheckConstraint(
                condition=models.Q(vet_next__gt=models.F("given_on")), name="vaccine_next_is_later"
            ),
        )
