"""Settings of the worker: speech recognition, drafting and the task queue."""

from pathlib import Path

import environ

_env = environ.Env()

PROCESSOR_CLASS = "processing.speech_processor.SpeechProcessor"

SPEECH_MODEL = _env.str("SPEECH_MODEL")
SPEECH_MODEL_DIRECTORY = Path(
    _env.str("SPEECH_MODEL_DIRECTORY", default=str(Path(__file__).parents[2] / "speech_models"))
)
# None means one process per available core.
SPEECH_PROCESS_COUNT = _env.int("SPEECH_PROCESS_COUNT", default=None)

# An empty URL selects the built-in drafter.
DRAFTER_URL = _env.str("DRAFTER_URL", default="")
DRAFTER_MODEL = _env.str("DRAFTER_MODEL", default="default")
DRAFTER_API_KEY = _env.str("DRAFTER_API_KEY", default="")
DRAFTER_TIMEOUT_SEC = _env.float("DRAFTER_TIMEOUT_SEC", default=300)

WORKER_STALL_TIMEOUT_SEC = _env.float("WORKER_STALL_TIMEOUT_SEC", default=30)
PROCRASTINATE_WORKER_DEFAULTS = {
    # Concurrent jobs share one recognizer pool, so a long recording delays no short one.
    "concurrency": _env.int("WORKER_CONCURRENCY", default=4),
    "delete_jobs": "successful",
    "fetch_job_polling_interval": 2,
    "stalled_worker_timeout": WORKER_STALL_TIMEOUT_SEC,
    "update_heartbeat_interval": WORKER_STALL_TIMEOUT_SEC / 6,
}
