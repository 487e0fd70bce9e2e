"""The routes that all record types share: create, edit, delete and restore."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import serializers, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import GenericViewSet

from alpelo.accounts.authentication import get_user
from alpelo.households.access import get_membership, require_role, write_as_member
from alpelo.households.models import Membership, Role
from alpelo.sync.errors import build_id_conflict_error, build_record_deleted_error
from alpelo.sync.models import HouseholdRecord
from alpelo.sync.serializers import RecordSerializer, apply_changes
from alpelo.sync.writes import HouseholdWrite

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    UUID,
    OpenApiParameter.HEADER,
    description="A request with a key that was already applied only returns the current row.",
)

RecordT = TypeVar("RecordT", bound=HouseholdRecord)


def create_router() -> SimpleRouter:
    return SimpleRouter(trailing_slash=False, use_regex_path=False)


def parse_uuid(*, field: str, value: Any) -> UUID:
    try:
        parsed: UUID = serializers.UUIDField().run_validation(value)
    except serializers.ValidationError as error:
        raise serializers.ValidationError({field: error.detail}) from None
    return parsed


def is_replayed_request(*, write: HouseholdWrite, request: Request) -> bool:
    """Store the request's `Idempotency-Key`, if it has one, and tell whether it was used before."""
    header = request.headers.get("Idempotency-Key")
    if header is None:
        return False
    return not write.claim_idempotency_key(parse_uuid(field="Idempotency-Key", value=header))


class RecordSchema(AutoSchema):
    """Documents that DELETE answers with the tombstone, where the default is 204."""

    def get_response_serializers(self) -> Any:
        serializer = super().get_response_serializers()
        return {status.HTTP_200_OK: serializer} if self.method == "DELETE" else serializer


class LockedRecordViewSet(GenericViewSet[RecordT]):
    """Finds and locks the record in the URL. It has no routes; subclasses add theirs."""

    schema = RecordSchema()
    serializer_class: type[RecordSerializer[RecordT]]
    lookup_value_converter = "uuid"
    write_role: ClassVar[Role] = Role.RECORDER

    def get_member(self, parents: QuerySet[Any], parent_id: UUID) -> Membership:
        """Return the caller's membership in the household of a row of `parents`, or raise 404."""
        household_id = parents.filter(id=parent_id).values("household_id")
        return get_membership(user=get_user(self.request), household_id=household_id)

    @contextmanager
    def lock_record(self, pk: UUID) -> Iterator[tuple[HouseholdWrite, Membership, RecordT]]:
        """Lock the record's household and read the record. Call `authorize` before changing it."""
        member = self.get_member(self.get_queryset(), pk)
        with write_as_member(member=member, user=get_user(self.request)) as write:
            yield write, member, get_object_or_404(self.get_queryset(), id=pk)

    def authorize(self, member: Membership, record: RecordT) -> None:
        require_role(member=member, role=self.write_role)

    def validate_request(self, write: HouseholdWrite, record: RecordT) -> dict[str, Any]:
        serializer = self.get_serializer(
            record,
            data=self.request.data,
            partial=self.request.method == "PATCH",
            context={"household": write.household},
        )
        serializer.is_valid(raise_exception=True)
        changes: dict[str, Any] = serializer.validated_data
        return changes

    def build_response(self, record: RecordT, status_code: int = status.HTTP_200_OK) -> Response:
        serializer = self.serializer_class.get_shared_instance()
        return Response(serializer.to_representation(record), status=status_code)


class EditableRecordViewSet(LockedRecordViewSet[RecordT]):
    """PATCH and DELETE. A subclass overrides the `*_record` methods to call its services."""

    def save_record(self, write: HouseholdWrite, record: RecordT) -> None:
        """Store a created, edited or restored record."""
        write.save(record)

    def update_record(
        self, write: HouseholdWrite, record: RecordT, changes: dict[str, Any]
    ) -> None:
        apply_changes(record=record, changes=changes)
        self.save_record(write, record)

    def delete_record(self, write: HouseholdWrite, record: RecordT) -> None:
        write.delete(record)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER])
    def partial_update(self, request: Request, pk: UUID) -> Response:
        with self.lock_record(pk) as (write, member, record):
            if not is_replayed_request(write=write, request=request):
                self.authorize(member, record)
                if record.deleted_at is not None:
                    raise build_record_deleted_error()
                self.update_record(write, record, self.validate_request(write, record))
        return self.build_response(record)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER])
    def destroy(self, request: Request, pk: UUID) -> Response:
        with self.lock_record(pk) as (write, member, record):
            if not is_replayed_request(write=write, request=request):
                self.authorize(member, record)
                if record.deleted_at is None:
                    self.delete_record(write, record)
        return self.build_response(record)


class RecordViewSet(EditableRecordViewSet[RecordT]):
    """All four routes, for a record whose POST names its household."""

    parent_field: ClassVar[str] = "household_id"

    def get_parent_member(self, parent_id: UUID) -> Membership:
        return get_membership(user=get_user(self.request), household_id=parent_id)

    def enforce_limits(self, write: HouseholdWrite, record: RecordT) -> None:
        """Raise if the plan has no room for `record`, which is being created or restored."""

    def create_record(self, write: HouseholdWrite, record: RecordT) -> None:
        self.save_record(write, record)

    def restore_record(self, write: HouseholdWrite, record: RecordT) -> None:
        record.deleted_at = None
        self.save_record(write, record)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER])
    def create(self, request: Request) -> Response:
        body = request.data if isinstance(request.data, dict) else {}
        parent_id = parse_uuid(field=self.parent_field, value=body.get(self.parent_field))
        member = self.get_parent_member(parent_id)
        record_id = parse_uuid(field="id", value=body.get("id"))
        with write_as_member(member=member, user=get_user(request)) as write:
            is_replay = is_replayed_request(write=write, request=request)
            record = self.get_queryset().filter(id=record_id).first()
            if record is None and is_replay:
                raise build_record_deleted_error()
            if record is None:
                record = self._insert_record(write, member, record_id, parent_id)
            elif getattr(record, self.parent_field) != parent_id:
                raise build_id_conflict_error()
        return self.build_response(record, status.HTTP_201_CREATED)

    @extend_schema(parameters=[IDEMPOTENCY_KEY_PARAMETER], request=None)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, pk: UUID) -> Response:
        with self.lock_record(pk) as (write, member, record):
            if not is_replayed_request(write=write, request=request):
                self.authorize(member, record)
                if record.deleted_at is not None:
                    self.enforce_limits(write, record)
                    self.restore_record(write, record)
        return self.build_response(record)

    def _insert_record(
        self, write: HouseholdWrite, member: Membership, record_id: UUID, parent_id: UUID
    ) -> RecordT:
        record = self.get_queryset().model(id=record_id, household=write.household)
        setattr(record, self.parent_field, parent_id)
        self.authorize(member, record)
        apply_changes(record=record, changes=self.validate_request(write, record))
        self.enforce_limits(write, record)
        self.create_record(write, record)
        return record
