import pytest
from procrastinate.contrib.django.models import ProcrastinateJob

from test_support.factories import create_job, create_recording, use_monthly_slots


def create_recorded_job(user, **values):
    return create_recording(create_job(user, **values)).job


def test_repeated_retry_of_a_failed_job_defers_one_task(client, user):
    job = create_recorded_job(user, status="failed", failure_reason="No speech detected")

    client.post(f"/jobs/{job.id}/process")
    body = client.post(f"/jobs/{job.id}/process").json()

    assert (body["status"], body["failureReason"]) == ("queued", None)
    assert ProcrastinateJob.objects.count() == 1


@pytest.mark.parametrize("status", ["transcribing", "drafting", "review", "approved", "sent"])
def test_started_or_finished_job_is_left_as_it_is(client, user, status):
    job = create_recorded_job(user, status=status)

    assert client.post(f"/jobs/{job.id}/process").json()["status"] == status
    assert not ProcrastinateJob.objects.exists()


def test_job_without_a_recording_is_refused(client, job):
    assert client.post(f"/jobs/{job.id}/process").json()["code"] == "invalid_status"


def test_over_limit_job_answers_402(client, user):
    use_monthly_slots(user)
    job = create_recorded_job(user, status="queued", is_over_limit=True)

    response = client.post(f"/jobs/{job.id}/process")

    assert (response.status_code, response.json()["code"]) == (402, "plan_limit_reached")


def test_over_limit_job_starts_once_a_slot_is_free(client, user):
    job = create_recorded_job(user, status="queued", is_over_limit=True)

    assert client.post(f"/jobs/{job.id}/process").json()["status"] == "transcribing"
