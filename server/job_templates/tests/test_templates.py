from uuid import uuid4

import pytest

from job_templates.models import Template
from test_support.api import get_cursor, get_timestamp, pull_changes
from test_support.factories import create_job, create_template

TASK = {"area": "Roof", "trade": "Roofing", "description": "Replace flashing"}


@pytest.fixture
def starter(db):
    return Template.objects.get(name="Kitchen")


def put_template(client, template_id=None, **values):
    body = {"name": "Roof", "tasks": [TASK], "updatedAt": get_timestamp(), **values}
    return client.put(f"/templates/{template_id or uuid4()}", body)


def test_list_holds_five_starters_then_the_accounts_own(client, user, other_user):
    create_template(user)
    create_template(other_user)

    templates = client.get("/templates").json()

    assert [template["isStarter"] for template in templates] == [True] * 5 + [False]


def test_put_stores_the_tasks(client):
    template = put_template(client).json()

    assert client.get(f"/templates/{template['id']}").json()["tasks"] == [TASK]


def test_starter_can_be_read(client, starter):
    assert client.get(f"/templates/{starter.id}").json()["name"] == "Kitchen"


def test_starter_cannot_be_edited(client, starter):
    assert put_template(client, starter.id).status_code == 400


def test_starter_cannot_be_deleted(client, starter):
    assert client.delete(f"/templates/{starter.id}").status_code == 400


def test_template_over_1000_tasks_is_refused(client):
    assert put_template(client, tasks=[TASK] * 1001).status_code == 400


def test_deleting_a_template_keeps_its_jobs(client, user):
    job = create_job(user, template=create_template(user))
    cursor = get_cursor(client)

    client.delete(f"/templates/{job.template_id}")

    (changed_job,) = pull_changes(client, cursor)["jobs"]
    assert (changed_job["id"], changed_job["templateId"]) == (str(job.id), None)
