from alpelo.pets.views import PetViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("pets", PetViewSet)

urlpatterns = router.urls
