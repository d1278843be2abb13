"""Counts requests in PostgreSQL, so that a limit holds across processes and hosts."""

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac

from throttling.models import ThrottleWindow

COUNT_REQUEST_SQL = """
    INSERT INTO throttling_throttlewindow AS stored (key, request_count, expires_at)
    VALUES (%(key)s, 1, %(expires_at)s)
    ON CONFLICT (key) DO UPDATE SET
        request_count = CASE WHEN stored.expires_at > %(now)s
            THEN stored.request_count + 1 ELSE 1 END,
        expires_at = CASE WHEN stored.expires_at > %(now)s
            THEN stored.expires_at ELSE excluded.expires_at END
    RETURNING request_count, expires_at
"""


def count_request(limit_name: str, subject: str) -> float | None:
    """Returns the seconds that `subject` must wait, or None if the request is within the limit."""
    max_request_count, window = settings.THROTTLE_LIMITS[limit_name]
    key = _compute_key(limit_name, subject)
    now = timezone.now()
    with connection.cursor() as cursor:
        cursor.execute(COUNT_REQUEST_SQL, {"key": key, "now": now, "expires_at": now + window})
        request_count, expires_at = cursor.fetchone()
    return (expires_at - now).total_seconds() if request_count > max_request_count else None


def delete_account_windows(email: str) -> None:
    keys = [_compute_key(limit_name, email) for limit_name in settings.THROTTLE_LIMITS]
    ThrottleWindow.objects.filter(key__in=keys).delete()


def _compute_key(limit_name: str, subject: str) -> str:
    return salted_hmac(limit_name, ascii(subject), algorithm="sha256").hexdigest()
