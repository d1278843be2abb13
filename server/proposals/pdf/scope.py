"""Turns scope items and their prices into the printed sections of a proposal.

A price that the chosen display hides never enters the document, so no template change can leak it.
"""

from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal

from proposals.pdf.document import Area, Exclusion, Line, PriceDisplay, Pricing, SummaryRow, Trade
from proposals.pdf.formatting import (
    format_decimal,
    format_money,
    format_multiline,
    format_quantity,
    format_single_line,
)

PRICED_SEPARATELY = "Priced separately"


@dataclass(frozen=True)
class LinePrice:
    quantity: Decimal
    unit_price: int
    line_total: int


@dataclass(frozen=True)
class ScopeEntry:
    area: str
    trade: str
    description: str
    quantity: Decimal | None = None
    unit: str | None = None
    price: LinePrice | None = None


@dataclass(frozen=True)
class QuoteTotals:
    is_estimate: bool
    display: PriceDisplay
    subtotal: int
    tax_rate_pct: Decimal
    tax: int
    total: int


def build_areas(entries: Sequence[ScopeEntry], display: PriceDisplay | None) -> list[Area]:
    """Group `entries` by area, then by trade. `display` is None when the job has no quote."""
    return [
        Area(
            name=area_name,
            trades=[
                Trade(
                    name=trade_name, lines=[build_line(entry, display) for entry in trade_entries]
                )
                for trade_name, trade_entries in group_entries(area_entries, get_trade)
            ],
            total=format_area_total(area_entries) if display in ("itemized", "area_totals") else "",
        )
        for area_name, area_entries in group_entries(entries, get_area)
    ]


def build_exclusions(entries: Sequence[ScopeEntry]) -> list[Exclusion]:
    return [
        Exclusion(area=area_name, description=format_multiline(entry.description))
        for area_name, area_entries in group_entries(entries, get_area)
        for entry in area_entries
    ]


def build_pricing(entries: Sequence[ScopeEntry], totals: QuoteTotals) -> Pricing:
    unpriced_count = sum(entry.price is None for entry in entries)
    has_priced_line = unpriced_count < len(entries)
    summary_rows = []
    if has_priced_line and totals.tax_rate_pct:
        tax_label = f"Tax ({format_decimal(totals.tax_rate_pct)}%)"
        summary_rows = [
            SummaryRow(label="Subtotal", amount=format_money(totals.subtotal)),
            SummaryRow(label=tax_label, amount=format_money(totals.tax)),
        ]
    notes = []
    if has_priced_line and unpriced_count:
        subject = "1 item is" if unpriced_count == 1 else f"{unpriced_count:,} items are"
        notes.append(f"{subject} priced separately and not part of this total.")
    if totals.is_estimate:
        notes.append("This is an estimate. The final price may differ.")
    return Pricing(
        display=totals.display,
        summary_rows=summary_rows,
        total_label="Estimated total" if totals.is_estimate else "Quote total",
        total=format_money(totals.total) if has_priced_line else PRICED_SEPARATELY,
        note="\n".join(notes),
    )


def build_line(entry: ScopeEntry, display: PriceDisplay | None) -> Line:
    description = format_multiline(entry.description)
    if display == "itemized" and entry.price:
        # The priced quantity is printed, so that the row multiplies out when it defaulted to 1.
        return Line(
            description=description,
            quantity=format_quantity(entry.price.quantity, entry.unit),
            unit_price=format_money(entry.price.unit_price),
            amount=format_money(entry.price.line_total),
        )
    return Line(
        description=description,
        quantity=format_quantity(entry.quantity, entry.unit),
        is_priced_separately=display is not None and entry.price is None,
    )


def format_area_total(entries: Sequence[ScopeEntry]) -> str:
    line_totals = [entry.price.line_total for entry in entries if entry.price]
    return format_money(sum(line_totals)) if line_totals else PRICED_SEPARATELY


def get_area(entry: ScopeEntry) -> str:
    return entry.area


def get_trade(entry: ScopeEntry) -> str:
    return entry.trade


def group_entries(
    entries: Iterable[ScopeEntry], get_name: Callable[[ScopeEntry], str]
) -> list[tuple[str, list[ScopeEntry]]]:
    """Group by name in order of first appearance, ignoring letter case and spacing."""
    groups: dict[str, tuple[str, list[ScopeEntry]]] = {}
    for entry in entries:
        name = format_single_line(get_name(entry)) or "General"
        _, group = groups.setdefault(name.casefold(), (name, []))
        group.append(entry)
    return list(groups.values())
