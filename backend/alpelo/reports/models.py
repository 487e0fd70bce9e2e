import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from alpelo.accounts.models import Language


class RecordScope(models.TextChoices):
    """How much of a pet's record a page or PDF shows. Each scope includes the previous one."""

    CARD = "card"
    SUMMARY = "summary"
    FULL = "full"


class ReportKind(models.TextChoices):
    RECORD = "record"
    YEARLY = "yearly"


class ReportStatus(models.TextChoices):
    QUEUED = "queued"
    RENDERING = "rendering"
    READY = "ready"
    FAILED = "failed"


class Report(models.Model):
    """A PDF that a worker renders for one user. A yearly report ignores `scope`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    pet = models.ForeignKey("pets.Pet", models.CASCADE, related_name="reports")
    requested_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    kind = models.CharField(max_length=8, choices=ReportKind.choices)
    scope = models.CharField(max_length=8, choices=RecordScope.choices, default=RecordScope.FULL)
    year = models.PositiveSmallIntegerField(null=True, blank=True)
    language = models.CharField(max_length=2, choices=Language.choices)
    status = models.CharField(
        max_length=16, choices=ReportStatus.choices, default=ReportStatus.QUEUED
    )
    attempt_count = models.PositiveSmallIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    started_at = models.DateTimeField(null=True, blank=True)
    expires_at = models.DateTimeField()
    # Small and short-lived, so it is kept in the row: deleting the row leaves no copy in storage.
    content = models.BinaryField(default=b"")

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=models.Q(kind=ReportKind.RECORD, year__isnull=True)
                | models.Q(kind=ReportKind.YEARLY, year__isnull=False),
                name="only_yearly_report_has_year",
            ),
        )


class WeeklySummaryDelivery(models.Model):
    """Marks the email of one owner, household and week as sent."""

    membership = models.ForeignKey(
        "households.Membership", models.CASCADE, related_name="+", db_index=False
    )
    week_start = models.DateField()

    class Meta:
        constraints = (
            models.UniqueConstraint(
                fields=["membership", "week_start"], name="weekly_summary_once_per_week"
            ),
        )
