"""The stores' webhooks. Anyone can call them, so a notification only triggers a look-up."""

import jwt
from rest_framework import status
from rest_framework.exceptions import ParseError
from rest_framework.request import Request
from rest_framework.response import Response

from alpelo.billing.models import Store
from alpelo.billing.serializers import ReceiptSerializer
from alpelo.billing.stores import app_store, google_play
from alpelo.billing.tasks import refresh_purchase
from alpelo.core.rate_limits import consume_rate_limit, get_client_address
from alpelo.core.views import PublicAPIView

RECEIPT_READERS = {
    Store.APPLE.value: app_store.read_notified_receipt,
    Store.GOOGLE.value: google_play.read_notified_receipt,
}


class StoreNotificationView(PublicAPIView):
    schema = None

    def post(self, request: Request, store: str) -> Response:
        """Any answer but a success, as when the queue is down, makes the store send it again."""
        client_address = get_client_address(request)
        consume_rate_limit(scope="store_notification_per_client", subject=client_address)
        try:
            receipt = RECEIPT_READERS[store](request.data)
        except (AttributeError, KeyError, TypeError, ValueError, jwt.PyJWTError) as error:
            raise ParseError from error
        if receipt is not None:
            serializer = ReceiptSerializer(data={"store": store, "receipt": receipt})
            serializer.is_valid(raise_exception=True)
            refresh_purchase.delay(store, serializer.validated_data["receipt"])
        return Response(status=status.HTTP_200_OK)
