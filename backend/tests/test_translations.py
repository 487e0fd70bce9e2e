"""To fix a failure, run `manage.py update_translations <app>`, translate, and run it again."""

import ast
import re
from collections.abc import Iterator
from pathlib import Path

import polib
import pytest
from django.conf import settings
from django.utils.translation.template import templatize
from rest_framework.test import APIClient

APP_DIRECTORIES = [settings.BASE_DIR / app.replace(".", "/") for app in settings.PROJECT_APPS]
CATALOG_PATH = "locale/es/LC_MESSAGES/django.po"
CATALOG_PATHS = [
    settings.BASE_DIR / "config" / CATALOG_PATH,
    *sorted(settings.BASE_DIR.glob(f"alpelo/*/{CATALOG_PATH}")),
]

GETTEXT_FUNCTION_PATTERN = re.compile(r"_|n?p?gettext(_lazy|_noop)?")
STRING_LITERAL = r"""u?(?:'(?:[^'\\]|\\.)*'|"(?:[^"\\]|\\.)*")"""
TEMPLATE_CALL_PATTERN = re.compile(rf"\b(_|n?p?gettext)\(({STRING_LITERAL}(?:, {STRING_LITERAL})*)")
PLACEHOLDER_PATTERN = re.compile(r"%\(\w+\)|\{\w+\}")


def extract_python_messages(source: str) -> Iterator[object]:
    for node in ast.walk(ast.parse(source)):
        match node:
            case ast.Call(func=ast.Name(id=name)) if GETTEXT_FUNCTION_PATTERN.fullmatch(name):
                message = node.args[1 if "pgettext" in name else 0]
                if isinstance(message, ast.Constant):
                    yield message.value


def extract_messages(app_directory: Path) -> Iterator[object]:
    for path in app_directory.rglob("*.py"):
        yield from extract_python_messages(path.read_text())
    for path in [*app_directory.rglob("*.html"), *app_directory.rglob("*.txt")]:
        for name, arguments in TEMPLATE_CALL_PATTERN.findall(templatize(path.read_text())):
            yield from extract_python_messages(f"{name}({arguments})")


def list_translations(entry: polib.POEntry) -> list[str]:
    return list(entry.msgstr_plural.values()) or [entry.msgstr]


def get_app_name(catalog_path: Path) -> str:
    return catalog_path.parents[3].name


@pytest.mark.parametrize("app_directory", APP_DIRECTORIES, ids=lambda path: path.name)
def test_every_message_has_a_spanish_translation(app_directory: Path) -> None:
    catalog_path = app_directory / CATALOG_PATH
    entries = polib.pofile(catalog_path).translated_entries() if catalog_path.exists() else []

    untranslated = set(extract_messages(app_directory)) - {entry.msgid for entry in entries}

    assert untranslated == set()


@pytest.mark.parametrize("catalog_path", CATALOG_PATHS, ids=get_app_name)
def test_translations_use_only_the_placeholders_of_their_message(catalog_path: Path) -> None:
    for entry in polib.pofile(catalog_path).translated_entries():
        available = set(PLACEHOLDER_PATTERN.findall(entry.msgid + entry.msgid_plural))
        used = set(PLACEHOLDER_PATTERN.findall("".join(list_translations(entry))))

        assert used <= available, entry.msgid


@pytest.mark.parametrize("catalog_path", CATALOG_PATHS, ids=get_app_name)
def test_the_compiled_catalog_is_current(catalog_path: Path) -> None:
    source_entries = polib.pofile(catalog_path).translated_entries()
    compiled_entries = polib.mofile(str(catalog_path.with_suffix(".mo")))

    assert {entry.msgid_with_context: list_translations(entry) for entry in compiled_entries} == {
        entry.msgid_with_context: list_translations(entry) for entry in source_entries
    }


def test_framework_messages_address_the_user_informally(anonymous_client: APIClient) -> None:
    headers = {"Accept-Language": "es-CO"}

    response = anonymous_client.post("/auth/code", {"email": "camila"}, headers=headers)

    assert response.json()["fields"] == {"email": "Escribe un correo válido."}
