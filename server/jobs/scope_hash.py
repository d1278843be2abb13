"""The hash of a scope's content. test-vectors/scope-hash.json holds the app to the same values."""

import hashlib
import json
from collections.abc import Iterable
from decimal import Decimal

from jobs.models import ScopeItem


def compute_scope_hash(items: Iterable[ScopeItem]) -> str:
    rows = [
        [
            str(item.id),
            item.area,
            item.trade,
            item.description,
            None if item.quantity is None else int(Decimal(str(item.quantity)) * 1000),
            item.unit,
            item.is_excluded,
        ]
        for item in sorted(items, key=lambda item: str(item.id))
    ]
    text = json.dumps(rows, ensure_ascii=False, separators=(",", ":"))
    return hashlib.sha256(text.encode()).hexdigest()


def compute_item_hash(item: ScopeItem) -> str:
    return compute_scope_hash([item])
