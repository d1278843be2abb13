import json
from uuid import uuid4

import pytest
from django.conf import settings

from pricing.models import Quote
from test_support.api import get_next_timestamp, get_timestamp, pull_changes
from test_support.factories import create_job, create_quote

VECTORS_PATH = settings.BASE_DIR.parent / "test-vectors" / "quote-totals.json"
VECTORS = json.loads(VECTORS_PATH.read_text(encoding="utf-8"))


def create_line(**values):
    ids = {"scopeItemId": str(uuid4()), "itemHash": "a" * 64}
    return {**ids, "quantity": 400, "unitPrice": 250, **values}


def put_quote(client, job, quote_id=None, **values):
    body = {"jobId": job.id, "scopeHash": "b" * 64, "lines": [create_line()], **values}
    return client.put(f"/quotes/{quote_id or uuid4()}", {"updatedAt": get_timestamp(), **body})


def get_tombstone_ids(client):
    return [tombstone["id"] for tombstone in pull_changes(client)["tombstones"]]


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_shared_vector(client, job, vector):
    lines = [create_line(**line) for line in vector["lines"]]

    quote = put_quote(client, job, lines=lines, taxRatePct=vector["taxRatePct"]).json()

    assert vector["expected"] == {
        "lineTotals": [line["lineTotal"] for line in quote["lines"]],
        **{name: quote[name] for name in ("subtotal", "tax", "total")},
    }


def test_totals_sent_by_the_app_are_ignored(client, job):
    quote = put_quote(client, job, lines=[create_line(lineTotal=1)], subtotal=1, total=1).json()

    assert quote["total"] == 100_000


def test_stored_quote_equals_the_reply(client, job):
    quote = put_quote(client, job, lines=[create_line(quantity=1.15)], kind="estimate").json()

    assert client.get(f"/quotes/{quote['id']}").json() == quote


def test_total_above_the_safe_integer_range_is_refused(client, job):
    lines = [create_line(quantity=10**6, unitPrice=10**9) for _ in range(10)]

    assert put_quote(client, job, lines=lines).status_code == 400


def test_item_cannot_be_priced_twice(client, job):
    assert put_quote(client, job, lines=[create_line()] * 2).status_code == 400


def test_reference_to_a_missing_rate_becomes_null(client, job):
    quote = put_quote(client, job, lines=[create_line(rateId=uuid4())]).json()

    assert quote["lines"][0]["rateId"] is None


def test_newer_quote_for_the_same_job_replaces_the_stored_one(client, job):
    stored_quote = create_quote(job)
    quote_id = uuid4()

    put_quote(client, job, quote_id, updatedAt=get_next_timestamp(stored_quote))

    assert (Quote.objects.get().id, get_tombstone_ids(client)) == (quote_id, [str(stored_quote.id)])


def test_older_quote_for_the_same_job_gets_a_tombstone(client, job):
    stored_quote = create_quote(job)
    quote_id = uuid4()

    response = put_quote(client, job, quote_id, updatedAt=get_timestamp(hours=-1))

    assert response.json()["id"] == str(stored_quote.id)
    assert get_tombstone_ids(client) == [str(quote_id)]


def test_quote_cannot_move_to_another_job(client, user, job):
    assert put_quote(client, create_job(user), create_quote(job).id).status_code == 400


def test_quote_for_a_deleted_job_answers_410(client, job):
    client.delete(f"/jobs/{job.id}")

    assert put_quote(client, job).status_code == 410


def test_delete_leaves_a_tombstone_that_names_the_job(client, job):
    quote = create_quote(job)

    client.delete(f"/quotes/{quote.id}")

    assert pull_changes(client)["tombstones"] == [
        {"recordType": "quote", "id": str(quote.id), "jobId": str(job.id)}
    ]
