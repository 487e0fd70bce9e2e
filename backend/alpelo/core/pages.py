"""HTML pages for browsers, and the font that they load from this server."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

import fontpkg_prompt
from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation
from django.views.decorators.cache import cache_control
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe

FONT_PATHS: dict[int, Path] = {
    400: fontpkg_prompt.ROOT / "files" / "Prompt-Regular.ttf",
    500: fontpkg_prompt.ROOT / "files" / "Prompt-Medium.ttf",
    700: fontpkg_prompt.ROOT / "files" / "Prompt-Bold.ttf",
}

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; style-src 'unsafe-inline'; font-src 'self'; img-src 'self' data:; "
    "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
)


def activate_page_language(request: HttpRequest) -> str:
    """Activate and return the `language` query parameter, or else Accept-Language's choice."""
    language = request.GET.get("language", "")
    if language in dict(settings.LANGUAGES):
        translation.activate(language)
    return translation.get_language() or settings.LANGUAGE_CODE


def render_page(
    request: HttpRequest, template_name: str, context: Mapping[str, Any], *, status: int = 200
) -> HttpResponse:
    """Render a page that can run no script and load nothing from another host."""
    response = render(request, template_name, context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response


@require_safe
@gzip_page
@cache_control(public=True, max_age=365 * 24 * 60 * 60)
def serve_font(request: HttpRequest, weight: int) -> HttpResponse:
    if weight not in FONT_PATHS:
        raise Http404
    return HttpResponse(FONT_PATHS[weight].read_bytes(), content_type="font/ttf")
