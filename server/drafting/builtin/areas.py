"""Decides which area of the property each mention is about."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from drafting.builtin.mentions import Mention
from drafting.builtin.model import Features, Weights, choose_option, get_bucket
from drafting.lexicon.tables import AREAS, DETERMINERS
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

GENERAL_AREA = "General"
MAX_RECENT_AREA_COUNT = 12
AREA_QUALIFIERS = frozenset(
    "front back rear second third middle small big upper lower corner end north south".split()
)
FLOOR_LEVELS = frozenset(["basement", "attic", "upstairs", "downstairs"])
OUTDOOR_AREA_NAMES = frozenset(area.name for area in AREAS.values() if area.kind == "outdoor")
BATHROOM_NAMES = frozenset(["ensuite", "powder room"])
OPENING_WORDS = frozenset(
    "okay ok so and now then the this that next last all right , oh well yeah first good "
    "but our your my back in out up down for here".split()
)
HEADING_PATTERN = re.compile(
    r"(\b(this|here|that) (is|'s|one 's|will be|is going to be)"
    r"|\b(go|going|head|heading|mov\w+|walk\w*|step\w*|com\w+|back|start\w*|on|over|now|are|am)"
    r"( \w+)? (in|into|to|with|at|on|out|up|down|through)"
    r"|\b(see|at|about|me|you|is|'s|then|leaves|onto)"
    r")( ,)?( (the|our|your|my|her|his|their))?$"
)
PLACE_PATTERN = re.compile(r"\b(in|on|for|at)( (the|our|your|my|this|that|her|his|their))?$")
MAX_HINT_COUNT = 8


@dataclass(frozen=True, slots=True)
class AreaMention:
    name: str
    kind: str
    sentence: Sentence
    position: int
    role: str
    features: Features

    @property
    def offset(self) -> int:
        return self.sentence.offset + self.position


@dataclass(frozen=True, slots=True)
class AreaOption:
    name: str
    features: Features


def classify_role(sentence: Sentence, start: int, end: int) -> str:
    """Return "heading" for a move into the area, "place" for work in it, or "passing"."""
    terms = sentence.terms
    lead = " ".join(term.text for term in terms[max(start - 7, 0) : start])
    following = get_term(terms, end + 1)
    if following.object_name:
        return "modifier"
    if HEADING_PATTERN.search(lead):
        return "heading"
    if all(term.text in OPENING_WORDS or term.area for term in terms[:start]):
        is_list = following.text == "," and get_term(terms, end + 2).area
        return "passing" if is_list else "heading"
    if PLACE_PATTERN.search(lead):
        return "place"
    return "passing"


def describe_area_mention(sentence: Sentence, start: int, end: int) -> Features:
    """Describe the words around an area, which tell a move into it from a passing reference."""
    terms = sentence.terms
    while get_term(terms, start - 1).text in DETERMINERS:
        start -= 1
    previous, following = get_term(terms, start - 1), get_term(terms, end + 1)
    return [
        f"previous={'verb' if previous.verb_form else previous.text}",
        f"previous_two={get_term(terms, start - 2).text} {previous.text}",
        f"next={'object' if following.object_name else following.text}",
        f"start={get_bucket(start)}",
        f"length={get_bucket(len(terms), (3, 6, 12))}",
        f"is_object={terms[end].object_name is not None}",
        f"area_count={get_bucket(sum(term.area is not None for term in terms), (1, 2))}",
        *(f"cue={category}" for category in sentence.cue_categories & {"movement", "recap"}),
    ]


def find_area_mentions(sentences: Sequence[Sentence]) -> list[AreaMention]:
    area_mentions = []
    for sentence in sentences:
        for index, term in enumerate(sentence.terms):
            following = get_term(sentence.terms, index + 1)
            if term.area is None or (following.area and term.area.name in FLOOR_LEVELS):
                continue
            previous = get_term(sentence.terms, index - 1)
            is_qualified = previous.text in AREA_QUALIFIERS | FLOOR_LEVELS
            name = f"{previous.text} {term.area.name}" if is_qualified else term.area.name
            features = describe_area_mention(sentence, index - is_qualified, index)
            name = name[0].upper() + name[1:]
            role = classify_role(sentence, index - is_qualified, index)
            area_mentions.append(AreaMention(name, term.area.kind, sentence, index, role, features))
    return area_mentions


@lru_cache(maxsize=4096)
def is_same_area(first: str, second: str) -> bool:
    """Return whether one name is a short form of the other, as "Bathroom" is of "Hall bath"."""
    short, long = sorted(
        (name.lower().replace("bathroom", "bath") for name in (first, second)), key=len
    )
    return (
        short == long
        or (short == "bath" and long in BATHROOM_NAMES)
        or (short in ("bath", "bedroom", "hallway", "porch") and long.endswith(short))
    )


def fits_area(name: str, usual_area: str) -> bool:
    """Return whether an object that is usually in `usual_area` is at home in the area `name`."""
    if usual_area in ("Exterior", "Yard", "Backyard"):
        return name.lower() in OUTDOOR_AREA_NAMES
    return is_same_area(name, usual_area)


def describe_area_fit(mention: Mention, name: str, kind: str) -> list[str]:
    work_object = mention.name.work_object
    default_area = work_object.default_area
    fits = default_area and fits_area(name, default_area)
    return [
        f"kind={kind}",
        f"name={name.split()[-1].lower()}",
        f"kind={kind}&trade={work_object.trade}",
        f"name={name.split()[-1].lower()}&trade={work_object.trade}",
        f"default={default_area}&fits={bool(fits)}",
    ]


class AreaTracker:
    """Lists the areas that each mention may be about. Mentions are recorded in order."""

    def __init__(self, sentences: Sequence[Sentence], mentions: Sequence[Mention]) -> None:
        self.hints = [
            (mention.offset, mention.name.work_object.default_area)
            for mention in mentions
            if mention.name.work_object.default_area not in (None, GENERAL_AREA)
        ]
        self.area_mentions = find_area_mentions(sentences)
        self.offsets = [area_mention.offset for area_mention in self.area_mentions]
        self.recent_areas: list[str] = []
        self.previous_offset = -1

    def list_spoken_areas(self, mention: Mention) -> dict[str, list[str]]:
        index = bisect_right(self.offsets, mention.offset)
        preceding = self.area_mentions[max(index - MAX_RECENT_AREA_COUNT, 0) : index][::-1]
        following = [
            area_mention
            for area_mention in self.area_mentions[index : index + 2]
            if area_mention.sentence.index - mention.sentence.index <= 2
        ]
        options: dict[str, list[str]] = {}
        for direction, area_mentions in (("before", preceding), ("after", following)):
            seen_names: list[str] = []
            later_headings: set[str] = set()
            later_places: set[str] = set()
            for area_mention in area_mentions:
                name = self.get_full_name(area_mention.name)
                distance = abs(mention.sentence.index - area_mention.sentence.index)
                if name not in options:
                    options[name] = describe_area_fit(mention, name, area_mention.kind)
                role = f"{direction}&role={area_mention.role}&kind={area_mention.kind}"
                headings, places = len(later_headings - {name}), len(later_places - {name})
                options[name] += [
                    f"{role}&headings={min(headings, 2)}",
                    f"{direction}&role={area_mention.role}&headings={min(headings, 2)}&places={min(places, 2)}",
                    f"{direction}&role={area_mention.role}&distance={get_bucket(distance, (0, 1, 3, 8))}",
                ]
                if area_mention.kind in ("room", "outdoor") and area_mention.role in (
                    "heading",
                    "place",
                ):
                    (later_headings if area_mention.role == "heading" else later_places).add(name)
                if name in seen_names:
                    options[name].append("repeated")
                    continue
                is_fresh = area_mention.offset > self.previous_offset
                relation = "same" if distance == 0 else "fresh" if is_fresh else "stale"
                relation = f"{direction}_{relation}"
                options[name] += [
                    f"{relation}&rank={get_bucket(len(seen_names))}",
                    f"{relation}&distance={get_bucket(distance, (1, 2, 4, 8, 16))}",
                    f"{relation}&kind={area_mention.kind}",
                    *(f"{relation}&{feature}" for feature in area_mention.features),
                ]
                if distance == 0:
                    gap = abs(area_mention.position - mention.position)
                    options[name].append(f"{relation}&gap={get_bucket(gap)}")
                seen_names.append(name)
        return options

    def get_full_name(self, name: str) -> str:
        """Return "Hall bath" for "Bathroom" when the hall bath was the last bathroom."""
        return next(
            (
                recent
                for recent in reversed(self.recent_areas)
                if is_same_area(name, recent) and len(name.split()) <= len(recent.split())
            ),
            name,
        )

    def list_options(self, mention: Mention) -> list[AreaOption]:
        options = self.list_spoken_areas(mention)
        default_area = mention.name.work_object.default_area
        unspoken = {
            "general": GENERAL_AREA,
            "default": default_area and self.get_full_name(default_area),
        }
        for source, name in unspoken.items():
            if name:
                options.setdefault(name, []).extend([source, f"{source}&default={default_area}"])
        options[GENERAL_AREA].append(f"general&trade={mention.name.work_object.trade}")
        if mention.antecedent and mention.antecedent.area:
            options.setdefault(mention.antecedent.area, [])
        recent_areas = [area for area in self.recent_areas if area != GENERAL_AREA]
        if recent_areas:
            options.setdefault(recent_areas[-1], []).extend(
                ["current", f"current&default={default_area}"]
            )
        index = bisect_right(self.hints, mention.offset, key=lambda hint: hint[0])
        hinted_areas = [
            (self.get_full_name(str(name)), abs(offset - mention.offset))
            for offset, name in self.hints[max(index - MAX_HINT_COUNT, 0) : index + MAX_HINT_COUNT]
        ]
        for name, _ in hinted_areas:
            options.setdefault(name, ["hint_only"])
        index = bisect_right(self.offsets, mention.offset)
        spoken_areas = [item.name for item in self.area_mentions[max(index - 30, 0) : index + 10]]
        first_area = next((item.name for item in self.area_mentions[:3] if item.kind == "room"), "")
        for name, features in options.items():
            distances = [distance for hinted, distance in hinted_areas if fits_area(name, hinted)]
            spoken_count = sum(is_same_area(name, spoken) for spoken in spoken_areas)
            features += [
                f"recent_count={get_bucket(recent_areas[-12:].count(name))}",
                f"long_count={get_bucket(recent_areas.count(name), (0, 2, 5, 10, 20))}",
                f"hint_count={get_bucket(len(distances))}",
                f"near_hint_count={get_bucket(sum(distance < 60 for distance in distances))}",
                f"hint_distance={get_bucket(min(distances, default=999), (0, 10, 30, 80))}",
                f"spoken_count={get_bucket(spoken_count)}",
                f"is_first={is_same_area(name, first_area)}",
                f"is_own_name={is_same_area(name, mention.name.text)}",
                *(
                    f"general&cue={cue}"
                    for cue in mention.sentence.cue_categories
                    if name == GENERAL_AREA
                ),
            ]
            if mention.antecedent and mention.antecedent.area == name:
                features.append("antecedent")
        return [
            AreaOption(name, list(dict.fromkeys(features))) for name, features in options.items()
        ]

    def record(self, mention: Mention) -> None:
        if not mention.is_location:
            self.recent_areas = [*self.recent_areas[-40:], mention.area]
            self.previous_offset = mention.offset


def assign_area(mention: Mention, options: Sequence[AreaOption], weights: Weights) -> None:
    linked = mention.replaces
    if linked and linked.area:
        mention.area = linked.area
    else:
        mention.area = options[choose_option(weights, [option.features for option in options])].name


def assign_areas(
    sentences: Sequence[Sentence], mentions: Sequence[Mention], weights: Weights
) -> None:
    tracker = AreaTracker(sentences, mentions)
    for mention in mentions:
        assign_area(mention, tracker.list_options(mention), weights)
        tracker.record(mention)
