from uuid import UUID

from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from alpelo.accounts.authentication import get_user
from alpelo.files.models import ContentType, StoredFile
from alpelo.files.responses import build_file_response
from alpelo.files.serializers import FileUploadSerializer, StoredFileSerializer
from alpelo.files.services import refuse_oversized_upload, store_file
from alpelo.households.access import get_membership, require_role
from alpelo.households.models import Role

MULTIPART_OVERHEAD_BYTES = 64 * 1024


class FileUploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(request=FileUploadSerializer, responses={201: StoredFileSerializer})
    def post(self, request: Request) -> Response:
        # Checked before `request.data` reads the body.
        content_length = int(request.headers.get("Content-Length") or 0)
        refuse_oversized_upload(byte_count=content_length - MULTIPART_OVERHEAD_BYTES)
        serializer = FileUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        user = get_user(request)
        member = get_membership(user=user, household_id=fields["household_id"])
        require_role(member=member, role=Role.RECORDER)
        stored_file = store_file(
            household=member.household, user=user, key=fields["key"], upload=fields["file"]
        )
        return Response(StoredFileSerializer(stored_file).data, status=status.HTTP_201_CREATED)


class FileDownloadView(APIView):
    @extend_schema(
        responses={(200, content_type): OpenApiTypes.BINARY for content_type in ContentType.values}
    )
    def get(self, request: Request, key: UUID) -> FileResponse:
        stored_file = get_object_or_404(StoredFile, key=key)
        get_membership(user=get_user(request), household_id=stored_file.household_id)
        return build_file_response(stored_file=stored_file)
