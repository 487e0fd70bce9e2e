from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from alpelo.core.validation import validate_body
from alpelo.households.models import Membership
from alpelo.pets.services import require_writable_pet
from alpelo.pets.viewsets import PetRecordViewSet
from alpelo.sync.viewsets import IDEMPOTENCY_KEY_PARAMETER, LockedRecordViewSet, is_replayed_request
from alpelo.sync.writes import HouseholdWrite
from alpelo.treatments import services
from alpelo.treatments.doses import give_dose, skip_dose, undo_dose
from alpelo.treatments.errors import build_already_given_error, build_changed_error
from alpelo.treatments.models import Dose, Treatment
from alpelo.treatments.serializers import (
    DoseSerializer,
    GiveDoseSerializer,
    SkipDoseSerializer,
    TreatmentSerializer,
    UndoDoseSerializer,
)


class TreatmentViewSet(PetRecordViewSet[Treatment]):
    queryset = Treatment.objects.all()
    serializer_class = TreatmentSerializer
    generation_options: dict[str, Any]

    def validate_request(self, write: HouseholdWrite, record: Treatment) -> dict[str, Any]:
        """Set aside the request fields that steer dose generation and are not columns."""
        changes = super().validate_request(write, record)
        self.generation_options = {
            "saved_at": services.clamp_phone_time(changes.pop("saved_at", None)),
            "given_due_ats": changes.pop("given_due_ats", []),
            "skipped_due_ats": changes.pop("skipped_due_ats", []),
        }
        return changes

    def create_record(self, write: HouseholdWrite, record: Treatment) -> None:
        services.create_treatment(write=write, treatment=record, **self.generation_options)

    def update_record(
        self, write: HouseholdWrite, record: Treatment, changes: dict[str, Any]
    ) -> None:
        saved_at = self.generation_options["saved_at"]
        services.update_treatment(write=write, treatment=record, changes=changes, saved_at=saved_at)

    def delete_record(self, write: HouseholdWrite, record: Treatment) -> None:
        services.delete_treatment(write=write, treatment=record)


class DoseViewSet(LockedRecordViewSet[Dose]):
    queryset = Dose.objects.select_related("treatment", "pet")
    serializer_class = DoseSerializer

    def authorize(self, member: Membership, record: Dose) -> None:
        super().authorize(member, record)
        require_writable_pet(pet=record.pet)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER], request=GiveDoseSerializer)
    @action(detail=True, methods=["post"])
    def give(self, request: Request, pk: UUID) -> Response:
        """Record the dose as given. A 200 always means that the caller is its giver."""
        with self.lock_record(pk) as (write, member, dose):
            if not is_replayed_request(write=write, request=request):
                self.authorize(member, dose)
                body = validate_body(GiveDoseSerializer, request)
                give_dose(write=write, dose=dose, **body)
            elif dose.given_at is None:
                raise build_changed_error()
            elif dose.given_by_id != member.user_id:
                raise build_already_given_error(dose)
        return self.build_response(dose)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER], request=SkipDoseSerializer)
    @action(detail=True, methods=["post"])
    def skip(self, request: Request, pk: UUID) -> Response:
        with self.lock_record(pk) as (write, member, dose):
            if not is_replayed_request(write=write, request=request):
                self.authorize(member, dose)
                skip_dose(write=write, dose=dose, **validate_body(SkipDoseSerializer, request))
        return self.build_response(dose)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER], request=UndoDoseSerializer)
    @action(detail=True, methods=["post"])
    def undo(self, request: Request, pk: UUID) -> Response:
        with self.lock_record(pk) as (write, member, dose):
            if not is_replayed_request(write=write, request=request):
                self.authorize(member, dose)
                body = validate_body(UndoDoseSerializer, request)
                undo_dose(write=write, member=member, dose=dose, **body)
        return self.build_response(dose)
