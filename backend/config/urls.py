from django.conf import settings
from django.urls import include, path

urlpatterns = [path("", include(f"{app}.urls")) for app in settings.PROJECT_APPS]

handler400 = "alpelo.core.views.handle_bad_request"
handler404 = "alpelo.core.views.handle_not_found"
handler500 = "alpelo.core.views.handle_server_error"
