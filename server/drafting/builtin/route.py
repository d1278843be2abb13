"""Finds the route of the walkthrough: the area that each sentence was spoken about.

The route is the sequence of areas that best fits the areas that are named and the objects that
belong in one, when every move has a cost (the Viterbi algorithm).
"""

from collections import defaultdict
from collections.abc import Sequence
from functools import lru_cache

from drafting.builtin.area_mentions import GENERAL_AREA, AreaMention, fits_area, is_same_area
from drafting.builtin.mentions import Mention
from drafting.lexicon.entries import WorkObject
from drafting.parsing.sentences import Sentence, is_dictation

# By the role of an area mention: the evidence for being there, and the cost of moving there.
ROLE_SCORES = {"heading": 2.5, "place": 0.6, "modifier": 0.7, "passing": 0.4, "indefinite": 0.05}
ROLE_MOVE_COSTS = {"heading": -1.5, "place": 0.6, "modifier": 1, "passing": 1.5, "indefinite": 4}
FIRST_MENTION_DISCOUNT = 0.5
# People speak of the roof from anywhere.
ROOF_MOVE_COST = 2.0
OBJECT_SCORE = 1.2
LOCATION_OBJECT_SCORE = 0.9
OBJECT_MOVE_COST = 3.5
MOVE_COST = 5.0
DICTATION_COST_FACTOR = 0.25
START_COST = 1.0
# For each sentence that is spent in the job's main area, on stairs, or in an area not yet named.
MAIN_AREA_SCORE = 0.05
PASSAGE_COST = 0.1
UNNAMED_AREA_COST = 0.15

# Framing and insulation suggest that an unfinished area is the site of the job.
UNFINISHED_AREAS = frozenset(["Basement", "Attic", "Garage"])
SHELL_TRADES = frozenset(["Framing", "Insulation"])
SHELL_SCORE = 0.3
INDOOR_TRADES = frozenset(
    ["Appliances", "Cabinets", "Countertops", "Drywall", "Flooring", "Insulation", "Tile"]
)
ROOF_TRADES = frozenset(["Roofing", "Siding & Gutters", "Concrete & Masonry", "General"])
MISPLACED_OBJECT_COST = 0.5
SHORT_NAMES = frozenset(["Bathroom", "Bedroom", "Hallway", "Porch"])
OPENING_SENTENCE_COUNT = 12


def is_misplaced(work_object: WorkObject, area: str) -> bool:
    """Return whether such work is rarely done there, as flooring on a driveway."""
    if area == "Roof":
        return work_object.trade not in ROOF_TRADES
    if fits_area(area, "Exterior"):
        return work_object.trade in INDOOR_TRADES and area != "Porch"
    return work_object.default_area in ("Exterior", "Roof") and area != GENERAL_AREA


@lru_cache(maxsize=1024)
def list_misplaced_areas(work_object: WorkObject, areas: tuple[str, ...]) -> Sequence[str]:
    return [area for area in areas if is_misplaced(work_object, area)]


