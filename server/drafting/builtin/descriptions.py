"""Writes a task as one line of a scope of work."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from drafting.builtin.actions import list_stated_actions
from drafting.builtin.context import Context, get_main_mentions
from drafting.builtin.mentions import SELECTION_KINDS, Mention
from drafting.builtin.modifiers import (
    find_alternatives,
    find_tiled_surface,
    format_modifiers,
    get_own_modifiers,
    is_owner_supplied,
    list_finishes,
    list_loose_modifiers,
    list_modifiers_of_existing,
    list_modifiers_of_new,
    list_new_materials,
)
from drafting.builtin.tasks import Task
from drafting.lexicon.entries import Action, Modifier, WorkObject
from drafting.lexicon.inflection import join_words
from drafting.lexicon.tables import ACTIONS

MAX_WORD_COUNT = 15
MAX_NOUN_COUNT = 3
MAX_JOINED_TERM_DISTANCE = 60
PLACE_PREPOSITIONS = frozenset(
    [
        "at",
        "behind",
        "under",
        "over",
        "above",
        "around",
        "along",
        "on",
        "in",
        "by",
        "near",
        "between",
        "below",
        "with",
        "for",
    ]
)
# After these verbs the selections follow the noun: "Tile surround in white subway".
SELECTION_PREPOSITIONS = {"Tile": "in", "Carpet": "in", "Upgrade": "to", "Insulate": "with"}
NOUNS_BY_VERB = {"Hang drywall on": "drywall", "Insulate": "insulation", "Waterproof": "membrane"}
SUPPLY_FAMILIES = frozenset(["install", "replace", "tile", "carpet", "drywall", "insulate"])


@dataclass(frozen=True, slots=True)
class ScopeLine:
    """A line in parts: "Replace" + "outlet" + " behind refrigerator" + ", white"."""

    verbs: str
    noun_phrase: str
    complement: str
    suffix: str
    family: str
    work_object: WorkObject
    offset: int
    is_accessory: bool
    is_verb_spoken: bool

    @property
    def text(self) -> str:
        return append_within_limit(
            f"{self.verbs} {self.noun_phrase}", [self.complement, self.suffix]
        )


def append_within_limit(text: str, additions: Sequence[str]) -> str:
    for addition in additions:
        if len((text + addition).split()) <= MAX_WORD_COUNT:
            text += addition
    return text


def format_noun_phrase(mention: Mention, modifiers: Sequence[Modifier]) -> str:
    return " ".join([*format_modifiers(modifiers, mention.name.text), mention.name.text])


def find_complement(task: Task, context: Context) -> str:
    """Return the phrase that follows the noun in "outlet behind the fridge"."""
    for mention in [*task.companions[-1:], task.anchor, *get_main_mentions(task)[:1]]:
        following = context.get_next_mention(mention)
        if (
            following
            and following.preposition in PLACE_PREPOSITIONS
            and 2 <= following.start - mention.position <= 3
            and mention.sentence.terms[following.start - 1].text == following.preposition
            and mention.sentence.terms[mention.position + 1].text not in (",", "and")
            and following.origin == "noun"
            and following.name.work_object is not task.work_object
            and not (
                following.has_named_action
                or following.is_new
                or following.name.text in ("house", "room")
            )
        ):
            phrase = format_noun_phrase(following, get_own_modifiers(following))
            each = "each " if following.determiner in ("each", "every") else ""
            return f" {following.preposition} {each}{phrase}"
    recipient = task.anchor.recipient
    return f" at {format_noun_phrase(recipient, get_own_modifiers(recipient))}" if recipient else ""


def get_named_mention(task: Task) -> Mention:
    """Return the mention that names the task's object best."""
    named = [m for m in [task.anchor, *task.mentions] if m.name.work_object is task.work_object]
    return next(
        (mention for mention in named if mention.origin == "noun"), [*named, task.anchor][0]
    )


def describe_replacement(task: Task, context: Context) -> str | None:
    """Return "laminate countertops with quartz" if both the old and the new object were named."""
    new = next((mention for mention in task.mentions if mention.replaces), None)
    if new is None or new.replaces is None:
        return None
    old = next((m for m in task.mentions if m.offset == new.replaces.offset), task.mentions[0])
    old = old.antecedent or old
    new_phrase = format_noun_phrase(new, [*new.modifiers, *list_loose_modifiers(task, context)])
    if new.origin != "noun" and new.name.work_object is old.name.work_object:
        new_phrase = new_phrase.removesuffix(new.name.text).strip()
        if new_phrase and all(modifier.kind != "material" for modifier in new.modifiers):
            new_phrase += " model"
    old_phrase = format_noun_phrase(old, get_own_modifiers(old))
    return f"{old_phrase} with {new_phrase}" if new_phrase and new_phrase != old_phrase else None


def list_nouns(task: Task, phrase: str) -> list[str]:
    """Return `phrase` and its companions, without repeating a word: "carpet and pad"."""
    nouns = [phrase]
    for companion in task.companions:
        noun = format_noun_phrase(companion, get_own_modifiers(companion))
        nouns.append(noun.removeprefix(f"{task.anchor.name.text} "))
    return list(dict.fromkeys(nouns))[:MAX_NOUN_COUNT]


