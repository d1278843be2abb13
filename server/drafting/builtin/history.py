"""Reads each sentence against the mentions before it, which "same in here" or "too" repeats."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from drafting.builtin.clauses import ROOM, parse_clauses
from drafting.builtin.mentions import Mention
from drafting.builtin.references import (
    MAX_HISTORY_LENGTH,
    is_paintable,
    is_removed,
    resolve_references,
)
from drafting.builtin.speech_acts import classify_speech_act
from drafting.lexicon.entries import ObjectName
from drafting.lexicon.tables import LOCATION_PREPOSITIONS
from drafting.parsing.sentences import Sentence

REPEATED_TASK_COUNT = 2


def repeats_work(sentence: Sentence, mentions: Sequence[Mention]) -> bool:
    """Return whether the sentence is "same in here", or only a room and its size."""
    if not all(
        mention.is_location or sentence.terms[mention.position].area for mention in mentions
    ):
        return False
    has_size = any(term.measurement and term.measurement.is_surface for term in sentence.terms)
    has_area = any(term.area for term in sentence.terms)
    is_added = any(
        term.area and after.text == "too" for term, after in pairwise(sentence.terms[:4])
    )
    return "repetition" in sentence.cue_categories or is_added or (has_area and has_size)


def get_surface_kind(mention: Mention) -> str:
    work_object = mention.name.work_object
    return work_object.name if work_object.trade == "Painting" else work_object.trade


def inherit_actions(mentions: Sequence[Mention], history: Sequence[Mention]) -> None:
    """Give the stairs of "the stairs too" the action that was stated just before."""
    for mention in mentions:
        trail = [
            term.text
            for term in mention.sentence.terms[mention.position + 1 : mention.position + 3]
        ]
        if (
            mention.actions
            or mention.preposition
            or not (trail[:1] == ["too"] or trail == ["as", "well"])
        ):
            continue
        stated = [
            other
            for other in history[-MAX_HISTORY_LENGTH:]
            if other.has_named_action and mention.sentence.index - other.sentence.index <= 4
        ]
        if stated:
            mention.actions, mention.verb_position = stated[-1].actions, mention.position


def spell_out_painting(mentions: Sequence[Mention], history: Sequence[Mention]) -> None:
    """Read the list in "Paint the exterior. Siding, trim and front door" as what is painted."""
    if not (history and mentions) or any(term.verb_form for term in mentions[0].sentence.terms):
        return
    heading = history[-1]
    is_painted = heading.origin == "implied" and any(a.verb == "Paint" for a in heading.actions)
    if (
        not is_painted
        or mentions[0].sentence.index - heading.sentence.index != 1
        or mentions[0].start > 0
    ):
        return
    for mention in mentions:
        is_bare = not (mention.preposition or mention.is_new or mention.determiner in ("a", "an"))
        if is_bare and len(mentions) > 1 and is_paintable(mention.name.work_object):
            mention.actions, mention.verb_position = heading.actions, mention.position


def repeat_recent_work(sentence: Sentence, history: Sequence[Mention]) -> Iterator[Mention]:
    """Yield the latest work again, preferring work on floors, walls and ceilings."""
    cue_positions = [cue.position for cue in sentence.cues if cue.category == "repetition"]
    area_positions = [index for index, term in enumerate(sentence.terms) if term.area]
    position = [*area_positions, *cue_positions][0]
    stated = [
        mention
        for mention in history[-MAX_HISTORY_LENGTH:]
        if (mention.actions or mention.name.work_object.trade == "Painting")
        and not mention.is_location
        and mention.origin != "unknown"
    ]
    surfaces = [
        mention
        for mention in stated
        if mention.name.work_object.trade in ("Flooring", "Tile", "Painting")
        and mention.name.work_object.units[:1] == ("sq ft",)
    ]
    latest = {
        (get_surface_kind(mention), is_removed(mention)): mention
        for mention in surfaces or (stated[-1:] if cue_positions else [])
    }
    for mention in sorted(latest.values(), key=lambda item: item.offset)[-REPEATED_TASK_COUNT:]:
        yield Mention(
            sentence,
            position,
            position,
            mention.name,
            origin="repeated",
            modifiers=[modifier for modifier in mention.modifiers if modifier.kind != "area"],
            actions=mention.actions,
            verb_position=position,
        )


def find_postponed_area(sentences: Sequence[Sentence], index: int) -> list[Mention]:
    """Return the area of "the bathroom can wait", or of "Upstairs?" answered by "not this year"."""
    sentence = sentences[index]
    answers = sentences[index : index + 1 + 2 * sentence.is_question]
    if all(other.cue_categories.isdisjoint(["deferral", "refusal"]) for other in answers):
        return []
    return [
        Mention(sentence, position, position, ObjectName(ROOM, term.area.name), origin="implied")
        for position, term in enumerate(sentence.terms)
        if term.area
        and term.area.kind in ("room", "level")
        and all(
            other.text not in LOCATION_PREPOSITIONS | {"like"}
            for other in sentence.terms[:position][-2:]
        )
    ][-1:]


def find_mentions(sentences: Sequence[Sentence]) -> list[Mention]:
    """Return every mention in the transcript, in order, with its references resolved."""
    history: list[Mention] = []
    for sentence in sentences:
        mentions, references = parse_clauses(sentence)
        inherit_actions(mentions, history)
        spell_out_painting(mentions, history)
        if not references and repeats_work(sentence, mentions):
            mentions += repeat_recent_work(sentence, history)
        if not (mentions or references):
            mentions = find_postponed_area(sentences, sentence.index)
        first_index = len(history)
        history += mentions
        for reference in references:
            history += resolve_references(reference, history)
        history[first_index:] = sorted(history[first_index:], key=lambda item: item.position)
    for mention in history:
        mention.speech_act = classify_speech_act(mention)
    return history
