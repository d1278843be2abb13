import json

import pytest
from django.conf import settings

from pricing.rate_files.labels import TRADES, UNIT_SPELLINGS, normalize_unit

VECTORS = json.loads((settings.BASE_DIR.parent / "test-vectors" / "rate-labels.json").read_bytes())


def test_trades_equal_the_shared_vector():
    assert VECTORS["trades"] == TRADES


def test_unit_spellings_equal_the_shared_vector():
    assert VECTORS["unitSpellings"] == UNIT_SPELLINGS


@pytest.mark.parametrize(("text", "expected_unit"), VECTORS["unitExamples"].items())
def test_unit_is_normalized(text, expected_unit):
    assert normalize_unit(text) == expected_unit
