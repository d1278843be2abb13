"""Lookup tables built from the data files. Keys are tuples of lowercase words."""

import csv
import re
import tomllib
from collections.abc import Iterator
from pathlib import Path

from drafting.lexicon.entries import (
    Action,
    Area,
    Modifier,
    ObjectName,
    SoundAlike,
    VerbForm,
    WorkObject,
)
from drafting.lexicon.inflection import MASS_NOUN_PATTERN, inflect_verb, pluralize_noun

Phrase = tuple[str, ...]

DIRECTORY = Path(__file__).parent
WORD_COUNTS_PATH = DIRECTORY / "word_counts.csv"
SLANG_PREFIX = "~"
SECONDARY_SENSE_PREFIX = "?"
GAP_MARKER = "_"


def read_rows(path: Path) -> list[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def read_toml(name: str) -> dict[str, str | list[str]]:
    return tomllib.loads((DIRECTORY / name).read_text(encoding="utf-8"))


def split_cell(cell: str) -> tuple[str, ...]:
    return tuple(cell.split("|")) if cell else ()


def split_phrase(term: str) -> Phrase:
    return tuple(re.findall(r"'s|[a-z0-9_]+", term.lower()))


def format_trade(file_stem: str) -> str:
    return "HVAC" if file_stem == "hvac" else file_stem.replace("_and_", " & ").title()


def build_object_names(work_object: WorkObject, term: str) -> Iterator[tuple[Phrase, ObjectName]]:
    """Yield the plural of `term`, and its singular unless `term` is listed as a plural."""
    is_secondary = term.startswith(SECONDARY_SENSE_PREFIX)
    is_slang = SLANG_PREFIX in term
    spoken = term.lstrip(SECONDARY_SENSE_PREFIX + SLANG_PREFIX)
    text = work_object.name if is_slang else spoken
    is_mass_noun = is_slang and MASS_NOUN_PATTERN.search(text) and not text.endswith(spoken)
    plural_text = text if is_mass_noun else pluralize_noun(text)
    plural = pluralize_noun(spoken)
    yield split_phrase(plural), ObjectName(work_object, plural_text, True, is_slang, is_secondary)
    if plural != spoken:
        yield split_phrase(spoken), ObjectName(work_object, text, False, is_slang, is_secondary)


def load_object_senses() -> dict[Phrase, list[ObjectName]]:
    """Return the objects that each phrase can name, with its usual sense first."""
    senses: dict[Phrase, list[ObjectName]] = {}
    for path in sorted((DIRECTORY / "objects").glob("*.csv")):
        for row in read_rows(path):
            terms = split_cell(row["terms"])
            minimum, _, maximum = row["range"].partition("-")
            work_object = WorkObject(
                name=terms[0],
                trade=format_trade(path.stem),
                default_verb=row["action"],
                units=split_cell(row["units"]),
                plausible_range=(float(minimum), float(maximum)) if maximum else None,
                parent_names=split_cell(row["parents"]),
                default_area=row["area"] or None,
            )
            for term in terms:
                for phrase, name in build_object_names(work_object, term):
                    senses.setdefault(phrase, []).append(name)
    return {
        phrase: sorted(names, key=lambda name: name.is_secondary_sense)
        for phrase, names in senses.items()
    }


def build_verb_phrases(term: str, irregular: dict[str, Phrase]) -> Iterator[tuple[Phrase, str]]:
    """Yield each inflected phrase of `term`. The last word inflects in "spot-prime"."""
    words = split_phrase(term)
    index = term.split()[0].count("-")
    forms = inflect_verb(words[index])
    for form in irregular.get(words[index], ()):
        forms[form] = "third_person" if form.endswith("s") else "past"
    for form, inflection in forms.items():
        phrase = (*words[:index], form, *words[index + 1 :])
        yield phrase, inflection
        yield tuple(word for word in phrase if word != GAP_MARKER), inflection


def load_verb_forms() -> dict[Phrase, VerbForm]:
    irregular = {
        row["base"]: split_cell(row["forms"])
        for row in read_rows(DIRECTORY / "irregular_forms.csv")
    }
    forms: dict[Phrase, VerbForm] = {}
    for row in read_rows(DIRECTORY / "actions.csv"):
        action = Action(row["verb"], row["family"], row["trade"] or None, row["object"] or None)
        for term in split_cell(row["terms"]):
            for phrase, inflection in build_verb_phrases(term, irregular):
                forms.setdefault(phrase, VerbForm(action, inflection))
    return forms


def load_areas() -> dict[Phrase, Area]:
    areas = {}
    for row in read_rows(DIRECTORY / "areas.csv"):
        terms = split_cell(row["terms"])
        for term in terms:
            name = terms[0] if term.startswith(SLANG_PREFIX) else term
            if name.endswith(("room", "bath")):
                areas[split_phrase(pluralize_noun(term))] = Area(pluralize_noun(name), row["kind"])
            areas[split_phrase(term)] = Area(name, row["kind"])
    return areas


OBJECT_SENSES = load_object_senses()
OBJECT_NAMES = {
    phrase: names[0] for phrase, names in OBJECT_SENSES.items() if not names[0].is_secondary_sense
}
OBJECTS = {
    name.work_object.name: name.work_object for names in OBJECT_SENSES.values() for name in names
}
VERB_FORMS = load_verb_forms()
ACTIONS = {form.action.verb: form.action for form in reversed(VERB_FORMS.values())}
AREAS = load_areas()
MODIFIERS = {
    split_phrase(term): Modifier(
        term, row["kind"], row["object"] or None, split_cell(row["trades"])
    )
    for row in read_rows(DIRECTORY / "modifiers.csv")
    for term in split_cell(row["terms"])
}
UNITS = {
    split_phrase(term): row["unit"]
    for row in read_rows(DIRECTORY / "units.csv")
    for term in split_cell(row["terms"])
}
SOUND_ALIKES = {
    split_phrase(row["heard"]): SoundAlike(
        split_phrase(row["meant"]), frozenset(split_cell(row["context"]))
    )
    for row in read_rows(DIRECTORY / "sound_alikes.csv")
}
WORD_COUNTS = {row["word"]: int(row["case_count"]) for row in read_rows(WORD_COUNTS_PATH)}
CUE_PATTERNS = {
    category: re.compile(rf"(?<![\w#'])(?:{'|'.join(patterns)})(?![\w#])")
    for category, patterns in read_toml("cues.toml").items()
}

WORD_CLASSES = {
    name: frozenset(str(words).split()) for name, words in read_toml("word_classes.toml").items()
}
DETERMINERS = WORD_CLASSES["determiners"]
PRONOUNS = WORD_CLASSES["pronouns"]
LOCATION_PREPOSITIONS = WORD_CLASSES["location_prepositions"]
PREPOSITIONS = LOCATION_PREPOSITIONS | WORD_CLASSES["other_prepositions"]
VERB_INTRODUCERS = WORD_CLASSES["verb_introducers"]
AUXILIARIES = WORD_CLASSES["auxiliaries"]
FILLERS = WORD_CLASSES["fillers"]
MONTHS = WORD_CLASSES["months"]
IDIOMS = frozenset(split_phrase(idiom) for idiom in WORD_CLASSES["idioms"])
STOP_WORDS = frozenset().union(*WORD_CLASSES.values())
