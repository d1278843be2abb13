import time
from collections.abc import Callable

POLL_INTERVAL_SEC = 0.2


def wait_until(condition: Callable[[], object], timeout_sec: float = 120) -> None:
    deadline = time.monotonic() + timeout_sec
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout_sec} s")
        time.sleep(POLL_INTERVAL_SEC)
