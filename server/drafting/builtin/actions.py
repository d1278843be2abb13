"""Decides what is done to a task's object, and which trade does it."""

from collections.abc import Sequence

from drafting.builtin.clauses import ROOM
from drafting.builtin.context import Context
from drafting.builtin.mentions import Mention
from drafting.builtin.model import LabelOption, Weights, choose_label, get_bucket
from drafting.builtin.references import is_paintable
from drafting.builtin.tasks import Task, get_likely_trade
from drafting.lexicon.entries import Action, WorkObject
from drafting.lexicon.tables import ACTIONS
from drafting.parsing.sentences import Sentence

SINGLE_VERB_FAMILIES = frozenset(["install", "remove"])
MAX_VERB_COUNT = 4
NEIGHBOR_COUNT = 6
PHYSICAL_VERBS = frozenset(
    [
        "Install",
        "Replace",
        "Remove",
        "Paint",
        "Repair",
        "Build",
        "Rebuild",
        "Frame",
        "Pour",
        "Clean",
    ]
)
FAULTS = frozenset(["leak", "crack", "rot", "chip", "nail pop", "floor squeak", "foundation crack"])
UNSPOKEN_VERBS = ("Install", "Replace", "Remove", "Paint", "Repair")


def is_painting_step(task: Task, mention: Mention, action: Action) -> bool:
    is_stated = mention.speech_act not in ("negated", "question", "conditional")
    return task.stage == "finish" and action.verb in ("Prime", "Paint") and is_stated


def list_stated_actions(task: Task) -> list[Action]:
    """Return the actions of the sentence that states the task, and any later coats of paint."""
    actions = {
        action.verb: action
        for mention in task.mentions
        for action in mention.actions
        if action.verb
        and (mention.sentence is task.anchor.sentence or is_painting_step(task, mention, action))
    }
    return list(actions.values())


def get_spoken_actions(task: Task) -> list[Action]:
    """Return the stated actions that the scope line names. Removing and installing replace."""
    actions = list_stated_actions(task)
    families = {action.family for action in actions}
    if task.work_object is ROOM and "replace" in families:
        return [ACTIONS["Remodel"]]
    is_new = any(mention.is_new for mention in task.mentions)
    is_renewed = is_new and "remove" in families
    if is_new and families == {"vent"}:
        return [ACTIONS["Install"], *actions]
    if "replace" in families or {"remove", "install"} <= families or is_renewed:
        return [next((a for a in actions if a.family == "replace"), ACTIONS["Replace"])]
    distinct = {
        action.family
        if action.family in SINGLE_VERB_FAMILIES
        else action.verb.lower().split()[-1]: action
        for action in actions
    }
    return sorted(distinct.values(), key=lambda action: action.verb == "Paint")[-MAX_VERB_COUNT:]


def is_fixture_removal(task: Task) -> bool:
    """Return whether the task is "that has to go" about an object that is usually replaced."""
    verbs = [action.verb for action in get_spoken_actions(task)]
    verb_position = task.anchor.verb_position or 0
    is_implicit = task.anchor.sentence.terms[verb_position].text.split()[-1] in (
        "go",
        "goes",
        "gone",
        "off",
        "down",
    )
    return (
        is_implicit
        and verbs == ["Remove"]
        and task.work_object.units == ("each",)
        and task.work_object.default_verb != "Remove"
    )


def needs_verb(task: Task) -> bool:
    return not get_spoken_actions(task) or is_fixture_removal(task)


def is_about_painting(
    work_object: WorkObject, neighbors: Sequence[Task], sentences: Sequence[Sentence]
) -> bool:
    has_finish = any(
        term.modifier and term.modifier.kind in ("color", "finish")
        for sentence in sentences
        for term in sentence.terms
    )
    painted_count = sum(
        other.stage == "finish" or (other.work_object.trade == "Painting" and not other.stage)
        for other in neighbors
    )
    is_part_painted = any(
        other.stage == "finish" and other.work_object.trade == work_object.trade != "Painting"
        for other in neighbors
    )
    return painted_count + has_finish >= 2 or is_part_painted


def is_painted(mention: Mention, context: Context) -> bool:
    task = context.task_by_mention.get(mention)
    return mention.name.work_object.default_verb == "Paint" or bool(task and task.stage == "finish")


