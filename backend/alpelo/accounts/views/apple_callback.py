from urllib.parse import quote, urlencode

import orjson
from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST


@csrf_exempt
@require_POST
@never_cache
def forward_apple_callback(request: HttpRequest) -> HttpResponse:
    """Hand the form that Apple's web flow posts to the Android app, which checks `state`."""
    parameters = {
        "identity_token": request.POST.get("id_token"),
        "authorization_code": request.POST.get("code"),
        "display_name": _parse_first_name(request.POST.get("user", "")),
        "state": request.POST.get("state"),
        "error": request.POST.get("error"),
    }
    query = urlencode({name: value for name, value in parameters.items() if value}, quote_via=quote)
    location = f"{settings.APP_URL_SCHEME}://auth/apple?{query}"
    return HttpResponse(status=303, headers={"Location": location})


def _parse_first_name(user_json: str) -> str | None:
    """Apple includes `user` only on the first sign-in."""
    try:
        return str(orjson.loads(user_json)["name"]["firstName"])
    except (orjson.JSONDecodeError, KeyError, TypeError):
        return None
