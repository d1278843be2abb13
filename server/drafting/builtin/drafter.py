"""Turns the candidates of a transcript into the items of a draft."""

from collections.abc import Sequence

from drafting.builtin.candidates import (
    Candidate,
    build_candidate,
    find_tasks,
    list_likely_tasks,
    screen_tasks,
)
from drafting.builtin.flags import find_flag_reason
from drafting.builtin.model import Model, load_model
from drafting.builtin.outcomes import decide_outcome
from drafting.parsing.sentences import parse_sentences
from drafting.schema import MAX_LABEL_LENGTH, MAX_QUANTITY, ChecklistTask, DraftItem
from transcription.schema import Segment


def build_item(candidate: Candidate, is_excluded: bool, flag_reason: str | None) -> DraftItem:
    task, reading = candidate.task, candidate.quantity.reading
    quantity, unit, expression = None, None, None
    if reading and reading.value <= MAX_QUANTITY:
        quantity, unit, expression = reading.value, reading.unit, reading.expression
    elif task.work_object.units[:1] == ("each",) and not task.anchor.name.is_plural:
        quantity, unit = 1, "each"
    return DraftItem(
        area=task.area,
        trade=candidate.trade,
        description=candidate.description,
        quantity=None if is_excluded else quantity,
        unit=None if is_excluded else unit,
        quantity_expression=None
        if is_excluded or not expression
        else expression[:MAX_LABEL_LENGTH],
        flag="unclear" if flag_reason else "none",
        flag_reason=flag_reason,
        source_segment_idx=task.anchor.segment_index,
        is_excluded=is_excluded,
    )


def draft_with_model(segments: Sequence[Segment], model: Model) -> list[DraftItem]:
    context = screen_tasks(find_tasks(parse_sentences(segments), model), model["screening"])
    items = []
    for task in list_likely_tasks(context):
        candidate = build_candidate(task, context, model)
        outcome = decide_outcome(candidate.features, model["outcome"])
        if outcome.name != "dropped":
            flag_reason = find_flag_reason(candidate, outcome, context, model["open"])
            items.append(build_item(candidate, outcome.name == "excluded", flag_reason))
    return items


def draft_items(segments: Sequence[Segment], checklist: Sequence[ChecklistTask]) -> list[DraftItem]:
    """A `Drafter`. It drafts what was said, and leaves `checklist` to the validators."""
    return draft_with_model(segments, load_model())
