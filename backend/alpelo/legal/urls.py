from django.urls import path

from alpelo.legal.views import show_legal_page

urlpatterns = [
    path("legal/privacy", show_legal_page, {"page_name": "privacy"}),
    path("legal/terms", show_legal_page, {"page_name": "terms"}),
    path("legal/delete-account", show_legal_page, {"page_name": "delete_account"}),
]
