"""Tokens that let a media player fetch one recording for longer than an access token lasts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from urllib.parse import urlencode
from uuid import UUID

from django.core import signing
from django.urls import reverse

from accounts.models import Session
from config.errors import NotAuthenticatedError, NotFoundError
from config.timestamps import get_current_time
from jobs.models import Recording

AUDIO_TOKEN_LIFETIME = timedelta(hours=6)
AUDIO_TOKEN_SALT = "jobs.audio"


@dataclass(frozen=True)
class AudioUrl:
    url: str
    expires_at: datetime


def get_recording(user_id: UUID, job_id: UUID) -> Recording:
    recording = Recording.objects.filter(job_id=job_id, job__user_id=user_id).first()
    if recording is None:
        raise NotFoundError
    return recording


def create_audio_url(recording: Recording, session_id: str) -> AudioUrl:
    token = signing.dumps([str(recording.id), session_id], salt=AUDIO_TOKEN_SALT)
    path = reverse("audio", kwargs={"id": recording.job_id})
    expires_at = get_current_time().replace(microsecond=0) + AUDIO_TOKEN_LIFETIME
    return AudioUrl(f"{path}?{urlencode({'token': token})}", expires_at)


def get_recording_for_token(token: str, job_id: UUID) -> Recording:
    """The token is valid until it expires or the session that asked for it ends."""
    try:
        recording_id, session_id = signing.loads(
            token, salt=AUDIO_TOKEN_SALT, max_age=AUDIO_TOKEN_LIFETIME
        )
    except signing.BadSignature as error:
        raise NotAuthenticatedError from error
    session = Session.objects.filter(id=session_id).first()
    if session is None:
        raise NotAuthenticatedError
    recording = get_recording(session.user_id, job_id)
    if str(recording.id) != recording_id:
        raise NotFoundError
    return recording
