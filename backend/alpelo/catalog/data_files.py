"""Reads the JSON files in `data/`. Each file is one top-level key of `GET /catalog`."""

from functools import cache
from pathlib import Path
from typing import Any

import orjson

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_catalog_data() -> dict[str, Any]:
    return {
        path.stem: orjson.loads(path.read_bytes()) for path in sorted(DATA_DIRECTORY.glob("*.json"))
    }
