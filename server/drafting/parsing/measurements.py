"""Reads amounts, dimensions, ranges, product sizes and prices from a sentence's numbers."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from fractions import Fraction
from typing import Literal

from drafting.lexicon.tables import MONTHS, UNITS
from drafting.parsing.numbers import format_number
from drafting.parsing.words import Word

SIZE_UNITS = frozenset(
    ["inch", "amp", "volt", "ton", "CFM", "BTU", "HP", "SEER", "PSI", "mil", "pound", "gauge",
     "watt", "coat", "bulb", "R-value"]
)  # fmt: skip
LUMBER_THICKNESSES = (1, 2)
NON_QUANTITY_INTRODUCERS = MONTHS | {"phase", "since", "number", "level", "schedule", "cat"}
RANGE_CONNECTORS = frozenset(
    [",", "or", "to", "maybe", "possibly", "could", "be", "might", "even", "perhaps"]
)
EXTENT_WORDS = frozenset(["high", "tall", "wide", "deep", "thick", "apart", "off", "away", "shy"])
VOLTAGES = (110, 120, 220, 240)
ELECTRICAL_NOUNS = frozenset(
    ["circuit", "circuits", "outlet", "outlets", "receptacle", "receptacles", "plug", "line"]
)
MAX_RANGE_CONNECTOR_COUNT = 4
CORRECTION_WORDS = frozenset(["no", "sorry", "actually", "mean", "make", "wait", "correction"])
CORRECTION_FILLERS = frozenset([",", "i", "that", "it", "'s", "or"])


@dataclass(frozen=True, slots=True)
class Measurement:
    """`values` holds one number, the sides of "dimensions", or the ends of a "range"."""

    kind: Literal["amount", "dimensions", "range", "size", "other"]
    values: tuple[float, ...]
    unit: str | None = None
    heard_as: str | None = None

    @property
    def is_surface(self) -> bool:
        return self.kind == "dimensions" or (self.kind == "amount" and self.unit == "sq ft")


def get_word(words: Sequence[Word], index: int) -> Word:
    return words[index] if 0 <= index < len(words) else Word("", 0)


def read_unit(words: Sequence[Word], start: int) -> tuple[str | None, int]:
    offset = start + (get_word(words, start).text in ("more", "extra", "additional"))
    for length in (3, 2, 1):
        phrase = tuple(word.text for word in words[offset : offset + length])
        if len(phrase) == length and phrase in UNITS:
            return UNITS[phrase], offset + length
    return None, start


def read_length(words: Sequence[Word], start: int) -> tuple[float, str | None, int]:
    """Read the number at `start` with its unit, including the inches of "six foot eight"."""
    value = words[start].value or 0
    unit, end = read_unit(words, start + 1)
    inches = get_word(words, end).value
    if unit == "feet" and inches is not None and inches < 12:
        inch_unit, inch_end = read_unit(words, end + 1)
        if inch_unit in (None, "inch"):
            return value + inches / 12, unit, inch_end
    return value, unit, end


def read_dimensions(words: Sequence[Word], start: int) -> tuple[Measurement, int] | None:
    sides = []
    units = []
    end = start - 1
    while get_word(words, end + 1).value is not None:
        value, unit, end = read_length(words, end + 1)
        sides.append(value)
        units.append(unit)
        if get_word(words, end).text in ("wide", "long", "deep", "high", "tall"):
            end += 1
        if get_word(words, end).text != "by" or get_word(words, end + 1).value is None:
            break
    if len(sides) < 2:
        return None
    if words[end - 1].text in ("high", "tall") and len(sides) == 2 and "inch" not in units:
        return Measurement("dimensions", tuple(sides), "face"), end
    is_lumber = words[end - 1].text.endswith("s") and words[end - 1].value is not None
    if get_word(words, end).text in ("s", "'s") and sides[0] in LUMBER_THICKNESSES:
        is_lumber, end = True, end + 1
    kind: Literal["size", "dimensions"] = (
        "size" if units[-1] == "inch" or is_lumber else "dimensions"
    )
    return Measurement(kind, tuple(sides), "inch" if units[-1] == "inch" else None), end


def read_range(words: Sequence[Word], start: int) -> tuple[Measurement, int] | None:
    """Read "two or three", "14 to 18", "two days, maybe three" or "between 30 and 50 feet"."""
    low, low_unit, index = read_length(words, start)
    connectors: list[str] = []
    is_between = get_word(words, start - 1).text == "between"
    while len(connectors) < MAX_RANGE_CONNECTOR_COUNT and (
        get_word(words, index).text in RANGE_CONNECTORS
        or (is_between and get_word(words, index).text == "and")
    ):
        connectors.append(words[index].text)
        index += 1
    if not connectors or get_word(words, index).value is None:
        return None
    high, high_unit, end = read_length(words, index)
    if not low < high or (low_unit and high_unit and low_unit != high_unit):
        return None
    if connectors == [","]:
        is_counting = get_word(words, end).text == "," or get_word(words, start - 2).value
        if low_unit or not high_unit or is_counting or high > 1.5 * low:
            return None
    if get_word(words, end).text == "by" or get_word(words, start - 1).text == "from":
        return None
    return Measurement("range", (low, high), high_unit or low_unit), end


def read_amount(words: Sequence[Word], start: int) -> tuple[Measurement, int]:
    value, unit, end = read_length(words, start)
    previous = get_word(words, start - 1).text
    if previous == "r":
        return Measurement("size", (value,), "R-value"), start + 1
    is_room_number = previous in ("bedroom", "bathroom", "bath") and unit is None and value <= 6
    if previous in NON_QUANTITY_INTRODUCERS or (
        is_room_number and get_word(words, end).text in (",", ".", "is", "'s")
    ):
        return Measurement("other", (value,)), end
    following = get_word(words, end).text
    if value in VOLTAGES and unit is None and following in ELECTRICAL_NOUNS:
        return Measurement("size", (value,), "volt"), end
    is_extent = following in EXTENT_WORDS or (following, get_word(words, end + 1).text) == (
        "on",
        "center",
    )
    if (is_extent and unit == "feet") or words[end - 1].text.startswith("footer"):
        return Measurement("size", (value,), "feet"), end
    if following in ("high", "tall", "wide", "deep") and unit is None:
        return Measurement("size", (value,), "feet" if value <= 12 else "inch"), end
    is_attributive = words[end - 1].text in ("gallon", "yard", "foot") and (
        words[end - 2].value is not None
    )
    is_followed_by_noun = get_word(words, end).text not in ("", ",", ".", "?", "of", "and", "on")
    if unit and is_attributive and (is_followed_by_noun or unit == "gal"):
        return Measurement("size", (value,), unit), end
    return Measurement("amount", (value,), unit), end


def read_correction(
    words: Sequence[Word], measurement: Measurement, end: int
) -> tuple[Measurement, int]:
    """Apply the correction in "twelve by fourteen, no, fifteen" to the last number."""
    index = end
    while get_word(words, index).text in CORRECTION_WORDS | CORRECTION_FILLERS:
        index += 1
    is_corrected = any(word.text in CORRECTION_WORDS for word in words[end:index])
    reading = read_measurement(words, index) if is_corrected and index < len(words) else None
    if reading is None or measurement.kind == "range" or not reading[0].values:
        return measurement, end
    correction, correction_end = reading
    if correction.kind == "amount" and correction.unit in (None, measurement.unit, "feet"):
        values = (*measurement.values[:-1], *correction.values)
        unit = measurement.unit or (correction.unit if measurement.kind == "amount" else None)
        return replace(measurement, values=values, unit=unit), correction_end
    is_same_kind = correction.kind == measurement.kind or measurement.unit is None
    return reading if is_same_kind else (measurement, end)


def skip_counting(words: Sequence[Word], start: int) -> int:
    """Return the index of the last number of "two, four, six, thirteen", or else `start`."""
    index = start
    while get_word(words, index + 1).text == "," and (
        (get_word(words, index + 2).value or 0) > (words[index].value or 0)
    ):
        index += 2
    return index if index - start >= 4 else start


def read_measurement(words: Sequence[Word], start: int) -> tuple[Measurement, int] | None:
    """Return the measurement at `start` and the index of the first word after it."""
    text = words[start].text
    if words[start].value is None:
        is_price_or_date = text[0] == "$" or text[0].isdigit()
        return (Measurement("other", ()), start + 1) if is_price_or_date else None
    start = skip_counting(words, start)
    measurement, end = (
        read_dimensions(words, start) or read_range(words, start) or read_amount(words, start)
    )
    if measurement.unit in ("price", "time"):
        measurement = replace(measurement, kind="other")
    elif measurement.unit in SIZE_UNITS:
        measurement = replace(measurement, kind="size" if measurement.kind != "range" else "other")
    measurement, end = read_correction(words, measurement, end)
    heard_as = next((word.heard_as for word in words[start:end] if word.heard_as), None)
    return replace(measurement, heard_as=heard_as), end


def format_size(measurement: Measurement) -> str:
    """Return the measurement as it stands in a scope line: "36-inch", "12x24" or "R-38"."""
    number = "x".join(format_fraction(value) for value in measurement.values)
    if measurement.unit is None or len(measurement.values) > 1:
        return number
    if measurement.unit == "R-value":
        return f"R-{number}"
    if measurement.unit == "coat":
        return f"{number} coat" if number == "1" else f"{number} coats"
    if measurement.unit.isupper():
        return f"{number} {measurement.unit}"
    singular_units = {"feet": "foot", "gal": "gallon", "yards": "yard"}
    return f"{number}-{singular_units.get(measurement.unit, measurement.unit)}"


def format_fraction(value: float) -> str:
    whole, remainder = divmod(Fraction(value), 1)
    if remainder.denominator not in (2, 4, 8):
        return format_number(round(value, 1))
    return f"{whole}-{remainder}" if whole else str(remainder)
