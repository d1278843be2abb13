"""Reads the action and the objects of a scope line, whoever wrote it."""

from dataclasses import dataclass

from drafting.lexicon.entries import Action, WorkObject
from drafting.lexicon.tables import OBJECTS, PREPOSITIONS
from drafting.parsing.numbers import merge_numbers
from drafting.parsing.terms import find_terms, get_term
from drafting.parsing.words import Word, split_words


@dataclass(frozen=True, slots=True)
class Subject:
    """`objects` are what the line works on. `words` are its other significant words."""

    actions: tuple[Action, ...]
    objects: tuple[WorkObject, ...]
    words: frozenset[str]


def read_subject(description: str) -> Subject:
    # A scope line starts with a verb, which "we" makes explicit for "paint" and "tile".
    words = [Word(text, 0) for text in ["we", *split_words(description)]]
    terms = find_terms(merge_numbers(words))
    actions = [term.verb_form.action for term in terms if term.verb_form]
    objects: list[WorkObject] = []
    for index, term in enumerate(terms):
        if objects and term.text in PREPOSITIONS - {"with"}:
            break
        if term.object_name and not get_term(terms, index + 1).object_name:
            objects.append(term.object_name.work_object)
    implied_names = [action.implied_object_name for action in actions if action.implied_object_name]
    return Subject(
        tuple(action for action in actions if action.verb),
        tuple(objects or [OBJECTS[name] for name in implied_names]),
        frozenset(term.text.removesuffix("s") for term in terms if term.is_unknown_word),
    )
