"""Turns the candidates of a transcript into the items of a draft."""

import math
from collections.abc import Mapping, Sequence

from drafting.builtin.candidates import (
    Candidate,
    build_candidate,
    find_tasks,
    list_likely_tasks,
    screen_tasks,
)
from drafting.builtin.context import Context
from drafting.builtin.descriptions import join_scope_lines
from drafting.builtin.exclusions import build_excluded_items
from drafting.builtin.flags import find_flag_reason
from drafting.builtin.merging import merge_candidates
from drafting.builtin.model import Model, load_model
from drafting.builtin.outcomes import Outcome, estimate_outcome
from drafting.builtin.readings import Reading
from drafting.parsing.sentences import parse_sentences
from drafting.schema import MAX_LABEL_LENGTH, MAX_QUANTITY, ChecklistTask, DraftItem
from transcription.schema import Segment

MIN_ITEM_PROBABILITY = 0.44
STATED_ACTION_BONUS = 0.3
MIN_BORROWED_QUANTITY_PROBABILITY = 0.6


def get_reading(candidate: Candidate) -> Reading | None:
    """Return the stated quantity, or the count of one that a singular object implies."""
    task, reading = candidate.task, candidate.quantity.reading
    if reading and reading.value <= MAX_QUANTITY:
        return reading
    return Reading(1, "each") if task.is_single else None


def is_recount(main: Candidate, other: Candidate) -> bool:
    source = other.quantity.source
    is_own = source is not None and source.sentence is other.task.anchor.sentence
    is_total = source is not None and "increment" not in source.cue_categories
    return other is main or (
        is_own and is_total and other.task.work_object is main.task.work_object
    )


def find_measured(main: Candidate, group: Sequence[Candidate]) -> Candidate:
    """Return the candidate whose quantity the item takes: the last that is sure of its own."""
    measured = [
        candidate
        for candidate in group
        if candidate.quantity.source
        and candidate.quantity.probability >= MIN_BORROWED_QUANTITY_PROBABILITY
        and (main.quantity.reading is None or is_recount(main, candidate))
    ]
    return measured[-1] if measured else main


def estimate_item_probability(
    group: Sequence[Candidate], outcomes: Mapping[Candidate, Outcome]
) -> float:
    return 1 - math.prod(1 - outcomes[candidate].item for candidate in group)


def select_groups(
    groups: Sequence[list[Candidate]], outcomes: Mapping[Candidate, Outcome]
) -> list[list[Candidate]]:
    """Keep the likely items, and the likely parts of work that no item on their line states."""
    probabilities = [estimate_item_probability(group, outcomes) for group in groups]
    covered_indexes = {
        candidate.task.anchor.segment_index
        for group, probability in zip(groups, probabilities, strict=True)
        for candidate in group
        if probability >= MIN_ITEM_PROBABILITY
    }
    selected = []
    for group, probability in zip(groups, probabilities, strict=True):
        outcome, index = outcomes[group[0]], group[0].task.anchor.segment_index
        is_orphan = (
            index not in covered_indexes and outcome.item + outcome.part / 2 >= MIN_ITEM_PROBABILITY
        )
        if probability >= MIN_ITEM_PROBABILITY or is_orphan:
            selected.append(group)
            covered_indexes.add(index)
    return selected


def build_included_item(
    group: Sequence[Candidate],
    outcomes: Mapping[Candidate, Outcome],
    context: Context,
    model: Model,
) -> DraftItem:
    main = max(
        group, key=lambda item: outcomes[item].item + STATED_ACTION_BONUS * bool(item.task.stage)
    )
    measured = find_measured(main, group)
    description = join_scope_lines(main.line, [candidate.line for candidate in group])
    reading = get_reading(measured if measured.quantity.reading else main)
    reason = find_flag_reason(
        group, measured, estimate_item_probability(group, outcomes), context, model["open"]
    )
    # A removal that was merged into a replacement belongs to the trade that installs.
    is_swap = description.startswith("Replace") and main.line.family == "remove"
    expression = reading.expression if reading else None
    return DraftItem(
        area=main.task.area,
        trade=group[-1].trade if is_swap else main.trade,
        description=description,
        quantity=reading.value if reading else None,
        unit=reading.unit if reading else None,
        quantity_expression=expression and expression[:MAX_LABEL_LENGTH],
        flag="unclear" if reason else "none",
        flag_reason=reason,
        source_segment_idx=main.task.anchor.segment_index,
    )


def build_items(candidates: Sequence[Candidate], context: Context, model: Model) -> list[DraftItem]:
    outcomes = {
        item: estimate_outcome(item.features, item.stance, model["outcome"]) for item in candidates
    }
    included = [item for item in candidates if outcomes[item].is_agreed]
    groups = select_groups(merge_candidates(included, outcomes, model["merge"]), outcomes)
    items = [build_included_item(group, outcomes, context, model) for group in groups]
    items += build_excluded_items(candidates, outcomes, context)
    return sorted(items, key=lambda item: item.source_segment_idx or 0)


def draft_with_model(segments: Sequence[Segment], model: Model) -> list[DraftItem]:
    context = screen_tasks(find_tasks(parse_sentences(segments), model), model["screening"])
    candidates = [build_candidate(task, context, model) for task in list_likely_tasks(context)]
    return build_items(candidates, context, model)


def draft_items(segments: Sequence[Segment], checklist: Sequence[ChecklistTask]) -> list[DraftItem]:
    """A `Drafter`. It drafts what was said, and leaves `checklist` to the validators."""
    return draft_with_model(segments, load_model())
