from alpelo.stamps.views import StampViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("stamps", StampViewSet)

urlpatterns = router.urls
