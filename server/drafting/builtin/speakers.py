"""Estimates which sentences the contractor spoke, since a transcript has no speaker labels."""

from collections.abc import Sequence
from itertools import groupby, pairwise

from drafting.builtin.model import Features, Weights, compute_probabilities, get_bucket
from drafting.parsing.sentences import Sentence
from drafting.parsing.terms import get_symbol


def group_turns(sentences: Sequence[Sentence]) -> list[list[Sentence]]:
    """Group the sentences by the segment in which they start."""
    groups = groupby(sentences, key=lambda sentence: sentence.terms[0].segment_index)
    return [list(group) for _, group in groups]


def describe_turn(turn: Sequence[Sentence]) -> list[str]:
    terms = [term for sentence in turn for term in sentence.terms]
    symbols = [get_symbol(term) for term in terms]
    return [
        f"length={get_bucket(len(terms), (3, 6, 10, 16, 24))}",
        f"first={terms[0].text}",
        f"question={turn[-1].is_question}",
        *{f"symbol={symbol}" for symbol in symbols},
        *{f"word={term.text}" for term in terms if term.is_plain_word},
        *{f"pair={first} {second}" for first, second in pairwise(symbols)},
        *{f"cue={category}" for sentence in turn for category in sentence.cue_categories},
    ]


def list_turn_features(turns: Sequence[Sequence[Sentence]]) -> list[Features]:
    """Describe each turn, together with the outline of the turns before and after it."""
    own_features = [describe_turn(turn) for turn in turns]
    outlines = [
        [feature for feature in features if not feature.startswith(("pair", "word"))]
        for features in own_features
    ]
    return [
        [
            "bias",
            *features,
            *(
                f"previous_{feature}"
                for outline in outlines[index - 1 : index]
                for feature in outline
            ),
            *(
                f"next_{feature}"
                for outline in outlines[index + 1 : index + 2]
                for feature in outline
            ),
        ]
        for index, features in enumerate(own_features)
    ]


def estimate_speakers(sentences: Sequence[Sentence], weights: Weights) -> list[str]:
    """Return "contractor", "customer" or "either" for each sentence."""
    turns = group_turns(sentences)
    speakers = []
    for turn, features in zip(turns, list_turn_features(turns), strict=True):
        probability = compute_probabilities(weights, [[], features])[1]
        speaker = (
            "contractor" if probability > 0.65 else "customer" if probability < 0.35 else "either"
        )
        speakers += [speaker] * len(turn)
    return speakers
