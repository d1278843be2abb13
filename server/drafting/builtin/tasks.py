"""Groups the mentions of one piece of work into a candidate task."""

from bisect import bisect_left
from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass, field

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.mentions import SELECTION_KINDS, Mention
from drafting.lexicon.entries import Action, WorkObject

NEARBY_SENTENCE_DISTANCE = 6
MAX_SENTENCE_SPAN = 16
MAX_OPEN_TASK_COUNT = 30
# Families that make one line of a scope share a stage. The others are their own stage.
STAGES = {
    "replace": "install",
    "tile": "install",
    "carpet": "install",
    "drywall": "install",
    "vent": "install",
    "prepare": "finish",
    "seal": "finish",
    "reset": "repair",
    "cut": "repair",
    "level": "repair",
    "haul": "remove",
}
UNCOUNTED_NOUNS = ("hardware", "furniture", "refrigerant", "lighting")
ROOM_SURFACES = frozenset(["wall", "ceiling", "flooring", "shower wall", "shower floor"])
STAGE_PRIORITY = ("finish", "skim", "caulk", "grout", "install", "repair")


@dataclass(slots=True, eq=False)
class Task:
    """One stretch of talk about one piece of work.

    `anchor` is the first of the `mentions` that state the work most explicitly. `work_object` is
    the most specific object, such as the pendant that was first called a light. `stage` is empty
    until a mention names an action. `companions` share the task's line, as a carpet's pad does.
    """

    anchor: Mention
    work_object: WorkObject
    mentions: list[Mention]
    stage: str = ""
    companions: list[Mention] = field(default_factory=list)

    @property
    def area(self) -> str:
        return self.anchor.area

    @property
    def is_single(self) -> bool:
        """Whether the task names one countable object, and so has a quantity of one."""
        name = self.anchor.name
        return self.work_object.units[:1] == ("each",) and not (
            name.is_plural or name.text.endswith(UNCOUNTED_NOUNS)
        )

    @property
    def is_fault_only(self) -> bool:
        """Whether the task is only "the faucet drips", with no word on what to do about it."""
        anchor = self.anchor
        is_faulty = (
            anchor.speech_act == "description" and "defect" in anchor.sentence.cue_categories
        )
        return is_faulty and not self.stage

    def add(self, mention: Mention) -> None:
        self.mentions.append(mention)
        self.stage = self.stage or get_mention_stage(mention)
        if rank_mention(mention) > rank_mention(self.anchor):
            self.anchor = mention
        work_object = mention.name.work_object
        is_more_specific = self.work_object.name in work_object.parent_names
        if mention.replaces or (is_more_specific and not mention.is_location):
            self.work_object = work_object


def get_likely_trade(task: Task) -> str:
    """Return the trade that the task's verb names, as "paint" does, or else that of its object."""
    trades = [action.trade for action in task.anchor.actions if action.trade != "Demolition"]
    return next(filter(None, trades), task.work_object.trade)


def rank_mention(mention: Mention) -> tuple[bool, bool, bool, bool]:
    is_stated = not mention.sentence.is_question
    is_explicit = mention.has_named_action or mention.is_new
    return is_explicit and is_stated, is_explicit, bool(mention.actions), not mention.is_location


def get_stage(actions: Sequence[Action]) -> str:
    stages = [STAGES.get(action.family, action.family) for action in actions if action.verb]
    return next(
        (stage for stage in STAGE_PRIORITY if stage in stages), stages[-1] if stages else ""
    )


def get_mention_stage(mention: Mention) -> str:
    return get_stage(mention.actions) or ("install" if mention.is_new else "")


def is_companion(mention: Mention, is_measured: bool) -> bool:
    """Return whether the mention shares a line with the head of its list: "carpet and pad"."""
    head = mention.conjunct_of
    if head is None or mention.count or mention.determiner in ("a", "an") or head.is_location:
        return False
    stage = get_mention_stage(head)
    if not stage or mention.actions != head.actions:
        return False
    if stage in ("remove", "move"):
        return True
    first, second = head.name.work_object, mention.name.work_object
    if mention.modifiers or mention.position - head.position > 3:
        return False
    if first is second:
        return True
    if first.units[:1] != second.units[:1] or first.units[:1] == ("each",):
        return False
    # Walls, ceilings and floors differ in area, so each needs a line once there is a measurement.
    if {first.name, second.name} <= ROOM_SURFACES:
        return stage == "finish" and not is_measured
    return stage == "finish" or first.trade == second.trade


