import re
import unicodedata
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

# Soft hyphen, zero-width spaces and direction marks, which text copied from a chat or a PDF has.
# The zero-width joiner stays, because emoji need it.
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]"
)


def normalize_line(text: str) -> str:
    """Return `text` on one line, with single spaces and composed accents."""
    visible_text = INVISIBLE_CHARACTER_PATTERN.sub("", text)
    return unicodedata.normalize("NFC", " ".join(visible_text.split()))


class SingleLineField(serializers.CharField):
    """Normalizes the text before the blank and length checks."""

    def run_validation(self, data: Any = empty) -> Any:
        return super().run_validation(normalize_line(data) if isinstance(data, str) else data)
