"""Binds the verbs of a sentence to its noun phrases."""

from collections.abc import Sequence
from dataclasses import dataclass

from drafting.builtin.mentions import (
    ADJECTIVES,
    Mention,
    find_noun_phrases,
    get_modifier,
    read_noun_phrase,
)
from drafting.lexicon.entries import Action, ObjectName, WorkObject
from drafting.lexicon.tables import (
    ACTIONS,
    AUXILIARIES,
    DETERMINERS,
    OBJECTS,
    PRONOUNS,
)
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import Term, get_term

CHAIN_CONNECTORS = frozenset([",", "and", "then", "it", "them", "or", "off", "out", "down", "up"])
LIST_CONNECTORS = frozenset([",", "and", "plus", "or"])
PARTICLES = frozenset(["in", "out", "up", "down", "off", "back", "on", "you", "yourself", "of"])
SUBJECT_PRONOUNS = frozenset(["i", "we", "you", "he", "she", "they", "somebody", "who"])
NOMINAL_FAMILIES = frozenset(["remove", "repair", "replace", "finish", "clean", "haul", "skim"])
REPLACEMENT_PREPOSITIONS = frozenset(["with", "for", "to", "into"])
INTRANSITIVE_VERBS = frozenset(
    "come comes coming go goes going got have has need needs must can".split()
)


@dataclass(frozen=True, slots=True)
class Reference:
    """Actions whose object is a pronoun or is left out, as in "that has to go"."""

    sentence: Sentence
    position: int
    actions: Sequence[Action]
    pronoun: str


def is_acting_verb(terms: Sequence[Term], index: int) -> bool:
    form = terms[index].verb_form
    if form is None:
        return False
    previous = get_term(terms, index - 1).text
    if previous in ("the", "a", "my", "your", "his", "our", "their"):
        return form.action.family in NOMINAL_FAMILIES and form.inflection != "past"
    return True


def read_verb_chain(terms: Sequence[Term], start: int) -> tuple[list[Action], int]:
    """Read "scrape, sand and paint". Return the actions and the index of the last verb."""
    actions = []
    index = last_index = start
    while index < len(terms) and index - last_index <= 4:
        form = terms[index].verb_form
        if form:
            if actions and actions[-1].verb and not form.action.verb:
                break
            actions.append(form.action)
            last_index = index
        elif terms[index].text not in CHAIN_CONNECTORS:
            break
        index += 1
    named_actions = [action for action in dict.fromkeys(actions) if action.verb]
    return named_actions or actions[:1], last_index


def find_direct_object(mentions: Sequence[Mention], verb_index: int) -> Mention | None:
    mention = next((mention for mention in mentions if mention.position > verb_index), None)
    if mention is None:
        return None
    between = mention.sentence.terms[verb_index + 1 : mention.start]
    if len(between) > 2 or not all(term.text in PARTICLES | DETERMINERS for term in between):
        return None
    if any(term.text in PRONOUNS - {"all"} for term in between):
        return None
    return mention


def find_subject(mentions: Sequence[Mention], verb_index: int) -> Mention | None:
    """Return the noun phrase that leads up to the verb, as in "the tub is coming out"."""
    preceding = [mention for mention in mentions if mention.position < verb_index]
    if not preceding:
        return None
    between = preceding[-1].sentence.terms[preceding[-1].position + 1 : verb_index]
    if len(between) > 5 or any(term.text in PRONOUNS | SUBJECT_PRONOUNS for term in between):
        return None
    heads = [mention for mention in preceding if not mention.is_location]
    return (heads or preceding)[-1]


def read_unknown_object(sentence: Sentence, start: int, verb: Action) -> Mention | None:
    """Read a noun that the lexicon lacks, as in "replace the anemometer"."""
    terms = sentence.terms
    index = start
    while (term := get_term(terms, index)).text and (
        term.text in DETERMINERS | ADJECTIVES or term.measurement or get_modifier(term)
    ):
        index += 1
    end = index
    while get_term(terms, end).is_unknown_word and end - index < 2:
        end += 1
    if end == index or terms[end - 1].text.endswith(("ly", "ed")):
        return None
    text = " ".join(term.text for term in terms[index:end])
    work_object = WorkObject(text, verb.trade or "General", "Install", ("each", "lin ft", "sq ft"))
    name = ObjectName(work_object, text, is_plural=text.endswith("s"))
    mention = read_noun_phrase(sentence, index, name, start)
    mention.origin = "unknown"
    return mention


def read_implied_object(
    sentence: Sentence, position: int, actions: Sequence[Action]
) -> Mention | None:
    for action in reversed(actions):
        if action.implied_object_name:
            work_object = OBJECTS[action.implied_object_name]
            is_plural = work_object.name in ("wall", "joist", "floorboard", "mortar joint")
            name = ObjectName(work_object, work_object.name + "s" * is_plural, is_plural)
            return Mention(sentence, position, position, name, origin="implied")
    return None


