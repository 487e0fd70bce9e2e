from alpelo.expenses.views import ExpenseViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("expenses", ExpenseViewSet)

urlpatterns = router.urls
