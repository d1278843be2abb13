"""The spelling of a rate's trade, name and unit. test-vectors/ holds the app to the same."""

import json
import re
import unicodedata
from functools import lru_cache
from pathlib import Path
from typing import NamedTuple

TRADES = [
    "Demolition",
    "Framing",
    "Carpentry",
    "Cabinets",
    "Countertops",
    "Appliances",
    "Plumbing",
    "Electrical",
    "HVAC",
    "Insulation",
    "Drywall",
    "Painting",
    "Tile",
    "Flooring",
    "Windows & Doors",
    "Roofing",
    "Siding & Gutters",
    "Concrete & Masonry",
    "Landscaping",
    "General",
]
UNIT_SPELLINGS: dict[str, list[str]] = json.loads(
    Path(__file__).with_name("unit_spellings.json").read_bytes()
)

_ZERO_WIDTH_PATTERN = re.compile(r"[\u200b\u2060\ufeff]")
_SPACING_PATTERN = re.compile(r"[\s\x00-\x1f]+")
_PER_PREFIX_PATTERN = re.compile(r"^(per |/ ?)")
_UNIT_PUNCTUATION_PATTERN = re.compile(r"[ .^-]")


class RateKey(NamedTuple):
    """Two rates with equal keys are the same rate, whatever their prices."""

    trade: str
    name: str
    unit: str


def clean_text(text: str) -> str:
    """Returns `text` on one line, with single spaces and composed accents."""
    if text.isascii() and text.isprintable():
        return " ".join(text.split())
    visible_text = _ZERO_WIDTH_PATTERN.sub("", unicodedata.normalize("NFC", text))
    return _SPACING_PATTERN.sub(" ", visible_text).strip()


def _get_spelling_key(text: str) -> str:
    return _UNIT_PUNCTUATION_PATTERN.sub("", unicodedata.normalize("NFKC", text))


_UNITS_BY_SPELLING_KEY = {
    _get_spelling_key(spelling): unit
    for unit, spellings in UNIT_SPELLINGS.items()
    for spelling in [unit, *spellings]
}


@lru_cache(maxsize=256)
def normalize_unit(text: str) -> str:
    """Returns "sq ft" for "SF" or "Sq. Ft.", and any other unit in lower case."""
    unit = _PER_PREFIX_PATTERN.sub("", clean_text(text).lower())
    return _UNITS_BY_SPELLING_KEY.get(_get_spelling_key(unit), unit)


def get_rate_key(trade: str, name: str, unit: str) -> RateKey:
    return RateKey(clean_text(trade).lower(), clean_text(name).lower(), normalize_unit(unit))
