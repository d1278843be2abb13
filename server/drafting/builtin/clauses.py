"""Binds the verbs of a sentence to its noun phrases."""

from collections.abc import Sequence
from dataclasses import dataclass

from drafting.builtin.links import (
    absorb_attributes,
    bind_coats,
    bind_particles,
    link_lists,
    link_recipients,
    list_room_counts,
    share_actions,
)
from drafting.builtin.mentions import (
    ADJECTIVES,
    PROFORMS,
    Mention,
    find_noun_phrases,
    get_modifier,
    is_ceiling_height,
    read_noun_phrase,
)
from drafting.builtin.verbs import (
    can_refer_back,
    find_implicit_action,
    find_pronoun,
    is_acting_verb,
    is_intransitive,
    is_listed_paint,
    read_verb_chain,
)
from drafting.lexicon.entries import Action, ObjectName, WorkObject
from drafting.lexicon.tables import ACTIONS, DETERMINERS, OBJECTS, PRONOUNS
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

PARTICLES = frozenset(["in", "out", "up", "down", "off", "back", "on", "you", "yourself", "of"])
SUBJECT_PRONOUNS = frozenset(["i", "we", "you", "he", "she", "they", "somebody", "who"])
PLURAL_IMPLIED_NAMES = frozenset(
    ["wall", "joist", "penetration", "floorboard", "mortar joint", "countertop", "deck board"]
)
ROOM = WorkObject("room", "General", "Work in", ("sq ft",))


@dataclass(frozen=True, slots=True)
class Reference:
    """Work on something unnamed: "that has to go", or a `phrase` such as "a new one"."""

    sentence: Sentence
    position: int
    actions: Sequence[Action]
    pronoun: str
    phrase: Mention | None = None


def get_implied_name(work_object: WorkObject) -> ObjectName:
    is_plural = work_object.name in PLURAL_IMPLIED_NAMES
    return ObjectName(work_object, work_object.name + "s" * is_plural, is_plural)


def find_direct_object(mentions: Sequence[Mention], verb_index: int) -> Mention | None:
    mention = next((mention for mention in mentions if mention.position > verb_index), None)
    if mention is None:
        return None
    between = [term.text for term in mention.sentence.terms[verb_index + 1 : mention.start]]
    has_pronoun = not (PRONOUNS - {"all"}).isdisjoint(between)
    is_adjacent = len(between) <= 2 and (PARTICLES | DETERMINERS).issuperset(between)
    return mention if is_adjacent and not has_pronoun else None


def find_subject(mentions: Sequence[Mention], verb_index: int) -> Mention | None:
    """Return the noun phrase that leads up to the verb, as in "the tub is coming out"."""
    preceding = [mention for mention in mentions if mention.position < verb_index]
    if not preceding:
        return None
    between = preceding[-1].sentence.terms[preceding[-1].position + 1 : verb_index]
    if is_listed_paint(preceding[-1].sentence.terms, verb_index):
        return None
    if len(between) > 5 or any(term.text in PRONOUNS | SUBJECT_PRONOUNS for term in between):
        return None
    heads = [mention for mention in preceding if not mention.is_location]
    return (heads or preceding)[-1]


def read_unknown_object(sentence: Sentence, start: int, trade: str | None) -> Mention | None:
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
    if any(term.object_name for term in [*terms[start:index], get_term(terms, end)]):
        return None
    text = " ".join(term.text for term in terms[index:end])
    work_object = WorkObject(text, trade or "General", "Install", ("each", "lin ft", "sq ft"))
    name = ObjectName(work_object, text, is_plural=text.endswith("s"))
    mention = read_noun_phrase(sentence, index, name, start)
    mention.origin = "unknown"
    return mention


def read_area_object(sentence: Sentence, start: int, actions: Sequence[Action]) -> Mention | None:
    """Read the object of "paint the bedroom" or "gut the bathroom", which begins at `start`."""
    index = start
    while get_term(sentence.terms, index).text in DETERMINERS:
        index += 1
    term, following = get_term(sentence.terms, index), get_term(sentence.terms, index + 1)
    if not (term.area or term.text == "room"):
        return None
    area = term.area and (following.area or term.area)
    name = ObjectName(ROOM, area.name if area else term.text)
    implied_names = [action.implied_object_name for action in actions if action.implied_object_name]
    if implied_names and actions[-1].family != "remove":
        name = get_implied_name(OBJECTS[implied_names[-1]])
    if name.work_object.name == "wall" and area and area.name == "exterior":
        name = ObjectName(OBJECTS["house"], "exterior")
    return Mention(sentence, start, index, name, origin="implied")


