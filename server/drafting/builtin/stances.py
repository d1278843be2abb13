"""Recognizes the wordings that settle a task outright, so that no model can overrule them."""

import re
from typing import Literal

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context, get_main_mentions
from drafting.builtin.mentions import Mention
from drafting.builtin.speech_acts import get_lead
from drafting.builtin.tasks import Task

Stance = Literal["ordered", "listed", "refused", "recapped", "open"]

MIN_RECAP_LENGTH = 3
VERDICT_SENTENCE_COUNT = 6
OPPOSING_CUES = frozenset(["refusal", "retention", "deferral", "delegation", "completion"])
UNDECIDED_CUES = frozenset(["indecision", "option", "unknown"])
VERDICT_CUES = OPPOSING_CUES | UNDECIDED_CUES | {"acceptance"}
REFUSING_LEAD_PATTERN = re.compile(
    r"\b(scratch|skip|skipping|forget|cancel|nix|never mind)( about)?$"
    r"|\b((we|i|they) (are|am|will)( be)?|(wants?|like|going|decided) to|s?he (is|'s)) keep(ing)?$"
    r"|\b(do|does|will|would) not (need|want|touch|do)( to)?$"
    r"|(^|\b(are|am|is|'s) )not (doing|touching)$"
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
        and trail in (".", "", "then .", ", then .")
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
        for sentence in context.list_nearby_sentences(task, 0, VERDICT_SENTENCE_COUNT)
        for cue in sorted(sentence.cues, key=lambda cue: cue.position)
        if cue.category in VERDICT_CUES
        and context.get_relation(task, sentence, cue.position).is_on_topic
    ]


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


def is_listed(mention: Mention) -> bool:
    """Return whether the mention is a likely entry of a dictated list, though not an order."""
    cues = mention.sentence.cue_categories
    is_faulty = mention.speech_act == "description" and "defect" in cues
    is_undecided = mention.determiner in ("a", "an") and not UNDECIDED_CUES.isdisjoint(cues)
    is_entry = mention.origin == "repeated" or mention.speech_act in (
        "fragment",
        "possible",
        "order",
    )
    return mention.origin != "ellipsis" and (is_entry or is_faulty or is_undecided)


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


def classify_stance(task: Task, context: Context) -> Stance:
    if is_recapped(task, context):
        return "recapped"
    if is_refused(task, context):
        return "refused"
    if not OPPOSING_CUES.isdisjoint(list_verdicts(task, context)):
        return "open"
    if is_order(task.anchor, context):
        return "ordered"
    return "listed" if context.is_dictation and is_listed(task.anchor) else "open"
