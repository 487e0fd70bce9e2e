from django.utils.translation import gettext as _

from alpelo.core.errors import ApiError


def build_record_deleted_error() -> ApiError:
    return ApiError(status=409, code="record_deleted", message=_("This record was deleted."))


def build_id_conflict_error() -> ApiError:
    return ApiError(status=409, code="id_conflict", message=_("This id is already in use."))
