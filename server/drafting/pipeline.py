"""Runs a drafter and validates its items."""

from collections.abc import Sequence

from drafting.parsing.sentences import parse_sentences
from drafting.schema import (
    MAX_ITEM_COUNT,
    ChecklistTask,
    Draft,
    Drafter,
    DraftItem,
    InvalidDraftError,
)
from drafting.validators.checklist import list_checklist_items
from drafting.validators.grounding import check_grounding, list_spoken_numbers
from drafting.validators.missed_lines import find_possibly_missed_segments
from drafting.validators.missed_sentences import flag_missed_sentences
from drafting.validators.quantities import check_plausibility, round_quantity
from transcription.schema import Segment


def run_drafter(
    segments: Sequence[Segment], checklist: Sequence[ChecklistTask], drafter: Drafter
) -> list[DraftItem]:
    try:
        return drafter(segments, checklist)
    except InvalidDraftError:
        return drafter(segments, checklist)


def build_draft(
    segments: Sequence[Segment], checklist: Sequence[ChecklistTask], drafter: Drafter
) -> Draft:
    """Return the validated draft. Raises `InvalidDraftError` if `drafter` raises it twice."""
    drafted_items = run_drafter(segments, checklist, drafter)
    sentences = parse_sentences(segments)
    spoken_numbers = list_spoken_numbers(sentences)
    items = [
        check_plausibility(check_grounding(round_quantity(item), len(segments), spoken_numbers))
        for item in drafted_items[:MAX_ITEM_COUNT]
    ]
    items = flag_missed_sentences(sentences, items)
    missed_indexes = find_possibly_missed_segments(sentences, items)
    checklist_items = list_checklist_items(checklist, items, sentences)
    return Draft(
        items=[*items, *checklist_items][:MAX_ITEM_COUNT],
        possibly_missed_segment_indexes=missed_indexes,
    )
