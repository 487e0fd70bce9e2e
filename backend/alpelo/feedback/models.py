from django.conf import settings
from django.db import models
from django.utils import timezone


class Feedback(models.Model):
    class Topic(models.TextChoices):
        IDEA = "idea"
        PROBLEM = "problem"
        OTHER = "other"

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE)
    topic = models.CharField(max_length=10, choices=Topic, default=Topic.OTHER)
    message = models.TextField(max_length=5000)
    app_version = models.CharField(max_length=40, blank=True)
    platform = models.CharField(max_length=40, blank=True)
    created_at = models.DateTimeField(default=timezone.now)
    emailed_at = models.DateTimeField(null=True, blank=True)