def find_verb_object(
    sentence: Sentence,
    mentions: Sequence[Mention],
    first_index: int,
    last_index: int,
    actions: Sequence[Action],
) -> Mention | None:
    """Return the object of the verbs: one of `mentions`, a new mention, or None for a pronoun."""
    terms = sentence.terms
    previous = get_term(terms, first_index - 1)
    if previous.object_name and get_term(terms, last_index + 1).text in ("in", "on"):
        return find_subject(mentions, first_index)  # "Drywall repair in the ceiling".
    if not is_intransitive(terms, last_index):
        target = find_direct_object(mentions, last_index)
        if target is None and (actions[0].verb or previous.text == "not"):
            target = read_area_object(sentence, last_index + 1, actions)
        if target or not actions[0].verb:
            return target
        target = read_unknown_object(sentence, last_index + 1, actions[-1].trade)
        following = {term.text for term in terms[first_index + 1 : last_index + 2]}
        if target or not following.isdisjoint(PRONOUNS | {"the"}):
            return target
    if previous.area and not previous.object_name:
        return read_area_object(sentence, first_index - 1, actions)
    return find_subject(mentions, first_index)


def is_pulled_out(verb: str, target: Mention) -> bool:
    """Return whether the phrase is "pull the tub", and not "pull a permit" or "pull the wire"."""
    is_supplied = target.name.work_object.trade in ("General", "Electrical")
    is_existing = target.determiner not in ("", "a", "an") and not target.is_new
    return verb in ("pull", "pulling") and is_existing and not is_supplied


def bind_verbs(sentence: Sentence, mentions: list[Mention]) -> list[Reference]:
    """Give `mentions` their actions, adding any that a verb reveals. Return the other verbs."""
    terms = sentence.terms
    noun_phrases = list(mentions)
    references = []
    index = 0
    while index < len(terms):
        last_index = index
        if is_acting_verb(terms, index):
            actions, last_index = read_verb_chain(terms, index)
            target = find_verb_object(sentence, noun_phrases, index, last_index, actions)
            if target and (actions[0].verb or not target.actions):
                if is_pulled_out(terms[index].text, target):
                    actions = [ACTIONS["Remove"]]
                target.actions = [*(action for action in target.actions if action.verb), *actions]
                if target.verb_position is None:
                    target.verb_position = index
                if all(mention.position != target.position for mention in mentions):
                    mentions.append(target)
            elif target is None and can_refer_back(terms, last_index, actions):
                pronoun = find_pronoun(terms, index, last_index)
                references.append(Reference(sentence, index, actions, pronoun))
        elif action := find_implicit_action(terms, index):
            references.append(Reference(sentence, index, [action], "implicit"))
        index = last_index + 1
    return references


def list_unknown_objects(sentence: Sentence, mentions: Sequence[Mention]) -> list[Mention]:
    """Return the unknown nouns of "a new anemometer" and "the faucet and two doodads"."""
    terms = sentence.terms
    taken = {index for mention in mentions for index in range(mention.start, mention.position + 1)}
    unknowns = []
    for index, term in enumerate(terms):
        count = term.measurement
        is_listed_count = (
            count is not None
            and (count.kind, count.unit) == ("amount", None)
            and get_term(terms, index - 1).text == "and"
            and index - 2 in taken
        )
        if index not in taken and (term.text == "new" or is_listed_count):
            unknown = read_unknown_object(sentence, index, None)
            if unknown and unknown.position not in taken:
                unknowns.append(unknown)
                taken.add(unknown.position)
    return unknowns


def parse_clauses(sentence: Sentence) -> tuple[list[Mention], list[Reference]]:
    """Return the sentence's named objects with their actions, and the work on unnamed ones."""
    mentions = absorb_attributes(find_noun_phrases(sentence))
    link_lists(mentions)
    references = bind_verbs(sentence, mentions)
    mentions += list_unknown_objects(sentence, mentions)
    mentions.sort(key=lambda mention: mention.position)
    link_lists([mention for mention in mentions if mention.origin != "implied"])
    bind_particles(mentions)
    bind_coats(mentions)
    link_recipients(mentions)
    share_actions(mentions)
    mentions += list_room_counts(mentions)
    for mention in mentions:
        if mention.origin == "ellipsis":
            text = sentence.terms[mention.position].text
            pronoun = text if text in PROFORMS else "ellipsis"
            references.append(
                Reference(sentence, mention.position, mention.actions, pronoun, mention)
            )
    named_mentions = [
        mention
        for mention in mentions
        if mention.origin != "ellipsis" and (mention.actions or not is_ceiling_height(mention))
    ]
    return named_mentions, sorted(references, key=lambda reference: reference.position)
