from uuid import UUID

from django.http import HttpResponse
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_user
from alpelo.catalog.limits import require_feature
from alpelo.catalog.plans import Feature
from alpelo.expenses.models import Expense
from alpelo.expenses.serializers import ExpenseSerializer, MonthlyTotalSerializer
from alpelo.expenses.totals import list_monthly_totals
from alpelo.households.access import get_readable_household
from alpelo.pets.models import Pet
from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.sync.summaries import build_summary_response


class ExpenseViewSet(PetRecordViewSet[Expense]):
    queryset = Expense.objects.all()
    serializer_class = ExpenseSerializer


class ExpenseTotalsView(APIView):
    @extend_schema(responses={200: MonthlyTotalSerializer(many=True), 304: None})
    def get(self, request: Request, pk: UUID) -> HttpResponse:
        """Returns the totals by pet, month and category. Any role can, if the plan has them."""
        household = get_readable_household(user=get_user(request), household_id=pk)
        require_feature(plan=household.plan, feature=Feature.EXPENSE_TOTALS)
        return build_summary_response(
            request=request,
            household=household,
            source_models=(Pet, Expense),
            build_body=lambda: list_monthly_totals(household_id=pk),
        )
