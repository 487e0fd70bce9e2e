from django.db import models


class RateLimitCounter(models.Model):
    """The requests of one subject in the current window. The key is a hash, not personal data."""

    key = models.CharField(primary_key=True, max_length=64)
    request_count = models.PositiveIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
