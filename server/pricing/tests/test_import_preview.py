import pytest

from pricing.models import Rate
from pricing.tests.helpers import HEADER, preview_file, preview_rates, preview_skipped_rows
from test_support.factories import create_rate

VANITY = ("Cabinets", "Install vanity", "each", 125_000)
VANITY_ROW = "Cabinets,Install vanity,each,1250.00\n"


def test_preview_stores_nothing(client):
    preview_file(client, HEADER + VANITY_ROW)

    assert not Rate.objects.exists()


def test_preview_requires_sign_in(anonymous_client):
    assert preview_file(anonymous_client, HEADER + VANITY_ROW).status_code == 401


@pytest.mark.parametrize(
    "content",
    [
        "Trade\tName\tUnit\tPrice\nCabinets\tInstall vanity\teach\t1250.00",
        "Trade|Name|Unit|Price\rCabinets|Install vanity|each|1250.00\r",
        'sep=;\r\n"Trade";"Name";"Unit";"Price"\r\n"Cabinets";"Install vanity";"each";"1250,00"',
        'PRICE ($), UNIT , NAME, TRADE\n "1,250.00", EACH , Install\u00a0vanity , CABINETS',
        "Rates, spring\n\n,Trade,Name,Unit,Price,\n,,,,,\n,Cabinets,Install vanity,each,1250,",
        f"{HEADER}{HEADER}{VANITY_ROW}",
        "Trade,Name,Description,Unit,Unit Price,Price\nCabinets,Install vanity,Oak,each,1250,2500",
    ],
    ids=["tab", "pipe", "quoted", "reordered", "title", "repeated header", "extra columns"],
)
def test_layout_does_not_change_the_result(client, content):
    assert preview_rates(client, content) == [VANITY]


@pytest.mark.parametrize(
    "price",
    [
        "1250",
        "1,250",
        "$1,250.00",
        " $ 1,250.00 ",
        "1.250,00 €",
        "1\u202f250,00",
        "1'250.00",
        "USD 1250",
        "1249.9999999999998",
    ],
)
def test_price_format_does_not_change_the_result(client, price):
    assert preview_rates(client, f'{HEADER}Cabinets,Install vanity,each,"{price}"') == [VANITY]


@pytest.mark.parametrize(("other_price", "expected_cents"), [("2,50", 125_000), ("2.50", 125)])
def test_other_prices_decide_the_decimal_mark(client, other_price, expected_cents):
    content = f"Name;Price\nInstall vanity;1.250\nPaint walls;{other_price}"

    assert preview_rates(client, content)[0][3] == expected_cents


@pytest.mark.parametrize(
    ("content", "expected_text"),
    [
        ("Name;Price\nInstall vanity;1.250", "“1.250” in row 2 can be read two ways"),
        ("Name;Price\nA;2,50\nB;2.50\nC;1,250", "“1,250” in row 4 can be read two ways"),
        ("Name,Price,Rate\nA,1,2", "Two columns could hold the price: “Price” and “Rate”"),
        ("Name,Unit Cost\nA,1", "a “Unit Cost” column but no price column"),
        ("Name,Unit\nA,each", "no price column"),
        ("Trade,Price\nTile,1", "no name column"),
        (VANITY_ROW, "no header row"),
        (HEADER, "no rates"),
        ("", "empty"),
        (f'{HEADER}Tile,"Set tile,each,1\n{VANITY_ROW}', "Row 2 has a stray quotation mark"),
        (f"{HEADER}Tile,5¼ in,each,1".encode("cp1252"), "pick “CSV UTF-8”"),
        (f"{HEADER}{VANITY_ROW}".encode("utf-16"), "pick “CSV UTF-8”"),
    ],
)
def test_unreadable_file_gets_a_message_that_names_the_cause(client, content, expected_text):
    response = preview_file(client, content)

    assert response.status_code == 400
    assert expected_text in response.json()["message"]


@pytest.mark.parametrize(
    ("row", "expected_text"),
    [
        ("Tile,Set tile,each,call us", "“call us” isn’t a price"),
        ("Tile,Set tile,each,10-12", "“10-12” isn’t a price"),
        ("Tile,Set tile,each,1.89E+03", "“1.89E+03” isn’t a price"),
        ("Tile,Set tile,each,($50.00)", "negative"),
        ("Tile,Set tile,each,$ -", "no price"),
        ("Tile,Set tile,each,0.125", "fraction of a cent"),
        ("Tile,Set tile,each,10000000.01", "above $10,000,000"),
        ("Tile,,each,5", "no name"),
        (f"Tile,{'x' * 201},each,5", "longer than 200"),
        ("Tile,Set tile,each,1,250.00", "more cells than the header"),
        (",Total,,1250.00", "a total"),
        ("cabinets,INSTALL VANITY,EA,1250", "repeats row 2"),
    ],
)
def test_bad_row_is_skipped_with_its_reason(client, row, expected_text):
    ((row_number, _, reason),) = preview_skipped_rows(client, HEADER + VANITY_ROW + row)

    assert row_number == 3
    assert expected_text in reason


def test_unquoted_thousands_separator_before_an_empty_column_is_not_read_as_one_dollar(client):
    assert preview_rates(client, "Name,Price,Notes\nInstall vanity,1,250.00,") == []


def test_rows_that_disagree_on_a_price_are_all_skipped(client):
    content = f"{HEADER}{VANITY_ROW}Cabinets,Install vanity,each,900"

    assert [row[0] for row in preview_skipped_rows(client, content)] == [2, 3]


def test_inactive_row_is_skipped(client):
    assert preview_rates(client, "Name,Unit Price,Active\nOld service,10,FALSE") == []


def test_period_after_a_trade_is_dropped(client):
    assert preview_rates(client, f"{HEADER}Cabinets.,Install vanity,each,1250") == [VANITY]


def test_colon_in_a_spreadsheet_name_is_kept(client):
    assert preview_rates(client, "Name,Price\nMortar 3:1,10") == [(None, "Mortar 3:1", None, 1000)]


def test_missing_trade_and_unit_come_from_the_stored_rate_with_that_name(client, user):
    create_rate(user, trade="Cabinets", name="install vanity", unit="each")

    assert preview_rates(client, "Name,Price\nInstall vanity,1250") == [VANITY]


def test_missing_unit_stays_missing_when_two_stored_rates_have_the_name(client, user):
    create_rate(user, unit="sq ft")
    create_rate(user, unit="hr")

    assert preview_rates(client, "Name,Price\nPaint walls,3") == [(None, "Paint walls", None, 300)]


def test_another_accounts_rates_fill_nothing(client, other_user):
    create_rate(other_user)

    assert preview_rates(client, "Name,Price\nPaint walls,3") == [(None, "Paint walls", None, 300)]


@pytest.mark.parametrize(("row_count", "expected_status"), [(5_000, 200), (5_001, 413)])
def test_file_holds_at_most_5000_rows(client, row_count, expected_status):
    content = "Name,Price\n" + "".join(f"Rate {index},1\n" for index in range(row_count))

    assert preview_file(client, content).status_code == expected_status


def test_file_above_5_mb_is_refused(client):
    response = preview_file(client, b"x" * (5 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")