class Evidence:
    """What a transcript says about its areas. Dictionary keys are (sentence index, area)."""

    def __init__(
        self, sentence_count: int, area_mentions: Sequence[AreaMention], mentions: Sequence[Mention]
    ) -> None:
        rooms = [item for item in area_mentions if item.kind not in ("general", "level")]
        usual_areas = filter(None, (mention.name.work_object.default_area for mention in mentions))
        names = dict.fromkeys([*(item.name for item in rooms), *usual_areas, GENERAL_AREA])
        self.areas = tuple(sorted(names, key=lambda name: -len(name.split())))
        self.passages = {item.name for item in rooms if item.kind == "passage"} | {
            "Stairs",
            "Entry",
        }
        self.scores: defaultdict[tuple[int, str], float] = defaultdict(float)
        self.move_costs: dict[tuple[int, str], float] = {}
        self.first_indexes: dict[str, int] = {}
        self.prominence: defaultdict[str, float] = defaultdict(float, {GENERAL_AREA: 0.75})
        for item in rooms:
            self.add_area_mention(item, min(OPENING_SENTENCE_COUNT, sentence_count // 3 + 1))
        for mention in mentions:
            if mention.origin == "noun":
                self.add_object(mention)
        self.main_area = max(self.prominence, key=lambda area: self.prominence[area])

    def add_area_mention(self, item: AreaMention, opening_length: int) -> None:
        index, is_first = item.sentence.index, item.name not in self.first_indexes
        self.first_indexes.setdefault(item.name, index)
        if item.kind != "passage" and item.role != "modifier":
            opening_score, later_score = (2, 0.5) if item.role == "passing" else (3, 1)
            if item.role == "indefinite" or (item.role == "passing" and index > opening_length):
                later_score = 0.2
            self.prominence[item.name] += opening_score if index < opening_length else later_score
            self.prominence[item.name] += is_first and item.name in UNFINISHED_AREAS
        score = ROLE_SCORES[item.role] * (0.5 if item.name == "Roof" else 1)
        cost = ROLE_MOVE_COSTS[item.role] - FIRST_MENTION_DISCOUNT * is_first
        cost += ROOF_MOVE_COST * (item.name == "Roof")
        for area in self.areas if item.name in SHORT_NAMES else [item.name]:
            if is_same_area(area, item.name):
                self.scores[index, area] += score * (1 if area == item.name else 0.9)
                self.move_costs[index, area] = min(cost, self.move_costs.get((index, area), cost))

    def add_object(self, mention: Mention) -> None:
        index, work_object = mention.sentence.index, mention.name.work_object
        if work_object.trade in SHELL_TRADES:
            for area in sorted(UNFINISHED_AREAS.intersection(self.first_indexes)):
                self.scores[index, area] += SHELL_SCORE
                self.prominence[area] += 0.5
        for area in [] if mention.is_location else list_misplaced_areas(work_object, self.areas):
            self.scores[index, area] -= MISPLACED_OBJECT_COST
            self.prominence[area] -= MISPLACED_OBJECT_COST
        usual_area = work_object.default_area
        if usual_area is None or usual_area == GENERAL_AREA:
            return
        self.move_costs.setdefault((index, usual_area), OBJECT_MOVE_COST)
        self.first_indexes[usual_area] = min(self.first_indexes.get(usual_area, index), index)
        score = LOCATION_OBJECT_SCORE if mention.is_location else OBJECT_SCORE
        for area in self.areas:
            if fits_area(area, usual_area):
                self.scores[index, area] += score * (1 if area == usual_area else 0.97)
                self.prominence[area] += 0.5 * is_same_area(area, usual_area)

    def score_stay(self, index: int, area: str, passage_cost: float) -> float:
        score = self.scores.get((index, area), 0) - passage_cost * (area in self.passages)
        if area == self.main_area:
            return score + MAIN_AREA_SCORE
        return score - UNNAMED_AREA_COST * (index < self.first_indexes.get(area, 0))


def find_route(sentences: Sequence[Sentence], evidence: Evidence) -> list[str]:
    free_starts = (evidence.main_area, GENERAL_AREA)
    totals = {area: 0 if area in free_starts else -START_COST for area in evidence.areas}
    # A short dictation jumps from area to area, and holds too little evidence to pay full cost.
    cost_factor, passage_cost = (
        (DICTATION_COST_FACTOR, 1) if is_dictation(sentences) else (1, PASSAGE_COST)
    )
    origins: list[dict[str, str]] = []
    for index in range(len(sentences)):
        leaders = sorted(totals.items(), key=lambda pair: -pair[1])[:2]
        origins.append({})
        for area in evidence.areas:
            origin, total = leaders[-1] if leaders[0][0] == area else leaders[0]
            cost = evidence.move_costs.get((index, area), MOVE_COST)
            total -= cost * cost_factor if cost > 0 else cost
            if total > totals[area]:
                totals[area], origins[-1][area] = total, origin
            totals[area] += evidence.score_stay(index, area, passage_cost)

    area = max(totals, key=lambda name: totals[name])
    route = []
    for origin_by_area in reversed(origins):
        route.append(area)
        area = origin_by_area.get(area, area)
    return route[::-1]
