"""Runs the stages that turn sentences into described candidate tasks."""

from collections.abc import Sequence
from dataclasses import dataclass

from drafting.builtin.areas import assign_areas
from drafting.builtin.context import Context
from drafting.builtin.descriptions import get_trade, write_description
from drafting.builtin.features import describe_task
from drafting.builtin.model import Features, Model, get_bucket
from drafting.builtin.quantities import Quantity, choose_quantity, list_quantity_options
from drafting.builtin.references import find_mentions
from drafting.builtin.tasks import Task, group_mentions
from drafting.parsing.sentences import Sentence


@dataclass(frozen=True, slots=True)
class Candidate:
    task: Task
    description: str
    trade: str
    quantity: Quantity
    features: Features


def find_tasks(sentences: Sequence[Sentence], model: Model) -> tuple[list[Task], Context]:
    mentions = find_mentions(sentences, model["antecedent"])
    assign_areas(sentences, mentions, model["area"])
    tasks = group_mentions(mentions)
    return tasks, Context(sentences, tasks)


def describe_quantity(task: Task, quantity: Quantity) -> list[str]:
    if quantity.source is None:
        return [
            f"quantity=none&unit={task.work_object.units[:1]}&plural={task.anchor.name.is_plural}"
        ]
    return [
        f"quantity={quantity.source.relation.label}",
        f"quantity_probability={get_bucket(quantity.probability, (0.5, 0.7, 0.9))}&acted={bool(task.stage)}",
    ]


def build_candidate(task: Task, context: Context, model: Model) -> Candidate:
    quantity = choose_quantity(list_quantity_options(task, context), model["quantity"])
    features = [*describe_task(task, context), *describe_quantity(task, quantity)]
    return Candidate(task, write_description(task, context), get_trade(task), quantity, features)
