"""Splits a CSV file into its header and its numbered rows."""

import csv
import io
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice

from config.errors import TooLargeError
from pricing.rate_files.columns import Columns, describe_missing_header, find_columns, is_header_row
from pricing.rate_files.errors import RateFileError
from pricing.rate_files.labels import clean_text

MAX_ROW_COUNT = 5_000
MAX_TITLE_ROW_COUNT = 30
# A formatted sheet is saved with thousands of empty columns. Later ones are not read.
MAX_COLUMN_COUNT = 200
DELIMITERS = ",;\t|"
TOO_MANY_ROWS_MESSAGE = f"This file has more than {MAX_ROW_COUNT:,} rows. Split it in two."


@dataclass(frozen=True)
class Row:
    number: int  # As a spreadsheet numbers it: a cell with line breaks is still one row.
    cells: list[str]


@dataclass(frozen=True)
class Table:
    delimiter: str
    columns: Columns
    rows: list[Row]

    def get_cell(self, row: Row, field: str) -> str:
        index = self.columns.indexes.get(field)
        return row.cells[index] if index is not None and index < len(row.cells) else ""


def read_table(content: bytes) -> Table:
    text = _decode_text(content)
    leading_rows: list[Row] = []
    for delimiter in DELIMITERS:
        rows = _read_rows(text, delimiter)
        header_row = None
        # Quoted cells are malformed under every delimiter but the file's own.
        with suppress(RateFileError):
            for row in islice(rows, MAX_TITLE_ROW_COUNT + 1):
                leading_rows.append(row)
                if is_header_row(row.cells):
                    header_row = row
                    break
        if header_row:
            return Table(delimiter, find_columns(header_row.cells), _take_rows(rows, header_row))
    raise RateFileError(describe_missing_header([row.cells for row in leading_rows]))


def _decode_text(content: bytes) -> str:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise RateFileError(
            "This file isn’t UTF-8 text. Open it in your spreadsheet, choose Save As, "
            "and pick “CSV UTF-8”."
        ) from error
    if not text.strip():
        raise RateFileError("This file is empty. Choose the file that lists your rates.")
    return text


def _read_rows(text: str, delimiter: str) -> Iterator[Row]:
    """Yields the rows that are not empty."""
    # Without `strict`, an unclosed quotation mark would swallow the rows after it.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if "".join(cells).strip():
                yield Row(number, [clean_text(cell) for cell in cells[:MAX_COLUMN_COUNT]])
    except csv.Error as error:
        raise RateFileError(
            f'Row {number + 1} has a stray quotation mark (") or an oversized cell. '
            "Fix that row, or save the file again from your spreadsheet."
        ) from error


def _take_rows(rows: Iterator[Row], header_row: Row) -> list[Row]:
    # A printed or pasted list repeats its header.
    data_rows = (row for row in rows if row.cells != header_row.cells)
    taken_rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(taken_rows) > MAX_ROW_COUNT:
        raise TooLargeError(TOO_MANY_ROWS_MESSAGE)
    if not taken_rows:
        raise RateFileError("This file has column names but no rates under them.")
    return taken_rows
