import pytest

from jobs.scope_hash import compute_scope_hash
from test_support.api import format_time
from test_support.factories import create_item, create_job


@pytest.fixture
def job(user):
    return create_job(user, status="review")


def approve_job(client, job, scope_hash=None):
    body = {"scopeHash": scope_hash or compute_scope_hash(job.items.all())}
    return client.post(f"/jobs/{job.id}/approve", body)


def test_approval_sets_the_status_without_advancing_updated_at(client, job):
    create_item(job)

    body = approve_job(client, job).json()

    assert (body["status"], body["updatedAt"]) == ("approved", format_time(job.updated_at))


def test_repeated_approval_gives_the_same_reply(client, job):
    create_item(job)

    assert approve_job(client, job).json() == approve_job(client, job).json()


def test_approval_leaves_a_sent_job_sent(client, user):
    job = create_item(create_job(user, status="sent")).job

    assert approve_job(client, job).json()["status"] == "sent"


def test_open_flag_blocks_approval(client, job):
    create_item(job, flag="assumed")

    assert approve_job(client, job).json()["code"] == "open_flags"


def test_scope_with_only_excluded_items_cannot_be_approved(client, job):
    create_item(job, is_excluded=True)

    assert approve_job(client, job).json()["code"] == "empty_scope"


def test_job_that_is_being_drafted_cannot_be_approved(client, user):
    assert (
        approve_job(client, create_job(user, status="drafting")).json()["code"] == "invalid_status"
    )


def test_offline_approval_is_refused_after_another_phone_adds_an_item(client, job):
    scope_hash = compute_scope_hash([create_item(job)])
    create_item(job, description="Paint ceiling")

    response = approve_job(client, job, scope_hash)

    job.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (409, "scope_changed")
    assert job.status == "review"
