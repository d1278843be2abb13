import pytest

from test_support.api import get_next_timestamp, get_timestamp
from test_support.factories import create_profile


def put_profile(client, **values):
    return client.put("/profile", {"name": "Oak & Iron", "updatedAt": get_timestamp(), **values})


def test_new_account_has_no_profile(client):
    assert client.get("/profile").status_code == 404


def test_put_creates_the_profile(client):
    response = put_profile(client, taxRatePct=9.975)

    assert response.status_code == 201
    assert client.get("/profile").json()["taxRatePct"] == 9.975


def test_empty_name_is_refused(client):
    assert put_profile(client, name=" ").json()["message"] == "Business name required"


@pytest.mark.parametrize(
    ("name", "value"),
    [("taxRatePct", 30.001), ("taxRatePct", -1), ("validityDays", 0), ("email", "oak.example")],
)
def test_invalid_value_is_refused_beside_its_field(client, name, value):
    assert list(put_profile(client, **{name: value}).json()["fields"]) == [name]


def test_cleared_email_becomes_null(client):
    assert put_profile(client, email="").json()["email"] is None


def test_omitted_fields_keep_their_values(client, user):
    profile = create_profile(user, phone="555-0100", validity_days=14)

    body = put_profile(client, updatedAt=get_next_timestamp(profile)).json()

    assert (body["name"], body["phone"], body["validityDays"]) == ("Oak & Iron", "555-0100", 14)


def test_outdated_edit_loses(client, user):
    create_profile(user, name="Newer")

    assert put_profile(client, updatedAt=get_timestamp(hours=-1)).json()["name"] == "Newer"
