from decimal import Decimal

import pytest

from pricing.models import PriceDisplay, QuoteKind
from proposals.tests.helpers import preview_text, update_record
from test_support.factories import create_item, create_quote, create_rate


def add_priced_items(job, lines, **quote_values):
    """`lines` holds the (quantity, unit price in cents) of each item."""
    unit_prices = {
        create_item(job, quantity=quantity and Decimal(quantity), sort_order=index).id: unit_price
        for index, (quantity, unit_price) in enumerate(lines)
    }
    return create_quote(job, unit_prices, **quote_values)


@pytest.mark.parametrize(
    ("lines", "tax_rate_pct", "expected"),
    [
        ([("400", 250)], "8", "Subtotal $1,000.00 Tax (8%) $80.00 Quote total $1,080.00"),
        ([("1", 14000)], "9.975", "Tax (9.975%) $13.97"),
        ([("1.15", 110)], "0", "1.15 sq ft $1.10 $1.27"),
        ([("0.5", 1001)] * 2, "0", "$5.01 Paint walls 0.5 sq ft $10.01 $5.01 Kitchen total $10.02"),
        ([("1", 100000)], "6.625", "Tax (6.625%) $66.25"),
        ([("1", 50), ("1", 125000)], "0", "$0.50 Paint walls 1 sq ft $1,250.00"),
    ],
)
def test_prints_exact_amounts(client, empty_job, lines, tax_rate_pct, expected):
    add_priced_items(empty_job, lines, tax_rate_pct=Decimal(tax_rate_pct))

    assert expected in preview_text(client, empty_job)


@pytest.mark.parametrize("display", [PriceDisplay.AREA_TOTALS, PriceDisplay.TOTAL_ONLY])
def test_summary_displays_hold_the_sum_and_neither_line_price(client, empty_job, display):
    add_priced_items(empty_job, [("1", 60000), ("1", 40000)], price_display=display)

    text = preview_text(client, empty_job)

    assert "$1,000.00" in text
    assert "$600" not in text
    assert "$400" not in text


@pytest.mark.parametrize(
    ("display", "is_expected"), [(PriceDisplay.AREA_TOTALS, True), (PriceDisplay.TOTAL_ONLY, False)]
)
def test_area_totals_follow_the_display(client, job, display, is_expected):
    bath_item = create_item(job, area="Bath", quantity=Decimal(1))
    create_quote(job, {bath_item.id: 70000}, price_display=display)

    assert ("Bath total $700.00" in preview_text(client, job)) is is_expected


@pytest.mark.parametrize("display", PriceDisplay.values)
def test_an_unpriced_line_is_priced_separately(client, empty_job, display):
    add_priced_items(empty_job, [("1", 60000), ("2", None)], price_display=display)

    text = preview_text(client, empty_job)

    assert text.count("Priced separately") == 1
    assert "1 item is priced separately and not part of this total." in text


@pytest.mark.parametrize("display", PriceDisplay.values)
def test_a_quote_with_no_priced_line_prints_no_amount(client, empty_job, display):
    add_priced_items(empty_job, [("2", None)], price_display=display, tax_rate_pct=Decimal(8))

    assert "$" not in preview_text(client, empty_job)


def test_an_item_that_the_quote_omits_is_priced_separately(client, empty_job):
    quote = add_priced_items(empty_job, [("1", 60000), ("2", None)])
    update_record(quote, lines=quote.lines[:1])

    assert "2 sq ft Priced separately" in preview_text(client, empty_job)


def test_a_defaulted_quantity_prints_as_one_beside_its_price(client, empty_job):
    add_priced_items(empty_job, [(None, 5000)])

    assert "1 sq ft $50.00 $50.00" in preview_text(client, empty_job)


def test_an_estimate_is_labelled_as_one(client, job):
    create_quote(job, kind=QuoteKind.ESTIMATE)

    assert "Estimated total $1,000.00" in preview_text(client, job)


def test_prints_the_saved_price_after_the_rate_changes(client, job, user):
    rate = create_rate(user, unit_price=250)
    update_record(job.items.get(), rate=rate)
    create_quote(job)
    update_record(rate, unit_price=999)

    assert "$2.50 $1,000.00" in preview_text(client, job)
