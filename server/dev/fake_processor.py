"""A processor that ignores the audio. FAKE_PROCESSOR=1 selects it in the development settings."""

from collections.abc import Callable, Sequence
from pathlib import Path

from drafting.schema import ChecklistTask, Draft, DraftItem
from transcription.schema import Segment, Transcript

TRANSCRIPT = Transcript(
    segments=[
        Segment(start_sec=0, end_sec=4, text="In the kitchen, paint the walls, 400 square feet."),
        Segment(start_sec=4, end_sec=8, text="New countertops, either quartz or granite."),
        Segment(start_sec=8, end_sec=12, text="In the hall bath, replace the toilet."),
    ]
)

DRAFT = Draft(
    items=[
        DraftItem(
            area="Kitchen",
            trade="Painting",
            description="Paint walls",
            quantity=400,
            unit="sq ft",
            source_segment_idx=0,
        ),
        DraftItem(
            area="Kitchen",
            trade="Countertops",
            description="Install countertops",
            flag="unclear",
            flag_reason="Confirm the material: quartz or granite.",
            source_segment_idx=1,
        ),
        DraftItem(
            area="Hall bath",
            trade="Plumbing",
            description="Replace toilet",
            quantity=1,
            unit="each",
            source_segment_idx=2,
        ),
        DraftItem(
            area="Hall bath",
            trade="General",
            description="Haul away debris",
            flag="assumed",
            flag_reason="Not mentioned in the walkthrough.",
        ),
    ]
)


class FakeProcessor:
    def warm_up(self) -> None:
        pass

    def transcribe_audio(
        self, audio_path: Path, on_progress: Callable[[float], None]
    ) -> Transcript:
        return TRANSCRIPT

    def draft_scope(
        self, audio_path: Path, segments: Sequence[Segment], checklist: Sequence[ChecklistTask]
    ) -> Draft:
        return DRAFT
