from typing import Any

from django.conf import settings
from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.accounts.models import Language, User
from alpelo.accounts.sessions import SessionTokens


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "display_name",
            "language",
            "has_consented",
            "is_weekly_summary_enabled",
            "created_at",
        ]


class AccountSerializer(serializers.Serializer[dict[str, Any]]):
    user = UserSerializer()
    household_ids = serializers.ListField(child=serializers.UUIDField())


class ProfileSerializer(serializers.Serializer[None]):
    display_name = serializers.CharField(max_length=120)
    language = serializers.ChoiceField(Language.choices)
    accepted_policy_version = serializers.CharField()
    is_weekly_summary_enabled = serializers.BooleanField()

    def validate_display_name(self, display_name: str) -> str:
        return " ".join(display_name.split())

    def validate_accepted_policy_version(self, version: str) -> str:
        if version != settings.POLICY_VERSION:
            raise serializers.ValidationError(
                _("The privacy policy has changed. Read it and accept it again.")
            )
        return version


class RefreshSerializer(serializers.Serializer[None]):
    refresh_token = serializers.CharField()


class TokenPairSerializer(serializers.Serializer[SessionTokens]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SessionTokensSerializer(TokenPairSerializer):
    user = UserSerializer()
