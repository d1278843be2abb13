"""Quote arithmetic in integer cents, rounded half up. test-vectors/ holds the app to the same."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal


@dataclass(frozen=True)
class QuoteTotals:
    subtotal: int
    tax: int
    total: int


def compute_line_total(quantity: Decimal, unit_price: int | None) -> int | None:
    return None if unit_price is None else _round_half_up(quantity * unit_price)


def compute_totals(line_totals: Iterable[int | None], tax_rate_pct: Decimal) -> QuoteTotals:
    subtotal = sum(line_total for line_total in line_totals if line_total is not None)
    tax = _round_half_up(subtotal * tax_rate_pct / 100)
    return QuoteTotals(subtotal=subtotal, tax=tax, total=subtotal + tax)


def _round_half_up(cents: Decimal) -> int:
    return int(cents.to_integral_value(ROUND_HALF_UP))
