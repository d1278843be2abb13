"""Storing an uploaded recording and handing its job to the worker."""

import hashlib
from pathlib import Path
from uuid import UUID

from config.errors import ApiError, NotFoundError
from jobs import storage
from jobs.models import Job, JobStatus, Recording
from jobs.services.transcripts import delete_transcript
from processing.pipeline import NO_SPEECH_REASON
from processing.services import start_processing
from sync import services as sync
from transcription.errors import InvalidAudioError
from transcription.remux import remux_to_m4a

# The app stops at 90 minutes. The margin allows for a late stop.
MAX_DURATION_SEC = 92 * 60


def store_recording(
    user_id: UUID, job_id: UUID, recording_id: UUID, upload_path: Path
) -> Recording:
    """Stores the audio at `upload_path`. A repeated `recording_id` returns the stored one."""
    job = sync.get_record_for_write(Job, user_id, job_id)
    if stored_recording := _check_upload(job, recording_id):
        return stored_recording

    with storage.create_temporary_directory() as directory:
        # Remuxing takes seconds, so it runs before the lock and the checks are repeated after it.
        audio_path = directory / f"{recording_id}.m4a"
        recording = _remux_upload(recording_id, upload_path, audio_path)
        with sync.lock_account(user_id):
            job = sync.get_record_for_write(Job, user_id, job_id)
            if stored_recording := _check_upload(job, recording_id):
                return stored_recording
            _delete_previous_recording(job)
            destination_path = storage.get_job_directory(job) / audio_path.name
            recording.remote_key = storage.move_into_storage(audio_path, destination_path)
            recording.job = job
            recording.save(force_insert=True)
            _queue_job(job)
    return recording


def _check_upload(job: Job, recording_id: UUID) -> Recording | None:
    """Returns the recording if this upload is a repeat. Raises if `job` cannot take it."""
    recording = Recording.objects.select_related("job").filter(id=recording_id).first()
    if recording is None:
        if _can_take_new_recording(job):
            return None
        raise ApiError(409, "recording_exists", "This job already has a recording or a scope.")
    if recording.job.user_id != job.user_id:
        raise NotFoundError
    if recording.job_id != job.id:
        raise ApiError(409, "recording_exists", "This recording belongs to another job.")
    return recording


def _can_take_new_recording(job: Job) -> bool:
    """A stored recording that may hold speech is never replaced, as it is the only copy."""
    if job.status == JobStatus.FAILED:
        return job.failure_reason == NO_SPEECH_REASON
    return job.status == JobStatus.DRAFT_RECORDING


def _remux_upload(recording_id: UUID, upload_path: Path, audio_path: Path) -> Recording:
    try:
        duration_sec = remux_to_m4a(upload_path, audio_path, MAX_DURATION_SEC)
    except InvalidAudioError as error:
        raise ApiError(422, "invalid_audio", str(error)) from error
    return Recording(
        id=recording_id,
        sha256=_compute_checksum(upload_path, "sha256"),
        md5=_compute_checksum(upload_path, "md5"),
        size_bytes=upload_path.stat().st_size,
        duration_sec=round(duration_sec),
    )


def _compute_checksum(path: Path, algorithm: str) -> str:
    with path.open("rb") as file:
        return hashlib.file_digest(file, algorithm).hexdigest()


def _delete_previous_recording(job: Job) -> None:
    recording = Recording.objects.filter(job=job).first()
    if recording is not None:
        storage.delete_file_on_commit(recording.remote_key)
        recording.delete()
        delete_transcript(job)


def _queue_job(job: Job) -> None:
    if job.is_over_limit:
        job.status = JobStatus.QUEUED
        sync.save_record(job, ["status"])
    else:
        start_processing(job)
