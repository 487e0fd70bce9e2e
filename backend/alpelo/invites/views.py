from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from alpelo.accounts.authentication import get_user
from alpelo.core.validation import validate_body
from alpelo.households.access import get_membership, require_role, write_as_member
from alpelo.households.models import Membership, Role
from alpelo.households.serializers import MembershipSerializer
from alpelo.invites.models import Invite
from alpelo.invites.serializers import (
    CreatedInviteSerializer,
    InvitePreviewSerializer,
    InviteQuerySerializer,
    InviteSerializer,
    InviteTokenSerializer,
)
from alpelo.invites.services import accept_invite, cancel_invite, create_invite, preview_invite


class InviteViewSet(GenericViewSet[Invite]):
    queryset = Invite.objects.all()
    serializer_class = InviteSerializer
    lookup_value_converter = "uuid"

    @extend_schema(parameters=[InviteQuerySerializer])
    def list(self, request: Request) -> Response:
        """Lists a household's pending invites, newest first."""
        query = InviteQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        member = get_membership(
            user=get_user(request), household_id=query.validated_data["household_id"]
        )
        require_role(member=member, role=Role.OWNER)
        invites = Invite.objects.pending().filter(household=member.household)
        return Response(InviteSerializer(invites.order_by("-created_at"), many=True).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        require_role(member=self._get_member(pk), role=Role.OWNER)
        return Response(InviteSerializer(get_object_or_404(Invite, id=pk)).data)

    @extend_schema(responses={status.HTTP_201_CREATED: CreatedInviteSerializer})
    def create(self, request: Request) -> Response:
        user = get_user(request)
        fields = validate_body(InviteSerializer, request)
        member = get_membership(user=user, household_id=fields.pop("household_id"))
        with write_as_member(member=member, user=user) as write:
            require_role(member=member, role=Role.OWNER)
            invite, token = create_invite(write=write, inviter=user, **fields)
        body = CreatedInviteSerializer({"invite": invite, "token": token}).data
        return Response(body, status=status.HTTP_201_CREATED)

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Cancels the invite. 409 `invite_used` if someone has accepted it."""
        member = self._get_member(pk)
        with write_as_member(member=member, user=get_user(request)):
            require_role(member=member, role=Role.OWNER)
            cancel_invite(invite=get_object_or_404(Invite, id=pk))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=InviteTokenSerializer, responses=InvitePreviewSerializer)
    @action(detail=False, methods=["post"])
    def preview(self, request: Request) -> Response:
        """Describes an invite without consuming it, or answers as `/invites/accept` would."""
        token = validate_body(InviteTokenSerializer, request)["token"]
        invite = preview_invite(token=token, user=get_user(request))
        return Response(InvitePreviewSerializer(invite).data)

    @extend_schema(request=InviteTokenSerializer, responses=MembershipSerializer)
    @action(detail=False, methods=["post"])
    def accept(self, request: Request) -> Response:
        """Joins the invite's household.

        Refusals: 403 `plan_limit_reached`, 404 `invite_not_found`, 409 `already_member`, and 410
        `invite_expired`, `invite_used` or `invite_cancelled`.
        """
        token = validate_body(InviteTokenSerializer, request)["token"]
        membership = accept_invite(token=token, user=get_user(request))
        return Response(MembershipSerializer(membership).data)

    def _get_member(self, invite_id: UUID) -> Membership:
        household_id = Invite.objects.filter(id=invite_id).values("household_id")
        return get_membership(user=get_user(self.request), household_id=household_id)
