from django.conf import settings
from django.db import models
from django.utils import timezone


class ContentType(models.TextChoices):
    JPEG = "image/jpeg"
    PNG = "image/png"
    WEBP = "image/webp"
    PDF = "application/pdf"


class StoredFile(models.Model):
    """An uploaded photo or PDF. It is kept for as long as a foreign key points to it."""

    key = models.UUIDField(primary_key=True)
    household = models.ForeignKey("households.Household", models.CASCADE, related_name="files")
    content = models.FileField(max_length=200)
    content_type = models.CharField(max_length=32, choices=ContentType.choices)
    bytes = models.PositiveIntegerField()
    pages = models.PositiveIntegerField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )
