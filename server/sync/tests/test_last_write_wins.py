from uuid import uuid4

import pytest

from jobs.models import Job
from sync.services import lock_account, save_record
from test_support.api import create_item_body, get_cursor, get_next_timestamp, get_timestamp
from test_support.factories import create_job


@pytest.fixture
def put_quantity(client, job):
    """Writes one item, and returns the stored record."""
    url = f"/items/{uuid4()}"
    return lambda quantity, updated_at: client.put(
        url, create_item_body(job, quantity=quantity, updatedAt=updated_at)
    ).json()


def test_older_offline_edit_loses_to_a_newer_one(put_quantity):
    put_quantity(12, get_timestamp(minutes=-5))

    assert put_quantity(10, get_timestamp(minutes=-10))["quantity"] == 12


def test_edit_with_an_equal_time_loses(put_quantity):
    updated_at = put_quantity(12, get_timestamp())["updatedAt"]

    assert put_quantity(10, updated_at)["quantity"] == 12


def test_slow_clock_edit_stamped_just_after_the_stored_value_wins(put_quantity, job):
    put_quantity(12, get_timestamp())

    assert put_quantity(10, get_next_timestamp(job.items.get()))["quantity"] == 10


def test_later_edit_wins_over_one_from_a_fast_clock(put_quantity):
    put_quantity(10, get_timestamp(days=365))

    assert put_quantity(12, get_timestamp(seconds=1))["quantity"] == 12


def test_successive_edits_from_a_fast_clock_all_apply(put_quantity):
    put_quantity(10, get_timestamp(days=365))

    assert put_quantity(11, get_timestamp(days=365, seconds=1))["quantity"] == 11


def test_repeated_request_from_a_fast_clock_is_not_applied_twice(put_quantity):
    fast_timestamp = get_timestamp(days=365)
    put_quantity(10, fast_timestamp)
    put_quantity(12, get_timestamp(seconds=1))

    assert put_quantity(10, fast_timestamp)["quantity"] == 12


def test_losing_write_adds_nothing_to_the_feed(client, put_quantity):
    put_quantity(12, get_timestamp())
    cursor = get_cursor(client)

    put_quantity(10, get_timestamp(minutes=-5))

    assert get_cursor(client) == cursor


def test_delete_beats_a_later_edit_and_other_changes_still_sync(client, user, job):
    other_job = create_job(user)
    client.delete(f"/jobs/{job.id}")

    responses = [
        client.put(f"/jobs/{job.id}", {"updatedAt": get_timestamp(minutes=5)}),
        client.put(f"/items/{uuid4()}", create_item_body(job)),
        client.put(f"/items/{uuid4()}", create_item_body(other_job)),
    ]

    assert [response.status_code for response in responses] == [410, 410, 201]


def test_correction_made_before_a_status_change_still_applies(client, job):
    corrected_at = get_next_timestamp(job)
    with lock_account(job.user_id):
        job.status = "drafting"
        save_record(job, ["status"])

    client.put(f"/jobs/{job.id}", {"customerEmail": "new@example.com", "updatedAt": corrected_at})

    assert Job.objects.values_list("status", "customer_email").get() == (
        "drafting",
        "new@example.com",
    )
