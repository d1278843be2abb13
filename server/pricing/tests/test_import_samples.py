import pytest

from pricing.tests.helpers import preview_rates, preview_skipped_rows, read_sample

PLAIN_RATES = [
    ("Painting", "Paint walls", "sq ft", 250),
    ("Plumbing", "Install toilet", "each", 32_500),
    ("Carpentry", "Install baseboard, 5¼ in", "lin ft", 675),
    ("Cabinets", "Install vanity", "each", 125_000),
]


@pytest.mark.parametrize("name", ["plain.csv", "semicolon-title-row.csv"])
def test_spreadsheet_gives_four_rates(client, name):
    assert preview_rates(client, read_sample(name)) == PLAIN_RATES


def test_jobber_gives_unit_prices_without_trade_or_unit(client):
    assert preview_rates(client, read_sample("jobber-columns.csv")) == [
        (None, "Install toilet", None, 32_500),
        (None, "Install vanity", None, 125_000),
    ]


def test_jobber_row_without_a_price_is_reported_by_its_spreadsheet_row(client):
    skipped_rows = preview_skipped_rows(client, read_sample("jobber-columns.csv"))

    assert skipped_rows == [(4, "Site visit", "It has no price.")]


def test_housecall_pro_units_are_normalized(client):
    assert preview_rates(client, read_sample("housecall-pro-columns.csv")) == [
        ("Painting", "Paint walls", "sq ft", 250),
        ("Painting", "Paint ceiling", "sq ft", 185),
        ("Carpentry", "Install baseboard", "lin ft", 675),
        ("Plumbing", "Replace water heater", None, 189_000),
    ]


def test_housecall_pro_zero_price_is_reported(client):
    skipped_rows = preview_skipped_rows(client, read_sample("housecall-pro-columns.csv"))

    assert skipped_rows == [(6, "Custom work", "It has no price.")]


def test_quickbooks_prefix_is_the_trade(client):
    assert preview_rates(client, read_sample("quickbooks-columns.csv")) == [
        ("Plumbing", "Install toilet", None, 32_500),
        ("Painting", "Paint walls", None, 250),
    ]


def test_quickbooks_negative_price_is_reported(client):
    skipped_rows = preview_skipped_rows(client, read_sample("quickbooks-columns.csv"))

    assert skipped_rows == [(4, "Discount", "The price is negative.")]
