"""Binds the verbs of a sentence to its noun phrases."""

import re
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from drafting.builtin.mentions import (
    ADJECTIVES,
    PROFORMS,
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
    VERB_INTRODUCERS,
)
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import Term, get_term

# A longer list is a recap, whose members each have their own action.
MAX_LIST_LENGTH = 4
CHAIN_CONNECTORS = frozenset([",", "and", "then", "it", "them", "or", "off", "out", "down", "up"])
LIST_CONNECTORS = frozenset([",", "and", "plus", "or"])
PARTICLES = frozenset(["in", "out", "up", "down", "off", "back", "on", "you", "yourself", "of"])
ADVERBS = frozenset(["just", "all", "also", "not", "probably", "really", "then", "already"])
SUBORDINATORS = frozenset(["before", "until", "till", "when", "once", "after", "since", "because"])
INFINITIVE_HEADS = frozenset(
    "going have has had got need needs want wants wanted like love plan is 's be better best me us "
    "decided try easier cheaper time ought how".split()
)
EVERYDAY_VERBS = frozenset(
    ["Run", "Add", "Service", "Split", "Open up", "Cut", "Finish", "Bury", "Test", "Label"]
)
RECEIVING_PATTERN = re.compile(
    r"(^|, (so )?(it )?)((is|are|'s|will|all|just|also|both|each) )*(gets?|getting|needs?|wants)$"
)
POSSESSIVES = frozenset(["the", "a", "my", "your", "his", "our", "their"])
REQUEST_WORDS = frozenset("be get gets getting need needs want wants wanted like".split())
VERBS_BY_PARTICLE = {
    "out": "Remove",
    "off": "Remove",
    "goes": "Remove",
    "gone": "Remove",
    "in": "Install",
}
PAINT_WORDS = frozenset(["paint", "primer", "enamel"])
SUBJECT_PRONOUNS = frozenset(["i", "we", "you", "he", "she", "they", "somebody", "who"])
NOMINAL_FAMILIES = frozenset(["remove", "repair", "replace", "finish", "clean", "haul", "skim"])
REPLACEMENT_PREPOSITIONS = frozenset(["with", "for", "to", "into"])
INTRANSITIVE_VERBS = frozenset(
    "come comes coming go goes going got have has need needs must can".split()
)


@dataclass(frozen=True, slots=True)
class Reference:
    """Work on something unnamed: "that has to go", or a `phrase` such as "a new one"."""

    sentence: Sentence
    position: int
    actions: Sequence[Action]
    pronoun: str
    phrase: Mention | None = None


def get_previous_word(terms: Sequence[Term], index: int) -> str:
    index -= 1
    while get_term(terms, index).text in ADVERBS:
        index -= 1
    return get_term(terms, index).text


def is_acting_verb(terms: Sequence[Term], index: int) -> bool:
    """Return whether the verb can state work, rather than tell a story or describe a thing."""
    form = terms[index].verb_form
    if form is None:
        return False
    previous = get_previous_word(terms, index)
    if previous == "no":
        return False
    if previous in POSSESSIVES:
        return form.action.family in NOMINAL_FAMILIES and form.inflection != "past"
    if not form.action.verb or terms[index].text.split()[0] in INTRANSITIVE_VERBS:
        return True
    lead = {term.text for term in terms[max(index - 3, 0) : index]}
    if previous in ("they", "you") or not lead.isdisjoint(SUBORDINATORS):
        return False
    if previous == "to" and get_previous_word(terms, index - 1) not in INFINITIVE_HEADS:
        return bool(get_term(terms, index - 2).object_name) and get_term(terms, index + 1).text in (
            ",",
            ".",
        )
    if form.inflection == "base":
        following = get_term(terms, index + 1)
        has_object = following.text in DETERMINERS | PRONOUNS | {"new"} or bool(
            following.measurement
        )
        is_nominal = form.action.family in NOMINAL_FAMILIES and bool(
            get_term(terms, index - 1).object_name
        )
        return previous in VERB_INTRODUCERS | REQUEST_WORDS | {"", ","} or has_object or is_nominal
    if form.inflection == "past":
        is_requested = any(term.text in REQUEST_WORDS for term in terms[max(index - 6, 0) : index])
        is_causative = previous in ("it", "them") and get_previous_word(terms, index - 1) == "have"
        return is_requested or is_causative or previous in (",", "and", "")
    if form.inflection == "gerund":
        has_object = get_term(terms, index + 1).text in DETERMINERS | PRONOUNS | {"new"}
        return (
            has_object
            or previous in REQUEST_WORDS | {"are", "am", "of", "for", "", ",", "and"}
            or (
                form.action.family in NOMINAL_FAMILIES
                and bool(get_term(terms, index - 1).object_name)
            )
        )
    return previous in ("he", "she", "client", "customer", "owner")


