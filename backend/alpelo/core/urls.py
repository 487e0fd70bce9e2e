from django.urls import path

from alpelo.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
