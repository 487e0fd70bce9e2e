from alpelo.dewormings.views import DewormingViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("dewormings", DewormingViewSet)

urlpatterns = router.urls
