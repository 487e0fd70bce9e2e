import html
import logging
import re
from datetime import timedelta

import pytest
from django.utils import timezone
from time_machine import TimeMachineFixture

from alpelo.core.link_tokens import LinkTokenRedactingFormatter
from alpelo.documents.models import Document
from alpelo.households.models import Role
from alpelo.pets.models import Pet
from alpelo.vaccines.models import Vaccine
from alpelo.vet_links.models import VetLink
from tests.factories import (
    create_membership,
    create_pet,
    create_record,
    create_stored_file,
    save_record,
)
from tests.reports.text import ParsedHtml
from tests.vet_links.factories import create_browser, create_link, fetch_vet_page

CHAT_USER_AGENTS = [
    "WhatsApp/2.24.6.77 A",
    "TelegramBot (like TwitterBot)",
    "Mozilla/5.0 (Macintosh) Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0",
]


def test_expired_revoked_and_unknown_links_get_the_same_page(
    pet: Pet, time_machine: TimeMachineFixture
) -> None:
    _, expired_path = create_link(pet, days=1)
    revoked_link, revoked_path = create_link(pet)
    VetLink.objects.filter(id=revoked_link.id).revoke()
    time_machine.shift(timedelta(days=1))

    responses = [create_browser().get(path) for path in (expired_path, revoked_path, "/vet/0a1b")]

    assert {(item.status_code, item.text) for item in responses} == {(404, responses[0].text)}
    assert "This link is no longer available" in responses[0].text


def test_the_page_is_private(pet: Pet) -> None:
    _, path = create_link(pet)

    response = create_browser().get(path)

    assert "no-store" in response["Cache-Control"]
    assert "noindex" in response["X-Robots-Tag"]
    assert response["Referrer-Policy"] == "no-referrer"
    assert response["Content-Security-Policy"].startswith("default-src 'none'")
    assert not response.cookies


def test_the_page_has_no_script_and_names_no_other_host(pet: Pet) -> None:
    save_record(pet, photo=create_stored_file(pet.household))
    create_record(Document, pet)

    page = ParsedHtml(fetch_vet_page(pet))

    assert "script" not in page.tags
    assert [url for url in page.urls if not url.startswith(("/", "#", "?", "data:"))] == []


def test_the_metadata_says_nothing_about_the_pet(pet: Pet) -> None:
    save_record(pet, allergies=["Ivermectina"])

    head = fetch_vet_page(pet).partition("</head>")[0]

    assert "og:description" in head
    assert "Toby" not in head
    assert "Ivermectina" not in head


@pytest.mark.parametrize("user_agent", CHAT_USER_AGENTS)
def test_a_chat_preview_gets_no_record(pet: Pet, user_agent: str) -> None:
    _, path = create_link(pet)

    response = create_browser().get(path, headers={"User-Agent": user_agent})

    assert response.status_code == 200
    assert "Toby" not in response.text


def test_a_chat_preview_does_not_count_as_opened(pet: Pet) -> None:
    _, path = create_link(pet)

    create_browser().get(path, headers={"User-Agent": CHAT_USER_AGENTS[0]})

    assert VetLink.objects.get().last_opened_at is None


def test_opening_the_page_is_recorded(pet: Pet) -> None:
    _, path = create_link(pet)

    create_browser().get(path)

    assert VetLink.objects.get().last_opened_at == timezone.now()


def test_the_owners_preview_does_not_count_as_opened(pet: Pet) -> None:
    _, path = create_link(pet)

    response = create_browser().get(path, {"preview": "1"})

    assert "Toby" in response.text
    assert VetLink.objects.get().last_opened_at is None


@pytest.mark.parametrize("language", ["es", "en"])
@pytest.mark.parametrize(("query", "is_opened"), [({"preview": "1"}, False), ({}, True)])
def test_switching_language_counts_as_opened_except_in_the_owners_preview(
    pet: Pet, language: str, query: dict[str, str], is_opened: bool
) -> None:
    _, path = create_link(pet)
    page = create_browser().get(path, {**query, "language": language}).text
    [switch_query] = re.findall(r'href="(\?language=[^"]+)"', page)
    VetLink.objects.update(last_opened_at=None)

    create_browser().get(path + html.unescape(switch_query))

    assert (VetLink.objects.get().last_opened_at is not None) is is_opened


def test_opening_a_document_does_not_count_as_opened(pet: Pet) -> None:
    document = create_record(Document, pet)
    _, path = create_link(pet, scope="full")

    response = create_browser().get(f"{path}/files/{document.file_id}")

    assert response.status_code == 200
    assert VetLink.objects.get().last_opened_at is None


def test_logs_omit_the_token(pet: Pet) -> None:
    _, path = create_link(pet)
    log_record = logging.makeLogRecord({"msg": f"GET {path}/files/1"})

    assert LinkTokenRedactingFormatter().format(log_record) == "GET /vet/[token]/files/1"


def test_a_card_link_serves_the_photo_and_stickers(pet: Pet) -> None:
    photo, sticker = create_stored_file(pet.household), create_stored_file(pet.household)
    save_record(pet, photo=photo)
    create_record(Vaccine, pet, sticker=sticker)
    _, path = create_link(pet)

    responses = [create_browser().get(f"{path}/files/{file.key}") for file in (photo, sticker)]

    assert [response["Content-Type"] for response in responses] == ["image/jpeg"] * 2


@pytest.mark.parametrize(("scope", "status"), [("card", 404), ("summary", 404), ("full", 200)])
def test_only_a_full_link_serves_documents(pet: Pet, scope: str, status: int) -> None:
    document = create_record(Document, pet)
    _, path = create_link(pet, scope=scope)

    assert create_browser().get(f"{path}/files/{document.file_id}").status_code == status


def test_the_document_of_another_pet_is_not_served(pet: Pet) -> None:
    document = create_record(Document, create_pet(pet.household))
    _, path = create_link(pet, scope="full")

    assert create_browser().get(f"{path}/files/{document.file_id}").status_code == 404


def test_a_deleted_document_is_not_served(pet: Pet) -> None:
    document = create_record(Document, pet, deleted_at=timezone.now())
    _, path = create_link(pet, scope="full")

    assert create_browser().get(f"{path}/files/{document.file_id}").status_code == 404


@pytest.mark.parametrize("ending_field", ["expires_at", "revoked_at"])
def test_an_ended_link_serves_no_file(pet: Pet, ending_field: str) -> None:
    document = create_record(Document, pet)
    _, path = create_link(pet, scope="full")
    VetLink.objects.update(**{ending_field: timezone.now()})

    assert create_browser().get(f"{path}/files/{document.file_id}").status_code == 404


def test_a_link_ends_with_its_creators_membership_before_any_job_runs(
    pet: Pet, time_machine: TimeMachineFixture
) -> None:
    ends_at = timezone.now() + timedelta(days=1)
    sitter = create_membership(pet.household, role=Role.OWNER, ends_at=ends_at)
    _, path = create_link(pet)
    VetLink.objects.update(created_by=sitter.user)

    time_machine.move_to(ends_at)

    assert create_browser().get(path).status_code == 404
