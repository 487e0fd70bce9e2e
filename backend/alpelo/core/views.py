from django.db import DatabaseError, connection
from django.http import HttpRequest, HttpResponse
from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from alpelo.core.errors import ApiError, NotFoundError


class PublicAPIView(APIView):
    """An endpoint that needs no session and ignores the Authorization header."""

    authentication_classes = ()
    permission_classes = ()


class HealthSerializer(serializers.Serializer[None]):
    status = serializers.ChoiceField(["ok"])


class HealthView(PublicAPIView):
    @extend_schema(responses=HealthSerializer)
    def get(self, request: Request) -> Response:
        """Answers 200 while the database is reachable. Requests do not depend on Redis."""
        try:
            with connection.cursor() as cursor:
                cursor.execute("SELECT 1")
        except DatabaseError as error:
            raise ApiError(
                status=503,
                code="database_unavailable",
                message=_("Something went wrong on our side. Try again in a moment."),
            ) from error
        return Response({"status": "ok"})


def handle_bad_request(request: HttpRequest, exception: Exception) -> HttpResponse:
    message = _("The request is not valid.")
    return ApiError(status=400, code="bad_request", message=message).build_response()


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    return NotFoundError().build_response()


def handle_server_error(request: HttpRequest) -> HttpResponse:
    message = _("Something went wrong on our side. Try again in a moment.")
    return ApiError(status=500, code="server_error", message=message).build_response()
