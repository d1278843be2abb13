"""Log-linear choices between options that are described by named features."""

import json
import math
from bisect import bisect_left
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache
from itertools import repeat
from pathlib import Path

Features = Sequence[str]
Weights = Mapping[str, float]
Model = Mapping[str, Weights]
"""The weights of each choice that the drafter makes, by the name of the choice."""

MODEL_PATH = Path(__file__).with_name("weights.json")


@dataclass(frozen=True, slots=True)
class LabelOption:
    label: str
    features: Features


@cache
def load_model() -> Model:
    model: Model = json.loads(MODEL_PATH.read_text(encoding="utf-8"))
    return model


def compute_probabilities(weights: Weights, options: Sequence[Features]) -> list[float]:
    scores = [sum(map(weights.get, option, repeat(0.0))) for option in options]
    max_score = max(scores)
    exponentials = [math.exp(score - max_score) for score in scores]
    total = sum(exponentials)
    return [exponential / total for exponential in exponentials]


def choose_option(weights: Weights, options: Sequence[Features]) -> int:
    """Return the index of the most probable option."""
    probabilities = compute_probabilities(weights, options)
    return probabilities.index(max(probabilities))


def choose_label(options: Sequence[LabelOption], weights: Weights) -> str:
    return options[choose_option(weights, [option.features for option in options])].label


def get_bucket(value: float, limits: Sequence[float] = (0, 1, 2, 4, 8)) -> str:
    """Return a feature value that names the first of `limits` that `value` does not exceed."""
    index = bisect_left(limits, value)
    return str(limits[index]) if index < len(limits) else "more"
