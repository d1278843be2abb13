"""Stops a real worker with the signals of a terminal or a process supervisor."""

import os
import signal

import psutil
import pytest
from procrastinate.contrib.django.models import ProcrastinateWorker

from processing.pipeline import DRAFTER_UNAVAILABLE_REASON
from test_support.live_server import LiveJob, has_exited
from test_support.model_server import NO_REPLY
from test_support.recordings import KITCHEN_SHORT_PATH
from test_support.waiting import wait_until

EXIT_TIMEOUT_SEC = 120


def signal_until_exit(process):
    def send_signals_and_poll():
        os.killpg(process.pid, signal.SIGINT)
        os.killpg(process.pid, signal.SIGTERM)
        return process.poll() is not None

    wait_until(send_signals_and_poll)


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGTERM])
def test_one_signal_stops_an_idle_worker(servers, signal_number):
    worker = servers.start_worker(FAKE_PROCESSOR="1")
    wait_until(ProcrastinateWorker.objects.exists)

    worker.send_signal(signal_number)

    assert worker.wait(EXIT_TIMEOUT_SEC) == 0


@pytest.fixture
def live_job(servers):
    servers.start_api()
    return LiveJob(servers)


@pytest.fixture
def start_busy_worker(servers, model_server, live_job):
    """The worker that it returns waits for a drafter, until `live_job` fails with a timeout."""

    def start_worker():
        model_server.replies = [NO_REPLY]
        worker = servers.start_worker(
            SPEECH_PROCESS_COUNT="1", DRAFTER_URL=model_server.url, DRAFTER_TIMEOUT_SEC="2"
        )
        live_job.upload_recording(KITCHEN_SHORT_PATH)
        wait_until(lambda: model_server.requests)
        return worker

    return start_worker


def test_repeated_signals_let_a_running_job_end(start_busy_worker, live_job):
    signal_until_exit(start_busy_worker())

    assert live_job.get_json()["failureReason"] == DRAFTER_UNAVAILABLE_REASON


def test_repeated_signals_leak_no_semaphore(start_busy_worker, capfd):
    worker = start_busy_worker()
    children = psutil.Process(worker.pid).children()

    signal_until_exit(worker)

    # The resource tracker is the child that reports a leak, as it exits.
    wait_until(lambda: all(has_exited(child) for child in children))
    assert "leaked semaphore" not in capfd.readouterr().err
