"""Monthly job limits.

A job takes one slot of one month. A job that finds no free slot is stored as over the limit, and
takes its slot later, when an upgrade or a new month releases it.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from accounts.models import User
from billing.models import UsageRecord
from config.errors import ApiError
from jobs.models import Job, JobStatus
from processing.services import start_processing
from sync.services import lock_account, save_record

# How far back a job that was created offline can be counted.
MAX_BACKDATING = timedelta(days=14)


@dataclass(frozen=True)
class Usage:
    job_count: int
    monthly_job_limit: int | None
    resets_at: datetime


def get_usage(user: User, timestamp: datetime | None = None) -> Usage:
    """Returns the usage of the month that holds `timestamp` in the user's time zone."""
    local_time = (timestamp or timezone.now()).astimezone(ZoneInfo(user.time_zone))
    month_start = local_time.replace(day=1, hour=0, minute=0, second=0, microsecond=0, fold=0)
    next_month_start = (month_start + timedelta(days=32)).replace(day=1)
    job_count = UsageRecord.objects.filter(
        user=user, counted_at__gte=month_start, counted_at__lt=next_month_start
    ).count()
    return Usage(job_count, user.plan.monthly_job_limit, next_month_start)


def count_new_job(job: Job) -> None:
    """Counts `job` in the month of its creation, or else in the current one. Needs the lock.

    Sets `job.is_over_limit` if both are full. The caller saves the job.
    """
    user = _load_user(job.user_id)
    now = timezone.now()
    created_at = min(max(job.created_at, now - MAX_BACKDATING), now)
    job.is_over_limit = not (_claim_slot(user, job, created_at) or _claim_slot(user, job, now))


def release_over_limit_jobs(user: User) -> None:
    """Gives this month's free slots to the oldest over-limit jobs, and starts the queued ones."""
    with lock_account(user.id):
        current_user = _load_user(user.id)
        for job in Job.objects.filter(user=user, is_over_limit=True).order_by("created_at"):
            if not _claim_slot(current_user, job, timezone.now()):
                break
            job.is_over_limit = False
            save_record(job, ["is_over_limit"])
            if job.status == JobStatus.QUEUED:
                start_processing(job)


def require_within_limit(job: Job) -> None:
    if job.is_over_limit:
        raise ApiError(
            402,
            "plan_limit_reached",
            "This job is over your plan's monthly limit. It is saved, and will be ready to "
            "continue when you upgrade or when next month starts.",
        )


def _load_user(user_id: UUID) -> User:
    """Reads the plan again under the lock: it can change after the request is authenticated."""
    return User.objects.select_related("plan").get(id=user_id)


def _claim_slot(user: User, job: Job, counted_at: datetime) -> bool:
    job_limit = user.plan.monthly_job_limit
    if job_limit is not None and get_usage(user, counted_at).job_count >= job_limit:
        return False
    UsageRecord.objects.create(user=user, job_id=job.id, counted_at=counted_at)
    return True
