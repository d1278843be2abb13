"""Groups the mentions of one piece of work into a candidate task."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field

from drafting.builtin.areas import is_same_area
from drafting.builtin.mentions import Mention
from drafting.lexicon.entries import Action, WorkObject

NEARBY_SENTENCE_DISTANCE = 6
MAX_COMPARED_TASK_COUNT = 20
RECAP_MENTION_COUNT = 5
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
PAINTABLE_TRADES = frozenset(
    [
        "Carpentry",
        "Cabinets",
        "Windows & Doors",
        "Siding & Gutters",
        "Framing",
        "Concrete & Masonry",
    ]
)
STAGE_PRIORITY = ("finish", "skim", "caulk", "grout", "repair", "install")


@dataclass(slots=True, eq=False)
class Task:
    """`stage` is empty until a mention names an action. `companions` share the task's line."""

    area: str
    stage: str
    mentions: list[Mention]
    companions: list[Mention] = field(default_factory=list)
    inherited_verb: str = ""

    @property
    def anchor(self) -> Mention:
        """The first of the mentions that state the work most explicitly."""
        return max(self.mentions, key=rank_mention)

    @property
    def work_object(self) -> WorkObject:
        """The most specific object, such as the pendant that was first called a light."""
        named = [mention for mention in self.mentions if mention.replaces] or [self.anchor]
        work_object = named[0].name.work_object
        for mention in self.mentions:
            if work_object.name in mention.name.work_object.parent_names:
                work_object = mention.name.work_object
        return work_object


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


def is_companion(mention: Mention) -> bool:
    """Return whether the mention shares a line with the head of its list: "carpet and pad"."""
    head = mention.conjunct_of
    if head is None or mention.count or mention.determiner in ("a", "an") or head.is_location:
        return False
    stage = get_mention_stage(head)
    if not stage or mention.actions != head.actions:
        return False
    is_same_trade = mention.name.work_object.trade == head.name.work_object.trade
    return stage == "remove" or (
        is_same_trade and not mention.modifiers and mention.position - head.position <= 3
    )


def can_join(mention: Mention, task: Task, is_recap: bool) -> bool:
    stage = get_mention_stage(mention)
    if stage and task.stage and stage != task.stage:
        return False
    work_object = mention.name.work_object
    is_nearby = (
        mention.sentence.index - task.mentions[-1].sentence.index <= NEARBY_SENTENCE_DISTANCE
    )
    if not (is_recap or is_same_area(mention.area, task.area)):
        return False
    if work_object.name == task.work_object.name:
        return True
    return work_object.is_related_to(task.work_object) and (is_recap or is_nearby)


def find_recap_sentences(mentions: Sequence[Mention]) -> set[int]:
    """Return the indexes of the sentences that list objects that were discussed before."""
    known_names: set[str] = set()
    known_counts: defaultdict[int, int] = defaultdict(int)
    for mention in mentions:
        name = mention.name.work_object.name
        known_counts[mention.sentence.index] += name in known_names and not mention.preposition
        known_names.update([name, *mention.name.work_object.parent_names])
    return {index for index, count in known_counts.items() if count >= RECAP_MENTION_COUNT - 1}


def inherit_painting(tasks: Sequence[Task]) -> None:
    """Among painting tasks, read a surface without a verb ("and the doors") as more painting."""
    recent_stages: list[str] = []
    for task in tasks:
        if task.stage:
            recent_stages = [*recent_stages[-5:], task.stage]
        elif task.work_object.trade in PAINTABLE_TRADES:
            anchor = task.anchor
            has_finish = any(
                term.modifier and (term.modifier.kind == "finish" or "coat" in term.modifier.text)
                for term in anchor.sentence.terms
            )
            is_painting_job = 2 * recent_stages.count("finish") >= len(recent_stages) > 0
            if (has_finish or is_painting_job) and task.work_object.default_verb in (
                "Install",
                "Replace",
                "Build",
                "Rebuild",
                "Frame",
            ):
                task.inherited_verb = "Paint"


def group_mentions(mentions: Sequence[Mention]) -> list[Task]:
    tasks: list[Task] = []
    tasks_by_name: defaultdict[str, list[Task]] = defaultdict(list)
    task_by_mention: dict[Mention, Task] = {}
    recap_indexes = find_recap_sentences(mentions)
    for mention in mentions:
        stage = get_mention_stage(mention)
        work_object = mention.name.work_object
        names = [work_object.name, *work_object.parent_names]
        is_recap = mention.sentence.index in recap_indexes
        if not is_recap and mention.conjunct_of in task_by_mention and is_companion(mention):
            task_by_mention[mention.conjunct_of].companions.append(mention)
            continue
        related = [
            task
            for name in names
            for task in tasks_by_name[name][-MAX_COMPARED_TASK_COUNT:]
            if can_join(mention, task, is_recap)
        ]
        task = max(related, key=lambda task: task.mentions[-1].offset, default=None)
        if mention.replaces in task_by_mention:
            task = task_by_mention[mention.replaces]
        elif mention.antecedent in task_by_mention:
            antecedent_task = task_by_mention[mention.antecedent]
            if (
                antecedent_task.stage in ("", stage)
                or mention.sentence is antecedent_task.anchor.sentence
            ):
                task = antecedent_task
        if task is None:
            task = Task(mention.area, stage, [])
            tasks.append(task)
        task.mentions.append(mention)
        task.stage = task.stage or stage
        task_by_mention[mention] = task
        for name in names:
            if task not in tasks_by_name[name][-MAX_COMPARED_TASK_COUNT:]:
                tasks_by_name[name].append(task)
    inherit_painting(tasks)
    return tasks
