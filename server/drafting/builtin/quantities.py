"""Chooses a task's final quantity among the measurements that were spoken around it."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import reduce

from drafting.builtin.context import Context
from drafting.builtin.corrections import apply_corrections, list_restatements
from drafting.builtin.model import Features, Weights, compute_probabilities
from drafting.builtin.ownership import belongs_elsewhere, is_size_of_other
from drafting.builtin.quantity_features import (
    Pair,
    classify_fit,
    describe_absence,
    describe_measurement,
    describe_reading,
    describe_sequence,
    is_product_size,
)
from drafting.builtin.readings import Reading, combine_readings
from drafting.builtin.spoken_measurements import (
    ANOTHER,
    SpokenMeasurement,
    list_measurements,
    list_readings,
)
from drafting.builtin.tasks import Task
from drafting.parsing.terms import get_term

# Leaving out a stated quantity is the more common mistake, so "none" must win clearly.
ABSENCE_WEIGHT = 0.4


@dataclass(frozen=True, slots=True)
class QuantityOption:
    """Without a `reading`, no quantity was stated."""

    reading: Reading | None
    source: SpokenMeasurement | None
    features: Features


@dataclass(frozen=True, slots=True)
class Quantity:
    reading: Reading | None
    source: SpokenMeasurement | None
    probability: float


def can_measure(task: Task, context: Context, spoken: SpokenMeasurement, reading: Reading) -> bool:
    """Return whether the unit suits the task. An unusual one must be spoken right at the task."""
    relation = spoken.relation
    if belongs_elsewhere(task, context, spoken):
        return False
    is_strict = context.is_dictation or reading.unit not in task.work_object.units
    if is_strict and is_size_of_other(task, context, spoken, reading):
        return False
    is_fixture = task.work_object.units == ("each",) and task.stage in ("install", "")
    if reading.method in ("area", "perimeter") and (is_fixture or is_product_size(spoken)):
        return False
    following = get_term(spoken.sentence.terms, spoken.position + 1).object_name
    if (
        following
        and following.is_plural
        and spoken.measurement.unit is None
        and reading.unit != "each"
    ):
        return spoken.measurement.kind == "dimensions"
    is_adjacent = 0 <= relation.sentence_distance <= 2 and relation.intervening_count <= 1
    if task.work_object.units == ("each",) and task.stage != "repair":
        is_adjacent &= relation.is_on_topic
    is_usual = reading.unit in task.work_object.units
    return is_usual or (is_adjacent and reading.unit not in ("day", "gal"))


def list_combinations(
    spoken: SpokenMeasurement, reading: Reading, earlier: Sequence[Pair]
) -> Iterator[Reading]:
    """Yield the sums, differences and products that `reading` makes with those before it."""
    cues, terms = spoken.cue_categories, spoken.sentence.terms
    same_unit = [(source, other) for source, other in earlier if other.unit == reading.unit]
    in_sentence = [other for source, other in same_unit if source.sentence is spoken.sentence]
    if in_sentence:
        yield reduce(
            lambda total, other: combine_readings(total, other, "sum"), [*in_sentence, reading]
        )
    on_topic = [other for source, other in same_unit if source.relation.is_on_topic]
    if on_topic and ("increment" in cues or spoken.measurement is ANOTHER):
        yield combine_readings(on_topic[-1], reading, "increment")
    if on_topic and "decrement" in cues and on_topic[-1].value > reading.value:
        yield combine_readings(on_topic[-1], reading, "difference")
    counts = [
        other
        for source, other in earlier
        if other.unit == "each" and spoken.sentence.index - source.sentence.index <= 2
    ]
    is_length_of_each = (
        spoken.measurement.kind == "size" and get_term(terms, spoken.position - 1).measurement
    )
    is_per_item = get_term(terms, spoken.position + 1).text in ("each", "apiece", "per")
    if counts and (is_length_of_each or is_per_item):
        yield combine_readings(counts[-1], reading, "product")


def narrow_options(task: Task, options: Sequence[QuantityOption]) -> list[QuantityOption]:
    """Return the options that remain when the wording names the source, or else no option.

    "Six outlets" takes its own count or a later one, and a surface the size in its own sentence.
    "Same footage" takes the one before it.
    """
    anchor, count = task.anchor, task.anchor.count
    pairs = [(option, option.source) for option in options if option.source]
    if (
        count
        and count.kind == "amount"
        and (count.unit or anchor.name.is_plural or count.values[0] > 10)
    ):
        own = [option for option, source in pairs if source.measurement is count]
        is_partitive = count.unit is None and not anchor.name.is_plural
        if is_partitive:
            return own[:1]
        return own and own + [
            option
            for option, source in pairs
            if source.offset > anchor.offset and (source.relation.is_on_topic or source.revisit)
        ]
    own_sizes = [
        option
        for option, source in pairs
        if source.sentence is anchor.sentence
        and source.measurement.is_surface
        and option.reading
        and classify_fit(task, source, option.reading) == "unit"
    ]
    adjacent_sizes = [
        option
        for option in own_sizes
        if option.source
        and option.source.relation.is_on_topic
        and option.source.offset > anchor.offset
    ]
    # In "carpet in the den and plank elsewhere, 600 square feet" the size is not the carpet's.
    has_own_area = any(term.area for term in anchor.sentence.terms[anchor.position :])
    if own_sizes := adjacent_sizes or ([] if has_own_area else own_sizes):
        return own_sizes + [
            option
            for option, source in pairs
            if source.sentence.index > anchor.sentence.index
            and (source.relation.is_on_topic or source.revisit)
        ]
    has_number = any(term.measurement for term in anchor.sentence.terms)
    if "same_quantity" in anchor.sentence.cue_categories and not has_number:
        earlier = [
            (option, source)
            for option, source in pairs
            if source.offset < anchor.offset
            and source.measurement.kind != "size"
            and (source.measurement.unit or source.measurement.is_surface)
        ]
        return [option for option, source in earlier if source is earlier[-1][1]]
    return []


def list_quantity_options(task: Task, context: Context) -> list[QuantityOption]:
    measurements = list_measurements(task, context)
    pairs = [
        (spoken, reading)
        for spoken in measurements
        for reading in list_readings(task, context, spoken)
    ]
    usable_pairs = [pair for pair in pairs if can_measure(task, context, *pair)]
    features_by_source = {
        spoken: describe_measurement(task, context, spoken) for spoken in dict(usable_pairs)
    }
    nearest_by_fit: dict[str, SpokenMeasurement] = {}
    for spoken, reading in sorted(
        usable_pairs, key=lambda pair: pair[0].relation.weighted_distance
    ):
        nearest_by_fit.setdefault(classify_fit(task, spoken, reading), spoken)
    options = []
    restatements = {
        spoken: list_restatements(task, context, spoken.sentence, spoken.position)
        for spoken in features_by_source
    }
    for spoken, reading in usable_pairs:
        earlier = [pair for pair in pairs if pair[0].offset < spoken.offset]
        later = [pair for pair in usable_pairs if pair[0].offset > spoken.offset]
        fit = classify_fit(task, spoken, reading)
        features = [
            *features_by_source[spoken],
            *describe_sequence((spoken, reading), earlier, later),
            f"fit={fit}&nearest={nearest_by_fit[fit] is spoken}",
        ]
        for variant in [reading, *list_combinations(spoken, reading, earlier)]:
            corrected = apply_corrections(task, variant, restatements[spoken])
            variant_features = [*features, *describe_reading(task, context, spoken, variant)]
            options.append(QuantityOption(corrected, spoken, variant_features))
    absence = QuantityOption(None, None, describe_absence(task, context))
    return narrow_options(task, options) or [absence, *options]


def choose_quantity(task: Task, options: Sequence[QuantityOption], weights: Weights) -> Quantity:
    """Return the most probable quantity. Options that agree on it pool their probability."""
    probabilities = compute_probabilities(weights, [option.features for option in options])
    totals: defaultdict[tuple[float, str] | None, float] = defaultdict(float)
    best_options = {}
    # A singular object without a number counts as one, so its absence is no omission.
    absence_key = (1, "each") if task.is_single else None
    for probability, option in sorted(
        zip(probabilities, options, strict=True), key=lambda pair: pair[0]
    ):
        key = (option.reading.value, option.reading.unit) if option.reading else absence_key
        totals[key] += probability
        best_options[key] = option
    best_key = max(totals, key=lambda key: totals[key] * (1 if key else ABSENCE_WEIGHT))
    return Quantity(best_options[best_key].reading, best_options[best_key].source, totals[best_key])
