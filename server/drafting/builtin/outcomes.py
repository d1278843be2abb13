"""Decides whether a candidate is agreed work, excluded work or only talk."""

from dataclasses import dataclass

from drafting.builtin.model import Features, Weights, compute_probabilities
from drafting.builtin.stances import Stance

# A "part" belongs to agreed work that another candidate states better.
OUTCOME_NAMES = ("talk", "item", "part", "excluded")
SETTLED_PROBABILITY = 0.9
LISTED_PROBABILITY = 0.6
MIN_AGREED_PROBABILITY = 0.5
MIN_EXCLUDED_PROBABILITY = 0.2


@dataclass(frozen=True, slots=True)
class Outcome:
    """The probability of each of `OUTCOME_NAMES` but "talk"."""

    item: float = 0
    part: float = 0
    excluded: float = 0

    @property
    def is_agreed(self) -> bool:
        return self.item + self.part >= max(MIN_AGREED_PROBABILITY, self.excluded)

    @property
    def is_excluded(self) -> bool:
        return not self.is_agreed and self.excluded >= MIN_EXCLUDED_PROBABILITY


def list_outcome_options(features: Features) -> list[Features]:
    """Return one option for each of `OUTCOME_NAMES`. Items and parts share "agreed" weights."""
    agreed, item, part, excluded = (
        [f"{prefix}:{feature}" for feature in features]
        for prefix in ("agreed", "item", "part", "excluded")
    )
    return [[], agreed + item, agreed + part, excluded]


def estimate_outcome(features: Features, stance: Stance, weights: Weights) -> Outcome:
    if stance == "recapped":
        return Outcome()
    if stance == "refused":
        return Outcome(excluded=SETTLED_PROBABILITY)
    _, item, part, excluded = compute_probabilities(weights, list_outcome_options(features))
    if stance == "ordered":
        return Outcome(item=max(item, SETTLED_PROBABILITY))
    if stance == "listed":
        return Outcome(max(item, LISTED_PROBABILITY), part)
    return Outcome(item, part, excluded)
