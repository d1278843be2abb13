"""Chooses among the senses of a word such as "panel" or "board" by the objects around it."""

from collections.abc import Sequence
from dataclasses import replace

from drafting.lexicon.entries import ObjectName, WorkObject
from drafting.lexicon.tables import OBJECT_SENSES
from drafting.parsing.terms import Term

SENTENCES_BEFORE = 6
SENTENCES_AFTER = 1
USUAL_SENSE_SCORE = 0.5


def get_senses(term: Term) -> Sequence[ObjectName]:
    return OBJECT_SENSES.get(tuple(term.text.split()), ()) if term.verb_form is None else ()


def score_affinity(word: str, sense: WorkObject, neighbor: WorkObject) -> float:
    shares_word = bool(
        set(sense.name.split()) & set(neighbor.name.split()) - {word.removesuffix("s")}
    )
    return 2 * (shares_word or sense.is_related_to(neighbor)) + (sense.trade == neighbor.trade)


def choose_sense(term: Term, neighbors: Sequence[tuple[WorkObject, int]]) -> Term:
    """`neighbors` holds the unambiguous objects nearby, each with its distance in sentences."""
    scores: dict[ObjectName | None, float] = {term.object_name: USUAL_SENSE_SCORE}
    for sense in get_senses(term):
        scores[sense] = scores.get(sense, 0) + sum(
            score_affinity(term.text, sense.work_object, neighbor) / (1 + distance)
            for neighbor, distance in neighbors
        )
    return replace(term, object_name=max(scores, key=lambda sense: scores[sense]))


def is_ambiguous(term: Term) -> bool:
    return any(sense.is_secondary_sense for sense in get_senses(term))


def choose_senses(term_lists: Sequence[Sequence[Term]]) -> list[list[Term]]:
    """Return the terms of each sentence, with the sense that fits each ambiguous term."""
    objects = [
        [
            term.object_name.work_object
            for term in terms
            if term.object_name and not is_ambiguous(term)
        ]
        for terms in term_lists
    ]

    def list_neighbors(index: int) -> list[tuple[WorkObject, int]]:
        start, end = (
            max(index - SENTENCES_BEFORE, 0),
            min(index + SENTENCES_AFTER + 1, len(objects)),
        )
        return [
            (item, abs(index - other)) for other in range(start, end) for item in objects[other]
        ]

    return [
        [
            choose_sense(term, list_neighbors(index)) if is_ambiguous(term) else term
            for term in terms
        ]
        for index, terms in enumerate(term_lists)
    ]
