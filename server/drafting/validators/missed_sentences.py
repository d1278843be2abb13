"""Flags a dictated sentence that gave no item, in a line that gave others.

The recognizer puts fluent speech into lines of several sentences, and only a line with no item can
be marked as possibly missed.
"""

from collections.abc import Sequence

from drafting.parsing.sentences import Sentence, is_dictation
from drafting.schema import DraftItem
from drafting.validators.flags import add_flag
from drafting.validators.missed_lines import (
    list_item_numbers,
    list_objects,
    list_quantities,
    sounds_like_work,
)
from drafting.validators.subjects import read_subject

MAX_QUOTED_TERM_COUNT = 8


def list_missed_sentences(
    sentences: Sequence[Sentence], items: Sequence[DraftItem]
) -> list[Sentence]:
    """Return the work-like sentences with an object or a quantity, of which `items` hold none."""
    drafted_numbers = {number for item in items for number in list_item_numbers(item)}
    drafted_objects = {each for item in items for each in read_subject(item.description).objects}

    def is_missed(sentence: Sentence) -> bool:
        objects, quantities = list_objects(sentence), list_quantities(sentence)
        return (
            bool(objects or quantities)
            and drafted_numbers.isdisjoint(quantities)
            and not any(each.is_related_to(other) for each in objects for other in drafted_objects)
        )

    return [
        each for each in sentences if sounds_like_work(each, is_terse=False) and is_missed(each)
    ]


def flag_missed_sentences(
    sentences: Sequence[Sentence], items: Sequence[DraftItem]
) -> list[DraftItem]:
    """Return `items`, with each missed sentence quoted in a flag on the first item of its line."""
    result = list(items)
    if not is_dictation(sentences):
        return result
    source_indexes = [item.source_segment_idx for item in items]
    for sentence in list_missed_sentences(sentences, items):
        if sentence.terms[0].segment_index in source_indexes:
            index = source_indexes.index(sentence.terms[0].segment_index)
            opening = " ".join(term.text for term in sentence.terms[:MAX_QUOTED_TERM_COUNT])
            reason = f"“{opening}…” gave no item. Add one if it is work."
            result[index] = add_flag(result[index], "unclear", reason)
    return result
