import json
from io import BytesIO

import av
import pytest
from django.core.management import call_command

from dev.management.commands.seed import TEST_LOGINS_PATH
from jobs.models import Job, JobStatus
from test_support.api import pull_changes


@pytest.fixture
def seeded_client(anonymous_client):
    call_command("seed")
    login = json.loads(TEST_LOGINS_PATH.read_text(encoding="utf-8"))[0]
    access_token = anonymous_client.post("/auth/login", login).json()["accessToken"]
    anonymous_client.credentials(HTTP_AUTHORIZATION=f"Bearer {access_token}")
    return anonymous_client


def test_test_login_has_a_job_in_every_status(seeded_client):
    assert {job["status"] for job in pull_changes(seeded_client)["jobs"]} == set(JobStatus.values)


def test_audio_lasts_as_long_as_its_transcript(seeded_client):
    job = Job.objects.get(status="review")

    audio = seeded_client.get(f"/jobs/{job.id}/audio").getvalue()

    with av.open(BytesIO(audio)) as container:
        duration_sec = container.duration / av.time_base
    assert duration_sec == pytest.approx(job.transcript.segments.last().end_sec, abs=1)


def test_second_run_changes_nothing(seeded_client):
    expected_changes = pull_changes(seeded_client)

    call_command("seed")

    assert pull_changes(seeded_client) == expected_changes
