"""Parses a transcript into the sentences that the drafter and the validators read."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import accumulate

from drafting.lexicon.tables import CUE_PATTERNS
from drafting.parsing.mishearings import (
    estimate_min_score,
    repair_by_sound,
    repair_numbers,
    repair_trade_words,
)
from drafting.parsing.numbers import merge_numbers
from drafting.parsing.senses import choose_senses
from drafting.parsing.terms import Term, find_terms
from drafting.parsing.words import Word, split_sentences, split_words
from transcription.schema import Segment

COUNT_WORDS = frozenset(["both", "pair", "couple", "each", "either", "another"])
MAX_DICTATION_SENTENCE_COUNT = 18
QUESTION_PATTERN = re.compile(
    r"(what|how) about|how much|(can|could|should|would|do|does|is|are) (we|you|i|there|they)\b"
)


@dataclass(frozen=True, slots=True)
class Cue:
    """A phrase of one category of `cues.toml` that starts at the term at `position`."""

    category: str
    position: int


@dataclass(frozen=True, slots=True, eq=False)
class Sentence:
    """`offset` is the number of terms in the transcript before this sentence.

    `measurement_positions` holds the indexes of the numbers, and of words such as "both".
    """

    index: int
    offset: int
    terms: Sequence[Term]
    cues: Sequence[Cue]
    cue_categories: frozenset[str]
    is_question: bool
    measurement_positions: Sequence[int]


def is_question(terms: Sequence[Term]) -> bool:
    """A recognizer often drops the question mark, so the word order counts too."""
    opening = " ".join(term.text for term in terms[:3])
    return terms[-1].text == "?" or QUESTION_PATTERN.match(opening) is not None


def find_cues(terms: Sequence[Term]) -> list[Cue]:
    texts = ["#" if term.measurement and term.text != "one" else term.text for term in terms]
    offsets = list(accumulate(len(text) + 1 for text in texts))
    text = " ".join(texts)
    cues = [
        Cue(category, bisect_right(offsets, match.start()))
        for category, pattern in CUE_PATTERNS.items()
        for match in pattern.finditer(text)
    ]
    return sorted(cues, key=lambda cue: cue.position)


def parse_sentences(segments: Sequence[Segment]) -> Sequence[Sentence]:
    return parse_transcript(tuple(segments))


# The built-in drafter and then the validators parse the same transcript.
@lru_cache(maxsize=1)
def parse_transcript(segments: tuple[Segment, ...]) -> Sequence[Sentence]:
    sentences = []
    offset = 0
    word_lists = [repair_trade_words(words) for words in split_sentences(segments)]
    min_score = estimate_min_score(word_lists)
    term_lists = [
        find_terms(merge_numbers(repair_numbers(repair_by_sound(words, min_score))))
        for words in word_lists
    ]
    for index, terms in enumerate(choose_senses(term_lists)):
        cues = find_cues(terms)
        categories = frozenset(cue.category for cue in cues)
        positions = [
            position
            for position, term in enumerate(terms)
            if term.measurement or term.text in COUNT_WORDS
        ]
        sentences.append(
            Sentence(index, offset, terms, cues, categories, is_question(terms), positions)
        )
        offset += len(terms)
    return sentences


def is_dictation(sentences: Sequence[Sentence]) -> bool:
    """Return whether the transcript is a short list of work, in which little is idle talk."""
    return len(sentences) <= MAX_DICTATION_SENTENCE_COUNT


def find_numbers(text: str) -> list[float]:
    """Return the numbers in `text` in order, whether in digits, in words or as homophones."""
    words = merge_numbers(repair_numbers([Word(word, 0) for word in split_words(text)]))
    return [word.value for word in words if word.value is not None]
