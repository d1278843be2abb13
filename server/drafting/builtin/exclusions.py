"""Writes the work that was declined, postponed or left to others as "Not included" items."""

import re
from collections.abc import Mapping, Sequence
from itertools import islice

from drafting.builtin.candidates import Candidate
from drafting.builtin.clauses import ROOM
from drafting.builtin.context import Context
from drafting.builtin.outcomes import Outcome
from drafting.builtin.stances import OPPOSING_CUES
from drafting.builtin.tasks import STAGES
from drafting.schema import DraftItem

MIN_CERTAIN_PROBABILITY = 0.5
MAX_REPEAT_SENTENCE_DISTANCE = 8
MAX_COMPARED_COUNT = 30
DEFINITE_DETERMINERS = frozenset(
    ["the", "this", "that", "these", "those", "my", "our", "your", "his", "her", "their"]
)
SUPPLY_VERBS = ("Install", "Replace")
DOUBT_REASON = "This seemed to be left out. Confirm that it is not included."


def describe_exclusion(candidate: Candidate, context: Context) -> str:
    """Return the scope line, without a verb that would claim more than was said."""
    line, anchor = candidate.line, candidate.task.anchor
    is_existing = anchor.determiner in DEFINITE_DETERMINERS and not anchor.is_new
    is_painting = line.family == "finish" and context.main_trade == "Painting"
    if line.verbs == ROOM.default_verb:
        return re.sub(r" in (?=(up|down)stairs$)", " ", line.text)
    if line.is_verb_spoken or is_painting:
        return line.text
    if "summary:any_verdict=retention" in candidate.features and line.verbs in SUPPLY_VERBS:
        return f"Replace {line.noun_phrase}"
    if is_existing or line.family == "finish":
        return f"Work on {line.noun_phrase}"
    return line.text


def get_work_key(candidate: Candidate) -> tuple[str, str, str]:
    family = STAGES.get(candidate.line.family, candidate.line.family)
    return candidate.task.area, candidate.task.work_object.name, family


def is_repeat(candidate: Candidate, earlier: Candidate) -> bool:
    first, second = earlier.task, candidate.task
    distance = second.anchor.sentence.index - first.anchor.sentence.index
    head_nouns = {
        item.line.noun_phrase.split()[-1].removesuffix("s") for item in (earlier, candidate)
    }
    is_nearby_synonym = distance <= MAX_REPEAT_SENTENCE_DISTANCE and len(head_nouns) == 1
    is_same_place = first.area == second.area or distance <= 1
    return is_same_place and (first.work_object is second.work_object or is_nearby_synonym)


def is_opposed(candidate: Candidate, context: Context) -> bool:
    """Return whether anything was said against the work, unlike of "the toilet keeps running"."""
    is_priced = any(feature.startswith("summary:priced") for feature in candidate.features)
    return is_priced or any(
        relation.is_on_topic
        and (
            cue.category in OPPOSING_CUES | {"objection", "hearsay"}
            or (cue.category == "negation" and relation.sentence_distance > 0)
        )
        for cue, relation in context.list_cues(candidate.task)
    )


def build_excluded_items(
    candidates: Sequence[Candidate], outcomes: Mapping[Candidate, Outcome], context: Context
) -> list[DraftItem]:
    """Return one item for each excluded piece of work, however often it came up."""
    agreed_work = {get_work_key(item) for item in candidates if outcomes[item].is_agreed}
    probabilities: dict[Candidate, float] = {}
    for candidate in candidates:
        outcome = outcomes[candidate]
        is_unnamed = all(mention.antecedent for mention in candidate.task.mentions)
        is_unfounded = (
            is_unnamed
            or get_work_key(candidate) in agreed_work
            or (context.is_dictation and not is_opposed(candidate, context))
        )
        if outcome.is_excluded and (
            outcome.excluded >= MIN_CERTAIN_PROBABILITY or not is_unfounded
        ):
            recent = islice(reversed(probabilities), MAX_COMPARED_COUNT)
            first = next((other for other in recent if is_repeat(candidate, other)), candidate)
            probabilities[first] = max(probabilities.get(first, 0), outcome.excluded)
    return [
        DraftItem(
            area=candidate.task.area,
            trade=candidate.trade,
            description=describe_exclusion(candidate, context),
            flag="none" if probability >= MIN_CERTAIN_PROBABILITY else "unclear",
            flag_reason=None if probability >= MIN_CERTAIN_PROBABILITY else DOUBT_REASON,
            source_segment_idx=candidate.task.anchor.segment_index,
            is_excluded=True,
        )
        for candidate, probability in probabilities.items()
    ]
