"""Turns the Monday email off from a link in it, without signing in."""

from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from django.utils.crypto import constant_time_compare, salted_hmac
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from alpelo.accounts.models import User
from alpelo.core.pages import activate_page_language, render_page


def build_unsubscribe_url(*, user: User) -> str:
    path = reverse("unsubscribe", args=[user.id, _sign_user_id(user.id)])
    return f"{settings.PUBLIC_URL}{path}?language={user.language}"


@csrf_exempt  # The signature authorizes the request, and a mail client has no CSRF token.
@never_cache
@require_http_methods(["GET", "HEAD", "POST"])
def show_unsubscribe_page(request: HttpRequest, user_id: UUID, signature: str) -> HttpResponse:
    """Only a POST unsubscribes, because mail scanners fetch every link in an email."""
    activate_page_language(request)
    if not constant_time_compare(signature, _sign_user_id(user_id)):
        return render_page(request, "reports/unsubscribe.html", {"state": "invalid"}, status=404)
    subscribed_users = User.objects.filter(id=user_id, is_weekly_summary_enabled=True)
    if request.method == "POST":
        subscribed_users.update(is_weekly_summary_enabled=False)
    state = "subscribed" if subscribed_users.exists() else "unsubscribed"
    return render_page(request, "reports/unsubscribe.html", {"state": state})


def _sign_user_id(user_id: UUID) -> str:
    """Return hexadecimal digits, which the log formatter redacts like any link token."""
    return salted_hmac("weekly_summary_unsubscribe", user_id.hex, algorithm="sha256").hexdigest()
