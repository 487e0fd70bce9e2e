import re

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.deprecation import MiddlewareMixin
from django.utils.translation import gettext as _

from alpelo.core.errors import ApiError

VERSION_PATTERN = re.compile(r"(\d{1,9})(?:\.(\d{1,9}))?(?:\.(\d{1,9}))?")


def parse_version(version: str) -> tuple[int, ...]:
    """Return (major, minor, patch). An unreadable `version` is (0, 0, 0)."""
    match = VERSION_PATTERN.match(version)
    return tuple(map(int, match.groups("0"))) if match else (0, 0, 0)


class MinimumAppVersionMiddleware(MiddlewareMixin):
    """Answers 426 when X-App-Version is below MINIMUM_APP_VERSION. Browsers send no version."""

    def process_request(self, request: HttpRequest) -> HttpResponse | None:
        version = request.headers.get("X-App-Version")
        if version is None or parse_version(version) >= parse_version(settings.MINIMUM_APP_VERSION):
            return None
        return ApiError(
            status=426,
            code="app_outdated",
            message=_("Update AlPelo to keep using it."),
            details={
                "store_url_ios": settings.STORE_URL_IOS,
                "store_url_android": settings.STORE_URL_ANDROID,
            },
        ).build_response()
