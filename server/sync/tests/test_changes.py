import time
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest
from django.db import connection

from pricing.models import Rate
from sync.services import create_records, lock_account
from test_support.api import get_cursor, get_timestamp, pull_changes, pull_pages
from test_support.factories import (
    create_client,
    create_item,
    create_job,
    create_profile,
    create_quote,
    create_rate,
    create_template,
    create_transcript,
    store_record,
)
from test_support.threads import TIMEOUT_SEC, call_and_disconnect

LIST_NAMES = ("jobs", "items", "transcripts", "rates", "templates", "quotes", "tombstones")


def count_records(page):
    return {name: len(page[name]) for name in LIST_NAMES if page[name]}


def create_one_of_each(user):
    job = create_job(user)
    for create_child in (create_item, create_quote, create_transcript):
        create_child(job)
    for create_record in (create_profile, create_rate, create_template):
        create_record(user)


def test_first_pull_holds_every_record_and_the_starter_templates(client, user):
    create_one_of_each(user)

    page = pull_changes(client)

    assert count_records(page) == {
        "jobs": 1,
        "items": 1,
        "transcripts": 1,
        "rates": 1,
        "templates": 6,
        "quotes": 1,
    }
    assert page["profile"]["name"] == "Ridgeline Builders"


def test_pull_holds_nothing_of_another_account(user, other_user, other_client):
    create_one_of_each(user)
    for _ in range(10):
        create_job(other_user)

    page = pull_changes(other_client)

    assert (count_records(page), page["profile"]) == ({"jobs": 10, "templates": 5}, None)


def test_later_pull_holds_only_what_changed(client, user):
    create_one_of_each(user)
    cursor = get_cursor(client)
    create_rate(user)

    page = pull_changes(client, cursor)

    assert (count_records(page), page["profile"]) == ({"rates": 1}, None)


def test_pull_with_no_changes_keeps_the_cursor_and_holds_the_account(client, user, job):
    cursor = get_cursor(client)

    page = pull_changes(client, cursor)

    assert (page["cursor"], page["account"]["email"], count_records(page)) == (
        cursor,
        user.email,
        {},
    )


def test_pages_hold_at_most_500_records_and_skip_none(client, user):
    rates = [Rate(user=user, name=str(index), unit_price=1) for index in range(1001)]
    with lock_account(user.id):
        create_records(rates)

    pages = pull_pages(client)

    assert [len(page["rates"]) for page in pages] == [500, 500, 1]
    assert [rate["name"] for page in pages for rate in page["rates"]] == [
        rate.name for rate in rates
    ]


def test_large_transcripts_get_a_page_each(client, user):
    for job in [create_job(user), create_job(user)]:
        create_transcript(job, ["Paint."] * 2100)

    assert [len(page["transcripts"]) for page in pull_pages(client)] == [0, 1, 1]


def test_page_is_compressed_for_a_client_that_accepts_gzip(client):
    assert client.get("/changes", HTTP_ACCEPT_ENCODING="gzip")["Content-Encoding"] == "gzip"


def test_cursor_ahead_of_the_server_starts_again(client, job):
    assert len(pull_changes(client, cursor=10**6)["jobs"]) == 1


@pytest.mark.parametrize("cursor", ["-1", "abc", "1.5"])
def test_malformed_cursor_is_refused(client, cursor):
    assert client.get("/changes", {"cursor": cursor}).status_code == 400


def test_record_that_changes_during_a_pull_follows_in_the_next_page(client, job):
    pending_writes = [partial(store_record, job)]

    def write_before_reading_jobs(execute, sql, params, many, context):
        if '"jobs_recording"' in sql and pending_writes:
            pending_writes.pop()()
        return execute(sql, params, many, context)

    with connection.execute_wrapper(write_before_reading_jobs):
        pages = pull_pages(client)

    assert [len(page["jobs"]) for page in pages] == [0, 1]


def wait_until_this_connection_blocks_another():
    deadline = time.monotonic() + TIMEOUT_SEC
    with connection.cursor() as cursor:
        while time.monotonic() < deadline:
            cursor.execute(
                "SELECT 1 FROM pg_locks"
                " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.fetchone():
                return
    pytest.fail("No connection waited for the account lock")


@pytest.mark.django_db(transaction=True)
def test_write_that_commits_late_is_not_skipped_by_a_pull(client, user):
    body = {"customerName": "Started second", "updatedAt": get_timestamp()}
    put_second_job = partial(create_client(user).put, f"/jobs/{uuid4()}", body)

    with ThreadPoolExecutor() as executor, lock_account(user.id):
        create_job(user, customer_name="Started first")
        executor.submit(call_and_disconnect, put_second_job)
        wait_until_this_connection_blocks_another()
        early_page = executor.submit(call_and_disconnect, partial(pull_changes, client)).result()
    later_page = pull_changes(client, early_page["cursor"])

    assert early_page["jobs"] == []
    assert [job["customerName"] for job in later_page["jobs"]] == [
        "Started first",
        "Started second",
    ]
