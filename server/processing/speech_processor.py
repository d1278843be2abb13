import atexit
from collections.abc import Sequence
from functools import partial
from pathlib import Path

from django.conf import settings

from drafting.pipeline import build_draft
from drafting.schema import ChecklistTask, Draft
from processing.drafter import create_drafter
from processing.quantity_check import flag_unstable_quantities
from transcription.pool import RecognizerPool
from transcription.schema import Segment, Transcript
from transcription.second_decode import decode_again
from transcription.speech_models import find_model
from transcription.transcribe import ProgressCallback, transcribe_file


class SpeechProcessor:
    """Real speech recognition and drafting."""

    def __init__(self) -> None:
        model = find_model(settings.SPEECH_MODEL, settings.SPEECH_MODEL_DIRECTORY)
        self._pool = RecognizerPool(model, settings.SPEECH_PROCESS_COUNT)
        atexit.register(self._pool.close)

    def warm_up(self) -> None:
        self._pool.warm_up()

    def transcribe_audio(
        self, audio_path: Path, on_progress: ProgressCallback | None = None
    ) -> Transcript:
        return transcribe_file(self._pool, audio_path, on_progress)

    def draft_scope(
        self, audio_path: Path, segments: Sequence[Segment], checklist: Sequence[ChecklistTask]
    ) -> Draft:
        draft = build_draft(segments, checklist, create_drafter())
        return flag_unstable_quantities(
            draft, segments, partial(decode_again, self._pool, audio_path)
        )
