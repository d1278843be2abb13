"""Finds the lexicon's terms in a sentence, longest match first."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise

from drafting.lexicon.entries import Action, Area, Modifier, ObjectName, VerbForm
from drafting.lexicon.tables import (
    AREAS,
    AUXILIARIES,
    DETERMINERS,
    GAP_MARKER,
    IDIOMS,
    MODIFIERS,
    OBJECT_NAMES,
    PREPOSITIONS,
    PRONOUNS,
    STOP_WORDS,
    VERB_FORMS,
    VERB_INTRODUCERS,
    WORD_CLASSES,
    Phrase,
)
from drafting.parsing.measurements import Measurement, format_size, read_measurement
from drafting.parsing.words import Word

MAX_TERM_LENGTH = 5
MAX_GAP_LENGTH = 5
MODALS = frozenset(["will", "would", "us"])
VERB_LIKE_NOUNS = frozenset(["can", "walk", "lead", "drive", "return", "feed", "sweep", "strike"])
IMPERATIVE_NOUNS = frozenset(["paint", "plant", "stain", "patch", "caulk", "wrap", "grout"])
ADJECTIVE_SUFFIXES = frozenset(["proof", "resistant", "rated", "look", "style", "grade"])
PUNCTUATION = frozenset(",.?!")
PHRASES = frozenset([*OBJECT_NAMES, *VERB_FORMS, *AREAS, *MODIFIERS, *IDIOMS])
# Finds "back splash" as "backsplash", and "downspout" however the lexicon spaces it.
PHRASES_BY_SPELLING = {"".join(phrase): phrase for phrase in sorted(PHRASES)}
SPELLING_PREFIXES = frozenset(
    spelling[:length] for spelling in PHRASES_BY_SPELLING for length in range(1, len(spelling) + 1)
)
PREFIX_WORDS = frozenset(["back", "down", "under", "over", "up", "water", "hand", "air", "side"])
SEPARABLE_VERBS = frozenset(
    phrase[: phrase.index(GAP_MARKER)] for phrase in VERB_FORMS if GAP_MARKER in phrase
)


@dataclass(frozen=True, slots=True)
class Term:
    """A word or phrase with each meaning that it has in its sentence."""

    text: str
    segment_index: int
    object_name: ObjectName | None = None
    verb_form: VerbForm | None = None
    area: Area | None = None
    modifier: Modifier | None = None
    measurement: Measurement | None = None
    heard_as: str | None = None

    @property
    def is_plain_word(self) -> bool:
        return not (
            self.object_name or self.verb_form or self.area or self.modifier or self.measurement
        )

    @property
    def is_unknown_word(self) -> bool:
        """Whether the term may be a noun or adjective that the lexicon lacks."""
        return self.is_plain_word and len(self.text) > 2 and self.text not in STOP_WORDS


NO_TERM = Term("", 0)


def get_term(terms: Sequence[Term], index: int) -> Term:
    return terms[index] if 0 <= index < len(terms) else NO_TERM


def get_symbol(term: Term) -> str:
    """Return the term's class, or the word itself if it is a common word."""
    if term.measurement:
        return "one" if term.text == "one" else f"<{term.measurement.kind}>"
    if term.verb_form:
        return "<verb>" if term.verb_form.action.verb else term.text
    if term.object_name:
        return "<object>"
    if term.area:
        return "<area>"
    if term.modifier:
        return "<modifier>"
    return term.text if term.text in STOP_WORDS or len(term.text) < 3 else "<word>"


def is_word_part(text: str) -> bool:
    return text in PREFIX_WORDS or not (text in STOP_WORDS or text in PUNCTUATION)


def find_phrase(texts: Sequence[str], start: int) -> tuple[Phrase, int] | None:
    """Return the longest phrase of the lexicon at `start`, and the index of the word after it."""
    match = None
    spelling = ""
    for end in range(start + 1, min(start + MAX_TERM_LENGTH, len(texts)) + 1):
        spelling += texts[end - 1]
        if spelling not in SPELLING_PREFIXES:
            break
        if respelled := PHRASES_BY_SPELLING.get(spelling):
            phrase = tuple(texts[start:end])
            if phrase in PHRASES:
                match = phrase, end
            elif all(map(is_word_part, phrase)):
                match = respelled, end
    return match


def is_compound_adjective(texts: Sequence[str], phrase: Phrase, end: int) -> bool:
    """Return whether the phrase that ends before `end` is the noun of "mildew-proof paint"."""
    is_suffixed = end + 1 < len(texts) and texts[end] in ADJECTIVE_SUFFIXES
    return is_suffixed and phrase in OBJECT_NAMES and find_phrase(texts, end + 1) is not None