def is_other_kind(mention: Mention, task: Task) -> bool:
    """Return whether the mention states work on a sibling: a towel bar after a robe hook."""
    anchor = task.anchor
    if not (task.stage and (get_mention_stage(mention) or mention.count)):
        return False
    words, anchor_words = (
        {word.removesuffix("s") for word in item.name.text.split()} for item in (mention, anchor)
    )
    is_same_object = mention.name.work_object is anchor.name.work_object
    return is_same_object and words.isdisjoint(anchor_words)


def is_addition(mention: Mention, task: Task) -> bool:
    """Return whether the mention is "add two outlets" after "replace the outlet".

    A count in another area is further work too.
    """
    lead = [term.text for term in mention.sentence.terms[: mention.start]]
    is_counted = mention.count is not None or mention.determiner in ("a", "an")
    is_added = is_counted and bool(mention.actions) and not {"add", "also"}.isdisjoint(lead[-2:])
    is_replaced = any(action.family == "replace" for action in task.anchor.actions)
    is_other_count = (
        mention.count is not None and task.anchor.count is not None and mention.area != task.area
    )
    return (is_added and is_replaced) or is_other_count


def can_join(mention: Mention, task: Task, has_area_change: bool) -> bool:
    stage = get_mention_stage(mention)
    if (stage and task.stage and stage != task.stage) or is_addition(mention, task):
        return False
    is_later_sentence = mention.sentence is not task.anchor.sentence
    is_selection = (
        mention.determiner in ("a", "an")
        or mention.actions
        or (mention.count and mention.name.work_object is not task.work_object)
        or any(modifier.kind in SELECTION_KINDS for modifier in mention.modifiers)
    )
    if task.stage == "remove" and not stage and is_later_sentence and is_selection:
        return False
    is_area_guessed = not task.stage and task.area == task.work_object.default_area
    if (
        has_area_change and not is_area_guessed and not is_same_area(mention.area, task.area)
    ) or is_other_kind(mention, task):
        return False
    return mention.name.work_object.is_related_to(task.work_object)


def find_linked_task(mention: Mention, task_by_mention: Mapping[Mention, Task]) -> Task | None:
    """Return the task of the object that the mention replaces or refers back to."""
    if mention.replaces and mention.replaces in task_by_mention:
        return task_by_mention[mention.replaces]
    if mention.antecedent is None or mention.antecedent not in task_by_mention:
        return None
    task, stage = task_by_mention[mention.antecedent], get_mention_stage(mention)
    is_same_sentence = (
        mention.sentence is task.anchor.sentence and task.anchor.speech_act != "negated"
    )
    is_compatible = task.stage in ("", stage) or (not stage and task.stage != "remove")
    is_moved = mention.area != task.area
    return task if (is_compatible or is_same_sentence) and not is_moved else None


def group_mentions(
    mentions: Sequence[Mention], area_offsets: Sequence[int], surface_size_indexes: Set[int]
) -> list[Task]:
    """`area_offsets` holds the sorted offsets of the terms that name an area.

    `surface_size_indexes` holds the indexes of the sentences that give the size of a surface.
    """
    tasks: list[Task] = []
    open_tasks: list[Task] = []
    task_by_mention: dict[Mention, Task] = {}
    for mention in mentions:
        index = mention.sentence.index
        is_measured = not surface_size_indexes.isdisjoint(range(index - 2, index + 3))
        head = mention.conjunct_of
        if head and head in task_by_mention and is_companion(mention, is_measured):
            task_by_mention[head].companions.append(mention)
            continue
        open_tasks = [
            task
            for task in open_tasks[-MAX_OPEN_TASK_COUNT:]
            if mention.sentence.index - task.mentions[-1].sentence.index <= NEARBY_SENTENCE_DISTANCE
            and mention.sentence.index - task.anchor.sentence.index <= MAX_SENTENCE_SPAN
        ]
        area_count = bisect_left(
            area_offsets, mention.sentence.offset + len(mention.sentence.terms)
        )
        joinable_tasks = [
            task
            for task in open_tasks
            if can_join(
                mention, task, area_count > bisect_left(area_offsets, task.mentions[-1].offset)
            )
        ]
        task = find_linked_task(mention, task_by_mention) or max(
            joinable_tasks, key=lambda task: task.mentions[-1].offset, default=None
        )
        if task is None:
            task = Task(mention, mention.name.work_object, [])
            tasks.append(task)
            open_tasks.append(task)
        task.add(mention)
        task_by_mention[mention] = task
    return tasks
