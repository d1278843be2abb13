"""Turns each row of a rate file into a rate, or into the reason why it is skipped."""

import re
from dataclasses import dataclass

from drafting.schema import MAX_LABEL_LENGTH
from pricing.rate_files.cells import unescape_cell
from pricing.rate_files.errors import RateFileError, RowError
from pricing.rate_files.labels import normalize_unit
from pricing.rate_files.prices import AmbiguousPriceError, find_decimal_mark, parse_price
from pricing.rate_files.table import Row, Table, read_table

# Jobber's Category column holds the kind of line, and spreadsheets hold placeholders.
NON_TRADES = {"service", "services", "product", "products"}
BLANK_LABELS = {"-", "–", "—", "n/a", "#n/a", "na", "none", "null"}
INACTIVE_VALUES = {"false", "no", "n", "0"}
TOTAL_NAMES = {"total", "totals", "subtotal", "grand total"}

_SPLIT_PRICE_PATTERN = re.compile(r"\$?\d+,(\d{2}|\d{3}(\.\d+)?)")


@dataclass
class RateRow:
    row_number: int
    trade: str | None
    name: str
    unit: str | None
    unit_price: int


@dataclass(frozen=True)
class SkippedRow:
    row_number: int
    name: str
    reason: str


def read_rate_file(content: bytes) -> tuple[list[RateRow], list[SkippedRow]]:
    table = read_table(content)
    price_texts = (table.get_cell(row, "price") for row in table.rows)
    decimal_mark = find_decimal_mark(price_texts, table.delimiter)
    rates, skipped_rows = [], []
    for row in table.rows:
        try:
            rates.append(_read_rate(table, row, decimal_mark))
        except RowError as error:
            name = table.get_cell(row, "name")[:MAX_LABEL_LENGTH]
            skipped_rows.append(SkippedRow(row.number, name, str(error)))
        except AmbiguousPriceError as error:
            raise RateFileError(
                f"The price “{table.get_cell(row, 'price')}” in row {row.number} can be read two "
                "ways. Write every price with two decimals, like 1250.00 or 1.25."
            ) from error
    return rates, skipped_rows


def _read_rate(table: Table, row: Row, decimal_mark: str | None) -> RateRow:
    if _has_shifted_cells(table, row):
        raise RowError(
            "It has more cells than the header row. "
            f"Put quotation marks around any name or price that holds “{table.delimiter}”."
        )
    trade, name, unit = (_read_label(table, row, field) for field in ("trade", "name", "unit"))
    if table.columns.has_trade_in_name and ":" in name:
        prefix, *_, name = (part.strip() for part in name.split(":"))
        trade = trade or prefix
    trade = trade.rstrip(".")
    if not name:
        raise RowError("It has no name.")
    if not unit and name.lower().rstrip(":") in TOTAL_NAMES:
        raise RowError("It is a total, not a rate.")
    if table.get_cell(row, "active").lower() in INACTIVE_VALUES:
        raise RowError("It is marked inactive.")
    return RateRow(
        row_number=row.number,
        trade=trade if trade and trade.lower() not in NON_TRADES else None,
        name=name,
        unit=normalize_unit(unit) or None,
        unit_price=parse_price(table.get_cell(row, "price"), decimal_mark),
    )


def _read_label(table: Table, row: Row, field: str) -> str:
    cell = table.get_cell(row, field)
    label = "" if cell.lower() in BLANK_LABELS else unescape_cell(cell)
    if len(label) > MAX_LABEL_LENGTH:
        raise RowError(f"The {field} is longer than {MAX_LABEL_LENGTH} characters.")
    return label


def _has_shifted_cells(table: Table, row: Row) -> bool:
    """Detects an unquoted delimiter, which would turn the price 1,250.00 into 1."""
    headers = table.columns.headers
    if any(row.cells[len(headers) :]):
        return True
    next_index = table.columns.indexes["price"] + 1
    if table.delimiter != "," or next_index >= len(row.cells):
        return False
    is_next_cell_suspect = len(row.cells) > len(headers) or not headers[next_index]
    joined_price = f"{row.cells[next_index - 1]},{row.cells[next_index]}"
    return is_next_cell_suspect and bool(_SPLIT_PRICE_PATTERN.fullmatch(joined_price))
