import json

import pytest
from django.conf import settings
from pikepdf import ObjectStreamMode

from alpelo.core.errors import ApiError
from alpelo.files.inspection import find_pdf_end, inspect_upload
from tests.files.samples import build_pdf

VECTORS = json.loads((settings.BASE_DIR.parent / "test_vectors/pdf_endings.json").read_text())
PORTAL_HTML = b"<html>" + b"<p>portal</p>" * 200 + b"</html>"


@pytest.mark.parametrize("case", VECTORS["cases"], ids=lambda case: case["title"])
def test_completeness_matches_the_vector(case):
    content = (case["content"] + case["filler"] * VECTORS["filler_count"]).encode()

    assert (find_pdf_end(content=content) is not None) is case["is_complete"]


@pytest.mark.parametrize(
    "options", [{}, {"linearize": True}, {"object_stream_mode": ObjectStreamMode.generate}], ids=str
)
def test_pdf_followed_by_html_is_accepted_unchanged(options):
    content = build_pdf(page_count=2, **options) + PORTAL_HTML

    inspected_file = inspect_upload(content=content)

    assert (inspected_file.pages, inspected_file.content) == (2, content)


@pytest.mark.parametrize("suffix", [b"", PORTAL_HTML], ids=["nothing", "html"])
@pytest.mark.parametrize("kept_byte_count", [0, 4, 500, 3000])
def test_linearized_pdf_cut_after_its_first_marker_is_refused(kept_byte_count, suffix):
    whole_pdf = build_pdf(page_count=5, padding_bytes=5000, linearize=True)
    first_part, marker, remainder = whole_pdf.partition(b"%%EOF")

    with pytest.raises(ApiError) as refusal:
        inspect_upload(content=first_part + marker + remainder[:kept_byte_count] + suffix)

    assert refusal.value.code == "file_damaged"


def test_pdf_cut_in_an_incremental_update_is_refused():
    with pytest.raises(ApiError) as refusal:
        inspect_upload(content=build_pdf() + b"9 0 obj\n<< /Length 9000 >>\nstream\n" + b"x" * 5000)

    assert refusal.value.code == "file_damaged"
