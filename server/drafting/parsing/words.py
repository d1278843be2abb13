"""Splits transcript segments into sentences of normalized words."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from drafting.lexicon.tables import FILLERS, WORD_CLASSES
from transcription.schema import Segment

MAX_SENTENCE_LENGTH = 70
MAX_CLAUSE_LENGTH = 8
MIN_CLAUSE_LENGTH = 4
SENTENCE_ENDINGS = frozenset(".?!")
# A recognizer puts a period wherever it cuts a line, but no sentence ends with these words.
DANGLING_WORDS = frozenset(["the", "a", "an", "and", "of", "or", "your", "by", "new", "with"])

# A subject and its verb, which start a sentence where a recognizer wrote a comma or nothing.
CLAUSE_OPENER_PATTERN = re.compile(
    r"((and|so|then|now|okay|but) )*"
    r"((we|i|you) (will|would|are|am|have|can|do)|(it|that|there) 's|let us)\b"
)
SUBORDINATORS = WORD_CLASSES["subordinators"] | {"if", "while", "unless", "where", "what", "that"}

WORD_PATTERN = re.compile(
    r"\$?(?:\d+(?:,\d{3})*(?:[./:]\d+)?|\.\d+)(?:st|nd|rd|th)?|'s|[a-z]+|[,.?!]"
)
REWRITES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        (r"[’‘′]", "'"),
        (r"⁄", "/"),
        (r"(?<=\d)\s*(?:\"|”|'')", " inch "),
        (r"(?<=\d)'(?!s)", " foot "),
        (r"(?<=\d)\s*[x×]\s*(?=\d)|(?<=foot )\s*[x×]\s*(?=\d)", " by "),
        (r"(?<=\d)[-–](?=\d+(?![\d/]|-[a-z]))", " to "),
        (r"\bsq\. ?(ft|yd)\.(?= [a-z])", r"sq \1"),
        (r"\b(sq|lin|cu|mr|mrs|ms|dr|st)\.", r"\1"),
        (r"[;:](?!\d)|—|–|--| - |\.\.\.", " , "),
        (r"&", " and "),
        (r"%", " percent "),
        (r"\bwon't\b", "will not"),
        (r"\b(?:can't|cannot)\b", "can not"),
        (r"\bain't\b", "is not"),
        (r"\blet's\b", "let us"),
        (r"n't\b", " not"),
        (r"'ll\b", " will"),
        (r"'re\b", " are"),
        (r"'ve\b", " have"),
        (r"'m\b", " am"),
        (r"'d\b", " would"),
        (r"(?<!\w)'?em\b", "them"),
        (r"\bgonna\b", "going to"),
        (r"\bgotta\b", "got to"),
        (r"\bwanna\b", "want to"),
        (r"\by'all\b", "you"),
        (r"\bo'clock\b", "oclock"),
        (r"\bre-(?=[a-z])", "re"),
        (r", (?:you know|like),", ","),
    ]
]


@dataclass(frozen=True, slots=True)
class Word:
    """A word, punctuation mark or number. Only a number has a `value`."""

    text: str
    segment_index: int
    value: float | None = None
    heard_as: str | None = None


def split_words(text: str) -> list[str]:
    """Return the lowercase words of `text`, without fillers and with contractions expanded."""
    text = re.sub(r"(?<=\d)(?=[¼½¾])", " ", text.lower().replace("″", '"'))
    text = re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text))
    for pattern, replacement in REWRITES:
        text = pattern.sub(replacement, text)
    words: list[str] = []
    follows_filler = False
    for word in WORD_PATTERN.findall(text):
        if word in FILLERS:
            if words[-1:] == [","]:
                words.pop()
        elif not (follows_filler and word == ","):
            words.append(word)
        follows_filler = word in FILLERS
    return words


def join_segments(segments: Sequence[Segment]) -> list[Word]:
    words: list[Word] = []
    for segment_index, segment in enumerate(segments):
        texts = split_words(segment.text)
        if words and texts:
            mend_cut(words, texts, starts_with_capital=segment.text.lstrip()[:1].isupper())
        words.extend(Word(text, segment_index) for text in texts)
    return words


def mend_cut(words: list[Word], next_texts: list[str], starts_with_capital: bool) -> None:
    """Edit the end of `words` so that it ends a sentence only if the speaker did."""
    has_period = words[-1].text == "." and len(words) > 1
    last_word = words[-2] if has_period else words[-1]
    is_repeated = last_word.text.rstrip("s") == next_texts[0].rstrip("s")
    if is_repeated and len(next_texts) > 2 and next_texts[1] not in ",.?!":
        del words[-2 if has_period else -1 :]
    elif last_word.text in DANGLING_WORDS:
        if has_period:
            words.pop()
    elif starts_with_capital and words[-1].text not in ",.?!":
        words.append(Word(".", last_word.segment_index))


def ends_run_on(sentence: Sequence[Word], following: Sequence[Word]) -> bool:
    """Return whether `following` starts a new sentence after `sentence`, which has no period."""
    if len(sentence) < MIN_CLAUSE_LENGTH or sentence[-1].text in DANGLING_WORDS | SUBORDINATORS:
        return False
    if (
        len(sentence) >= MAX_CLAUSE_LENGTH
        and following[0].segment_index != sentence[-1].segment_index
    ):
        return True
    return CLAUSE_OPENER_PATTERN.match(" ".join(word.text for word in following)) is not None


def split_sentences(segments: Sequence[Segment]) -> Iterator[list[Word]]:
    """Yield sentences with their ending mark. A sentence may span several segments."""
    words = join_segments(segments)
    punctuated_indexes = {word.segment_index for word in words if word.text in ",.?!"}
    sentence: list[Word] = []
    for index, word in enumerate(words):
        is_bare = sentence and sentence[-1].segment_index not in punctuated_indexes
        if is_bare and ends_run_on(sentence, words[index : index + 4]):
            yield [*sentence, Word(".", sentence[-1].segment_index)]
            sentence = []
        if sentence or word.text not in ",.?!":
            sentence.append(word)
        if sentence and (word.text in SENTENCE_ENDINGS or len(sentence) >= MAX_SENTENCE_LENGTH):
            yield sentence
            sentence = []
    if sentence:
        yield sentence
