import uuid
from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.conf import settings
from django.db import models
from django.utils import timezone

from alpelo.catalog.plans import Plan
from alpelo.sync.models import NAME_MAX_LENGTH, HouseholdRecord, SyncedRecord

DEFAULT_TIME_ZONE = "America/Bogota"


class Role(models.TextChoices):
    OWNER = "owner"
    RECORDER = "recorder"
    VIEWER = "viewer"


class Household(SyncedRecord):
    record_type = "households"

    name = models.CharField(max_length=NAME_MAX_LENGTH)
    country = models.CharField(max_length=2, default="CO")
    time_zone = models.CharField(max_length=64, default=DEFAULT_TIME_ZONE)
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="owned_households"
    )
    plan = models.CharField(max_length=16, choices=Plan.choices, default=Plan.FREE)
    plan_expires_at = models.DateTimeField(null=True, blank=True)
    needs_pet_selection = models.BooleanField(default=False)
    theme = models.CharField(max_length=32, default="classic")
    decoration = models.CharField(max_length=32, blank=True, default="")

    # The last version given to any row of the household, and the same per record type.
    sync_version = models.BigIntegerField(default=0)
    type_versions = models.JSONField(default=dict)
    # Changes when the database is restored from a backup.
    sync_epoch = models.UUIDField(default=uuid.uuid4)
    # How many purges have run, and the highest version of a tombstone that they removed.
    purge_count = models.IntegerField(default=0)
    purged_version = models.BigIntegerField(default=0)
    # The earliest `ends_at` among the memberships, so that a request needs no query to check it.
    next_membership_expiry = models.DateTimeField(null=True, blank=True)

    def get_today(self) -> date:
        return timezone.localdate(timezone=ZoneInfo(self.time_zone))

    def is_plan_expiry_due(self, now: datetime) -> bool:
        expires_at = self.plan_expires_at
        return self.plan != Plan.FREE and expires_at is not None and expires_at <= now

    def is_membership_expiry_due(self, now: datetime) -> bool:
        return self.next_membership_expiry is not None and self.next_membership_expiry <= now


class MembershipQuerySet(models.QuerySet["Membership"]):
    def current(self) -> "MembershipQuerySet":
        """Memberships that give access now, whether or not their expiry has been applied."""
        return self.filter(
            models.Q(ends_at__isnull=True) | models.Q(ends_at__gt=timezone.now()),
            deleted_at__isnull=True,
        )


class Membership(HouseholdRecord):
    record_type = "memberships"

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.PROTECT, related_name="memberships")
    display_name = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    role = models.CharField(max_length=16, choices=Role.choices)
    joined_at = models.DateTimeField(default=timezone.now)
    ends_at = models.DateTimeField(null=True, blank=True)

    objects = MembershipQuerySet.as_manager()

    class Meta(HouseholdRecord.Meta):
        constraints = (
            models.UniqueConstraint(fields=["user", "household"], name="membership_unique_user"),
        )
