from io import BytesIO
from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.utils.translation import get_language
from django.utils.translation import gettext as _
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from alpelo.accounts.authentication import get_user
from alpelo.core.errors import ApiError
from alpelo.core.validation import validate_body
from alpelo.households.access import get_membership
from alpelo.pets.models import Pet
from alpelo.reports.models import Report, ReportStatus
from alpelo.reports.serializers import ReportSerializer
from alpelo.reports.services import create_report


class ReportViewSet(GenericViewSet[Report]):
    queryset = Report.objects.all()
    serializer_class = ReportSerializer
    lookup_value_converter = "uuid"

    @extend_schema(responses={status.HTTP_202_ACCEPTED: ReportSerializer})
    def create(self, request: Request) -> Response:
        """Starts a PDF in the language of Accept-Language. Any role can, if the plan has it."""
        user = get_user(request)
        fields = validate_body(ReportSerializer, request)
        pet = get_object_or_404(Pet, id=fields.pop("pet_id"), deleted_at=None)
        pet.household = get_membership(user=user, household_id=pet.household_id).household
        language = get_language() or user.language
        report = create_report(user=user, pet=pet, language=language, **fields)
        return Response(ReportSerializer(report).data, status=status.HTTP_202_ACCEPTED)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        """Poll until `status` is `ready` or `failed`. 404 after `expires_at`."""
        return Response(ReportSerializer(self._get_own_report(pk)).data)

    @extend_schema(responses={(status.HTTP_200_OK, "application/pdf"): OpenApiTypes.BINARY})
    @action(detail=True, url_path="pdf")
    def download(self, request: Request, pk: UUID) -> FileResponse:
        """409 `report_not_ready` unless `status` is `ready`."""
        report = self._get_own_report(pk)
        if report.status != ReportStatus.READY:
            raise ApiError(status=409, code="report_not_ready", message=_("The PDF is not ready."))
        return FileResponse(
            BytesIO(report.content),
            filename=f"{report.id}.pdf",
            headers={"Cache-Control": "private, no-store"},
        )

    def _get_own_report(self, report_id: UUID) -> Report:
        """Raise 404 unless the caller requested the report and can still read its pet."""
        user = get_user(self.request)
        report = get_object_or_404(
            Report.objects.select_related("pet").defer("content"),
            id=report_id,
            requested_by=user,
            expires_at__gt=timezone.now(),
            pet__deleted_at=None,
        )
        get_membership(user=user, household_id=report.pet.household_id)
        return report
