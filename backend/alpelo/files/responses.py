from django.http import FileResponse

from alpelo.files.models import ContentType, StoredFile


def build_file_response(*, stored_file: StoredFile) -> FileResponse:
    """Stream `stored_file`. The caller has checked the membership or the vet link."""
    extension = ContentType(stored_file.content_type).name.lower()
    return FileResponse(
        stored_file.content.open("rb"),
        content_type=stored_file.content_type,
        filename=f"{stored_file.key}.{extension}",
        headers={"Cache-Control": "private, no-store", "X-Content-Type-Options": "nosniff"},
    )
