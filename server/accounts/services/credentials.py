"""Creating accounts and checking their credentials."""

from django.contrib.auth import authenticate
from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.db import IntegrityError, transaction

from accounts.models import User
from config.errors import ApiError
from sync.models import ChangeCounter


def create_account(email: str, password: str) -> User:
    user = User(email=normalize_email(email))
    check_password_strength(password, user)
    user.set_password(password)
    try:
        with transaction.atomic():
            user.save(force_insert=True)
            ChangeCounter.objects.create(user=user)
    except IntegrityError as error:
        message = "An account with this email already exists. Sign in instead."
        raise ApiError(409, "email_taken", message, {"email": [message]}) from error
    return user


def check_credentials(email: str, password: str) -> User:
    user = authenticate(email=normalize_email(email), password=password)
    if user is None:
        raise ApiError(401, "invalid_credentials", "Wrong email or password.")
    return user


def check_password_strength(password: str, user: User) -> None:
    try:
        validate_password(password, user)
    except ValidationError as error:
        fields = {"password": error.messages}
        raise ApiError(400, "invalid_input", error.messages[0], fields) from error


def normalize_email(email: str) -> str:
    return email.strip().lower()
