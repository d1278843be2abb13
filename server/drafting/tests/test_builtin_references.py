import pytest

from test_support.drafts import list_descriptions, list_included_items


def test_both_names_two_objects():
    items = list_included_items("The outlet and the switch are cracked.", "Replace both.")

    assert sorted((item.description, item.quantity) for item in items) == [
        ("Replace outlet", 1),
        ("Replace switch", 1),
    ]


def test_finish_goes_on_the_surface_under_a_covering():
    descriptions = list_descriptions("Remove the popcorn.", "Then we'll paint it.")

    assert descriptions == ["Remove popcorn ceiling", "Paint ceiling"]


def test_old_one_is_not_the_new_object():
    descriptions = list_descriptions("Sixty feet of cedar fence.", "Tear out the old one.")

    assert descriptions == ["Install new cedar fence", "Tear out fence"]


def test_verb_with_a_pronoun_does_not_take_the_next_object():
    descriptions = list_descriptions("Frame a closet.", "Paint it, hang a door.")

    assert descriptions == ["Frame closet", "Paint closet", "Hang door"]


def test_hardware_is_not_what_gets_painted():
    descriptions = list_descriptions("Replace five doors.", "New door knobs.", "Paint them white.")

    assert descriptions[-1] == "Paint doors, white"


def test_object_that_is_looked_at_is_an_antecedent():
    assert list_descriptions("Can you look at the sink?", "Sure, I'll snake it.") == ["Snake sink"]


@pytest.mark.parametrize("repetition", ["The office too.", "Office, same as the bedroom."])
def test_room_repeats_the_previous_work(repetition):
    items = list_included_items("Paint the bedroom.", repetition)

    assert [item.area for item in items] == ["Bedroom", "Office"]


def test_list_after_painting_an_area_is_painted():
    descriptions = list_descriptions("Paint the exterior.", "Siding, trim and front door.")

    assert descriptions == ["Paint exterior", "Paint siding", "Paint trim", "Paint front door"]


def test_listed_rooms_share_one_area():
    [item] = list_included_items("We'll paint the kitchen, the hallway and the den.")

    assert item.area == "Kitchen, hallway and den"


def test_room_that_is_only_located_is_not_the_area():
    items = list_included_items(
        "We're in the attic.", "Bathroom's right below.", "Replace the window."
    )

    assert [item.area for item in items] == ["Attic"]
