"""What a vet's browser fetches. Every request checks the link again."""

import re
from collections.abc import Mapping
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.http import HttpRequest, HttpResponse, HttpResponseBase
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from alpelo.core.pages import activate_page_language, render_page
from alpelo.files.responses import build_file_response
from alpelo.reports.pet_record import load_pet_record
from alpelo.vet_links.services import find_active_link, find_shared_file, mark_link_opened

ROBOTS_DIRECTIVES = "noindex, nofollow, noarchive"
# Signal identifies itself as WhatsApp, and iMessage as facebookexternalhit.
PREVIEW_USER_AGENT_PATTERN = re.compile(
    r"^WhatsApp/|facebookexternalhit|Twitterbot|TelegramBot|Slackbot|Discordbot|SkypeUriPreview"
    r"|LinkedInBot|GoogleMessages"
)


@require_safe
@never_cache
def show_vet_page(request: HttpRequest, token: str) -> HttpResponse:
    activate_page_language(request)
    if PREVIEW_USER_AGENT_PATTERN.search(request.headers.get("User-Agent", "")):
        return _render_private_page(request, "vet_links/preview.html", {})
    link = find_active_link(token=token)
    if link is None:
        return _render_unavailable_page(request)
    # The app adds this parameter when an owner views the page as the vet.
    is_owner_preview = "preview" in request.GET
    if request.method == "GET" and not is_owner_preview:
        mark_link_opened(link=link)
    with timezone.override(ZoneInfo(link.pet.household.time_zone)):
        context = {
            "record": load_pet_record(pet=link.pet, scope=link.scope),
            "expires_at": link.expires_at,
            "files_path": f"{request.path}/files/",
            "is_owner_preview": is_owner_preview,
        }
        return _render_private_page(request, "vet_links/vet_page.html", context)


@require_safe
@never_cache
def serve_shared_file(request: HttpRequest, token: str, key: UUID) -> HttpResponseBase:
    link = find_active_link(token=token)
    stored_file = find_shared_file(link=link, key=key) if link else None
    if stored_file is None:
        activate_page_language(request)
        return _render_unavailable_page(request)
    response = build_file_response(stored_file=stored_file)
    response["X-Robots-Tag"] = ROBOTS_DIRECTIVES
    return response


def _render_unavailable_page(request: HttpRequest) -> HttpResponse:
    """Expired, revoked and unknown links get the same response."""
    return _render_private_page(request, "vet_links/unavailable.html", {}, status=404)


def _render_private_page(
    request: HttpRequest, template_name: str, context: Mapping[str, Any], *, status: int = 200
) -> HttpResponse:
    response = render_page(request, template_name, context, status=status)
    response["X-Robots-Tag"] = ROBOTS_DIRECTIVES
    return response
