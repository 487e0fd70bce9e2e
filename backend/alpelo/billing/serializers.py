from typing import Any

from rest_framework import serializers

from alpelo.billing.models import PURCHASE_ID_MAX_LENGTH, Store, Subscription


class ReceiptSerializer(serializers.Serializer[None]):
    store = serializers.ChoiceField(Store.choices)
    # The receipt becomes one segment of the store's URL.
    receipt = serializers.RegexField(
        r"^[A-Za-z0-9_-][A-Za-z0-9._-]*$",
        max_length=PURCHASE_ID_MAX_LENGTH,
        help_text="Apple's transaction id or Google's purchase token.",
    )


class SubscriptionSerializer(serializers.ModelSerializer[Subscription]):
    class Meta:
        model = Subscription
        fields = (
            "store",
            "status",
            "product_id",
            "renewal_product_id",
            "expires_at",
            "account_token",
        )


class SubscriptionStateSerializer(serializers.Serializer[dict[str, Any]]):
    subscription = SubscriptionSerializer(allow_null=True)


class PetSelectionSerializer(serializers.Serializer[None]):
    pet_ids = serializers.ListField(child=serializers.UUIDField(), allow_empty=False)
