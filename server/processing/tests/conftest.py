from urllib.parse import quote

import pytest
from django.db import connection

from test_support.live_server import LiveServer
from test_support.model_server import run_model_server


def delete_tasks():
    with connection.cursor() as cursor:
        cursor.execute("TRUNCATE procrastinate_jobs, procrastinate_workers CASCADE")


@pytest.fixture
def task_queue(transactional_db):
    """An empty queue. Django's flush does not empty procrastinate's unmanaged tables."""
    delete_tasks()
    yield
    delete_tasks()


@pytest.fixture
def model_server():
    with run_model_server() as server:
        yield server


@pytest.fixture
def servers(task_queue, media_root):
    values = {name: quote(str(value), safe="") for name, value in connection.settings_dict.items()}
    database_url = "postgres://{USER}:{PASSWORD}@{HOST}:{PORT}/{NAME}".format(**values)
    server = LiveServer(database_url, media_root)
    yield server
    server.close()
