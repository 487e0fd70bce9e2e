from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_session
from alpelo.accounts.serializers import RefreshSerializer, TokenPairSerializer
from alpelo.accounts.sessions import refresh_session, revoke_session
from alpelo.core.validation import validate_body
from alpelo.core.views import PublicAPIView


class RefreshView(PublicAPIView):
    @extend_schema(request=RefreshSerializer, responses=TokenPairSerializer)
    def post(self, request: Request) -> Response:
        """401 `account_deleted` tells the phone to erase the account's data."""
        tokens = refresh_session(**validate_body(RefreshSerializer, request))
        return Response(TokenPairSerializer(tokens).data)


class SignOutView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session(session=get_session(request))
        return Response(status=204)
