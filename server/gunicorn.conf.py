"""gunicorn reads this file when it is started in this directory."""

import gc
import logging
import os

from config.logs import JsonFormatter

wsgi_app = "config.wsgi:application"
bind = os.environ.get("BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", min(os.cpu_count() or 1, 4)))
# A slow upload or audio download occupies a thread, and each thread has a database connection.
worker_class = "gthread"
threads = int(os.environ.get("WEB_THREADS", 8))
# Loading first makes a missing setting stop gunicorn at once.
preload_app = True
keepalive = 75
graceful_timeout = 60
control_socket_disable = True


def when_ready(server: object) -> None:
    """Exempts the preloaded code from garbage collection, whose full passes stall requests."""
    gc.freeze()


def remove_request_uri(record: logging.LogRecord) -> bool:
    """gunicorn's own error message quotes the URI, which can hold a token."""
    if str(record.msg).startswith("Error handling request"):
        record.msg, record.args = "Error handling request", ()
    return True


# There is no access log here: config.middleware logs each request without its query string.
logconfig_dict = {
    "formatters": {"json": {"()": JsonFormatter}},
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "filters": [remove_request_uri],
        }
    },
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        "gunicorn.error": {"handlers": ["console"], "level": "INFO", "propagate": False},
        "gunicorn.access": {"level": "CRITICAL", "propagate": False},
    },
}
