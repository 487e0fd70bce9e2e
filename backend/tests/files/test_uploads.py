import io
import uuid
from typing import Any

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import ExifTags, Image, ImageOps
from rest_framework.test import APIClient

from alpelo.catalog.plans import Plan
from alpelo.documents.models import Document
from alpelo.files import services
from alpelo.files.inspection import inspect_upload
from alpelo.households.models import Household, Role
from alpelo.pets.models import Pet
from tests.accounts.factories import create_client
from tests.factories import (
    create_household,
    create_member_client,
    create_record,
    create_stored_file,
    update_household,
)
from tests.files.samples import build_image, build_pdf

MEGABYTE = 1024 * 1024
IMAGE_FORMATS = ["JPEG", "PNG", "WEBP"]


def upload_file(client: APIClient, household: Household, content: bytes, key: str = "") -> Any:
    """Declare every upload as a JPEG, which the server must not rely on."""
    body = {
        "household_id": str(household.id),
        "key": key or str(uuid.uuid4()),
        "file": SimpleUploadedFile("photo.jpg", content, "image/jpeg"),
    }
    return client.post("/files", body, format="multipart")


def store_and_download(client: APIClient, household: Household, content: bytes) -> bytes:
    key = upload_file(client, household, content).json()["key"]
    return client.get(f"/files/{key}").getvalue()


def test_pdf_is_described_by_its_content(user_client: APIClient, household: Household) -> None:
    content, key = build_pdf(page_count=3), str(uuid.uuid4())

    response = upload_file(user_client, household, content, key)

    assert response.status_code == 201
    assert response.json() == {
        "key": key,
        "content_type": "application/pdf",
        "bytes": len(content),
        "pages": 3,
    }


def test_pdf_is_stored_unchanged(user_client: APIClient, household: Household) -> None:
    content = build_pdf()

    assert store_and_download(user_client, household, content) == content


def test_protected_pdf_is_accepted(user_client: APIClient, household: Household) -> None:
    response = upload_file(user_client, household, build_pdf(password="1020304050"))

    assert (response.status_code, response.json()["pages"]) == (201, None)


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_exif_orientation_6_is_stored_upright(
    user_client: APIClient, household: Household, image_format: str
) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = store_and_download(user_client, household, build_image(image_format, exif=exif))

    image = Image.open(io.BytesIO(content)).convert("1", dither=Image.Dither.NONE)
    assert image.size == (20, 40)
    assert (image.getpixel((10, 5)), image.getpixel((10, 35))) == (0, 255)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_matches_pillows_own(orientation: int) -> None:
    exif, output = Image.Exif(), io.BytesIO()
    exif[ExifTags.Base.Orientation] = orientation
    Image.frombytes("L", (3, 2), bytes(range(6))).save(output, "PNG", exif=exif)

    content = inspect_upload(content=output.getvalue()).content

    expected = ImageOps.exif_transpose(Image.open(output))
    assert Image.open(io.BytesIO(content)).tobytes() == expected.tobytes()


def test_malformed_exif_tag_is_ignored(user_client: APIClient, household: Household) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Acme"
    make_tag, resolution_tag = b"\x01\x0f", b"\x01\x1a"
    content = build_image(exif=exif.tobytes().replace(make_tag, resolution_tag))

    assert upload_file(user_client, household, content).status_code == 201


