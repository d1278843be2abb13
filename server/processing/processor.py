"""The slow steps of processing, behind the interface that `PROCESSOR_CLASS` selects."""

import threading
from collections.abc import Callable, Sequence
from functools import cache
from pathlib import Path
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from drafting.schema import ChecklistTask, Draft
from transcription.schema import Segment, Transcript


class Processor(Protocol):
    def warm_up(self) -> None: ...

    def transcribe_audio(
        self, audio_path: Path, on_progress: Callable[[float], None]
    ) -> Transcript: ...

    def draft_scope(
        self, audio_path: Path, segments: Sequence[Segment], checklist: Sequence[ChecklistTask]
    ) -> Draft: ...


_creation_lock = threading.Lock()


def get_processor() -> Processor:
    """Return this process's one processor. The API never calls this, so it loads no model."""
    with _creation_lock:
        return _create_processor(settings.PROCESSOR_CLASS)


@cache
def _create_processor(class_path: str) -> Processor:
    processor: Processor = import_string(class_path)()
    return processor
