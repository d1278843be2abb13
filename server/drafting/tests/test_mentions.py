import pytest

from drafting.builtin.areas import AreaMap
from drafting.builtin.history import find_mentions
from drafting.parsing.sentences import parse_sentences
from test_support.drafts import build_segments


def list_mentions(*lines):
    return find_mentions(parse_sentences(build_segments(*lines)))


def list_work(*lines):
    return [
        (action.verb, mention.name.work_object.name)
        for mention in list_mentions(*lines)
        for action in mention.actions
        if action.verb
    ]


def list_route(*lines):
    sentences = parse_sentences(build_segments(*lines))
    return AreaMap(sentences, find_mentions(sentences)).route


def test_verb_applies_to_each_member_of_a_list():
    work = list_work("Replace the faucet and the disposal.")

    assert work == [("Replace", "faucet"), ("Replace", "garbage disposal")]


def test_passive_verb_applies_to_its_subject():
    assert list_work("The baseboards get painted.") == [("Paint", "baseboard")]


def test_story_states_no_work():
    assert list_work("Somebody painted the brick.") == []


def test_pronoun_refers_to_the_subject_not_its_location():
    work = list_work("The outlet by the sink is dead.", "We'll swap it.")

    assert work == [("Replace", "outlet")]


def test_plural_pronoun_refers_to_a_plural_object():
    work = list_work("The shutters are faded.", "The gutter is okay.", "We'll paint them.")

    assert work == [("Paint", "shutter")]


def test_verb_alone_implies_its_object():
    assert list_work("Then we'll paint.") == [("Paint", "wall")]


def test_material_alone_implies_its_object():
    [mention] = list_mentions("She picked quartz.")

    assert mention.name.work_object.name == "countertop"


def test_noun_outside_the_lexicon_is_kept():
    assert list_work("Replace the weathervane.") == [("Replace", "weathervane")]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We'll replace the tub.", "commitment"),
        ("Replace the tub.", "order"),
        ("We could replace the tub.", "proposal"),
        ("We might replace the tub.", "possible"),
        ("Don't replace the tub.", "negated"),
        ("The tub is pink.", "description"),
    ],
)
def test_speech_act_is_classified(text, expected):
    [mention] = list_mentions(text)

    assert mention.speech_act == expected


def test_route_follows_a_move_and_a_return():
    route = list_route("This is the den.", "Nice.", "Now the office.", "Back in the den.")

    assert route == ["Den", "Den", "Office", "Den"]


def test_route_ignores_a_hypothetical_room():
    route = list_route("This is the den.", "It's as big as a garage.", "Paint the walls.")

    assert route[-1] == "Den"


def test_route_infers_an_unnamed_room_from_its_objects():
    assert list_route("The toilet rocks.", "The tub is chipped.") == ["Bathroom", "Bathroom"]
