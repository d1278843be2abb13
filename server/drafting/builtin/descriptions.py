"""Writes a task as one line of a scope of work."""

from collections.abc import Sequence

from drafting.builtin.context import Context, get_main_mentions
from drafting.builtin.mentions import Mention
from drafting.builtin.tasks import Task
from drafting.lexicon.entries import Action, Modifier
from drafting.lexicon.tables import ACTIONS

MAX_WORD_COUNT = 14
MAX_VERB_COUNT = 3
MODIFIER_ORDER = (
    "condition", "size", "dimensions", "color", "finish", "style", "material", "position", "area", "noun"
)  # fmt: skip
SELECTION_KINDS = frozenset(["size", "dimensions", "color", "finish", "style", "material"])
EXISTING_DETERMINERS = frozenset(["this", "that", "these", "those"])
PLACE_PREPOSITIONS = frozenset(
    "at behind under over above around along on in by near between below with for".split()
)
SELF_DEMOLISHING_TRADES = frozenset(["Painting", "Drywall", "Roofing", "Landscaping", "General"])


def join_words(words: Sequence[str]) -> str:
    return " and ".join(filter(None, [", ".join(words[:-1]), words[-1]]))


def list_loose_modifiers(task: Task, context: Context) -> list[Modifier]:
    """Return the selections that follow the task on their own: "New faucet. Brushed nickel."."""
    anchor = task.anchor
    modifiers = []
    for sentence in context.sentences[anchor.sentence.index : anchor.sentence.index + 3]:
        if sentence is not anchor.sentence and (
            sentence.is_question or sentence.cue_categories & {"negation", "refusal"}
        ):
            break
        for position, term in enumerate(sentence.terms):
            offset = sentence.offset + position
            if (
                term.modifier
                and term.modifier.kind in SELECTION_KINDS
                and offset > anchor.offset
                and offset not in context.noun_phrase_offsets
                and context.relate(task, sentence, position).is_on_topic
            ):
                modifiers.append(term.modifier)
    return modifiers


def format_modifiers(modifiers: Sequence[Modifier], noun: str) -> list[str]:
    """Order the modifiers as English does, with at most two of a kind and none repeated."""
    texts: list[str] = []
    for kind in MODIFIER_ORDER:
        candidates = dict.fromkeys(modifier.text for modifier in modifiers if modifier.kind == kind)
        limit = 2 if kind in ("style", "noun", "finish") else 1
        spoken = f" {' '.join(texts)} {noun} ".lower()
        texts += [text for text in candidates if f" {text.lower()} " not in spoken][:limit]
    return texts


def format_noun_phrase(mention: Mention, modifiers: Sequence[Modifier]) -> str:
    return " ".join([*format_modifiers(modifiers, mention.name.text), mention.name.text])


def get_own_modifiers(mention: Mention) -> list[Modifier]:
    """Return the modifiers without a repeat of the item's area or the size of a whole room."""
    return [
        modifier
        for modifier in mention.modifiers
        if not (modifier.kind == "area" and modifier.text.lower() in mention.area.lower())
        or mention.name.text in ("door", "doors", "floor", "boards")
    ]


def find_complement(task: Task, context: Context) -> str:
    """Return the phrase that follows the noun in "outlet behind the fridge"."""
    for mention in [task.anchor, *task.companions[-1:], *get_main_mentions(task)[:1]]:
        following = context.get_next_mention(mention)
        if (
            following
            and following.preposition in PLACE_PREPOSITIONS
            and following.start - mention.position == 2
            and following.origin == "noun"
            and following not in task.mentions
            and not following.has_named_action
            and following.sentence.terms[following.position].area is None
        ):
            return f"{following.preposition} {format_noun_phrase(following, following.modifiers)}"
    return ""


def get_named_mention(task: Task) -> Mention:
    """Return the mention that names the task's object best."""
    mentions = [task.anchor, *task.mentions]
    named = [mention for mention in mentions if mention.name.work_object is task.work_object]
    return next(
        (mention for mention in named if mention.origin == "noun"), [*named, task.anchor][0]
    )


def describe_object(task: Task, context: Context, action: Action) -> tuple[str, str]:
    """Return the noun phrase and the suffix that holds the selections for new work."""
    anchor, named = task.anchor, get_named_mention(task)
    replacement = next((mention for mention in task.mentions if mention.replaces), None)
    loose = list_loose_modifiers(task, context)
    if replacement and replacement.replaces and replacement.replaces.name.text:
        old = replacement.replaces.antecedent or replacement.replaces
        new_phrase = format_noun_phrase(replacement, [*replacement.modifiers, *loose])
        new_phrase = new_phrase.removesuffix(f" {old.name.work_object.name}")
        return format_noun_phrase(old, get_own_modifiers(old)), f" with {new_phrase}"
    earlier = [
        m for m in get_main_mentions(task) if m.offset < anchor.offset or m is anchor.antecedent
    ]
    later = [
        m
        for m in get_main_mentions(task)
        if 0 < m.sentence.index - anchor.sentence.index <= 4
        or (m.sentence is anchor.sentence and m.offset > anchor.offset)
    ]
    own = [modifier for mention in (anchor, named) for modifier in get_own_modifiers(mention)]
    following = [modifier for mention in later for modifier in get_own_modifiers(mention)]
    preceding = [modifier for mention in earlier for modifier in get_own_modifiers(mention)]
    if task.stage in ("install", "") and action.family != "finish":
        is_old = named is not anchor and named.determiner in EXISTING_DETERMINERS
        if is_old:
            own = get_own_modifiers(anchor)
        wanted = [
            modifier
            for mention in earlier
            if mention.origin in ("material", "ellipsis")
            and mention.determiner not in EXISTING_DETERMINERS
            for modifier in mention.modifiers
        ]
        modifiers = [*own, *loose, *following, *wanted]
        if action.family != "replace":
            modifiers = [modifier for modifier in modifiers if modifier.kind != "condition"]
        return format_noun_phrase(named, modifiers), ""
    phrase = format_noun_phrase(named, [*own, *preceding])
    if action.family not in ("finish", "seal"):
        return phrase, ""
    finishes = [m for m in loose if m.kind in ("color", "finish") or "coat" in m.text]
    return phrase, "".join(f", {text}" for text in format_modifiers(finishes, phrase)[::-1])


def write_description(task: Task, actions: Sequence[Action], context: Context) -> str:
    phrase, suffix = describe_object(task, context, actions[-1])
    nouns = dict.fromkeys([phrase, *(format_noun_phrase(m, m.modifiers) for m in task.companions)])
    is_new = task.anchor.is_new and actions[-1].family == "install"
    verbs = join_words([action.verb.lower() for action in actions]).capitalize()
    description = f"{verbs}{' new' * is_new} {join_words(list(nouns)[:3])}"
    for addition in (f" {find_complement(task, context)}".rstrip(), suffix):
        if len((description + addition).split()) <= MAX_WORD_COUNT:
            description += addition
    return description
