"""The one error body, `{code, message, fields?, details?}`, and its mapping from exceptions."""

from collections.abc import Mapping
from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import Http404, JsonResponse
from django.utils.translation import gettext as _
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.settings import api_settings


class ApiError(Exception):
    """A refusal. `code` is stable for the app; `message` is translated for the user."""

    def __init__(
        self,
        *,
        status: int,
        code: str,
        message: str,
        fields: Mapping[str, str] | None = None,
        details: Mapping[str, Any] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(code)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields
        self.details = details
        self.headers = dict(headers or {})

    def build_body(self) -> dict[str, Any]:
        body: dict[str, Any] = {"code": self.code, "message": self.message}
        if self.fields:
            body["fields"] = dict(self.fields)
        if self.details:
            body["details"] = dict(self.details)
        return body

    def build_response(self) -> JsonResponse:
        """Build the response for middleware and plain Django views, which DRF does not handle."""
        return JsonResponse(self.build_body(), status=self.status, headers=self.headers)


class NotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            status=404, code="not_found", message=_("We could not find what you asked for.")
        )


class NotAuthenticatedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            status=401,
            code="not_authenticated",
            message=_("Your session has ended. Sign in again."),
            headers={"WWW-Authenticate": "Bearer"},
        )


def handle_api_exception(exception: Exception, context: Mapping[str, Any]) -> Response | None:
    """DRF's EXCEPTION_HANDLER. Returning None leaves the exception to Django's 500 handler."""
    error = _convert_exception(exception)
    if error is None:
        return None
    return Response(error.build_body(), status=error.status, headers=error.headers)


def _convert_exception(exception: Exception) -> ApiError | None:
    match exception:
        case ApiError():
            return exception
        case Http404() | exceptions.NotFound():
            return NotFoundError()
        case exceptions.NotAuthenticated():
            return NotAuthenticatedError()
        case RequestDataTooBig():
            return ApiError(
                status=413, code="request_too_large", message=_("The request is too large.")
            )
        case exceptions.ValidationError():
            return _convert_validation_error(exception)
        case exceptions.APIException():
            return ApiError(
                status=exception.status_code,
                code=getattr(exception.detail, "code", exception.default_code),
                message=_get_first_message(exception.detail),
            )
    return None


def _convert_validation_error(exception: exceptions.ValidationError) -> ApiError:
    general_key = api_settings.NON_FIELD_ERRORS_KEY
    detail = exception.detail
    errors = detail if isinstance(detail, dict) else {general_key: detail}
    fields = {str(name): _get_first_message(value) for name, value in errors.items()}
    message = fields.pop(general_key, None) or _("Check the information you entered.")
    return ApiError(status=400, code="validation_error", message=message, fields=fields)


def _get_first_message(detail: Any) -> str:
    """Return the first message in DRF's nested lists and dicts of errors."""
    if isinstance(detail, dict):
        detail = list(detail.values())
    if isinstance(detail, list):
        return next(filter(None, map(_get_first_message, detail)), "")
    return str(detail)
