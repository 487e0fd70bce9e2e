"""Sign-in with a one-time code. Every `email` parameter is already trimmed and lowercase."""

import logging
import secrets
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from django.utils.translation import gettext as _

from alpelo.accounts.models import SignInCode
from alpelo.accounts.services import get_or_create_user
from alpelo.accounts.sessions import SessionTokens, create_session
from alpelo.core.emails import build_email
from alpelo.core.errors import ApiError
from alpelo.core.rate_limits import consume_rate_limit

logger = logging.getLogger(__name__)

CODE_LIFETIME_MINUTES = 10
MAXIMUM_ATTEMPT_COUNT = 5


def send_sign_in_code(*, email: str, client_address: str) -> None:
    """Email a new code. It replaces the previous one only once the SMTP server has accepted it."""
    with transaction.atomic():
        consume_rate_limit(scope="sign_in_code_per_client", subject=client_address)
        consume_rate_limit(scope="sign_in_code_per_email", subject=email)
        consume_rate_limit(scope="sign_in_code_per_email_daily", subject=email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    _deliver_code(email, code)
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": _hash_code(email, code),
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )


def sign_in_with_code(*, email: str, code: str) -> SessionTokens:
    consume_sign_in_code(email=email, code=code)
    return create_session(user=get_or_create_user(email=email))


def consume_sign_in_code(*, email: str, code: str) -> None:
    """Use up the code of `email`, or raise. A failed attempt is committed before the raise."""
    with transaction.atomic(durable=True):
        stored_code = _lock_usable_code(email)
        if constant_time_compare(stored_code.code_hash, _hash_code(email, code)):
            stored_code.delete()
            return
        stored_code.failed_attempt_count += 1
        stored_code.save()
    raise ApiError(
        status=400,
        code="code_invalid",
        message=_("That code is not correct. Use the one in the latest email."),
    )


def _lock_usable_code(email: str) -> SignInCode:
    stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
    if stored_code is None or stored_code.expires_at <= timezone.now():
        raise ApiError(
            status=400,
            code="code_expired",
            message=_("That code has expired or was already used. Ask for a new one."),
        )
    if stored_code.failed_attempt_count >= MAXIMUM_ATTEMPT_COUNT:
        raise ApiError(
            status=400,
            code="code_attempts_exceeded",
            message=_("Too many wrong codes. Ask for a new one."),
        )
    return stored_code


def _hash_code(email: str, code: str) -> str:
    """Keyed with SECRET_KEY, since an unkeyed hash of six digits is reversed by enumeration."""
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _deliver_code(email: str, code: str) -> None:
    """Send within the request, so that the user learns of a failure instead of waiting."""
    try:
        build_email(
            recipient=email,
            subject=_("%(code)s is your AlPelo code") % {"code": code},
            template_name="accounts/sign_in_code",
            context={"code": code, "minute_count": CODE_LIFETIME_MINUTES},
        ).send()
    # Django raises ValueError for an address that cannot be encoded for SMTP.
    except (SMTPRecipientsRefused, ValueError) as error:
        message = _("That address does not receive email. Check how it is written.")
        raise ApiError(
            status=400, code="email_refused", message=message, fields={"email": message}
        ) from error
    except OSError as error:
        logger.exception("The SMTP server did not accept a sign-in email")
        raise ApiError(
            status=503,
            code="email_unavailable",
            message=_("We could not send the email. Try again in a few minutes."),
        ) from error
