"""One JSON object for each log record, with the ids of the current request and job."""

import json
import logging
import traceback
from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar
from datetime import UTC, datetime

_context_ids: ContextVar[dict[str, str] | None] = ContextVar("context_ids", default=None)


@contextmanager
def add_log_context(**ids: object) -> Iterator[None]:
    """Adds `ids`, such as `job_id`, to every record that is logged inside the block."""
    added_ids = {name: str(value) for name, value in ids.items()}
    token = _context_ids.set({**(_context_ids.get() or {}), **added_ids})
    try:
        yield
    finally:
        _context_ids.reset(token)


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **(_context_ids.get() or {}),
            **getattr(record, "ids", {}),
        }
        if record.exc_info and record.exc_info[1]:
            entry["exception"] = _format_exception(record.exc_info[1])
        return json.dumps(entry)


def _format_exception(exception: BaseException) -> str:
    """Returns the type and stack of `exception` and its causes, without their messages.

    Database and validation errors quote the values that they refused, such as transcript text.
    """
    stack = "".join(traceback.format_tb(exception.__traceback__))
    text = f"{type(exception).__module__}.{type(exception).__qualname__}\n{stack}"
    cause = exception.__cause__
    return f"{text}Caused by {_format_exception(cause)}" if cause else text
