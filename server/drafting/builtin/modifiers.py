"""Collects the materials, sizes and finishes that a scope line keeps."""

from collections.abc import Sequence

from drafting.builtin.context import Context, get_main_mentions
from drafting.builtin.mentions import SELECTION_KINDS, Mention
from drafting.builtin.references import can_be_made_of
from drafting.builtin.tasks import Task
from drafting.lexicon.entries import Modifier, WorkObject
from drafting.parsing.terms import get_term

MODIFIER_ORDER = (
    "condition", "size", "dimensions", "color", "finish", "style", "material",
    "position", "area", "noun",
)  # fmt: skip
REPEATABLE_KINDS = frozenset(["style", "noun", "finish"])
EXISTING_DETERMINERS = frozenset(["this", "that", "these", "those"])
NEGATIONS = frozenset(["no", "not", "than", "like", "of"])
TILED_SURFACES = {
    "flooring": "floor",
    "wall": "wall",
    "shower wall": "shower wall",
    "backsplash": "backsplash",
}
MAX_SENTENCE_DISTANCE = 4


def format_modifiers(modifiers: Sequence[Modifier], noun: str) -> list[str]:
    """Order the modifiers as English does, with at most two of a kind and none repeated."""
    texts: list[str] = []
    for kind in MODIFIER_ORDER:
        candidates = dict.fromkeys(modifier.text for modifier in modifiers if modifier.kind == kind)
        spoken = f" {' '.join(texts)} {noun} ".lower()
        prefixes = {text.split("-")[0] for text in candidates if "-" in text}
        unspoken = [
            text
            for text in candidates
            if f" {text.lower()} " not in spoken and text not in prefixes
        ]
        texts += unspoken[: 2 if kind in REPEATABLE_KINDS else 1]
    return texts


def get_own_modifiers(mention: Mention) -> list[Modifier]:
    """Return the mention's modifiers, without a repeat of the item's area."""
    return [
        modifier
        for modifier in mention.modifiers
        if modifier.kind != "area"
        or modifier.text.lower() not in mention.area.lower()
        or mention.name.text in ("door", "doors", "floor", "boards")
    ]


def suits_object(modifier: Modifier, work_object: WorkObject) -> bool:
    """Return False for a material of other objects, such as quartz for an outlet."""
    return modifier.implied_object_name is None or can_be_made_of(work_object, modifier)


def list_loose_modifiers(task: Task, context: Context) -> list[Modifier]:
    """Return the selections that follow the task on their own: "New faucet. Brushed nickel."."""
    anchor = task.anchor
    modifiers = []
    for sentence in context.sentences[anchor.sentence.index : anchor.sentence.index + 3]:
        is_aside = sentence.is_question or sentence.cue_categories & {"negation", "refusal"}
        if is_aside and sentence is not anchor.sentence:
            continue
        for position, term in enumerate(sentence.terms):
            offset = sentence.offset + position
            if (
                term.modifier
                and term.modifier.kind in SELECTION_KINDS
                and offset > anchor.offset
                and suits_object(term.modifier, task.work_object)
                and offset not in context.noun_phrase_offsets
                and not get_term(sentence.terms, position + 1).object_name
                and get_term(sentence.terms, position - 1).text not in NEGATIONS
                and all(
                    other.verb_position != position for other in context.list_mentions_in(sentence)
                )
                and context.get_relation(task, sentence, position).is_on_topic
            ):
                modifiers.append(term.modifier)
    return modifiers


def is_existing(mention: Mention) -> bool:
    has_condition = any(modifier.kind == "condition" for modifier in mention.modifiers)
    return has_condition or mention.determiner in EXISTING_DETERMINERS


