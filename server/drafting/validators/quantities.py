"""Rounds quantities, and flags those that are implausible for their task and unit."""

from drafting.lexicon.entries import WorkObject
from drafting.parsing.numbers import format_number
from drafting.schema import DraftItem
from drafting.validators.flags import add_flag
from drafting.validators.subjects import read_subject

DECIMAL_COUNT = 3
# The limits of a residential job, for a unit in which the lexicon gives no range.
MAX_QUANTITY_BY_UNIT = {
    "each": 150,
    "sq ft": 10_000,
    "lin ft": 2_000,
    "sq yd": 600,
    "cu yd": 100,
    "square": 100,
    "sheet": 400,
    "gal": 100,
    "hr": 500,
    "day": 90,
}


def round_quantity(item: DraftItem) -> DraftItem:
    if item.quantity is None:
        return item
    return item.model_copy(update={"quantity": round(item.quantity, DECIMAL_COUNT) or None})


def is_plausible(quantity: float, unit: str, work_object: WorkObject | None) -> bool:
    if unit == "each" and quantity % 1:
        return False
    if work_object and work_object.plausible_range and unit in work_object.units:
        minimum, maximum = work_object.plausible_range
        if quantity > maximum or (unit == work_object.units[0] and quantity < minimum):
            return False
        if unit == work_object.units[0] == "sq ft":
            return True
    return quantity <= MAX_QUANTITY_BY_UNIT.get(unit, quantity)


def check_plausibility(item: DraftItem) -> DraftItem:
    if item.quantity is None or item.unit is None or item.is_excluded:
        return item
    objects = read_subject(item.description).objects
    if any(
        is_plausible(item.quantity, item.unit, work_object) for work_object in objects or [None]
    ):
        return item
    quantity = f"{format_number(item.quantity)} {item.unit}"
    return add_flag(item, "unclear", f"{quantity} is unusual for this work. Confirm the quantity.")
