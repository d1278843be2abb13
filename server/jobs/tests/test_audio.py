from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.services.sessions import revoke_all_sessions
from test_support.factories import create_job, create_recording

CONTENT = b"0123456789"


@pytest.fixture
def audio_url(client, job):
    create_recording(job, CONTENT)
    return client.post(f"/jobs/{job.id}/audio-url").json()["url"]


def test_audio_url_needs_no_access_token(anonymous_client, audio_url):
    response = anonymous_client.get(audio_url, HTTP_ACCEPT="audio/*")

    assert (response["Content-Type"], response.getvalue()) == ("audio/mp4", CONTENT)


@pytest.mark.parametrize(
    ("byte_range", "expected_range", "expected_content"),
    [
        ("0-1", "0-1", b"01"),
        ("7-", "7-9", b"789"),
        ("-2", "8-9", b"89"),
        ("8-99", "8-9", b"89"),
        ("-99", "0-9", CONTENT),
    ],
)
def test_range_returns_those_bytes(client, audio_url, byte_range, expected_range, expected_content):
    response = client.get(audio_url, HTTP_RANGE=f"bytes={byte_range}")

    assert (response.status_code, response.getvalue()) == (206, expected_content)
    assert response["Content-Range"] == f"bytes {expected_range}/10"
    assert response["Content-Length"] == str(len(expected_content))


def test_range_across_several_blocks_is_complete(client, job):
    content = bytes(range(251)) * 3000
    create_recording(job, content)

    response = client.get(f"/jobs/{job.id}/audio", HTTP_RANGE="bytes=5-600000")

    assert response.getvalue() == content[5:600001]


@pytest.mark.parametrize("byte_range", ["10-", "-0"])
def test_unsatisfiable_range_answers_416(client, audio_url, byte_range):
    response = client.get(audio_url, HTTP_RANGE=f"bytes={byte_range}")

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */10")


@pytest.mark.parametrize("header", ["bytes=5-2", "bytes=-", "bytes=0-1,4-5", "seconds=1-2"])
def test_unsupported_range_returns_the_whole_file(client, audio_url, header):
    response = client.get(audio_url, HTTP_RANGE=header)

    assert (response.status_code, response.getvalue()) == (200, CONTENT)


@pytest.mark.parametrize(("hours", "expected_status"), [(5, 200), (7, 401)])
def test_token_lasts_six_hours(anonymous_client, audio_url, time_machine, hours, expected_status):
    time_machine.move_to(timezone.now() + timedelta(hours=hours))

    assert anonymous_client.get(audio_url).status_code == expected_status


def test_token_ends_with_its_session(anonymous_client, user, audio_url):
    revoke_all_sessions(user)

    assert anonymous_client.get(audio_url).status_code == 401


def test_token_opens_no_other_recording(anonymous_client, user, job, audio_url):
    other_job = create_recording(create_job(user)).job

    response = anonymous_client.get(audio_url.replace(str(job.id), str(other_job.id)))

    assert response.status_code == 404


def test_job_without_a_recording_has_no_audio_url(client, job):
    assert client.post(f"/jobs/{job.id}/audio-url").status_code == 404
