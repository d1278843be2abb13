"""Finds the transcript lines that sound like work but gave no item."""

import re
from collections.abc import Sequence

from drafting.lexicon.entries import WorkObject
from drafting.lexicon.tables import LOCATION_PREPOSITIONS
from drafting.parsing.sentences import Sentence, is_dictation
from drafting.parsing.terms import get_term
from drafting.schema import DraftItem
from drafting.validators.subjects import read_subject

NEARBY_SEGMENT_DISTANCE = 3
MIN_RECAP_OBJECT_COUNT = 4
DISMISSING_CUES = frozenset(["refusal", "retention", "completion", "recap"])


def list_objects(sentence: Sentence) -> list[WorkObject]:
    """Return the sentence's objects, without those that only locate something."""
    return [
        term.object_name.work_object
        for index, term in enumerate(sentence.terms)
        if term.object_name
        and LOCATION_PREPOSITIONS.isdisjoint(
            get_term(sentence.terms, index - step).text for step in (1, 2)
        )
    ]


def list_quantities(sentence: Sentence) -> set[float]:
    return {
        value
        for term in sentence.terms
        if term.measurement
        and (
            term.measurement.is_surface
            or (term.measurement.kind == "amount" and term.measurement.unit)
        )
        for value in term.measurement.values
    }


def list_counted_objects(sentence: Sentence) -> list[WorkObject]:
    """Return the objects of "four shutters" and "three new outlets"."""
    objects = []
    count = None
    for term in sentence.terms:
        if term.measurement and term.measurement.kind == "amount" and not term.measurement.unit:
            count = term.measurement
        elif count and term.object_name and term.object_name.is_plural:
            objects.append(term.object_name.work_object)
            count = None
        elif not (term.modifier or term.object_name or term.text in ("new", "more")):
            count = None
    return objects


def sounds_like_work(sentence: Sentence, is_terse: bool) -> bool:
    """In a terse dictation any object or quantity counts. Conversation needs two signs of work."""
    terms, cues = sentence.terms, sentence.cue_categories
    if sentence.is_question or not cues.isdisjoint(DISMISSING_CUES):
        return False
    has_object, has_quantity = bool(list_objects(sentence)), bool(list_quantities(sentence))
    if is_terse and (has_object or has_quantity):
        return True
    if "repetition" in cues or list_counted_objects(sentence):
        return True
    has_action = any(
        term.text == "new"
        or (term.verb_form and term.verb_form.action.verb and term.verb_form.inflection == "base")
        for term in terms
    )
    has_area = any(term.area for term in terms)
    if has_quantity:
        return has_object or has_action or has_area
    return has_action and (has_object or "commitment" in cues)


def list_item_numbers(item: DraftItem) -> set[float]:
    operands = re.findall(r"\d*\.?\d+", item.quantity_expression or "")
    return {item.quantity or 0, *map(float, operands)}


def find_possibly_missed_segments(
    sentences: Sequence[Sentence], items: Sequence[DraftItem]
) -> list[int]:
    objects_by_segment: dict[int | None, list[WorkObject]] = {}
    for item in items:
        objects = objects_by_segment.setdefault(item.source_segment_idx, [])
        objects += read_subject(item.description).objects
    drafted_numbers = {number for item in items for number in list_item_numbers(item)}

    drafted_objects = {item for objects in objects_by_segment.values() for item in objects}

    def is_drafted(work_object: WorkObject) -> bool:
        return any(work_object.is_related_to(other) for other in drafted_objects)

    def is_covered(sentence: Sentence) -> bool:
        """Return whether the sentence gave an item, recaps some, or only continues a nearby one."""
        if any(term.segment_index in objects_by_segment for term in sentence.terms):
            return True
        index, objects = sentence.terms[0].segment_index, list_objects(sentence)
        quantities = list_quantities(sentence)
        # Another item's equal number does not cover an object that no item names.
        is_quantity_drafted = bool(quantities) and quantities <= drafted_numbers
        if len(objects) >= MIN_RECAP_OBJECT_COUNT or (
            is_quantity_drafted and all(map(is_drafted, objects))
        ):
            return True
        nearby = range(index - NEARBY_SEGMENT_DISTANCE, index + NEARBY_SEGMENT_DISTANCE + 1)
        drafted = [item for other in nearby for item in objects_by_segment.get(other, [])]
        opens_area = any(term.area for term in sentence.terms[:4])
        return (
            bool(drafted)
            and not (opens_area or "repetition" in sentence.cue_categories)
            and all(
                any(work_object.is_related_to(other) for other in drafted)
                for work_object in objects
            )
        )

    is_terse = is_dictation(sentences)
    return sorted(
        {
            sentence.terms[0].segment_index
            for sentence in sentences
            if sounds_like_work(sentence, is_terse) and not is_covered(sentence)
        }
    )
