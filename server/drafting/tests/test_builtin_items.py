import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from drafting.lexicon.tables import AREAS, MODIFIERS, OBJECT_NAMES, STOP_WORDS, UNITS, VERB_FORMS
from test_support.drafts import (
    draft_lines,
    list_descriptions,
    list_excluded_items,
    list_included_items,
)


def test_dictated_wishes_are_separate_items():
    descriptions = list_descriptions("The client wants new quartz counters and a tile backsplash")

    assert descriptions == ["Install new quartz countertops", "Install tile backsplash"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("So, uh, we'll put in a thirty-six inch vanity.", "Install 36-inch vanity"),
        ("We'll rip out the carpet and pad.", "Tear out carpet and pad"),
        ("Swap the laminate counters for quartz.", "Replace laminate countertops with quartz"),
        ("We'll retile the surround, white subway.", "Tile surround in white subway"),
        ("Sand and refinish the hardwood.", "Sand and refinish hardwood flooring"),
    ],
)
def test_description_is_a_scope_line(text, expected):
    assert list_descriptions(text) == [expected]


def test_two_tasks_in_one_sentence_get_two_lines():
    items = list_included_items("Patch two holes and paint the ceiling.")

    assert [item.trade for item in items] == ["Drywall", "Painting"]


def test_plain_order_is_not_flagged():
    [item] = list_included_items("We will install a new dishwasher.")

    assert item.flag == "none"


def test_item_cites_the_segment_that_states_it():
    [item] = list_included_items("Good morning.", "We will replace the faucet.")

    assert item.source_segment_idx == 1


def test_items_follow_the_rooms():
    items = list_included_items(
        "We're in the kitchen.", "Replace the faucet.", "Now the hall bath.", "Replace the faucet."
    )

    assert [item.area for item in items] == ["Kitchen", "Hall bath"]


def test_same_in_the_next_room_repeats_the_work():
    items = list_included_items(
        "In the den, install vinyl plank, ten by twelve.", "Same thing in the office, ten by ten."
    )

    assert [(item.area, item.quantity) for item in items] == [("Den", 120), ("Office", 100)]


def test_recap_adds_no_items():
    descriptions = list_descriptions(
        "Replace the toilet.",
        "Replace the faucet.",
        "Replace the mirror.",
        "So that's the toilet, the faucet, and the mirror.",
    )

    assert descriptions == ["Replace toilet", "Replace faucet", "Replace mirror"]


def test_undecided_material_is_unclear():
    [item] = list_included_items(
        "We need new counters, but they haven't decided, quartz or granite."
    )

    assert item.description.endswith("quartz or granite")
    assert item.flag == "unclear"


def test_possible_work_is_unclear():
    [item] = list_included_items("We might replace the window.")

    assert item.flag == "unclear"


def test_misheard_noun_is_unclear():
    items = list_included_items("We will replace the faucet and two chateaufalves.")

    assert [item.flag for item in items] == ["none", "unclear"]


def test_painting_by_the_owner_is_not_included():
    [item] = draft_lines("We'll do the painting ourselves").items

    assert (item.trade, item.is_excluded, item.flag) == ("Painting", True, "none")


@pytest.mark.parametrize(
    "lines",
    [
        ["Don't replace the toilet."],
        ["She wants to keep the toilet."],
        ["The toilet stays."],
        ["The toilet can wait until next year."],
        ["Replace the toilet.", "Actually, scratch the toilet."],
    ],
)
def test_declined_work_is_not_included(lines):
    assert list_included_items(*lines) == []
    assert ["toilet" in item.description for item in list_excluded_items(*lines)] == [True]


@pytest.mark.parametrize("lines", [[], [""], ["..."], ["Nice weather today."]])
def test_transcript_without_work_gives_no_items(lines):
    assert draft_lines(*lines).items == []


PHRASES = [
    " ".join(phrase)
    for table in (OBJECT_NAMES, VERB_FORMS, AREAS, MODIFIERS, UNITS)
    for phrase in table
]
NUMBERS = ["0", "1", "two", "12", "by", "1/0", "0.0001", "9" * 20, "a half", "hundred", "$5", "for"]
WORDS = st.one_of(
    st.sampled_from(PHRASES),
    st.sampled_from(sorted(STOP_WORDS)),
    st.sampled_from([*NUMBERS, ",", ".", "?", "the", "new", "same in here"]),
    st.text(max_size=5),
)


@settings(derandomize=True, deadline=None, max_examples=150)
@given(st.lists(st.lists(WORDS, max_size=14).map(" ".join), max_size=6))
def test_any_text_gives_items_that_cite_a_segment(lines):
    items = draft_lines(*lines).items

    assert all(item.source_segment_idx in range(len(lines)) for item in items)


def test_declined_request_is_listed_once():
    items = list_excluded_items("Could we get a utility sink?", "No, forget the sink.")

    assert len(items) == 1


def test_hauling_names_the_replaced_object():
    descriptions = list_descriptions("Replace the water heater.", "Haul away the old one.")

    assert descriptions == ["Replace water heater", "Haul away old water heater"]


def test_fixture_that_needs_a_part_is_not_replaced():
    descriptions = list_descriptions("The toilet keeps running, it needs a new flapper.")

    assert descriptions == ["Install new flapper at toilet"]


def test_granted_request_is_an_item():
    descriptions = list_descriptions("Can you put in a ceiling fan?", "No problem.")

    assert descriptions == ["Install ceiling fan"]


def test_attribute_of_a_cabinet_is_not_an_item():
    descriptions = list_descriptions("Replace the vanity, forty-eight inch, single sink.")

    assert descriptions == ["Replace 48-inch single-sink vanity"]


def test_all_the_trim_of_a_whole_house_job_is_in_the_general_area():
    items = list_included_items(
        "Whole house repaint.", "In the den, paint the ceiling.", "Paint all the trim."
    )

    assert [item.area for item in items] == ["Den", "General"]


def test_room_named_for_comparison_is_not_the_area():
    [item] = list_included_items("Now the den.", "Same color as the kitchen.", "Paint the walls.")

    assert item.area == "Den"


def test_indoor_work_is_not_in_an_outdoor_area_named_in_passing():
    items = list_included_items(
        "I like your driveway.", "Hang new drywall.", "Install carpet.", "Add insulation."
    )

    assert "Driveway" not in {item.area for item in items}


def test_participle_before_a_noun_is_not_the_verb():
    assert list_descriptions("Insulated garage door.") == ["Install insulated garage door"]


def test_material_of_another_object_is_left_out():
    assert list_descriptions("Add two outlets.", "The quartz looks nice.")[0] == "Add outlets"


def test_exclusion_without_a_spoken_verb_claims_none():
    [item] = list_excluded_items("Replace the faucet.", "Skip the chimney.")

    assert item.description == "Work on chimney"


def test_damaged_object_is_not_painted_in_a_painting_job():
    items = list_included_items(
        "Paint the fascia.", "Paint the siding.", "Two downspouts are crushed."
    )

    assert "Paint" not in items[-1].description
