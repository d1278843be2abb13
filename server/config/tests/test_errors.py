from uuid import uuid4

import pytest

from test_support.api import create_item_body, get_timestamp


def put_raw_job(client, body, content_type="application/json"):
    return client.put(f"/jobs/{uuid4()}", body, content_type=content_type)


def test_unknown_route_answers_in_the_error_shape(client):
    assert client.get("/jobs/not-an-id").json()["code"] == "not_found"


def test_generic_message_names_its_field(client, job):
    response = client.put(f"/items/{uuid4()}", create_item_body(job, area=""))

    assert response.json() == {
        "code": "invalid_input",
        "message": "Area: This field may not be blank.",
        "fields": {"area": ["This field may not be blank."]},
    }


def test_nested_errors_are_listed_under_the_top_level_field(client):
    body = {"name": "Roof", "tasks": [{}], "updatedAt": get_timestamp()}

    response = client.put(f"/templates/{uuid4()}", body)

    assert response.json()["fields"] == {"tasks": ["This field is required."]}


@pytest.mark.parametrize(
    "body",
    [b"{", b"[]", b"null", b"\xff", b"[" * 100_000, b'{"customerName": "\\ud800"}'],
    ids=["cut", "array", "null", "not UTF-8", "deep", "surrogate"],
)
def test_malformed_body_answers_400(client, body):
    response = put_raw_job(client, body)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_input")


def test_other_content_type_answers_415(client):
    assert put_raw_job(client, "text", "text/plain").status_code == 415


def test_json_body_over_one_megabyte_answers_413(client):
    response = put_raw_job(client, b" " * (1024 * 1024) + b"{}")

    assert (response.status_code, response.json()["code"]) == (413, "too_large")


def test_chunked_body_answers_411(client):
    assert client.put(f"/jobs/{uuid4()}", HTTP_TRANSFER_ENCODING="chunked").status_code == 411
