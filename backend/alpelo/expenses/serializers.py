from typing import Any

from rest_framework import serializers

from alpelo.expenses.models import Expense, ExpenseCategory
from alpelo.sync.serializers import PET_RECORD_FIELDS, PetRecordSerializer


class ExpenseSerializer(PetRecordSerializer[Expense]):
    past_date_field = "on"

    class Meta:
        model = Expense
        fields = (*PET_RECORD_FIELDS, "on", "amount_cop", "category", "note")


class CategoryAmountsSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {category: serializers.IntegerField() for category in ExpenseCategory.values}


class MonthlyTotalSerializer(serializers.Serializer[Any]):
    pet_id = serializers.UUIDField()
    month = serializers.DateField(help_text="The first day of the month.")
    expense_count = serializers.IntegerField()
    amounts_cop = CategoryAmountsSerializer()
