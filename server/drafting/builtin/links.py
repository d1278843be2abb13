"""Links the noun phrases of one sentence to each other: lists, replacements and recipients."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from drafting.builtin.mentions import Mention
from drafting.lexicon.entries import Modifier
from drafting.lexicon.tables import ACTIONS, AUXILIARIES
from drafting.parsing.terms import Term, get_term

# A longer list is a recap, whose members each have their own action.
MAX_LIST_LENGTH = 4
LIST_CONNECTORS = frozenset([",", "and", "plus", "or"])
RECEIVING_PATTERN = re.compile(
    r"(^|, (so )?(it )?)((is|are|'s|will|all|just|also|both|each) )*(gets?|getting|needs?|wants)$"
)
REMOVAL_PARTICLES = frozenset(["out", "off", "goes", "gone"])


def list_words_between(first: Mention, second: Mention) -> list[str]:
    return [term.text for term in first.sentence.terms[first.position + 1 : second.start]]


def is_attribute(mention: Mention) -> bool:
    """Return whether the phrase is a bare ", single sink" or ", double door" between commas."""
    terms = mention.sentence.terms
    return (
        mention.position == mention.start + 1
        and terms[mention.start].text in ("single", "double")
        and get_term(terms, mention.start - 1).text == ","
        and get_term(terms, mention.position + 1).text in (",", ".", "")
    )


def absorb_attributes(mentions: Sequence[Mention]) -> list[Mention]:
    """Make the "single sink" of "new vanity, single sink" a modifier of the cabinet before it."""
    kept: list[Mention] = []
    for mention in mentions:
        if kept and kept[-1].name.work_object.trade == "Cabinets" and is_attribute(mention):
            text = f"{mention.sentence.terms[mention.start].text}-{mention.name.text}"
            kept[-1].modifiers.append(Modifier(text, "style"))
        else:
            kept.append(mention)
    return kept


def link_lists(mentions: Sequence[Mention]) -> None:
    """Link the members of "the carpet, pad and tack strip" to the first of them."""
    for previous, mention in pairwise(mentions):
        between = list_words_between(previous, mention)
        following = get_term(mention.sentence.terms, mention.position + 1)
        has_verb = following.text in AUXILIARIES or following.verb_form
        starts_clause = "," in between and (has_verb or previous.is_location)
        # In "pendants over the island and a dimmer", the dimmer is not a place.
        is_added = mention.is_new or mention.count or mention.determiner in ("a", "an")
        if previous.is_location and previous.determiner == "the" and is_added:
            continue
        if between and LIST_CONNECTORS.issuperset(between) and not starts_clause:
            mention.conjunct_of = previous.conjunct_of or previous
            mention.preposition = previous.preposition


def link_recipients(mentions: Sequence[Mention]) -> None:
    """Read the walls of "the walls get batts" as the place of the work, not as its object."""
    for subject, mention in pairwise(mention for mention in mentions if not mention.preposition):
        is_other = mention.name.work_object is not subject.name.work_object
        is_idle = not (subject.actions or subject.is_new)
        between = " ".join(list_words_between(subject, mention))
        if mention.origin == "noun" and is_other and is_idle and RECEIVING_PATTERN.search(between):
            subject.preposition, mention.recipient = "at", subject


def bind_particles(mentions: Sequence[Mention]) -> None:
    """Read the verbless "carpet out, plank in" and "the old toilet goes"."""
    for mention in mentions:
        terms = mention.sentence.terms
        index = mention.position + 1
        index += get_term(terms, index).text in ("is", "'s", "are")
        head = mention.conjunct_of
        particle = get_term(terms, index).text
        ends_clause = get_term(terms, index + 1).text in (",", ".", "and", "")
        is_idle = not (mention.actions or mention.preposition or (head and head.has_named_action))
        if is_idle and ends_clause and particle in REMOVAL_PARTICLES | {"in"}:
            action = ACTIONS["Install" if particle == "in" else "Remove"]
            mention.actions, mention.verb_position = [action], index


def bind_coats(mentions: Sequence[Mention]) -> None:
    """Read the "two coats on the siding" and "the siding gets two coats" as painting it."""
    for mention in mentions:
        terms = mention.sentence.terms
        is_receiver = get_term(terms, mention.position + 1).text in ("get", "gets")
        index = mention.position + 2 if is_receiver else mention.start - 2
        is_listed = mention.preposition == "on" and get_term(terms, index - 1).text in (
            ",",
            "and",
            "then",
        )
        coats = get_term(terms, index).measurement
        if (
            coats
            and coats.unit == "coat"
            and (is_receiver or is_listed)
            and not mention.has_named_action
        ):
            mention.actions, mention.verb_position = [ACTIONS["Paint"]], index


def names_room_at(terms: Sequence[Term], index: int) -> bool:
    """Return whether "in the den" starts at `index`."""
    texts = [get_term(terms, index + step).text for step in (0, 1)]
    area = get_term(terms, index + 2).area
    return texts == ["in", "the"] and area is not None and area.kind == "room"


def list_room_counts(mentions: Sequence[Mention]) -> list[Mention]:
    """Return the unnamed windows of "three windows in the den and two in the office"."""
    repeats = []
    for mention in mentions:
        terms = mention.sentence.terms
        if not (mention.count and names_room_at(terms, mention.position + 1)):
            continue
        for index in range(mention.position + 4, len(terms)):
            if terms[index].object_name:
                break
            if terms[index].measurement and names_room_at(terms, index + 1):
                count = terms[index].measurement
                repeats.append(replace(mention, start=index, position=index, count=count))
    return repeats


def names_replacement(mention: Mention) -> bool:
    """Return whether the phrase can be the Y of "replace X with Y" or "swap X for a Y"."""
    is_indefinite = mention.preposition in ("for", "to", "into") and mention.determiner != "the"
    return not mention.actions and (mention.preposition == "with" or is_indefinite)


def share_actions(mentions: Sequence[Mention]) -> None:
    """Give the members of a list the actions of its head, and link "replace X with Y"."""
    for mention in mentions:
        head = mention.conjunct_of
        if head and mention.has_named_action and not head.has_named_action:
            head.actions, head.verb_position = mention.actions, mention.verb_position
    list_lengths = Counter(mention.conjunct_of for mention in mentions)
    replaced: Mention | None = None
    for mention in mentions:
        head = mention.conjunct_of
        is_own_clause = mention.is_new and head and not head.is_new
        if head and not (mention.actions or is_own_clause) and list_lengths[head] < MAX_LIST_LENGTH:
            mention.actions, mention.verb_position = head.actions, head.verb_position
            mention.is_new |= head.is_new and not mention.determiner
        elif replaced and names_replacement(mention):
            mention.actions, mention.verb_position = replaced.actions, replaced.verb_position
            mention.replaces, replaced = replaced, None
            continue
        if any(action.family == "replace" for action in mention.actions):
            replaced = mention
