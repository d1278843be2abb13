"""Reads prices written with either decimal mark, thousands separators and a currency sign."""

import re
from collections.abc import Iterable
from decimal import Decimal

from pricing.models import MAX_UNIT_PRICE_CENTS
from pricing.rate_files.errors import RowError

# Spreadsheets can write 2.5 as 2.4999999999999996.
FLOAT_NOISE_CENTS = Decimal("0.0001")
MAX_QUOTED_LENGTH = 40

_CURRENCY_PATTERN = re.compile(r"USD|CAD|US\$|CA?\$|[$€£]|^'", re.IGNORECASE)
_NEGATIVE_PATTERN = re.compile(r"[-−–] ?[\d.,' ]+|[\d.,' ]+-|\([\d.,' ]+\)")
_NUMBER_PATTERNS = {
    ".": re.compile(r"(\d{0,30}|[1-9]\d{0,2}(?:[, '’]\d{3}){1,9})(?:\.(\d{0,30}))?", re.ASCII),
    ",": re.compile(r"(\d{0,30}|[1-9]\d{0,2}(?:[. '’]\d{3}){1,9})(?:,(\d{0,30}))?", re.ASCII),
}


class AmbiguousPriceError(Exception):
    """The price has a different value under each decimal mark, like "1.250"."""


def _remove_currency(text: str) -> str:
    return _CURRENCY_PATTERN.sub("", text).strip()


def _read_amounts(number_text: str) -> dict[str, Decimal]:
    """Returns the value of `number_text` under each decimal mark that can read it."""
    amounts = {}
    for mark, pattern in _NUMBER_PATTERNS.items():
        if match := pattern.fullmatch(number_text):
            integer_digits = re.sub(r"\D", "", match[1])
            amounts[mark] = Decimal(f"0{integer_digits}.{match[2] or 0}")
    return amounts


def find_decimal_mark(price_texts: Iterable[str], delimiter: str) -> str | None:
    """Returns the mark that the file's unambiguous prices agree on, or None."""
    marks: set[str] = set()
    has_period = False
    for text in price_texts:
        amounts = _read_amounts(_remove_currency(text))
        has_period = has_period or (bool(amounts) and "." in text)
        if len(amounts) == 1:
            marks.update(amounts)
    # Spreadsheets that write decimal commas do not separate cells with commas.
    if not marks and not has_period and delimiter == ",":
        return "."
    return marks.pop() if len(marks) == 1 else None


def parse_price(text: str, decimal_mark: str | None) -> int:
    """Returns the cents of `text`, which are above 0."""
    number_text = _remove_currency(text)
    if _NEGATIVE_PATTERN.fullmatch(number_text):
        raise RowError("The price is negative.")
    # The accounting format writes zero as a dash.
    amounts = _read_amounts(number_text.lstrip("+") if number_text != "-" else "0")
    if not amounts:
        raise RowError(f"“{text[:MAX_QUOTED_LENGTH]}” isn’t a price. Write it like 1250.00.")
    if decimal_mark in amounts:
        amount = amounts[decimal_mark]
    elif len(set(amounts.values())) == 1:
        amount = next(iter(amounts.values()))
    else:
        raise AmbiguousPriceError

    cents = round(amount * 100)
    if abs(amount * 100 - cents) > FLOAT_NOISE_CENTS:
        raise RowError(f"“{text[:MAX_QUOTED_LENGTH]}” has a fraction of a cent. Round it.")
    if cents == 0:
        raise RowError("It has no price.")
    if cents > MAX_UNIT_PRICE_CENTS:
        raise RowError(f"The price is above ${MAX_UNIT_PRICE_CENTS // 100:,}.")
    return cents