@pytest.mark.parametrize("image_format", IMAGE_FORMATS)
def test_metadata_is_removed(
    user_client: APIClient, household: Household, image_format: str
) -> None:
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"Chapinero"
    original = build_image(
        image_format, exif=exif.tobytes(), xmp=b"Chapinero", comment=b"Chapinero"
    )

    content = store_and_download(user_client, household, original)

    assert b"Chapinero" in original
    assert b"Chapinero" not in content


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"", "file_empty", id="empty"),
        pytest.param(build_pdf(page_count=0), "file_empty", id="pdf without pages"),
        pytest.param(b"<html>hola</html>", "file_type_unsupported", id="html"),
        pytest.param(build_image("GIF"), "file_type_unsupported", id="gif"),
        pytest.param(build_image("JPEG")[:-20], "file_damaged", id="truncated jpeg"),
        pytest.param(build_image("PNG")[:60], "file_damaged", id="truncated png"),
        pytest.param(build_image("WEBP")[:-20], "file_damaged", id="truncated webp"),
        pytest.param(build_pdf(page_count=5)[:-200], "file_damaged", id="truncated pdf"),
        pytest.param(b"%PDF-1.7 hola %%EOF", "file_damaged", id="damaged pdf"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(
    user_client: APIClient, household: Household, content: bytes, code: str
) -> None:
    response = upload_file(user_client, household, content)

    assert (response.status_code, response.json()["code"]) == (400, code)


def test_image_over_50_megapixels_is_refused(user_client: APIClient, household: Household) -> None:
    output = io.BytesIO()
    Image.new("1", (10_000, 5_001)).save(output, "PNG")

    assert upload_file(user_client, household, output.getvalue()).json() == {
        "code": "image_too_large",
        "message": "The photo has more than 50 megapixels.",
    }


@pytest.mark.parametrize(
    ("plan", "byte_count", "expected"),
    [
        (Plan.FREE, 10 * MEGABYTE - 2000, (201, None)),
        (Plan.STANDARD, 10 * MEGABYTE, (403, "plan_limit_reached")),
        (Plan.PREMIUM, 25 * MEGABYTE - 2000, (201, None)),
        (Plan.PREMIUM, 25 * MEGABYTE, (413, "file_too_large")),
        (Plan.FREE, 26 * MEGABYTE, (413, "file_too_large")),
    ],
)
def test_size_is_limited_by_the_plan(
    user_client: APIClient,
    household: Household,
    plan: Plan,
    byte_count: int,
    expected: tuple[int, str | None],
) -> None:
    update_household(household, plan=plan)

    response = upload_file(user_client, household, build_pdf(padding_bytes=byte_count))

    assert (response.status_code, response.json().get("code")) == expected


def test_repeated_key_keeps_the_first_file(user_client: APIClient, household: Household) -> None:
    first_file = upload_file(user_client, household, build_pdf()).json()

    response = upload_file(user_client, household, build_image(), first_file["key"])

    assert (response.status_code, response.json()) == (201, first_file)


def test_another_households_key_is_a_conflict(user_client: APIClient, household: Household) -> None:
    key = str(create_stored_file(create_household()).key)

    assert upload_file(user_client, household, build_pdf(), key).status_code == 409


def test_viewer_cannot_upload(household: Household) -> None:
    client = create_member_client(household, Role.VIEWER)

    assert upload_file(client, household, build_pdf()).json()["code"] == "role_forbidden"


def test_non_member_cannot_upload(user_client: APIClient) -> None:
    assert upload_file(user_client, create_household(), build_pdf()).status_code == 404


def test_only_members_download(household: Household) -> None:
    path = f"/files/{create_stored_file(household).key}"
    clients = [
        create_member_client(household, Role.VIEWER),
        create_client(create_household().owner),
        create_client(),
    ]

    assert [client.get(path).status_code for client in clients] == [200, 404, 401]


def test_content_lost_by_the_storage_is_not_found(household: Household) -> None:
    stored_file = create_stored_file(household)
    stored_file.content.storage.delete(str(stored_file.content.name))

    assert create_client(household.owner).get(f"/files/{stored_file.key}").status_code == 404


@pytest.mark.parametrize("limit_name", ["MAX_UNREFERENCED_FILE_COUNT", "MAX_UNREFERENCED_BYTES"])
def test_files_that_no_record_uses_are_limited(
    user_client: APIClient, household: Household, monkeypatch: pytest.MonkeyPatch, limit_name: str
) -> None:
    monkeypatch.setattr(services, limit_name, 1)
    create_stored_file(household)

    response = upload_file(user_client, household, build_pdf())

    assert (response.status_code, response.json()["code"]) == (409, "too_many_unused_files")


def test_used_files_and_other_households_do_not_count_as_unused(
    user_client: APIClient, pet: Pet, monkeypatch: pytest.MonkeyPatch
) -> None:
    monkeypatch.setattr(services, "MAX_UNREFERENCED_FILE_COUNT", 1)
    create_record(Document, pet)
    create_stored_file(create_household())

    assert upload_file(user_client, pet.household, build_pdf()).status_code == 201
