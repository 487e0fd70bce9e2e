from django.db import models

from alpelo.sync.models import NAME_MAX_LENGTH, PetRecord


class FeedingSlot(PetRecord):
    record_type = "feeding_slots"

    time = models.TimeField()
    food = models.CharField(max_length=NAME_MAX_LENGTH)
    amount = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
