"""Adds a validator's flag to an item."""

from typing import Literal

from drafting.schema import MAX_DESCRIPTION_LENGTH, DraftItem


def add_flag(item: DraftItem, flag: Literal["unclear", "assumed"], reason: str) -> DraftItem:
    """Return `item` with `flag`, and with `reason` after any reason that it already has."""
    reasons = " ".join(filter(None, [item.flag_reason, reason]))[:MAX_DESCRIPTION_LENGTH]
    kept_flag = "assumed" if item.flag == "assumed" else flag
    return item.model_copy(update={"flag": kept_flag, "flag_reason": reasons})
