from functools import cache
from typing import Any
from zoneinfo import available_timezones

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User
from accounts.services.sessions import SESSION_ID_CLAIM


class AccessTokenAuthentication(JWTAuthentication):
    """Accepts an access token while its session exists, and stores the device's time zone."""

    def authenticate(self, request: Request) -> tuple[Any, Token] | None:
        result: tuple[Any, Token] | None = super().authenticate(request)
        if result is not None:
            _store_time_zone(result[0], request.headers.get("X-Time-Zone"))
        return result

    def get_user(self, validated_token: Token) -> Any:
        try:
            return User.objects.select_related("plan").get(
                auth_subject=validated_token.get("sub"),
                sessions__id=validated_token.get(SESSION_ID_CLAIM),
            )
        except User.DoesNotExist as error:
            raise AuthenticationFailed("The token's session was revoked") from error


class AccessTokenScheme(SimpleJWTScheme):  # type: ignore[no-untyped-call]
    target_class = "accounts.authentication.AccessTokenAuthentication"
    name = "accessToken"


def get_session_id(request: Request) -> str:
    if not isinstance(request.auth, Token):
        raise AuthenticationFailed("The request has no access token")
    return str(request.auth[SESSION_ID_CLAIM])


def _store_time_zone(user: User, time_zone: str | None) -> None:
    if time_zone and time_zone != user.time_zone and time_zone in _get_time_zone_names():
        user.time_zone = time_zone
        User.objects.filter(id=user.id).update(time_zone=time_zone)


@cache
def _get_time_zone_names() -> set[str]:
    return available_timezones()
