"""Merges the candidates that make one line of the scope, such as a task and its correction."""

from collections.abc import Mapping, Sequence

from drafting.builtin.area_mentions import is_same_area
from drafting.builtin.candidates import Candidate
from drafting.builtin.model import Features, Weights, choose_option, get_bucket
from drafting.builtin.outcomes import Outcome
from drafting.builtin.tasks import is_addition
from drafting.parsing.terms import get_symbol, get_term

MAX_ADJACENT_SENTENCE_DISTANCE = 3
MIN_DISTINCT_PROBABILITY = 0.6
MAX_SEARCHED_CANDIDATE_COUNT = 60


def can_be_repeat(earlier: Candidate, later: Candidate, distance: int) -> bool:
    """Return whether two tasks on related objects can be the same work."""
    first, second = earlier.task, later.task
    are_settled = "open" not in (earlier.stance, later.stance)
    if second.anchor.conjunct_of in first.mentions or (are_settled and first.area != second.area):
        return False
    if is_addition(second.anchor, first):
        return False
    if earlier.stance == later.stance == "ordered" and first.stage == second.stage:
        is_same_object = first.work_object is second.work_object
        return is_same_object and compare_quantities(earlier, later) != "different"
    stages = {first.stage, second.stage} - {""}
    return distance <= MAX_ADJACENT_SENTENCE_DISTANCE or len(stages) <= 1


def can_be_one_step(earlier: Candidate, later: Candidate) -> bool:
    """Return whether two stated tasks of one sentence are a swap, or an object and its fitting."""
    anchor = later.task.anchor
    # In "demo the shower, new pan, new tile" no one object takes the shower's place.
    is_swap = (earlier.task.stage, later.task.stage) == (
        "remove",
        "install",
    ) and anchor.has_named_action
    is_attached = anchor.preposition in ("with", "on") or not anchor.has_named_action
    is_lone_noun = anchor.origin == "noun" and not (anchor.conjunct_of or anchor.count)
    return (is_swap and earlier.trade != "Landscaping") or (is_attached and is_lone_noun)


def can_be_part(earlier: Candidate, later: Candidate, distance: int) -> bool:
    """Return whether the one of two tasks that has no action can be a detail of the other."""
    anchor = later.task.anchor
    is_listed = anchor.conjunct_of and (
        anchor.count or anchor.determiner in ("a", "an") or earlier.trade != later.trade
    )
    is_settled = later.stance != "open" and (distance > 0 or earlier.stance != "open")
    are_two_floors = "alternatives" not in later.features and all(
        "flooring" in candidate.task.work_object.parent_names for candidate in (earlier, later)
    )
    is_separate = is_listed or are_two_floors or (is_settled and anchor.preposition != "with")
    return not is_separate and compare_quantities(earlier, later) != "different"


def can_merge(earlier: Candidate, later: Candidate) -> bool:
    first, second = earlier.task, later.task
    distance = second.anchor.sentence.index - first.mentions[-1].sentence.index
    is_related = first.work_object.is_related_to(second.work_object)
    if distance > MAX_ADJACENT_SENTENCE_DISTANCE and not is_related:
        return False
    # Removing a surface is priced apart from laying the new one.
    stages = {first.stage, second.stage} - {""}
    if "remove" in stages and len(stages) > 1 and first.work_object.units[:1] != ("each",):
        return False
    if is_related:
        return can_be_repeat(earlier, later, distance)
    if first.stage and second.stage:
        return distance == 0 and can_be_one_step(earlier, later)
    return can_be_part(earlier, later, distance)


def list_partners(candidate: Candidate, earlier: Sequence[Candidate]) -> list[Candidate]:
    """Return the earlier candidates that are adjacent to `candidate` or on a related object."""
    nearest = reversed(earlier[-MAX_SEARCHED_CANDIDATE_COUNT:])
    return [other for other in nearest if can_merge(other, candidate)]


def compare_quantities(first: Candidate, second: Candidate) -> str:
    if first.quantity.source is None or second.quantity.source is None:
        return f"{first.quantity.source is not None}_{second.quantity.source is not None}"
    sources = {
        (item.sentence.index, item.position)
        for item in (first.quantity.source, second.quantity.source)
    }
    return "same_source" if len(sources) == 1 else "different"


