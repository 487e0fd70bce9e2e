from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from alpelo.accounts.email_sign_in import send_sign_in_code, sign_in_with_code
from alpelo.accounts.provider_sign_in import create_nonce, sign_in_with_apple, sign_in_with_google
from alpelo.accounts.serializers import (
    AppleSignInSerializer,
    CodeSignInSerializer,
    NonceSerializer,
    ProviderSignInSerializer,
    SessionTokensSerializer,
    SignInCodeSerializer,
)
from alpelo.core.rate_limits import get_client_address
from alpelo.core.validation import validate_body
from alpelo.core.views import PublicAPIView


class SignInCodeView(PublicAPIView):
    @extend_schema(request=SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Emails a six-digit code. The answer does not reveal whether the account exists."""
        email = validate_body(SignInCodeSerializer, request)["email"]
        send_sign_in_code(email=email, client_address=get_client_address(request))
        return Response(status=204)


class CodeSignInView(PublicAPIView):
    @extend_schema(request=CodeSignInSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        """Exchanges an emailed code for a session, creating the account on first use."""
        tokens = sign_in_with_code(**validate_body(CodeSignInSerializer, request))
        return Response(SessionTokensSerializer(tokens).data)


class NonceView(PublicAPIView):
    @extend_schema(request=None, responses=NonceSerializer)
    def post(self, request: Request) -> Response:
        """Starts a sign-in with Apple or Google."""
        nonce = create_nonce(client_address=get_client_address(request))
        return Response(NonceSerializer(nonce).data)


class AppleSignInView(PublicAPIView):
    @extend_schema(request=AppleSignInSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = sign_in_with_apple(**validate_body(AppleSignInSerializer, request))
        return Response(SessionTokensSerializer(tokens).data)


class GoogleSignInView(PublicAPIView):
    @extend_schema(request=ProviderSignInSerializer, responses=SessionTokensSerializer)
    def post(self, request: Request) -> Response:
        tokens = sign_in_with_google(**validate_body(ProviderSignInSerializer, request))
        return Response(SessionTokensSerializer(tokens).data)
