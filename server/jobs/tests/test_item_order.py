from uuid import uuid4

import pytest

from test_support.api import format_time, get_cursor, get_timestamp, pull_changes
from test_support.factories import create_item, create_job


@pytest.fixture
def job(user):
    return create_job(user, status="approved")


@pytest.fixture
def items(job):
    return {name: create_item(job, area=name, sort_order=index) for index, name in enumerate("abc")}


def put_order(client, job, item_ids, updated_at=None):
    body = {"itemIds": item_ids, "updatedAt": updated_at or get_timestamp()}
    return client.put(f"/jobs/{job.id}/item-order", body)


def get_order(job):
    return "".join(item.area for item in job.items.all())


def test_order_is_stored_and_unknown_ids_are_ignored(client, job, items):
    response = put_order(client, job, [uuid4(), *(items[name].id for name in "cab")])

    assert (response.status_code, get_order(job)) == (204, "cab")


def test_older_reorder_loses(client, job, items):
    put_order(client, job, [items[name].id for name in "cab"])

    put_order(client, job, [items[name].id for name in "bca"], get_timestamp(minutes=-5))

    assert get_order(job) == "cab"


def test_moved_items_reach_the_feed_with_their_updated_at_unchanged(client, job, items):
    cursor = get_cursor(client)

    put_order(client, job, [items[name].id for name in "bac"])

    assert {item["area"]: item["updatedAt"] for item in pull_changes(client, cursor)["items"]} == {
        name: format_time(items[name].updated_at) for name in "ab"
    }


def test_reorder_records_its_time_and_keeps_the_job_approved(client, job, items):
    updated_at = get_timestamp(minutes=-1)

    put_order(client, job, [items[name].id for name in "cba"], updated_at)

    body = client.get(f"/jobs/{job.id}").json()
    assert (body["status"], body["itemOrderUpdatedAt"]) == ("approved", updated_at)
