"""Classifies what a speaker does with a mention: commit to it, ask about it, tell a story."""

import re
from itertools import takewhile

from drafting.builtin.mentions import Mention
from drafting.lexicon.tables import WORD_CLASSES
from drafting.parsing.terms import get_term

CLAUSE_BOUNDARIES = frozenset([",", "but", "so", "because", "and", "then", "though", "since"])
STATE_VERBS = WORD_CLASSES["state_verbs"]
# The first pattern that matches the words before the verb or the noun phrase decides.
LEAD_PATTERNS = [
    (act, re.compile(pattern))
    for act, pattern in [
        ("conditional", r"\b(if|unless|whether)\b"),
        (
            "negated",
            r"\b(not|never|no|without|forget|skip|scratch|instead of|rather than|except)\b",
        ),
        ("proposal", r"\b(could|should|what about|how about|thinking|thought|wonder\w*|asked)\b"),
        ("possible", r"\b(might|may|maybe|possibly|possible)\b"),
        (
            "commitment",
            r"\b(we|i) (will|are going to|am going to|have to|need to|got to)\b|\blet us\b",
        ),
        ("need", r"\b(needs?|getting|gets?|figure)\b"),
        ("wish", r"\b(wants?|wanted|would (like|love))\b"),
        ("advice", r"\b(we|i) (would|can)\b"),
        ("third_party", r"\b(he|she|they|somebody|someone|people|my|our|his|her|their)\b"),
        ("hypothetical", r"\byou (would|can)\b"),
        ("story", r"\b(was|were|had|did|used to|been)\b"),
        ("plan", r"\b(we|i)( are| am| just| also)?$"),
        ("existence", r"\b(there|this|that|it|those|these|here) ('s|is|are)\b|\b(have|has) got\b"),
    ]
]


def get_lead(mention: Mention) -> str:
    """Return the words of the mention's clause that come before its verb and its noun phrase."""
    head = mention.conjunct_of or mention
    terms = head.sentence.terms
    end = head.start if head.verb_position is None else max(head.verb_position, 0)
    if head.verb_position is not None and not head.has_named_action:
        end += 1
    start = end
    while start > 0 and (
        terms[start - 1].text not in CLAUSE_BOUNDARIES or get_term(terms, start - 2).verb_form
    ):
        start -= 1
    return " ".join(term.text for term in terms[start:end])


def classify_speech_act(mention: Mention) -> str:
    if mention.determiner == "no":
        return "negated"
    if mention.sentence.is_question:
        return "question"
    if get_term(mention.sentence.terms, mention.start - 1).text == "where" and not mention.actions:
        return "place"
    lead = get_lead(mention)
    for act, pattern in LEAD_PATTERNS:
        if pattern.search(lead):
            return act
    if mention.is_location:
        return "place"
    if mention.has_named_action:
        return "order" if len(lead.split()) <= 1 else "action"
    if mention.actions and re.fullmatch(r"(just )?(do|put)", lead):
        return "order"
    rest = takewhile(
        lambda term: term.text not in CLAUSE_BOUNDARIES,
        mention.sentence.terms[mention.position + 1 : mention.position + 7],
    )
    following = get_term(mention.sentence.terms, mention.position + 1)
    has_verb = (
        mention.determiner == "the"
        and following.is_plain_word
        and re.search(r"[^s'ua]s$", following.text)
    )
    if has_verb or any(term.text in STATE_VERBS for term in rest):
        return "description"
    return "fragment" if len(lead.split()) <= 1 else "aside"
