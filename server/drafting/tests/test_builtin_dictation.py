import pytest

from test_support.drafts import draft_lines, list_descriptions, list_included_items


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("We'll pull the carpet.", "Remove carpet"),
        ("We'll pull the permit.", "Obtain permit"),
        ("Replace the fascia and paint it.", "Replace and paint fascia"),
        ("Take out the old vanity and put in a thirty inch.", "Replace 30-inch vanity"),
        ("Drywall repair in the ceiling.", "Repair drywall in ceiling"),
        ("Install a rot-proof door.", "Install rot-proof door"),
        ("Waterproof the membrane.", "Install waterproofing membrane"),
    ],
)
def test_verb_fits_its_object(text, expected):
    assert list_descriptions(text) == [expected]


def test_paint_at_the_end_of_a_list_is_its_own_item():
    descriptions = list_descriptions("It needs new flooring and fresh paint.")

    assert descriptions == ["Install new flooring", "Paint walls"]


def test_coats_belong_to_the_surface_that_follows():
    descriptions = list_descriptions(
        "Wash the house, two coats on the siding, one coat on the trim."
    )

    assert descriptions[1:] == ["Paint siding, 2 coats", "Paint trim, 1 coat"]


def test_listed_verb_is_not_read_as_a_noun():
    descriptions = list_descriptions("Insulate, drywall, tape and paint.")

    assert descriptions == ["Install insulation", "Install, tape and paint drywall"]


def test_addition_after_a_replacement_is_its_own_item():
    descriptions = list_descriptions("Replace the outlet.", "Add two more outlets.")

    assert descriptions == ["Replace outlet", "Add outlets"]


def test_demolition_is_not_swapped_for_one_entry_of_a_list():
    descriptions = list_descriptions("Demo the shower, new pan, new tile.")

    assert descriptions[0] == "Demolish shower"


def test_remodel_that_is_spelled_out_is_not_an_item():
    descriptions = list_descriptions("They want to redo the kitchen.", "Replace the cabinets.")

    assert descriptions == ["Replace cabinets"]


def test_fault_without_work_is_an_unclear_repair():
    [item] = list_included_items("The dishwasher is leaking.")

    assert (item.description, item.flag) == ("Repair dishwasher", "unclear")


def test_complaint_about_an_object_is_not_an_entry_of_the_list():
    descriptions = list_descriptions("The dryer takes forever.", "Clean the dryer vent.")

    assert descriptions == ["Clean dryer vent"]


def test_work_reversed_in_the_next_sentence_is_unclear():
    items = list_included_items("Replace the water heater.", "Actually no, just flush it.")

    assert items[0].flag == "unclear"


def test_object_repaired_by_its_sound_is_unclear():
    [item] = list_included_items("Replace the campanets.")

    assert "“campanets” was read as “cabinets”" in item.flag_reason


def test_crack_in_concrete_is_masonry_work():
    [item] = list_included_items("Fix two cracks in the sidewalk.")

    assert item.trade == "Concrete & Masonry"


def test_ceiling_height_is_not_a_product_size():
    descriptions = list_descriptions("New carpet.", "It's ten by twelve, eight foot ceilings.")

    assert ["8-foot" in description for description in descriptions] == [False]


def test_object_after_a_place_is_its_own_item():
    descriptions = list_descriptions("Install two pendants over the island and a dimmer.")

    assert descriptions[1:] == ["Install dimmer"]


def test_stairs_that_locate_and_measure_work_are_not_rebuilt():
    descriptions = list_descriptions(
        "Rip out the carpet in the hallway and the stairs.", "Twelve steps."
    )

    assert descriptions == ["Tear out carpet"]


def test_object_that_says_where_is_not_an_item():
    assert list_descriptions("We'll patch the holes where the television hung.") == ["Patch holes"]


def test_choice_of_materials_for_another_object_is_left_out():
    descriptions = list_descriptions("Install new cabinets.", "They like quartz or granite.")

    assert descriptions[0] == "Install new cabinets"


def test_single_unpunctuated_word_is_drafted():
    assert {item.area for item in draft_lines("Deck").items} == {"Deck"}
