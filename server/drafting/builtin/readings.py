"""Lists the quantities that a spoken measurement can stand for, with their arithmetic."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import pairwise

from drafting.parsing.measurements import Measurement
from drafting.parsing.numbers import format_number
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

CEILING_HEIGHT_RANGE = (6.5, 20)
HEIGHT_WORDS = frozenset(["ceiling", "ceilings", "high", "tall", "height", "lid", "walls"])
PERIMETER_OBJECTS = frozenset(
    ["baseboard", "crown molding", "shoe molding", "chair rail", "cove base"]
)


@dataclass(frozen=True, slots=True)
class Reading:
    """`method` names the arithmetic, which `expression` shows. A plain number has neither."""

    value: float
    unit: str
    method: str = "plain"
    expression: str | None = None


def format_expression(values: Sequence[float], operator: str) -> str:
    return f" {operator} ".join(format_number(value) for value in values)


def list_units(spoken_unit: str | None, object_units: Sequence[str]) -> list[str]:
    """Return the units that `spoken_unit` can mean: "feet" of tile are square feet."""
    if spoken_unit is None:
        return list(dict.fromkeys([*object_units, "each"]))
    if spoken_unit == "feet":
        return ["lin ft", "sq ft"] if "sq ft" in object_units else ["lin ft"]
    if spoken_unit == "yards":
        return ["sq yd"] if "sq yd" in object_units else ["cu yd"]
    if spoken_unit == "square" and "square" not in object_units:
        return ["sq ft"]
    return [spoken_unit]


def find_ceiling_height(sentences: Sequence[Sentence]) -> float | None:
    """Return the height in "eight-foot ceilings", "the ceiling is nine feet" or "ten feet high"."""
    for sentence in sentences:
        for index, term in enumerate(sentence.terms):
            measurement = term.measurement
            if not measurement or len(measurement.values) != 1:
                continue
            neighbors = [get_term(sentence.terms, index + step).text for step in (-3, -2, -1, 1)]
            is_plausible = (
                CEILING_HEIGHT_RANGE[0] <= measurement.values[0] <= CEILING_HEIGHT_RANGE[1]
            )
            if (
                is_plausible
                and measurement.unit in ("feet", None)
                and HEIGHT_WORDS & set(neighbors)
            ):
                return measurement.values[0]
    return None


def read_wall_area(sides: Sequence[float], height: float | None) -> Iterator[Reading]:
    length, width = sides[:2]
    height = sides[2] if len(sides) > 2 else height
    if height:
        expression = f"2 × ({format_expression(sides[:2], '+')}) × {format_number(height)}"
        yield Reading(2 * (length + width) * height, "sq ft", "walls", expression)


def read_length_and_height(sentence: Sentence, position: int) -> Iterator[Reading]:
    """Read "ninety feet of wall, eight tall", whose height is at `position`, as an area."""
    height = sentence.terms[position].measurement
    lengths = [
        term.measurement.values[0]
        for term, following in pairwise(sentence.terms[: position + 1])
        if term.measurement
        and (
            (term.measurement.kind == "amount" and term.measurement.unit in ("feet", "lin ft"))
            or (term.measurement.values and following.text in ("around", "long", "wide"))
        )
    ]
    if (
        height
        and lengths
        and get_term(sentence.terms, position + 1).text in ("high", "tall", "wide")
    ):
        sides = [lengths[-1], height.values[0]]
        yield Reading(sides[0] * sides[1], "sq ft", "face", format_expression(sides, "×"))


def read_dimensions(sides: Sequence[float], object_name: str) -> Iterator[Reading]:
    length, width = sides[:2]
    if object_name in PERIMETER_OBJECTS:
        expression = f"2 × ({format_expression(sides[:2], '+')})"
        yield Reading(2 * (length + width), "lin ft", "perimeter", expression)
    else:
        yield Reading(length * width, "sq ft", "area", format_expression(sides[:2], "×"))


def read_amount(measurement: Measurement, object_units: Sequence[str]) -> Iterator[Reading]:
    value = measurement.values[0]
    if measurement.unit == "pair":
        yield Reading(2 * value, "each", "pair", format_expression([value, 2], "×"))
        return
    for unit in list_units(measurement.unit, object_units):
        yield Reading(value, unit)


def combine_readings(first: Reading, second: Reading, method: str) -> Reading:
    """Return the "sum", "increment", "difference" or "product" of two readings."""
    operator, value = {
        "sum": ("+", first.value + second.value),
        "increment": ("+", first.value + second.value),
        "difference": ("-", first.value - second.value),
        "product": ("×", first.value * second.value),
    }[method]
    operands = [reading.expression or format_number(reading.value) for reading in (first, second)]
    if method == "product":
        operands = [
            f"({operand})" if "+" in operand or "-" in operand else operand for operand in operands
        ]
    return Reading(value, second.unit, method, f" {operator} ".join(operands))
