"""Builds transcripts and drafts from lines of speech."""

from collections.abc import Sequence

from drafting.builtin import draft_items
from drafting.pipeline import build_draft
from drafting.schema import ChecklistTask, Draft, DraftItem
from transcription.schema import Segment


def build_segments(*lines: str) -> list[Segment]:
    return [
        Segment(start_sec=5 * index, end_sec=5 * index + 4, text=line)
        for index, line in enumerate(lines)
    ]


def draft_lines(*lines: str, checklist: Sequence[ChecklistTask] = ()) -> Draft:
    return build_draft(build_segments(*lines), checklist, draft_items)


def list_included_items(*lines: str) -> list[DraftItem]:
    return [item for item in draft_lines(*lines).items if not item.is_excluded]


def list_excluded_items(*lines: str) -> list[DraftItem]:
    return [item for item in draft_lines(*lines).items if item.is_excluded]


def list_descriptions(*lines: str) -> list[str]:
    return [item.description for item in list_included_items(*lines)]
