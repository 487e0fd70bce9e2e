from alpelo.clinics.views import ClinicViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("clinics", ClinicViewSet)

urlpatterns = router.urls
