"""Uploads processed by the real recognizer and drafters."""

import pytest

from job_templates.models import Template
from processing.pipeline import DRAFTER_UNAVAILABLE_REASON
from test_support.factories import create_job
from test_support.recordings import (
    KITCHEN_SHORT_PATH,
    TWO_ROOMS_PATH,
    create_saw_noise,
    create_silence,
    load_samples,
    write_audio,
)
from test_support.worker import run_worker, upload_recording

pytestmark = pytest.mark.usefixtures("task_queue")


@pytest.fixture(autouse=True)
def single_recognizer(settings):
    settings.SPEECH_PROCESS_COUNT = 1


@pytest.fixture
def kitchen_job(user):
    return create_job(user, template=Template.objects.get(user=None, job_type="kitchen"))


def process_audio(client, job, audio_path):
    upload_recording(client, job, audio_path)
    run_worker()
    return client.get(f"/jobs/{job.id}").json(), client.get(f"/jobs/{job.id}/items").json()


def find_item(items, word):
    (item,) = (item for item in items if word in item["description"].lower())
    return item


def test_phone_recording_becomes_the_spoken_scope(client, job, tmp_path):
    audio_path = write_audio(tmp_path / "phone.aac", [load_samples(TWO_ROOMS_PATH)])
    expected_items = {
        "walls": ("Kitchen", 300, "none"),
        "outlets": ("Kitchen", 6, "none"),
        "countertops": ("Kitchen", None, "unclear"),
        "toilet": ("Bathroom", 1, "none"),
        "vinyl": ("Bathroom", 60, "none"),
        "window": ("Bathroom", 1, "unclear"),
    }

    _, items = process_audio(client, job, audio_path)

    assert len(items) == len(expected_items)
    for word, expected in expected_items.items():
        item = find_item(items, word)
        assert (item["area"], item["quantity"], item["flag"]) == expected


def test_different_speech_gives_a_different_scope(client, job):
    _, items = process_audio(client, job, KITCHEN_SHORT_PATH)

    assert items == [find_item(items, "sink"), find_item(items, "dishwasher")]


def test_kitchen_template_adds_the_unmentioned_backsplash_as_assumed(client, kitchen_job):
    _, items = process_audio(client, kitchen_job, KITCHEN_SHORT_PATH)

    assert {item["flag"] for item in items if "backsplash" in item["description"]} == {"assumed"}


@pytest.mark.parametrize("create_noise", [create_silence, create_saw_noise])
def test_recording_without_speech_fails_with_no_items(client, kitchen_job, tmp_path, create_noise):
    audio_path = write_audio(tmp_path / "phone.aac", [create_noise(30)])

    body, items = process_audio(client, kitchen_job, audio_path)

    assert (body["status"], body["failureReason"], items) == ("failed", "No speech detected", [])


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [("not JSON", "Draft could not be built"), (503, DRAFTER_UNAVAILABLE_REASON)],
)
def test_language_model_failure_fails_the_job_with_its_reason(
    client, job, settings, model_server, reply, expected_reason
):
    settings.DRAFTER_URL = model_server.url
    model_server.replies = [reply]

    body, _ = process_audio(client, job, KITCHEN_SHORT_PATH)

    assert (body["status"], body["failureReason"]) == ("failed", expected_reason)
