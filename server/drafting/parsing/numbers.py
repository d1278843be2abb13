"""Reads numbers that are written in digits or in words."""

import re
from collections.abc import Sequence

from drafting.parsing.words import Word

SMALL_NUMBERS = {
    "zero": 0, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7,
    "eight": 8, "nine": 9, "ten": 10, "eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14,
    "fifteen": 15, "sixteen": 16, "seventeen": 17, "eighteen": 18, "nineteen": 19,
}  # fmt: skip
TENS = {
    "twenty": 20, "thirty": 30, "forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80,
    "ninety": 90,
}  # fmt: skip
PLURAL_NUMBERS = {
    "twos": 2,
    "threes": 3,
    "fours": 4,
    "sixes": 6,
    "eights": 8,
    "tens": 10,
    "twelves": 12,
}
SCALES = {"hundred": 100, "thousand": 1000, "dozen": 12}
FRACTIONS = {"half": 2, "quarter": 4, "quarters": 4, "eighth": 8, "eighths": 8}
# Before one of these units, "two thirty" is a count and a size, not 230.
SIZE_WORDS = frozenset(["inch", "gallon", "amp", "by", "pound", "watt"])
NUMBER_OPENERS = frozenset([*SMALL_NUMBERS, *TENS, *SCALES, *PLURAL_NUMBERS, "a", "an", "half"])
DIGITS_PATTERN = re.compile(r"(\d{0,12}\.?\d{1,12})(?:/([1-9]\d{0,3}))?")

Reading = tuple[float, int]
"""A value and the index of the first word after it."""


def get_text(texts: Sequence[str], index: int) -> str:
    return texts[index] if index < len(texts) else ""


def read_below_hundred(texts: Sequence[str], start: int) -> Reading | None:
    text = get_text(texts, start)
    if text in SMALL_NUMBERS:
        return SMALL_NUMBERS[text], start + 1
    if text in TENS:
        ones = SMALL_NUMBERS.get(get_text(texts, start + 1), 0)
        return (TENS[text] + ones, start + 2) if 0 < ones < 10 else (TENS[text], start + 1)
    return None


def read_digits(texts: Sequence[str], start: int) -> Reading | None:
    match = DIGITS_PATTERN.fullmatch(get_text(texts, start).replace(",", ""))
    return (float(match[1]) / float(match[2] or 1), start + 1) if match else None


def read_scaled(texts: Sequence[str], start: int, max_scale: int = 1000) -> Reading | None:
    """Read a number such as "a hundred and ten" or "two thousand four hundred"."""
    reading = read_below_hundred(texts, start) or read_digits(texts, start)
    if reading is None and get_text(texts, start) in SCALES:
        reading = 1, start
    if reading is None and get_text(texts, start) == "a" and get_text(texts, start + 1) in SCALES:
        reading = 1, start + 1
    if reading is None:
        return None
    value, end = reading
    while 0 < (scale := SCALES.get(get_text(texts, end), 0)) <= max_scale:
        value, end = value * scale, end + 1
        rest_start = end + (get_text(texts, end) == "and")
        rest = read_scaled(texts, rest_start, scale // 10) if scale >= 100 else None
        if rest and rest[0] < scale:
            value, end = value + rest[0], rest[1]
    return value, end


def read_fraction(texts: Sequence[str], start: int) -> Reading | None:
    """Read "a half", "three quarters" or "1/2"."""
    text = get_text(texts, start)
    if "/" in text:
        return read_digits(texts, start)
    numerator = 1 if text in ("a", "an") else SMALL_NUMBERS.get(text, 0)
    denominator = FRACTIONS.get(get_text(texts, start + 1), 0)
    is_trade_term = get_text(texts, start + 2) in ("round", "turn", "turns", "bath", "wall")
    if numerator % 2 == 1 and numerator < denominator and not is_trade_term:
        return numerator / denominator, start + 2
    return None


def read_number(texts: Sequence[str], start: int) -> Reading | None:
    if texts[start] == "half" and get_text(texts, start + 1) in ("inch", "horse"):
        return 0.5, start + 1
    if start and texts[start - 1] == "by" and texts[start] in PLURAL_NUMBERS:
        return PLURAL_NUMBERS[texts[start]], start + 1
    reading = read_fraction(texts, start) or read_scaled(texts, start)
    if reading is None:
        return None
    value, end = reading
    if texts[start] in SMALL_NUMBERS and end == start + 1:
        # "three twenty" is 320, and "two oh five" is 205.
        has_zero = get_text(texts, end) == "oh"
        rest = read_below_hundred(texts, end + has_zero)
        if rest and (rest[0] >= 10) != has_zero and get_text(texts, rest[1]) not in SIZE_WORDS:
            is_length_of_each = get_text(texts, rest[1]) == "foot" and value > 1
            if not is_length_of_each:
                return value * 100 + rest[0], rest[1]
    if get_text(texts, end) == "point" and get_text(texts, end + 1) in SMALL_NUMBERS:
        return value + SMALL_NUMBERS[texts[end + 1]] / 10, end + 2
    has_conjunction = get_text(texts, end) == "and"
    fraction = read_fraction(texts, end + has_conjunction)
    if fraction and (has_conjunction or "/" in texts[end]):
        return value + fraction[0], fraction[1]
    return reading


def merge_numbers(words: Sequence[Word]) -> list[Word]:
    """Return `words` with the words of each number merged into one word that has its value."""
    texts = [word.text for word in words]
    merged = []
    index = 0
    while index < len(words):
        can_start_number = texts[index] in NUMBER_OPENERS or texts[index][-1].isdigit()
        reading = read_number(texts, index) if can_start_number else None
        if reading is None:
            merged.append(words[index])
            index += 1
            continue
        value, end = reading
        heard_as = next((word.heard_as for word in words[index:end] if word.heard_as), None)
        merged.append(Word(" ".join(texts[index:end]), words[index].segment_index, value, heard_as))
        index = end
    return merged


def format_number(value: float) -> str:
    return f"{value:.3f}".rstrip("0").rstrip(".")
