from alpelo.sync.viewsets import create_router
from alpelo.weights.views import WeightViewSet

router = create_router()
router.register("weights", WeightViewSet)

urlpatterns = router.urls
