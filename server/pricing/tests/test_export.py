import csv

import pytest

from pricing.tests.helpers import import_file, list_rates, read_sample
from test_support.factories import create_rate

NON_TEXT_NAMES = ["=SUM(A1:A9)", "+ disposal", "-10% off", "@home", "1/2", "007", "'til", "TRUE"]


def export_rows(client):
    return list(csv.reader(client.get("/rates/export").content.decode("utf-8-sig").splitlines()))


def test_export_lists_only_the_accounts_rates(client, user, other_user):
    create_rate(user)
    create_rate(other_user, name="Theirs")

    assert export_rows(client) == [
        ["Trade", "Name", "Unit", "Price"],
        ["Painting", "Paint walls", "sq ft", "2.50"],
    ]


@pytest.mark.parametrize("name", NON_TEXT_NAMES)
def test_cell_that_a_spreadsheet_would_evaluate_is_marked_as_text(client, user, name):
    create_rate(user, name=name)

    assert export_rows(client)[1][1] == f"'{name}"


def test_export_imports_again_as_the_same_rates(client, user, other_client):
    import_file(client, read_sample("plain.csv"))
    for name in [*NON_TEXT_NAMES, '36" vanity; oak', "Nguyễn: ¾″", "Total"]:
        create_rate(user, name=name)

    import_file(other_client, client.get("/rates/export").content)

    assert list_rates(other_client) == list_rates(client)