def continues_chain(previous: Action, action: Action) -> bool:
    """Return whether two verbs are steps of one task, unlike the two trades of "tape and paint"."""
    trades = {previous.trade, action.trade}
    return bool(action.verb) and (len(trades) == 1 or not trades.isdisjoint([None, "Demolition"]))


def read_verb_chain(terms: Sequence[Term], start: int) -> tuple[list[Action], int]:
    """Read "scrape, sand and paint". Return the actions and the index of the last verb."""
    actions = []
    index = last_index = start
    while index < len(terms) and index - last_index <= 4:
        form = terms[index].verb_form
        if form:
            if actions and actions[-1].verb and not continues_chain(actions[-1], form.action):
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


def get_implied_name(work_object: WorkObject) -> ObjectName:
    is_plural = work_object.name in (
        "wall",
        "joist",
        "penetration",
        "floorboard",
        "mortar joint",
        "countertop",
        "deck board",
    )
    return ObjectName(work_object, work_object.name + "s" * is_plural, is_plural)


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
    name = ObjectName(WorkObject("room", "General", "Work in", ("sq ft",)), text)
    implied_names = [action.implied_object_name for action in actions if action.implied_object_name]
    if implied_names and actions[-1].family != "remove":
        name = get_implied_name(OBJECTS[implied_names[-1]])
    return Mention(sentence, verb_index + 1, index, name, origin="implied")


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


def can_refer_back(terms: Sequence[Term], index: int, actions: Sequence[Action]) -> bool:
    """Return whether a verb without a noun is about work, unlike "let us go down" or "run it"."""
    if all(action.verb in EVERYDAY_VERBS for action in actions):
        return get_term(terms, index + 1).text == "one"
    subjects = [term.text for term in terms[max(index - 5, 0) : index]]
    is_motion = terms[index].text.split()[0] in INTRANSITIVE_VERBS
    return not (is_motion and PRONOUNS.isdisjoint(subjects))


def link_recipients(mentions: Sequence[Mention]) -> None:
    """Read the walls of "the walls get batts" as the place of the work, not as its object."""
    subjects = [mention for mention in mentions if not mention.preposition]
    for subject, mention in pairwise(subjects):
        between = " ".join(
            term.text for term in mention.sentence.terms[subject.position + 1 : mention.start]
        )
        is_part = (
            mention.origin == "noun" and mention.name.work_object is not subject.name.work_object
        )
        if (
            is_part
            and not subject.actions
            and not subject.is_new
            and RECEIVING_PATTERN.search(between)
        ):
            subject.preposition, mention.recipient = "at", subject


def link_lists(mentions: Sequence[Mention]) -> None:
    """Link the members of "the carpet, pad and tack strip" to the first of them."""
    for previous, mention in pairwise(mentions):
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
    list_lengths = Counter(mention.conjunct_of for mention in mentions)
    replaced: Mention | None = None
    for mention in mentions:
        head = mention.conjunct_of
        if head and not mention.actions and list_lengths[head] < MAX_LIST_LENGTH:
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


def bind_particles(mentions: Sequence[Mention]) -> None:
    """Read the verbless "carpet out, plank in" and "the old toilet goes"."""
    for mention in mentions:
        terms = mention.sentence.terms
        index = mention.position + 1
        index += get_term(terms, index).text in ("is", "'s", "are")
        verb = VERBS_BY_PARTICLE.get(get_term(terms, index).text)
        ends_clause = get_term(terms, index + 1).text in (",", ".", "and", "")
        if verb and ends_clause and not mention.actions and not mention.preposition:
            mention.actions, mention.verb_position = [ACTIONS[verb]], index


