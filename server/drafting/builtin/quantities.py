"""Chooses a task's final quantity among the measurements that were spoken around it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context, Relation
from drafting.builtin.corrections import apply_corrections, is_restatement
from drafting.builtin.model import Features, Weights, compute_probabilities, get_bucket
from drafting.builtin.readings import (
    Reading,
    combine_readings,
    find_ceiling_height,
    read_amount,
    read_dimensions,
    read_length_and_height,
    read_wall_area,
)
from drafting.builtin.tasks import Task
from drafting.parsing.measurements import Measurement
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_symbol, get_term

SENTENCES_BEFORE = 5
SENTENCES_AFTER = 8
ROOM_SIZE_SENTENCES_BEFORE = 30
MAX_MEASUREMENT_COUNT = 24
MAX_REVISIT_MEASUREMENT_COUNT = 4
STOCK_SIZES = frozenset(
    [
        (3, 6),
        (4, 4),
        (4, 12),
        (3, 12),
        (2, 8),
        (12, 12),
        (12, 24),
        (24, 24),
        (24, 48),
        (6, 24),
        (6, 36),
        (8, 48),
        (2, 4),
        (2, 6),
        (2, 10),
        (2, 12),
        (1, 4),
        (1, 6),
        (6, 6),
        (4, 8),
    ]
)
QUANTITY_CUES = frozenset(
    ["correction", "total", "increment", "decrement", "distribution", "price", "same_quantity"]
)
BOTH = Measurement("amount", (2,))
ANOTHER = Measurement("amount", (1,))


@dataclass(frozen=True, slots=True)
class SpokenMeasurement:
    measurement: Measurement
    sentence: Sentence
    position: int
    relation: Relation
    revisit: Task | None = None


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


def get_measurement(sentence: Sentence, position: int) -> Measurement | None:
    term = sentence.terms[position]
    following = get_term(sentence.terms, position + 1)
    if term.text in ("both", "pair", "couple") and following.text != "ways":
        return BOTH
    if term.text in ("each", "either") and following.text in ("side", "end"):
        return BOTH
    if term.text == "another" and not following.measurement:
        return ANOTHER
    measurement = term.measurement
    if (
        measurement is None
        or measurement.kind in ("other", "range")
        or min(measurement.values) <= 0
    ):
        return None
    is_length = measurement.unit in ("feet", "yards")
    return measurement if measurement.kind != "size" or is_length else None


def list_measurements(task: Task, context: Context) -> list[SpokenMeasurement]:
    sentences = context.list_nearby_sentences(task, SENTENCES_BEFORE, SENTENCES_AFTER)
    spoken = [
        SpokenMeasurement(measurement, sentence, position, context.relate(task, sentence, position))
        for sentence in sentences
        for position in range(len(sentence.terms))
        if (measurement := get_measurement(sentence, position))
    ]
    spoken.sort(key=lambda item: abs(item.relation.term_distance))
    spoken = sorted(
        spoken[:MAX_MEASUREMENT_COUNT], key=lambda item: (item.sentence.index, item.position)
    )
    for revisit in context.list_revisits(task):
        spoken += [
            SpokenMeasurement(measurement, sentence, position, relation, revisit)
            for sentence in context.list_nearby_sentences(revisit, 0, 3)
            if sentence.index > sentences[-1].index
            for position in range(len(sentence.terms))
            if (measurement := get_measurement(sentence, position))
            and (relation := context.relate(revisit, sentence, position)).intervening_count <= 1
        ][:MAX_REVISIT_MEASUREMENT_COUNT]
    if "sq ft" in task.work_object.units:
        first_index = sentences[0].index
        earlier = context.sentences[max(first_index - ROOM_SIZE_SENTENCES_BEFORE, 0) : first_index]
        sizes = [
            SpokenMeasurement(
                term.measurement, sentence, position, context.relate(task, sentence, position)
            )
            for sentence in earlier
            for position, term in enumerate(sentence.terms)
            if term.measurement and term.measurement.is_surface
        ]
        spoken = [*sizes[-2:], *spoken]
    return spoken


def is_room_walls(task: Task) -> bool:
    return task.work_object.name == "wall" and task.anchor.name.is_plural


def list_readings(task: Task, context: Context, spoken: SpokenMeasurement) -> Iterator[Reading]:
    measurement = spoken.measurement
    if measurement.kind != "dimensions":
        yield from read_amount(measurement, task.work_object.units)
        yield from read_length_and_height(spoken.sentence, spoken.position)
        return
    if measurement.unit == "face":
        yield from read_dimensions(measurement.values, "wall")
        return
    if is_room_walls(task) or task.work_object.name == "wallpaper":
        index = spoken.sentence.index
        nearby = context.sentences[max(index - 12, 0) : index + 4]
        height = find_ceiling_height(sorted(nearby, key=lambda other: abs(other.index - index)))
        yield from read_wall_area(measurement.values, height)
    if not is_room_walls(task):
        yield from read_dimensions(measurement.values, task.work_object.name)


def can_measure(task: Task, spoken: SpokenMeasurement, reading: Reading) -> bool:
    """Return whether the unit suits the task. An unusual one must be spoken right at the task."""
    relation = spoken.relation
    is_adjacent = 0 <= relation.sentence_distance <= 2 and relation.intervening_count <= 1
    is_usual = reading.unit in task.work_object.units
    return is_usual or (
        is_adjacent and reading.unit not in ("day", "gal") and spoken.revisit is None
    )


def list_cues_near(spoken: SpokenMeasurement) -> set[str]:
    return {
        cue.category
        for cue in spoken.sentence.cues
        if cue.category in QUANTITY_CUES and -5 <= cue.position - spoken.position <= 3
    }


def describe_measurement(task: Task, context: Context, spoken: SpokenMeasurement) -> list[str]:
    relation, sentence, position = spoken.relation, spoken.sentence, spoken.position
    terms, measurement = sentence.terms, spoken.measurement
    kind = f"{measurement.kind}_{measurement.unit is not None}"
    mentions = context.list_mentions_in(sentence)
    holder = next((m for m in mentions if m.start <= position < m.position), None)
    holder_role = "none"
    if holder:
        is_own = context.task_by_mention[holder] is task
        holder_role = (
            f"{'own' if is_own else 'other'}_{holder.count is measurement}_{holder.name.is_plural}"
        )
        if not is_own and holder.count is measurement:
            other = context.task_by_mention[holder]
            holder_role += (
                f"_{bool(other.stage)}_{get_bucket(abs(relation.sentence_distance), (0, 1))}"
            )
    previous_task = context.get_topic_at(sentence.offset + position)
    is_same_room = previous_task is None or is_same_area(previous_task.area, task.area)
    symbols = [get_symbol(get_term(terms, position + step)) for step in (-2, -1, 1, 2)]
    features = [
        f"relation={relation.label}",
        f"relation={relation.label}&kind={kind}",
        f"direction={relation.direction}&terms={get_bucket(abs(relation.term_distance), (2, 4, 8, 16, 32, 64))}",
        f"direction={relation.direction}&intervening={get_bucket(relation.intervening_count)}",
        f"holder={holder_role}",
        f"holder={holder_role}&kind={kind}",
        f"same_room={is_same_room}&kind={kind}",
        f"via_anchor={relation.mention is task.anchor}",
        f"before_anchor={sentence.index < task.anchor.sentence.index}&kind={kind}",
        f"via_location={relation.mention.is_location}",
        f"is_one={terms[position].text == 'one'}",
        f"word={terms[position].text if measurement in (BOTH, ANOTHER) else ''}",
        f"previous={symbols[1]}",
        f"previous_two={symbols[0]} {symbols[1]}",
        f"next={symbols[2]}",
        f"next_two={symbols[2]} {symbols[3]}",
        f"question={sentence.is_question}",
        f"restatement={is_restatement(sentence, position)}&revisit={spoken.revisit is not None}",
        f"kind={measurement.kind}",
        f"speaker={context.speakers[sentence.index]}",
        f"length={get_bucket(len(terms), (2, 4, 8))}&on_topic={relation.is_on_topic}&kind={kind}",
        f"other_topics={any(context.task_by_mention[m] is not task and not m.is_location for m in mentions)}&same={relation.sentence_distance == 0}",
    ]
    if measurement.kind == "dimensions":
        is_modifier = bool(holder and holder.count is not measurement) or symbols[2] == "<modifier>"
        features.append(f"stock_size={measurement.values in STOCK_SIZES}&modifier={is_modifier}")
    if spoken.revisit:
        revisit = spoken.revisit
        features = [
            f"revisit&{feature}" if feature.startswith(("relation", "direction")) else feature
            for feature in features
        ]
        features += [
            "revisit",
            f"revisit&same_area={is_same_area(revisit.area, task.area)}",
            f"revisit&stage={bool(revisit.stage)}",
            f"revisit&probability={get_bucket(context.probabilities[revisit], (0.2, 0.5))}",
            f"revisit&determiner={revisit.anchor.determiner}",
            *(
                f"revisit&cue={category}"
                for category in sentence.cue_categories | revisit.anchor.sentence.cue_categories
            ),
        ]
    if any(
        "same_quantity" in mention.sentence.cue_categories or mention.origin == "repeated"
        for mention in task.mentions
    ):
        features.append(f"same_quantity&direction={relation.direction}&kind={kind}")
    if previous_task and previous_task is not task:
        other = previous_task.work_object
        features.append(
            f"topic_probability={get_bucket(context.probabilities[previous_task], (0.5, 0.8))}&direction={relation.direction}"
        )
        features.append(
            f"topic_accepts_unit={measurement.unit in other.units}&{kind}&direction={relation.direction}"
        )
        features.append(f"topic_related={other.is_related_to(task.work_object)}")
        features.append(f"topic_trade={other.trade == task.work_object.trade}&kind={kind}")
        features.append(
            f"topic_has_stage={bool(previous_task.stage)}&direction={relation.direction}"
        )
        features.append(f"topic_unit={other.units[:1] == task.work_object.units[:1]}&kind={kind}")
    if sentence.index and "price" in context.sentences[sentence.index - 1].cue_categories:
        features.append(f"follows_price&kind={kind}")
    for category in list_cues_near(spoken):
        features += [f"cue={category}", f"cue={category}&on_topic={relation.is_on_topic}"]
    return features


def describe_reading(task: Task, spoken: SpokenMeasurement, reading: Reading) -> list[str]:
    work_object = task.work_object
    units = work_object.units
    unit_rank = units.index(reading.unit) if reading.unit in units else "foreign"
    minimum, maximum = work_object.plausible_range or (0, 1000)
    is_plural = any(mention.name.is_plural for mention in task.mentions)
    return [
        f"method={reading.method}",
        f"method={reading.method}&on_topic={spoken.relation.is_on_topic}",
        f"method={reading.method}&trade={work_object.trade}",
        f"unit_rank={unit_rank}&spoken={spoken.measurement.unit is not None}",
        f"unit={reading.unit}&spoken={spoken.measurement.unit}",
        f"unit={reading.unit}&default={units[:1]}",
        f"unit={reading.unit}&plural={is_plural}&one={reading.value == 1}",
        f"unit={reading.unit}&size={get_bucket(reading.value, (1, 2, 6, 20, 50, 200, 1000))}",
        f"unit={reading.unit}&stage={task.stage}",
        f"plausible={minimum <= reading.value <= maximum}",
        *(f"method={reading.method}&cue={category}" for category in list_cues_near(spoken)),
    ]


def list_combinations(
    spoken: SpokenMeasurement,
    reading: Reading,
    earlier: Sequence[tuple[SpokenMeasurement, Reading]],
) -> Iterator[tuple[Reading, str]]:
    """Yield the sums and products that `reading` makes with the readings before it."""
    cues = list_cues_near(spoken)
    same_unit = [(source, other) for source, other in earlier if other.unit == reading.unit]
    in_sentence = [other for source, other in same_unit if source.sentence is spoken.sentence]
    if in_sentence:
        total = in_sentence[0]
        for other in [*in_sentence[1:], reading]:
            total = combine_readings(total, other, "sum")
        yield total, "list"
    on_topic = [other for source, other in same_unit if source.relation.is_on_topic]
    if on_topic and ("increment" in cues or spoken.measurement is ANOTHER):
        yield combine_readings(on_topic[-1], reading, "sum"), "increment"
    if on_topic and "decrement" in cues and on_topic[-1].value > reading.value:
        yield combine_readings(on_topic[-1], reading, "difference"), "decrement"
    counts = [
        other
        for source, other in earlier
        if other.unit == "each" and spoken.sentence.index - source.sentence.index <= 2
    ]
    is_length_of_each = (
        spoken.measurement.kind == "size"
        and get_term(spoken.sentence.terms, spoken.position - 1).measurement
    )
    is_per_item = get_term(spoken.sentence.terms, spoken.position + 1).text in (
        "each",
        "apiece",
        "per",
        "a",
    )
    if counts and (is_length_of_each or ("distribution" in cues and is_per_item)):
        product = combine_readings(counts[-1], reading, "product")
        yield product, "distribution"


def list_quantity_options(task: Task, context: Context) -> list[QuantityOption]:
    work_object = task.work_object
    is_plural = any(mention.name.is_plural for mention in task.mentions)
    absent_features = [
        "none",
        f"none&unit={work_object.units[:1]}&plural={is_plural}",
        f"none&stage={task.stage}",
        f"none&trade={work_object.trade}",
        f"none&determiner={task.anchor.determiner}",
        f"none&range={context.find_range(task) is not None}",
    ]
    options = [QuantityOption(None, None, absent_features)]
    readings = [
        (spoken, reading)
        for spoken in list_measurements(task, context)
        for reading in list_readings(task, context, spoken)
        if can_measure(task, spoken, reading)
    ]
    described: dict[int, list[str]] = {}
    for index, (spoken, reading) in enumerate(readings):
        if id(spoken) not in described:
            described[id(spoken)] = describe_measurement(task, context, spoken)
        features = list(described[id(spoken)])
        earlier = [pair for pair in readings[:index] if pair[0] is not spoken]
        later = [
            (source, other)
            for source, other in readings[index + 1 :]
            if source is not spoken and other.unit == reading.unit
        ]
        later_on_topic = [
            source
            for source, other in later
            if source.relation.is_on_topic and other.value != reading.value
        ]
        earlier_on_topic = [
            other
            for source, other in earlier
            if source.relation.is_on_topic and other.unit == reading.unit
        ]
        features.append(
            f"later_on_topic={get_bucket(len(later_on_topic), (0, 1))}&on_topic={spoken.relation.is_on_topic}"
        )
        features += {
            f"later_cue={category}"
            for source in later_on_topic
            for category in list_cues_near(source)
        }
        if any(source.sentence is spoken.sentence for source in later_on_topic):
            features.append("later_in_sentence")
        if earlier_on_topic:
            ratio = reading.value / earlier_on_topic[-1].value
            features.append(
                f"ratio={get_bucket(ratio, (0.5, 0.99, 1, 1.6, 3))}&on_topic={spoken.relation.is_on_topic}"
            )
        is_total = any(
            abs(first.value + second.value - reading.value) < 0.01
            for (_, first), (_, second) in zip(earlier[-6:], earlier[-6:][1:], strict=False)
        )
        features.append(f"is_total={is_total}")
        if spoken.measurement.unit is None and reading.method == "plain":
            spoken_units = [
                other.unit
                for source, other in earlier
                if source.measurement.unit and source.relation.is_on_topic
            ]
            features.append(
                f"continues_unit={spoken_units[-1] == reading.unit if spoken_units else None}"
            )
        options.append(
            QuantityOption(reading, spoken, [*features, *describe_reading(task, spoken, reading)])
        )
        for combined, source_name in list_combinations(spoken, reading, earlier):
            combined_features = [
                *features,
                *describe_reading(task, spoken, combined),
                f"combined={source_name}",
            ]
            options.append(QuantityOption(combined, spoken, combined_features))
    return [options[0], *(correct_option(task, context, option) for option in options[1:])]


def correct_option(task: Task, context: Context, option: QuantityOption) -> QuantityOption:
    assert option.reading is not None and option.source is not None
    source = option.source
    return replace(
        option,
        reading=apply_corrections(task, context, option.reading, source.sentence, source.position),
    )


def choose_quantity(options: Sequence[QuantityOption], weights: Weights) -> Quantity:
    """Return the most probable quantity. Options that agree on it pool their probability."""
    probabilities = compute_probabilities(weights, [option.features for option in options])
    totals: dict[tuple[float, str] | None, float] = {}
    best_options: dict[tuple[float, str] | None, QuantityOption] = {}
    for probability, option in sorted(
        zip(probabilities, options, strict=True), key=lambda pair: pair[0]
    ):
        key = option.reading and (option.reading.value, option.reading.unit)
        totals[key] = totals.get(key, 0) + probability
        best_options[key] = option
    best_key = max(totals, key=lambda key: totals[key])
    return Quantity(best_options[best_key].reading, best_options[best_key].source, totals[best_key])
