"""The task's rules, with the fake processor in place of speech recognition."""

import logging
from unittest.mock import Mock

import pytest
from django.db import transaction
from procrastinate.contrib.django.models import ProcrastinateJob

from config.logs import JsonFormatter
from dev.fake_processor import DRAFT, TRANSCRIPT, FakeProcessor
from drafting.schema import InvalidDraftError
from jobs.models import Job, ScopeItem, Transcript
from processing.pipeline import MAX_RUN_COUNT, REPEATED_CRASH_REASON
from processing.services import start_processing
from sync.services import lock_account
from test_support.api import get_cursor, pull_changes
from test_support.factories import create_recording, create_template
from test_support.worker import run_worker

pytestmark = pytest.mark.usefixtures("task_queue")

STEPS = [("transcribe_audio", TRANSCRIPT), ("draft_scope", DRAFT)]


@pytest.fixture(autouse=True)
def processor(settings, monkeypatch):
    settings.PROCESSOR_CLASS = "dev.fake_processor.FakeProcessor"
    for step, result in STEPS:
        monkeypatch.setattr(FakeProcessor, step, Mock(return_value=result))
    return FakeProcessor


@pytest.fixture(autouse=True)
def recorded_job(task_queue, job):
    create_recording(job, duration_sec=60)
    start_attempt(job)


def start_attempt(job):
    with lock_account(job.user_id):
        start_processing(Job.objects.get(id=job.id))


def run_during_step(step_mock, action):
    def run_step(*args):
        action()
        return step_mock.return_value

    step_mock.side_effect = run_step


def get_job(client, job):
    return client.get(f"/jobs/{job.id}").json()


def test_job_reaches_review_with_the_drafted_items_in_order(client, job):
    run_worker()

    items = client.get(f"/jobs/{job.id}/items").json()
    assert get_job(client, job)["status"] == "review"
    assert [item["description"] for item in items] == [item.description for item in DRAFT.items]


def test_results_reach_the_change_feed(client):
    cursor = get_cursor(client)

    run_worker()

    changes = pull_changes(client, cursor)
    assert changes["jobs"][0]["status"] == "review"
    assert changes["transcripts"][0]["segments"] == TRANSCRIPT.model_dump()["segments"]
    assert len(changes["items"]) == len(DRAFT.items)


def test_processing_does_not_advance_updated_at(job):
    run_worker()

    assert Job.objects.get(id=job.id).updated_at == job.updated_at


def test_progress_is_the_transcribed_share_of_the_recording(processor, job):
    states = []

    def transcribe_half(audio_path, on_progress):
        on_progress(30)
        states.append(Job.objects.values_list("status", "progress_pct").get(id=job.id))
        return TRANSCRIPT

    processor.transcribe_audio.side_effect = transcribe_half

    run_worker()

    assert states == [("transcribing", 50)]


def test_status_is_drafting_while_the_drafter_runs(processor, job):
    statuses = []
    run_during_step(processor.draft_scope, lambda: statuses.append(Job.objects.get().status))

    run_worker()

    assert statuses == ["drafting"]


def test_template_chosen_during_transcription_is_the_checklist(processor, user):
    template = create_template(user)
    run_during_step(processor.transcribe_audio, lambda: Job.objects.update(template=template))

    run_worker()

    _, _, checklist = processor.draft_scope.call_args.args
    assert [task.model_dump() for task in checklist] == template.tasks


@pytest.mark.parametrize("step", ["transcribe_audio", "draft_scope"])
def test_email_corrected_during_processing_stays(processor, client, job, step):
    run_during_step(getattr(processor, step), lambda: Job.objects.update(customer_email="d@w.test"))

    run_worker()

    assert get_job(client, job)["customerEmail"] == "d@w.test"


def test_retry_returns_a_failed_job_to_queued(processor, client, job):
    processor.draft_scope.side_effect = InvalidDraftError
    run_worker()

    body = client.post(f"/jobs/{job.id}/process").json()

    assert (body["status"], body["failureReason"]) == ("queued", None)


def test_retry_reuses_the_stored_transcript(processor, client, job):
    processor.draft_scope.side_effect = [InvalidDraftError, DRAFT]
    run_worker()

    client.post(f"/jobs/{job.id}/process")
    run_worker()

    assert get_job(client, job)["status"] == "review"
    assert processor.transcribe_audio.call_count == 1


def test_crash_is_retried_without_user_action(processor, client, job):
    processor.transcribe_audio.side_effect = [MemoryError, TRANSCRIPT]

    run_worker()

    assert get_job(client, job)["status"] == "review"


def test_job_that_keeps_crashing_fails_with_a_reason(processor, client, job):
    processor.transcribe_audio.side_effect = MemoryError

    run_worker()

    body = get_job(client, job)
    assert (body["status"], body["failureReason"]) == ("failed", REPEATED_CRASH_REASON)
    assert processor.transcribe_audio.call_count == MAX_RUN_COUNT


def test_only_the_newest_attempt_saves_items(processor, job):
    def restart_once():
        if processor.draft_scope.call_count == 1:
            start_attempt(job)

    run_during_step(processor.draft_scope, restart_once)

    run_worker()

    assert processor.draft_scope.call_count == 2
    assert ScopeItem.objects.count() == len(DRAFT.items)


def test_rollback_drops_the_task(job):
    with transaction.atomic():
        start_attempt(job)
        transaction.set_rollback(True)

    assert ProcrastinateJob.objects.count() == 1


@pytest.mark.parametrize("step", ["transcribe_audio", "draft_scope"])
def test_job_deleted_during_processing_stays_deleted(processor, client, job, step):
    run_during_step(getattr(processor, step), lambda: client.delete(f"/jobs/{job.id}"))

    run_worker()

    assert getattr(processor, step).call_count == 1
    assert [model.objects.count() for model in (Job, Transcript, ScopeItem)] == [0, 0, 0]


def test_log_records_name_the_job(job, caplog, monkeypatch):
    monkeypatch.setattr(caplog.handler, "formatter", JsonFormatter())

    with caplog.at_level(logging.INFO, logger="processing"):
        run_worker()

    assert f'"message": "Drafted 4 items", "job_id": "{job.id}"' in caplog.text
