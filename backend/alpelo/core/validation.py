from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def validate_body(
    serializer_class: type[Serializer[Any]], request: Request, *, partial: bool = False
) -> dict[str, Any]:
    """Return the validated body of `request`, or raise the ValidationError that answers 400."""
    serializer = serializer_class(data=request.data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
