from rest_framework import serializers

from alpelo.feedback.models import Feedback


class FeedbackSerializer(serializers.ModelSerializer[Feedback]):
    class Meta:
        model = Feedback
        fields = ["topic", "message", "app_version", "platform"]
