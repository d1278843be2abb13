from uuid import uuid4

import pytest
from django.utils import timezone

from jobs.models import ScopeItem
from sync.services import create_records, lock_account
from test_support.api import create_edit_body, create_item_body
from test_support.factories import create_item, create_job, create_rate


@pytest.fixture
def sent_item(user):
    now = timezone.now()
    return create_item(create_job(user, status="sent", approved_at=now, sent_at=now))


def add_item(client, job, **values):
    return client.put(f"/items/{uuid4()}", create_item_body(job, **values))


def edit_item(client, item, **values):
    return client.put(f"/items/{item.id}", create_edit_body(item, **values))


def get_job(client, item):
    return client.get(f"/jobs/{item.job_id}").json()


def test_text_is_stored_exactly_as_sent(client, job):
    description = " Nguyễn & Peña, ¾″ oak <b>#1</b>\n"

    item = add_item(client, job, description=description).json()

    assert client.get(f"/items/{item['id']}").json()["description"] == description


def test_list_is_in_sort_order(client, job):
    add_item(client, job, description="Second", sortOrder=5)
    add_item(client, job, description="First", sortOrder=2)

    items = client.get(f"/jobs/{job.id}/items").json()

    assert [item["description"] for item in items] == ["First", "Second"]


def test_edit_does_not_change_the_sort_order(client, job):
    assert edit_item(client, create_item(job, sort_order=3), sortOrder=9).json()["sortOrder"] == 3


@pytest.mark.parametrize(
    "values", [{"quantity": 1_000_000}, {"quantity": 0.125}, {"description": "x" * 2000}]
)
def test_value_at_its_limit_is_stored(client, job, values):
    assert values.items() <= add_item(client, job, **values).json().items()


@pytest.mark.parametrize(
    "values",
    [
        {"quantity": 1_000_000.001},
        {"quantity": 0.0001},
        {"quantity": -1},
        {"description": "x" * 2001},
        {"description": "a\x00b"},
        {"flag": "urgent"},
    ],
)
def test_value_past_its_limit_is_refused_beside_its_field(client, job, values):
    assert list(add_item(client, job, **values).json()["fields"]) == list(values)


def test_item_1001_is_refused(client, job):
    with lock_account(job.user_id):
        create_records([ScopeItem(user_id=job.user_id, job=job) for _ in range(1000)])

    assert add_item(client, job).json()["message"] == "A job can have up to 1,000 items."


def test_reference_to_a_deleted_rate_becomes_null(client, user, job):
    rate = create_rate(user)
    client.delete(f"/rates/{rate.id}")

    assert add_item(client, job, rateId=rate.id).json()["rateId"] is None


def test_item_cannot_move_to_another_job(client, user, job):
    assert edit_item(client, create_item(job), jobId=create_job(user).id).status_code == 400


def test_deleted_item_cannot_be_edited(client, job):
    item = create_item(job)
    client.delete(f"/items/{item.id}")

    assert edit_item(client, item).status_code == 410


@pytest.mark.parametrize("values", [{"quantity": 401}, {"isExcluded": True}, {"flag": "unclear"}])
def test_scope_edit_returns_a_sent_job_to_review(client, sent_item, values):
    edit_item(client, sent_item, **values)

    job = get_job(client, sent_item)
    assert (job["status"], job["approvedAt"], bool(job["sentAt"])) == ("review", None, True)


def test_new_item_returns_a_sent_job_to_review(client, sent_item):
    add_item(client, sent_item.job)

    assert get_job(client, sent_item)["status"] == "review"


def test_deleting_an_item_returns_a_sent_job_to_review(client, sent_item):
    client.delete(f"/items/{sent_item.id}")

    assert get_job(client, sent_item)["status"] == "review"


def test_linking_a_rate_keeps_the_job_sent(client, user, sent_item):
    edit_item(client, sent_item, rateId=create_rate(user).id, quantity=400)

    assert get_job(client, sent_item)["status"] == "sent"
