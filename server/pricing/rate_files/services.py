"""Compares a rate file with the account's rate card, and stores the result."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from config.errors import InvalidInputError
from config.timestamps import get_current_time
from pricing.models import Rate
from pricing.rate_files.labels import TRADES, RateKey, clean_text, get_rate_key
from pricing.rate_files.reader import RateRow, SkippedRow, read_rate_file
from sync import services as sync


@dataclass(frozen=True)
class ImportPreview:
    rates: list[RateRow]
    skipped_rows: list[SkippedRow]


@dataclass
class ImportResult:
    added_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0


def preview_import(user_id: UUID, content: bytes) -> ImportPreview:
    rows, skipped_rows = read_rate_file(content)
    stored_labels = list(Rate.objects.filter(user_id=user_id).values_list("trade", "name", "unit"))
    _fill_missing_labels(rows, stored_labels)
    _unify_trade_spellings(rows, [*TRADES, *(trade for trade, _, _ in stored_labels)])
    unique_rows, duplicate_rows = _separate_duplicates(rows)
    return ImportPreview(
        unique_rows, sorted([*skipped_rows, *duplicate_rows], key=lambda row: row.row_number)
    )


def import_rates(user_id: UUID, rates: Sequence[Mapping[str, Any]]) -> ImportResult:
    """Adds each rate, or sets the price of the stored rate with its trade, name and unit."""
    values_by_key = _index_by_key(rates)
    result = ImportResult()
    with sync.lock_account(user_id):
        now = get_current_time()
        stored_rates_by_key = defaultdict(list)
        for rate in Rate.objects.filter(user_id=user_id):
            stored_rates_by_key[get_rate_key(rate.trade, rate.name, rate.unit)].append(rate)

        changed_rates = []
        for key, values in values_by_key.items():
            price = values["unit_price"]
            if key not in stored_rates_by_key:
                result.added_count += 1
                fields = {**values, "unit": key.unit, "updated_at": now}
                changed_rates.append(Rate(id=uuid4(), user_id=user_id, **fields))
            elif outdated := [
                rate for rate in stored_rates_by_key[key] if rate.unit_price != price
            ]:
                result.updated_count += 1
                for rate in outdated:
                    rate.unit_price = price
                    rate.updated_at = max(now, rate.updated_at + timedelta(milliseconds=1))
                changed_rates += outdated
            else:
                result.unchanged_count += 1
        _upsert_rates(user_id, changed_rates)
    return result


def _index_by_key(rates: Sequence[Mapping[str, Any]]) -> dict[RateKey, Mapping[str, Any]]:
    values_by_key: dict[RateKey, Mapping[str, Any]] = {}
    for values in rates:
        key = get_rate_key(values["trade"], values["name"], values["unit"])
        if values_by_key.setdefault(key, values)["unit_price"] != values["unit_price"]:
            message = f"“{values['name']}” is listed twice, at different prices. Keep one."
            raise InvalidInputError("rates", message)
    return values_by_key


def _upsert_rates(user_id: UUID, rates: Sequence[Rate]) -> None:
    # An upsert is several times faster than `bulk_update`, which builds a CASE for each column.
    change_numbers = sync.reserve_change_numbers(user_id, len(rates))
    for rate, change_number in zip(rates, change_numbers, strict=True):
        rate.change_number = change_number
    Rate.objects.bulk_create(
        rates,
        update_conflicts=True,
        unique_fields=["id"],
        update_fields=["unit_price", "updated_at", "change_number"],
    )


def _get_row_key(row: RateRow) -> RateKey:
    return RateKey((row.trade or "").lower(), row.name.lower(), row.unit or "")


def _fill_missing_labels(
    rows: Sequence[RateRow], stored_labels: Iterable[tuple[str, str, str]]
) -> None:
    """Takes a missing trade or unit from the one stored rate that the row can mean."""
    incomplete_rows = [row for row in rows if row.trade is None or row.unit is None]
    if not incomplete_rows:
        return
    trades_by_key_by_name: dict[str, dict[RateKey, str]] = defaultdict(dict)
    for trade, name, unit in stored_labels:
        key = get_rate_key(trade, name, unit)
        trades_by_key_by_name[key.name][key] = clean_text(trade)
    for row in incomplete_rows:
        row_key = _get_row_key(row)
        matches = [
            (trade, key.unit)
            for key, trade in trades_by_key_by_name[row_key.name].items()
            if row_key.trade in ("", key.trade) and row_key.unit in ("", key.unit)
        ]
        if len(matches) == 1:
            row.trade, row.unit = matches[0]


def _unify_trade_spellings(rows: Sequence[RateRow], known_trades: Iterable[str]) -> None:
    spellings: dict[str, str] = {}
    for trade in known_trades:
        spellings.setdefault(trade.lower(), trade)
    for row in rows:
        if row.trade:
            row.trade = spellings.setdefault(row.trade.lower(), row.trade)


def _separate_duplicates(rows: Sequence[RateRow]) -> tuple[list[RateRow], list[SkippedRow]]:
    """Keeps the first of equal rows. Rows that disagree on the price are all skipped."""
    rows_by_key = defaultdict(list)
    for row in rows:
        rows_by_key[_get_row_key(row)].append(row)
    unique_rows: list[RateRow] = []
    skipped_rows: list[SkippedRow] = []
    for first_row, *later_rows in rows_by_key.values():
        conflicting_row = next(
            (row for row in later_rows if row.unit_price != first_row.unit_price), None
        )
        if conflicting_row is None:
            unique_rows.append(first_row)
            reason = f"It repeats row {first_row.row_number}."
        else:
            later_rows.append(first_row)
            reason = (
                f"Rows {first_row.row_number} and {conflicting_row.row_number} give this rate "
                "different prices. Keep one."
            )
        skipped_rows += (SkippedRow(row.row_number, row.name, reason) for row in later_rows)
    return unique_rows, skipped_rows
