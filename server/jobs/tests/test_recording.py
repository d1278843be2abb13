import hashlib
from functools import partial
from io import BytesIO
from uuid import uuid4

import av
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart
from procrastinate.contrib.django.models import ProcrastinateJob

from jobs import storage
from jobs.models import Recording
from test_support.api import get_cursor, pull_changes
from test_support.audio import encode_tone
from test_support.factories import create_client, create_job, create_recording, create_transcript
from test_support.threads import run_concurrently

AUDIO = encode_tone(duration_sec=3)


def upload_recording(client, job, recording_id=None, content=AUDIO, **headers):
    body = {"recordingId": recording_id or uuid4(), "file": SimpleUploadedFile("a.aac", content)}
    return client.post(f"/jobs/{job.id}/recording", body, "multipart", **headers)


def test_reply_holds_the_checksums_of_the_bytes_received(client, job):
    assert upload_recording(client, job).json() == {
        "remoteKey": Recording.objects.get().remote_key,
        "sha256": hashlib.sha256(AUDIO).hexdigest(),
        "md5": hashlib.md5(AUDIO).hexdigest(),
        "sizeBytes": len(AUDIO),
        "durationSec": 3,
    }


def test_upload_is_served_as_playable_m4a(client, job):
    upload_recording(client, job)

    with av.open(BytesIO(client.get(f"/jobs/{job.id}/audio").getvalue())) as container:
        assert "m4a" in container.format.name
        assert container.duration / av.time_base == pytest.approx(3, abs=0.2)


def test_upload_starts_processing_and_reaches_the_feed(client, job):
    cursor = get_cursor(client)

    upload_recording(client, job)

    (changed_job,) = pull_changes(client, cursor)["jobs"]
    assert (changed_job["status"], changed_job["recording"]["durationSec"]) == ("transcribing", 3)


def test_repeated_upload_gives_the_same_reply_and_one_task(client, job):
    recording_id = uuid4()

    assert (
        upload_recording(client, job, recording_id).json()
        == upload_recording(client, job, recording_id).json()
    )
    assert ProcrastinateJob.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_recordings_is_stored(user, job):
    responses = run_concurrently(
        [partial(upload_recording, create_client(user), job) for _ in range(2)]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(list(storage.get_job_directory(job).iterdir())) == 1


def test_job_with_a_written_scope_takes_no_recording(client, user):
    assert (
        upload_recording(client, create_job(user, status="review")).json()["code"]
        == "recording_exists"
    )


def test_job_whose_draft_failed_keeps_its_recording(client, user):
    job = create_job(user, status="failed", failure_reason="Draft could not be built")
    recording = create_recording(job)

    response = upload_recording(client, job)

    assert response.json()["code"] == "recording_exists"
    assert storage.get_path(recording.remote_key).exists()


def test_job_without_speech_takes_a_new_recording_in_place_of_the_old_one_and_its_transcript(
    client, user, django_capture_on_commit_callbacks
):
    job = create_job(user, status="failed", failure_reason="No speech detected")
    create_recording(job)
    create_transcript(job)

    with django_capture_on_commit_callbacks(execute=True):
        remote_key = upload_recording(client, job).json()["remoteKey"]

    assert list(storage.get_job_directory(job).iterdir()) == [storage.get_path(remote_key)]
    assert pull_changes(client)["tombstones"][0]["recordType"] == "transcript"


def test_over_limit_job_keeps_its_audio_and_stays_queued(client, user):
    job = create_job(user, is_over_limit=True)

    upload_recording(client, job)

    assert client.get(f"/jobs/{job.id}").json()["status"] == "queued"
    assert client.get(f"/jobs/{job.id}/audio").status_code == 200
    assert not ProcrastinateJob.objects.exists()


def test_recording_for_a_deleted_job_can_be_uploaded_to_a_new_one(client, user, job):
    recording_id = uuid4()
    client.delete(f"/jobs/{job.id}")

    assert upload_recording(client, job, recording_id).status_code == 410
    assert upload_recording(client, create_job(user), recording_id).status_code == 200


@pytest.mark.parametrize("content", [b"", b"not audio" * 100], ids=["empty", "text"])
def test_invalid_audio_is_refused_and_leaves_no_file(client, job, media_root, content):
    response = upload_recording(client, job, content=content)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_audio")
    assert not [path for path in media_root.rglob("*") if path.is_file()]


def test_interrupted_upload_stores_nothing(client, job):
    fields = {"recordingId": uuid4(), "file": SimpleUploadedFile("a.aac", AUDIO)}
    body = encode_multipart(BOUNDARY, fields)[: len(AUDIO) // 2]

    response = client.generic("POST", f"/jobs/{job.id}/recording", body, MULTIPART_CONTENT)

    assert (response.status_code, Recording.objects.exists()) == (400, False)


def test_audio_over_the_duration_limit_is_refused(client, job, monkeypatch):
    monkeypatch.setattr("jobs.services.recordings.MAX_DURATION_SEC", 2)

    assert upload_recording(client, job).json()["code"] == "invalid_audio"


def test_body_over_200_megabytes_is_refused_unread(client, job):
    response = upload_recording(client, job, CONTENT_LENGTH=str(201 * 1024 * 1024))

    assert (response.status_code, response.json()["code"]) == (413, "too_large")
