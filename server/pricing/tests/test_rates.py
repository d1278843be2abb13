from uuid import uuid4

import pytest

from test_support.api import format_time, get_cursor, get_timestamp, pull_changes
from test_support.factories import create_item, create_quote, create_rate, store_record


def put_rate(client, rate_id=None, **values):
    body = {"trade": "Tile", "name": "Set tile", "unit": "sq ft", "unitPrice": 1200, **values}
    return client.put(f"/rates/{rate_id or uuid4()}", {"updatedAt": get_timestamp(), **body})


def test_put_creates_a_rate(client):
    rate = put_rate(client).json()

    assert client.get(f"/rates/{rate['id']}").json()["unitPrice"] == 1200


def test_list_holds_only_the_accounts_rates(client, user, other_user):
    create_rate(user, name="Mine")
    create_rate(other_user, name="Theirs")

    assert [rate["name"] for rate in client.get("/rates").json()] == ["Mine"]


@pytest.mark.parametrize(
    ("unit_price", "expected_status"),
    [(0, 201), (10**9, 201), (10**9 + 1, 400), (-1, 400), (2.5, 400)],
)
def test_unit_price_is_whole_cents_up_to_ten_million_dollars(client, unit_price, expected_status):
    assert put_rate(client, unitPrice=unit_price).status_code == expected_status


def test_deleted_rate_cannot_be_written_again(client, user):
    rate = create_rate(user)
    client.delete(f"/rates/{rate.id}")

    assert put_rate(client, rate.id).json()["code"] == "deleted"


def test_deleting_a_rate_unlinks_its_items_without_editing_them(client, user, job):
    item = create_item(job, rate=create_rate(user))
    cursor = get_cursor(client)

    client.delete(f"/rates/{item.rate_id}")

    (changed_item,) = pull_changes(client, cursor)["items"]
    assert changed_item["rateId"] is None
    assert changed_item["updatedAt"] == format_time(item.updated_at)


def test_deleting_a_rate_unlinks_quote_lines_and_keeps_their_prices(client, user, job):
    rate = create_rate(user)
    create_item(job)
    quote = create_quote(job)
    quote.lines[0]["rate_id"] = str(rate.id)
    store_record(quote)
    cursor = get_cursor(client)

    client.delete(f"/rates/{rate.id}")

    (line,) = pull_changes(client, cursor)["quotes"][0]["lines"]
    assert (line["rateId"], line["unitPrice"]) == (None, 250)
