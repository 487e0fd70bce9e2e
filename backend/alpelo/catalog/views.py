import hashlib
from datetime import datetime
from functools import cache

from django.conf import settings
from django.http import HttpResponse
from django.utils.cache import get_conditional_response
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request

from alpelo.catalog.data_files import load_catalog_data
from alpelo.catalog.serializers import CatalogSerializer
from alpelo.core.json import encode_json
from alpelo.core.views import PublicAPIView


@cache
def render_catalog(*, launch_gift_ends_at: datetime, policy_version: str) -> tuple[bytes, str]:
    """Return the response body and its ETag."""
    catalog = {
        **load_catalog_data(),
        "launch_gift_ends_at": launch_gift_ends_at,
        "policy_version": policy_version,
    }
    body = encode_json(CatalogSerializer(catalog).data)
    return body, f'"{hashlib.sha256(body).hexdigest()}"'


class CatalogView(PublicAPIView):
    @extend_schema(operation_id="catalog_retrieve", responses={200: CatalogSerializer, 304: None})
    def get(self, request: Request) -> HttpResponse:
        body, etag = render_catalog(
            launch_gift_ends_at=settings.LAUNCH_GIFT_ENDS_AT, policy_version=settings.POLICY_VERSION
        )
        headers = {"ETag": etag, "Cache-Control": "no-cache"}
        response = HttpResponse(body, content_type="application/json", headers=headers)
        return get_conditional_response(request, etag=etag, response=response) or response
