"""Post-processing hooks for the OpenAPI document."""

from typing import Any

ERROR_DETAILS_SCHEMA = {
    "type": "object",
    "description": "Facts about the refusal. Each error code sets its own subset.",
    "properties": {
        "limit_name": {"type": "string"},
        "limit": {"type": "integer", "nullable": True},
        "required_plan": {
            "type": "string",
            "enum": ["free", "standard", "premium", None],
            "nullable": True,
        },
        "given_by_name": {"type": "string"},
        "given_at": {"type": "string", "format": "date-time"},
        "skipped_by_name": {"type": "string"},
        "skip_reason": {"type": "string"},
        "store_url_ios": {"type": "string"},
        "store_url_android": {"type": "string"},
        "retry_after_seconds": {"type": "integer"},
        "email": {"type": "string"},
        "household_id": {"type": "string", "format": "uuid"},
    },
}

ERROR_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string"},
        "message": {"type": "string", "description": "In the language of Accept-Language."},
        "fields": {"type": "object", "additionalProperties": {"type": "string"}},
        "details": {"$ref": "#/components/schemas/ApiErrorDetails"},
    },
    "required": ["code", "message"],
}

# SyncChanges lists only the record types that changed.
COMPONENTS_WITH_OPTIONAL_FIELDS = {"SyncChanges"}


def require_response_fields(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every response field required: the server always sends them, null if need be."""
    for name, schema in result["components"]["schemas"].items():
        is_exempt = name.endswith("Request") or name in COMPONENTS_WITH_OPTIONAL_FIELDS
        if "properties" in schema and not is_exempt:
            schema["required"] = sorted(schema["properties"])
    return result


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Document the error body as the default response of every operation."""
    components = result["components"]
    components["schemas"] |= {"ApiError": ERROR_SCHEMA, "ApiErrorDetails": ERROR_DETAILS_SCHEMA}
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = {
                "description": "The request was refused or failed.",
                "content": {
                    "application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}
                },
            }
    return result
