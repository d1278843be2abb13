"""Describes how well a spoken measurement, read in one way, fits a task."""

from collections.abc import Iterator, Sequence

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context
from drafting.builtin.corrections import is_restatement
from drafting.builtin.model import get_bucket
from drafting.builtin.readings import Reading
from drafting.builtin.spoken_measurements import ANOTHER, BOTH, SpokenMeasurement
from drafting.builtin.tasks import Task
from drafting.lexicon.tables import LOCATION_PREPOSITIONS
from drafting.parsing.terms import get_symbol, get_term

Pair = tuple[SpokenMeasurement, Reading]

# Tile and lumber, in inches.
STOCK_SIZES = frozenset(
    [(2, 4), (2, 6), (2, 8), (2, 10), (2, 12), (1, 4), (1, 6), (3, 6), (3, 12), (4, 4), (4, 12),
     (6, 6), (6, 24), (6, 36), (8, 48), (12, 12), (12, 24), (24, 24), (24, 48)]
)  # fmt: skip


def is_plural(task: Task) -> bool:
    return any(mention.name.is_plural for mention in task.mentions)


def is_product_size(spoken: SpokenMeasurement) -> bool:
    """Return whether the measurement is that of "three by six" tile or a "six-foot" fence."""
    measurement, terms = spoken.measurement, spoken.sentence.terms
    if measurement.kind != "dimensions":
        return measurement.kind == "size"
    neighbors = [get_term(terms, spoken.position + step) for step in (-2, -1, 1)]
    is_attribute = (
        neighbors[1].text == "the"
        or neighbors[2].object_name
        or any(term.modifier and term.modifier.kind != "condition" for term in neighbors[1:])
    )
    is_narrow = (
        measurement.values[0] <= 2 or measurement.values[1] >= 4 * measurement.values[0] > 12
    )
    return measurement.values in STOCK_SIZES and bool(is_attribute or is_narrow)


def classify_fit(task: Task, spoken: SpokenMeasurement, reading: Reading) -> str:
    """Return "unit" if the spoken unit suits the task, "count" for a count of it, and so on."""
    work_object, measurement = task.work_object, spoken.measurement
    minimum, maximum = work_object.plausible_range or (0, 1000)
    if is_product_size(spoken) and reading.method in ("plain", "area"):
        return "size"
    if reading.unit not in work_object.units:
        return "foreign_count" if reading.unit == "each" else "foreign"
    if not minimum <= reading.value <= maximum:
        return "implausible"
    if measurement.unit or measurement.kind == "dimensions":
        return (
            "unit"
            if reading.unit == work_object.units[0] or measurement.unit != "feet"
            else "other_unit"
        )
    if reading.unit != "each":
        return "bare" if reading.unit == work_object.units[0] and reading.value > 12 else "small"
    return "one" if reading.value == 1 else "count" if is_plural(task) else "singular_count"


def count_rivals(task: Task, context: Context, spoken: SpokenMeasurement, unit: str) -> int:
    """Count the tasks in `unit` that stand between the task and the measurement, or next to it."""
    others = context.list_tasks_between(spoken.relation.mention.offset, spoken.offset)
    if spoken.relation.sentence_distance:
        mentions = context.list_mentions_in(spoken.sentence)
        others |= {
            context.task_by_mention[mention] for mention in mentions if not mention.is_location
        }
    return sum(
        other.work_object.units[:1] == (unit,) and context.probabilities[other] > 0.4
        for other in others - {task, spoken.revisit}
    )


def count_places(spoken: SpokenMeasurement) -> str:
    """Count the numbers of "ten on this side, nine on that side" up to `spoken`, and after it."""
    terms = spoken.sentence.terms
    positions = [
        position
        for position in spoken.sentence.measurement_positions
        if get_term(terms, position + 1).text in LOCATION_PREPOSITIONS
    ]
    if spoken.position not in positions:
        return "none"
    return f"{min(positions.index(spoken.position), 1)}_{spoken.position != positions[-1]}"


def describe_holder(task: Task, context: Context, spoken: SpokenMeasurement) -> str:
    """Describe the noun phrase that the measurement is part of, if any."""
    mentions = context.list_mentions_in(spoken.sentence)
    holder = next((m for m in mentions if m.start <= spoken.position < m.position), None)
    if holder is None:
        return "none"
    other = context.task_by_mention[holder]
    role = f"{holder.count is spoken.measurement}_{holder.name.is_plural}"
    if other in (task, spoken.revisit):
        return f"own_{role}"
    is_stairs = other.work_object.name in ("stairs", "tread")
    return f"other_{role}_{bool(other.stage)}_{is_stairs}"


