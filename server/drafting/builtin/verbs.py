"""Reads the verbs of a sentence, and tells those that state work from the rest."""

from collections.abc import Sequence

from drafting.lexicon.entries import Action
from drafting.lexicon.tables import (
    ACTIONS,
    AUXILIARIES,
    DETERMINERS,
    PRONOUNS,
    VERB_INTRODUCERS,
    WORD_CLASSES,
)
from drafting.parsing.terms import Term, get_term

ADVERBS = WORD_CLASSES["adverbs"]
INFINITIVE_HEADS = WORD_CLASSES["infinitive_heads"]
INTRANSITIVE_VERBS = WORD_CLASSES["intransitive_verbs"]
REQUEST_VERBS = WORD_CLASSES["request_verbs"]
SUBORDINATORS = WORD_CLASSES["subordinators"]
CHAIN_CONNECTORS = frozenset([",", "and", "then", "it", "them", "or", "off", "out", "down", "up"])
MAX_CHAIN_GAP = 4
NOUN_MARKERS = frozenset(["the", "a", "my", "your", "his", "our", "their"])
# These actions are also said as nouns: "the tear-out", "a flange repair".
NOMINAL_FAMILIES = frozenset(["remove", "repair", "replace", "finish", "clean", "haul", "skim"])
# These verbs are about work only when they have a noun for an object.
EVERYDAY_VERBS = frozenset(
    ["Run", "Add", "Service", "Split", "Open up", "Cut", "Finish", "Bury", "Test", "Label"]
)


def get_previous_word(terms: Sequence[Term], index: int) -> str:
    """Return the word before `index`, skipping adverbs."""
    index -= 1
    while get_term(terms, index).text in ADVERBS:
        index -= 1
    return get_term(terms, index).text


def is_motion_verb(term: Term) -> bool:
    """Return whether the term is "comes out" or "has to go", whose subject is worked on."""
    return term.text.split()[0] in INTRANSITIVE_VERBS


def is_acting_form(terms: Sequence[Term], index: int, inflection: str, family: str) -> bool:
    previous, following = get_previous_word(terms, index), get_term(terms, index + 1)
    has_object = following.text in DETERMINERS | PRONOUNS or following.text == "new"
    is_nominal = family in NOMINAL_FAMILIES and get_term(terms, index - 1).object_name is not None
    starts_clause = previous in ("", ",", "and")
    if inflection == "base":
        is_introduced = starts_clause or previous in VERB_INTRODUCERS | REQUEST_VERBS
        return is_introduced or has_object or is_nominal or following.measurement is not None
    if inflection == "gerund":
        is_introduced = previous in REQUEST_VERBS or previous in ("are", "am", "of", "for")
        return starts_clause or is_introduced or has_object or is_nominal
    if inflection == "past":
        is_requested = any(term.text in REQUEST_VERBS for term in terms[max(index - 8, 0) : index])
        is_causative = previous in ("it", "them") and get_previous_word(terms, index - 1) == "have"
        is_adjective = starts_clause and bool(following.object_name or following.modifier)
        return (starts_clause or is_requested or is_causative) and not is_adjective
    return previous in ("he", "she", "client", "customer", "owner")


def is_acting_verb(terms: Sequence[Term], index: int) -> bool:
    """Return whether the verb can state work, rather than tell a story or describe an object."""
    form, previous = terms[index].verb_form, get_previous_word(terms, index)
    if form is None or previous == "no":
        return False
    if previous in NOUN_MARKERS:
        return form.action.family in NOMINAL_FAMILIES and form.inflection != "past"
    if not form.action.verb or is_motion_verb(terms[index]):
        return True
    lead = {term.text for term in terms[max(index - 3, 0) : index]}
    if previous == "you" and get_term(terms, index - 2).text in ("can", "could", "would", "will"):
        return True
    if previous in ("they", "you") or not lead.isdisjoint(SUBORDINATORS):
        return False
    if previous == "to" and get_previous_word(terms, index - 1) not in INFINITIVE_HEADS:
        # "Three doors to paint" states work, and "a saw to cut it" does not.
        ends_clause = get_term(terms, index + 1).text in (",", ".")
        return ends_clause and get_term(terms, index - 2).object_name is not None
    return is_acting_form(terms, index, form.inflection, form.action.family)


