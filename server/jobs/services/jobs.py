"""Saving and deleting jobs, and the status changes that a contractor asks for."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from accounts.models import User
from billing.services.usage import count_new_job, release_over_limit_jobs, require_within_limit
from config.errors import ApiError
from config.timestamps import get_current_time
from job_templates.services import resolve_template_reference
from jobs import storage
from jobs.models import APPROVED_STATUSES, ItemFlag, Job, JobStatus, Recording
from jobs.scope_hash import compute_scope_hash
from processing.services import start_processing
from sync import services as sync

STATUSES_WITH_SCOPE = (JobStatus.REVIEW, *APPROVED_STATUSES)


def put_job(user_id: UUID, job_id: UUID, values: Mapping[str, Any]) -> tuple[Job, bool]:
    values = dict(values)
    now = get_current_time()
    created_at = min(values.pop("created_at", now), now)
    with sync.lock_account(user_id):
        stored_job = sync.find_record_for_write(Job, user_id, job_id)
        if "template_id" in values:
            values["template_id"] = resolve_template_reference(user_id, values["template_id"])
        job = stored_job or Job(id=job_id, user_id=user_id, created_at=created_at)
        if stored_job is None:
            count_new_job(job)
        if sync.apply_write(job, values):
            sync.save_record(job)
    return job, stored_job is None


def delete_job(user_id: UUID, job_id: UUID) -> None:
    """Deletes the job with its children and files. Its tombstone stands for all of them."""
    with sync.lock_account(user_id):
        job = sync.find_record(Job, user_id, job_id)
        if job is not None:
            storage.delete_directory_on_commit(storage.get_job_directory(job))
            sync.delete_records([job])


def process_job(user: User, job_id: UUID) -> Job:
    """Retries a failed job. A job that is being processed, or has been, stays as it is."""
    release_over_limit_jobs(user)
    with sync.lock_account(user.id):
        job = sync.get_record_for_write(Job, user.id, job_id)
        require_within_limit(job)
        if not Recording.objects.filter(job=job).exists():
            raise ApiError(409, "invalid_status", "This job has no recording to process yet.")
        if job.status == JobStatus.FAILED:
            start_processing(job)
    return job


def start_manual_scope(user_id: UUID, job_id: UUID) -> Job:
    with sync.lock_account(user_id):
        job = sync.get_record_for_write(Job, user_id, job_id)
        if job.status in (JobStatus.DRAFT_RECORDING, JobStatus.FAILED):
            job.status = JobStatus.REVIEW
            job.failure_reason = None
            job.progress_pct = 0
            job.attempt_id = None
            sync.save_record(job)
        elif job.status not in STATUSES_WITH_SCOPE:
            raise ApiError(409, "invalid_status", "This job's recording is still being processed.")
    return job


def approve_job(user_id: UUID, job_id: UUID, scope_hash: str) -> Job:
    """Approves the scope if it is still the one with `scope_hash` that the contractor saw."""
    with sync.lock_account(user_id):
        job = sync.get_record_for_write(Job, user_id, job_id)
        _check_approval(job, scope_hash)
        if job.status == JobStatus.REVIEW:
            job.status = JobStatus.APPROVED
            job.approved_at = get_current_time()
            sync.save_record(job)
    return job


def _check_approval(job: Job, scope_hash: str) -> None:
    if job.status not in STATUSES_WITH_SCOPE:
        raise ApiError(409, "invalid_status", "This job has no scope to approve yet.")
    items = list(job.items.all())
    if compute_scope_hash(items) != scope_hash:
        message = "The scope changed on another phone. Review it and approve again."
        raise ApiError(409, "scope_changed", message)
    if any(item.flag != ItemFlag.NONE for item in items):
        raise ApiError(409, "open_flags", "Resolve every flagged item before approving.")
    if all(item.is_excluded for item in items):
        raise ApiError(409, "empty_scope", "Add at least one item before approving.")
