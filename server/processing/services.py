"""The entry point that the API uses to hand a job to the worker."""

from uuid import uuid4

from jobs.models import Job, JobStatus
from processing.tasks import process_job
from sync.services import save_record


def start_processing(job: Job) -> None:
    """Start a new attempt for `job`, which has a recording, and make earlier ones obsolete.

    Call it inside `lock_account`. The task is deferred in that transaction, so a rollback drops it.
    """
    job.status = JobStatus.QUEUED if job.status == JobStatus.FAILED else JobStatus.TRANSCRIBING
    job.attempt_id = uuid4()
    job.failure_reason = None
    job.progress_pct = 0
    save_record(job, ["status", "attempt_id", "failure_reason", "progress_pct"])
    process_job.defer(user_id=str(job.user_id), job_id=str(job.id), attempt_id=str(job.attempt_id))
