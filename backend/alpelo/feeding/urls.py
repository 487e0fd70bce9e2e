from alpelo.feeding.views import FeedingSlotViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("feeding-slots", FeedingSlotViewSet)

urlpatterns = router.urls
