"""Finds the areas that a transcript names, and tells a move into one from a passing remark."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from drafting.lexicon.tables import AREAS, WORD_CLASSES
from drafting.parsing.numbers import format_number
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

GENERAL_AREA = "General"
QUALIFIERS = WORD_CLASSES["area_qualifiers"]
FLOOR_LEVELS = frozenset(["basement", "attic", "upstairs", "downstairs"])
OPENING_WORDS = WORD_CLASSES["openers"]
HEADING_PATTERN = re.compile(
    r"(\b(this|here) (is|'s|one 's|will be|is going to be)"
    r"|(?<!can )\b(go|going|head|heading|mov\w+|walk\w*|step\w*"
    r"|com\w+|back|start\w*|on|over|now|are|am)"
    r"( \w+)? (in|into|to|with|at|on|out|up|down|through)"
    r"|\b(see|look at|about|show me|show you|then|leaves|onto)"
    r")( ,)?( (the|our|your|my|her|his|their))?$"
)
# Where something is or goes, as in "they can go in the garage".
STORAGE_PATTERN = re.compile(r"(?<!we )(?<!you )\b(are|can go|to go( out)?) (in|to) the$")
# A story about an area, or where it lies: "the roof was done", "the bathroom is right above".
REMARK_PATTERN = re.compile(
    r"(was|were|leaked|had|used)\b|('s|is) (right |just |directly )?(above|below|overhead|under)\b"
)
PLACE_PATTERN = re.compile(
    r"\b(in|on|for|at|to)( (the|our|your|my|this|that|her|his|their|each))?$"
)
OUTDOOR_AREAS = frozenset(area.name for area in AREAS.values() if area.kind == "outdoor")
# The areas in which an object is also at home, by the area that the lexicon gives it.
EQUIVALENT_AREAS = {
    "Exterior": OUTDOOR_AREAS,
    "Yard": OUTDOOR_AREAS - {"roof", "rooftop"},
    "Backyard": OUTDOOR_AREAS - {"roof", "rooftop"},
    "Utility room": frozenset(["basement", "cellar", "garage", "furnace room", "mechanical room"]),
    "Stairs": frozenset(["stairwell", "staircase", "stairway"]),
    "Entry": frozenset(["foyer", "entryway", "porch", "front hall"]),
    "Roof": frozenset(["exterior"]),
    "Laundry room": frozenset(["mudroom", "laundry closet", "utility room", "basement"]),
}


@dataclass(frozen=True, slots=True)
class AreaMention:
    """A named area, whose `role` says how it was named.

    The roles are "heading" (a move into it), "place" (of some work), "modifier" (of an object),
    "indefinite" (in a list, or as "a kitchen") and "passing".
    """

    name: str
    kind: str
    role: str
    sentence: Sentence
    position: int

    @property
    def offset(self) -> int:
        return self.sentence.offset + self.position


@lru_cache(maxsize=4096)
def is_same_area(first: str, second: str) -> bool:
    """Return whether one name is a short form of the other, as "Bathroom" is of "Hall bath"."""
    names = (name.lower().replace("bathroom", "bath") for name in (first, second))
    short, long = sorted(names, key=len)
    if short == "bath" and long in ("ensuite", "powder room"):
        return True
    return short == long or (
        short in ("bath", "bedroom", "hallway", "porch") and long.endswith(short)
    )


@lru_cache(maxsize=4096)
def fits_area(name: str, usual_area: str) -> bool:
    """Return whether an object that is usually in `usual_area` is at home in the area `name`."""
    equivalents = EQUIVALENT_AREAS.get(usual_area, ())
    words = name.lower().split(maxsplit=1)
    return is_same_area(name, usual_area) or name.lower() in equivalents or words[-1] in equivalents


def classify_role(sentence: Sentence, start: int, end: int) -> str:
    terms = sentence.terms
    lead = " ".join(term.text for term in terms[max(start - 7, 0) : start])
    following = get_term(terms, end + 1)
    if following.object_name and following.text not in ("floor", "walls", "carpet", "ceiling"):
        return "modifier"
    is_indefinite = any(term.text in ("a", "an", "no") for term in terms[max(start - 2, 0) : start])
    is_comparison = re.search(r"\b(as|like|than|from|match|matches|matching)( the)?$", lead)
    if is_indefinite or is_comparison or sum(term.area is not None for term in terms) > 2:
        return "indefinite"
    if REMARK_PATTERN.match(" ".join(term.text for term in terms[end + 1 : end + 4])):
        return "passing"
    if (
        (HEADING_PATTERN.search(lead) and not STORAGE_PATTERN.search(lead))
        or re.match(r"both|same.* in\b", lead)
        or all(t.text in OPENING_WORDS or t.area or t.measurement for t in terms[:start])
    ):
        return "heading"
    return "place" if PLACE_PATTERN.search(lead) else "passing"


def find_area_mentions(sentences: Sequence[Sentence]) -> list[AreaMention]:
    area_mentions = []
    for sentence in sentences:
        for index, term in enumerate(sentence.terms):
            following = get_term(sentence.terms, index + 1)
            if term.area is None or (following.area and term.area.name in FLOOR_LEVELS):
                continue
            previous = get_term(sentence.terms, index - 1).text
            is_qualified = previous in QUALIFIERS | FLOOR_LEVELS and "house" not in term.area.name
            name = f"{previous} {term.area.name}" if is_qualified else term.area.name
            number = following.measurement
            if number and number.kind == "other" and number.unit is None and number.values:
                name += f" {format_number(number.values[0])}"
            role = classify_role(sentence, index - is_qualified, index)
            name = GENERAL_AREA if term.area.kind == "general" else name[0].upper() + name[1:]
            area_mentions.append(AreaMention(name, term.area.kind, role, sentence, index))
    return area_mentions
