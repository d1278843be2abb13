from collections.abc import Callable
from pathlib import Path

from transcription.audio import open_audio, read_samples
from transcription.pool import RecognizerPool
from transcription.schema import Segment, Transcript
from transcription.speech_models import LANGUAGE
from transcription.windows import split_into_windows

ProgressCallback = Callable[[float], None]
"""Receives the seconds of audio that have been transcribed. It may raise to cancel the rest."""


def transcribe_file(
    pool: RecognizerPool, audio_path: Path, on_progress: ProgressCallback | None = None
) -> Transcript:
    """Transcribe the file while decoding it. Audio without speech gives no segments."""
    segments: list[Segment] = []
    with open_audio(audio_path) as container:
        windows = split_into_windows(read_samples(container))
        for window, window_segments in pool.recognize_windows(windows):
            segments.extend(window_segments)
            if on_progress:
                on_progress(window.end_sec)
    return Transcript(language=LANGUAGE, segments=segments)
