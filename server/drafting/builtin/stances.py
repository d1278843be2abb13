"""Recognizes the wordings that settle a task outright, so that no model can overrule them."""

import re
from typing import Literal

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.clauses import ROOM
from drafting.builtin.context import Context, get_main_mentions
from drafting.builtin.mentions import Mention
from drafting.builtin.speech_acts import get_lead
from drafting.builtin.tasks import Task

Stance = Literal["ordered", "listed", "refused", "recapped", "open"]

MIN_RECAP_LENGTH = 3
MAX_ANSWER_SENTENCE_DISTANCE = 3
OPPOSING_CUES = frozenset(["refusal", "retention", "deferral", "delegation", "completion"])
UNDECIDED_CUES = frozenset(["indecision", "option", "unknown"])
VERDICT_CUES = OPPOSING_CUES | UNDECIDED_CUES | {"acceptance"}
REFUSING_LEAD_PATTERN = re.compile(
    r"\b(scratch|skip|skipping|forget|cancel|nix|never mind)( about)?$"
    r"|\b((we|i|they) (are|am|will)( be)?|(wants?|like|going|decided) to|s?he (is|'s)) keep(ing)?$"
    r"|\b(do|does|will|would) not (need|want|touch|do)( to( touch| do)?)?$"
    r"|^(just )?(keep|leave)$"
    r"|(^|\b(are|am|is|'s) )not (doing|touching)$"
    r"|\b(customer|client|homeowner|owner)s? (will|(is|are|'s)( going to)?)( do| doing)?( the)?$"
)
NEGATED_VERB_PATTERN = re.compile(
    r"(^|\b(we|i|us) (\w+ )?)(do |are |am |will )?not( going to| be)?$"
)
REQUEST_PATTERN = re.compile(r"\b(can|could|would|will) (you|we)\b")
SATISFIED_TRAIL_PATTERN = re.compile(
    r"((in|on) (\S+ ){1,3})?(is|are|'s|looks?) (fine|okay|good)( \.|$| , leave)"
)
REFUSING_TRAIL_PATTERN = re.compile(
    r"(((is|are|'s) )?(staying|stays?)( put| as is| as they are)?( [,.]|$)"
    r"|(can|will have to) wait|(\S+ )?by (others|(the )?owner)"
    r"|(\S+ ){0,2}(my|our|him|her|them|your)sel(f|ves))"
)


def is_refusal(mention: Mention, context: Context) -> bool:
    """Return whether the mention is "skip the tub", "the tub stays" or "we'll paint ourselves"."""
    terms = mention.sentence.terms
    lead = get_lead(mention)
    if mention.sentence.is_question or mention.is_location or re.search(r"\bif\b", lead):
        return False
    members = [
        other
        for other in context.list_mentions_in(mention.sentence)
        if other.conjunct_of is mention
    ]
    end = [mention, *members][-1].position
    trail = " ".join(term.text for term in terms[end + 1 : end + 8])
    is_bare_no = (
        mention.determiner == "no"
        and mention.start <= 2
        and trail in (".", "", "work .", "then .", ", then .")
    )
    is_negated_verb = mention.has_named_action and NEGATED_VERB_PATTERN.search(lead)
    is_noun = mention.origin in ("noun", "implied")
    if context.is_dictation and not mention.actions and SATISFIED_TRAIL_PATTERN.match(trail):
        return True
    return bool(
        is_bare_no
        or (is_noun and (is_negated_verb or REFUSING_LEAD_PATTERN.search(lead)))
        or ((is_noun or "sel" in trail) and REFUSING_TRAIL_PATTERN.match(trail))
    )


def is_granted_request(mention: Mention, context: Context) -> bool:
    """Return whether the mention is "can you replace the fan?", answered by "sure"."""
    replies = context.sentences[mention.sentence.index + 1 : mention.sentence.index + 2]
    is_request = mention.has_named_action and REQUEST_PATTERN.search(get_lead(mention)) is not None
    return is_request and any(
        cue.category == "acceptance" and cue.position <= 2
        for reply in replies
        for cue in reply.cues
    )


def is_order(mention: Mention, context: Context) -> bool:
    """Return whether the mention is "we will replace the tub", "they want a new tub" or a list."""
    act = mention.speech_act
    if mention.origin not in ("noun", "material", "implied") or mention.is_location:
        return False
    if is_granted_request(mention, context):
        return True
    if mention.has_named_action:
        is_verb_first = (mention.verb_position or 0) < mention.position
        return (
            act in ("commitment", "plan")
            or (context.is_dictation and act in ("need", "wish"))
            or (act == "order" and is_verb_first)
        )
    if not context.is_dictation:
        return False
    return act in ("commitment", "need", "wish") or (
        act == "fragment" and mention.count is not None
    )


def list_verdicts(task: Task, context: Context) -> list[str]:
    """Return the categories of the cues that accept, oppose or postpone the task, in order."""
    return [
        cue.category
        for cue, relation in context.list_cues(task)
        if cue.category in VERDICT_CUES and relation.is_on_topic
    ]


