"""Collects what a job's proposal prints from the database."""

import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, date, timedelta
from decimal import Decimal
from typing import cast

from django.db.models import Max

from accounts.models import BusinessProfile
from config.errors import ApiError, InvalidInputError
from jobs import storage
from jobs.models import APPROVED_STATUSES, Job, ScopeItem
from jobs.scope_hash import compute_scope_hash
from pricing.models import Quote, QuoteKind, QuoteLine
from proposals.models import ISSUED_STATUSES
from proposals.pdf.document import Business, Customer, PriceDisplay, ProposalDocument
from proposals.pdf.formatting import format_date, format_multiline, format_single_line
from proposals.pdf.scope import (
    LinePrice,
    QuoteTotals,
    ScopeEntry,
    build_areas,
    build_exclusions,
    build_pricing,
)


@dataclass(frozen=True)
class ProposalContent:
    document: ProposalDocument
    logo: bytes | None

    def compute_hash(self) -> str:
        text = self.document.model_dump_json()
        return hashlib.sha256(text.encode() + (self.logo or b"")).hexdigest()


def load_content(job: Job, revision: int, issue_date: date) -> ProposalContent:
    """Raises an ApiError if `job` is not ready for a proposal. Call it inside `lock_account`."""
    if job.status not in APPROVED_STATUSES:
        raise ApiError(409, "invalid_status", "Approve the scope first.")
    profile = BusinessProfile.objects.filter(user_id=job.user_id).first()
    if profile is None:
        raise InvalidInputError("business_name", "Add your business name first.")

    items = list(job.items.defer("search_vector"))
    quote = load_current_quote(job, items)
    lines = {line["scope_item_id"]: line for line in quote.lines} if quote else {}
    entries = [build_entry(item, lines.get(str(item.id))) for item in items if not item.is_excluded]
    totals = build_totals(quote) if quote else None

    document = ProposalDocument(
        number=get_proposal_number(job),
        revision=revision,
        issue_date=format_date(issue_date),
        expiry_date=format_date(issue_date + timedelta(days=profile.validity_days)),
        business=Business(
            name=format_single_line(profile.name),
            address=format_multiline(profile.address),
            phone=format_single_line(profile.phone),
            email=format_single_line(profile.email),
            license_no=format_single_line(profile.license_no),
        ),
        customer=Customer(
            name=format_single_line(job.customer_name),
            site_address=format_multiline(job.site_address),
        ),
        areas=build_areas(entries, totals.display if totals else None),
        exclusions=build_exclusions(
            [build_entry(item, None) for item in items if item.is_excluded]
        ),
        pricing=build_pricing(entries, totals) if totals else None,
        terms=format_multiline(profile.proposal_terms),
    )
    logo = storage.get_path(profile.logo_key).read_bytes() if profile.logo_key else None
    return ProposalContent(document, logo)


def load_current_quote(job: Job, items: Sequence[ScopeItem]) -> Quote | None:
    quote = Quote.objects.filter(job=job).first()
    if quote is None:
        return None
    included_ids = {str(item.id) for item in items if not item.is_excluded}
    # A line for any other item would add to the total without being printed.
    has_unprinted_line = any(line["scope_item_id"] not in included_ids for line in quote.lines)
    if has_unprinted_line or quote.scope_hash != compute_scope_hash(items):
        message = "The scope changed after the quote was saved. Update the quote or remove it."
        raise ApiError(409, "scope_changed", message)
    return quote


def build_entry(item: ScopeItem, line: QuoteLine | None) -> ScopeEntry:
    price = None
    if line and line["unit_price"] is not None and line["line_total"] is not None:
        price = LinePrice(Decimal(str(line["quantity"])), line["unit_price"], line["line_total"])
    return ScopeEntry(item.area, item.trade, item.description, item.quantity, item.unit, price)


def build_totals(quote: Quote) -> QuoteTotals:
    return QuoteTotals(
        is_estimate=quote.kind == QuoteKind.ESTIMATE,
        display=cast(PriceDisplay, quote.price_display),
        subtotal=quote.subtotal,
        tax_rate_pct=quote.tax_rate_pct,
        tax=quote.tax,
        total=quote.total,
    )


def get_proposal_number(job: Job) -> str:
    """Returns the job's year and month and the start of its id, such as "2703-3F2A"."""
    return f"{job.created_at.astimezone(UTC):%y%m}-{job.id.hex[:4].upper()}"


def get_next_revision(job: Job) -> int:
    issued_proposals = job.proposals.filter(delivery_status__in=ISSUED_STATUSES)
    return int(issued_proposals.aggregate(latest=Max("revision", default=0))["latest"]) + 1
