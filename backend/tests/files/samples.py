import io
from typing import Any

import pikepdf
from PIL import Image


def build_image(image_format: str = "JPEG", **options: Any) -> bytes:
    """Encode a 40 by 20 image whose left half is black and whose right half is white."""
    image = Image.new("RGB", (40, 20), "white")
    image.paste("black", (0, 0, 20, 20))
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_pdf(
    *, page_count: int = 1, password: str | None = None, padding_bytes: int = 0, **options: Any
) -> bytes:
    pdf = pikepdf.new()
    for _ in range(page_count):
        pdf.add_blank_page()
    pdf.Root.Padding = pdf.make_stream(b"0" * padding_bytes)
    encryption = pikepdf.Encryption(user=password, owner=password) if password else None
    output = io.BytesIO()
    pdf.save(output, encryption=encryption, compress_streams=False, **options)
    return output.getvalue()
