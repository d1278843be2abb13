"""Rules out the measurements that belong to another task or another room."""

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.context import Context
from drafting.builtin.distributions import is_distributed
from drafting.builtin.mentions import Mention
from drafting.builtin.readings import Reading, list_units
from drafting.builtin.spoken_measurements import BOTH, SpokenMeasurement
from drafting.builtin.tasks import Task
from drafting.lexicon.entries import WorkObject

# Besides flooring, the objects that have the size of their room's floor.
FLOOR_SIZED_OBJECTS = frozenset(
    ["flooring", "ceiling", "popcorn ceiling", "subfloor", "cement board", "uncoupling membrane",
     "heated floor", "room"]
)  # fmt: skip


def is_size_of_other_room(task: Task, context: Context, spoken: SpokenMeasurement) -> bool:
    area, relation = context.route[spoken.sentence.index], spoken.relation
    is_other_room = (
        not is_same_area(area, task.area) and area != context.route[task.anchor.sentence.index]
    )
    return is_other_room and not (relation.is_on_topic and relation.sentence_distance <= 1)


def is_count_of_other(
    task: Task, context: Context, spoken: SpokenMeasurement, counted: Mention
) -> bool:
    """Return whether the number before `counted` cannot be the task's count too."""
    other = context.task_by_mention[counted]
    if other.stage and other.area != task.area:
        return True
    if other in (task, spoken.revisit) or other.work_object.name in ("stairs", "tread"):
        return False
    is_stated = bool(other.stage or counted.conjunct_of) and context.probabilities[other] > 0.5
    # "A vanity with two sinks" is one vanity, but "two sinks, a faucet for each" is two faucets.
    is_one = task.is_single and not any(map(is_distributed, task.mentions))
    return (is_stated or is_one) and not other.work_object.is_related_to(task.work_object)


def belongs_elsewhere(task: Task, context: Context, spoken: SpokenMeasurement) -> bool:
    """Return whether the measurement is the size of another room, or the count of another task."""
    mentions = context.list_mentions_in(spoken.sentence)
    is_counted_list = task.anchor.count is not None and task.anchor.sentence is spoken.sentence
    others = [mention for mention in mentions if context.task_by_mention[mention] is not task]
    if is_counted_list and any(mention.count is spoken.measurement for mention in others):
        return True
    if spoken.measurement.is_surface:
        return is_size_of_other_room(task, context, spoken)
    is_both = spoken.measurement is BOTH
    if is_both and sum(mention.position == spoken.position - 1 for mention in mentions) > 1:
        return True  # "Replace both" names two objects, one of each.
    follows_removal = task.stage == "remove" and spoken.sentence.index > task.anchor.sentence.index
    for mention in mentions:
        if context.is_dictation and follows_removal and mention.is_new and mention in others:
            return True
        if mention.count is spoken.measurement or (is_both and spoken.position == mention.start):
            return is_count_of_other(task, context, spoken, mention)
    return False


def is_floor_sized(work_object: WorkObject) -> bool:
    names = {work_object.name, *work_object.parent_names}
    return work_object.trade == "Flooring" or not names.isdisjoint(FLOOR_SIZED_OBJECTS)


def can_share_size(task: Task, mention: Mention, unit: str) -> bool:
    """Return whether the task can have the size of the mention, as a pad has that of its carpet."""
    own, other = task.work_object, mention.name.work_object
    heads = [item.conjunct_of or item for item in task.mentions]
    if (mention.conjunct_of or mention) in heads or other.is_related_to(own):
        return True
    if "same_quantity" in task.anchor.sentence.cue_categories:
        return True
    if is_floor_sized(other):
        return is_floor_sized(own)
    return other.trade == own.trade and unit in ("sq ft", "square")


def is_size_of_other(
    task: Task, context: Context, spoken: SpokenMeasurement, reading: Reading
) -> bool:
    """Return whether the measurement's sentence gives it to other work: "the gutters, 140 feet"."""
    mentions = [item for item in context.list_mentions_in(spoken.sentence) if not item.is_location]
    counted = [mention for mention in mentions if mention.count is spoken.measurement]
    owners = counted or [mention for mention in mentions if mention.position < spoken.position]
    if reading.method == "walls" or not owners or can_share_size(task, owners[-1], reading.unit):
        return False
    owner_units, spoken_unit = owners[-1].name.work_object.units, spoken.measurement.unit
    units = list_units(spoken_unit, owner_units) if spoken_unit else [reading.unit]
    return not set(units).isdisjoint(owner_units)
