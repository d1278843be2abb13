"""Runs the stages that turn sentences into described candidate tasks."""

from collections.abc import Sequence
from dataclasses import dataclass

from drafting.builtin.actions import choose_actions, list_trade_options
from drafting.builtin.areas import AreaMap, assign_areas
from drafting.builtin.context import Context, find_surface_sizes
from drafting.builtin.descriptions import ScopeLine, write_scope_line
from drafting.builtin.distributions import read_distribution
from drafting.builtin.features import describe_task
from drafting.builtin.history import find_mentions
from drafting.builtin.late_corrections import revise_quantity
from drafting.builtin.model import (
    Features,
    Model,
    Weights,
    choose_label,
    compute_probabilities,
    get_bucket,
)
from drafting.builtin.quantities import (
    Quantity,
    choose_quantity,
    list_quantity_options,
)
from drafting.builtin.references import can_apply
from drafting.builtin.speakers import estimate_speakers
from drafting.builtin.stances import Stance, classify_stance
from drafting.builtin.tasks import Task, group_mentions
from drafting.parsing.sentences import Sentence

MIN_CANDIDATE_PROBABILITY = 0.08
DISTRIBUTION_PROBABILITY = 0.85


@dataclass(frozen=True, slots=True, eq=False)
class Candidate:
    task: Task
    line: ScopeLine
    trade: str
    quantity: Quantity
    stance: Stance
    features: Features


def find_tasks(sentences: Sequence[Sentence], model: Model) -> Context:
    """Return a context in which every task that the lexicon finds is a topic."""
    mentions = find_mentions(sentences)
    area_map = AreaMap(sentences, mentions)
    assign_areas(area_map, mentions, model["area"])
    area_offsets = [area_mention.offset for area_mention in area_map.area_mentions]
    speakers = estimate_speakers(sentences, model["speaker"])
    return Context(
        sentences,
        speakers,
        area_map.route,
        dict.fromkeys(group_mentions(mentions, area_offsets, find_surface_sizes(sentences)), 1.0),
    )


def is_bare_location(task: Task) -> bool:
    """Return whether the task was only ever a place for something else, as in "by the sink"."""
    return all(mention.is_location and mention.determiner == "the" for mention in task.mentions)


def screen_tasks(context: Context, weights: Weights) -> Context:
    """Return a context in which passing remarks no longer interrupt the talk about a task."""
    probabilities = {
        task: 0.0
        if is_bare_location(task)
        else compute_probabilities(weights, [[], describe_task(task, context)])[1]
        for task in context.probabilities
    }
    return Context(context.sentences, context.speakers, context.route, probabilities)


def list_likely_tasks(context: Context) -> list[Task]:
    tasks = [
        task
        for task, p in context.probabilities.items()
        if p >= MIN_CANDIDATE_PROBABILITY or context.is_dictation
    ]
    return sorted(tasks, key=lambda task: task.anchor.offset)


def describe_quantity(task: Task, quantity: Quantity) -> list[str]:
    if quantity.source is None:
        return [
            f"quantity=none&unit={task.work_object.units[:1]}&plural={task.anchor.name.is_plural}"
        ]
    certainty = get_bucket(quantity.probability, (0.5, 0.7, 0.9))
    return [
        f"quantity={quantity.source.relation.label}",
        f"quantity_probability={certainty}&acted={bool(task.stage)}",
    ]


def find_quantity(task: Task, context: Context, weights: Weights) -> Quantity:
    quantity = choose_quantity(task, list_quantity_options(task, context), weights)
    distributed = read_distribution(task, context)
    if distributed and not (quantity.reading and quantity.reading.value > distributed.value):
        return Quantity(distributed, None, DISTRIBUTION_PROBABILITY)
    return revise_quantity(task, context, quantity)


def build_candidate(task: Task, context: Context, model: Model) -> Candidate:
    actions = choose_actions(task, context, model["verb"])
    trade = choose_label(list_trade_options(task, actions, context), model["trade"])
    quantity = find_quantity(task, context, model["quantity"])
    is_noun = task.anchor.origin == "noun"
    features = [
        *describe_task(task, context),
        *describe_quantity(task, quantity),
        f"verb={actions[-1].verb}&spoken={task.anchor.has_named_action}&noun={is_noun}",
        f"family={actions[-1].family}&object={task.work_object.name}",
        f"family={actions[-1].family}&trade={task.work_object.trade}",
        f"summary:can_apply={can_apply(actions[-1], task.work_object)}",
        f"summary:screened={get_bucket(context.probabilities[task], (0.3, 0.5, 0.7, 0.85))}",
        f"main_trade={trade == context.main_trade}",
        f"verb={actions[-1].verb}&default={task.work_object.default_verb}",
    ]
    return Candidate(
        task,
        write_scope_line(task, actions, context),
        trade,
        quantity,
        classify_stance(task, context),
        features,
    )
