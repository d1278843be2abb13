"""Every database write of the worker. Each one commits only while its attempt is current."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from decimal import Decimal
from uuid import UUID

from drafting.schema import Draft, DraftItem
from jobs.models import Job, JobStatus, ScopeItem
from jobs.services.transcripts import load_transcript, save_transcript
from sync.services import AccountDeletedError, create_records, lock_account, save_record
from transcription.schema import Transcript

PROCESSING_STATUSES = (JobStatus.QUEUED, JobStatus.TRANSCRIBING, JobStatus.DRAFTING)
MIN_PROGRESS_INTERVAL_SEC = 0.5
QUANTITY_PRECISION = Decimal("0.001")


class ObsoleteAttemptError(Exception):
    """The job was deleted, finished or restarted after this attempt was deferred."""


class Attempt:
    def __init__(self, user_id: UUID, job_id: UUID, attempt_id: UUID) -> None:
        self._user_id = user_id
        self._current_job = Job.objects.filter(
            id=job_id, attempt_id=attempt_id, status__in=PROCESSING_STATUSES
        ).select_related("recording", "template")
        self._next_progress_time = 0.0

    def start_transcribing(self) -> Job:
        with self._lock_job() as job:
            _set_status(job, JobStatus.TRANSCRIBING)
        return job

    def report_progress(self, fraction: float) -> None:
        if time.monotonic() < self._next_progress_time:
            return
        self._next_progress_time = time.monotonic() + MIN_PROGRESS_INTERVAL_SEC
        progress_pct = min(round(fraction * 100), 100)
        with self._lock_job() as job:
            if progress_pct > job.progress_pct:
                job.progress_pct = progress_pct
                save_record(job, ["progress_pct"])

    def start_drafting(self, transcript: Transcript) -> tuple[Job, Transcript]:
        """Store `transcript` unless the job has one, and return the job and its transcript.

        A worker that was presumed dead can still finish. Items index the stored transcript, so
        the first one stays.
        """
        with self._lock_job() as job:
            stored_transcript = load_transcript(job)
            if stored_transcript is None:
                save_transcript(job, transcript)
            _set_status(job, JobStatus.DRAFTING)
        return job, stored_transcript or transcript

    def save_draft(self, draft: Draft) -> None:
        with self._lock_job() as job:
            first_sort_order = job.items.count()
            create_records(
                [
                    _build_item(job, item, sort_order)
                    for sort_order, item in enumerate(draft.items, first_sort_order)
                ]
            )
            job.status = JobStatus.REVIEW
            job.progress_pct = 100
            job.possibly_missed_segment_indexes = draft.possibly_missed_segment_indexes
            save_record(job, ["status", "progress_pct", "possibly_missed_segment_indexes"])

    def save_failure(self, failure_reason: str) -> None:
        with self._lock_job() as job:
            job.status = JobStatus.FAILED
            job.failure_reason = failure_reason
            save_record(job, ["status", "failure_reason"])

    @contextmanager
    def _lock_job(self) -> Iterator[Job]:
        try:
            with lock_account(self._user_id):
                job = self._current_job.first()
                if job is None:
                    raise ObsoleteAttemptError
                yield job
        except AccountDeletedError as error:
            raise ObsoleteAttemptError from error


def _set_status(job: Job, status: JobStatus) -> None:
    job.status = status
    job.progress_pct = 0
    save_record(job, ["status", "progress_pct"])


def _build_item(job: Job, item: DraftItem, sort_order: int) -> ScopeItem:
    values = item.model_dump(by_alias=False)
    if item.quantity is not None:
        values["quantity"] = Decimal(str(item.quantity)).quantize(QUANTITY_PRECISION)
    return ScopeItem(user_id=job.user_id, job=job, sort_order=sort_order, **values)