def read_area_object(
    sentence: Sentence, verb_index: int, actions: Sequence[Action]
) -> Mention | None:
    """Read the object of "paint the bedroom" or "gut the bathroom"."""
    index = verb_index + 1
    while get_term(sentence.terms, index).text in DETERMINERS:
        index += 1
    term = get_term(sentence.terms, index)
    if term.area and get_term(sentence.terms, index + 1).area:
        term = sentence.terms[index + 1]
    if not (term.area or term.text == "room"):
        return None
    text = term.area.name if term.area else term.text
    name = ObjectName(WorkObject("room", "General", "Remodel", ("sq ft",)), text)
    return read_implied_object(sentence, index, actions) or Mention(sentence, index, index, name)


def find_pronoun(terms: Sequence[Term], first_index: int, last_index: int) -> str:
    """Return the pronoun that is the object of the verbs, or else their subject."""
    following = terms[first_index + 1 : last_index + 2]
    preceding = terms[max(first_index - 4, 0) : first_index]
    pronouns = [term.text for term in [*following, *reversed(preceding)] if term.text in PRONOUNS]
    return pronouns[0] if pronouns else ""


def is_intransitive(terms: Sequence[Term], index: int) -> bool:
    form = terms[index].verb_form
    assert form is not None
    is_passive = form.inflection == "past" and get_term(terms, index - 1).text in AUXILIARIES
    return bool(form.action.verb) and (
        is_passive or terms[index].text.split()[0] in INTRANSITIVE_VERBS
    )


def link_lists(mentions: Sequence[Mention]) -> None:
    """Link the members of "the carpet, pad and tack strip" to the first of them."""
    for previous, mention in zip(mentions, mentions[1:], strict=False):
        terms = mention.sentence.terms
        between = [term.text for term in terms[previous.position + 1 : mention.start]]
        following = get_term(terms, mention.position + 1)
        starts_clause = "," in between and (following.text in AUXILIARIES or following.verb_form)
        if between and LIST_CONNECTORS.issuperset(between) and not starts_clause:
            if previous.is_location and "," in between:
                continue
            mention.conjunct_of = previous.conjunct_of or previous
            mention.preposition = previous.preposition


def share_actions(mentions: Sequence[Mention]) -> None:
    """Give the members of a list the actions of its head, and link "replace X with Y"."""
    for mention in mentions:
        head = mention.conjunct_of
        if head and mention.actions and not head.actions:
            head.actions, head.verb_position = mention.actions, mention.verb_position
    replaced: Mention | None = None
    for mention in mentions:
        head = mention.conjunct_of
        if head and not mention.actions:
            mention.actions, mention.verb_position = head.actions, head.verb_position
            mention.is_new |= head.is_new and not mention.determiner
        elif replaced and mention.preposition in REPLACEMENT_PREPOSITIONS and not mention.actions:
            if mention.preposition == "with" or mention.determiner != "the":
                mention.replaces = replaced
                mention.actions, mention.verb_position = replaced.actions, replaced.verb_position
                replaced = None
                continue
        if any(action.family == "replace" for action in mention.actions):
            replaced = mention


def parse_clauses(sentence: Sentence) -> tuple[list[Mention], list[Reference]]:
    terms = sentence.terms
    mentions = find_noun_phrases(sentence)
    link_lists(mentions)
    added_mentions: list[Mention] = []
    references = []
    index = 0
    while index < len(terms):
        if terms[index].text == "new" and not any(
            mention.start <= index <= mention.position for mention in mentions
        ):
            if unknown := read_unknown_object(sentence, index, ACTIONS["Install"]):
                added_mentions.append(unknown)
            elif any(term.text in ("one", "ones") for term in terms[index + 1 : index + 4]):
                references.append(Reference(sentence, index, [ACTIONS["Replace"]], "one"))
        if not is_acting_verb(terms, index):
            index += 1
            continue
        actions, last_index = read_verb_chain(terms, index)
        is_named = bool(actions[0].verb)
        target = (
            None if is_intransitive(terms, last_index) else find_direct_object(mentions, last_index)
        )
        pronoun = find_pronoun(terms, index, last_index)
        if target is None and is_named:
            added = None
            if not is_intransitive(terms, last_index):
                added = read_area_object(sentence, last_index, actions) or read_unknown_object(
                    sentence, last_index + 1, actions[-1]
                )
            has_pronoun_object = any(
                term.text in PRONOUNS for term in terms[index + 1 : last_index + 2]
            )
            subject = None if has_pronoun_object else find_subject(mentions, index)
            target = added or subject
            if added:
                added_mentions.append(added)
            elif subject is None:
                references.append(Reference(sentence, index, actions, pronoun))
        if target and (is_named or not target.actions):
            target.actions = [*(action for action in target.actions if action.verb), *actions]
            target.verb_position = index if target.verb_position is None else target.verb_position
        index = last_index + 1
    share_actions(mentions)
    by_position = {mention.position: mention for mention in [*reversed(added_mentions), *mentions]}
    return sorted(by_position.values(), key=lambda mention: mention.position), references
