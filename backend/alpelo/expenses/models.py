from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from alpelo.sync.models import NOTE_MAX_LENGTH, PetRecord

MAX_AMOUNT_COP = 2_000_000_000


class ExpenseCategory(models.TextChoices):
    FOOD = "food"
    VET = "vet"
    MEDICINE = "medicine"
    GROOMING = "grooming"
    ACCESSORIES = "accessories"
    OTHER = "other"


class Expense(PetRecord):
    record_type = "expenses"

    on = models.DateField()
    amount_cop = models.PositiveIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_AMOUNT_COP)]
    )
    category = models.CharField(max_length=16, choices=ExpenseCategory.choices)
    note = models.TextField(max_length=NOTE_MAX_LENGTH, blank=True)
