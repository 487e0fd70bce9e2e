from django.contrib.postgres.fields import ArrayField
from django.db import models

from alpelo.catalog.species import Species
from alpelo.sync.models import NAME_MAX_LENGTH, HouseholdRecord


class Sex(models.TextChoices):
    MALE = "male"
    FEMALE = "female"
    UNKNOWN = "unknown"


class Pet(HouseholdRecord):
    record_type = "pets"

    name = models.CharField(max_length=NAME_MAX_LENGTH)
    species = models.CharField(max_length=16, choices=Species.choices)
    sex = models.CharField(max_length=8, choices=Sex.choices, default=Sex.UNKNOWN)
    birth_date = models.DateField(null=True, blank=True)
    is_birth_date_estimated = models.BooleanField(default=False)
    breed = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    color = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    is_neutered = models.BooleanField(default=False)
    microchip_number = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    photo = models.ForeignKey("files.StoredFile", models.RESTRICT, null=True, blank=True)
    rescued = models.BooleanField(default=False)
    allergies = ArrayField(models.CharField(max_length=NAME_MAX_LENGTH), blank=True, default=list)
    conditions = ArrayField(models.CharField(max_length=NAME_MAX_LENGTH), blank=True, default=list)
    active = models.BooleanField(default=True)
    is_deactivated_by_plan = models.BooleanField(default=False)
    # When an owner or a downgrade made the pet inactive; null while active. It is not synced.
    archived_at = models.DateTimeField(null=True, blank=True, db_index=True)

    class Meta(HouseholdRecord.Meta):
        constraints = (
            models.CheckConstraint(
                condition=~models.Q(active=True, is_deactivated_by_plan=True),
                name="pet_deactivated_is_inactive",
            ),
        )
