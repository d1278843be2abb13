import csv
import io
from collections.abc import Iterable
from decimal import Decimal

from pricing.models import Rate
from pricing.rate_files.cells import escape_cell
from pricing.rate_files.labels import clean_text


def write_rate_file(rates: Iterable[Rate]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, quoting=csv.QUOTE_NONNUMERIC)
    writer.writerow(["Trade", "Name", "Unit", "Price"])
    for rate in rates:
        labels = (escape_cell(clean_text(label)) for label in (rate.trade, rate.name, rate.unit))
        writer.writerow([*labels, Decimal(rate.unit_price).scaleb(-2)])
    # Excel reads a CSV as UTF-8 only when it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
