"""The interface that every drafter implements, and the schema of its output."""

from collections.abc import Callable, Sequence
from typing import Literal

from pydantic import Field

from transcription.schema import CamelCaseModel, Segment

MAX_ITEM_COUNT = 1_000
MAX_DESCRIPTION_LENGTH = 2_000
MAX_LABEL_LENGTH = 200
MAX_QUANTITY = 1_000_000


class ChecklistTask(CamelCaseModel):
    area: str
    trade: str
    description: str


class DraftItem(CamelCaseModel):
    area: str = Field(min_length=1, max_length=MAX_LABEL_LENGTH)
    trade: str = Field(min_length=1, max_length=MAX_LABEL_LENGTH)
    description: str = Field(min_length=1, max_length=MAX_DESCRIPTION_LENGTH)
    quantity: float | None = Field(default=None, gt=0, le=MAX_QUANTITY)
    unit: str | None = Field(default=None, max_length=MAX_LABEL_LENGTH)
    quantity_expression: str | None = Field(default=None, max_length=MAX_LABEL_LENGTH)
    flag: Literal["none", "unclear", "assumed"] = "none"
    flag_reason: str | None = Field(default=None, max_length=MAX_DESCRIPTION_LENGTH)
    source_segment_idx: int | None = None
    is_excluded: bool = False


class Draft(CamelCaseModel):
    items: list[DraftItem] = Field(max_length=MAX_ITEM_COUNT)
    possibly_missed_segment_indexes: list[int] = []


Drafter = Callable[[Sequence[Segment], Sequence[ChecklistTask]], list[DraftItem]]
"""Returns unvalidated items. Raises `InvalidDraftError` when its output breaks the schema."""


class InvalidDraftError(Exception):
    """A drafter's output does not match `DraftItem`."""
