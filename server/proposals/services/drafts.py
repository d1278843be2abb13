"""A proposal before it is issued: its editable email and its previewed PDF."""

import hashlib
from collections.abc import Mapping
from datetime import UTC, date, datetime
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from accounts.models import User
from config.errors import ApiError, NotFoundError, TooLargeError
from jobs import storage
from jobs.models import Job
from proposals.models import ISSUED_STATUSES, Proposal
from proposals.pdf.pages import count_pages
from proposals.pdf.renderer import MissingGlyphError, render_pdf
from proposals.services.content import ProposalContent, get_next_revision, load_content
from sync.services import (
    apply_write,
    delete_records,
    find_record_for_write,
    get_record_for_write,
    lock_account,
    save_record,
)

MAX_PDF_SIZE_BYTES = 10 * 1024 * 1024
# The `updated_at` of a proposal that no client has edited, so that any client edit wins.
UNEDITED_TIME = datetime.fromtimestamp(0, UTC)


def put_proposal(user: User, proposal_id: UUID, values: Mapping[str, Any]) -> tuple[Proposal, bool]:
    """Stores the recipient and message, unless the proposal is issued. Returns `is_created` too."""
    with lock_account(user.id):
        job = get_record_for_write(Job, user.id, values["job_id"])
        proposal = get_or_build_proposal(job, proposal_id)
        is_created = proposal._state.adding
        if not proposal.is_issued and apply_write(proposal, values):
            save_record(proposal)
    return proposal, is_created


def preview_proposal(user: User, job_id: UUID, proposal_id: UUID) -> Proposal:
    """Returns the proposal with a stored PDF, which is current unless the proposal is issued."""
    issue_date = datetime.now(ZoneInfo(user.time_zone)).date()
    with lock_account(user.id):
        job = get_record_for_write(Job, user.id, job_id)
        proposal = get_or_build_proposal(job, proposal_id)
        if proposal.is_issued:
            return proposal
        content = load_content(job, get_next_revision(job), issue_date)
    content_hash = content.compute_hash()
    if proposal.content_hash == content_hash:
        return proposal

    # Rendering is slow, so it runs without the lock, and the proposal is then read again.
    pdf = render_content(content)
    with lock_account(user.id):
        job = get_record_for_write(Job, user.id, job_id)
        proposal = get_or_build_proposal(job, proposal_id)
        if not proposal.is_issued and proposal.content_hash != content_hash:
            store_pdf(proposal, pdf, content, issue_date)
            delete_superseded_drafts(proposal)
    return proposal


def get_or_build_proposal(job: Job, proposal_id: UUID) -> Proposal:
    proposal = find_record_for_write(Proposal, job.user_id, proposal_id)
    if proposal is None:
        return Proposal(id=proposal_id, user_id=job.user_id, job=job, updated_at=UNEDITED_TIME)
    if proposal.job_id != job.id:
        raise NotFoundError
    return proposal


def render_content(content: ProposalContent) -> bytes:
    try:
        pdf = render_pdf(content.document, content.logo)
    except MissingGlyphError as error:
        message = (
            f"“{error.text}” can’t be printed. Replace it in the scope, the customer’s details "
            "or your business profile."
        )
        raise ApiError(400, "invalid_input", message) from error
    if len(pdf) > MAX_PDF_SIZE_BYTES:
        raise TooLargeError("This proposal is over 10 MB. Shorten it, or split it into two jobs.")
    return pdf


def store_pdf(proposal: Proposal, pdf: bytes, content: ProposalContent, issue_date: date) -> None:
    previous_key = proposal.pdf_key
    proposal.pdf_sha256 = hashlib.sha256(pdf).hexdigest()
    file_name = f"proposal-{proposal.id}-{proposal.pdf_sha256[:16]}.pdf"
    with storage.create_temporary_directory() as directory:
        (directory / file_name).write_bytes(pdf)
        proposal.pdf_key = storage.move_into_storage(
            directory / file_name, storage.get_job_directory(proposal.job) / file_name
        )
    proposal.page_count = count_pages(pdf)
    proposal.revision = content.document.revision
    proposal.issue_date = issue_date
    proposal.content_hash = content.compute_hash()
    # A failed attempt concerned the previous PDF.
    proposal.delivery_status = None
    proposal.failure_reason = None
    save_record(proposal)
    if previous_key:
        storage.delete_file_on_commit(previous_key)


def delete_superseded_drafts(proposal: Proposal) -> None:
    other_proposals = proposal.job.proposals.exclude(id=proposal.id)
    drafts = list(other_proposals.exclude(delivery_status__in=ISSUED_STATUSES))
    delete_records(drafts)
    for draft in drafts:
        if draft.pdf_key:
            storage.delete_file_on_commit(draft.pdf_key)