def continues_chain(previous: Action, action: Action) -> bool:
    """Return whether two verbs are steps of one task, unlike the two trades of "tape and paint"."""
    trades = {previous.trade, action.trade}
    return bool(action.verb) and (len(trades) == 1 or not trades.isdisjoint([None, "Demolition"]))


def read_verb_chain(terms: Sequence[Term], start: int) -> tuple[list[Action], int]:
    """Read "scrape, sand and paint". Return the actions and the index of the last verb."""
    actions: list[Action] = []
    index = last_index = start
    while index < len(terms) and index - last_index <= MAX_CHAIN_GAP:
        if form := terms[index].verb_form:
            if actions and actions[-1].verb and not continues_chain(actions[-1], form.action):
                break
            # In "paint it, hang a door" each verb has its own object.
            has_pronoun = any(term.text in ("it", "them") for term in terms[start:index])
            following = get_term(terms, index + 1)
            if has_pronoun and (
                following.text in NOUN_MARKERS | {"about"} or following.measurement
            ):
                break
            actions.append(form.action)
            last_index = index
        elif terms[index].text not in CHAIN_CONNECTORS:
            break
        index += 1
    named_actions = [action for action in dict.fromkeys(actions) if action.verb]
    return named_actions or actions[:1], last_index


def is_intransitive(terms: Sequence[Term], index: int) -> bool:
    form = terms[index].verb_form
    if form is None or not form.action.verb:
        return False
    is_passive = form.inflection == "past" and get_term(terms, index - 1).text in AUXILIARIES
    return is_passive or is_motion_verb(terms[index])


def is_listed_paint(terms: Sequence[Term], index: int) -> bool:
    """Return whether the term ends "new flooring and fresh paint", and so is work of its own."""
    is_listed = get_term(terms, index - 1).text == "and" and terms[index].text.endswith("paint")
    ends_clause = get_term(terms, index + 1).text in (",", ".", "")
    return (
        is_listed
        and ends_clause
        and not any(term.verb_form and term.verb_form.action.verb for term in terms[:index])
    )


def can_refer_back(terms: Sequence[Term], index: int, actions: Sequence[Action]) -> bool:
    """Return whether a verb without a noun is about work, unlike "let us go down" or "run it"."""
    if all(not action.verb or action.verb in EVERYDAY_VERBS for action in actions):
        return bool(actions[0].verb) and get_term(terms, index + 1).text == "one"
    subjects = [term.text for term in terms[max(index - 5, 0) : index]]
    return not (is_motion_verb(terms[index]) and PRONOUNS.isdisjoint(subjects))


def find_pronoun(terms: Sequence[Term], first_index: int, last_index: int) -> str:
    """Return the pronoun that is the verbs' object or subject, or "nominal" for "the painting"."""
    if get_previous_word(terms, first_index) in NOUN_MARKERS:
        return "nominal"
    following = terms[first_index + 1 : last_index + 2]
    preceding = terms[max(first_index - 4, 0) : first_index]
    return next((term.text for term in [*following, *preceding[::-1]] if term.text in PRONOUNS), "")


def find_implicit_action(terms: Sequence[Term], index: int) -> Action | None:
    """Return the action of "gets two coats", "needs primer" or "that goes"."""
    term, following = terms[index], get_term(terms, index + 1)
    if term.text in ("goes", "go", "gone") and following.text in (",", ".", "too"):
        return ACTIONS["Remove"] if get_previous_word(terms, index) in PRONOUNS | {"'s"} else None
    if term.text in ("sealer", "stain blocker", "odor blocker"):
        verb = "Seal"
    elif term.text.endswith("primer"):
        verb = "Prime"
    elif term.text in ("paint", "enamel") or (term.measurement and term.measurement.unit == "coat"):
        verb = "Paint"
    else:
        return None
    has_named_verb = any(
        other.verb_form and other.verb_form.action.verb for other in terms if other is not term
    )
    return None if has_named_verb else ACTIONS[verb]
