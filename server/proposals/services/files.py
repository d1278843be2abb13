"""A proposal's stored PDF, and the expiring URLs of it and of its page images."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.core import signing
from django.urls import reverse

from config.errors import NotFoundError
from config.timestamps import get_current_time
from jobs import storage
from proposals.models import Proposal
from proposals.services.content import get_proposal_number

URL_LIFETIME = timedelta(hours=1)


@dataclass(frozen=True)
class ProposalFiles:
    proposal: Proposal
    file_name: str
    pdf_url: str
    page_urls: list[str]
    expires_at: datetime


def describe_files(proposal: Proposal) -> ProposalFiles:
    if proposal.pdf_sha256 is None:
        raise NotFoundError
    query = {"token": create_signer(proposal.id).sign(proposal.pdf_sha256)}
    return ProposalFiles(
        proposal=proposal,
        file_name=get_file_name(proposal),
        pdf_url=reverse("proposal-pdf", args=[proposal.id], query=query),
        page_urls=[
            reverse("proposal-page", args=[proposal.id, page_number], query=query)
            for page_number in range(1, proposal.page_count + 1)
        ],
        expires_at=get_current_time() + URL_LIFETIME,
    )


def get_proposal_by_token(proposal_id: UUID, token: str) -> Proposal:
    """A token opens one PDF of one proposal, so it stops working when that PDF is replaced."""
    try:
        pdf_sha256 = create_signer(proposal_id).unsign(token, max_age=URL_LIFETIME)
        return Proposal.objects.get(id=proposal_id, pdf_sha256=pdf_sha256)
    except (signing.BadSignature, Proposal.DoesNotExist) as error:
        raise NotFoundError from error


def create_signer(proposal_id: UUID) -> signing.TimestampSigner:
    return signing.TimestampSigner(salt=f"proposal-files:{proposal_id}")


def read_pdf(proposal: Proposal) -> bytes:
    if proposal.pdf_key is None:
        raise NotFoundError
    try:
        return storage.get_path(proposal.pdf_key).read_bytes()
    except FileNotFoundError as error:
        # A newer preview or the job's deletion removed the file after the row was read.
        raise NotFoundError from error


def get_file_name(proposal: Proposal) -> str:
    return f"Proposal-{get_proposal_number(proposal.job)}-rev{proposal.revision}.pdf"