def list_verb_options(task: Task, context: Context) -> list[LabelOption]:
    """List the verbs for a task that was stated without one, such as "and the spindles"."""
    anchor, work_object = task.anchor, task.work_object
    neighbors = context.list_neighbors(task, NEIGHBOR_COUNT)
    sentences = context.list_nearby_sentences(task, 0, 1)
    features = [
        "bias",
        f"default={work_object.default_verb}",
        f"trade={work_object.trade}",
        f"object={work_object.name}",
        f"job={context.main_trade}",
        f"new={anchor.is_new}",
        f"first_determiner={task.mentions[0].determiner}",
        f"finish_count={get_bucket(sum(other.stage == 'finish' for other in neighbors))}",
        f"install_count={get_bucket(sum(other.stage == 'install' for other in neighbors))}",
        *{f"cue={category}" for sentence in sentences for category in sentence.cue_categories},
        *{f"modifier={term.modifier.kind}" for s in sentences for term in s.terms if term.modifier},
        *{f"word={term.text}" for term in anchor.sentence.terms if not term.object_name},
        *{
            f"related={other.stage}"
            for other in neighbors
            if other.work_object.is_related_to(work_object)
        },
    ]
    verbs = [work_object.default_verb, *UNSPOKEN_VERBS]
    if is_fixture_removal(task):
        verbs, features = ["Remove", "Replace"], [f"removal&{feature}" for feature in features]
    elif work_object.default_verb not in PHYSICAL_VERBS or work_object.name in FAULTS:
        verbs = [work_object.default_verb]
    elif anchor.is_new:
        verbs = ["Install", "Replace"]
    elif not is_paintable(work_object):
        verbs.remove("Paint")
    elif anchor.conjunct_of and is_painted(anchor.conjunct_of, context):
        verbs = ["Paint"]
    elif "damage" in anchor.sentence.cue_categories or not is_about_painting(
        work_object, neighbors, sentences
    ):
        verbs.remove("Paint")
    if (
        task.is_fault_only
        and context.is_dictation
        and work_object.default_verb in ("Install", "Replace")
    ):
        verbs = ["Repair"]
    elif task.is_fault_only:
        verbs = [verb for verb in verbs if verb != "Install"]
    return [
        LabelOption(
            verb,
            [
                f"is_default={verb == work_object.default_verb}",
                f"is_default={verb == work_object.default_verb}&default={work_object.default_verb}",
                *(f"{verb}:{feature}" for feature in features if verb in UNSPOKEN_VERBS),
            ],
        )
        for verb in dict.fromkeys(verbs)
    ]


def choose_actions(task: Task, context: Context, weights: Weights) -> list[Action]:
    if not needs_verb(task):
        return get_spoken_actions(task)
    verb = choose_label(list_verb_options(task, context), weights)
    return [ACTIONS.get(verb) or Action(verb, "install")]


def list_trade_options(
    task: Task, actions: Sequence[Action], context: Context
) -> list[LabelOption]:
    """List the trades of the object, of the actions and of the neighboring tasks."""
    work_object, action = task.work_object, actions[-1]
    is_unknown = task.anchor.origin == "unknown"
    sources = {
        "neighbors": [get_likely_trade(other) for other in context.list_neighbors(task, 3)],
        "job": [context.main_trade],
        "action": [action.trade for action in actions if action.trade],
        "object": [work_object.trade],
    }
    if action.verb in ("Demolish", "Gut"):
        return [LabelOption("Demolition", [])]
    if work_object.name in ("wall", "ceiling") and action.family == "repair":
        return [LabelOption("Drywall", [])]
    place = context.get_next_mention(task.anchor)
    place_trade = place.name.work_object.trade if place and place.preposition == "in" else None
    if work_object.name in ("crack", "hole") and place_trade == "Concrete & Masonry":
        return [LabelOption(place_trade, [])]
    trades = dict.fromkeys(
        [work_object.trade, *sources["action"], *sources["neighbors"], *sources["job"], "Carpentry"]
    )
    return [
        LabelOption(
            trade,
            [
                f"trade={trade}&object={work_object.name}",
                f"trade={trade}&object_trade={work_object.trade}",
                f"trade={trade}&verb={action.verb}",
                f"trade={trade}&family={action.family}",
                f"trade={trade}&job={context.main_trade}",
                f"trade={trade}&family={action.family}&object_trade={work_object.trade}",
                f"trade={trade}&family={action.family}&job={context.main_trade}",
                *(f"trade={trade}&modifier={item.text}" for item in task.anchor.modifiers),
                f"neighbor_count={sources['neighbors'].count(trade)}&unknown={is_unknown}",
                *(
                    feature
                    for source, source_trades in sources.items()
                    if trade in source_trades
                    for feature in (
                        source,
                        f"{source}&family={action.family}",
                        f"{source}&object_trade={work_object.trade}",
                        f"{source}&origin={task.anchor.origin}",
                    )
                ),
            ],
        )
        for trade in trades
        if trade in (work_object.trade, *sources["action"])
        or (
            trade != "Demolition"
            and (trade != "Painting" or action.family not in ("install", "replace"))
        )
    ]
