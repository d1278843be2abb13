"""A pool of recognizer processes that stays loaded between recordings.

Moonshine's voice detector is one stateful object per process, so threads cannot share it.
"""

import multiprocessing
import os
import signal
import threading
from collections import deque
from collections.abc import Iterable, Iterator
from concurrent.futures import Future, ProcessPoolExecutor
from concurrent.futures.process import BrokenProcessPool

import numpy as np

from transcription.recognizer import load_transcriber, recognize_window
from transcription.schema import Segment
from transcription.speech_models import SpeechModel
from transcription.windows import Window

# Enough to keep every process busy while the oldest window finishes. It bounds memory, and lets
# the windows of concurrent recordings alternate.
PENDING_WINDOWS_PER_PROCESS = 3


class RecognizerPool:
    """Safe to use from several threads. Processes start on first use."""

    def __init__(self, model: SpeechModel, process_count: int | None = None) -> None:
        self._model = model
        self._process_count = process_count or count_available_cores()
        self._lock = threading.Lock()
        self._executor = self._create_executor()

    def warm_up(self) -> None:
        """Start the processes now, so that the first recording does not wait for the model."""
        empty_window = Window(0, np.empty(0, np.float32))
        list(self.recognize_windows([empty_window] * self._process_count))

    def recognize_windows(
        self, windows: Iterable[Window]
    ) -> Iterator[tuple[Window, list[Segment]]]:
        """Yield each window with its segments, in order."""
        pending: deque[tuple[Window, Future[list[Segment]]]] = deque()
        try:
            for window in windows:
                pending.append((window, self._submit_window(window)))
                if len(pending) >= PENDING_WINDOWS_PER_PROCESS * self._process_count:
                    yield self._wait_for_result(*pending.popleft())
            while pending:
                yield self._wait_for_result(*pending.popleft())
        finally:
            for _, future in pending:
                future.cancel()

    def close(self) -> None:
        self._executor.shutdown(cancel_futures=True)

    def _wait_for_result(
        self, window: Window, future: Future[list[Segment]]
    ) -> tuple[Window, list[Segment]]:
        try:
            return window, future.result()
        except BrokenProcessPool:
            # One dead process fails every pending window. A second failure is raised.
            return window, self._submit_window(window).result()

    def _submit_window(self, window: Window) -> Future[list[Segment]]:
        with self._lock:
            try:
                return self._executor.submit(recognize_window, self._model, window)
            except BrokenProcessPool:
                self._executor = self._create_executor()
                return self._executor.submit(recognize_window, self._model, window)

    def _create_executor(self) -> ProcessPoolExecutor:
        return ProcessPoolExecutor(
            self._process_count,
            mp_context=multiprocessing.get_context("spawn"),
            initializer=_initialize_process,
            initargs=(self._model,),
        )


def count_available_cores() -> int:
    if hasattr(os, "sched_getaffinity"):
        return len(os.sched_getaffinity(0))
    return os.cpu_count() or 1


def _initialize_process(model: SpeechModel) -> None:
    # Ctrl-C reaches the whole process group. The parent finishes its jobs and then stops the pool.
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    threading.Thread(target=_exit_with_parent, daemon=True).start()
    load_transcriber(model)


def _exit_with_parent() -> None:
    """A parent that is killed cannot stop its pool, so each process watches it."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(1)