def list_modifiers_of_new(
    task: Task, named: Mention, context: Context, keeps_condition: bool
) -> list[Modifier]:
    """Return what describes the object to be installed, and not the one that it replaces."""
    anchor = task.anchor
    others = [
        mention
        for mention in get_main_mentions(task)
        if abs(mention.sentence.index - anchor.sentence.index) <= MAX_SENTENCE_DISTANCE
        and not is_existing(mention)
        and (mention.offset > anchor.offset or mention.origin != "noun" or mention is named)
    ]
    modifiers = [
        *get_own_modifiers(anchor),
        *(modifier for modifier in named.modifiers if modifier.kind in ("noun", "position")),
        *list_loose_modifiers(task, context),
        *(modifier for mention in others for modifier in get_own_modifiers(mention)),
    ]
    # "Old" and a selection that was said later describe two different objects.
    keeps_condition &= all(
        item in anchor.modifiers for item in modifiers if item.kind in SELECTION_KINDS
    )
    return [
        modifier
        for modifier in modifiers
        if not modifier.text.endswith(("coat", "coats", "sides"))
        and (keeps_condition or modifier.kind != "condition")
    ]


def list_modifiers_of_existing(task: Task, named: Mention) -> list[Modifier]:
    earlier = [
        mention for mention in get_main_mentions(task) if mention.offset < task.anchor.offset
    ]
    mentions = [task.anchor, named, *earlier[-2:]]
    return [modifier for mention in mentions for modifier in get_own_modifiers(mention)]


def list_finishes(task: Task, context: Context) -> list[Modifier]:
    # In "two coats on the siding", the coats stand for the verb.
    verb = task.anchor.sentence.terms[task.anchor.verb_position or task.anchor.position]
    return [
        modifier
        for modifier in [*filter(None, [verb.modifier]), *list_loose_modifiers(task, context)]
        if modifier.kind in ("color", "finish") or "coat" in modifier.text
    ]


def find_alternatives(task: Task, context: Context) -> list[Modifier]:
    """Return the two selections of "quartz or granite", if the talk about the task has them."""
    for sentence in context.list_nearby_sentences(task, 0, 2):
        for position, term in enumerate(sentence.terms):
            is_choice = term.text == "or" or (
                term.text == "and" and get_term(sentence.terms, position - 2).text == "between"
            )
            if not is_choice or not context.get_relation(task, sentence, position).is_on_topic:
                continue
            before = [other.modifier for other in sentence.terms[max(position - 2, 0) : position]]
            after = [other.modifier for other in sentence.terms[position + 1 : position + 5]]
            first, second = next(filter(None, before[::-1]), None), next(filter(None, after), None)
            if (
                first
                and second
                and first != second
                and any(suits_object(item, task.work_object) for item in (first, second))
                and {first.kind, second.kind} <= SELECTION_KINDS
            ):
                return [first, second]
    return []


def find_tiled_surface(task: Task, context: Context) -> Modifier | None:
    """Return the "floor" or "wall" that plain "tile" goes on, from the nearest mention of one."""
    if task.work_object.name != "tile":
        return None
    surfaces = [
        (abs(mention.offset - task.anchor.offset), TILED_SURFACES[mention.name.work_object.name])
        for sentence in context.list_nearby_sentences(task, 2, 1)
        for mention in context.list_mentions_in(sentence)
        if mention.name.work_object.name in TILED_SURFACES
    ]
    return Modifier(min(surfaces)[1], "noun") if surfaces else None


def is_owner_supplied(task: Task, context: Context) -> bool:
    return any(
        cue.category == "owner_supply" and relation.is_on_topic and relation.sentence_distance <= 1
        for cue, relation in context.list_cues(task)
    )


def list_new_materials(task: Task, modifiers: Sequence[Modifier]) -> list[Modifier]:
    """Return the selections that were given apart from the noun, if they end in a material."""
    selections = [
        modifier
        for modifier in modifiers
        if modifier.kind in SELECTION_KINDS and modifier not in task.anchor.modifiers
    ]
    return selections if any(modifier.kind == "material" for modifier in selections) else []
