from alpelo.expenses.models import Expense
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer


class ExpenseSerializer(PetRecordSerializer[Expense]):
    past_date_field = "on"

    class Meta:
        model = Expense
        fields = (*PET_RECORD_FIELDS, "on", "amount_cop", "category", "note")
