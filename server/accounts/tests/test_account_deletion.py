import pytest
from django.db import connection

from dev.fake_processor import FakeProcessor
from dev.fake_stripe.state import state
from jobs import storage
from processing.services import start_processing
from sync.services import lock_account
from test_support.api import pull_pages
from test_support.factories import PASSWORD, create_recording
from test_support.openapi import fill_account
from test_support.stripe import buy_plan, get_customer_id
from test_support.worker import run_worker

pytestmark = pytest.mark.django_db(transaction=True)


def delete_account(client, password=PASSWORD):
    return client.delete("/account", {"password": password})


def queue_processing(job):
    create_recording(job)
    with lock_account(job.user_id):
        start_processing(job)


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


def list_tables_holding(text):
    def is_held_by(table_name):
        cursor.execute(f"SELECT 1 FROM {table_name} row WHERE row::text LIKE %s", [f"%{text}%"])
        return cursor.fetchone() is not None

    with connection.cursor() as cursor:
        return [name for name in connection.introspection.table_names() if is_held_by(name)]


def test_no_row_of_the_account_remains(client, user):
    ids = fill_account(user, "confidential")
    client.post("/auth/password-reset", {"email": user.email})
    client.delete(f"/rates/{ids['rates']}")

    assert delete_account(client).status_code == 204

    traces = [user.id, user.email, "confidential", *ids.values()]
    assert [name for text in traces for name in list_tables_holding(text)] == []


def test_no_file_of_the_account_remains(client, user, media_root):
    fill_account(user, "confidential")
    assert storage.get_account_directory(user.id).exists()

    delete_account(client)

    assert list_files(media_root) == []


@pytest.mark.parametrize("step_name", ["transcribe_audio", "draft_scope"])
def test_nothing_remains_after_deletion_during_processing(
    client, user, job, settings, monkeypatch, media_root, step_name
):
    run_step = getattr(FakeProcessor, step_name)

    def delete_during_step(*arguments):
        assert delete_account(client).status_code == 204
        return run_step(*arguments)

    settings.PROCESSOR_CLASS = "dev.fake_processor.FakeProcessor"
    monkeypatch.setattr(FakeProcessor, step_name, delete_during_step)
    queue_processing(job)

    run_worker()

    assert list_tables_holding(user.id) + list_files(media_root) == []


def test_queued_task_is_deleted(client, user, job):
    queue_processing(job)

    delete_account(client)

    assert list_tables_holding(user.id) == []


def test_tokens_stop_working(client):
    delete_account(client)

    assert client.get("/account").status_code == 401


def test_other_account_is_untouched(client, other_client, other_user):
    fill_account(other_user, "unrelated")
    expected_pages = pull_pages(other_client)

    delete_account(client)

    assert pull_pages(other_client) == expected_pages


def test_wrong_password_deletes_nothing(client):
    response = delete_account(client, "not-the-password")

    assert response.json()["code"] == "invalid_credentials"
    assert client.get("/account").status_code == 200


def test_subscription_is_cancelled(client, user, stripe):
    buy_plan(client)
    customer_id = get_customer_id(user)

    delete_account(client)

    assert customer_id not in state.subscriptions


def test_account_stays_when_the_subscription_cannot_be_cancelled(client, stripe, settings):
    buy_plan(client)
    settings.STRIPE_SECRET_KEY = ""

    assert delete_account(client).status_code == 503
    assert client.get("/account").status_code == 200
