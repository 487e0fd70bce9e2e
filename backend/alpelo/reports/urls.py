from django.urls import path

from alpelo.reports.unsubscribe import show_unsubscribe_page
from alpelo.reports.views import ReportViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("reports", ReportViewSet, basename="reports")

urlpatterns = [
    *router.urls,
    path("unsubscribe/<uuid:user_id>/<str:signature>", show_unsubscribe_page, name="unsubscribe"),
]
