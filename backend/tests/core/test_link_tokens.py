import io
import logging

import pytest

from alpelo.core.link_tokens import generate_link_token


@pytest.mark.parametrize("logger_name", ["django.request", "uvicorn.access", "gunicorn.access"])
def test_console_log_omits_link_tokens(logger_name: str, monkeypatch: pytest.MonkeyPatch) -> None:
    console_handler = next(item for item in logging.getLogger().handlers if item.name == "console")
    stream = io.StringIO()
    monkeypatch.setattr(console_handler, "stream", stream)

    logging.getLogger(logger_name).error("GET %s", f"/invite/{generate_link_token()}?language=en")

    assert stream.getvalue().endswith(f"{logger_name} GET /invite/[token]?language=en\n")
