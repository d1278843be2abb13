"""Saving and deleting rates and quotes."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from config.errors import InvalidInputError, NotFoundError
from jobs.models import Job, ScopeItem
from pricing.models import MAX_TOTAL_CENTS, Quote, QuoteLine, Rate
from pricing.totals import compute_line_total, compute_totals
from sync import services as sync


def delete_rate(user_id: UUID, rate_id: UUID) -> None:
    """Deletes the rate and unlinks its items and quote lines. Quotes keep their prices."""
    with sync.lock_account(user_id):
        rate = sync.find_record(Rate, user_id, rate_id)
        if rate is None:
            return
        sync.update_matching_records(ScopeItem.objects.filter(rate=rate), rate=None)
        quotes = list(
            Quote.objects.filter(user_id=user_id, lines__contains=[{"rate_id": str(rate_id)}])
        )
        for quote in quotes:
            for line in quote.lines:
                if line["rate_id"] == str(rate_id):
                    line["rate_id"] = None
        sync.update_records(quotes, ["lines"])
        sync.delete_records([rate])


def put_quote(user_id: UUID, quote_id: UUID, values: Mapping[str, Any]) -> tuple[Quote, bool]:
    """Returns the job's quote after the write, which can have another id, and `is_created`."""
    with sync.lock_account(user_id):
        stored_quote = sync.find_record_for_write(Quote, user_id, quote_id)
        job = sync.get_record_for_write(Job, user_id, values["job_id"])
        if stored_quote is not None and stored_quote.job_id != job.id:
            raise InvalidInputError("job_id", "A quote can't be moved to another job.")
        quote = stored_quote or Quote(id=quote_id, user_id=user_id)
        lines = _create_lines(user_id, values["lines"])
        if not sync.apply_write(quote, {**values, "lines": lines}):
            return quote, False
        _set_totals(quote)

        # Two phones can each create a quote for one job while offline.
        other_quote = Quote.objects.filter(job=job).exclude(id=quote_id).first()
        if other_quote is not None:
            if values["updated_at"] <= other_quote.updated_at:
                sync.create_tombstones([quote])
                return other_quote, False
            sync.delete_records([other_quote])
        sync.save_record(quote)
    return quote, stored_quote is None


def delete_quote(user_id: UUID, quote_id: UUID) -> None:
    with sync.lock_account(user_id):
        quote = sync.find_record(Quote, user_id, quote_id)
        if quote is not None:
            sync.delete_records([quote])


def _create_lines(user_id: UUID, lines: Sequence[Mapping[str, Any]]) -> list[QuoteLine]:
    items = ScopeItem.objects.filter(id__in=[line["scope_item_id"] for line in lines])
    rates = Rate.objects.filter(id__in=[line["rate_id"] for line in lines])
    owner_ids_by_rate_id = dict(rates.values_list("id", "user_id"))
    if items.exclude(user_id=user_id).exists() or set(owner_ids_by_rate_id.values()) - {user_id}:
        raise NotFoundError
    return [
        QuoteLine(
            scope_item_id=str(line["scope_item_id"]),
            item_hash=line["item_hash"],
            quantity=float(line["quantity"]),
            is_quantity_defaulted=line["is_quantity_defaulted"],
            unit_price=line["unit_price"],
            rate_id=str(line["rate_id"]) if line["rate_id"] in owner_ids_by_rate_id else None,
            rate_name=line["rate_name"],
            is_override=line["is_override"],
            line_total=compute_line_total(line["quantity"], line["unit_price"]),
        )
        for line in lines
    ]


def _set_totals(quote: Quote) -> None:
    totals = compute_totals((line["line_total"] for line in quote.lines), quote.tax_rate_pct)
    if totals.total > MAX_TOTAL_CENTS:
        raise InvalidInputError(
            "lines", "This total is too large. Check the quantities and prices."
        )
    quote.subtotal, quote.tax, quote.total = totals.subtotal, totals.tax, totals.total
