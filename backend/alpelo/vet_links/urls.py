from django.urls import path

from alpelo.sync.viewsets import create_router
from alpelo.vet_links.pages import serve_shared_file, show_vet_page
from alpelo.vet_links.views import VetLinkViewSet

router = create_router()
router.register("vet-links", VetLinkViewSet, basename="vet-links")

urlpatterns = [
    *router.urls,
    path("vet/<str:token>", show_vet_page, name="vet-page"),
    path("vet/<str:token>/files/<uuid:key>", serve_shared_file),
]
