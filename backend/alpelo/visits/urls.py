from alpelo.sync.viewsets import create_router
from alpelo.visits.views import VisitViewSet

router = create_router()
router.register("visits", VisitViewSet)

urlpatterns = router.urls
