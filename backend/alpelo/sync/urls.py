from django.urls import path

from alpelo.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
