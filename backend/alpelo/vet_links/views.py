from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from alpelo.accounts.authentication import get_user
from alpelo.core.validation import validate_body
from alpelo.households.access import get_membership, require_role, write_as_member
from alpelo.households.models import Role
from alpelo.pets.models import Pet
from alpelo.vet_links.models import VetLink
from alpelo.vet_links.serializers import (
    CreatedVetLinkSerializer,
    VetLinkQuerySerializer,
    VetLinkSerializer,
)
from alpelo.vet_links.services import create_vet_link


class VetLinkViewSet(GenericViewSet[VetLink]):
    queryset = VetLink.objects.all()
    serializer_class = VetLinkSerializer
    lookup_value_converter = "uuid"

    @extend_schema(parameters=[VetLinkQuerySerializer])
    def list(self, request: Request) -> Response:
        """Lists a household's unexpired, unrevoked links, newest first."""
        query = VetLinkQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        member = get_membership(
            user=get_user(request), household_id=query.validated_data["household_id"]
        )
        require_role(member=member, role=Role.OWNER)
        links = VetLink.objects.active().filter(pet__household=member.household)
        return Response(VetLinkSerializer(links.order_by("-created_at"), many=True).data)

    @extend_schema(responses={status.HTTP_201_CREATED: CreatedVetLinkSerializer})
    def create(self, request: Request) -> Response:
        """403 `plan_limit_reached` for a scope, `days` or link count beyond the plan."""
        user = get_user(request)
        fields = validate_body(VetLinkSerializer, request)
        pets = Pet.objects.filter(id=fields.pop("pet_id"), deleted_at__isnull=True)
        member = get_membership(user=user, household_id=pets.values("household_id"))
        with write_as_member(member=member, user=user) as write:
            require_role(member=member, role=Role.OWNER)
            pet = get_object_or_404(pets)
            link, token = create_vet_link(write=write, creator=user, pet=pet, **fields)
        body = CreatedVetLinkSerializer({"link": link, "token": token}).data
        return Response(body, status=status.HTTP_201_CREATED)

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Revokes the link. Repeating the request changes nothing."""
        links = VetLink.objects.filter(id=pk)
        member = get_membership(
            user=get_user(request), household_id=links.values("pet__household_id")
        )
        require_role(member=member, role=Role.OWNER)
        links.revoke()
        return Response(status=status.HTTP_204_NO_CONTENT)
