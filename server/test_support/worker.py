"""Runs procrastinate's worker inside the test process. Needs a transactional database."""

from uuid import uuid4

from django.db import connection
from procrastinate.contrib.django import app


def upload_recording(client, job, audio_path):
    with audio_path.open("rb") as file:
        body = {"recordingId": str(uuid4()), "file": file}
        response = client.post(f"/jobs/{job.id}/recording", body, format="multipart")
    assert response.status_code == 200


def run_worker():
    """Runs every queued task and its retries, without the delays between them."""
    while clear_task_delays():
        with app.replace_connector(app.connector.get_worker_connector()):
            app.run_worker(wait=False, listen_notify=False, install_signal_handlers=False)


def clear_task_delays():
    """Returns the count of queued tasks, apart from the periodic ones."""
    with connection.cursor() as cursor:
        cursor.execute(
            "UPDATE procrastinate_jobs SET scheduled_at = NULL"
            " WHERE status = 'todo' AND NOT args ? 'timestamp'"
        )
        return cursor.rowcount
