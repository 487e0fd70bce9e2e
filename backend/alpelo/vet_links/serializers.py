from django.conf import settings
from django.urls import reverse
from rest_framework import serializers

from alpelo.vet_links.models import VetLink


class VetLinkSerializer(serializers.ModelSerializer[VetLink]):
    id = serializers.UUIDField(read_only=True)
    pet_id = serializers.UUIDField()
    days = serializers.IntegerField(min_value=1, write_only=True)
    created_by = serializers.UUIDField(source="created_by_id", read_only=True)

    class Meta:
        model = VetLink
        read_only_fields = ("created_at", "expires_at", "last_opened_at")
        fields = (
            "id",
            "pet_id",
            "scope",
            "days",
            "recipient_name",
            "created_at",
            "created_by",
            "expires_at",
            "last_opened_at",
        )


class CreatedVetLinkSerializer(serializers.Serializer[dict[str, VetLink | str]]):
    link = VetLinkSerializer()
    url = serializers.SerializerMethodField(help_text="No later response repeats it.")

    def get_url(self, created: dict[str, VetLink | str]) -> str:
        return f"{settings.PUBLIC_URL}{reverse('vet-page', args=[created['token']])}"


class VetLinkQuerySerializer(serializers.Serializer[None]):
    household_id = serializers.UUIDField()
