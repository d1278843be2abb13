"""Sends a proposal at most once, unless the contractor asks for a resend."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.conf import settings

from accounts.models import User
from billing.services.usage import require_within_limit
from config.errors import ApiError, InvalidInputError
from config.timestamps import get_current_time
from jobs.models import Job, JobStatus
from proposals.delivery import DeliveryOutcome, deliver_email
from proposals.emails import (
    ProposalEmail,
    compose_contractor_copy,
    compose_customer_email,
    create_message_id,
)
from proposals.models import DeliveryStatus, Proposal
from proposals.pdf.accent_color import get_accent_color
from proposals.services.content import ProposalContent, get_next_revision, load_content
from proposals.services.drafts import get_or_build_proposal, preview_proposal
from proposals.services.files import get_file_name, read_pdf
from sync.services import get_record_for_write, lock_account, save_record

# An attempt with no outcome after this many SMTP timeouts has lost its process.
MAX_ATTEMPT_TIMEOUT_COUNT = 6


@dataclass(frozen=True)
class SendRequest:
    proposal_id: UUID
    recipient_email: str
    message: str
    should_copy_self: bool
    is_resend: bool
    pdf_sha256: str | None = None


@dataclass(frozen=True)
class SendResult:
    proposal: Proposal
    has_copy_failed: bool = False


def send_proposal(user: User, job_id: UUID, request: SendRequest) -> SendResult:
    job = get_record_for_write(Job, user.id, job_id)
    if get_or_build_proposal(job, request.proposal_id).pdf_key is None:
        check_job_can_be_sent(job)
        preview_proposal(user, job_id, request.proposal_id)

    # The pending status commits before SMTP is contacted, so a repeated request finds it.
    with lock_account(user.id):
        job = get_record_for_write(Job, user.id, job_id)
        proposal = get_record_for_write(Proposal, user.id, request.proposal_id)
        was_issued = proposal.is_issued
        if was_issued and not should_resend(proposal, request):
            return SendResult(proposal)
        check_job_can_be_sent(job)
        content = load_previewed_content(job, proposal, request.pdf_sha256)
        email = start_attempt(user, proposal, content, request)

    outcome = deliver_email(compose_customer_email(email))
    if was_issued and outcome.status == DeliveryStatus.FAILED:
        # The earlier attempt may still have arrived.
        outcome = DeliveryOutcome(DeliveryStatus.PENDING, outcome.failure_reason)
    proposal = finish_attempt(user, proposal.id, outcome, job.approved_at)

    if outcome.status == DeliveryStatus.SENT and request.should_copy_self:
        copy_outcome = deliver_email(compose_contractor_copy(email))
        return SendResult(proposal, has_copy_failed=copy_outcome.status != DeliveryStatus.SENT)
    return SendResult(proposal)


def check_job_can_be_sent(job: Job) -> None:
    require_within_limit(job)
    if not job.customer_name.strip():
        raise InvalidInputError("customer_name", "Add the customer’s name first.")


def should_resend(proposal: Proposal, request: SendRequest) -> bool:
    """Returns False when `request` only repeats the one that issued `proposal`."""
    if request.recipient_email != proposal.recipient_email:
        message = f"Revision {proposal.revision} already went to {proposal.recipient_email}."
        raise ApiError(409, "invalid_status", message)
    return (
        request.is_resend
        and proposal.delivery_status == DeliveryStatus.PENDING
        and not is_attempt_running(proposal)
    )


def is_attempt_running(proposal: Proposal) -> bool:
    max_duration = timedelta(seconds=(settings.EMAIL_TIMEOUT or 0) * MAX_ATTEMPT_TIMEOUT_COUNT)
    return (
        proposal.failure_reason is None
        and proposal.attempted_at is not None
        and get_current_time() < proposal.attempted_at + max_duration
    )


def load_previewed_content(job: Job, proposal: Proposal, pdf_sha256: str | None) -> ProposalContent:
    """Returns the content of the stored PDF, or refuses if that is no longer what `job` prints."""
    revision = proposal.revision if proposal.is_issued else get_next_revision(job)
    if revision and proposal.issue_date and pdf_sha256 in (None, proposal.pdf_sha256):
        content = load_content(job, revision, proposal.issue_date)
        if content.compute_hash() == proposal.content_hash:
            return content
    message = "The proposal changed after this preview. Look it over, then send it."
    raise ApiError(409, "scope_changed", message)


def start_attempt(
    user: User, proposal: Proposal, content: ProposalContent, request: SendRequest
) -> ProposalEmail:
    # A resend keeps its Message-ID, which lets the customer's mailbox drop the duplicate.
    message_id = proposal.message_id or create_message_id()
    proposal.recipient_email = request.recipient_email
    proposal.message = request.message
    proposal.message_id = message_id
    proposal.delivery_status = DeliveryStatus.PENDING
    proposal.failure_reason = None
    proposal.attempted_at = get_current_time()
    save_record(proposal)
    return ProposalEmail(
        document=content.document,
        accent_color=get_accent_color(content.logo),
        pdf=read_pdf(proposal),
        file_name=get_file_name(proposal),
        message=request.message,
        message_id=message_id,
        recipient_email=request.recipient_email,
        contractor_email=content.document.business.email or user.email,
    )


def finish_attempt(
    user: User, proposal_id: UUID, outcome: DeliveryOutcome, approved_at: datetime | None
) -> Proposal:
    """`approved_at` identifies the approval under which the attempt started."""
    with lock_account(user.id):
        proposal = get_record_for_write(Proposal, user.id, proposal_id)
        proposal.delivery_status = outcome.status
        proposal.failure_reason = outcome.failure_reason
        if outcome.status == DeliveryStatus.FAILED:
            proposal.message_id = None
        if outcome.status == DeliveryStatus.SENT:
            proposal.sent_at = get_current_time()
        save_record(proposal)

        if outcome.status == DeliveryStatus.SENT:
            job = proposal.job
            job.sent_at = proposal.sent_at
            # A scope edit during delivery withdrew that approval, and the new scope is not sent.
            if job.status == JobStatus.APPROVED and job.approved_at == approved_at:
                job.status = JobStatus.SENT
            save_record(job, ["status", "sent_at"])
    return proposal
