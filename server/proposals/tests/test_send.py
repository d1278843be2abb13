from datetime import timedelta
from uuid import uuid4

import pytest

from jobs.models import JobStatus
from proposals.tests.helpers import (
    create_logo,
    download_pdf,
    extract_images,
    extract_text,
    get_attached_pdf,
    request_preview,
    request_send,
    update_record,
    upload_logo,
)
from test_support.factories import create_item, create_quote


def test_marks_the_job_sent_with_its_time(client, job, smtp_server):
    proposal = request_send(client, job).json()

    stored_job = client.get(f"/jobs/{job.id}").json()
    assert (proposal["deliveryStatus"], stored_job["status"]) == ("sent", "sent")
    assert stored_job["sentAt"] == proposal["sentAt"] is not None


def test_the_received_pdf_shows_the_logo_and_business_name(client, job, smtp_server):
    upload_logo(client, create_logo())

    request_send(client, job)

    pdf = get_attached_pdf(smtp_server.messages[0])
    assert [image.size for image in extract_images(pdf)] == [(300, 100)]
    assert "Ridgeline Builders" in extract_text(pdf)


def test_delivers_exactly_the_previewed_pdf(client, job, smtp_server):
    files = request_preview(client, job).json()
    previewed_pdf = download_pdf(client, files)

    request_send(client, job, files["proposal"]["id"])

    assert get_attached_pdf(smtp_server.messages[0]) == previewed_pdf


def test_the_delivery_reaches_the_change_feed(client, job, smtp_server):
    proposal_id = request_preview(client, job).json()["proposal"]["id"]
    cursor = client.get("/changes").json()["cursor"]

    request_send(client, job, proposal_id)

    changes = client.get(f"/changes?cursor={cursor}").json()
    assert [each["deliveryStatus"] for each in changes["proposals"]] == ["sent"]
    assert [each["status"] for each in changes["jobs"]] == ["sent"]


@pytest.mark.parametrize("is_resend", [False, True])
def test_a_repeated_request_sends_one_email(client, job, smtp_server, is_resend):
    proposal_id = uuid4()
    first_reply = request_send(client, job, proposal_id).json()

    second_reply = request_send(client, job, proposal_id, isResend=is_resend).json()

    assert (second_reply, len(smtp_server.messages)) == (first_reply, 1)


def test_a_sent_proposal_refuses_another_recipient(client, job, smtp_server):
    proposal_id = request_send(client, job).json()["id"]

    response = request_send(client, job, proposal_id, recipientEmail="robin@example.com")

    assert (response.status_code, len(smtp_server.messages)) == (409, 1)


@pytest.fixture
def revisions(client, job, smtp_server):
    """Two sent proposals, with a new price and a new logo between them."""
    upload_logo(client, create_logo("navy"))
    quote = create_quote(job)
    first = request_send(client, job).json()
    quote.delete()
    create_quote(job, {job.items.get().id: 300})
    upload_logo(client, create_logo("maroon"))
    return first, request_send(client, job).json()


def test_revision_one_stays_byte_identical_to_what_was_sent(client, revisions, smtp_server):
    files = client.get(f"/proposals/{revisions[0]['id']}/files").json()

    assert download_pdf(client, files) == get_attached_pdf(smtp_server.messages[0])


def test_revision_two_is_numbered(revisions, smtp_server):
    assert [proposal["revision"] for proposal in revisions] == [1, 2]
    assert "Revision 2" in extract_text(get_attached_pdf(smtp_server.messages[1]))


def test_previewing_a_sent_proposal_returns_what_was_sent(client, job, revisions):
    files = request_preview(client, job, revisions[0]["id"]).json()

    assert files["proposal"]["pdfSha256"] == revisions[0]["pdfSha256"]


CHANGES_AFTER_PREVIEW = {
    "scope": lambda client, job: create_item(job),
    "quote": lambda client, job: create_quote(job),
    "customer": lambda client, job: update_record(job, customer_name="Robin Ashby"),
    "profile": lambda client, job: update_record(job.user.profile, proposal_terms="Net 30"),
    "logo": lambda client, job: upload_logo(client, create_logo()),
}


@pytest.mark.parametrize("change", CHANGES_AFTER_PREVIEW)
def test_refuses_a_preview_that_is_out_of_date(client, job, smtp_server, change):
    proposal_id = request_preview(client, job).json()["proposal"]["id"]
    CHANGES_AFTER_PREVIEW[change](client, job)

    response = request_send(client, job, proposal_id)

    assert (response.json()["code"], smtp_server.messages) == ("scope_changed", [])


def test_refuses_a_pdf_that_another_phone_rendered_since(client, job, smtp_server):
    seen = request_preview(client, job).json()["proposal"]
    update_record(job, customer_name="Robin Ashby")
    request_preview(client, job, seen["id"])

    response = request_send(client, job, seen["id"], pdfSha256=seen["pdfSha256"])

    assert (response.json()["code"], smtp_server.messages) == ("scope_changed", [])


def test_refuses_a_superseded_preview(client, job, smtp_server):
    proposal_id = request_preview(client, job).json()["proposal"]["id"]
    request_preview(client, job)

    assert request_send(client, job, proposal_id).status_code == 410


def test_sends_a_preview_from_an_earlier_date(client, job, user, smtp_server):
    type(user).objects.update(time_zone="Pacific/Pago_Pago")
    proposal_id = request_preview(client, job).json()["proposal"]["id"]
    type(user).objects.update(time_zone="Pacific/Kiritimati")

    assert request_send(client, job, proposal_id).json()["deliveryStatus"] == "sent"


@pytest.mark.parametrize(
    "recipient", ["", "dana", "dana@example", "a@example.com, b@example.com", "a@example.com\nb"]
)
def test_refuses_a_malformed_recipient(client, job, recipient):
    response = request_send(client, job, recipientEmail=recipient)

    assert "recipientEmail" in response.json()["fields"]


@pytest.mark.parametrize(
    ("values", "expected_status"),
    [
        ({"status": JobStatus.REVIEW}, 409),
        ({"customer_name": " "}, 400),
        ({"is_over_limit": True}, 402),
    ],
)
def test_refuses_a_job_that_is_not_ready(client, job, smtp_server, values, expected_status):
    update_record(job, **values)

    assert (request_send(client, job).status_code, smtp_server.messages) == (expected_status, [])


def test_refuses_a_quote_that_is_out_of_date(client, job):
    create_quote(job)
    create_item(job)

    assert request_send(client, job).json()["code"] == "scope_changed"


def test_another_account_cannot_send_the_job(other_client, job):
    assert request_send(other_client, job).status_code == 404


def test_is_throttled(client, job, settings, smtp_server):
    settings.THROTTLE_LIMITS = {**settings.THROTTLE_LIMITS, "send_account": (1, timedelta(hours=1))}
    request_send(client, job)

    assert (request_send(client, job).status_code, len(smtp_server.messages)) == (429, 1)
