from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from alpelo.sync.models import PetRecord

WEIGHT_LIMIT_KG = 1500


class Weight(PetRecord):
    record_type = "weights"

    on = models.DateField()
    kg = models.DecimalField(max_digits=8, decimal_places=4)
    bcs = models.PositiveSmallIntegerField(
        null=True, blank=True, validators=[MinValueValidator(1), MaxValueValidator(9)]
    )

    class Meta(PetRecord.Meta):
        constraints = (
            models.CheckConstraint(
                condition=models.Q(kg__gt=0, kg__lt=WEIGHT_LIMIT_KG), name="weight_kg_in_range"
            ),
            models.CheckConstraint(
                condition=models.Q(bcs__range=(1, 9)), name="weight_bcs_in_range"
            ),
        )
