import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection

from jobs.models import JobStatus
from proposals.models import Proposal
from proposals.tests.helpers import request_send, update_record
from test_support.factories import create_client

WAIT_TIMEOUT_SEC = 30


def test_a_550_fails_the_delivery_and_leaves_the_job_approved(client, job, smtp_server):
    smtp_server.recipient_replies["dana@example.com"] = "550 No such user"

    reply = request_send(client, job).json()

    job.refresh_from_db()
    assert (reply["deliveryStatus"], job.status, job.sent_at) == ("failed", "approved", None)
    assert "refused this address" in reply["failureReason"]


@pytest.mark.parametrize(
    ("data_reply", "expected_reason"),
    [("554 Rejected", "refused the email"), ("451 Try later", "Try again in a few minutes")],
)
def test_a_refused_message_fails_with_its_reason(
    client, job, smtp_server, data_reply, expected_reason
):
    smtp_server.data_reply = data_reply

    reply = request_send(client, job).json()

    assert reply["deliveryStatus"] == "failed"
    assert expected_reason in reply["failureReason"]


def test_a_retry_to_a_corrected_address_is_still_revision_one(client, job, smtp_server):
    smtp_server.recipient_replies["dana@example.com"] = "550 No such user"
    proposal_id = request_send(client, job).json()["id"]

    reply = request_send(client, job, proposal_id, recipientEmail="dana.w@example.com").json()

    assert (reply["deliveryStatus"], reply["revision"], reply["failureReason"]) == ("sent", 1, None)


def test_a_server_that_is_down_fails_the_delivery(client, job, smtp_server, settings):
    # A port that is bound without listening refuses connections, and no other process can take it.
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        settings.EMAIL_PORT = bound_socket.getsockname()[1]

        assert request_send(client, job).json()["deliveryStatus"] == "failed"


def test_a_server_that_hangs_before_its_greeting_fails_the_delivery(
    client, job, smtp_server, settings
):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        settings.EMAIL_PORT = listener.getsockname()[1]
        settings.EMAIL_TIMEOUT = 0.1

        assert request_send(client, job).json()["deliveryStatus"] == "failed"


def test_a_server_that_hangs_after_the_message_leaves_it_pending(
    client, job, smtp_server, settings
):
    smtp_server.may_confirm.clear()
    settings.EMAIL_TIMEOUT = 3

    reply = request_send(client, job).json()

    job.refresh_from_db()
    assert (reply["deliveryStatus"], job.status) == ("pending", "approved")


@pytest.fixture
def unconfirmed_proposal(client, job, smtp_server):
    """A proposal that the SMTP server received, and never confirmed."""
    smtp_server.should_disconnect_after_data = True
    proposal = request_send(client, job).json()
    smtp_server.should_disconnect_after_data = False
    return proposal


def test_repeating_a_pending_request_sends_nothing(client, job, unconfirmed_proposal, smtp_server):
    reply = request_send(client, job, unconfirmed_proposal["id"]).json()

    assert (reply["deliveryStatus"], len(smtp_server.messages)) == ("pending", 1)


def test_a_resend_repeats_the_message_id(client, job, unconfirmed_proposal, smtp_server):
    reply = request_send(client, job, unconfirmed_proposal["id"], isResend=True).json()

    first, second = smtp_server.messages
    assert (reply["deliveryStatus"], second["Message-ID"]) == ("sent", first["Message-ID"])


def test_a_refused_resend_stays_pending(client, job, unconfirmed_proposal, smtp_server):
    smtp_server.data_reply = "451 Try later"

    reply = request_send(client, job, unconfirmed_proposal["id"], isResend=True).json()

    assert reply["deliveryStatus"] == "pending"


def test_a_pending_proposal_keeps_its_revision_number(client, job, unconfirmed_proposal):
    assert request_send(client, job).json()["revision"] == 2


def test_an_attempt_whose_process_died_can_be_resent(client, job, smtp_server):
    proposal = Proposal.objects.get(id=request_send(client, job).json()["id"])
    attempted_at = proposal.attempted_at - timedelta(minutes=10)
    update_record(proposal, delivery_status="pending", attempted_at=attempted_at, sent_at=None)

    assert request_send(client, job, proposal.id, isResend=True).json()["deliveryStatus"] == "sent"


@contextmanager
def hold_delivery(job, smtp_server):
    """Yields the id of a proposal whose request waits for the SMTP server's confirmation."""
    proposal_id = uuid4()

    def send():
        try:
            return request_send(create_client(job.user), job, proposal_id)
        finally:
            connection.close()

    smtp_server.may_confirm.clear()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(send)
        try:
            assert smtp_server.has_message.wait(WAIT_TIMEOUT_SEC)
            yield proposal_id
        finally:
            smtp_server.may_confirm.set()
        assert future.result().json()["deliveryStatus"] == "sent"


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("is_resend", [False, True])
def test_a_request_during_delivery_sends_no_second_email(client, job, smtp_server, is_resend):
    with hold_delivery(job, smtp_server) as proposal_id:
        reply = request_send(client, job, proposal_id, isResend=is_resend).json()

    assert (reply["deliveryStatus"], len(smtp_server.messages)) == ("pending", 1)


@pytest.mark.django_db(transaction=True)
def test_a_job_that_returns_to_review_during_delivery_stays_in_review(job, smtp_server):
    with hold_delivery(job, smtp_server):
        update_record(job, status=JobStatus.REVIEW, approved_at=None)

    job.refresh_from_db()
    assert job.status == JobStatus.REVIEW
