"""Decides which area each mention is about: usually that of the route, but not for a permit."""

from bisect import bisect_right
from collections.abc import Sequence

from drafting.builtin.area_mentions import (
    GENERAL_AREA,
    AreaMention,
    find_area_mentions,
    fits_area,
    is_same_area,
)
from drafting.builtin.mentions import Mention
from drafting.builtin.model import LabelOption, Weights, choose_label, get_bucket
from drafting.builtin.route import (
    INDOOR_TRADES,
    OPENING_SENTENCE_COUNT,
    Evidence,
    find_route,
    is_misplaced,
)
from drafting.lexicon.inflection import join_words
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

MAX_SENTENCES_BEFORE = 8
MAX_SENTENCES_AFTER = 2
OUTDOOR_USUAL_AREAS = frozenset(["Yard", "Backyard"])
UNROOFED_AREAS = frozenset(["Driveway", "Yard", "Front yard", "Side yard", "Roof"])
NEARBY_AREA_COUNT = 4
LIST_WORDS = frozenset([",", "and", "the", "both"])


def is_short_form(name: str, full_name: str) -> bool:
    return " " not in name and is_same_area(name, full_name)


def join_listed_rooms(mention: Mention, items: Sequence[AreaMention]) -> str | None:
    """Return "Den and office" if `items`, the rooms of a sentence, are one list."""
    if len(items) < 2:
        return None
    terms = items[0].sentence.terms
    between = terms[items[0].position : items[-1].position]
    # "Two fans, one in the den and one in the office" is in both, unlike "a fan in the den and…".
    is_placed = get_term(terms, mention.position + 1).text == "in"
    words = LIST_WORDS if is_placed else LIST_WORDS | {"in"}
    is_list = all(term.area or term.measurement or term.text in words for term in between)
    is_boundary = "between" in [term.text for term in terms[: items[0].position]]
    if not is_list or is_boundary or all(term.text != "and" for term in between):
        return None
    return join_words(
        [items[0].name, *(item.name[0].lower() + item.name[1:] for item in items[1:])]
    )


class AreaMap:
    """The areas that a transcript names, and its route through them."""

    def __init__(self, sentences: Sequence[Sentence], mentions: Sequence[Mention]) -> None:
        self.area_mentions = find_area_mentions(sentences)
        evidence = Evidence(len(sentences), self.area_mentions, mentions)
        self.main_area = evidence.main_area
        self.route = find_route(sentences, evidence)
        self.is_whole_house_job = any(
            item.kind == "general" and item.sentence.index < OPENING_SENTENCE_COUNT
            for item in self.area_mentions
        )

    def list_nearby(self, mention: Mention) -> list[AreaMention]:
        index = bisect_right(self.area_mentions, mention.offset, key=lambda item: item.offset)
        return [
            item
            for item in self.area_mentions[
                max(index - NEARBY_AREA_COUNT, 0) : index + NEARBY_AREA_COUNT
            ]
            if -MAX_SENTENCES_BEFORE
            <= item.sentence.index - mention.sentence.index
            <= MAX_SENTENCES_AFTER
        ]

    def find_named_area(self, mention: Mention) -> str | None:
        """Return the room of "Kitchen, replace the sink" or "the ceiling in the den"."""
        items = [
            item
            for item in self.list_nearby(mention)
            if item.sentence is mention.sentence and item.kind == "room"
        ]
        if mention.name.work_object.default_area == GENERAL_AREA:
            return None
        if listed_names := join_listed_rooms(mention, items):
            return listed_names
        for item in items:
            gap = item.position - mention.position
            is_place = (
                item.role == "place"
                and 0 < gap <= 4
                and item.sentence.terms[mention.position + 1].text == "in"
            )
            if is_place or (
                len(items) == 1
                and (gap == 0 or (item.role == "heading" and gap < 0 and item.position <= 3))
            ):
                return item.name
        return None

    def is_house_wide(self, mention: Mention) -> bool:
        """Return whether the mention is in "all the trim and the doors" of a whole-house job."""
        head = mention.conjunct_of or mention
        terms = head.sentence.terms
        return (
            self.is_whole_house_job
            and terms[head.start].text in ("all", "every")
            and head.name.work_object.default_area is None
            and not any(term.area or term.text == "here" for term in terms)
        )

    def list_options(self, mention: Mention) -> list[LabelOption]:
        work_object, sentence = mention.name.work_object, mention.sentence
        route_area, usual_area = self.route[sentence.index], work_object.default_area
        is_at_home = bool(usual_area and fits_area(route_area, usual_area))
        if named_area := self.find_named_area(mention):
            return [
                LabelOption(route_area if is_short_form(named_area, route_area) else named_area, [])
            ]
        if self.is_house_wide(mention):
            return [LabelOption(GENERAL_AREA, [])]
        options = {
            route_area: ["route", f"route&usual={usual_area}&at_home={is_at_home}"],
        }
        options.setdefault(GENERAL_AREA, []).extend(
            ["general", f"general&trade={work_object.trade}", f"general&object={work_object.name}"]
        )
        main = f"main={self.main_area}"
        options.setdefault(self.main_area, []).extend(
            [
                "main",
                f"{main}&trade={work_object.trade}",
                f"{main}&usual={usual_area}",
                f"{main}&route={route_area}",
            ]
        )
        options[route_area].append(f"route={route_area}&trade={work_object.trade}")
        if usual_area:
            name = route_area if is_same_area(route_area, usual_area) else usual_area
            options.setdefault(name, []).extend(
                ["usual", f"usual={usual_area}&at_home={is_at_home}"]
            )
        if (
            usual_area in OUTDOOR_USUAL_AREAS
            and not fits_area(route_area, "Exterior")
            and route_area not in ("Garage", GENERAL_AREA)
        ):
            del options[route_area]
        for item in self.list_nearby(mention):
            if item.sentence is not sentence and is_misplaced(work_object, item.name):
                continue
            features = options.setdefault(
                route_area if is_short_form(item.name, route_area) else item.name, []
            )
            features += describe_nearby_area(mention, item)
        if mention.antecedent and mention.antecedent.area:
            options.setdefault(mention.antecedent.area, []).append("antecedent")
        return [
            LabelOption(name, list(dict.fromkeys(features)))
            for name, features in options.items()
            if not (work_object.trade in INDOOR_TRADES and name in UNROOFED_AREAS)
        ]


def describe_nearby_area(mention: Mention, item: AreaMention) -> list[str]:
    distance = abs(item.sentence.index - mention.sentence.index)
    direction = "before" if item.offset <= mention.offset else "after"
    side = f"{direction}_{get_bucket(distance, (0, 1, 3))}"
    usual_area = mention.name.work_object.default_area
    features = [
        f"{side}&role={item.role}",
        f"{side}&kind={item.kind}",
        f"kind={item.kind}&trade={mention.name.work_object.trade}",
        f"fits={usual_area and fits_area(item.name, usual_area)}",
    ]
    if distance == 0:
        features.append(
            f"{side}&role={item.role}&gap={get_bucket(abs(item.position - mention.position))}"
        )
        features.append(f"{side}&previous={get_term(item.sentence.terms, item.position - 2).text}")
    return features


def assign_areas(area_map: AreaMap, mentions: Sequence[Mention], weights: Weights) -> None:
    for mention in mentions:
        replaced_area = mention.replaces and mention.replaces.area
        mention.area = replaced_area or choose_label(area_map.list_options(mention), weights)
