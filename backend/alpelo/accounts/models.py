import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

MAXIMUM_NAME_LENGTH = 120


class Language(models.TextChoices):
    SPANISH = "es"
    ENGLISH = "en"


class User(AbstractBaseUser):
    """A person. A deleted account keeps only its id, which other people's records refer to."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAXIMUM_NAME_LENGTH, blank=True)
    language = models.CharField(max_length=2, choices=Language, default=Language.SPANISH)
    accepted_policy_version = models.CharField(max_length=20, blank=True)
    consented_at = models.DateTimeField(null=True, blank=True)
    is_weekly_summary_enabled = models.BooleanField(default=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    deleted_at = models.DateTimeField(null=True, blank=True)

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            )
        ]

    @property
    def has_consented(self) -> bool:
        return self.consented_at is not None


class Session(models.Model):
    """One signed-in device. Its tokens carry this id, so deleting the row revokes them."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    created_at = models.DateTimeField(default=timezone.now)
    refreshed_at = models.DateTimeField(default=timezone.now)


class SignInCode(models.Model):
    """The latest code emailed to an address. The row is deleted when the code is used."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class SignInNonce(models.Model):
    """Permits one sign-in with Apple or Google. The row is deleted when the nonce is used."""

    nonce_hash = models.CharField(primary_key=True, max_length=64)
    expires_at = models.DateTimeField()


class Provider(models.TextChoices):
    APPLE = "apple"
    GOOGLE = "google"


class Identity(models.Model):
    """An Apple or Google account that signs in as `user`."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="identities")
    provider = models.CharField(max_length=10, choices=Provider)
    subject = models.CharField(max_length=255)
    # Kept only to revoke Apple's authorization when the account is deleted.
    apple_client_id = models.CharField(max_length=255, blank=True)
    apple_refresh_token = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="identity_is_unique", fields=["provider", "subject"])
        ]
