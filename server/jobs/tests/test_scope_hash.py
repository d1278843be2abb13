import json
from decimal import Decimal

import pytest
from django.conf import settings

from jobs.models import ScopeItem
from jobs.scope_hash import compute_scope_hash

VECTORS_PATH = settings.BASE_DIR.parent / "test-vectors" / "scope-hash.json"
VECTORS = json.loads(VECTORS_PATH.read_text(encoding="utf-8"), parse_float=Decimal)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_scope_hash_matches_the_shared_vector(vector):
    items = [
        ScopeItem(
            **{name: item[name] for name in ("id", "area", "trade", "description", "unit")},
            quantity=item["quantity"],
            is_excluded=item["isExcluded"],
        )
        for item in vector["items"]
    ]

    assert compute_scope_hash(items) == vector["scopeHash"]
