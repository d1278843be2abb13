"""Splits audio at pauses into windows that can be recognized independently."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass

import numpy as np

from transcription.audio import SAMPLE_RATE, Samples

# A call takes time quadratic in its length, and the model is most accurate on short utterances.
MIN_WINDOW_SEC = 10
MAX_WINDOW_SEC = 20
FRAME_SAMPLE_COUNT = SAMPLE_RATE // 100
# Longer than the silent closure of a stop consonant, so the quietest span is between words.
PAUSE_FRAME_COUNT = 30


@dataclass(frozen=True)
class Window:
    start_sec: float
    samples: Samples

    @property
    def end_sec(self) -> float:
        return self.start_sec + len(self.samples) / SAMPLE_RATE


def split_into_windows(blocks: Iterable[Samples]) -> Iterator[Window]:
    """Yield consecutive windows that hold every sample of `blocks` exactly once."""
    min_length, max_length = MIN_WINDOW_SEC * SAMPLE_RATE, MAX_WINDOW_SEC * SAMPLE_RATE
    buffer = np.empty(0, np.float32)
    start_index = 0
    for block in blocks:
        buffer = np.concatenate([buffer, block])
        while len(buffer) > max_length:
            length = min_length + find_pause(buffer[min_length:max_length])
            yield Window(start_index / SAMPLE_RATE, buffer[:length])
            buffer = buffer[length:]
            start_index += length
    if len(buffer):
        yield Window(start_index / SAMPLE_RATE, buffer)


def find_pause(samples: Samples) -> int:
    """Return the index of the middle of the quietest span of `samples`."""
    frame_energies = np.square(samples).reshape(-1, FRAME_SAMPLE_COUNT).sum(axis=1)
    span_energies = np.convolve(frame_energies, np.hanning(PAUSE_FRAME_COUNT), mode="valid")
    return (int(span_energies.argmin()) + PAUSE_FRAME_COUNT // 2) * FRAME_SAMPLE_COUNT
