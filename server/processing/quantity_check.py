"""Flags a quantity whose number the recognizer does not hear the same way twice."""

import re
from collections.abc import Callable, Sequence

from drafting.parsing.numbers import format_number
from drafting.parsing.sentences import find_numbers
from drafting.schema import Draft, DraftItem
from drafting.validators.flags import add_flag
from transcription.schema import Segment

SecondDecoder = Callable[[Sequence[Segment]], list[str]]

# Where an item's number is looked for, relative to its source segment, most likely first.
SEGMENT_OFFSETS = (0, 1, 2, -1, 3, -2, 4)


def flag_unstable_quantities(
    draft: Draft, segments: Sequence[Segment], decode_again: SecondDecoder
) -> Draft:
    sources_by_item = [find_number_sources(item, segments) for item in draft.items]
    indexes = sorted({index for sources in sources_by_item for index in sources.values()})
    texts = dict(zip(indexes, decode_again([segments[index] for index in indexes]), strict=True))
    items = [
        _check_item(item, sources, texts)
        for item, sources in zip(draft.items, sources_by_item, strict=True)
    ]
    return draft.model_copy(update={"items": items})


def find_number_sources(item: DraftItem, segments: Sequence[Segment]) -> dict[float, int]:
    """Map each spoken number behind an unflagged quantity to the index of its segment."""
    source_index = item.source_segment_idx
    if (
        item.flag != "none"
        or item.is_excluded
        or item.quantity in (None, 1)
        or source_index is None
    ):
        return {}
    operands = re.findall(r"\d*\.?\d+", (item.quantity_expression or "").replace(",", ""))
    numbers = [float(operand) for operand in operands] or [item.quantity]
    sources: dict[float, int] = {}
    for offset in SEGMENT_OFFSETS:
        index = source_index + offset
        if 0 <= index < len(segments):
            for number in find_numbers(segments[index].text):
                if number in numbers:
                    sources.setdefault(number, index)
    return sources


def _check_item(item: DraftItem, sources: dict[float, int], texts: dict[int, str]) -> DraftItem:
    for number, index in sources.items():
        if number not in find_numbers(texts[index]):
            reason = f"“{format_number(number)}” was hard to hear. Play the line and confirm it."
            return add_flag(item, "unclear", reason)
    return item