def find_answer(task: Task, context: Context) -> str | None:
    """Return "approval" for a closing "let's do it", and "refusal" for a closing "no, skip it"."""
    nouns = [mention for mention in task.mentions if mention.origin == "noun"]
    last_index = max(mention.sentence.index for mention in [task.anchor, *nouns])
    answer = None
    for cue, relation in context.list_cues(task):
        index = relation.mention.sentence.index + relation.sentence_distance
        if not (relation.is_on_topic and 0 < index - last_index <= MAX_ANSWER_SENTENCE_DISTANCE):
            continue
        opens_with_no = [term.text for term in context.sentences[index].terms[:2]] == ["no", ","]
        if cue.category == "approval" and task.anchor.speech_act in (
            "question",
            "proposal",
            "advice",
        ):
            answer = "approval"
        elif cue.category in ("refusal", "deferral") and opens_with_no:
            answer = "refusal"
        elif cue.category in VERDICT_CUES - {"acceptance"} and answer == "approval":
            answer = None
    return answer


def is_in_recap(task: Task, context: Context) -> bool:
    """Return whether the task stands in a list of things that were mostly discussed before."""
    sentence = task.anchor.sentence
    if sentence.index not in context.recap_by_index:
        mentions = context.list_mentions_in(sentence)
        repeat_count = sum(
            any(
                other.anchor.offset < sentence.offset
                for other in [
                    context.task_by_mention[mention],
                    *context.list_related_tasks(context.task_by_mention[mention]),
                ]
            )
            for mention in mentions
        )
        comma_count = sum(term.text == "," for term in sentence.terms)
        is_list = (comma_count >= 2 or sentence.terms[0].text == "so") and repeat_count >= max(
            MIN_RECAP_LENGTH, 0.5 * len(mentions)
        )
        context.recap_by_index[sentence.index] = is_list and not any(
            term.text in ("will", "would") for term in sentence.terms[: mentions[0].position]
        )
    return context.recap_by_index[sentence.index]


def list_later_mentions(task: Task, context: Context) -> list[Mention]:
    """Return the task's mentions from its anchor on, and those of later talk about it."""
    revisits = [
        revisit.anchor
        for revisit in context.list_revisits(task)
        if revisit.work_object is task.work_object and is_same_area(revisit.area, task.area)
    ]
    mentions = [
        mention for mention in get_main_mentions(task) if mention.offset >= task.anchor.offset
    ]
    return sorted([*mentions, *revisits], key=lambda mention: mention.offset)


def is_symptom(task: Task, context: Context) -> bool:
    """Return whether the task is "the sink leaks", which the next task of its trade repairs."""
    anchor = task.anchor
    if not task.is_fault_only:
        return False
    later = [
        other for other in context.list_neighbors(task, 2) if other.anchor.offset > anchor.offset
    ]
    return any(
        other.stage
        and other.work_object.trade == task.work_object.trade
        and other.mentions[0].speech_act != "description"
        and other.anchor.sentence.index - anchor.sentence.index <= 1
        for other in later[:1]
    )


def is_listed(task: Task) -> bool:
    """Return whether the task is a likely entry of a dictated list, though not an order."""
    mention = task.anchor
    cues = mention.sentence.cue_categories
    is_undecided = mention.determiner in ("a", "an") and not UNDECIDED_CUES.isdisjoint(cues)
    is_entry = mention.origin == "repeated" or mention.speech_act in (
        "fragment",
        "possible",
        "order",
        "action",
    )
    return mention.origin != "ellipsis" and (is_entry or task.is_fault_only or is_undecided)


def is_refused(task: Task, context: Context) -> bool:
    """Return whether the last word on the task is a refusal."""
    for mention in reversed(list_later_mentions(task, context)):
        # Later talk retracts stated work only by naming it: "scratch that door", "no island".
        is_retraction = (
            mention.determiner in ("no", "that") or "refusal" in mention.sentence.cue_categories
        )
        if is_refusal(mention, context) and (
            mention in task.mentions or not task.stage or is_retraction
        ):
            return True
        if mention.has_named_action or mention.is_new:
            return False
    return False


def is_recapped(task: Task, context: Context) -> bool:
    anchor = task.anchor
    opens_recap = anchor.sentence.terms[0].text in ("so", "okay")
    if anchor.speech_act in ("plan", "commitment") or (
        anchor.speech_act == "order" and not opens_recap
    ):
        return False
    is_discussed = any(
        other.anchor.offset < anchor.offset for other in context.list_related_tasks(task)
    )
    return is_discussed and is_in_recap(task, context)


def is_heading(task: Task, context: Context) -> bool:
    """Return whether the task is "redo the kitchen", which the tasks after it spell out."""
    is_remodel = task.work_object is ROOM and any(
        a.family == "replace" for a in task.anchor.actions
    )
    return is_remodel and any(
        other.area == task.area and other.anchor.offset > task.anchor.offset
        for other in context.list_neighbors(task, 3)
    )


def is_step_count(task: Task) -> bool:
    """Return whether the task is a bare "twelve steps", which measures other work."""
    is_bare = task.anchor.speech_act == "fragment" and not (task.stage or task.anchor.modifiers)
    return is_bare and task.work_object.name == "stairs" and task.anchor.count is not None


def classify_stance(task: Task, context: Context) -> Stance:
    if is_recapped(task, context):
        return "recapped"
    answer = find_answer(task, context)
    if is_refused(task, context) or answer == "refusal":
        return "refused"
    if task.work_object is ROOM and not task.anchor.actions:
        return "refused"  # An area is a task without a verb only when it was postponed.
    if is_heading(task, context) or is_step_count(task):
        return "recapped"
    if not OPPOSING_CUES.isdisjoint(list_verdicts(task, context)):
        return "open"
    if is_order(task.anchor, context) or answer == "approval":
        return "ordered"
    is_entry = context.is_dictation and is_listed(task) and not is_symptom(task, context)
    return "listed" if is_entry else "open"