def match_terms(words: Sequence[Word]) -> list[Term]:
    texts = [word.text for word in words]
    terms: list[Term] = []
    index = 0
    while index < len(words):
        segment_index = words[index].segment_index
        match = find_phrase(texts, index)
        if match and match[0] in IDIOMS:
            terms.extend(Term(text, segment_index) for text in match[0])
            index = match[1]
            continue
        if match and is_compound_adjective(texts, *match):
            end = match[1] + 1
            text = "-".join(texts[index:end])
            term = Term(text, segment_index, modifier=Modifier(text, "style"))
        elif match:
            phrase, end = match
            term = Term(
                " ".join(phrase),
                segment_index,
                OBJECT_NAMES.get(phrase),
                VERB_FORMS.get(phrase),
                AREAS.get(phrase),
                MODIFIERS.get(phrase),
                heard_as=words[index].heard_as,
            )
        elif reading := read_measurement(words, index):
            measurement, end = reading
            size = (
                Modifier(format_size(measurement), "size") if measurement.kind == "size" else None
            )
            text = " ".join(texts[index:end])
            term = Term(text, segment_index, modifier=size, measurement=measurement)
        else:
            term, end = Term(texts[index], segment_index), index + 1
        terms.append(term)
        index = end
    return terms


def carry_units(terms: list[Term]) -> list[Term]:
    """Read "twenty feet of base cabinets and fifteen of uppers" as two lengths."""
    carried = list(terms)
    unit = None
    for index, (term, following) in enumerate(pairwise(terms)):
        measurement = term.measurement
        if not (measurement and measurement.kind == "amount" and following.text == "of"):
            continue
        is_noun_next = get_term(terms, index + 2).text not in DETERMINERS | PRONOUNS
        if measurement.unit is None and is_noun_next:
            carried[index] = replace(term, measurement=replace(measurement, unit=unit))
        unit = measurement.unit or unit
    return carried


def join_separable_verbs(terms: list[Term]) -> list[Term]:
    """Read "rip the old carpet out" as "rip out the old carpet"."""
    joined = list(terms)
    for index, term in enumerate(joined):
        verb = tuple(term.text.split())
        if verb not in SEPARABLE_VERBS or get_term(joined, index - 1).text in DETERMINERS:
            continue
        for end in range(index + 2, min(index + 2 + MAX_GAP_LENGTH, len(joined))):
            if joined[end - 1].text in PUNCTUATION | PREPOSITIONS - {"of"} | {"and"}:
                break
            form = VERB_FORMS.get((*verb, GAP_MARKER, *joined[end].text.split()))
            is_preposition = get_term(joined, end + 1).text in DETERMINERS | {"here", "there"}
            if form and not (is_preposition and joined[end].text in ("in", "on", "off")):
                joined[index] = Term(term.text, term.segment_index, verb_form=form)
                joined[end] = Term(joined[end].text, joined[end].segment_index)
                break
    return joined


def is_used_as_verb(terms: Sequence[Term], index: int) -> bool:
    """Decide between the two readings of a word such as "paint", "tile" or "trim"."""
    term, previous, following = terms[index], get_term(terms, index - 1), get_term(terms, index + 1)
    assert term.verb_form is not None
    if term.verb_form.inflection != "base":
        is_passive = term.verb_form.inflection == "past" and not following.object_name
        return is_passive or (
            term.verb_form.inflection == "gerund" and previous.text in AUXILIARIES
        )
    if (
        previous.text in DETERMINERS
        or previous.text == "new"
        or previous.modifier
        or previous.measurement
    ):
        return False
    if previous.text in ("will", "we", "i", "us", "would", "can", "could"):
        return True
    if previous.text == "," and following.text in (",", "and"):
        # "Insulate, drywall and paint" lists verbs.
        return all(get_term(terms, index + step).verb_form for step in (-2, 2))
    is_order = previous.text == "" and term.text in IMPERATIVE_NOUNS and not following.is_plain_word
    has_object = (
        following.text in DETERMINERS | PRONOUNS
        or is_order
        or (
            following.measurement is not None
            and following.measurement.unit is None
            and following.measurement.kind == "amount"
            and get_term(terms, index + 2).object_name is not None
        )
        or (previous.text == "to" and following.object_name is not None)
    )
    return has_object and (
        previous.text in VERB_INTRODUCERS | {"", ","} or bool(previous.verb_form)
    )


def choose_part_of_speech(terms: Sequence[Term], index: int) -> Term:
    term, previous, following = terms[index], get_term(terms, index - 1), get_term(terms, index + 1)
    is_symptom = term.text in WORD_CLASSES["symptom_verbs"] and (
        previous.object_name is not None or previous.text == "it"
    )
    if is_symptom or (term.text in VERB_LIKE_NOUNS and not is_used_as_noun(terms, index)):
        return Term(term.text, term.segment_index)
    if term.verb_form is None:
        is_unlisted_verb = (
            previous.text in MODALS
            and (following.text in DETERMINERS | PRONOUNS or following.measurement is not None)
            and (term.is_unknown_word or (term.object_name and " " not in term.text))
        )
        if not is_unlisted_verb:
            return term
        action = Action("", "generic")
        return Term(term.text, term.segment_index, verb_form=VerbForm(action, "base"))
    if not (term.object_name or term.modifier):
        return term
    if is_used_as_verb(terms, index):
        return Term(term.text, term.segment_index, verb_form=term.verb_form)
    return replace(term, verb_form=None)


def is_used_as_noun(terms: Sequence[Term], index: int) -> bool:
    previous = get_term(terms, index - 1)
    return bool(previous.text in ("a", "the", "one", "new", "another") or previous.modifier)


def find_terms(words: Sequence[Word]) -> list[Term]:
    terms = join_separable_verbs(carry_units(match_terms(words)))
    return [choose_part_of_speech(terms, index) for index in range(len(terms))]
