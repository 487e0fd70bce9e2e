from alpelo.documents.views import DocumentViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("documents", DocumentViewSet)

urlpatterns = router.urls
