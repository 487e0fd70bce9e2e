from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from django.db.models import Count, DateField, Q, Sum
from django.db.models.functions import TruncMonth

from alpelo.expenses.models import Expense, ExpenseCategory


def list_monthly_totals(*, household_id: UUID) -> list[dict[str, Any]]:
    """Return one `MonthlyTotalSerializer` row per pet and month with expenses, oldest first."""
    categories = ExpenseCategory.values
    amounts = {
        category: Sum("amount_cop", filter=Q(category=category), default=0)
        for category in categories
    }
    rows: Iterable[Mapping[str, Any]] = (
        Expense.objects.filter(household_id=household_id, deleted_at=None, pet__deleted_at=None)
        .values("pet_id", month=TruncMonth("on", output_field=DateField()))
        .annotate(expense_count=Count("*"), **amounts)
        .order_by("month", "pet_id")
    )
    return [
        {
            "pet_id": row["pet_id"],
            "month": row["month"],
            "expense_count": row["expense_count"],
            "amounts_cop": {category: row[category] for category in categories},
        }
        for row in rows
    ]
