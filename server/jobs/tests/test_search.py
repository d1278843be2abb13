from datetime import timedelta

import pytest
from django.core.management import call_command
from django.db import connection

from jobs.models import Job
from jobs.services.search import RECENT_JOB_COUNT
from sync.services import create_records, lock_account
from test_support.factories import create_item, create_job, create_transcript


def search_jobs(client, query):
    return client.get("/search", {"query": query}).json()["results"]


def test_transcript_match_names_the_line_and_its_time(client, job):
    create_transcript(job, ["Come on in.", "We want a tile backsplash."])

    assert search_jobs(client, "backsplash") == [
        {
            "jobId": str(job.id),
            "segmentIndex": 1,
            "itemId": None,
            "startSec": 5,
            "text": "We want a tile backsplash.",
        }
    ]


def test_item_match_names_the_item(client, job):
    item = create_item(job, description="Install quartz countertop")

    assert [result["itemId"] for result in search_jobs(client, "quartz")] == [str(item.id)]


@pytest.mark.parametrize(
    "query",
    ["CABINET", "painted cabinets", "paint the cab", "painti", "3/4", "30-inch", "we'll paint"],
)
def test_search_ignores_case_and_endings_and_completes_the_last_word(client, job, query):
    create_transcript(job, ["We'll be painting the 30-inch cabinets and the 3/4 trim."])

    assert len(search_jobs(client, query)) == 1


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("Ask Mrs. Peña first.", "Pena"),
        ("Ask Mrs. Pena first.", "PEÑA"),
        ("Ask Mrs. Peña first.", "pen"),
        ("Ask Mrs. Peña first.", "Pen\u0303a first"),
        ("Ask Mrs. Pen\u0303a first.", "Peña first"),
        ("Ask Mr. Nguyễn-Sørensen.", "nguyen sorensen"),
        ("Paint both façades.", "facade paint"),
        ("Use the Crème2 finish.", "creme2"),
    ],
)
def test_search_ignores_accents(client, job, text, query):
    create_transcript(job, [text])
    create_item(job, description=text)

    assert [result["text"] for result in search_jobs(client, query)] == [text, text]


def test_text_stored_before_the_accent_migration_is_found(client, job):
    call_command("migrate", "jobs", "0002", verbosity=0)
    create_transcript(job, ["Ask Mrs. Peña first."])
    create_item(job, description="Paint the façade")
    # PostgreSQL alters no table that has deferred constraint checks.
    connection.check_constraints()

    call_command("migrate", verbosity=0)

    assert (len(search_jobs(client, "pena")), len(search_jobs(client, "facade"))) == (1, 1)


def test_every_word_must_be_in_the_same_line(client, job):
    create_transcript(job, ["Paint the walls.", "Replace the cabinets."])

    assert search_jobs(client, "paint cabinets") == []


@pytest.mark.parametrize("query", ["", "' | !(:* \\", "___"])
def test_query_without_a_searchable_word_finds_nothing(client, job, query):
    create_transcript(job, ["Paint the walls."])

    assert search_jobs(client, query) == []


def test_results_hold_three_lines_a_job_with_the_newest_job_first(client, user, job):
    older_job = create_job(user, created_at=job.created_at - timedelta(days=1))
    create_transcript(job, ["Paint."] * 5)
    create_transcript(older_job, ["Paint."])

    job_ids = [result["jobId"] for result in search_jobs(client, "paint")]

    assert job_ids == [str(job.id)] * 3 + [str(older_job.id)]


def test_match_in_an_old_job_is_found(client, user, job):
    create_transcript(job, ["That could be asbestos."])
    with lock_account(user.id):
        create_records([Job(user=user) for _ in range(RECENT_JOB_COUNT)])

    assert [result["jobId"] for result in search_jobs(client, "asbestos")] == [str(job.id)]


def test_search_finds_nothing_of_another_account(other_client, job):
    create_transcript(job, ["Paint the walls."])
    create_item(job, description="Paint walls")

    assert search_jobs(other_client, "paint") == []
