from alpelo.expenses.models import Expense
from alpelo.expenses.serializers import ExpenseSerializer
from alpelo.pets.viewsets import PetRecordViewSet


class ExpenseViewSet(PetRecordViewSet[Expense]):
    queryset = Expense.objects.all()
    serializer_class = ExpenseSerializer
