"""Resolves pronouns, omitted nouns and "same in here" to the objects mentioned before."""

from collections.abc import Iterator, Sequence
from dataclasses import replace

from drafting.builtin.clauses import Reference, get_implied_name, parse_clauses
from drafting.builtin.mentions import Mention
from drafting.builtin.speech_acts import classify_speech_act
from drafting.lexicon.entries import Action, Modifier, ObjectName, WorkObject
from drafting.lexicon.tables import OBJECTS
from drafting.parsing.sentences import Sentence

MAX_HISTORY_LENGTH = 30
MAX_SENTENCE_DISTANCE = 7
REPEATED_TASK_COUNT = 2
PLURAL_PRONOUNS = frozenset(["them", "these", "those", "they", "both", "ones"])
UNPAINTED_TRADES = frozenset(
    ["Plumbing", "Electrical", "Appliances", "Countertops", "Insulation", "Landscaping", "General"]
)
# An antecedent must score more than this to win over the object that the words imply.
IMPLIED_OBJECT_SCORE = -1.6


def get_material(reference: Reference) -> Modifier | None:
    """Return the material that implies an object, as "quartz" implies countertops."""
    modifiers = reference.phrase.modifiers if reference.phrase else []
    return next((item for item in reversed(modifiers) if item.implied_object_name), None)


def get_implied_object(reference: Reference) -> WorkObject | None:
    material = get_material(reference)
    names = [material and material.implied_object_name]
    names += [action.implied_object_name for action in reversed(reference.actions)]
    return next((OBJECTS[name] for name in names if name), None)


def can_be_made_of(work_object: WorkObject, material: Modifier) -> bool:
    implied = OBJECTS[str(material.implied_object_name)]
    if work_object.is_related_to(implied):
        return (
            work_object.name in (implied.name, *implied.parent_names) or implied.name != "flooring"
        )
    is_other_covering = "flooring" in work_object.parent_names
    return work_object.trade in material.trades and not is_other_covering


def is_paintable(work_object: WorkObject) -> bool:
    if work_object.trade in ("Flooring", "Tile", "HVAC"):
        return work_object.name in ("flooring", "hardwood flooring", "radiator", "shower wall")
    return work_object.trade not in UNPAINTED_TRADES and work_object.name != "wallpaper"


def can_apply(action: Action, work_object: WorkObject) -> bool:
    if action.trade == "Painting":
        return is_paintable(work_object)
    implied = OBJECTS.get(action.implied_object_name or "")
    if implied is None or action.family in ("repair", "clean", "haul", "caulk", "finish"):
        return True
    return implied.trade == work_object.trade or work_object.name in (
        "wall",
        "ceiling",
        "flooring",
        "stairs",
    )


def score_antecedent(reference: Reference, antecedent: Mention) -> float:
    """Return the antecedent's salience, which is 0 for the subject of the same sentence."""
    distance = reference.sentence.index - antecedent.sentence.index
    work_object, implied = antecedent.name.work_object, get_implied_object(reference)
    score = -0.6 * distance - 0.01 * abs(reference.position - antecedent.position) * (distance == 0)
    score -= 2.5 * antecedent.is_location
    score -= 1.0 * (
        antecedent.preposition in ("with", "like", "than", "as") and not antecedent.replaces
    )
    score -= 0.4 * (antecedent.conjunct_of is not None)
    score -= 0.02 * min(antecedent.start, 15) * (distance > 0)
    score -= 1.2 * (antecedent.offset > reference.sentence.offset + reference.position)
    score -= 1.0 * (antecedent.origin in ("unknown", "implied", "repeated"))
    score += 0.3 * bool(antecedent.actions)
    if reference.pronoun in PLURAL_PRONOUNS:
        score -= 1.2 * (not antecedent.name.is_plural)
    elif reference.pronoun in ("it", "that", "this"):
        score -= 0.7 * antecedent.name.is_plural
    families = {action.family for action in antecedent.actions if action.verb}
    if any(action.family in families for action in reference.actions):
        score += 2.5 if reference.pronoun == "nominal" else 0.3
    elif reference.pronoun == "nominal" and distance:
        score -= 2
    if implied and implied.is_related_to(work_object):
        score += 1.5
    elif implied and distance and families and not reference.pronoun:
        score -= 1.5
    return score


def is_removed(mention: Mention) -> bool:
    return any(action.family == "remove" for action in mention.actions)


def list_antecedents(reference: Reference, history: Sequence[Mention]) -> list[Mention]:
    material = get_material(reference)
    return [
        mention
        for mention in history[-MAX_HISTORY_LENGTH:]
        if reference.sentence.index - mention.sentence.index <= MAX_SENTENCE_DISTANCE
        and (material is None or can_be_made_of(mention.name.work_object, material))
        and (
            (mention.sentence is reference.sentence and not is_removed(mention))
            or all(can_apply(action, mention.name.work_object) for action in reference.actions)
        )
    ]


def build_mention(
    reference: Reference, name: ObjectName, origin: str, antecedent: Mention | None
) -> Mention:
    position = reference.position
    mention = reference.phrase or Mention(
        reference.sentence,
        position,
        position,
        name,
        actions=list(reference.actions),
        verb_position=position,
    )
    return replace(mention, name=name, origin=origin, antecedent=antecedent)


