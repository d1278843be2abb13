"""Adds the tasks of a template that the walkthrough did not cover."""

from collections import Counter
from collections.abc import Sequence

from drafting.lexicon.entries import WorkObject
from drafting.parsing.sentences import Sentence
from drafting.schema import MAX_DESCRIPTION_LENGTH, MAX_LABEL_LENGTH, ChecklistTask, DraftItem
from drafting.validators.subjects import Subject, read_subject

NOT_MENTIONED_REASON = "From the template, and not mentioned in the walkthrough."
NOT_AGREED_REASON = "From the template. It came up, but no work on it was agreed."
STAGES_BY_FAMILY = {
    "remove": {"remove"},
    "replace": {"remove", "install"},
    "finish": {"finish"},
    "protect": {"protect"},
    "clean": {"clean"},
}


def get_stages(subject: Subject) -> set[str]:
    """Return the stages of work that a line covers. Replacing covers removing and installing."""
    stages = [STAGES_BY_FAMILY.get(action.family, {"install"}) for action in subject.actions]
    return set().union(*stages) or {"install"}


def is_same_object(task_object: WorkObject, item_object: WorkObject) -> bool:
    return task_object.is_related_to(item_object)


def covers_task(item: DraftItem, item_subject: Subject, task_subject: Subject) -> bool:
    if not task_subject.objects:
        return bool(task_subject.words) and task_subject.words <= item_subject.words
    has_object = any(
        is_same_object(task_object, item_object)
        for task_object in task_subject.objects
        for item_object in item_subject.objects
    )
    stages = get_stages(item_subject)
    if item.is_excluded and "install" in stages:
        stages.add("remove")
    return has_object and not stages.isdisjoint(get_stages(task_subject))


def get_area(task: ChecklistTask, items: Sequence[DraftItem]) -> str:
    """Return the draft's name for the task's area: "Hall bath" for the template's "Bathroom"."""
    short_name = task.area.lower().replace("bathroom", "bath").strip()
    counts = Counter(item.area for item in items if short_name and short_name in item.area.lower())
    return counts.most_common(1)[0][0] if counts else task.area.strip() or "General"


def list_checklist_items(
    checklist: Sequence[ChecklistTask], items: Sequence[DraftItem], sentences: Sequence[Sentence]
) -> list[DraftItem]:
    """Return an assumed item for each task that no item, included or excluded, covers."""
    if not checklist:
        return []
    subjects = [(item, read_subject(item.description)) for item in items]
    descriptions = {item.description.casefold() for item in items}
    spoken_names = {
        term.object_name.work_object.name
        for sentence in sentences
        for term in sentence.terms
        if term.object_name
    }
    assumed_items = []
    for task in checklist:
        task_subject = read_subject(task.description)
        is_covered = task.description.casefold() in descriptions or any(
            covers_task(item, subject, task_subject) for item, subject in subjects
        )
        if is_covered or not task.description.strip():
            continue
        is_spoken = any(work_object.name in spoken_names for work_object in task_subject.objects)
        assumed_items.append(
            DraftItem(
                area=get_area(task, items)[:MAX_LABEL_LENGTH],
                trade=task.trade.strip()[:MAX_LABEL_LENGTH] or "General",
                description=task.description[:MAX_DESCRIPTION_LENGTH],
                flag="assumed",
                flag_reason=NOT_AGREED_REASON if is_spoken else NOT_MENTIONED_REASON,
            )
        )
    return assumed_items
