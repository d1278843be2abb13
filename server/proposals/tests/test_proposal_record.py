from uuid import uuid4

from proposals.tests.helpers import request_preview, request_send

EARLIER = "2020-01-01T09:00:00.000Z"
LATER = "2020-01-01T09:05:00.000Z"


def put_proposal(client, job, proposal_id, **values):
    body = {"jobId": str(job.id), "updatedAt": LATER, **values}
    return client.put(f"/proposals/{proposal_id}", body)


def test_put_creates_a_draft_that_get_returns(client, job):
    proposal_id = uuid4()

    response = put_proposal(client, job, proposal_id, message="Hello")

    assert response.status_code == 201
    assert client.get(f"/proposals/{proposal_id}").json()["message"] == "Hello"


def test_an_older_put_loses(client, job):
    proposal_id = uuid4()
    put_proposal(client, job, proposal_id, message="Newer")

    response = put_proposal(client, job, proposal_id, message="Older", updatedAt=EARLIER)

    assert response.json()["message"] == "Newer"


def test_an_edit_made_before_the_preview_still_applies(client, job):
    proposal_id = request_preview(client, job).json()["proposal"]["id"]

    assert put_proposal(client, job, proposal_id, message="Hello").json()["message"] == "Hello"


def test_put_cannot_set_the_delivery_status(client, job):
    response = put_proposal(client, job, uuid4(), deliveryStatus="sent", revision=4)

    assert (response.json()["deliveryStatus"], response.json()["revision"]) == (None, None)


def test_put_leaves_a_sent_proposal_unchanged(client, job):
    proposal_id = request_send(client, job, message="As sent").json()["id"]

    assert put_proposal(client, job, proposal_id, message="Edited").json()["message"] == "As sent"


def test_put_refuses_a_malformed_recipient(client, job):
    assert put_proposal(client, job, uuid4(), recipientEmail="dana@").status_code == 400


def test_put_refuses_another_accounts_job(other_client, job):
    assert put_proposal(other_client, job, uuid4()).status_code == 404


def test_another_account_cannot_get_a_proposal(client, other_client, job):
    proposal_id = request_send(client, job).json()["id"]

    assert other_client.get(f"/proposals/{proposal_id}").status_code == 404


def test_another_account_cannot_get_a_proposals_files(client, other_client, job):
    proposal_id = request_send(client, job).json()["id"]

    assert other_client.get(f"/proposals/{proposal_id}/files").status_code == 404


def test_a_draft_with_no_preview_has_no_files(client, job):
    proposal_id = put_proposal(client, job, uuid4()).json()["id"]

    assert client.get(f"/proposals/{proposal_id}/files").status_code == 404
