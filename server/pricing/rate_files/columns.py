"""Recognizes the header row of a spreadsheet or of a Jobber, Housecall Pro or QuickBooks export."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from pricing.rate_files.errors import RateFileError

# For each field, groups of header keys. A group applies only if no earlier one is present.
HEADER_KEYS = {
    "name": [
        {"name", "itemname", "servicename", "ratename", "productservicename", "productservice"},
        {"item", "lineitem", "service", "task", "product", "work"},
        {"description", "itemdescription"},
    ],
    "price": [
        {"unitprice", "unitrate", "priceperunit", "priceunit", "rateperunit", "priceeach"},
        {"price", "rate", "salesprice", "salespricerate", "saleprice", "sellprice", "sellingprice"},
    ],
    "trade": [{"trade"}, {"industry"}, {"category"}],
    "unit": [{"unit", "uom", "um", "unitofmeasure", "unittype"}, {"units", "per", "measure"}],
    "active": [{"active"}],
}
QUICKBOOKS_NAME_KEYS = {"productservicename", "productservice"}

_IGNORED_IN_HEADER_PATTERN = re.compile(r"\busd\b|[\W_]")


@dataclass(frozen=True)
class Columns:
    headers: Sequence[str]
    indexes: dict[str, int]

    @property
    def has_trade_in_name(self) -> bool:
        return _get_header_key(self.headers[self.indexes["name"]]) in QUICKBOOKS_NAME_KEYS


def _get_header_key(header: str) -> str:
    return _IGNORED_IN_HEADER_PATTERN.sub("", header.lower())


def _find_indexes(headers: Sequence[str], field: str) -> list[int]:
    keys = [_get_header_key(header) for header in headers]
    for group in HEADER_KEYS[field]:
        if indexes := [index for index, key in enumerate(keys) if key in group]:
            return indexes
    return []


def is_header_row(cells: Sequence[str]) -> bool:
    return bool(_find_indexes(cells, "name") and _find_indexes(cells, "price"))


def find_columns(headers: Sequence[str]) -> Columns:
    indexes_by_field = {}
    for field in HEADER_KEYS:
        indexes = _find_indexes(headers, field)
        if len(indexes) > 1:
            first, second = (headers[index] for index in indexes[:2])
            raise RateFileError(
                f"Two columns could hold the {field}: “{first}” and “{second}”. "
                "Delete or rename one of them."
            )
        if indexes:
            indexes_by_field[field] = indexes[0]
    return Columns(headers, indexes_by_field)


def describe_missing_header(rows: Sequence[Sequence[str]]) -> str:
    """Returns why none of `rows` is a header row, and the fix."""
    for cells in rows:
        has_name = bool(_find_indexes(cells, "name"))
        cost_header = next((cell for cell in cells if "cost" in cell.lower()), None)
        if has_name and cost_header:
            return (
                f"This file has a “{cost_header}” column but no price column. "
                "If that is what you charge, rename it “Price”."
            )
        if has_name and len(cells) > 1:
            return "This file has no price column. Name the column of what you charge “Price”."
        if _find_indexes(cells, "price"):
            return "This file has no name column. Name the column that describes the work “Name”."
    return "This file has no header row. Add a first row that says Trade, Name, Unit, Price."
