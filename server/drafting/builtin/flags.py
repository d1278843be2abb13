"""Decides whether an item needs the contractor's review, and says what to confirm."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from drafting.builtin.candidates import Candidate
from drafting.builtin.context import Context, get_main_mentions
from drafting.builtin.distributions import is_distributed
from drafting.builtin.model import Weights, compute_probabilities
from drafting.builtin.readings import Reading
from drafting.builtin.spoken_measurements import SpokenMeasurement, is_room_walls
from drafting.builtin.tasks import Task
from drafting.lexicon.tables import WORD_COUNTS
from drafting.parsing.numbers import format_number

# In cross-validation, this leaves under a tenth of the items wrong and unflagged.
MIN_FLAGGED_PROBABILITY = 0.38
# A dictation holds little idle talk, so its items are work more often than the model expects.
DICTATION_DOUBT_WEIGHT = 0.8
# An object that was inferred from a verb or a material is wrong more often than a named one.
INFERRED_ORIGINS = frozenset(["implied", "material", "unknown"])
INFERRED_OBJECT_CONFIDENCE = 0.65
# An object that was repaired by its sound is flagged unless its item is this probable.
MIN_REPAIRED_PROBABILITY = 0.85

WALL_COVERINGS = frozenset(["drywall", "paneling", "shiplap", "beadboard", "wall tile"])

REASONS_BY_FEATURE = {
    "alternatives": "More than one choice was discussed. Confirm which one the customer wants.",
    "cue=option": "This was asked for as an option. Confirm that the customer wants it.",
    "cue=indecision": "The customer had not decided. Confirm the choice before pricing it.",
    "cue=condition": "This depends on a condition. Confirm whether it is needed.",
    "cue=possibility": "This was only a possibility. Confirm whether it is part of the job.",
    "cue=unknown": "This still had to be checked. Confirm that it is needed, and how much.",
}


@dataclass(frozen=True, slots=True)
class Doubt:
    probability: float
    reason: str


def is_left_open(task: Task) -> bool:
    """Return whether the task was put as "we might", or with "they have not decided"."""
    return task.anchor.speech_act == "possible" or any(
        "indecision" in mention.sentence.cue_categories for mention in get_main_mentions(task)
    )


def is_reversed(task: Task, context: Context) -> bool:
    """Return whether "actually, no" follows the task in its sentence, or opens the next."""
    return any(
        cue.category == "reversal"
        and relation.mention is task.anchor
        and relation.direction == "after"
        and (
            relation.sentence_distance == 0
            or (relation.sentence_distance == 1 and cue.position == 0 and relation.is_on_topic)
        )
        for cue, relation in context.list_cues(task)
    )


def find_open_question(candidate: Candidate, context: Context, weights: Weights) -> Doubt:
    probability = compute_probabilities(weights, [[], candidate.features])[1]
    if is_left_open(candidate.task) or " or " in candidate.line.suffix:
        probability = max(probability, MIN_FLAGGED_PROBABILITY)
    if is_reversed(candidate.task, context):
        return Doubt(1, "This was changed as it was said. Confirm what was decided.")
    if spoken_range := context.find_range(candidate.task):
        low, high = map(format_number, spoken_range.values)
        reason = f"The quantity was given as {low} to {high}. Confirm the number."
        return Doubt(1 if candidate.quantity.reading is None else probability, reason)
    reason = next(
        (reason for feature, reason in REASONS_BY_FEATURE.items() if feature in candidate.features),
        "This may have been left open. Confirm the work and its details.",
    )
    return Doubt(probability, reason)


def is_floor_area_for_walls(task: Task, source: SpokenMeasurement) -> bool:
    measurement = source.measurement
    is_floor_plan = measurement.kind == "dimensions" and measurement.unit is None
    is_elsewhere = source.sentence is not task.anchor.sentence
    return is_floor_plan and is_elsewhere and task.work_object.name in WALL_COVERINGS


def is_size_of_each(source: SpokenMeasurement, reading: Reading) -> bool:
    """Return whether the reading is that of one room in "two bedrooms, each ten by twelve"."""
    return (
        "distribution" in source.cue_categories
        and reading.unit != "each"
        and reading.method != "product"
    )


def has_room_dimensions(task: Task, context: Context) -> bool:
    return any(
        term.measurement and term.measurement.kind == "dimensions"
        for sentence in context.list_nearby_sentences(task, 1, 1)
        if context.route[sentence.index] == context.route[task.anchor.sentence.index]
        for term in sentence.terms
    )


def find_outcome_doubt(task: Task, item_probability: float, context: Context) -> Doubt:
    noun = task.anchor.name.text
    if task.anchor.origin == "unknown" and not all(word in WORD_COUNTS for word in noun.split()):
        return Doubt(1, f"“{noun}” may have been misheard. Confirm what this work is.")
    term = task.anchor.sentence.terms[task.anchor.position]
    if term.heard_as and (context.is_dictation or item_probability < MIN_REPAIRED_PROBABILITY):
        return Doubt(1, f"“{term.heard_as}” was read as “{term.text}”. Confirm what this work is.")
    reason = "This came up but was not clearly agreed. Confirm that it is part of the job."
    if context.is_dictation and task.is_fault_only:
        return Doubt(1, "A problem was described, but not the work. Confirm what is to be done.")
    if context.is_dictation:
        return Doubt(DICTATION_DOUBT_WEIGHT * (1 - item_probability), reason)
    confidence = INFERRED_OBJECT_CONFIDENCE if task.anchor.origin in INFERRED_ORIGINS else 1
    return Doubt(1 - confidence * item_probability, reason)


def find_quantity_doubt(candidate: Candidate, context: Context) -> Doubt:
    task, quantity = candidate.task, candidate.quantity
    if quantity.source and quantity.source.measurement.heard_as:
        heard_as = quantity.source.measurement.heard_as
        return Doubt(1, f"“{heard_as}” was read as a number. Confirm the quantity.")
    if quantity.reading is None and is_room_walls(task) and has_room_dimensions(task, context):
        return Doubt(1, "The room’s size was given without its height. Confirm the wall area.")
    if quantity.source and quantity.reading and is_floor_area_for_walls(task, quantity.source):
        return Doubt(1, "This is the room’s floor area. Confirm the area of the walls or ceiling.")
    if quantity.reading is None and task.is_single and is_distributed(task.anchor):
        return Doubt(1, "This was asked for in each of several places. Confirm how many.")
    if (
        quantity.reading is None
        and not task.is_single
        and "same_quantity" in task.anchor.sentence.cue_categories
    ):
        return Doubt(1, "This was said to be the same size as other work. Confirm the quantity.")
    if quantity.source and quantity.reading and is_size_of_each(quantity.source, quantity.reading):
        return Doubt(1, "This size was given for each of several. Confirm the total.")
    reason = "It was not clear which number belongs to this item. Confirm the quantity."
    return Doubt(1 - quantity.probability, reason)


def find_flag_reason(
    group: Sequence[Candidate],
    measured: Candidate,
    item_probability: float,
    context: Context,
    weights: Weights,
) -> str | None:
    """Return what to confirm about the item made of `group`, whose quantity is from `measured`."""
    questions = [find_open_question(candidate, context, weights) for candidate in group]
    doubts = [
        max(questions, key=lambda doubt: doubt.probability),
        find_quantity_doubt(measured, context),
        find_outcome_doubt(measured.task, item_probability, context),
    ]
    if 1 - math.prod(1 - doubt.probability for doubt in doubts) < MIN_FLAGGED_PROBABILITY:
        return None
    doubts.sort(key=lambda doubt: -doubt.probability)
    others = [doubt for doubt in doubts[1:] if doubt.probability >= MIN_FLAGGED_PROBABILITY]
    return " ".join(doubt.reason for doubt in [doubts[0], *others])
