from typing import Any

from django.utils.translation import gettext as _

from alpelo.accounts.models import User
from alpelo.core.errors import ApiError
from alpelo.treatments.models import Dose


def build_already_given_error(dose: Dose) -> ApiError:
    return _build_given_error(dose, "dose_already_given", _("Already given by %(name)s."))


def build_interval_too_short_error(nearby_dose: Dose) -> ApiError:
    message = _("%(name)s gave another dose of this medicine very close to this time.")
    return _build_given_error(nearby_dose, "dose_interval_too_short", message)


def build_skipped_error(dose: Dose) -> ApiError:
    name = _get_name(dose.skipped_by)
    return ApiError(
        status=409,
        code="dose_skipped",
        message=_("%(name)s skipped this dose.") % {"name": name},
        details={"skipped_by_name": name, "skip_reason": dose.skip_reason},
    )


def build_cancelled_error() -> ApiError:
    message = _("This dose was cancelled because its treatment was changed or stopped.")
    return ApiError(status=409, code="dose_cancelled", message=message)


def build_changed_error() -> ApiError:
    message = _("Someone has just changed this dose. Check its status.")
    return ApiError(status=409, code="dose_changed", message=message)


def build_given_too_early_error() -> ApiError:
    message = _("That time is more than a day before this dose was due.")
    return ApiError(
        status=400, code="validation_error", message=message, fields={"given_at": message}
    )


def build_undo_forbidden_error() -> ApiError:
    message = _("Only the person who recorded this dose or an owner can undo it.")
    return ApiError(status=403, code="role_forbidden", message=message)


def _build_given_error(dose: Dose, code: str, message: str) -> ApiError:
    name = _get_name(dose.given_by)
    details: dict[str, Any] = {"given_by_name": name, "given_at": dose.given_at}
    return ApiError(status=409, code=code, message=message % {"name": name}, details=details)


def _get_name(user: User | None) -> str:
    return (user.display_name if user else "") or _("a former member")
