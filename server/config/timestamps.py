"""Timestamps have millisecond precision, as JavaScript's do, so both sides compare them equally."""

from datetime import datetime

from django.utils import timezone


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)


def get_current_time() -> datetime:
    return truncate_to_milliseconds(timezone.now())
