"""Decides whether an item needs the contractor's review, and says what to confirm."""

from collections.abc import Sequence

from drafting.builtin.candidates import Candidate
from drafting.builtin.context import Context
from drafting.builtin.model import Weights, compute_probabilities
from drafting.builtin.outcomes import Outcome
from drafting.builtin.quantities import is_room_walls
from drafting.parsing.numbers import format_number

MIN_OPEN_PROBABILITY = 0.3
MIN_CERTAIN_OUTCOME_PROBABILITY = 0.6
MIN_CERTAIN_EXCLUSION_PROBABILITY = 0.5
MIN_CERTAIN_QUANTITY_PROBABILITY = 0.55

REASONS_BY_FEATURE = {
    "alternatives": "More than one choice was discussed. Confirm which one the customer wants.",
    "cue=option": "This was asked for as an option. Confirm that the customer wants it.",
    "cue=indecision": "The customer had not decided. Confirm the choice before pricing it.",
    "cue=condition": "This depends on a condition. Confirm whether it is needed.",
    "cue=unknown": "This still had to be checked. Confirm that it is needed, and how much.",
}


def find_open_question(candidate: Candidate, context: Context, weights: Weights) -> str | None:
    probability = compute_probabilities(weights, [[], candidate.features])[1]
    spoken_range = context.find_range(candidate.task)
    if spoken_range and (candidate.quantity.reading is None or probability >= MIN_OPEN_PROBABILITY):
        low, high = map(format_number, spoken_range.values)
        return f"The quantity was given as {low} to {high}. Confirm the number."
    if probability < MIN_OPEN_PROBABILITY:
        return None
    return next(
        (reason for feature, reason in REASONS_BY_FEATURE.items() if feature in candidate.features),
        "This was left open. Confirm that it is wanted, and its details.",
    )


def find_quantity_doubt(candidate: Candidate, context: Context) -> str | None:
    task, quantity = candidate.task, candidate.quantity
    if quantity.source and quantity.source.measurement.heard_as:
        heard_as = quantity.source.measurement.heard_as
        return f"“{heard_as}” was read as a number. Confirm the quantity."
    if quantity.reading is None and is_room_walls(task):
        has_room_size = any(
            term.measurement and term.measurement.kind == "dimensions"
            for sentence in context.list_nearby_sentences(task, 1, 1)
            for term in sentence.terms
        )
        if has_room_size:
            return "The room’s size was given without its height. Confirm the wall area."
    if quantity.probability < MIN_CERTAIN_QUANTITY_PROBABILITY:
        return "It was not clear which number belongs to this item. Confirm the quantity."
    return None


def find_flag_reason(
    group: Sequence[Candidate],
    measured: Candidate,
    outcome: Outcome,
    context: Context,
    weights: Weights,
) -> str | None:
    """Return what to confirm about the item made of `group`, whose quantity is from `measured`."""
    questions = (find_open_question(candidate, context, weights) for candidate in group)
    reason = next(filter(None, questions), None) or find_quantity_doubt(measured, context)
    if reason is None and outcome.probability < MIN_CERTAIN_OUTCOME_PROBABILITY:
        return "This came up but was not clearly agreed. Confirm that it is part of the job."
    return reason


def find_exclusion_doubt(outcome: Outcome) -> str | None:
    if outcome.probability < MIN_CERTAIN_EXCLUSION_PROBABILITY:
        return "This seemed to be left out. Confirm that it is not included."
    return None
