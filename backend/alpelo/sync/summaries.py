"""Answers a request for a summary: a body derived from a household's rows that phones store."""

from collections.abc import Callable, Iterable
from typing import Any

from django.http import HttpResponse
from django.utils.cache import get_conditional_response
from django.utils.http import quote_etag
from rest_framework.request import Request

from alpelo.core.json import encode_json
from alpelo.households.models import Household
from alpelo.sync.models import SyncedRecord


def build_summary_response(
    *,
    request: Request,
    household: Household,
    source_models: Iterable[type[SyncedRecord]],
    other_inputs: Iterable[str | int] = (),
    build_body: Callable[[], Any],
) -> HttpResponse:
    """Return 304 without calling `build_body` if no row of `source_models` changed since the ETag.

    `other_inputs` are the values besides those rows that the body depends on; the ETag has them.
    `household` was read before the rows, so a body can be newer than its ETag but never older.
    """
    version = max(household.type_versions.get(model.record_type, 0) for model in source_models)
    etag = quote_etag(".".join(map(str, (household.sync_epoch, version, *other_inputs))))
    response = get_conditional_response(request, etag=etag) or HttpResponse(
        encode_json(build_body()), content_type="application/json"
    )
    response["ETag"] = etag
    return response
