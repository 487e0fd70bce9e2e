from django.urls import path

from alpelo.expenses.views import ExpenseTotalsView, ExpenseViewSet
from alpelo.sync.viewsets import create_router

router = create_router()
router.register("expenses", ExpenseViewSet)

urlpatterns = [
    *router.urls,
    path("households/<uuid:pk>/expense-totals", ExpenseTotalsView.as_view()),
]
