from django.db import models

from alpelo.sync.models import NAME_MAX_LENGTH, HouseholdRecord


class Clinic(HouseholdRecord):
    record_type = "clinics"

    name = models.CharField(max_length=NAME_MAX_LENGTH)
    phone = models.CharField(max_length=16)
    emergency = models.BooleanField(default=False)

    class Meta(HouseholdRecord.Meta):
        constraints = (
            models.UniqueConstraint(
                fields=["household"],
                condition=models.Q(emergency=True, deleted_at__isnull=True),
                name="clinic_one_emergency",
            ),
        )
