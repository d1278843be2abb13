"""Throttles for the views that set `throttle_scope`. `settings.THROTTLE_LIMITS` holds the limits.

REST framework's own throttles read and then write a cache, which lets concurrent requests through.
"""

from collections.abc import Mapping
from ipaddress import ip_network
from typing import TYPE_CHECKING

from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from accounts.models import User
from accounts.services.credentials import normalize_email
from throttling.services import count_request

if TYPE_CHECKING:
    # rest_framework.views imports this module to build its defaults.
    from rest_framework.views import APIView


class WindowThrottle(BaseThrottle):
    kind: str
    wait_sec: float | None = None

    def get_subject(self, request: Request) -> str | None:
        raise NotImplementedError

    def allow_request(self, request: Request, view: "APIView") -> bool:
        scope = getattr(view, "throttle_scope", None)
        subject = self.get_subject(request) if scope else None
        if subject is None:
            return True
        self.wait_sec = count_request(f"{scope}_{self.kind}", subject)
        return self.wait_sec is None

    def wait(self) -> float | None:
        return self.wait_sec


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
        return normalize_email(email) if isinstance(email, str) else None
