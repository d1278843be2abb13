import pytest

from test_support.factories import create_job


@pytest.mark.parametrize("status", ["draft_recording", "failed"])
def test_job_without_a_scope_moves_to_review(client, user, status):
    job = create_job(user, status=status, failure_reason="No speech detected")

    body = client.post(f"/jobs/{job.id}/manual-scope").json()

    assert (body["status"], body["failureReason"]) == ("review", None)


def test_approved_job_is_left_as_it_is(client, user):
    job = create_job(user, status="approved")

    assert client.post(f"/jobs/{job.id}/manual-scope").json()["status"] == "approved"


def test_job_that_is_being_processed_is_refused(client, user):
    job = create_job(user, status="transcribing")

    assert client.post(f"/jobs/{job.id}/manual-scope").json()["code"] == "invalid_status"
