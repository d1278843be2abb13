"""Regular English inflection of nouns and verbs."""

import re
from collections.abc import Sequence

MASS_NOUN_PATTERN = re.compile(
    r"(flooring|lighting|wiring|siding|decking|framing|testing|molding|waterproofing|insulation"
    r"|drywall|carpet|foam|glass|air|paint|wrap|board)$"
)


def join_words(words: Sequence[str]) -> str:
    return " and ".join(filter(None, [", ".join(words[:-1]), words[-1]]))


def pluralize_noun(noun: str) -> str:
    if re.search(r"[^s]s$", noun):
        return noun
    if noun.endswith("shelf"):
        return noun[:-1] + "ves"
    return add_s_suffix(noun)


def add_s_suffix(word: str) -> str:
    if re.search(r"(s|x|ch|sh)$", word):
        return word + "es"
    if re.search(r"[^aeiou]y$", word):
        return word[:-1] + "ies"
    return word + "s"


def inflect_verb(verb: str) -> dict[str, str]:
    """Return a map of each form of `verb` to its inflection, with and without a doubled ending."""
    forms = {add_s_suffix(verb): "third_person"}
    for stem in (verb.removesuffix("e"), verb + verb[-1]):
        forms[stem + "ed"] = "past"
        forms[stem + "ing"] = "gerund"
    if re.search(r"[^aeiou]y$", verb):
        forms[verb[:-1] + "ied"] = "past"
    return {**forms, verb: "base"}
