"""Finds the noun phrases of a sentence that name something to work on."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from drafting.lexicon.entries import Action, Modifier, ObjectName, WorkObject
from drafting.lexicon.tables import DETERMINERS, LOCATION_PREPOSITIONS, PREPOSITIONS, WORD_CLASSES
from drafting.parsing.measurements import Measurement, format_size
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import Term, get_term

ADJECTIVES = WORD_CLASSES["adjectives"]
POSITIONS = WORD_CLASSES["positions"]
PROFORMS = frozenset(["one", "ones", "unit", "kind", "stuff", "model"])
SELECTION_KINDS = frozenset(["size", "dimensions", "color", "finish", "style", "material"])
OMITTED_NAME = ObjectName(WorkObject("", "General", "Install"), "")
APPROXIMATORS = frozenset(["about", "around", "roughly", "approximately", "just", "maybe", "like"])


@dataclass(slots=True, eq=False)
class Mention:
    """One reference to an object: the terms from `start` to the head noun at `position`.

    `origin` is "noun", "pronoun", "ellipsis" ("a new one"), "material" ("quartz" for countertops),
    "implied" (the walls of "we will paint"), "unknown" (a noun outside the lexicon) or "repeated"
    ("same in here"). `salience` is how well a reference fits its `antecedent`, 0 at best.
    """

    sentence: Sentence
    start: int
    position: int
    name: ObjectName
    origin: str = "noun"
    modifiers: list[Modifier] = field(default_factory=list)
    determiner: str = ""
    preposition: str = ""
    count: Measurement | None = None
    is_new: bool = False
    actions: list[Action] = field(default_factory=list)
    verb_position: int | None = None
    conjunct_of: "Mention | None" = None
    antecedent: "Mention | None" = None
    replaces: "Mention | None" = None
    recipient: "Mention | None" = None
    salience: float = 0.0
    area: str = ""
    speech_act: str = ""
    offset: int = field(init=False)

    def __post_init__(self) -> None:
        self.offset = self.sentence.offset + self.position

    @property
    def segment_index(self) -> int:
        return self.sentence.terms[self.position].segment_index

    @property
    def is_location(self) -> bool:
        """Whether the phrase only says where something is, as in "by the sink"."""
        is_placed = self.preposition in LOCATION_PREPOSITIONS or self.preposition == "of"
        return is_placed and not (self.actions or self.is_new or self.replaces)

    @property
    def has_named_action(self) -> bool:
        return any(action.verb for action in self.actions)


def get_modifier(term: Term) -> Modifier | None:
    """Return what `term` adds to the noun after it, if it can stand before a noun."""
    if term.modifier:
        return term.modifier
    if term.measurement and term.measurement.kind == "dimensions":
        return Modifier(format_size(term.measurement), "dimensions")
    if term.area and term.area.kind != "general":
        return Modifier(term.area.name, "area")
    if term.object_name and not term.object_name.is_plural:
        is_kept = not term.object_name.is_slang
        return Modifier(term.object_name.text if is_kept else term.text, "noun")
    if term.text in POSITIONS:
        return Modifier(term.text, "position")
    return None


def is_head_noun(terms: Sequence[Term], index: int) -> bool:
    """Return whether the term ends its noun phrase, as "flange" does in "toilet flange"."""
    term, following = terms[index], get_term(terms, index + 1)
    if following.modifier and not following.object_name and following.modifier.kind == "style":
        following = get_term(terms, index + 2)
    if following.text in ("paint", "enamel", "color", "company", "guy", "movers", "side"):
        return False
    return not following.object_name or bool(term.object_name and term.object_name.is_plural)


def read_noun_phrase(sentence: Sentence, position: int, name: ObjectName, limit: int) -> Mention:
    """Extend the head noun at `position` to the left, down to the index `limit`."""
    terms = sentence.terms
    mention = Mention(sentence, position, position, name)
    index = position - 1
    while index >= limit:
        term = terms[index]
        if modifier := get_modifier(term):
            mention.modifiers.insert(0, modifier)
        elif term.text in ADJECTIVES:
            mention.is_new |= term.text == "new" and get_term(terms, index - 1).text != "brand"
        elif term.text in ("and", ",") and is_between_modifiers(terms, index):
            pass
        elif not (term.is_unknown_word and is_inside_phrase(terms, index)):
            break
        index -= 1
    while index >= limit:
        term, previous = terms[index], get_term(terms, index - 1)
        if term.measurement and term.measurement.kind != "other":
            mention.count = mention.count or term.measurement
        elif term.text in DETERMINERS:
            mention.determiner = mention.determiner or term.text
        elif term.text == "new":
            mention.is_new = True
        elif not (
            (term.text == "of" and (previous.measurement or previous.text in DETERMINERS))
            or (term.text in APPROXIMATORS and terms[index + 1].measurement)
            or term.text in ("couple", "pair", "set")
        ):
            break
        index -= 1
    mention.start = index + 1
    is_inspected = get_term(terms, index - 1).text == "look"
    if get_term(terms, index).text in PREPOSITIONS and not is_inspected:
        mention.preposition = terms[index].text
    elif (
        terms[position].area
        and get_term(terms, index).text == "and"
        and get_term(terms, index - 1).area
    ):
        mention.preposition = "in"  # The stairs of "in the hallway and the stairs".
    return mention


def is_ceiling_height(mention: Mention) -> bool:
    """Return whether the phrase is "eight-foot ceilings" or "the ceiling is nine feet"."""
    if mention.name.work_object.name != "ceiling":
        return False
    terms = mention.sentence.terms
    is_stated_after = get_term(terms, mention.position + 1).text in ("is", "are", "'s")
    term = get_term(terms, mention.position + (2 if is_stated_after else -1))
    measurement = term.measurement
    return bool(measurement and measurement.unit == "feet" and measurement.values[0] <= 20)


def is_between_modifiers(terms: Sequence[Term], index: int) -> bool:
    before, after = get_term(terms, index - 1), get_term(terms, index + 1)
    return bool(before.modifier and after.modifier and before.modifier.kind == after.modifier.kind)


def is_inside_phrase(terms: Sequence[Term], index: int) -> bool:
    previous = get_term(terms, index - 1)
    return bool(
        previous.text in DETERMINERS | ADJECTIVES
        or previous.modifier
        or previous.measurement
        or (previous.verb_form and previous.verb_form.action.verb)
    )


def find_noun_phrases(sentence: Sentence) -> list[Mention]:
    mentions: list[Mention] = []
    for index, term in enumerate(sentence.terms):
        if term.object_name and is_head_noun(sentence.terms, index):
            limit = mentions[-1].position + 1 if mentions else 0
            mentions.append(read_noun_phrase(sentence, index, term.object_name, limit))
        elif is_headless_phrase_end(sentence.terms, index):
            limit = mentions[-1].position + 1 if mentions else 0
            mention = read_noun_phrase(sentence, index, OMITTED_NAME, limit)
            mention.origin = "ellipsis"
            mention.modifiers += [term.modifier] if term.modifier else []
            mention.is_new |= term.text == "new"
            if mention.is_new or any(m.kind in SELECTION_KINDS for m in mention.modifiers):
                mentions.append(mention)
    return mentions


def is_headless_phrase_end(terms: Sequence[Term], index: int) -> bool:
    """Return whether a phrase without a noun ends here: "a new one", "the honed granite"."""
    term, following = terms[index], get_term(terms, index + 1)
    if term.text in PROFORMS:
        return True
    if following.modifier or following.object_name or following.text in PROFORMS:
        return False
    if following.is_unknown_word and get_term(terms, index + 2).object_name:
        return False
    if term.modifier and term.object_name is None:
        return bool(term.modifier.implied_object_name or get_term(terms, index - 1).text == "new")
    return term.text == "new" and following.text in (",", ".", "is", "'s")
