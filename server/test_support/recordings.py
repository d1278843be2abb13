"""Spoken fixtures, and audio files in the formats that phones and browsers record."""

from collections.abc import Iterable
from pathlib import Path

import av
import numpy as np

from transcription.audio import SAMPLE_RATE, Samples, open_audio, read_samples

FIXTURE_DIRECTORY = Path(__file__).parents[2] / "test-vectors" / "audio"
TWO_ROOMS_PATH = FIXTURE_DIRECTORY / "two-rooms.wav"
KITCHEN_SHORT_PATH = FIXTURE_DIRECTORY / "kitchen-short.wav"

CODECS_BY_SUFFIX = {".aac": "aac", ".m4a": "aac", ".wav": "pcm_s16le", ".webm": "libopus"}
BIT_RATE = 64_000


def load_samples(path: Path) -> Samples:
    with open_audio(path) as container:
        return np.concatenate(list(read_samples(container)))


def write_audio(
    path: Path, blocks: Iterable[Samples], sample_rate: int = 44_100, layout: str = "mono"
) -> Path:
    """Encode `blocks` in the format that the suffix of `path` names, and return `path`."""
    codec = CODECS_BY_SUFFIX[path.suffix]
    options = {"aac_coder": "fast"} if codec == "aac" else None
    with av.open(path, "w") as container:
        stream = container.add_stream(codec, sample_rate, options, layout=layout, bit_rate=BIT_RATE)
        assert isinstance(stream, av.AudioStream)
        for block in blocks:
            frame = av.AudioFrame.from_ndarray(block.reshape(1, -1), "fltp", "mono")
            frame.sample_rate = SAMPLE_RATE
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return path


def create_silence(duration_sec: float) -> Samples:
    return np.zeros(round(duration_sec * SAMPLE_RATE), np.float32)


def create_room_noise(duration_sec: float) -> Samples:
    noise = np.random.default_rng(0).normal(0, 0.003, round(duration_sec * SAMPLE_RATE))
    return noise.astype(np.float32)


def create_saw_noise(duration_sec: float) -> Samples:
    """A motor's sawtooth wave, whose pitch sags under load, over the hiss of the blade."""
    times = np.arange(round(duration_sec * SAMPLE_RATE)) / SAMPLE_RATE
    phases = np.cumsum(180 + 40 * np.sin(2 * np.pi * 0.3 * times)) / SAMPLE_RATE
    samples: Samples = (phases % 1 - 0.5 + 30 * create_room_noise(duration_sec)).astype(np.float32)
    return samples


def create_hammer_noise(duration_sec: float) -> Samples:
    """Two decaying impacts a second."""
    times = np.arange(round(duration_sec * SAMPLE_RATE)) / SAMPLE_RATE
    envelope = 1 + 60 * np.exp(-40 * (times % 0.5))
    samples: Samples = (envelope * create_room_noise(duration_sec)).astype(np.float32)
    return samples
