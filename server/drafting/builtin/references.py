"""Resolves pronouns and "same in here" to the objects that were mentioned before."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from drafting.builtin.clauses import Reference, get_implied_name, parse_clauses
from drafting.builtin.mentions import Mention
from drafting.builtin.model import Features, Weights, compute_probabilities, get_bucket
from drafting.lexicon.entries import Action, ObjectName, WorkObject
from drafting.lexicon.tables import OBJECTS
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

MAX_ANTECEDENT_COUNT = 8
MAX_SENTENCE_DISTANCE = 10
MAX_REPEATED_MENTION_COUNT = 30
MAX_IDLE_PROBABILITY = 0.7
UNPAINTED_TRADES = frozenset(
    ["Plumbing", "Electrical", "Appliances", "Countertops", "Insulation", "Landscaping", "General"]
)
PLURAL_PRONOUNS = frozenset(["them", "these", "those", "they", "both", "ones"])


@dataclass(frozen=True, slots=True)
class AntecedentOption:
    """One reading of a reference. Without a `mention`, the verb is not about work."""

    mention: Mention | None
    features: Features


def describe_antecedent(reference: Reference, antecedent: Mention, rank: int) -> Features:
    action = get_action(reference)
    work_object = antecedent.name.work_object
    distance = get_bucket(reference.sentence.index - antecedent.sentence.index)
    role = "location" if antecedent.is_location else antecedent.preposition and "other"
    number = "plural" if reference.pronoun in PLURAL_PRONOUNS else reference.pronoun and "singular"
    families = {previous.family for previous in antecedent.actions if previous.verb}
    implied = get_implied_object(reference)
    is_phrase = reference.phrase is not None
    return [
        "antecedent",
        f"rank={rank}",
        f"rank={min(rank, 2)}&phrase={is_phrase}",
        f"distance={distance}",
        f"follows={antecedent.position > reference.position and distance == '0'}",
        f"role={role}",
        f"role={role}&distance={distance}",
        f"origin={antecedent.origin}",
        f"determiner={antecedent.determiner}",
        f"number={number}&plural={antecedent.name.is_plural}",
        f"pronoun={reference.pronoun}&distance={distance}",
        f"has_action={bool(families)}&distance={distance}",
        f"same_family={action.family in families}",
        f"family={action.family}&trade={work_object.trade}",
        f"family={action.family}&default={work_object.default_verb}",
        f"is_default_verb={action.verb == work_object.default_verb}",
        f"implied_related={implied and implied.is_related_to(work_object)}",
        f"implied_trade={implied and implied.trade == work_object.trade}",
        f"is_conjunct={antecedent.conjunct_of is not None}",
        f"starts_sentence={antecedent.start <= 2}",
        f"slang={antecedent.name.is_slang}",
        f"object={work_object.name}",
        *(f"cue={category}" for category in antecedent.sentence.cue_categories),
    ]


def get_action(reference: Reference) -> Action:
    return reference.actions[-1] if reference.actions else Action("", "none")


def get_implied_object(reference: Reference) -> WorkObject | None:
    """Return the object that the words imply: countertops for "quartz", walls for "paint"."""
    modifiers = reference.phrase.modifiers if reference.phrase else []
    names = [item.implied_object_name for item in [*modifiers[::-1], *reference.actions[::-1]]]
    return next((OBJECTS[name] for name in names if name), None)


def resolve(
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


def list_antecedents(reference: Reference, history: Sequence[Mention]) -> list[Mention]:
    """Return the recent mentions, nearest first, and then the rest of the reference's sentence."""
    sentence = reference.sentence
    recent = [
        mention
        for mention in history[-3 * MAX_ANTECEDENT_COUNT :]
        if sentence.index - mention.sentence.index <= MAX_SENTENCE_DISTANCE
    ]
    offset = sentence.offset + reference.position
    preceding = [mention for mention in reversed(recent) if mention.offset < offset]
    following = [
        mention for mention in recent if mention.offset > offset and mention.origin == "noun"
    ]
    antecedents = [*preceding[:MAX_ANTECEDENT_COUNT], *following[:1]]
    return [mention for mention in antecedents if can_refer_to(reference, mention)]


def can_refer_to(reference: Reference, antecedent: Mention) -> bool:
    distance = reference.sentence.index - antecedent.sentence.index
    action = get_action(reference)
    if antecedent.is_location and distance > 1:
        return False
    if distance > 2 and action.implied_object_name and not reference.pronoun:
        implied = OBJECTS[action.implied_object_name]
        return implied.is_related_to(antecedent.name.work_object)
    is_unpainted = antecedent.name.work_object.trade in UNPAINTED_TRADES
    return not (distance and action.trade == "Painting" and is_unpainted)


