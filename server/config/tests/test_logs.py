import json
import logging
from io import StringIO

import pytest
from django.db import IntegrityError, connection

from config.logs import JsonFormatter
from test_support.factories import create_recording

SPOKEN_TEXT = "The alarm code is 4321"


@pytest.fixture
def log_stream():
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


@pytest.fixture
def failed_response(client, job, log_stream):
    def fail_job_query(execute, sql, *arguments):
        if "jobs_job" in sql:
            raise IntegrityError(f"Failing row contains ({SPOKEN_TEXT})")
        return execute(sql, *arguments)

    client.raise_request_exception = False
    with connection.execute_wrapper(fail_job_query):
        return client.get(f"/jobs/{job.id}")


def test_request_is_logged_with_its_id_and_the_job_id(client, job, log_stream):
    response = client.get(f"/jobs/{job.id}/items")

    entry = json.loads(log_stream.getvalue())
    assert entry["message"].startswith("GET /jobs/<uuid:id>/items 200")
    assert (entry["request_id"], entry["job_id"]) == (response["X-Request-Id"], str(job.id))


def test_log_holds_no_token_or_search_text(client, job, log_stream):
    create_recording(job)
    audio_url = client.post(f"/jobs/{job.id}/audio-url").json()["url"]

    for url in (audio_url, f"{audio_url}x", "/logos/asbestos", "/search?query=asbestos"):
        client.get(url).getvalue()

    assert len(log_stream.getvalue().splitlines()) == 5
    assert audio_url[-20:] not in log_stream.getvalue()
    assert "asbestos" not in log_stream.getvalue()


def test_crash_is_logged_with_its_type_and_without_its_values(failed_response, log_stream):
    entry = json.loads(log_stream.getvalue().splitlines()[0])

    assert entry["exception"].startswith("django.db.utils.IntegrityError")
    assert entry["request_id"] == failed_response["X-Request-Id"]
    assert SPOKEN_TEXT not in log_stream.getvalue()


def test_crash_answers_in_the_error_shape(failed_response):
    assert (failed_response.status_code, failed_response.json()["code"]) == (500, "server_error")
