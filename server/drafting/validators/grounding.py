"""Flags items and quantities that the transcript does not support."""

import ast
import math
import operator
import re
from collections.abc import Callable, Sequence, Set

from drafting.parsing.sentences import Sentence
from drafting.schema import DraftItem
from drafting.validators.flags import add_flag

# Constants of geometry and unit conversion, which nobody says: two sides, 9 sq ft a yard.
UNSPOKEN_OPERANDS = frozenset([1, 2, 9, 12, 27, 100])
OPERATORS: dict[type[ast.operator], Callable[[float, float], float]] = {
    ast.Add: operator.add,
    ast.Sub: operator.sub,
    ast.Mult: operator.mul,
    ast.Div: operator.truediv,
}
RELATIVE_TOLERANCE = 0.01


def list_spoken_numbers(sentences: Sequence[Sentence]) -> set[float]:
    """Return the numbers that can be quantities, which leaves out prices and dates."""
    numbers: set[float] = set()
    for sentence in sentences:
        for term in sentence.terms:
            if term.measurement and term.measurement.kind != "other":
                numbers.update(round(value, 3) for value in term.measurement.values)
            elif term.text in ("both", "pair", "couple"):
                numbers.add(2)
    return numbers


def evaluate_node(node: ast.expr) -> float:
    if isinstance(node, ast.Constant) and isinstance(node.value, int | float):
        return node.value
    if isinstance(node, ast.BinOp) and type(node.op) in OPERATORS:
        return OPERATORS[type(node.op)](evaluate_node(node.left), evaluate_node(node.right))
    raise ValueError(f"{ast.dump(node)} is not arithmetic")


def is_supported_by_expression(
    quantity: float, expression: str, spoken_numbers: Set[float]
) -> bool:
    source = expression.translate(str.maketrans("×x÷−", "**/-", ",")).strip()
    try:
        value = evaluate_node(ast.parse(source, mode="eval").body)
    except (SyntaxError, ValueError, ArithmeticError):
        return False
    operands = {float(text) for text in re.findall(r"\d*\.?\d+", source)}
    return (
        math.isclose(value, quantity, rel_tol=RELATIVE_TOLERANCE)
        and not operands.isdisjoint(spoken_numbers)
        and all(operand in spoken_numbers or operand in UNSPOKEN_OPERANDS for operand in operands)
    )


def is_quantity_supported(item: DraftItem, spoken_numbers: Set[float]) -> bool:
    if item.quantity is None or (item.quantity == 1 and item.unit in (None, "each", "lump sum")):
        return True
    if item.quantity_expression:
        return is_supported_by_expression(item.quantity, item.quantity_expression, spoken_numbers)
    return item.quantity in spoken_numbers


def check_grounding(item: DraftItem, segment_count: int, spoken_numbers: Set[float]) -> DraftItem:
    index = item.source_segment_idx
    if index is None or not 0 <= index < segment_count:
        unsourced = item.model_copy(update={"source_segment_idx": None})
        if item.flag == "assumed" and item.flag_reason:
            return unsourced
        return add_flag(
            unsourced, "assumed", "Not found in the walkthrough. Confirm that it belongs."
        )
    if not item.is_excluded and not is_quantity_supported(item, spoken_numbers):
        return add_flag(
            item, "unclear", "This quantity was not heard in the walkthrough. Confirm it."
        )
    if item.flag != "none" and not item.flag_reason:
        return add_flag(item, item.flag, "Confirm this item against the transcript.")
    return item
