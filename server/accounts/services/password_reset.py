"""Password reset by an emailed code that expires and works once."""

import logging
import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.models import PasswordResetCode, User
from accounts.services.credentials import check_password_strength, normalize_email
from accounts.services.sessions import revoke_all_sessions
from config.errors import ApiError, InvalidInputError
from sync.services import lock_account

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 15
MAX_FAILED_ATTEMPT_COUNT = 5

logger = logging.getLogger(__name__)


class InvalidCodeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("code", "That code is wrong or has expired. Check it or get a new one.")


def send_reset_code(email: str) -> None:
    """Replaces the account's earlier code. An unknown `email` gets no message and no error."""
    user = _find_user(email)
    if user is None:
        return
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    expires_at = timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    with lock_account(user.id):
        PasswordResetCode(user=user, code_hash=_hash_code(code), expires_at=expires_at).save()
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    body = render_to_string("accounts/password_reset.txt", context)
    try:
        send_mail("Your Scopewright password reset code", body, None, [user.email])
    except OSError as error:
        logger.exception("The password reset email was not sent")
        raise ApiError(503, "email_failed", "We couldn't email the code. Try again.") from error


def reset_password(email: str, code: str, password: str) -> User:
    """Revokes every session. A weak `password` is refused without using up `code`."""
    user = _find_user(email)
    if user is None:
        raise InvalidCodeError
    with lock_account(user.id):
        if _check_code(user, code):
            check_password_strength(password, user)
            user.set_password(password)
            user.save(update_fields=["password"])
            PasswordResetCode.objects.filter(user=user).delete()
            revoke_all_sessions(user)
            return user
    # Raised after the transaction, which must commit the failed attempt.
    raise InvalidCodeError


def _check_code(user: User, code: str) -> bool:
    stored_code = PasswordResetCode.objects.filter(
        user=user, expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_FAILED_ATTEMPT_COUNT
    ).first()
    if stored_code is None:
        return False
    if constant_time_compare(stored_code.code_hash, _hash_code(code)):
        return True
    stored_code.failed_attempt_count += 1
    stored_code.save()
    return False


def _find_user(email: str) -> User | None:
    return User.objects.filter(email=normalize_email(email)).first()


def _hash_code(code: str) -> str:
    return salted_hmac("password reset code", "".join(code.split()), algorithm="sha256").hexdigest()
