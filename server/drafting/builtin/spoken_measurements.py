"""Collects the measurements that may give a task's quantity."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context, Relation
from drafting.builtin.readings import (
    Reading,
    find_ceiling_height,
    read_amount,
    read_dimensions,
    read_length_and_height,
    read_wall_area,
)
from drafting.builtin.tasks import Task
from drafting.parsing.measurements import Measurement
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

SENTENCES_BEFORE = 4
SENTENCES_AFTER = 8
ROOM_SIZE_SENTENCE_DISTANCE = 40
MAX_NEARBY_COUNT = 9
MAX_INTERVENING_COUNT = 3
MAX_ROOM_SIZE_COUNT = 3
MAX_REVISIT_COUNT = 4
QUANTITY_CUES = frozenset(
    ["correction", "total", "increment", "decrement", "distribution", "price", "same_quantity"]
)
BOTH = Measurement("amount", (2,))
ANOTHER = Measurement("amount", (1,))


@dataclass(frozen=True, eq=False)
class SpokenMeasurement:
    """`relation` is to the task, or to its `revisit` if it was spoken in later talk about it."""

    measurement: Measurement
    sentence: Sentence
    position: int
    relation: Relation
    revisit: Task | None = None

    @cached_property
    def offset(self) -> int:
        return self.sentence.offset + self.position

    @cached_property
    def cue_categories(self) -> set[str]:
        return {
            cue.category
            for cue in self.sentence.cues
            if cue.category in QUANTITY_CUES and -5 <= cue.position - self.position <= 3
        }


def get_measurement(sentence: Sentence, position: int) -> Measurement | None:
    """Return the measurement at `position` if it can be a quantity. "Both" counts as two."""
    term = sentence.terms[position]
    following = get_term(sentence.terms, position + 1)
    if term.text in ("both", "pair", "couple") and following.text != "ways":
        return BOTH
    if term.text in ("each", "either") and following.text in ("side", "end"):
        return BOTH
    if term.text == "another" and not following.measurement:
        return ANOTHER
    measurement = term.measurement
    if not measurement or measurement.kind in ("other", "range") or min(measurement.values) <= 0:
        return None
    is_length = measurement.unit in ("feet", "yards")
    return measurement if measurement.kind != "size" or is_length else None


def find_measurements(
    task: Task, context: Context, sentences: Sequence[Sentence], revisit: Task | None = None
) -> list[SpokenMeasurement]:
    return [
        SpokenMeasurement(
            measurement,
            sentence,
            position,
            context.get_relation(revisit or task, sentence, position),
            revisit,
        )
        for sentence in sentences
        for position in sentence.measurement_positions
        if (measurement := get_measurement(sentence, position))
    ]


def list_room_sizes(task: Task, context: Context) -> list[SpokenMeasurement]:
    """Return the nearest surface sizes that were given anywhere in the task's area."""
    index = task.anchor.sentence.index
    start = max(index - ROOM_SIZE_SENTENCE_DISTANCE, 0)
    sentences = [
        sentence
        for sentence in context.sentences[start : index + ROOM_SIZE_SENTENCE_DISTANCE]
        if sentence.index in context.surface_size_indexes
        and is_same_area(context.route[sentence.index], task.area)
    ]
    sizes = [
        item for item in find_measurements(task, context, sentences) if item.measurement.is_surface
    ]
    return sorted(sizes, key=lambda item: abs(item.relation.term_distance))[:MAX_ROOM_SIZE_COUNT]


def list_measurements(task: Task, context: Context) -> list[SpokenMeasurement]:
    """Return the measurements around the task, around its revisits and of its room, in order."""
    sentences = context.list_nearby_sentences(task, SENTENCES_BEFORE, SENTENCES_AFTER)
    nearby = find_measurements(task, context, sentences)
    nearby = [item for item in nearby if item.relation.intervening_count <= MAX_INTERVENING_COUNT]
    spoken = sorted(nearby, key=lambda item: abs(item.relation.term_distance))[:MAX_NEARBY_COUNT]
    for revisit in context.list_revisits(task)[:MAX_REVISIT_COUNT]:
        later = context.list_nearby_sentences(revisit, 0, 3)
        found = find_measurements(task, context, later, revisit)
        spoken += [item for item in found if item.relation.intervening_count == 0][
            :MAX_REVISIT_COUNT
        ]
    if "sq ft" in task.work_object.units:
        spoken += list_room_sizes(task, context)
    by_offset: dict[int, SpokenMeasurement] = {}
    for item in spoken:
        known = by_offset.get(item.offset)
        if known is None or (item.relation.is_on_topic and not known.relation.is_on_topic):
            by_offset[item.offset] = item
    return [by_offset[offset] for offset in sorted(by_offset)]


def is_room_walls(task: Task) -> bool:
    return task.work_object.name == "wall" and task.anchor.name.is_plural


def list_readings(task: Task, context: Context, spoken: SpokenMeasurement) -> Iterator[Reading]:
    measurement = spoken.measurement
    if measurement.kind != "dimensions":
        yield from read_amount(measurement, task.work_object.units)
        yield from read_length_and_height(spoken.sentence, spoken.position)
        return
    is_floor_plan = measurement.unit != "face"
    if is_floor_plan and (is_room_walls(task) or task.work_object.name == "wallpaper"):
        index = spoken.sentence.index
        nearby = context.sentences[max(index - 12, 0) : index + 4]
        height = find_ceiling_height(sorted(nearby, key=lambda other: abs(other.index - index)))
        yield from read_wall_area(measurement.values, height)
    if not (is_floor_plan and is_room_walls(task)):
        yield from read_dimensions(measurement.values, task.work_object.name)
