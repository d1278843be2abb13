"""The business logo: re-encoding, storage and signed URLs."""

import secrets
from pathlib import Path
from typing import IO

from django.core import signing
from django.urls import reverse
from PIL import Image, ImageOps

from accounts.models import BusinessProfile, User
from config.errors import ApiError, InvalidInputError, NotFoundError, TooLargeError
from jobs import storage
from sync.services import lock_account, save_record

MAX_LOGO_PIXEL_COUNT = 40_000_000
LOGO_SIZE_PX = 600
LOGO_FORMATS = ("PNG", "JPEG", "WEBP", "GIF")
LOGO_SIGNING_SALT = "accounts.logo"
TOO_MANY_PIXELS_MESSAGE = "This image is too large. Choose one of 40 megapixels or less."


def replace_logo(user: User, file: IO[bytes]) -> BusinessProfile:
    logo = _decode_logo(file)
    file_name = f"logo-{secrets.token_hex(16)}.png"
    with storage.create_temporary_directory() as directory:
        logo.save(directory / file_name)
        with lock_account(user.id):
            profile = _get_profile(user)
            path = storage.get_account_directory(user.id) / file_name
            _set_logo_key(profile, storage.move_into_storage(directory / file_name, path))
    return profile


def delete_logo(user: User) -> BusinessProfile:
    with lock_account(user.id):
        profile = _get_profile(user)
        _set_logo_key(profile, None)
    return profile


def get_logo_url(profile: BusinessProfile) -> str | None:
    if profile.logo_key is None:
        return None
    token = signing.Signer(salt=LOGO_SIGNING_SALT).sign_object(profile.logo_key)
    return reverse("logo", kwargs={"token": token})


def get_logo_path(token: str) -> Path:
    try:
        return storage.get_path(signing.Signer(salt=LOGO_SIGNING_SALT).unsign_object(token))
    except signing.BadSignature as error:
        raise NotFoundError from error


def _get_profile(user: User) -> BusinessProfile:
    profile = BusinessProfile.objects.filter(user=user).first()
    if profile is None:
        raise ApiError(409, "invalid_status", "Save your business name before adding a logo.")
    return profile


def _set_logo_key(profile: BusinessProfile, logo_key: str | None) -> None:
    if profile.logo_key is not None:
        storage.delete_file_on_commit(profile.logo_key)
    profile.logo_key = logo_key
    save_record(profile, ["logo_key"])


def _decode_logo(file: IO[bytes]) -> Image.Image:
    """Returns the image upright, within `LOGO_SIZE_PX`, on white and without its metadata."""
    try:
        with Image.open(file, formats=LOGO_FORMATS) as source:
            if source.width * source.height > MAX_LOGO_PIXEL_COUNT:
                raise TooLargeError(TOO_MANY_PIXELS_MESSAGE)
            # Lets the JPEG decoder skip the detail that resizing would discard.
            source.draft("RGB", (LOGO_SIZE_PX * 2, LOGO_SIZE_PX * 2))
            image = ImageOps.exif_transpose(source)
            if image.mode == "I;16":
                # Pillow clips 16-bit gray to 255 instead of scaling it.
                image = image.point(lambda value: value / 257)
            image = image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise TooLargeError(TOO_MANY_PIXELS_MESSAGE) from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "This image could not be read. Choose a PNG or JPEG."
        raise InvalidInputError("file", message) from error
    image.thumbnail((LOGO_SIZE_PX, LOGO_SIZE_PX), Image.Resampling.LANCZOS)
    logo = Image.new("RGB", image.size, "white")
    logo.paste(image, mask=image)
    return logo
