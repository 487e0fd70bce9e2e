import re
from typing import Any

from django.conf import settings
from django.utils.translation import gettext as _
from rest_framework import serializers

from alpelo.accounts.models import MAXIMUM_NAME_LENGTH, Language, User
from alpelo.accounts.provider_sign_in import IssuedNonce
from alpelo.accounts.sessions import SessionTokens
from alpelo.core.text import SingleLineField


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
    display_name = SingleLineField(max_length=MAXIMUM_NAME_LENGTH)
    language = serializers.ChoiceField(Language.choices)
    accepted_policy_version = serializers.CharField()
    is_weekly_summary_enabled = serializers.BooleanField()

    def validate_accepted_policy_version(self, version: str) -> str:
        if version != settings.POLICY_VERSION:
            raise serializers.ValidationError(
                _("The privacy policy has changed. Read it and accept it again.")
            )
        return version


class OneTimeCodeField(serializers.CharField):
    """Six digits. Spaces and hyphens between them are ignored."""

    def to_internal_value(self, data: Any) -> str:
        code = re.sub(r"[\s-]", "", super().to_internal_value(data))
        if not re.fullmatch(r"[0-9]{6}", code):
            raise serializers.ValidationError(_("The code has six digits."))
        return code


class SignInCodeSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        return email.lower()


class CodeSignInSerializer(SignInCodeSerializer):
    code = OneTimeCodeField()


class NonceSerializer(serializers.Serializer[IssuedNonce]):
    nonce = serializers.CharField(help_text="Sent back to this API with the identity token.")
    nonce_hash = serializers.CharField(help_text="Given to Apple or Google as their nonce.")


class ProviderSignInSerializer(serializers.Serializer[None]):
    identity_token = serializers.CharField()
    nonce = serializers.CharField()
    email_code = OneTimeCodeField(required=False, help_text="Answers 409 email_code_required.")


class AppleSignInSerializer(ProviderSignInSerializer):
    authorization_code = serializers.CharField(required=False, allow_blank=True)
    display_name = serializers.CharField(required=False, allow_blank=True)


class RefreshSerializer(serializers.Serializer[None]):
    refresh_token = serializers.CharField()


class TokenPairSerializer(serializers.Serializer[SessionTokens]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()


class SessionTokensSerializer(TokenPairSerializer):
    user = UserSerializer()
