"""Counts the objects of "a mirror over each sink" by the number of sinks."""

from itertools import dropwhile, takewhile

from drafting.builtin.context import Context
from drafting.builtin.mentions import Mention
from drafting.builtin.readings import Reading, combine_readings
from drafting.builtin.tasks import Task
from drafting.parsing.terms import Term, get_term

MAX_TERM_DISTANCE = 7
SENTENCES_BEFORE = 12
SENTENCES_AFTER = 2
DISTRIBUTORS = frozenset(["each", "every", "per"])


def find_distributor(mention: Mention) -> int | None:
    """Return the position of the "each" that follows the mention in its clause."""
    start = mention.position + 1
    trail = mention.sentence.terms[start : start + MAX_TERM_DISTANCE]
    clause = takewhile(lambda term: term.text not in (",", "and"), trail)
    return next((start + i for i, term in enumerate(clause) if term.text in DISTRIBUTORS), None)


def is_distributed(mention: Mention) -> bool:
    return find_distributor(mention) is not None


def is_plural_of(term: Term, singular: Term) -> bool:
    if term.object_name and singular.object_name:
        is_related = term.object_name.work_object.is_related_to(singular.object_name.work_object)
        return is_related and term.object_name.is_plural
    return term.text == f"{singular.text}s"


def is_adjective(term: Term) -> bool:
    return term.text == "new" or (term.modifier is not None and term.object_name is None)


def list_counts(mention: Mention, context: Context, noun: Term) -> list[float]:
    """Return the nearby counts of `noun`, or of any plural object if it is no noun ("for each")."""
    index = mention.sentence.index
    is_named = noun.text.isalpha() and noun.text not in ("one", "of")
    start = max(index - SENTENCES_BEFORE * is_named, 0)
    counts = []
    for sentence in context.sentences[start : index + 1 + SENTENCES_AFTER * is_named]:
        for position in sentence.measurement_positions:
            count = sentence.terms[position].measurement
            if not count or (count.kind, count.unit) != ("amount", None) or count is mention.count:
                continue
            head = next(dropwhile(is_adjective, sentence.terms[position + 1 :]), None)
            if head and is_plural_of(head, noun if is_named else head):
                counts.append(count.values[0])
    return counts


def read_distribution(task: Task, context: Context) -> Reading | None:
    """Return the task's count times that of the things that each get one, if both were said."""
    anchor = task.anchor
    position = find_distributor(anchor)
    if position is None or task.work_object.units[:1] != ("each",):
        return None
    counts = list_counts(anchor, context, get_term(anchor.sentence.terms, position + 1))
    if not counts:
        return None
    total = Reading(counts[-1], "each")
    count = anchor.count
    if count and count.kind == "amount" and count.values[0] > 1:
        return combine_readings(Reading(count.values[0], "each"), total, "product")
    return total
