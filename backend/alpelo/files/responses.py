import logging

from django.http import FileResponse, Http404

from alpelo.files.models import ContentType, StoredFile

logger = logging.getLogger(__name__)


def build_file_response(*, stored_file: StoredFile) -> FileResponse:
    """Stream `stored_file`. The caller has checked the membership or the vet link."""
    try:
        content = stored_file.content.open("rb")
    except FileNotFoundError:
        logger.exception("The storage has no content for the file with key=%s", stored_file.key)
        raise Http404 from None
    extension = ContentType(stored_file.content_type).name.lower()
    return FileResponse(
        content,
        content_type=stored_file.content_type,
        filename=f"{stored_file.key}.{extension}",
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
