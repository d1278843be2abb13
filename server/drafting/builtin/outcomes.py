"""Decides whether a candidate is agreed work, excluded work or only talk."""

from dataclasses import dataclass

from drafting.builtin.model import Features, Weights, compute_probabilities

OUTCOMES = ("dropped", "included", "excluded")
MIN_INCLUDED_PROBABILITY = 0.45
PLAIN_ORDER_PROBABILITY = 0.9
MIN_EXCLUDED_PROBABILITY = 0.2


@dataclass(frozen=True, slots=True)
class Outcome:
    name: str
    probability: float


def list_outcome_options(features: Features) -> list[Features]:
    return [[], *([f"{name}:{feature}" for feature in features] for name in OUTCOMES[1:])]


def decide_outcome(features: Features, weights: Weights) -> Outcome:
    dropped, included, excluded = compute_probabilities(weights, list_outcome_options(features))
    if "summary:plain_order" in features:
        included = max(included, PLAIN_ORDER_PROBABILITY)
    if included >= max(MIN_INCLUDED_PROBABILITY, excluded):
        return Outcome("included", included)
    if excluded >= MIN_EXCLUDED_PROBABILITY:
        return Outcome("excluded", excluded)
    return Outcome("dropped", dropped)
