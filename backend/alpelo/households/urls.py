from alpelo.households.views import HouseholdViewSet, MembershipViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("households", HouseholdViewSet)
router.register("memberships", MembershipViewSet)

urlpatterns = router.urls
