from django.conf import settings
from django.urls import reverse
from rest_framework import serializers

from alpelo.households.serializers import validate_membership_end
from alpelo.invites.models import Invite, InviteStatus


class InviteSerializer(serializers.ModelSerializer[Invite]):
    id = serializers.UUIDField(read_only=True)
    household_id = serializers.UUIDField()
    membership_ends_at = serializers.DateTimeField(
        required=False, allow_null=True, validators=[validate_membership_end]
    )
    status = serializers.ChoiceField(InviteStatus.choices, read_only=True)
    created_by = serializers.UUIDField(source="created_by_id", read_only=True)
    used_by = serializers.UUIDField(source="used_by_id", read_only=True, allow_null=True)

    class Meta:
        model = Invite
        read_only_fields = ("expires_at",)
        fields = (
            "id",
            "household_id",
            "role",
            "invitee_name",
            "membership_ends_at",
            "status",
            "expires_at",
            "created_by",
            "used_by",
        )


class CreatedInviteSerializer(serializers.Serializer[dict[str, Invite | str]]):
    invite = InviteSerializer()
    url = serializers.SerializerMethodField(help_text="No later response repeats it.")

    def get_url(self, created: dict[str, Invite | str]) -> str:
        return f"{settings.PUBLIC_URL}{reverse('invite', args=[created['token']])}"


class InviteQuerySerializer(serializers.Serializer[None]):
    household_id = serializers.UUIDField()


class InviteTokenSerializer(serializers.Serializer[None]):
    token = serializers.CharField(max_length=128)


class InvitePreviewSerializer(serializers.ModelSerializer[Invite]):
    household_name = serializers.CharField(source="household.name")
    inviter_name = serializers.CharField(source="created_by.display_name")

    class Meta:
        model = Invite
        fields = ("household_name", "inviter_name", "role", "membership_ends_at")
