"""Synthetic audio in the recorder's format."""

from io import BytesIO

import av
import numpy as np

SAMPLE_RATE = 16_000


def encode_tone(duration_sec):
    """Returns a 440 Hz tone as ADTS AAC."""
    times = np.arange(int(duration_sec * SAMPLE_RATE)) / SAMPLE_RATE
    samples = (0.3 * np.sin(2 * np.pi * 440 * times)).astype(np.float32)
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
    frame.sample_rate = SAMPLE_RATE
    buffer = BytesIO()
    with av.open(buffer, "w", format="adts") as container:
        stream = container.add_stream("aac", SAMPLE_RATE, layout="mono")
        container.mux(stream.encode(frame) + stream.encode(None))
    return buffer.getvalue()
