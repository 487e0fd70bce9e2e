from datetime import timedelta

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from alpelo.sync.models import NAME_MAX_LENGTH, NOTE_MAX_LENGTH, PetRecord

MAX_INTERVAL_DAYS = 365
MISSED_AFTER = timedelta(hours=2)


class Route(models.TextChoices):
    ORAL = "oral"
    TOPICAL = "topical"
    INJECTION = "injection"
    OTHER = "other"


class Treatment(PetRecord):
    record_type = "treatments"

    medicine = models.CharField(max_length=NAME_MAX_LENGTH)
    dose = models.CharField(max_length=NAME_MAX_LENGTH)
    route = models.CharField(max_length=16, choices=Route.choices)
    instructions = models.TextField(max_length=NOTE_MAX_LENGTH, blank=True)
    # Wall-clock times in `time_zone`.
    times = ArrayField(models.TimeField())
    time_zone = models.CharField(max_length=64)
    interval_days = models.PositiveSmallIntegerField(
        default=1, validators=[MinValueValidator(1), MaxValueValidator(MAX_INTERVAL_DAYS)]
    )
    start = models.DateField()
    end = models.DateField(null=True, blank=True)
    stopped_at = models.DateTimeField(null=True, blank=True)
    # When more doses must be generated; null once the last one exists. It is not synced.
    extend_doses_at = models.DateTimeField(null=True, blank=True)

    class Meta(PetRecord.Meta):
        indexes = (
            models.Index(
                fields=["extend_doses_at"],
                condition=models.Q(extend_doses_at__isnull=False),
                name="treatment_extension_idx",
            ),
            *PetRecord.Meta.indexes,
        )
        constraints = (
            models.CheckConstraint(
                condition=models.Q(end__gte=models.F("start")), name="treatment_end_not_earlier"
            ),
        )


class Dose(PetRecord):
    """A dose that an edit or a stop cancelled is a tombstone, so no reader sees it as missed."""

    record_type = "doses"

    # The unique (treatment, due_at) index also serves lookups by treatment.
    treatment = models.ForeignKey(Treatment, models.CASCADE, related_name="doses", db_index=False)
    due_at = models.DateTimeField()
    given_at = models.DateTimeField(null=True, blank=True)
    given_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The treatment's medicine and dose text at the time at which the dose was given.
    given_medicine = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    given_dose = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    skipped_at = models.DateTimeField(null=True, blank=True)
    skipped_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
    skip_reason = models.TextField(max_length=NOTE_MAX_LENGTH, blank=True)

    class Meta(PetRecord.Meta):
        indexes = (
            models.Index(
                fields=["pet", "given_at"],
                condition=models.Q(given_at__isnull=False),
                name="dose_given_idx",
            ),
            *PetRecord.Meta.indexes,
        )
        constraints = (
            models.UniqueConstraint(fields=["treatment", "due_at"], name="dose_unique_due_at"),
            models.CheckConstraint(
                condition=models.Q(given_at__isnull=True) | models.Q(skipped_at__isnull=True),
                name="dose_not_given_and_skipped",
            ),
        )

    @property
    def is_recorded(self) -> bool:
        return self.given_at is not None or self.skipped_at is not None
