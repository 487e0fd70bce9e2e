from alpelo.sync.viewsets import create_router
from alpelo.vaccines.views import VaccineViewSet

router = create_router()
router.register("vaccines", VaccineViewSet)

urlpatterns = router.urls
