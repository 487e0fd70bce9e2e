"""Each function creates the rows that a route needs, and returns a valid request for it."""

import uuid
from dataclasses import dataclass, field
from datetime import timedelta
from typing import Any

from django.utils import timezone

from alpelo.reports.models import Report, ReportStatus
from alpelo.stamps.models import Stamp
from alpelo.treatments.models import Dose
from tests.accounts.factories import create_client
from tests.api.scenario import Caller, Scenario
from tests.billing.client import add_purchase
from tests.factories import create_membership, create_record, create_stored_file
from tests.files.samples import build_image, build_pdf
from tests.invites.factories import create_invite_with_token
from tests.sync.record_cases import RecordCase
from tests.vet_links.factories import create_link


@dataclass(frozen=True)
class RouteRequest:
    path_id: object = None
    """The value of the path's one parameter."""
    query: dict[str, Any] = field(default_factory=dict)
    body: dict[str, Any] = field(default_factory=dict)
    """Sent as a multipart form when it has a `file`."""


def build_record_creation(case: RecordCase, scenario: Scenario) -> RouteRequest:
    return RouteRequest(body=case.build_body(scenario.pet))


def build_record_deletion(case: RecordCase, scenario: Scenario) -> RouteRequest:
    client = create_client(scenario.household.owner)
    return RouteRequest(client.post(case.path, case.build_body(scenario.pet)).json()["id"])


def build_record_edit(case: RecordCase, scenario: Scenario) -> RouteRequest:
    return RouteRequest(build_record_deletion(case, scenario).path_id, body=case.edit)


def build_record_restoration(case: RecordCase, scenario: Scenario) -> RouteRequest:
    request = build_record_deletion(case, scenario)
    create_client(scenario.household.owner).delete(f"{case.path}/{request.path_id}")
    return request


def build_household_query(scenario: Scenario) -> RouteRequest:
    return RouteRequest(query={"household_id": str(scenario.household.id)})


def build_household_request(scenario: Scenario) -> RouteRequest:
    return RouteRequest(scenario.household.id)


def build_pet_request(scenario: Scenario) -> RouteRequest:
    return RouteRequest(scenario.pet.id)


def build_household_creation(scenario: Scenario) -> RouteRequest:
    return RouteRequest(body={"id": str(uuid.uuid4()), "name": "Finca"})


def build_household_edit(scenario: Scenario) -> RouteRequest:
    return RouteRequest(scenario.household.id, body={"name": "Finca"})


def build_transfer(scenario: Scenario) -> RouteRequest:
    membership = create_membership(scenario.household)
    return RouteRequest(scenario.household.id, body={"membership_id": str(membership.id)})


def build_purchase(scenario: Scenario) -> RouteRequest:
    expires_at = timezone.now() + timedelta(days=30)
    purchase = add_purchase(scenario.stores, "apple", scenario.household, expires_at=expires_at)
    return RouteRequest(scenario.household.id, body={"store": "apple", "receipt": purchase.receipt})


def build_pet_selection(scenario: Scenario) -> RouteRequest:
    return RouteRequest(scenario.household.id, body={"pet_ids": [str(scenario.pet.id)]})


def build_role_change(scenario: Scenario) -> RouteRequest:
    return RouteRequest(create_membership(scenario.household).id, body={"role": "owner"})


def build_member_removal(scenario: Scenario) -> RouteRequest:
    return RouteRequest(create_membership(scenario.household).id)


def build_invite_creation(scenario: Scenario) -> RouteRequest:
    return RouteRequest(body={"household_id": str(scenario.household.id), "role": "viewer"})


def build_invite_request(scenario: Scenario) -> RouteRequest:
    invite, _ = create_invite_with_token(scenario.household)
    return RouteRequest(invite.id)


def build_invite_token_request(scenario: Scenario) -> RouteRequest:
    _, token = create_invite_with_token(scenario.household)
    return RouteRequest(body={"token": token})


def build_upload(scenario: Scenario) -> RouteRequest:
    ids = {"household_id": str(scenario.household.id), "key": str(uuid.uuid4())}
    return RouteRequest(body={**ids, "file": build_image("JPEG")})


def build_download(scenario: Scenario) -> RouteRequest:
    return RouteRequest(create_stored_file(scenario.household).key)


def build_give(scenario: Scenario) -> RouteRequest:
    return RouteRequest(create_record(Dose, scenario.pet).id)


def build_skip(scenario: Scenario) -> RouteRequest:
    return RouteRequest(create_record(Dose, scenario.pet).id, body={"reason": "Vomitó"})


def build_undo_for_other_giver(scenario: Scenario) -> RouteRequest:
    path = f"/doses/{create_record(Dose, scenario.pet).id}/give"
    dose = create_client(create_membership(scenario.household).user).post(path).json()
    return RouteRequest(dose["id"], body={"given_at": dose["given_at"]})


def build_milestone_claim(scenario: Scenario) -> RouteRequest:
    ids = {"id": str(uuid.uuid4()), "pet_id": str(scenario.pet.id)}
    return RouteRequest(body={**ids, "code": "first_walk"})


def build_milestone_edit(scenario: Scenario) -> RouteRequest:
    stamp = create_record(Stamp, scenario.pet, code="first_walk", source="claimed")
    return RouteRequest(stamp.id, body={"awarded_at": "2025-03-01T17:00:00Z"})


def build_vet_link_creation(scenario: Scenario) -> RouteRequest:
    return RouteRequest(body={"pet_id": str(scenario.pet.id), "scope": "card", "days": 7})


def build_vet_link_revocation(scenario: Scenario) -> RouteRequest:
    link, _ = create_link(scenario.pet)
    return RouteRequest(link.id)


def build_report_creation(scenario: Scenario) -> RouteRequest:
    return RouteRequest(body={"pet_id": str(scenario.pet.id), "kind": "record"})


def build_request_for_viewer_report(scenario: Scenario) -> RouteRequest:
    report = Report.objects.create(
        pet=scenario.pet,
        requested_by=scenario.users[Caller.VIEWER],
        kind="record",
        language="es",
        status=ReportStatus.READY,
        content=build_pdf(),
        expires_at=timezone.now() + timedelta(hours=1),
    )
    return RouteRequest(report.id)
