import logging
from uuid import UUID

from django.conf import settings
from procrastinate import JobContext, RetryStrategy
from procrastinate.contrib.django import app

from config.logs import add_log_context
from processing.attempt import Attempt, ObsoleteAttemptError
from processing.pipeline import run_attempt

logger = logging.getLogger(__name__)


# The retries are unlimited here because `run_attempt` counts them, and its last run has to record
# the failure even after a database outage.
@app.task(pass_context=True, retry=RetryStrategy(linear_wait=2))
def process_job(context: JobContext, user_id: str, job_id: str, attempt_id: str) -> None:
    attempt = Attempt(UUID(user_id), UUID(job_id), UUID(attempt_id))
    with add_log_context(job_id=job_id, attempt_id=attempt_id):
        try:
            run_attempt(attempt, previous_run_count=context.job.attempts)
        except ObsoleteAttemptError:
            logger.info("Discarded an obsolete attempt")
        except Exception:
            logger.exception("Processing crashed and will be retried")
            raise


# The sixth cron field is seconds. The priority gives this task the next free slot of a busy worker.
@app.periodic(cron="* * * * * */10")
@app.task(pass_context=True, priority=1)
async def recover_stalled_tasks(context: JobContext, timestamp: int) -> None:
    """Requeue the tasks of workers that have stopped sending heartbeats."""
    manager = context.app.job_manager
    stalled_tasks = await manager.get_stalled_jobs(
        seconds_since_heartbeat=settings.WORKER_STALL_TIMEOUT_SEC
    )
    for stalled_task in stalled_tasks:
        logger.warning("Requeuing stalled task %s", stalled_task.call_string)
        await manager.retry_job(stalled_task)
