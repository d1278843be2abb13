"""Throttles that count in PostgreSQL, so that a limit holds across processes and hosts.

They apply to views that set `throttle_scope`. `settings.THROTTLE_LIMITS` holds the limits.
REST framework's own throttles read and then write a cache, which lets concurrent requests through.
"""

from collections.abc import Mapping
from datetime import datetime
from ipaddress import ip_network
from typing import TYPE_CHECKING

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import User
from throttling.models import ThrottleWindow

if TYPE_CHECKING:
    # rest_framework.views imports this module to build its defaults.
    from rest_framework.views import APIView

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


class WindowThrottle(BaseThrottle):
    kind: str
    expires_at: datetime

    def get_subject(self, request: Request) -> str | None:
        raise NotImplementedError

    def allow_request(self, request: Request, view: "APIView") -> bool:
        scope = getattr(view, "throttle_scope", None)
        subject = self.get_subject(request) if scope else None
        if subject is None:
            return True
        limit_name = f"{scope}_{self.kind}"
        max_request_count, window = settings.THROTTLE_LIMITS[limit_name]
        key = _compute_key(limit_name, subject)
        now = timezone.now()
        with connection.cursor() as cursor:
            cursor.execute(COUNT_REQUEST_SQL, {"key": key, "now": now, "expires_at": now + window})
            request_count, self.expires_at = cursor.fetchone()
        return bool(request_count <= max_request_count)

    def wait(self) -> float:
        return (self.expires_at - timezone.now()).total_seconds()


class AddressThrottle(WindowThrottle):
    kind = "address"

    def get_subject(self, request: Request) -> str | None:
        address = str(self.get_ident(request))
        try:
            # One IPv6 subscriber controls a whole /64 network.
            return str(ip_network(f"{address}/{64 if ':' in address else 32}", strict=False))
        except ValueError:
            return address


class AccountThrottle(WindowThrottle):
    """Counts by the signed-in account, or else by the `email` in the request body."""

    kind = "account"

    def get_subject(self, request: Request) -> str | None:
        if isinstance(request.user, User):
            return request.user.email
        email = request.data.get("email") if isinstance(request.data, Mapping) else None
        return email.strip().lower() if isinstance(email, str) else None


def delete_account_windows(email: str) -> None:
    keys = [_compute_key(limit_name, email) for limit_name in settings.THROTTLE_LIMITS]
    ThrottleWindow.objects.filter(key__in=keys).delete()


def _compute_key(limit_name: str, subject: str) -> str:
    return salted_hmac(limit_name, ascii(subject), algorithm="sha256").hexdigest()
