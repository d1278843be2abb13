"""Decides whether an item needs the contractor's review, and says what to confirm."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

from drafting.builtin.candidates import Candidate
from drafting.builtin.context import Context
from drafting.builtin.model import Weights, compute_probabilities
from drafting.builtin.outcomes import Outcome
from drafting.builtin.spoken_measurements import is_room_walls
from drafting.parsing.numbers import format_number

MIN_FLAGGED_PROBABILITY = 0.5
MIN_CERTAIN_EXCLUSION_PROBABILITY = 0.5
# An open question is always worth a look, while a doubt of the drafter's own is often unfounded.
OPEN_QUESTION_WEIGHT = 1.5
OUTCOME_WEIGHT = 1.0
QUANTITY_WEIGHT = 0.7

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


def find_open_question(candidate: Candidate, context: Context, weights: Weights) -> Doubt:
    probability = OPEN_QUESTION_WEIGHT * compute_probabilities(weights, [[], candidate.features])[1]
    if spoken_range := context.find_range(candidate.task):
        low, high = map(format_number, spoken_range.values)
        reason = f"The quantity was given as {low} to {high}. Confirm the number."
        return Doubt(1 if candidate.quantity.reading is None else min(probability, 1), reason)
    reason = next(
        (reason for feature, reason in REASONS_BY_FEATURE.items() if feature in candidate.features),
        "This may have been left open. Confirm that it is wanted, and its details.",
    )
    return Doubt(min(probability, 1), reason)


def find_quantity_doubt(candidate: Candidate, context: Context) -> Doubt:
    task, quantity = candidate.task, candidate.quantity
    if quantity.source and quantity.source.measurement.heard_as:
        heard_as = quantity.source.measurement.heard_as
        return Doubt(1, f"“{heard_as}” was read as a number. Confirm the quantity.")
    if quantity.reading is None and is_room_walls(task):
        terms = [
            term
            for sentence in context.list_nearby_sentences(task, 1, 1)
            for term in sentence.terms
        ]
        if any(term.measurement and term.measurement.kind == "dimensions" for term in terms):
            return Doubt(1, "The room’s size was given without its height. Confirm the wall area.")
    reason = "It was not clear which number belongs to this item. Confirm the quantity."
    return Doubt(QUANTITY_WEIGHT * (1 - quantity.probability), reason)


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
        Doubt(
            OUTCOME_WEIGHT * (1 - item_probability),
            "This came up but was not clearly agreed. Confirm that it is part of the job.",
        ),
    ]
    if 1 - math.prod(1 - doubt.probability for doubt in doubts) < MIN_FLAGGED_PROBABILITY:
        return None
    doubts.sort(key=lambda doubt: -doubt.probability)
    others = [doubt for doubt in doubts[1:] if doubt.probability >= MIN_FLAGGED_PROBABILITY]
    return " ".join(doubt.reason for doubt in [doubts[0], *others])


def find_exclusion_doubt(outcome: Outcome) -> str | None:
    if outcome.excluded < MIN_CERTAIN_EXCLUSION_PROBABILITY:
        return "This seemed to be left out. Confirm that it is not included."
    return None
