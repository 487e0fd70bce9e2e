import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from alpelo.reports.models import RecordScope
from alpelo.sync.models import NAME_MAX_LENGTH


class VetLinkQuerySet(models.QuerySet["VetLink"]):
    def active(self) -> "VetLinkQuerySet":
        return self.filter(revoked_at__isnull=True, expires_at__gt=timezone.now())

    def revoke(self) -> None:
        self.active().update(revoked_at=timezone.now())


class VetLink(models.Model):
    """Lets anyone who holds the token read part of a pet's record. It is not synced."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    pet = models.ForeignKey("pets.Pet", models.CASCADE, related_name="vet_links")
    scope = models.CharField(max_length=8, choices=RecordScope.choices)
    # Tells the owners' links apart. The vet never sees it.
    recipient_name = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    token_hash = models.CharField(max_length=64, unique=True)
    created_at = models.DateTimeField(default=timezone.now)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    expires_at = models.DateTimeField()
    revoked_at = models.DateTimeField(null=True, blank=True)
    last_opened_at = models.DateTimeField(null=True, blank=True)

    objects = VetLinkQuerySet.as_manager()
