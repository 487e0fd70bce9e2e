from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.viewsets import GenericViewSet

from alpelo.accounts.authentication import get_user
from alpelo.core.errors import ApiError
from alpelo.core.validation import validate_body
from alpelo.households.access import get_membership, require_role, write_as_member
from alpelo.households.models import Household, Membership, Role
from alpelo.households.ownership import delete_household, transfer_household
from alpelo.households.serializers import (
    HouseholdSerializer,
    MembershipSerializer,
    TransferSerializer,
)
from alpelo.households.services import create_household, protect_primary_owner
from alpelo.sync.serializers import apply_changes
from alpelo.sync.viewsets import (
    IDEMPOTENCY_KEY_PARAMETER,
    EditableRecordViewSet,
    is_replayed_request,
    parse_uuid,
)
from alpelo.sync.writes import HouseholdWrite


class HouseholdViewSet(GenericViewSet[Household]):
    queryset = Household.objects.all()
    serializer_class = HouseholdSerializer
    lookup_value_converter = "uuid"

    def create(self, request: Request) -> Response:
        serializer = HouseholdSerializer(Household(), data=request.data)
        serializer.is_valid(raise_exception=True)
        household = create_household(
            user=get_user(request),
            household_id=parse_uuid(field="id", value=serializer.initial_data["id"]),
            fields=serializer.validated_data,
        )
        return Response(HouseholdSerializer(household).data, status=status.HTTP_201_CREATED)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER])
    def partial_update(self, request: Request, pk: UUID) -> Response:
        user = get_user(request)
        member = get_membership(user=user, household_id=pk)
        with write_as_member(member=member, user=user) as write:
            if not is_replayed_request(write=write, request=request):
                require_role(member=member, role=Role.OWNER)
                serializer = HouseholdSerializer(write.household, data=request.data, partial=True)
                serializer.is_valid(raise_exception=True)
                apply_changes(record=write.household, changes=serializer.validated_data)
                write.save(write.household)
        return Response(HouseholdSerializer(write.household).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        """Deletes the household with its rows and files, for good. Only for its `owner_id`."""
        user = get_user(request)
        delete_household(member=get_membership(user=user, household_id=pk), user=user)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=TransferSerializer)
    @action(detail=True, methods=["post"])
    def transfer(self, request: Request, pk: UUID) -> Response:
        """Makes another member the household's `owner_id`. Only for the current one."""
        user = get_user(request)
        household = transfer_household(
            member=get_membership(user=user, household_id=pk),
            user=user,
            membership_id=validate_body(TransferSerializer, request)["membership_id"],
        )
        return Response(HouseholdSerializer(household).data)


class MembershipViewSet(EditableRecordViewSet[Membership]):
    queryset = Membership.objects.all()
    serializer_class = MembershipSerializer
    write_role = Role.OWNER

    def authorize(self, member: Membership, record: Membership) -> None:
        is_leaving = self.action == "destroy" and record.id == member.id
        if not is_leaving:
            super().authorize(member, record)

    def update_record(
        self, write: HouseholdWrite, record: Membership, changes: dict[str, Any]
    ) -> None:
        if changes.get("role", Role.OWNER) != Role.OWNER or changes.get("ends_at") is not None:
            protect_primary_owner(household=write.household, membership=record)
        is_own_membership = record.user_id == get_user(self.request).id
        if is_own_membership and changes.get("ends_at", record.ends_at) != record.ends_at:
            message = _("Only another owner can change the date on which your access ends.")
            raise ApiError(status=403, code="role_forbidden", message=message)
        super().update_record(write, record, changes)

    def delete_record(self, write: HouseholdWrite, record: Membership) -> None:
        protect_primary_owner(household=write.household, membership=record)
        write.delete(record)
