"""Finds the corrections that quote the number they replace: "four sixty, not four twenty"."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import Term

MAX_TERM_DISTANCE = 12
MAX_LEAD_LENGTH = 6
# The words between the two numbers, when the new one comes first and when it comes last.
NEW_FIRST_PATTERN = re.compile(r"(\S+ ){0,4}(not|instead of|rather than)( the)?")
OLD_FIRST_PATTERN = re.compile(
    r"(\S+ )*(make (it|that)|(it|that) ('s|is)( really| actually| more like)?|should be|but)"
)
QUOTING_PATTERN = re.compile(r"\b(i|we) (said|told you|wrote|wrote down|had)$")
CHANGING_PATTERN = re.compile(
    r"\b(takes?|go|goes|going|went|bump|change|brings?|up|down)\b.* from$"
)


@dataclass(frozen=True, slots=True)
class Revision:
    """The measurement at `position` of `sentence` replaces `old_values`."""

    old_values: tuple[float, ...]
    sentence: Sentence
    position: int


def join_terms(terms: Sequence[Term]) -> str:
    return " ".join(term.text for term in terms)


def find_revisions(sentence: Sentence) -> Iterator[Revision]:
    terms = sentence.terms
    numbers = [
        (position, measurement.values)
        for position in sentence.measurement_positions
        if (measurement := terms[position].measurement)
        and measurement.kind in ("amount", "dimensions")
    ]
    for (first, first_values), (second, second_values) in pairwise(numbers):
        if second - first > MAX_TERM_DISTANCE or len(first_values) != len(second_values):
            continue
        lead = join_terms(terms[max(first - MAX_LEAD_LENGTH, 0) : first])
        between = join_terms(terms[first + 1 : second])
        if NEW_FIRST_PATTERN.fullmatch(between):
            yield Revision(second_values, sentence, first)
        elif (QUOTING_PATTERN.search(lead) and OLD_FIRST_PATTERN.fullmatch(between)) or (
            CHANGING_PATTERN.search(lead) and between == "to"
        ):
            yield Revision(first_values, sentence, second)
