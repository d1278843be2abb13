import math
from decimal import Decimal
from fractions import Fraction

from hypothesis import given, settings
from hypothesis import strategies as st

from pricing.models import MAX_UNIT_PRICE_CENTS
from pricing.totals import QuoteTotals, compute_line_total, compute_totals

# Small multiples of 5 often land on half a cent, and large values exceed a float's precision.
THOUSANDTHS = st.integers(1, 400).map(lambda value: value * 5) | st.integers(1, 10**9)
PRICES = st.none() | st.integers(0, 2_000) | st.integers(0, MAX_UNIT_PRICE_CENTS)


def round_half_up(value):
    return math.floor(value + Fraction(1, 2))


@settings(derandomize=True, database=None, deadline=None, max_examples=300)
@given(st.lists(st.tuples(THOUSANDTHS, PRICES), max_size=20), st.integers(0, 30_000))
def test_totals_equal_rational_arithmetic(lines, tax_thousandths):
    subtotal = sum(
        round_half_up(Fraction(quantity, 1000) * price) for quantity, price in lines if price
    )
    tax = round_half_up(subtotal * Fraction(tax_thousandths, 100_000))

    line_totals = [compute_line_total(Decimal(quantity) / 1000, price) for quantity, price in lines]
    totals = compute_totals(line_totals, Decimal(tax_thousandths) / 1000)

    assert totals == QuoteTotals(subtotal, tax, subtotal + tax)
