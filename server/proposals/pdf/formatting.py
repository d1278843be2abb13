"""US formats for the values in a proposal."""

import re
from datetime import date
from decimal import Decimal

# Control characters other than line feed, and the invisible code points that PDF/A forbids.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x09\x0b-\x1f\x7f-\x9f\ufeff\ufffc\ufffe\uffff]")


def format_money(cents: int) -> str:
    dollars, remainder = divmod(cents, 100)
    return f"${dollars:,}.{remainder:02}"


def format_decimal(value: Decimal) -> str:
    """Group the thousands and drop trailing zeros: 1600.500 becomes "1,600.5"."""
    return f"{value.normalize():,f}"


def format_quantity(quantity: Decimal | None, unit: str | None) -> str:
    if quantity is None:
        return ""
    return format_single_line(f"{format_decimal(quantity)} {unit or ''}")


def format_date(value: date) -> str:
    return f"{value:%B} {value.day}, {value.year}"


def format_single_line(text: str | None) -> str:
    """Collapse each run of whitespace, line breaks included, into one space."""
    return " ".join(INVISIBLE_CHARACTERS.sub(" ", text or "").split())


def format_multiline(text: str | None) -> str:
    """Keep the line breaks of `text`, as line feeds, and collapse its other whitespace."""
    return "\n".join(format_single_line(line) for line in (text or "").splitlines()).strip()
