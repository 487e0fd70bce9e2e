import pytest

from alpelo.core.text import normalize_line


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Amoxicilina\r\n250\u00a0mg\t", "Amoxicilina 250 mg"),
        ("N\u0303on\u0303o", "Ñoño"),
        ("\u202aMeloxi\u00adcam\u202c\u200b", "Meloxicam"),
        ("Michi 🐈\u200d⬛", "Michi 🐈\u200d⬛"),
    ],
    ids=["whitespace", "decomposed accents", "invisible characters", "joined emoji"],
)
def test_pasted_line_equals_a_typed_one(text: str, expected: str) -> None:
    assert normalize_line(text) == expected
