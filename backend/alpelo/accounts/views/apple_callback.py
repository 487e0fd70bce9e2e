from urllib.parse import quote, urlencode

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

FORWARDED_FIELDS = ("id_token", "code", "user", "state", "error")


@csrf_exempt
@require_POST
@never_cache
def forward_apple_callback(request: HttpRequest) -> HttpResponse:
    """Hand the form that Apple's web flow posts to the Android app, which checks `state`.

    The intent URL names the package, so no other app that claims the scheme receives the form.
    """
    fields = {name: request.POST[name] for name in FORWARDED_FIELDS if name in request.POST}
    location = (
        f"intent://auth/apple?{urlencode(fields, quote_via=quote)}"
        f"#Intent;scheme={settings.APP_URL_SCHEME};package={settings.ANDROID_PACKAGE_NAME};end"
    )
    return HttpResponse(status=303, headers={"Location": location})
