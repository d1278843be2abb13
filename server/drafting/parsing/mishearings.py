"""Restores the trade words and numbers that a speech recognizer writes as sound-alikes."""

from collections.abc import Sequence
from dataclasses import replace

from drafting.lexicon.tables import (
    MODIFIERS,
    OBJECT_NAMES,
    SOUND_ALIKES,
    UNITS,
    VERB_FORMS,
    WORD_COUNTS,
)
from drafting.parsing.numbers import SMALL_NUMBERS, TENS, read_scaled
from drafting.parsing.phonetics import find_similar_term
from drafting.parsing.terms import find_phrase
from drafting.parsing.words import Word

MAX_PHRASE_LENGTH = 3
MAX_MISHEARD_WORD_COUNT = 2
# The score that a match needs, in a transcript with few unknown words and in one with many.
CLEAN_MIN_SCORE = 12.0
NOISY_MIN_SCORE = 10.5
CLEAN_UNKNOWN_RATE = 0.03
NOISY_UNKNOWN_RATE = 0.055
SOUND_ALIKE_OPENERS = frozenset(phrase[0] for phrase in SOUND_ALIKES)
NUMBER_WORDS = frozenset([*SMALL_NUMBERS, *TENS, "hundred", "thousand"])
NUMBER_HOMOPHONES = {
    "free": "three",
    "due": "two",
    "to": "two",
    "too": "two",
    "for": "four",
    "fore": "four",
    "ate": "eight",
    "won": "one",
    "tin": "ten",
    "sex": "six",
}
BY_HOMOPHONES = frozenset(["by", "buy", "bye", "x"])
COUNT_INTRODUCERS = frozenset(["about", "are", "these", "those", "all", "be", "of", "so", "'s"])


def repair_trade_words(words: Sequence[Word]) -> list[Word]:
    texts = [word.text for word in words]
    if SOUND_ALIKE_OPENERS.isdisjoint(texts):
        return list(words)
    repaired: list[Word] = []
    index = 0
    while index < len(words):
        meant_words: Sequence[str] = [texts[index]]
        heard_length = 1
        for length in range(1, min(MAX_PHRASE_LENGTH, len(words) - index) + 1):
            entry = SOUND_ALIKES.get(tuple(texts[index : index + length]))
            if entry and not (entry.context_words and entry.context_words.isdisjoint(texts)):
                meant_words, heard_length = entry.meant_words, length
        repaired.extend(Word(text, words[index].segment_index) for text in meant_words)
        index += heard_length
    return repaired


def estimate_min_score(sentences: Sequence[Sequence[Word]]) -> float:
    """Return the score that a repair needs. Many unknown words show a recognizer that errs."""
    texts = [word.text for words in sentences for word in words if word.text.isalpha()]
    unknown_rate = sum(text not in WORD_COUNTS for text in texts) / max(len(texts), 1)
    noise = (unknown_rate - CLEAN_UNKNOWN_RATE) / (NOISY_UNKNOWN_RATE - CLEAN_UNKNOWN_RATE)
    return CLEAN_MIN_SCORE + (NOISY_MIN_SCORE - CLEAN_MIN_SCORE) * min(max(noise, 0), 1)


def repair_by_sound(words: Sequence[Word], min_score: float) -> list[Word]:
    """Replace each run of words that sounds like a term, best match first.

    A word that is a term already is never changed, though it may be part of a longer one.
    """
    texts = [word.text for word in words]
    is_taken = [not (text.isalpha() or text == "'s") or text in NUMBER_WORDS for text in texts]
    is_known = [False] * len(texts)
    for start in range(len(texts)):
        if known := find_phrase(texts, start):
            is_known[start : known[1]] = [True] * (known[1] - start)
    is_rare = [
        text.isalpha() and WORD_COUNTS.get(text, 0) <= MAX_MISHEARD_WORD_COUNT and not is_term
        for text, is_term in zip(texts, is_known, strict=True)
    ]
    if not any(is_rare):
        return list(words)
    matches = [
        (*match, start, end)
        for start in range(len(texts))
        for end in range(start + 1, min(start + MAX_PHRASE_LENGTH, len(texts)) + 1)
        if any(is_rare[start:end])
        and not any(is_taken[start:end])
        and (match := find_similar_term(tuple(texts[start:end]), min_score))
        and all(texts[index] in match[1] for index in range(start, end) if is_known[index])
    ]
    replacements = [[word] for word in words]
    for _, term, start, end in sorted(matches, reverse=True):
        if not any(is_taken[start:end]):
            is_taken[start:end] = [True] * (end - start)
            heard_as = " ".join(texts[start:end])
            replacements[start:end] = [[] for _ in range(start, end)]
            replacements[start] = [
                Word(text, words[start].segment_index, heard_as=heard_as) for text in term
            ]
    return [word for replacement in replacements for word in replacement]


def is_number(texts: Sequence[str], index: int) -> bool:
    return index >= 0 and read_scaled(texts, index) is not None


def starts_plural_object(texts: Sequence[str], start: int) -> bool:
    while start < len(texts) and (texts[start] in ("new", "more") or (texts[start],) in MODIFIERS):
        start += 1
    names = (OBJECT_NAMES.get(tuple(texts[start : start + length])) for length in (1, 2, 3))
    return any(name and name.is_plural for name in names)


def is_misheard_number(texts: Sequence[str], index: int) -> bool:
    """Return whether only a number fits the place of the homophone at `index`."""
    previous = texts[index - 1] if index else ""
    following = texts[index + 1] if index + 1 < len(texts) else ""
    if following in BY_HOMOPHONES and is_number(texts, index + 2):
        return True
    if previous in BY_HOMOPHONES and is_number(texts, index - 2):
        return True
    if following in ("hundred", "thousand"):
        return not is_number(texts, index - 1)
    unit = UNITS.get(tuple(texts[index + 1 : index + 3])) or UNITS.get((following,))
    if unit in ("sq ft", "lin ft", "feet", "inch") or following in ("sheets", "coats", "yards"):
        return not is_number(texts, index - 1)
    is_count_of_pronoun = following == "of" and texts[index] not in ("free", "due", "ate", "won")
    if is_count_of_pronoun and not is_number(texts, index - 1):
        return True
    form = VERB_FORMS.get((previous,)) or VERB_FORMS.get(tuple(texts[max(index - 2, 0) : index]))
    follows_verb = form is not None and form.action.verb not in ("", "Convert", "Upgrade", "Move")
    return (
        follows_verb
        or index == 0
        or previous in COUNT_INTRODUCERS
        or (previous in (",", "and") and texts[index] != "for")
    ) and starts_plural_object(texts, index + 1)


def repair_numbers(words: Sequence[Word]) -> list[Word]:
    """Replace homophones of numbers, and keep what was heard in `heard_as`."""
    repaired = list(words)
    texts = [word.text for word in words]
    for index, word in enumerate(words):
        if word.text in NUMBER_HOMOPHONES and is_misheard_number(texts, index):
            texts[index] = NUMBER_HOMOPHONES[word.text]
            repaired[index] = replace(word, text=texts[index], heard_as=word.text)
        elif word.text in BY_HOMOPHONES and is_number(texts, index - 1):
            repaired[index] = replace(word, text="by")
    return repaired
