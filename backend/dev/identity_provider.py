"""A stand-in for Apple and Google: it signs an identity token for any address."""

from datetime import timedelta
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from jwt.algorithms import RSAAlgorithm
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from alpelo.accounts.identity_tokens import APPLE_ISSUER, GOOGLE_ISSUERS
from alpelo.accounts.models import Provider
from alpelo.core.validation import validate_body
from alpelo.core.views import PublicAPIView

KEY_ID = "development"


@cache
def get_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


def build_key_set() -> dict[str, Any]:
    public_key = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
    return {"keys": [{**public_key, "kid": KEY_ID, "use": "sig", "alg": "RS256"}]}


def build_claims(*, provider: str, nonce: str, email: str) -> dict[str, Any]:
    is_apple = provider == Provider.APPLE
    return {
        "iss": APPLE_ISSUER if is_apple else GOOGLE_ISSUERS[0],
        "aud": settings.IOS_BUNDLE_ID if is_apple else settings.GOOGLE_CLIENT_IDS[0],
        "sub": f"{provider}:{email}",
        "exp": timezone.now() + timedelta(minutes=10),
        "nonce": nonce,
        "email": email,
        "email_verified": True,
    }


def sign_claims(claims: dict[str, Any]) -> str:
    key = jwt.Key.load(get_signing_key(), "RS256")
    return jwt.encode(claims, key, algorithm="RS256", headers={"kid": KEY_ID})


def serve_key_set(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_key_set())


@csrf_exempt
def answer_apple_request(request: HttpRequest) -> JsonResponse:
    """Accept any code exchange or revocation."""
    return JsonResponse({"refresh_token": "development-refresh-token"})


class IdentityTokenSerializer(serializers.Serializer[None]):
    provider = serializers.ChoiceField(Provider.choices)
    nonce = serializers.CharField()
    email = serializers.EmailField()


class IdentityTokenView(PublicAPIView):
    schema = None

    def post(self, request: Request) -> Response:
        claims = build_claims(**validate_body(IdentityTokenSerializer, request))
        return Response({"identity_token": sign_claims(claims)})
