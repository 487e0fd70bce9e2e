from collections.abc import Mapping
from io import BytesIO
from typing import Any

from django.conf import settings
from django.template.loader import render_to_string
from django.urls import reverse
from PIL import Image, ImageOps
from weasyprint import HTML
from weasyprint.urls import URLFetcher, URLFetcherResponse

from alpelo.core.pages import FONT_PATHS
from alpelo.files.models import StoredFile

FILES_PATH = "/files/"
PHOTO_SIZE = (400, 400)


class PreloadedFetcher(URLFetcher):  # type: ignore[misc]  # WeasyPrint has no type annotations.
    """Answers from `content_by_path` and refuses every other URL. It opens no file or socket."""

    def __init__(self, content_by_path: Mapping[str, bytes]) -> None:
        super().__init__()
        self.content_by_path = content_by_path

    def fetch(self, url: str, headers: Mapping[str, str] | None = None) -> URLFetcherResponse:
        path = url.removeprefix(settings.PUBLIC_URL)
        if path not in self.content_by_path:
            raise ValueError(f"url {url!r} is not a preloaded resource")
        return URLFetcherResponse(url, self.content_by_path[path])


def render_pdf(
    *, template_name: str, context: Mapping[str, Any], photo: StoredFile | None
) -> bytes:
    """Render a page's template with its print styles. It can load only the fonts and `photo`."""
    content_by_path = {
        reverse("font", args=[weight]): path.read_bytes() for weight, path in FONT_PATHS.items()
    }
    if photo is not None:
        content_by_path[f"{FILES_PATH}{photo.key}"] = _build_thumbnail(photo)
    document = HTML(
        string=render_to_string(
            template_name, {**context, "files_path": FILES_PATH, "is_pdf": True}
        ),
        base_url=settings.PUBLIC_URL,
        url_fetcher=PreloadedFetcher(content_by_path),
    )
    content: bytes = document.write_pdf()
    return content


def _build_thumbnail(photo: StoredFile) -> bytes:
    thumbnail = BytesIO()
    with photo.content.open("rb") as photo_file, Image.open(photo_file) as image:
        ImageOps.fit(ImageOps.exif_transpose(image).convert("RGBA"), PHOTO_SIZE).save(
            thumbnail, "PNG"
        )
    return thumbnail.getvalue()
