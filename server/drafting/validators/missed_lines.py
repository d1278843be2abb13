"""Finds the transcript lines that sound like work but gave no item."""

from collections.abc import Sequence

from drafting.parsing.sentences import Sentence
from drafting.schema import DraftItem
from drafting.validators.subjects import read_subject

NEARBY_SEGMENT_DISTANCE = 2
DISMISSING_CUES = frozenset(["refusal", "retention", "completion", "recap"])


def sounds_like_work(sentence: Sentence) -> bool:
    terms = sentence.terms
    if sentence.is_question or sentence.cue_categories & DISMISSING_CUES:
        return False
    has_object = any(term.object_name for term in terms)
    has_action = any(
        term.text == "new" or (term.verb_form and term.verb_form.action.verb) for term in terms
    )
    has_quantity = any(
        term.measurement and term.measurement.kind == "amount" and term.measurement.unit
        for term in terms
    )
    is_committed = "commitment" in sentence.cue_categories
    return sum([has_object, has_action, has_quantity, is_committed]) >= 2 and (
        has_action or has_quantity
    )


def find_possibly_missed_segments(
    sentences: Sequence[Sentence], items: Sequence[DraftItem]
) -> list[int]:
    sources = {item.source_segment_idx for item in items}
    drafted_names = {
        name
        for item in items
        for work_object in read_subject(item.description).objects
        for name in (work_object.name, *work_object.parent_names)
    }
    missed_indexes = set()
    for sentence in filter(sounds_like_work, sentences):
        index = sentence.terms[0].segment_index
        if any(term.segment_index in sources for term in sentence.terms):
            continue
        names = {term.object_name.work_object.name for term in sentence.terms if term.object_name}
        nearby = range(index - NEARBY_SEGMENT_DISTANCE, index + NEARBY_SEGMENT_DISTANCE + 1)
        continues_item = not sources.isdisjoint(nearby) and names <= drafted_names
        is_recap = len(names & drafted_names) >= 3
        if not (continues_item or is_recap):
            missed_indexes.add(index)
    return sorted(missed_indexes)
