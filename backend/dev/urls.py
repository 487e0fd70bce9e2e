from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.identity_provider import IdentityTokenView, answer_apple_request, serve_key_set
from dev.store import StorePurchaseView, serve_subscription_status

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/apple/token", answer_apple_request),
    path("dev/apple/revoke", answer_apple_request),
    path("dev/identity-keys", serve_key_set),
    path("dev/identity-token", IdentityTokenView.as_view()),
    path("dev/store/purchases", StorePurchaseView.as_view()),
    path("dev/store/inApps/v1/subscriptions/<str:transaction_id>", serve_subscription_status),
]