def find_implicit_action(terms: Sequence[Term], index: int) -> Action | None:
    """Return the action of "gets two coats", "needs primer" or "that goes"."""
    term, following = terms[index], get_term(terms, index + 1)
    has_named_verb = any(other.verb_form and other.verb_form.action.verb for other in terms)
    if term.text in ("goes", "go", "gone") and following.text in (",", ".", "too"):
        return ACTIONS["Remove"] if get_previous_word(terms, index) in PRONOUNS | {"'s"} else None
    if has_named_verb:
        return None
    if term.text in ("sealer", "stain blocker", "odor blocker"):
        return ACTIONS["Seal"]
    if term.text.endswith("primer"):
        return ACTIONS["Prime"]
    is_coat_count = term.measurement is not None and term.measurement.unit == "coat"
    return ACTIONS["Paint"] if is_coat_count or term.text in PAINT_WORDS else None


def bind_verbs(
    sentence: Sentence,
    mentions: Sequence[Mention],
    first_index: int,
    last_index: int,
    actions: list[Action],
) -> Mention | None:
    """Return the object of the verbs: one of `mentions`, a new mention, or None for a pronoun."""
    terms = sentence.terms
    if not is_intransitive(terms, last_index):
        target = find_direct_object(mentions, last_index)
        is_negated = get_term(terms, first_index - 1).text == "not"
        if target is None and (actions[0].verb or is_negated):
            target = read_area_object(sentence, last_index, actions)
        if target or not actions[0].verb:
            return target
        target = read_unknown_object(sentence, last_index + 1, actions[-1])
        if target or any(term.text in PRONOUNS for term in terms[first_index + 1 : last_index + 2]):
            return target
    if get_term(terms, first_index - 1).area and not get_term(terms, first_index - 1).object_name:
        return read_area_object(sentence, first_index - 2, actions)
    return find_subject(mentions, first_index)


def parse_clauses(sentence: Sentence) -> tuple[list[Mention], list[Reference]]:
    terms = sentence.terms
    mentions = find_noun_phrases(sentence)
    link_lists(mentions)
    added_mentions: list[Mention] = []
    references = []
    index = 0
    while index < len(terms):
        last_index = index
        if is_acting_verb(terms, index):
            actions, last_index = read_verb_chain(terms, index)
            target = bind_verbs(sentence, mentions, index, last_index, actions)
            if target and (actions[0].verb or not target.actions):
                target.actions = [*(action for action in target.actions if action.verb), *actions]
                target.verb_position = (
                    index if target.verb_position is None else target.verb_position
                )
                added_mentions.append(target)
            elif actions[0].verb and target is None and can_refer_back(terms, last_index, actions):
                is_nominal = get_previous_word(terms, index) in POSSESSIVES
                pronoun = "nominal" if is_nominal else find_pronoun(terms, index, last_index)
                references.append(Reference(sentence, index, actions, pronoun))
        elif action := find_implicit_action(terms, index):
            references.append(Reference(sentence, index, [action], "implicit"))
        elif terms[index].text == "new" and not any(
            m.start <= index <= m.position for m in mentions
        ):
            added_mentions += filter(
                None, [read_unknown_object(sentence, index, ACTIONS["Install"])]
            )
        index = last_index + 1
    bind_particles(mentions)
    link_recipients(mentions)
    share_actions(mentions)
    by_position = {mention.position: mention for mention in [*reversed(added_mentions), *mentions]}
    named_mentions = []
    for position, mention in sorted(by_position.items()):
        if mention.origin == "ellipsis":
            references.append(
                Reference(
                    sentence,
                    position,
                    mention.actions,
                    terms[position].text if terms[position].text in PROFORMS else "ellipsis",
                    mention,
                )
            )
        else:
            named_mentions.append(mention)
    return named_mentions, sorted(references, key=lambda reference: reference.position)
