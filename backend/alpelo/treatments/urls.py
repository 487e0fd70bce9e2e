from alpelo.sync.viewsets import create_router
from alpelo.treatments.views import DoseViewSet, TreatmentViewSet

router = create_router()
router.register("treatments", TreatmentViewSet)
router.register("doses", DoseViewSet)

urlpatterns = router.urls
