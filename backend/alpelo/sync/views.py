from typing import Any
from uuid import UUID

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_user
from alpelo.core.json import encode_json
from alpelo.households.access import get_readable_household
from alpelo.sync.pages import ResetReason, build_sync_page
from alpelo.sync.record_types import RECORD_SERIALIZERS
from alpelo.sync.viewsets import parse_uuid


class SyncChangesSerializer(serializers.Serializer[Any]):
    """The changed rows by record type. A type without changes is absent."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {
            record_type: serializer_class(many=True, required=False)
            for record_type, serializer_class in RECORD_SERIALIZERS.items()
        }


class SyncPageSerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField()
    has_more = serializers.BooleanField()
    reset_reason = serializers.ChoiceField(ResetReason.choices, allow_null=True)
    changes = SyncChangesSerializer()


class SyncView(APIView):
    @extend_schema(
        operation_id="sync_retrieve",
        parameters=[
            OpenApiParameter("household_id", UUID, required=True),
            OpenApiParameter("since", str, description="The `cursor` of the previous page."),
        ],
        responses=SyncPageSerializer,
    )
    def get(self, request: Request) -> HttpResponse:
        query = request.query_params
        household_id = parse_uuid(field="household_id", value=query.get("household_id"))
        household = get_readable_household(user=get_user(request), household_id=household_id)
        page = build_sync_page(household=household, cursor=query.get("since"))
        return HttpResponse(encode_json(page), content_type="application/json")

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        # A view and DRF's Response are in reference cycles, which would keep a page's megabytes
        # until a full garbage collection. So `get` returns an HttpResponse, and the view drops it.
        response = super().dispatch(request, *args, **kwargs)
        del self.response
        return response
