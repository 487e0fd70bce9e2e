"""Determines what an upload really is, whatever its name and declared type say."""

import io
import re
import struct
from dataclasses import dataclass

import pikepdf
from django.utils.translation import gettext as _
from PIL import ExifTags, Image

from alpelo.core.errors import ApiError
from alpelo.files.models import ContentType

MAX_IMAGE_MEGAPIXELS = 50
IMAGE_QUALITY = 90
KEPT_IMAGE_INFO = ("icc_profile", "transparency")
# Pillow's `exif_transpose` also encodes the other tags again, which fails on a malformed one.
EXIF_TRANSPOSITIONS: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}
# Readers accept a PDF whose header is within this distance of the file's start.
PDF_HEADER_RANGE_BYTES = 1024
PDF_END_MARKER = b"%%EOF"
# An object, the end of a stream or a cross-reference table: the PDF continues after the marker.
PDF_SYNTAX_PATTERN = re.compile(rb"\d\s+\d+\s+obj\b|\bendstream\b|\bxref\s+\d")
PDF_SYNTAX_RANGE_BYTES = 64 * 1024


@dataclass(frozen=True)
class InspectedFile:
    content: bytes
    content_type: ContentType
    pages: int | None


def inspect_upload(*, content: bytes) -> InspectedFile:
    """Return the file to store, or raise 400 with the cause."""
    if not content:
        raise _build_error("file_empty", _("The file is empty."))
    if content.startswith(b"\xff\xd8\xff"):
        return _clean_image(content, ContentType.JPEG)
    if content.startswith(b"\x89PNG"):
        return _clean_image(content, ContentType.PNG)
    if content.startswith(b"RIFF") and content[8:12] == b"WEBP":
        return _clean_image(content, ContentType.WEBP)
    if b"%PDF-" in content[:PDF_HEADER_RANGE_BYTES]:
        return InspectedFile(content, ContentType.PDF, _count_pdf_pages(content))
    raise _build_error(
        "file_type_unsupported", _("The file must be a PDF or a JPEG, PNG or WebP photo.")
    )


def find_pdf_end(*, content: bytes) -> int | None:
    """Return the offset after the last end marker, or None if the PDF is truncated.

    A linearized or updated PDF has earlier markers, which more PDF syntax follows. Other trailing
    data, such as a portal's HTML, is allowed. `test_vectors/pdf_endings.json` tests the app too.
    """
    marker_offset = content.rfind(PDF_END_MARKER)
    if marker_offset < 0:
        return None
    end_offset = marker_offset + len(PDF_END_MARKER)
    trailing_bytes = content[end_offset : end_offset + PDF_SYNTAX_RANGE_BYTES]
    return None if PDF_SYNTAX_PATTERN.search(trailing_bytes) else end_offset


def _clean_image(content: bytes, content_type: ContentType) -> InspectedFile:
    """Rotate the image upright and encode it again without its metadata, such as its location."""
    image_format = content_type.name
    output = io.BytesIO()
    try:
        with Image.open(io.BytesIO(content), formats=[image_format]) as image:
            if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
                raise _build_image_too_large_error()
            transposition = EXIF_TRANSPOSITIONS.get(image.getexif().get(ExifTags.Base.Orientation))
            upright_image = (
                image.copy() if transposition is None else image.transpose(transposition)
            )
        upright_image.info = {key: image.info[key] for key in KEPT_IMAGE_INFO if key in image.info}
        color_profile = image.info.get("icc_profile")
        upright_image.save(output, image_format, quality=IMAGE_QUALITY, icc_profile=color_profile)
    except Image.DecompressionBombError:
        raise _build_image_too_large_error() from None
    except (IndexError, OSError, SyntaxError, ValueError, struct.error):
        raise _build_damaged_error() from None
    return InspectedFile(output.getvalue(), content_type, pages=None)


def _count_pdf_pages(content: bytes) -> int | None:
    """Return None for a PDF that needs a password."""
    # pikepdf repairs some truncated files by dropping their last pages.
    end_offset = find_pdf_end(content=content)
    if end_offset is None:
        raise _build_damaged_error()
    try:
        with pikepdf.open(io.BytesIO(content[:end_offset])) as pdf:
            page_count = len(pdf.pages)
    except pikepdf.PasswordError:
        return None
    except pikepdf.PdfError:
        raise _build_damaged_error() from None
    if page_count == 0:
        raise _build_error("file_empty", _("The PDF has no pages."))
    return page_count


def _build_damaged_error() -> ApiError:
    return _build_error(
        "file_damaged", _("The file is incomplete or damaged. Download or scan it again.")
    )


def _build_image_too_large_error() -> ApiError:
    message = _("The photo has more than %(count)d megapixels.") % {"count": MAX_IMAGE_MEGAPIXELS}
    return _build_error("image_too_large", message)


def _build_error(code: str, message: str) -> ApiError:
    return ApiError(status=400, code=code, message=message)
