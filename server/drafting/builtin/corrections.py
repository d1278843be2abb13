"""Follows a quantity through the corrections after it: "four cans", then "make that six"."""

import re
from collections.abc import Sequence
from dataclasses import replace
from functools import lru_cache

from drafting.builtin.context import Context, is_topic
from drafting.builtin.readings import Reading, list_units
from drafting.builtin.tasks import Task
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

MAX_CORRECTION_SENTENCE_DISTANCE = 9
RATIO_RANGE = (0.45, 2.6)
LEAD_PATTERN = re.compile(
    r"(\b(make|makes|call) (that|it)|that makes"
    r"|\b(bump|take|takes|bring|brings|puts|change)\b.* (to|at)"
    r"|\bso( (that|it|we|\w+) ('s|is|are at))?|\b(actually|no|sorry|mean)( ,)?( (it|that) 's)?"
    r"|\b(better|let us) (do|say|go|make it)|\bthat one 's)( (about|really|all))?$"
)
TRAIL_PATTERN = re.compile(
    r"(, )?(total|altogether|all together|all told|in all|then|even|it is)\b|, not "
)
FILLER_WORDS = frozenset(["okay", "yeah", "right", "oh", "so", "all", "yep", "fine", ",", "."])


# Every task near a number asks about it.
@lru_cache(maxsize=256)
def is_restatement(sentence: Sentence, position: int) -> bool:
    """Return whether the number is worded as the new value of an earlier one."""
    texts = [term.text for term in sentence.terms]
    others = [*texts[:position], *texts[position + 1 :]]
    return bool(
        LEAD_PATTERN.search(" ".join(texts[max(position - 7, 0) : position]))
        or TRAIL_PATTERN.match(" ".join(texts[position + 1 : position + 4]))
        or FILLER_WORDS.issuperset(others)
    )


def starts_other_work(task: Task, context: Context, sentence: Sentence) -> bool:
    """Return whether the sentence states another task, to which later numbers then belong."""
    for mention in context.list_mentions_in(sentence):
        other = context.task_by_mention[mention]
        is_stated = mention is other.anchor or (mention.origin == "noun" and is_topic(mention))
        is_same_work = other.work_object.is_related_to(task.work_object) and other.stage in (
            "",
            task.stage,
        )
        if is_stated and context.probabilities[other] > 0.5 and not is_same_work:
            return True
    return False


def is_count_of_other(task: Task, sentence: Sentence, position: int) -> bool:
    name = get_term(sentence.terms, position + 1).object_name
    return name is not None and not name.work_object.is_related_to(task.work_object)


def restate_reading(
    task: Task, reading: Reading, sentence: Sentence, position: int
) -> Reading | None:
    measurement = sentence.terms[position].measurement
    if (
        measurement is None
        or measurement.kind != "amount"
        or sentence.terms[position].text == "one"
    ):
        return None
    value = measurement.values[0]
    units = list_units(measurement.unit, task.work_object.units)
    if reading.unit == "sq ft" and units == ["sq yd"] and 0.8 <= 9 * value / reading.value <= 1.5:
        return Reading(value, "sq yd", reading.method)
    has_unit = measurement.unit is None or reading.unit in units
    if not (has_unit and RATIO_RANGE[0] <= value / reading.value <= RATIO_RANGE[1]):
        return None
    return reading if value == reading.value else replace(reading, value=value, expression=None)


def list_restatements(
    task: Task, context: Context, source: Sentence, source_position: int
) -> list[tuple[Sentence, int]]:
    """Return the sentence and position of each restated number that can still be about the task."""
    restatements = []
    for sentence in context.sentences[
        source.index : source.index + MAX_CORRECTION_SENTENCE_DISTANCE + 1
    ]:
        if sentence is source:
            positions = [item for item in sentence.measurement_positions if item > source_position]
        elif starts_other_work(task, context, sentence):
            break
        elif (
            "price"
            in sentence.cue_categories | context.sentences[sentence.index - 1].cue_categories
        ):
            continue
        else:
            positions = list(sentence.measurement_positions)
        restatements += [
            (sentence, position)
            for position in positions
            if is_restatement(sentence, position)
            and not is_count_of_other(task, sentence, position)
        ]
    return restatements


def apply_corrections(
    task: Task, reading: Reading, restatements: Sequence[tuple[Sentence, int]]
) -> Reading:
    """Return the last value that `restatements` give for `reading`."""
    for sentence, position in restatements:
        reading = restate_reading(task, reading, sentence, position) or reading
    return reading
