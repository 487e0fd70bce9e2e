from alpelo.expenses.models import Expense, ExpenseCategory
from dev.demo_data.context import DemoContext


def seed_expenses(demo: DemoContext) -> None:
    food_purchases = [
        (pet, -6 - 30 * month_index, amount_cop, ExpenseCategory.FOOD, "Concentrado")
        for pet, amount_cop in ((demo.dog, 142_000), (demo.cat, 68_500))
        for month_index in range(6)
    ]
    for pet, day_offset, amount_cop, category, note in (
        *food_purchases,
        (demo.dog, -190, 320_000, ExpenseCategory.VET, "Urgencias y exámenes"),
        (demo.dog, -52, 55_000, ExpenseCategory.GROOMING, "Baño y corte de uñas"),
        (demo.dog, -2, 85_000, ExpenseCategory.VET, "Consulta"),
        (demo.dog, -2, 38_900, ExpenseCategory.MEDICINE, "Amoxicilina"),
        (demo.cat, -75, 119_900, ExpenseCategory.ACCESSORIES, "Rascador"),
        (demo.cat, -1, 42_000, ExpenseCategory.MEDICINE, "Gotas óticas"),
        (demo.rabbit, -14, 32_000, ExpenseCategory.FOOD, "Heno"),
    ):
        date = demo.get_date(day_offset)
        demo.add_record(Expense, pet, on=date, amount_cop=amount_cop, category=category, note=note)