def list_antecedent_options(
    reference: Reference, history: Sequence[Mention]
) -> list[AntecedentOption]:
    sentence, position = reference.sentence, reference.position
    context = [
        "bias",
        f"term={sentence.terms[position].text}",
        f"family={get_action(reference).family}",
        f"pronoun={reference.pronoun}",
        f"previous={get_term(sentence.terms, position - 1).text}",
        f"next={get_term(sentence.terms, position + 1).text}",
        f"commitment={'commitment' in sentence.cue_categories}",
    ]
    options = [AntecedentOption(None, [f"none:{feature}" for feature in context])]
    if implied := get_implied_object(reference):
        origin = "material" if reference.phrase else "implied"
        mention = resolve(reference, get_implied_name(implied), origin, None)
        options.append(AntecedentOption(mention, [f"implied:{feature}" for feature in context]))
    rank = 0
    for antecedent in list_antecedents(reference, history):
        origin = "ellipsis" if reference.phrase else "pronoun"
        mention = resolve(reference, antecedent.name, origin, antecedent)
        options.append(AntecedentOption(mention, describe_antecedent(reference, antecedent, rank)))
        rank += not antecedent.is_location
    return options


def choose_antecedent(options: Sequence[AntecedentOption], weights: Weights) -> Mention | None:
    """Return the likeliest reading. Mentions of one object pool their probability."""
    probabilities = compute_probabilities(weights, [option.features for option in options])
    if probabilities[0] > MAX_IDLE_PROBABILITY:
        return None
    readings = [(p, o.mention) for p, o in zip(probabilities, options, strict=True) if o.mention]
    totals: Counter[str] = Counter()
    for probability, mention in readings:
        totals[mention.name.work_object.name] += probability
    if not readings:
        return None
    _, mention = max(readings, key=lambda pair: (totals[pair[1].name.work_object.name], pair[0]))
    mention.probability = totals[mention.name.work_object.name]
    return mention


def repeats_work(sentence: Sentence, mentions: Sequence[Mention]) -> bool:
    """Return whether the sentence is "same in here", or only a room and its size."""
    if not all(
        mention.is_location or sentence.terms[mention.position].area for mention in mentions
    ):
        return False
    has_area = any(term.area for term in sentence.terms)
    has_size = any(
        term.measurement
        and (term.measurement.kind == "dimensions" or term.measurement.unit == "sq ft")
        for term in sentence.terms
    )
    return "repetition" in sentence.cue_categories or (has_area and has_size)


def repeat_recent_work(sentence: Sentence, history: Sequence[Mention]) -> Iterator[Mention]:
    """Yield the last two things that had an action, for "same thing in here"."""
    position = next((index for index, term in enumerate(sentence.terms) if term.area), None)
    if position is None:
        position = next(cue.position for cue in sentence.cues if cue.category == "repetition")
    recent = {
        (mention.name.work_object.name, mention.actions[-1].family): mention
        for mention in history[-MAX_REPEATED_MENTION_COUNT:]
        if mention.actions
        and not mention.conjunct_of
        and mention.name.work_object.units[:1] == ("sq ft",)
        or (
            mention.has_named_action
            and "repetition" in sentence.cue_categories
            and not mention.conjunct_of
        )
    }
    for mention in sorted(recent.values(), key=lambda mention: mention.offset)[-2:]:
        yield replace(
            mention,
            sentence=sentence,
            start=position,
            position=position,
            verb_position=position,
            origin="repeated",
            count=None,
            antecedent=None,
            replaces=None,
            modifiers=[modifier for modifier in mention.modifiers if modifier.kind != "area"],
        )


def find_mentions(sentences: Sequence[Sentence], weights: Weights) -> list[Mention]:
    """Return every mention in the transcript, in order, with pronouns resolved."""
    history: list[Mention] = []
    for sentence in sentences:
        mentions, references = parse_clauses(sentence)
        if repeats_work(sentence, mentions):
            mentions = sorted(
                [*mentions, *repeat_recent_work(sentence, history)], key=lambda m: m.position
            )
        first_index = len(history)
        history.extend(mentions)
        for reference in references:
            if mention := choose_antecedent(list_antecedent_options(reference, history), weights):
                history.append(mention)
                history[first_index:] = sorted(history[first_index:], key=lambda m: m.position)
    return history
