import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from alpelo.households.models import Role
from alpelo.sync.models import NAME_MAX_LENGTH


class InviteStatus(models.TextChoices):
    PENDING = "pending"
    USED = "used"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class InviteQuerySet(models.QuerySet["Invite"]):
    def pending(self) -> "InviteQuerySet":
        return self.filter(
            used_by__isnull=True, cancelled_at__isnull=True, expires_at__gt=timezone.now()
        )


class Invite(models.Model):
    """A single-use link to a household. It is not synced; change it under the household's lock."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    household = models.ForeignKey("households.Household", models.CASCADE, related_name="invites")
    token_hash = models.CharField(max_length=64, unique=True)
    role = models.CharField(max_length=16, choices=Role.choices)
    # Tells the owners' pending invites apart. The invited person never sees it.
    invitee_name = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    membership_ends_at = models.DateTimeField(null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    created_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    expires_at = models.DateTimeField()
    cancelled_at = models.DateTimeField(null=True, blank=True)
    used_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+", db_index=False
    )

    objects = InviteQuerySet.as_manager()

    class Meta:
        constraints = (
            models.CheckConstraint(
                condition=models.Q(used_by__isnull=True) | models.Q(cancelled_at__isnull=True),
                name="invite_not_used_and_cancelled",
            ),
        )

    @property
    def status(self) -> InviteStatus:
        if self.used_by_id is not None:
            return InviteStatus.USED
        if self.cancelled_at is not None:
            return InviteStatus.CANCELLED
        return InviteStatus.EXPIRED if self.expires_at <= timezone.now() else InviteStatus.PENDING
