from __future__ import annotations

from typing import TYPE_CHECKING

from django.utils.translation import gettext as _
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from alpelo.accounts.authentication import get_user
from alpelo.core.errors import ApiError

if TYPE_CHECKING:
    # rest_framework.views imports this module while it loads.
    from rest_framework.views import APIView


class HasConsented(BasePermission):
    """The default permission: signed in, with a display name and consent to the privacy policy."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        user = get_user(request)
        if not (user.has_consented and user.display_name):
            raise ApiError(
                status=403,
                code="consent_required",
                message=_("Enter your name and accept the privacy policy to continue."),
            )
        return True
