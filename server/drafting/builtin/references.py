"""Resolves pronouns and "same in here" to the objects that were mentioned before."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace

from drafting.builtin.clauses import Reference, parse_clauses, read_implied_object
from drafting.builtin.mentions import Mention
from drafting.builtin.model import Features, Weights, choose_option, get_bucket
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_term

MAX_ANTECEDENT_COUNT = 8
MAX_SENTENCE_DISTANCE = 10
MAX_REPEATED_MENTION_COUNT = 30
PLURAL_PRONOUNS = frozenset(["them", "these", "those", "they", "both", "ones"])


@dataclass(frozen=True, slots=True)
class AntecedentOption:
    """One reading of a reference. Without a `mention`, the verb is not about work."""

    mention: Mention | None
    features: Features


def describe_antecedent(reference: Reference, antecedent: Mention, rank: int) -> Features:
    action = reference.actions[-1]
    work_object = antecedent.name.work_object
    distance = get_bucket(reference.sentence.index - antecedent.sentence.index)
    role = "location" if antecedent.is_location else antecedent.preposition and "other"
    number = "plural" if reference.pronoun in PLURAL_PRONOUNS else reference.pronoun and "singular"
    families = {previous.family for previous in antecedent.actions if previous.verb}
    return [
        "antecedent",
        f"rank={rank}",
        f"distance={distance}",
        f"role={role}",
        f"role={role}&distance={distance}",
        f"origin={antecedent.origin}",
        f"determiner={antecedent.determiner}",
        f"number={number}&plural={antecedent.name.is_plural}",
        f"pronoun={reference.pronoun}&distance={distance}",
        f"has_action={bool(families)}&distance={distance}",
        f"same_family={action.family in families}",
        f"family={action.family}&trade={work_object.trade}",
        f"verb={action.verb}&default={work_object.default_verb}",
        f"is_default_verb={action.verb == work_object.default_verb}",
        f"is_implied_object={action.implied_object_name == work_object.name}",
        f"is_conjunct={antecedent.conjunct_of is not None}",
        f"starts_sentence={antecedent.start <= 2}",
        f"object={work_object.name}",
        *(f"cue={category}" for category in antecedent.sentence.cue_categories),
    ]


def list_antecedent_options(
    reference: Reference, history: Sequence[Mention]
) -> list[AntecedentOption]:
    sentence, position = reference.sentence, reference.position
    action = reference.actions[-1]
    context = [
        "bias",
        f"term={sentence.terms[position].text}",
        f"family={action.family}",
        f"pronoun={reference.pronoun}",
        f"previous={get_term(sentence.terms, position - 1).text}",
        f"next={get_term(sentence.terms, position + 1).text}",
    ]
    options = [AntecedentOption(None, [f"none:{feature}" for feature in context])]
    if implied := read_implied_object(sentence, position, reference.actions):
        implied.actions, implied.verb_position = list(reference.actions), position
        options.append(AntecedentOption(implied, [f"implied:{feature}" for feature in context]))
    antecedents = [
        mention
        for mention in reversed(history[-2 * MAX_ANTECEDENT_COUNT :])
        if mention.offset < sentence.offset + position
        and sentence.index - mention.sentence.index <= MAX_SENTENCE_DISTANCE
    ]
    rank = 0
    for antecedent in antecedents[:MAX_ANTECEDENT_COUNT]:
        mention = Mention(
            sentence,
            position,
            position,
            antecedent.name,
            origin="pronoun",
            actions=list(reference.actions),
            verb_position=position,
            antecedent=antecedent,
        )
        options.append(AntecedentOption(mention, describe_antecedent(reference, antecedent, rank)))
        rank += not antecedent.is_location
    return options


def repeat_recent_work(sentence: Sentence, history: Sequence[Mention]) -> Iterator[Mention]:
    """Yield the last two things that had an action, for "same thing in here"."""
    position = next(cue.position for cue in sentence.cues if cue.category == "repetition")
    recent = {
        (mention.name.work_object.name, mention.actions[-1].family): mention
        for mention in history[-MAX_REPEATED_MENTION_COUNT:]
        if mention.actions and not mention.conjunct_of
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
        if "repetition" in sentence.cue_categories and all(m.is_location for m in mentions):
            mentions.extend(repeat_recent_work(sentence, history))
        first_index = len(history)
        history.extend(mentions)
        for reference in references:
            options = list_antecedent_options(reference, history)
            chosen = options[choose_option(weights, [option.features for option in options])]
            if chosen.mention:
                history.append(chosen.mention)
                history[first_index:] = sorted(history[first_index:], key=lambda m: m.position)
    return history
