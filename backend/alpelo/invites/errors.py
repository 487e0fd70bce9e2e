"""Why an invite cannot be accepted. The API and the landing page show the same messages."""

from django.utils.translation import gettext, gettext_lazy

from alpelo.core.errors import ApiError
from alpelo.invites.models import Invite, InviteStatus

STATUS_MESSAGES = {
    InviteStatus.USED: gettext_lazy("This invitation has already been used. Ask for a new one."),
    InviteStatus.CANCELLED: gettext_lazy("This invitation was cancelled. Ask for a new one."),
    InviteStatus.EXPIRED: gettext_lazy("This invitation has expired. Ask for a new one."),
}


def build_status_error(*, status: InviteStatus) -> ApiError:
    return ApiError(status=410, code=f"invite_{status}", message=str(STATUS_MESSAGES[status]))


def build_not_found_error() -> ApiError:
    message = gettext(
        "We could not find this invitation. Check that the link is complete, or ask for a new one."
    )
    return ApiError(status=404, code="invite_not_found", message=message)


def build_already_member_error(*, invite: Invite) -> ApiError:
    return ApiError(
        status=409,
        code="already_member",
        message=gettext("You are already part of %(household)s.")
        % {"household": invite.household.name},
        details={"household_id": str(invite.household_id)},
    )
