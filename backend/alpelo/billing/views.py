import logging
from uuid import UUID

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_user
from alpelo.billing.active_pets import select_active_pets
from alpelo.billing.entitlement import find_displayed_subscription
from alpelo.billing.models import Subscription
from alpelo.billing.purchases import verify_purchase
from alpelo.billing.serializers import (
    PetSelectionSerializer,
    ReceiptSerializer,
    SubscriptionSerializer,
    SubscriptionStateSerializer,
)
from alpelo.billing.stores.purchase import PurchaseNotFoundError, StoreError
from alpelo.core.errors import ApiError
from alpelo.core.rate_limits import consume_rate_limit
from alpelo.core.validation import validate_body
from alpelo.households.access import get_membership, require_role, write_as_member
from alpelo.households.models import Role

logger = logging.getLogger(__name__)


class SubscriptionView(APIView):
    @extend_schema(responses=SubscriptionStateSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        """Returns the subscription that pays for the household or waits for a payment, if any."""
        get_membership(user=get_user(request), household_id=pk)
        subscription = find_displayed_subscription(household_id=pk)
        return Response(SubscriptionStateSerializer({"subscription": subscription}).data)


class PurchaseView(APIView):
    @extend_schema(request=ReceiptSerializer, responses=SubscriptionSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        """Verifies a receipt with its store and updates the plan. Repeating it is harmless.

        400 `receipt_invalid`, 409 `purchase_of_other_household`, 503 `store_unavailable`.
        """
        user = get_user(request)
        require_role(member=get_membership(user=user, household_id=pk), role=Role.OWNER)
        body = validate_body(ReceiptSerializer, request)
        consume_rate_limit(scope="receipt_per_user", subject=str(user.id))
        subscription = _verify_receipt(body["store"], body["receipt"], household_id=pk)
        if subscription.household_id != pk:
            message = _("This subscription pays for another household. Each one needs its own.")
            raise ApiError(status=409, code="purchase_of_other_household", message=message)
        return Response(SubscriptionSerializer(subscription).data)


class PetSelectionView(APIView):
    @extend_schema(request=PetSelectionSerializer, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        """Keeps `pet_ids` active and makes the other unarchived pets read-only."""
        user = get_user(request)
        member = get_membership(user=user, household_id=pk)
        with write_as_member(member=member, user=user) as write:
            require_role(member=member, role=Role.OWNER)
            pet_ids = validate_body(PetSelectionSerializer, request)["pet_ids"]
            select_active_pets(write=write, pet_ids=pet_ids)
        return Response(status=status.HTTP_204_NO_CONTENT)


def _verify_receipt(store: str, receipt: str, *, household_id: UUID) -> Subscription:
    try:
        return verify_purchase(store=store, receipt=receipt, claimant_id=household_id)
    except PurchaseNotFoundError as error:
        message = _("The store does not recognize this purchase.")
        raise ApiError(status=400, code="receipt_invalid", message=message) from error
    except StoreError as error:
        logger.error("A receipt could not be verified: %s", error)
        message = _("We could not confirm the purchase with the store. Try again later.")
        raise ApiError(status=503, code="store_unavailable", message=message) from error
