"""Resolves pronouns and omitted nouns to the objects mentioned before."""

from collections.abc import Sequence
from dataclasses import replace

from drafting.builtin.clauses import ROOM, Reference, get_implied_name
from drafting.builtin.mentions import SELECTION_KINDS, Mention
from drafting.builtin.verbs import is_listed_paint
from drafting.lexicon.entries import Action, Modifier, ObjectName, WorkObject
from drafting.lexicon.tables import OBJECTS

MAX_HISTORY_LENGTH = 30
MAX_SENTENCE_DISTANCE = 7
PLURAL_PRONOUNS = frozenset(["them", "these", "those", "they", "both", "ones"])
UNPAINTED_TRADES = frozenset(
    ["Plumbing", "Electrical", "Appliances", "Countertops", "Insulation", "Landscaping", "General"]
)
UNPAINTED_OBJECTS = frozenset(
    [
        "wallpaper",
        "lockset",
        "cabinet hardware",
        "cabinet pull",
        "hinge",
        "staples",
        "glass",
        "mirror",
    ]
)
# What is sanded, skimmed or painted once the covering is off.
SURFACES_BY_COVERING = {"popcorn ceiling": "ceiling", "wallpaper": "wall", "carpet": "flooring"}
SURFACE_FAMILIES = frozenset(["prepare", "skim", "finish", "seal"])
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
    return work_object.trade not in UNPAINTED_TRADES and work_object.name not in UNPAINTED_OBJECTS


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
    score -= 3.0 * (reference.pronoun == "everything" and implied is not None)
    if antecedent.offset > reference.sentence.offset + reference.position:
        score -= 2.5 if reference.pronoun in ("it", "them") else 1.2
    score -= 1.0 * (antecedent.origin in ("unknown", "implied", "repeated"))
    score += 0.3 * bool(antecedent.actions)
    if reference.pronoun in PLURAL_PRONOUNS:
        score -= 1.2 * (not antecedent.name.is_plural)
    elif reference.pronoun in ("it", "that", "this"):
        score -= (1.2 if reference.pronoun == "it" else 0.7) * antecedent.name.is_plural
    families = {action.family for action in antecedent.actions if action.verb}
    if any(action.family in families for action in reference.actions):
        score += 2.5 if reference.pronoun == "nominal" else 0.3 * (not reference.pronoun)
    elif reference.pronoun == "nominal" and distance:
        score -= 2
    if implied and implied.is_related_to(work_object):
        score += 1.5
    elif implied and distance and families and not reference.pronoun:
        score -= 1.5
    return score


def is_removed(mention: Mention) -> bool:
    return any(action.family == "remove" for action in mention.actions)


def get_worked_name(reference: Reference, antecedent: Mention) -> ObjectName:
    """Return the antecedent's name, or the "ceiling" of "the popcorn goes, then we paint it"."""
    surface = SURFACES_BY_COVERING.get(antecedent.name.work_object.name)
    is_earlier = antecedent.offset < reference.sentence.offset + reference.position
    if (
        surface
        and is_earlier
        and reference.actions
        and reference.actions[-1].family in SURFACE_FAMILIES
    ):
        is_scraped_off = reference.actions[-1].verb == "Scrape"
        return antecedent.name if is_scraped_off else get_implied_name(OBJECTS[surface])
    return antecedent.name


def is_subject_of(mention: Mention, reference: Reference) -> bool:
    """Return whether the mention is named earlier in the sentence, so that any verb can apply."""
    is_earlier = mention.sentence is reference.sentence and mention.position <= reference.position
    return is_earlier and mention.origin != "implied" and not is_removed(mention)


def list_antecedents(reference: Reference, history: Sequence[Mention]) -> list[Mention]:
    material = get_material(reference)
    return [
        mention
        for mention in history[-MAX_HISTORY_LENGTH:]
        if reference.sentence.index - mention.sentence.index <= MAX_SENTENCE_DISTANCE
        and (mention.actions or mention.name.work_object is not ROOM)
        and (material is None or can_be_made_of(mention.name.work_object, material))
        and (
            is_subject_of(mention, reference)
            or all(
                can_apply(action, get_worked_name(reference, mention).work_object)
                for action in reference.actions
            )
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


def is_about_old_one(reference: Reference) -> bool:
    start = reference.position + 2
    trail = [term.text for term in reference.sentence.terms[start : start + 2]]
    return trail in (["old", "one"], ["old", "ones"])


def name_debris(reference: Reference, history: Sequence[Mention]) -> ObjectName | None:
    """Return "old water heater" for "haul away the old one" after its replacement."""
    replaced = [
        mention
        for mention in history[-MAX_HISTORY_LENGTH:]
        if not mention.replaces
        and any(action.family in ("replace", "remove") for action in mention.actions)
    ]
    is_hauled = any(action.family == "haul" for action in reference.actions)
    if is_hauled and replaced and is_about_old_one(reference):
        return ObjectName(OBJECTS["debris"], f"old {replaced[-1].name.text}")
    return None


def resolve_reference(reference: Reference, history: Sequence[Mention]) -> Mention | None:
    if debris_name := name_debris(reference, history):
        return build_mention(reference, debris_name, "implied", None)
    if is_listed_paint(reference.sentence.terms, reference.position):
        return build_mention(reference, get_implied_name(OBJECTS["wall"]), "implied", None)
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
    name = get_worked_name(reference, antecedent)
    if name is not antecedent.name:
        return build_mention(reference, name, "implied", None)
    if implied and is_narrowed:
        name = get_implied_name(implied)
    if is_about_old_one(reference) and not antecedent.actions:
        # "Sixty feet of cedar fence. Tear out the old one."
        antecedent.is_new |= any(item.kind in SELECTION_KINDS for item in antecedent.modifiers)
    mention = build_mention(
        reference, name, "ellipsis" if reference.phrase else "pronoun", antecedent
    )
    mention.salience = scores[antecedent]
    return mention


def resolve_references(reference: Reference, history: Sequence[Mention]) -> list[Mention]:
    """Return what the reference names. "Replace both" can name two different objects."""
    first = resolve_reference(reference, history)
    if first is None or reference.pronoun != "both" or first.name.is_plural:
        return [first] if first else []
    others = [
        mention
        for mention in history[-MAX_HISTORY_LENGTH:]
        if first.antecedent
        and mention.sentence is first.antecedent.sentence
        and mention.name.work_object is not first.name.work_object
        and not mention.is_location
    ]
    return [first, *filter(None, [resolve_reference(reference, others)] if others else [])]
