from django.db import models

from alpelo.sync.models import NAME_MAX_LENGTH, NOTE_MAX_LENGTH, PetRecord


class Visit(PetRecord):
    record_type = "visits"

    on = models.DateField()
    clinic = models.ForeignKey("clinics.Clinic", models.SET_NULL, null=True, blank=True)
    # Phones drop a deleted clinic and the purge clears `clinic`, so the visit keeps its name.
    deleted_clinic_name = models.CharField(max_length=NAME_MAX_LENGTH, blank=True)
    reason = models.CharField(max_length=NAME_MAX_LENGTH)
    notes = models.TextField(max_length=NOTE_MAX_LENGTH, blank=True)
    next_on = models.DateField(null=True, blank=True)
    is_dismissed = models.BooleanField(default=False)
    is_checkup_completed = models.BooleanField(default=False)

    class Meta(PetRecord.Meta):
        constraints = (
            models.CheckConstraint(
                condition=models.Q(next_on__gt=models.F("on")), name="visit_next_is_later"
            ),
        )

    @property
    def clinic_name(self) -> str:
        return self.clinic.name if self.clinic else self.deleted_clinic_name
