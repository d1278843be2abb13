"""Applies the corrections that come after the talk has moved on from their task."""

import math
from collections.abc import Iterator
from dataclasses import replace

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context
from drafting.builtin.corrections import (
    MAX_CORRECTION_SENTENCE_DISTANCE,
    list_restatements,
    restate_reading,
)
from drafting.builtin.mentions import Mention
from drafting.builtin.quantities import Quantity
from drafting.builtin.readings import Reading, combine_readings
from drafting.builtin.spoken_measurements import SpokenMeasurement, list_readings
from drafting.builtin.tasks import Task
from drafting.parsing.measurements import Measurement
from drafting.parsing.sentences import Sentence

MAX_SENTENCE_DISTANCE = 120
MAX_RESTATEMENT_SENTENCE_DISTANCE = 2
MAX_SIDE_RATIO = 1.35
MAX_LEAD_LENGTH = 3
ORDINALS = {"second": 2, "third": 3, "fourth": 4, "fifth": 5, "sixth": 6}

Correction = tuple[Sentence, int]
"""The sentence and the position of the corrected number."""


def list_quoting_corrections(
    task: Task, context: Context, reading: Reading, source: SpokenMeasurement
) -> Iterator[Correction]:
    """Yield the corrections that quote the old number: "ten lights, not eight"."""
    old_values = source.measurement.values if reading.method == "area" else (reading.value,)
    for revision in context.revisions.get(old_values, []):
        names = [term.object_name for term in revision.sentence.terms if term.object_name]
        distance = revision.sentence.index - source.sentence.index
        is_named = any(name.work_object.is_related_to(task.work_object) for name in names)
        # A small count is too common to identify its task from afar.
        is_identified = is_named or (not names and distance <= 3) or math.prod(old_values) > 12
        if is_identified and 0 <= distance <= MAX_SENTENCE_DISTANCE:
            yield revision.sentence, revision.position


def differs_in_one_side(old: Measurement, new: Measurement) -> bool:
    if new.kind != "dimensions" or min(new.values) <= 0:
        return False
    ratios = sorted(
        max(sides) / min(sides) for sides in zip(old.values[:2], new.values[:2], strict=True)
    )
    return ratios[0] == 1 < ratios[1] <= MAX_SIDE_RATIO


def list_remeasurements(
    task: Task, context: Context, source: SpokenMeasurement
) -> Iterator[Correction]:
    """Yield the later "the den is twelve by fifteen" of a den that was twelve by fourteen."""
    if source.measurement.kind != "dimensions":
        return
    start = source.sentence.index + 1
    for sentence in context.sentences[start : start + MAX_SENTENCE_DISTANCE]:
        if sentence.index not in context.surface_size_indexes:
            continue
        if not any(
            term.area and is_same_area(term.area.name, task.area) for term in sentence.terms
        ):
            continue
        for position in sentence.measurement_positions:
            size = sentence.terms[position].measurement
            if size and differs_in_one_side(source.measurement, size):
                yield sentence, position


def list_returns(task: Task, context: Context) -> list[Mention]:
    """Return the later mentions of the task's object, up to other work on such an object."""
    returns = [mention for mention in task.mentions if mention.offset > task.anchor.offset]
    for revisit in sorted(context.list_revisits(task), key=lambda other: other.anchor.offset):
        if revisit.stage or revisit.anchor.count:
            break
        returns += revisit.mentions
    return [mention for mention in returns if mention.origin == "noun"]


def list_naming_corrections(
    task: Task, context: Context, reading: Reading, source: SpokenMeasurement
) -> Iterator[Correction]:
    """Yield the corrections that name the object: "back to the lights, make it six"."""
    for mention in list_returns(task, context):
        is_announced = not mention.sentence.cue_categories.isdisjoint(["return", "correction"])
        if mention.offset < source.offset or not is_announced:
            continue
        for sentence, position in list_restatements(
            task, context, mention.sentence, mention.position
        ):
            is_near = sentence.index - mention.sentence.index <= MAX_RESTATEMENT_SENTENCE_DISTANCE
            if is_near and restate_reading(task, reading, sentence, position):
                yield sentence, position


def read_increment(mention: Mention, reading: Reading) -> Reading | None:
    """Return the count after "two more cans" or "a fourth outlet", if the mention says so."""
    lead = [term.text for term in mention.sentence.terms[: mention.position][-MAX_LEAD_LENGTH:]]
    if "more" in lead and mention.count and mention.count.kind == "amount":
        return combine_readings(reading, Reading(mention.count.values[0], "each"), "increment")
    if any(ORDINALS.get(word) == reading.value + 1 for word in lead):
        return combine_readings(reading, Reading(1, "each"), "increment")
    return None


def add_late_finds(
    task: Task, context: Context, reading: Reading, source: SpokenMeasurement
) -> Reading:
    """Return the count with the objects that turned up after the talk about the task."""
    revisits = [mention for other in context.list_revisits(task) for mention in other.mentions]
    totals = (
        read_increment(mention, reading)
        for mention in [*task.mentions, *revisits]
        if mention.sentence.index > source.sentence.index + MAX_CORRECTION_SENTENCE_DISTANCE
        and not mention.has_named_action
    )
    return next(filter(None, totals), reading) if reading.unit == "each" else reading


def revise_quantity(task: Task, context: Context, quantity: Quantity) -> Quantity:
    """Return the quantity that the last correction gives, or `quantity` if there is none."""
    reading, source = quantity.reading, quantity.source
    if reading is None or source is None:
        return quantity
    corrections = [
        *list_quoting_corrections(task, context, reading, source),
        *list_remeasurements(task, context, source),
        *list_naming_corrections(task, context, reading, source),
    ]
    for sentence, position in sorted(corrections, key=lambda pair: -pair[0].offset - pair[1]):
        measurement = sentence.terms[position].measurement
        assert measurement is not None
        spoken = replace(source, measurement=measurement, sentence=sentence, position=position)
        for revised in list_readings(task, context, spoken):
            if revised.unit == reading.unit:
                return Quantity(revised, spoken, quantity.probability)
    return replace(quantity, reading=add_late_finds(task, context, reading, source))