def split_selections(
    task: Task, action: Action, modifiers: Sequence[Modifier]
) -> tuple[list[Modifier], str]:
    """Return the modifiers that precede the noun, and the " with quartz" that follows it."""
    preposition = SELECTION_PREPOSITIONS.get(action.verb)
    selections = [item for item in modifiers if preposition and item.kind in SELECTION_KINDS]
    if action.verb == "Replace" and not any(mention.replaces for mention in task.mentions):
        preposition, selections = "with", list_new_materials(task, modifiers)
    if not selections or task.work_object.name == "tile":
        return list(modifiers), ""
    others = [modifier for modifier in modifiers if modifier not in selections]
    return others, f" {preposition} {' '.join(format_modifiers(selections, ''))}"


def write_noun_phrase(
    task: Task, action: Action, context: Context, alternatives: Sequence[Modifier]
) -> tuple[str, str]:
    """Return the phrase that names the task's object, and the complement that follows it."""
    family, named = action.family, get_named_mention(task)
    if family in SUPPLY_FAMILIES:
        modifiers = list_modifiers_of_new(task, named, context, keeps_condition=family == "replace")
    else:
        modifiers = list_modifiers_of_existing(task, named)
    place = find_complement(task, context)
    if not place:
        modifiers += filter(None, [find_tiled_surface(task, context)])
    chosen = [modifier for modifier in modifiers if modifier not in alternatives]
    modifiers, selection = split_selections(task, action, chosen)
    if family == "install" and named.name.text in ("floor", "floors"):
        named = replace(named, name=replace(named.name, text="flooring"))
    phrase = describe_replacement(task, context) or format_noun_phrase(named, modifiers)
    if family in ("install", "replace") and is_owner_supplied(task, context):
        phrase = f"owner-supplied {phrase}"
    elif family == "install" and task.anchor.is_new:
        phrase = f"new {phrase}"
    return phrase, selection or place


def repeats_noun(action: Action, phrase: str) -> bool:
    """Return whether the line would read "Tile tile" or "Insulate insulation"."""
    return phrase.split()[-1] == NOUNS_BY_VERB.get(action.verb, action.verb.lower())


def write_scope_line(task: Task, actions: Sequence[Action], context: Context) -> ScopeLine:
    family = actions[-1].family
    alternatives = find_alternatives(task, context) if family in SUPPLY_FAMILIES else []
    phrase, complement = write_noun_phrase(task, actions[-1], context, alternatives)
    actions = [ACTIONS["Install"] if repeats_noun(action, phrase) else action for action in actions]
    finishes = list_finishes(task, context) if family in ("finish", "seal") else []
    suffixes = [
        " or ".join(item.text for item in alternatives),
        *format_modifiers(finishes, phrase)[::-1],
    ]
    if family == "replace":
        actions += [
            action for action in list_stated_actions(task) if action.verb in ("Paint", "Stain")
        ][:1]
    verbs = dict.fromkeys(verb for action in actions for verb in action.verb.lower().split(" and "))
    return ScopeLine(
        verbs=join_words(list(verbs)).capitalize(),
        noun_phrase=join_words(list_nouns(task, phrase)),
        complement=complement,
        suffix="".join(f", {text}" for text in suffixes if text),
        family=family,
        work_object=task.work_object,
        offset=task.anchor.offset,
        is_accessory=task.anchor.preposition == "with" and task.anchor.origin == "noun",
        is_verb_spoken=task.anchor.has_named_action,
    )


def combine_lines(main: ScopeLine, other: ScopeLine) -> str | None:
    """Return one line that says what both lines say, or None if `other` adds nothing."""
    first, second = sorted((main, other), key=lambda line: line.offset)
    is_same_object = first.work_object.is_related_to(second.work_object)
    if first.family == "remove" and second.family in ("install", "replace"):
        old_phrase = "" if is_same_object else f"{first.noun_phrase} with "
        return f"Replace {old_phrase}{second.noun_phrase.removeprefix('new ')}"
    are_verbs_spoken = first.is_verb_spoken and second.is_verb_spoken
    are_supplied = {first.family, second.family} <= {"install", "replace"}
    if is_same_object:
        adds_step = are_verbs_spoken and not are_supplied and first.family != second.family
        verbs = dict.fromkeys(re.split(r", | and ", f"{first.verbs}, {second.verbs.lower()}"))
        return f"{join_words(list(verbs))} {main.noun_phrase}" if adds_step else None
    is_accessory = are_supplied and other is second and second.is_accessory
    if is_accessory and other.noun_phrase.split()[-1] not in main.text:
        return f"{main.verbs} {main.noun_phrase} with {other.noun_phrase.removeprefix('new ')}"
    return None


def join_scope_lines(main: ScopeLine, lines: Sequence[ScopeLine]) -> str:
    """Return `main`, extended by the adjacent one of `lines` that says something more."""
    for line in lines:
        if line is not main and abs(line.offset - main.offset) <= MAX_JOINED_TERM_DISTANCE:
            text = combine_lines(main, line)
            if text and len(text.split()) <= MAX_WORD_COUNT:
                return append_within_limit(text, [main.suffix])
    return main.text
