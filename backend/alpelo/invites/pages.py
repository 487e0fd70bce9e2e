"""What browsers and the phones' operating systems fetch for an invite link."""

from zoneinfo import ZoneInfo

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from alpelo.core.errors import ApiError
from alpelo.core.pages import activate_page_language, render_page
from alpelo.invites.services import preview_invite


@require_safe
@never_cache
def show_invite_page(request: HttpRequest, token: str) -> HttpResponse:
    """Never consumes the invite, because chat apps fetch every link for its preview."""
    activate_page_language(request)
    try:
        invite = preview_invite(token=token, user=None)
    except ApiError as error:
        context = {"message": error.message}
        return render_page(request, "invites/unavailable.html", context, status=error.status)
    with timezone.override(ZoneInfo(invite.household.time_zone)):
        return render_page(
            request,
            "invites/invite.html",
            {
                "invite": invite,
                "app_url": f"{settings.APP_URL_SCHEME}://invite/{token}",
                "store_url_ios": settings.STORE_URL_IOS,
                "store_url_android": settings.STORE_URL_ANDROID,
            },
        )


@require_safe
def show_ios_app_links(request: HttpRequest) -> HttpResponse:
    app_id = f"{settings.APPLE_TEAM_ID}.{settings.IOS_BUNDLE_ID}"
    detail = {"appIDs": [app_id], "components": [{"/": "/invite/*"}]}
    return JsonResponse({"applinks": {"details": [detail]}})


@require_safe
def show_android_app_links(request: HttpRequest) -> HttpResponse:
    statement = {
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
    }
    return JsonResponse([statement], safe=False)
