from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from job_templates.models import Template
from jobs import storage
from jobs.models import Recording, ScopeItem, TranscriptSegment
from jobs.scope_hash import compute_scope_hash
from pricing.models import Quote
from test_support.api import get_next_timestamp, get_timestamp, pull_changes
from test_support.factories import (
    create_item,
    create_job,
    create_quote,
    create_recording,
    create_template,
    create_transcript,
)


def put_job(client, job_id=None, **values):
    return client.put(f"/jobs/{job_id or uuid4()}", {"updatedAt": get_timestamp(), **values})


def test_put_creates_a_job_with_no_customer(client):
    response = put_job(client)

    assert response.status_code == 201
    assert (response.json()["customerName"], response.json()["status"]) == ("", "draft_recording")


def test_put_keeps_omitted_fields(client, job):
    response = put_job(client, job.id, siteAddress="9 Elm St", updatedAt=get_next_timestamp(job))

    assert (response.status_code, response.json()["siteAddress"]) == (200, "9 Elm St")
    assert response.json()["customerName"] == job.customer_name


def test_put_cannot_set_server_fields(client):
    body = put_job(client, status="sent", progressPct=50, approvedAt=get_timestamp()).json()

    assert (body["status"], body["progressPct"], body["approvedAt"]) == ("draft_recording", 0, None)


def test_put_requires_updated_at(client):
    assert list(client.put(f"/jobs/{uuid4()}", {}).json()["fields"]) == ["updatedAt"]


def test_times_are_returned_in_utc_with_milliseconds(client):
    body = put_job(client, createdAt="2025-03-01T09:00:00.123456-05:00").json()

    assert body["createdAt"] == "2025-03-01T14:00:00.123Z"


def test_future_created_at_is_clamped(client):
    assert put_job(client, createdAt=get_timestamp(days=365)).json()["createdAt"] <= get_timestamp()


def test_job_can_use_a_starter_template(client):
    template_id = str(Template.objects.get(name="Kitchen").id)

    assert put_job(client, templateId=template_id).json()["templateId"] == template_id


def test_reference_to_a_deleted_template_becomes_null(client, user):
    template = create_template(user)
    client.delete(f"/templates/{template.id}")

    assert put_job(client, templateId=template.id).json()["templateId"] is None


def test_editing_the_customer_keeps_the_job_approved(client, user):
    job = create_job(user, status="approved")

    response = put_job(client, job.id, customerName="Lee", updatedAt=get_next_timestamp(job))

    assert response.json()["status"] == "approved"


def test_get_includes_the_scope_hash(client, job):
    item = create_item(job)

    assert client.get(f"/jobs/{job.id}").json()["scopeHash"] == compute_scope_hash([item])


def test_list_is_paged_newest_first(client, user):
    for index in range(51):
        create_job(user, customer_name=str(index), created_at=timezone.now() - timedelta(index))

    pages = [client.get("/jobs", {"page": page}).json()["results"] for page in (1, 2)]

    assert (pages[0][0]["customerName"], pages[1][0]["customerName"]) == ("0", "50")


def test_deleted_job_leaves_the_list_and_its_audio_cannot_be_fetched(client, job):
    create_recording(job)
    audio_url = client.post(f"/jobs/{job.id}/audio-url").json()["url"]

    client.delete(f"/jobs/{job.id}")

    assert client.get("/jobs").json()["results"] == []
    assert client.get(f"/jobs/{job.id}/audio").status_code == 404
    assert client.get(audio_url).status_code == 404


def test_delete_removes_the_children_and_files(client, job, django_capture_on_commit_callbacks):
    for create_child in (create_item, create_quote, create_recording, create_transcript):
        create_child(job)

    with django_capture_on_commit_callbacks(execute=True):
        client.delete(f"/jobs/{job.id}")

    assert not any(
        model.objects.exists() for model in (ScopeItem, Quote, Recording, TranscriptSegment)
    )
    assert not storage.get_job_directory(job).exists()


def test_repeated_delete_leaves_one_tombstone(client, job):
    create_item(job)

    statuses = [client.delete(f"/jobs/{job.id}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert pull_changes(client)["tombstones"] == [
        {"recordType": "job", "id": str(job.id), "jobId": None}
    ]


@pytest.mark.parametrize("action", ["process", "manual-scope", "approve", "audio-url"])
def test_action_on_a_deleted_job_answers_410(client, job, action):
    client.delete(f"/jobs/{job.id}")

    assert client.post(f"/jobs/{job.id}/{action}", {"scopeHash": "0" * 64}).status_code == 410
