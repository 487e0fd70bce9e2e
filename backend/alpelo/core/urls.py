from django.urls import path

from alpelo.core.pages import serve_font
from alpelo.core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("fonts/prompt-<int:weight>.ttf", serve_font, name="font"),
]