def name_debris(reference: Reference, history: Sequence[Mention]) -> ObjectName | None:
    """Return "old water heater" for "haul away the old one" after its replacement."""
    start = reference.position + 1
    trail = [term.text for term in reference.sentence.terms[start : start + 3]]
    replaced = [
        mention
        for mention in history[-MAX_HISTORY_LENGTH:]
        if not mention.replaces
        and any(action.family in ("replace", "remove") for action in mention.actions)
    ]
    is_hauled = any(action.family == "haul" for action in reference.actions)
    if is_hauled and replaced and trail[1:] in (["old", "one"], ["old", "ones"]):
        return ObjectName(OBJECTS["debris"], f"old {replaced[-1].name.text}")
    return None


def resolve_reference(reference: Reference, history: Sequence[Mention]) -> Mention | None:
    if debris_name := name_debris(reference, history):
        return build_mention(reference, debris_name, "implied", None)
    scores = {
        item: score_antecedent(reference, item) for item in list_antecedents(reference, history)
    }
    antecedent = max(scores, key=lambda item: scores[item], default=None)
    implied = get_implied_object(reference)
    has_pronoun = reference.pronoun not in ("", "ellipsis", "implicit", "nominal")
    threshold = IMPLIED_OBJECT_SCORE - 1.5 * has_pronoun
    if implied and (antecedent is None or scores[antecedent] < threshold):
        origin = "material" if get_material(reference) else "implied"
        return build_mention(reference, get_implied_name(implied), origin, None)
    if antecedent is None or scores[antecedent] < threshold - 1.5:
        return None
    is_narrowed = (
        implied and reference.phrase and antecedent.name.work_object.name in implied.parent_names
    )
    name = get_implied_name(implied) if implied and is_narrowed else antecedent.name
    mention = build_mention(
        reference, name, "ellipsis" if reference.phrase else "pronoun", antecedent
    )
    mention.salience = scores[antecedent]
    return mention


def repeats_work(sentence: Sentence, mentions: Sequence[Mention]) -> bool:
    """Return whether the sentence is "same in here", or only a room and its size."""
    if not all(
        mention.is_location or sentence.terms[mention.position].area for mention in mentions
    ):
        return False
    has_size = any(term.measurement and term.measurement.is_surface for term in sentence.terms)
    has_area = any(term.area for term in sentence.terms)
    return "repetition" in sentence.cue_categories or (has_area and has_size)


def get_surface_kind(mention: Mention) -> str:
    work_object = mention.name.work_object
    return work_object.name if work_object.trade == "Painting" else work_object.trade


def inherit_actions(mentions: Sequence[Mention], history: Sequence[Mention]) -> None:
    """Give the stairs of "the stairs too" the action that was stated just before."""
    for mention in mentions:
        trail = [
            term.text
            for term in mention.sentence.terms[mention.position + 1 : mention.position + 3]
        ]
        if (
            mention.actions
            or mention.preposition
            or not (trail[:1] == ["too"] or trail == ["as", "well"])
        ):
            continue
        stated = [
            other
            for other in history[-MAX_HISTORY_LENGTH:]
            if other.has_named_action and mention.sentence.index - other.sentence.index <= 4
        ]
        if stated:
            mention.actions, mention.verb_position = stated[-1].actions, mention.position


def repeat_recent_work(sentence: Sentence, history: Sequence[Mention]) -> Iterator[Mention]:
    """Yield the latest work again, preferring work on floors, walls and ceilings."""
    cue_positions = [cue.position for cue in sentence.cues if cue.category == "repetition"]
    area_positions = [index for index, term in enumerate(sentence.terms) if term.area]
    position = [*area_positions, *cue_positions][0]
    stated = [
        mention
        for mention in history[-MAX_HISTORY_LENGTH:]
        if (mention.actions or mention.name.work_object.trade == "Painting")
        and not mention.is_location
        and mention.origin != "unknown"
    ]
    surfaces = [
        mention
        for mention in stated
        if mention.name.work_object.trade in ("Flooring", "Tile", "Painting")
        and mention.name.work_object.units[:1] == ("sq ft",)
    ]
    latest = {
        (get_surface_kind(mention), is_removed(mention)): mention
        for mention in surfaces or (stated[-1:] if cue_positions else [])
    }
    for mention in sorted(latest.values(), key=lambda item: item.offset)[-REPEATED_TASK_COUNT:]:
        yield Mention(
            sentence,
            position,
            position,
            mention.name,
            origin="repeated",
            modifiers=[modifier for modifier in mention.modifiers if modifier.kind != "area"],
            actions=mention.actions,
            verb_position=position,
        )


def find_mentions(sentences: Sequence[Sentence]) -> list[Mention]:
    """Return every mention in the transcript, in order, with its references resolved."""
    history: list[Mention] = []
    for sentence in sentences:
        mentions, references = parse_clauses(sentence)
        inherit_actions(mentions, history)
        if not references and repeats_work(sentence, mentions):
            mentions += repeat_recent_work(sentence, history)
        first_index = len(history)
        history += mentions
        for reference in references:
            history += filter(None, [resolve_reference(reference, history)])
        history[first_index:] = sorted(history[first_index:], key=lambda item: item.position)
    for mention in history:
        mention.speech_act = classify_speech_act(mention)
    return history