def describe_measurement(task: Task, context: Context, spoken: SpokenMeasurement) -> list[str]:
    relation, sentence, position = spoken.relation, spoken.sentence, spoken.position
    terms, measurement = sentence.terms, spoken.measurement
    kind = f"{measurement.kind}_{measurement.unit is not None}"
    symbols = [get_symbol(get_term(terms, position + step)) for step in (-2, -1, 1, 2)]
    side = f"{'revisit_' if spoken.revisit else ''}{relation.direction}"
    features = [
        f"side={side}&terms={get_bucket(abs(relation.term_distance), (2, 4, 8, 16, 32, 64))}",
        f"side={side}&intervening={get_bucket(relation.intervening_count)}",
        f"same_area={is_same_area(context.route[sentence.index], task.area)}&kind={kind}",
        f"via_anchor={relation.mention is task.anchor}",
        f"via_location={relation.mention.is_location}",
        f"word={terms[position].text if measurement in (BOTH, ANOTHER) else ''}",
        f"previous={symbols[1]}",
        f"previous_two={symbols[0]} {symbols[1]}",
        f"next={symbols[2]}",
        f"next_two={symbols[2]} {symbols[3]}",
        f"question={sentence.is_question}",
        f"restatement={is_restatement(sentence, position)}&side={side}",
        f"speaker={context.speakers[sentence.index]}",
        f"length={get_bucket(len(terms), (2, 4, 8))}&on_topic={relation.is_on_topic}",
        *(f"cue={category}&side={side}" for category in spoken.cue_categories),
    ]
    if revisit := spoken.revisit:
        features += [
            f"revisit&same_area={is_same_area(revisit.area, task.area)}",
            f"revisit&stage={bool(revisit.stage)}",
            f"revisit&probability={get_bucket(context.probabilities[revisit], (0.2, 0.5))}",
            f"revisit&determiner={revisit.anchor.determiner}",
            f"revisit&same_object={revisit.work_object is task.work_object}",
        ]
    if task.anchor.origin == "repeated" or "same_quantity" in task.anchor.sentence.cue_categories:
        features.append(f"same_quantity&side={side}&kind={kind}")
    topic = context.get_topic_at(spoken.offset)
    if topic and topic not in (task, spoken.revisit):
        features.append(f"topic_related={topic.work_object.is_related_to(task.work_object)}")
        features.append(
            f"topic_stage={topic.stage == 'remove'}_{task.stage == 'remove'}&kind={kind}"
        )
    if sentence.index and "price" in context.sentences[sentence.index - 1].cue_categories:
        features.append(f"follows_price&kind={kind}")
    return features


def describe_reading(
    task: Task, context: Context, spoken: SpokenMeasurement, reading: Reading
) -> list[str]:
    work_object, relation = task.work_object, spoken.relation
    fit = classify_fit(task, spoken, reading)
    distance = get_bucket(abs(relation.sentence_distance), (0, 1, 3, 8))
    holder = describe_holder(task, context, spoken)
    rival_count = min(count_rivals(task, context, spoken, reading.unit), 2)
    side = f"{'revisit_' if spoken.revisit else ''}{relation.direction}"
    return [
        f"fit={fit}",
        f"fit={fit}&on_topic={relation.is_on_topic}",
        f"fit={fit}&side={side}&rivals={rival_count}",
        f"fit={fit}&side={side}&sentences={distance}",
        f"side={side}&relation={relation.label}",
        f"side={side}&rivals={rival_count}",
        f"holder={holder}",
        f"fit={fit}&holder={holder.split('_')[0]}",
        f"method={reading.method}",
        f"method={reading.method}&places={count_places(spoken)}",
        f"method={reading.method}&trade={work_object.trade}",
        f"unit={reading.unit}&spoken={spoken.measurement.unit}",
        f"unit={reading.unit}&default={work_object.units[:1]}",
        f"unit={reading.unit}&size={get_bucket(reading.value, (1, 2, 6, 20, 50, 200, 1000))}",
        f"unit={reading.unit}&stage={task.stage}",
        *(f"method={reading.method}&cue={category}" for category in spoken.cue_categories),
    ]


def describe_sequence(pair: Pair, earlier: Sequence[Pair], later: Sequence[Pair]) -> Iterator[str]:
    """Describe the reading among the others of its unit, which it may total or be replaced by."""
    spoken, reading = pair
    on_topic = spoken.relation.is_on_topic
    previous = [item for item in earlier if item[0].relation.is_on_topic]
    following = [
        source
        for source, other in later
        if source.relation.is_on_topic
        and other.unit == reading.unit
        and other.value not in (1, reading.value)
    ]
    yield f"later={min(len(following), 2)}&on_topic={on_topic}"
    yield from {
        f"later_cue={category}" for source in following for category in source.cue_categories
    }
    if any(source.sentence is spoken.sentence for source in following):
        yield "later_in_sentence"
    values = [other.value for _, other in previous if other.unit == reading.unit]
    if values:
        ratio = get_bucket(reading.value / values[-1], (0.5, 0.99, 1, 1.6, 3))
        yield f"ratio={ratio}&on_topic={on_topic}"
    recent = [other.value for _, other in earlier if other.unit == reading.unit][-4:]
    if any(first + second == reading.value for first in recent[:-1] for second in recent[-1:]):
        yield "is_total"
    spoken_units = [other.unit for source, other in previous if source.measurement.unit]
    if spoken.measurement.unit is None and spoken_units:
        yield f"continues_unit={spoken_units[-1] == reading.unit}"


def describe_absence(task: Task, context: Context) -> list[str]:
    return [
        "none",
        f"none&unit={task.work_object.units[:1]}&plural={is_plural(task)}",
        f"none&stage={task.stage}",
        f"none&trade={task.work_object.trade}",
        f"none&determiner={task.anchor.determiner}",
        f"none&range={context.find_range(task) is not None}",
        *(f"none&cue={category}" for category in task.anchor.sentence.cue_categories),
    ]
