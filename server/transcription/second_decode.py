"""Recognizes lines again at another speed. A word that changes was probably misheard."""

from collections.abc import Sequence
from pathlib import Path

import av
import numpy as np
from av.container import InputContainer

from transcription.audio import SAMPLE_RATE, Samples, open_audio, read_samples
from transcription.pool import RecognizerPool
from transcription.schema import Segment
from transcription.windows import Window

SPEED_FACTOR = 1.06


def decode_again(pool: RecognizerPool, audio_path: Path, segments: Sequence[Segment]) -> list[str]:
    """Return a second text for each of `segments`. `audio_path` must be seekable, as M4A is."""
    with open_audio(audio_path) as container:
        windows = (Window(0, increase_speed(read_clip(container, each))) for each in segments)
        return [
            " ".join(line.text for line in lines) for _, lines in pool.recognize_windows(windows)
        ]


def read_clip(container: InputContainer, segment: Segment) -> Samples:
    container.seek(round(segment.start_sec * av.time_base))
    sample_count = round((segment.end_sec - segment.start_sec) * SAMPLE_RATE)
    clip = np.empty(0, np.float32)
    for block in read_samples(container):
        clip = np.concatenate([clip, block])
        if len(clip) >= sample_count:
            break
    return clip[:sample_count]


def increase_speed(samples: Samples) -> Samples:
    if not len(samples):
        return samples
    positions = np.arange(0, len(samples), SPEED_FACTOR)
    return np.asarray(np.interp(positions, np.arange(len(samples)), samples), np.float32)
