import re

from django.conf import settings


def test_every_environment_variable_is_documented() -> None:
    source = (settings.BASE_DIR / "config" / "settings.py").read_text()
    documentation = (settings.BASE_DIR.parent / "docs" / "configuration.md").read_text()

    names = re.findall(r'\benv\.\w+\(\s*"(\w+)"', source)

    assert "SECRET_KEY" in names
    assert [name for name in names if f"`{name}`" not in documentation] == []
