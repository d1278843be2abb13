"""The record types of the lexicon."""

from dataclasses import dataclass


@dataclass(frozen=True, slots=True, eq=False)
class WorkObject:
    """Something that work is done on, such as a faucet or a ceiling."""

    name: str
    trade: str
    default_verb: str
    units: tuple[str, ...] = ()
    plausible_range: tuple[float, float] | None = None
    parent_names: tuple[str, ...] = ()
    default_area: str | None = None

    def is_related_to(self, other: "WorkObject") -> bool:
        """Return whether the objects are the same, or one is a kind of the other."""
        return (
            self.name == other.name
            or self.name in other.parent_names
            or other.name in self.parent_names
        )


@dataclass(frozen=True, slots=True)
class Action:
    """A verb of a scope line. `verb` is empty for words such as "do" that name no action."""

    verb: str
    family: str
    trade: str | None = None
    implied_object_name: str | None = None


@dataclass(frozen=True, slots=True)
class Area:
    name: str
    kind: str


@dataclass(frozen=True, slots=True)
class Modifier:
    """A material, color, finish, style, condition or size.

    A material said alone means `implied_object_name`, unless the topic is an object of `trades`.
    """

    text: str
    kind: str
    implied_object_name: str | None = None
    trades: tuple[str, ...] = ()


@dataclass(frozen=True, slots=True)
class ObjectName:
    """One way to say `work_object`, and the `text` that a scope line uses for it."""

    work_object: WorkObject
    text: str
    is_plural: bool = False
    is_slang: bool = False
    is_secondary_sense: bool = False


@dataclass(frozen=True, slots=True)
class VerbForm:
    """One inflection of an action: "base", "third_person", "past" or "gerund"."""

    action: Action
    inflection: str


@dataclass(frozen=True, slots=True)
class SoundAlike:
    """A replacement that applies when the sentence has one of `context_words`, or always."""

    meant_words: tuple[str, ...]
    context_words: frozenset[str]
