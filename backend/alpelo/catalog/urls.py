from django.urls import path

from alpelo.catalog.views import CatalogView

urlpatterns = [path("catalog", CatalogView.as_view())]
