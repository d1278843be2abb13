from datetime import UTC, datetime, timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.utils import timezone

from billing.services.usage import release_over_limit_jobs
from billing.tasks import release_all_over_limit_jobs
from jobs.models import Job
from test_support.api import get_timestamp
from test_support.factories import create_client, create_job, create_recording
from test_support.threads import run_concurrently


def put_job(client, job_id=None, **values):
    return client.put(f"/jobs/{job_id or uuid4()}", {"updatedAt": get_timestamp(), **values}).json()


def put_jobs(client, job_count, **values):
    return [put_job(client, **values) for _ in range(job_count)]


def get_job_count(client):
    return client.get("/account").json()["usage"]["jobCount"]


def test_fourth_job_on_the_free_plan_is_stored_over_the_limit(client):
    assert [job["isOverLimit"] for job in put_jobs(client, 4)] == [False, False, False, True]


def test_repeated_creation_is_counted_once(client):
    put_jobs(client, 2, job_id=uuid4())

    assert get_job_count(client) == 1


def test_deleted_job_still_counts(client):
    client.delete(f"/jobs/{put_job(client)['id']}")

    assert get_job_count(client) == 1


@pytest.mark.parametrize(
    ("time_zone", "expected_count"), [("America/Los_Angeles", 1), ("Pacific/Auckland", 0)]
)
def test_month_starts_in_the_reported_time_zone(user, time_machine, time_zone, expected_count):
    time_machine.move_to(datetime(2026, 6, 1, 2, tzinfo=UTC))
    client = create_client(user)
    client.get("/account", HTTP_X_TIME_ZONE=time_zone)

    put_job(client, createdAt="2026-05-31T10:00:00.000Z")

    assert get_job_count(client) == expected_count


def test_job_is_backdated_by_14_days_at_most(user, time_machine):
    time_machine.move_to(datetime(2026, 6, 20, tzinfo=UTC))
    client = create_client(user)

    put_job(client, createdAt="2026-01-01T00:00:00.000Z")

    assert get_job_count(client) == 1


def test_job_from_a_full_past_month_takes_a_slot_of_this_month(user, time_machine):
    time_machine.move_to(datetime(2026, 6, 2, tzinfo=UTC))
    client = create_client(user)

    jobs = put_jobs(client, 4, createdAt="2026-05-30T00:00:00.000Z")

    assert (jobs[-1]["isOverLimit"], get_job_count(client)) == (False, 1)


def test_upgrade_starts_a_queued_over_limit_job(client, user):
    put_jobs(client, 3)
    job = create_job(user, status="queued", is_over_limit=True)
    create_recording(job)
    user.plan_id = "pro"
    user.save()

    release_over_limit_jobs(user)

    job.refresh_from_db()
    assert (job.is_over_limit, job.status, get_job_count(client)) == (False, "transcribing", 4)


def test_periodic_task_releases_nothing_within_the_full_month(client):
    put_jobs(client, 4)

    release_all_over_limit_jobs(timestamp=0)

    assert Job.objects.filter(is_over_limit=True).count() == 1


def test_next_month_releases_as_many_jobs_as_the_plan_allows(client, time_machine):
    put_jobs(client, 7)
    time_machine.move_to(timezone.now() + timedelta(days=32))

    release_all_over_limit_jobs(timestamp=0)

    assert Job.objects.filter(is_over_limit=True).count() == 1


@pytest.mark.django_db(transaction=True)
def test_one_of_10_concurrent_creations_takes_the_last_slot(client, user):
    put_jobs(client, 2)

    jobs = run_concurrently([partial(put_job, create_client(user)) for _ in range(10)])

    assert [job["isOverLimit"] for job in jobs].count(False) == 1
