"""Sessions and their tokens.

A refresh token is a random secret that is stored only as a hash. It is not rotated, so a refresh
whose reply is lost can be repeated. Each refresh extends the session.
"""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import Session, User
from config.errors import NotAuthenticatedError

SESSION_LIFETIME = timedelta(days=90)
SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class AuthTokens:
    access_token: str
    refresh_token: str


def start_session(user: User) -> AuthTokens:
    refresh_token = secrets.token_urlsafe(32)
    session = Session.objects.create(
        user=user,
        refresh_token_sha256=_hash_token(refresh_token),
        expires_at=timezone.now() + SESSION_LIFETIME,
    )
    return AuthTokens(_create_access_token(session), refresh_token)


def refresh_session(refresh_token: str) -> AuthTokens:
    now = timezone.now()
    sessions = Session.objects.filter(
        refresh_token_sha256=_hash_token(refresh_token), expires_at__gt=now
    )
    session = sessions.select_related("user").first()
    if session is None:
        raise NotAuthenticatedError
    sessions.update(expires_at=now + SESSION_LIFETIME)
    return AuthTokens(_create_access_token(session), refresh_token)


def revoke_session(refresh_token: str) -> None:
    Session.objects.filter(refresh_token_sha256=_hash_token(refresh_token)).delete()


def revoke_all_sessions(user: User) -> None:
    Session.objects.filter(user=user).delete()


def _create_access_token(session: Session) -> str:
    token = AccessToken.for_user(session.user)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def _hash_token(refresh_token: str) -> str:
    return hashlib.sha256(refresh_token.encode()).hexdigest()