def describe_pair(earlier: Candidate, later: Candidate) -> Features:
    first, second = earlier.task, later.task
    anchor, terms = second.anchor, second.anchor.sentence.terms
    distance = get_bucket(anchor.sentence.index - first.anchor.sentence.index, (0, 1, 3, 8))
    if first.work_object is second.work_object:
        kinship = "same"
    elif first.work_object.is_related_to(second.work_object):
        kinship = "related"
    else:
        kinship = f"trade_{first.work_object.trade == second.work_object.trade}"
    stages = (
        "same" if first.stage == second.stage != "" else f"{bool(first.stage)}_{bool(second.stage)}"
    )
    start = min(
        anchor.start, anchor.start if anchor.verb_position is None else anchor.verb_position
    )
    quantities = compare_quantities(earlier, later)
    features = [
        f"distance={distance}",
        f"kinship={kinship}",
        f"kinship={kinship}&distance={distance}",
        f"kinship={kinship}&stages={stages}",
        f"kinship={kinship}&same_area={is_same_area(first.area, second.area)}",
        f"kinship={kinship}&quantities={quantities}",
        f"kinship={kinship}&determiner={anchor.determiner}",
        f"stages={stages}&distance={distance}",
        f"stages={first.stage}_{second.stage}",
        f"stages={first.stage}_{second.stage}&unit={first.work_object.units[:1]}",
        f"quantities={quantities}",
        f"same_segment={first.anchor.segment_index == anchor.segment_index}&kinship={kinship}",
        f"same_trade={earlier.trade == later.trade}",
        f"same_unit={first.work_object.units[:1] == second.work_object.units[:1]}",
        f"first_object={first.work_object.name}",
        f"second_object={second.work_object.name}",
        f"origins={first.anchor.origin}_{anchor.origin}",
        f"refers_back={any(mention.antecedent in first.mentions for mention in second.mentions)}",
        f"lead={get_symbol(get_term(terms, start - 1))}&same_sentence={distance == '0'}",
        f"preposition={anchor.preposition}",
        f"count={anchor.count is not None}&kinship={kinship}",
        f"conjunct={anchor.conjunct_of in first.mentions}",
        f"alternatives={'alternatives' in earlier.features and 'alternatives' in later.features}",
    ]
    if kinship in ("same", "related"):
        features += [f"revisit_cue={category}" for category in anchor.sentence.cue_categories]
    return features


def list_merge_options(candidate: Candidate, partners: Sequence[Candidate]) -> list[Features]:
    """Return the option of a new line, and then that of joining each of `partners`."""
    return [["new"], *(describe_pair(partner, candidate) for partner in partners)]


def are_distinct(
    earlier: Candidate, later: Candidate, outcomes: Mapping[Candidate, Outcome]
) -> bool:
    """Return whether both are likely items of their own, so that merging would lose one."""
    first, second = earlier.task, later.task
    is_swap = (first.stage, second.stage) == ("remove", "install")
    stages = {first.stage, second.stage} - {""}
    is_same_work = first.work_object is second.work_object and len(stages) <= 1
    probability = min(outcomes[earlier].item, outcomes[later].item)
    return probability >= MIN_DISTINCT_PROBABILITY and not (is_swap or is_same_work)


def merge_candidates(
    candidates: Sequence[Candidate], outcomes: Mapping[Candidate, Outcome], weights: Weights
) -> list[list[Candidate]]:
    groups: list[list[Candidate]] = []
    group_by_candidate: dict[Candidate, list[Candidate]] = {}
    for index, candidate in enumerate(candidates):
        earlier = candidates[max(index - MAX_SEARCHED_CANDIDATE_COUNT, 0) : index]
        partners = [
            partner
            for partner in list_partners(candidate, earlier)
            if not any(
                are_distinct(other, candidate, outcomes) for other in group_by_candidate[partner]
            )
        ]
        choice = choose_option(weights, list_merge_options(candidate, partners))
        if choice == 0:
            groups.append([])
        group = group_by_candidate[partners[choice - 1]] if choice else groups[-1]
        group.append(candidate)
        group_by_candidate[candidate] = group
    return groups
