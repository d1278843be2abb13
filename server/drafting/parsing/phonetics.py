"""Finds the trade terms that misheard words sound like, as "campanets" does "cabinets"."""

import math
import re
from collections.abc import Iterator, Mapping
from difflib import SequenceMatcher
from functools import cache, lru_cache

from drafting.lexicon.tables import (
    AREAS,
    MODIFIERS,
    OBJECT_NAMES,
    STOP_WORDS,
    VERB_FORMS,
    WORD_COUNTS,
    Phrase,
)

SPELLING_RULES = [
    (re.compile(pattern), sound)
    for pattern, sound in [
        (r"'", ""),
        (r"^kn", "n"),
        (r"^wr", "r"),
        (r"ph", "f"),
        (r"gh", ""),
        (r"t?ch|sh|dg|j|ti(?=on)", "X"),
        (r"c(?=[eiy])|z", "s"),
        (r"x", "ks"),
        (r"(?<=[aeiou])([^aeiou]+)e(s?)$", r"\1\2"),
        (r"ng$", "n"),
        (r"h", ""),
    ]
]
# A recognizer confuses voiced with voiceless consonants, "m" with "n", and any two vowels.
SOUND_CLASSES = str.maketrans("bdgcqvmeiouyw", "ptkkkfnaaaaaa")
MIN_KEY_LENGTH = 4
# The terms of a match's score, from a logistic regression on recognizer output.
SIMILARITY_WEIGHT = 7.0
SAME_SOUND_WEIGHT = 1.5
KEY_LENGTH_WEIGHT = 0.4
HEARD_FREQUENCY_WEIGHT = -1.4
UNKNOWN_WORD_WEIGHT = 0.5
MAX_SIMILARITY = 0.95


@lru_cache(maxsize=50_000)
def get_word_sounds(word: str) -> str:
    for pattern, sound in SPELLING_RULES:
        word = pattern.sub(sound, word)
    return word.translate(SOUND_CLASSES)


def get_sound_key(phrase: Phrase) -> str:
    return re.sub(r"(.)\1+", r"\1", "".join(map(get_word_sounds, phrase)))


def list_key_variants(key: str) -> Iterator[str]:
    """Yield the key with and without each sound. Keys one edit apart share a variant."""
    yield key
    yield from (key[:index] + key[index + 1 :] for index in range(len(key)))


def get_frequency(phrase: Phrase) -> float:
    return math.log1p(min(WORD_COUNTS.get(word, 0) for word in phrase))


@cache
def index_terms() -> Mapping[str, list[tuple[Phrase, str]]]:
    materials = [phrase for phrase, modifier in MODIFIERS.items() if modifier.implied_object_name]
    verbs = [
        phrase
        for phrase, form in VERB_FORMS.items()
        if form.inflection == "base" and len(phrase) == 1
    ]
    index: dict[str, list[tuple[Phrase, str]]] = {}
    for phrase in dict.fromkeys([*OBJECT_NAMES, *AREAS, *materials, *verbs]):
        key = get_sound_key(phrase)
        if (
            len(key) >= MIN_KEY_LENGTH
            and get_frequency(phrase)
            and not STOP_WORDS.issuperset(phrase)
        ):
            for variant in list_key_variants(key):
                index.setdefault(variant, []).append((phrase, key))
    return index


@lru_cache(maxsize=50_000)
def find_similar_term(heard: Phrase, min_score: float) -> tuple[float, Phrase] | None:
    """Return the score and the words of the term that `heard` is most likely a mishearing of."""
    key = get_sound_key(heard)
    index = index_terms()
    matches = []
    for term, term_key in {
        pair for variant in list_key_variants(key) for pair in index.get(variant, ())
    }:
        if any(word.removesuffix("s") in heard for word in term) and len(heard) > len(term):
            continue
        # A longer term is rarer than its words are.
        score = (
            get_frequency(term) / len(term)
            + HEARD_FREQUENCY_WEIGHT * get_frequency(heard)
            + SAME_SOUND_WEIGHT * (key == term_key)
            + KEY_LENGTH_WEIGHT * len(term_key)
            + UNKNOWN_WORD_WEIGHT * (get_frequency(heard) == 0)
        )
        if score + SIMILARITY_WEIGHT * MAX_SIMILARITY >= min_score:
            similarity = SequenceMatcher(None, "".join(heard), "".join(term)).ratio()
            matches.append((score + SIMILARITY_WEIGHT * similarity, term))
    return max((match for match in matches if match[0] >= min_score), default=None)
