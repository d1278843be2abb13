import pytest

from drafting.parsing.measurements import Measurement
from drafting.parsing.sentences import find_numbers, parse_sentences
from test_support.drafts import build_segments


def list_terms(*lines):
    return [term for sentence in parse_sentences(build_segments(*lines)) for term in sentence.terms]


def list_measurements(text):
    return [term.measurement for term in list_terms(text) if term.measurement]


def list_object_names(*lines):
    return [term.object_name.work_object.name for term in list_terms(*lines) if term.object_name]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1,600", [1600]),
        ("sixteen hundred", [1600]),
        ("a hundred and ten", [110]),
        ("two thousand four hundred fifty", [2450]),
        ("three twenty square feet", [320]),
        ("five and a half", [5.5]),
        ("2¾ inch", [2.75]),
        ("a dozen", [12]),
        ("two thirty-inch doors", [2, 30]),
        ("a to buy four", [2, 4]),
        ("quarter round", []),
    ],
)
def test_numbers_are_read_from_digits_and_words(text, expected):
    assert find_numbers(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("forty square feet", Measurement("amount", (40,), "sq ft")),
        ("12x14", Measurement("dimensions", (12, 14))),
        ("ten foot six by twelve", Measurement("dimensions", (10.5, 12))),
        ("two or three sheets", Measurement("range", (2, 3), "sheet")),
        ('a 36" vanity', Measurement("size", (36,), "inch")),
        ("two by tens", Measurement("size", (2, 10))),
        ("six hundred dollars", Measurement("other", (600,), "price")),
        ("four windows", Measurement("amount", (4,))),
        ("two, four, six, thirteen", Measurement("amount", (13,))),
        ("eight feet, sorry, nine", Measurement("amount", (9,), "feet")),
    ],
)
def test_measurement_is_classified(text, expected):
    assert list_measurements(text) == [expected]


def test_sentence_continues_across_segments():
    assert len(parse_sentences(build_segments("We will replace the", "kitchen faucet."))) == 1


def test_word_repeated_at_a_cut_is_dropped():
    terms = list_terms("We will replace the faucet.", "Faucet in the hall bath.")

    assert [term.text for term in terms].count("faucet") == 1


def test_term_keeps_the_index_of_its_segment():
    terms = list_terms("We will replace the", "faucet.")

    assert [term.segment_index for term in terms if term.object_name] == [1]


def test_question_is_recognized_without_its_mark():
    [sentence] = parse_sentences(build_segments("What about the floor."))

    assert sentence.is_question


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("a new commode", "toilet"),
        ("the back splash", "backsplash"),
        ("some cement bored", "cement board"),
        ("the campanets", "cabinet"),
    ],
)
def test_slang_and_mishearings_name_their_object(text, expected):
    assert list_object_names(text) == [expected]


def test_sound_alike_is_kept_without_its_context():
    assert list_object_names("These poles hold up the beam.") == ["post", "beam"]


@pytest.mark.parametrize(
    ("context", "expected"),
    [("The fence blew over.", "fence panel"), ("The breaker trips.", "electrical panel")],
)
def test_ambiguous_word_takes_the_sense_of_its_neighbors(context, expected):
    assert list_object_names(context, "It needs a panel.")[-1] == expected


def test_separated_particle_joins_its_verb():
    [verb] = [term.verb_form for term in list_terms("Rip the old carpet out.") if term.verb_form]

    assert verb.action.verb == "Tear out"


def test_unpunctuated_speech_is_cut_between_segments():
    text = "replace the faucet and the toilet " * 3

    assert len(parse_sentences(build_segments(text, text))) == 2


def test_unpunctuated_speech_is_split_before_a_subject():
    sentences = parse_sentences(build_segments("that tub is really old so we will replace it"))

    assert [sentence.terms[0].text for sentence in sentences] == ["that", "so"]


def test_rare_word_of_a_clean_transcript_is_not_repaired():
    everyday_talk = ["That is what we would like to do."] * 10

    assert list_object_names(*everyday_talk, "Look at the blight.") == []


def test_keeping_on_is_not_keeping_an_object():
    [sentence] = parse_sentences(build_segments("We keep going back and forth."))

    assert "retention" not in sentence.cue_categories
