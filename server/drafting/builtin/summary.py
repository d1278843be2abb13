"""Summarizes the course of the talk about a task as a few informative features."""

from collections.abc import Iterator

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context, get_main_mentions
from drafting.builtin.stances import (
    OPPOSING_CUES,
    UNDECIDED_CUES,
    classify_stance,
    is_in_recap,
    list_verdicts,
)
from drafting.builtin.tasks import Task
from drafting.parsing.terms import Term


def is_price(term: Term) -> bool:
    measurement = term.measurement
    if measurement is None or measurement.unit not in (None, "price"):
        return False
    is_round = (
        bool(measurement.values)
        and measurement.values[-1] >= 300
        and measurement.values[-1] % 50 == 0
    )
    return measurement.unit == "price" or term.text.startswith("$") or is_round


def is_retracted(task: Task, context: Context) -> bool:
    """Return whether the same object is later refused, as in "scratch that sliding door"."""
    return any(
        revisit.work_object is task.work_object
        and is_same_area(revisit.area, task.area)
        and (
            revisit.anchor.speech_act == "negated"
            or not revisit.anchor.sentence.cue_categories.isdisjoint(
                {"refusal", "deferral", "delegation"}
            )
        )
        for revisit in context.list_revisits(task)
    )


def summarize_discussion(task: Task, context: Context) -> Iterator[str]:
    """Describe the course of the talk: who said what about the task, and how it ended."""
    anchor, mentions = task.anchor, get_main_mentions(task)
    act = anchor.speech_act
    speaker = context.speakers[anchor.sentence.index]
    verdicts = list_verdicts(task, context)
    opposing = [verdict for verdict in verdicts if verdict in OPPOSING_CUES]
    verdict = verdicts[-1] if verdicts else "none"
    is_specified = bool(
        anchor.count or anchor.is_new or any(m.kind != "condition" for m in anchor.modifiers)
    )
    yield f"stance={classify_stance(task, context)}"
    if is_retracted(task, context):
        yield "retracted"
    yield f"act={act}"
    yield f"act={act}&speaker={speaker}"
    yield f"act={act}&named={anchor.has_named_action}"
    yield f"act={act}&opposed={bool(opposing)}"
    yield f"act={act}&specified={is_specified}"
    yield f"act={act}&origin={anchor.origin == 'noun'}"
    yield f"speaker={speaker}"
    yield f"speaker={speaker}&named={anchor.has_named_action}"
    yield f"verdict={verdict}"
    yield f"verdict={verdict}&speaker={speaker}"
    yield f"opposed={min(len(opposing), 2)}"
    yield f"undecided={min(sum(verdict in UNDECIDED_CUES for verdict in verdicts), 2)}"
    yield from (f"any_verdict={verdict}" for verdict in verdicts)
    for cue, relation in context.list_cues(task):
        is_doubting = cue.category in ("objection", "hearsay")
        if is_doubting and relation.is_on_topic and relation.sentence_distance <= 3:
            yield f"{cue.category}&accepted={verdict == 'acceptance'}"
    yield f"conditional={bool(anchor.sentence.cue_categories & {'condition', 'possibility'})}"
    yield f"range={context.find_range(task) is not None}"
    yield f"first_act={mentions[0].speech_act}"
    yield f"last_act={mentions[-1].speech_act}"
    yield f"speakers={sorted({context.speakers[m.sentence.index] for m in mentions})}"
    yield f"recap={is_in_recap(task, context)}"
    yield from (f"any_act={mention.speech_act}" for mention in mentions)
    for revisit in context.list_revisits(task):
        if revisit.work_object is task.work_object:
            revisit_act = revisit.anchor.speech_act
            yield f"revisit_act={revisit_act}&recap={is_in_recap(revisit, context)}"
    for sentence in context.sentences[anchor.sentence.index + 1 : anchor.sentence.index + 4]:
        if sentence.terms[0].segment_index != anchor.segment_index:
            reply_speaker = context.speakers[sentence.index]
            yield f"reply={sentence.terms[0].text}&asked={act in ('question', 'proposal')}"
            yield f"reply_speaker={reply_speaker}&speaker={speaker}"
            break
    for sentence in context.list_nearby_sentences(task, 0, 3):
        if (
            any(map(is_price, sentence.terms))
            and context.get_relation(task, sentence, 0).intervening_count == 0
        ):
            yield f"priced&speaker={speaker}"
