from pricing.tests.helpers import import_file, list_rates, read_sample
from test_support.api import get_cursor, pull_changes
from test_support.factories import create_rate


def post_rates(client, *rates):
    defaults = {"trade": "Painting", "name": "Paint walls", "unit": "sq ft", "unitPrice": 300}
    return client.post("/rates/import", {"rates": [{**defaults, **rate} for rate in rates]})


def test_import_adds_the_previewed_rates(client):
    result = import_file(client, read_sample("plain.csv")).json()

    assert result == {"addedCount": 4, "updatedCount": 0, "unchangedCount": 0}
    assert ("Cabinets", "Install vanity", "each", 125_000) in list_rates(client)


def test_importing_the_same_rates_again_changes_nothing(client):
    import_file(client, read_sample("plain.csv"))
    cursor = get_cursor(client)

    result = import_file(client, read_sample("semicolon-title-row.csv")).json()

    assert result == {"addedCount": 0, "updatedCount": 0, "unchangedCount": 4}
    assert pull_changes(client, cursor)["rates"] == []


def test_new_price_updates_the_stored_rate_in_the_feed(client, user):
    rate = create_rate(user, trade="painting", name="paint  WALLS", unit="SF")
    cursor = get_cursor(client)

    post_rates(client, {"unitPrice": 300})

    (changed_rate,) = pull_changes(client, cursor)["rates"]
    assert (changed_rate["id"], changed_rate["unitPrice"]) == (str(rate.id), 300)


def test_update_advances_updated_at(client, user):
    rate = create_rate(user)
    previous_updated_at = rate.updated_at

    post_rates(client, {"unitPrice": 300})

    rate.refresh_from_db()
    assert rate.updated_at > previous_updated_at


def test_same_name_in_another_unit_is_another_rate(client, user):
    create_rate(user)

    post_rates(client, {"unit": "Hours"})

    assert sorted(rate[2] for rate in list_rates(client)) == ["hr", "sq ft"]


def test_import_leaves_another_accounts_rate_unchanged(client, other_client, other_user):
    create_rate(other_user, unit_price=250)

    post_rates(client, {"unitPrice": 300})

    assert list_rates(other_client) == [("Painting", "Paint walls", "sq ft", 250)]


def test_one_invalid_rate_stores_nothing(client):
    response = post_rates(client, {}, {"name": "Paint trim", "unit": None})

    assert (response.status_code, list_rates(client)) == (400, [])


def test_one_rate_at_two_prices_is_refused(client):
    response = post_rates(client, {"unitPrice": 300}, {"unitPrice": 400})

    assert "“Paint walls” is listed twice" in response.json()["message"]


def test_more_than_5000_rates_are_refused(client):
    assert post_rates(client, *[{}] * 5_001).status_code == 413
