"""Values at the ends of each type's range, which a few random examples rarely reach."""

from typing import Any

from tests.api.scenario import load_openapi_document

VALUES_BY_TYPE: dict[str, list[Any]] = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00Z", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59Z"],
    "decimal": ["NaN", "1e999", "0"],
    "integer": [0, -1, 2**63],
    "string": ["\x00", "\u200b"],
    "uuid": ["00000000-0000-0000-0000-000000000000"],
}


def list_extreme_fields(route: str) -> list[tuple[str, Any]]:
    """Return (name, value) pairs for the fields of the route's JSON body."""
    method, path = route.split()
    document = load_openapi_document()
    content = document["paths"][path][method.lower()].get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    component_name = content["application/json"]["schema"]["$ref"].split("/")[-1]
    fields = document["components"]["schemas"][component_name]["properties"]
    return [(name, value) for name, field in fields.items() for value in _list_values(field)]


def _list_values(field: dict[str, Any]) -> list[Any]:
    if field.get("type") == "array":
        return [[], *([value] for value in _list_values(field["items"]))]
    return VALUES_BY_TYPE.get(field.get("format") or field.get("type", ""), [])
