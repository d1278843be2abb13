"""Kills the real API and worker processes with SIGKILL."""

import httpx
import psutil
import pytest
from procrastinate.contrib.django.models import ProcrastinateWorker

from dev.fake_processor import DRAFT
from test_support.live_server import LiveJob, has_exited, kill_process_group
from test_support.model_server import NO_REPLY
from test_support.recordings import KITCHEN_SHORT_PATH, create_silence, load_samples, write_audio
from test_support.waiting import wait_until

WORKER_ENVIRONMENT = {"SPEECH_PROCESS_COUNT": "1", "WORKER_STALL_TIMEOUT_SEC": "6"}


def count_items(job, word):
    return sum(word in item["description"] for item in job.get_json("/items"))


def test_upload_repeated_after_the_api_is_killed_reaches_review(servers, tmp_path):
    upload_directory = tmp_path / "uploads"
    upload_directory.mkdir()
    api = servers.start_api(TMPDIR=str(upload_directory))
    servers.start_worker(FAKE_PROCESSOR="1")
    job = LiveJob(servers)
    upload = job.build_upload(KITCHEN_SHORT_PATH)
    body = upload.read()

    def kill_api_midway():
        yield body[:-1000]
        wait_until(lambda: any(path.stat().st_size for path in upload_directory.glob("*.wav")))
        kill_process_group(api)
        yield body[-1000:]

    with pytest.raises(httpx.TransportError):
        job.client.post(upload.url, headers=upload.headers, content=kill_api_midway())
    servers.start_api()
    job.upload_recording(KITCHEN_SHORT_PATH)

    job.wait_for_review()
    assert len(job.get_json("/items")) == len(DRAFT.items)


def test_job_is_finished_after_its_worker_is_killed_during_transcription(servers, tmp_path):
    blocks = [create_silence(300), load_samples(KITCHEN_SHORT_PATH)]
    audio_path = write_audio(tmp_path / "phone.aac", blocks, 16_000)
    servers.start_api()
    worker = servers.start_worker(**WORKER_ENVIRONMENT)
    job = LiveJob(servers)
    job.upload_recording(audio_path)
    wait_until(lambda: job.get_json()["progressPct"] > 0)

    kill_process_group(worker)
    assert job.get_json()["status"] == "transcribing"
    servers.start_worker(**WORKER_ENVIRONMENT)

    job.wait_for_review()
    assert (count_items(job, "sink"), count_items(job, "dishwasher")) == (1, 1)


def test_job_is_finished_after_its_worker_is_killed_during_drafting(servers, model_server):
    model_server.replies = [NO_REPLY]
    servers.start_api()
    worker = servers.start_worker(**WORKER_ENVIRONMENT, DRAFTER_URL=model_server.url)
    job = LiveJob(servers)
    job.upload_recording(KITCHEN_SHORT_PATH)
    wait_until(lambda: model_server.requests)

    kill_process_group(worker)
    assert job.get_json()["status"] == "drafting"
    servers.start_worker(**WORKER_ENVIRONMENT)

    job.wait_for_review()
    assert (count_items(job, "sink"), count_items(job, "dishwasher")) == (1, 1)


def test_recognizer_processes_exit_when_their_worker_is_killed(servers):
    worker = servers.start_worker(**WORKER_ENVIRONMENT)
    wait_until(ProcrastinateWorker.objects.exists)
    children = psutil.Process(worker.pid).children()

    worker.kill()

    assert children
    wait_until(lambda: all(has_exited(child) for child in children))
