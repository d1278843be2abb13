import pytest

from test_support.drafts import draft_lines, list_included_items


def list_quantities(*lines):
    return [(item.quantity, item.unit) for item in list_included_items(*lines)]


def test_list_gives_each_item_its_own_quantity():
    text = "One 30-inch vanity, 1,600 square feet of vinyl plank, and 80 of tile"

    assert list_quantities(text) == [(1, "each"), (1600, "sq ft"), (80, "sq ft")]


def test_corrected_side_is_multiplied():
    [item] = list_included_items("The floor's twelve by fourteen, no, fifteen")

    assert (item.quantity, item.unit, item.quantity_expression) == (180, "sq ft", "12 × 15")


def test_wall_area_is_the_perimeter_times_the_height():
    [item] = list_included_items(
        "Paint the walls, the room's twelve by fourteen with eight-foot ceilings"
    )

    assert (item.quantity, item.quantity_expression) == (416, "2 × (12 + 14) × 8")
    assert item.flag == "none"


def test_walls_without_a_height_are_unclear():
    [item] = list_included_items("Paint the walls, the room's twelve by fourteen")

    assert (item.quantity, item.flag) == (None, "unclear")
    assert "height" in item.flag_reason


def test_walls_and_ceiling_of_one_room_get_their_own_areas():
    text = "Paint the walls and ceiling, it's fifteen by twenty with eight foot ceilings."

    assert sorted(list_quantities(text)) == [(300, "sq ft"), (560, "sq ft")]


def test_number_repaired_from_a_homophone_is_unclear():
    outlets, pulls = list_included_items("add to outlets and replace the cabinet poles")

    assert (outlets.description, outlets.quantity, outlets.flag) == ("Add outlets", 2, "unclear")
    assert pulls.description == "Replace cabinet pulls"


def test_budget_gives_no_item():
    assert draft_lines("We were hoping to stay under eight thousand").items == []


def test_price_is_not_a_quantity():
    assert list_quantities("Install 12 recessed lights at $85 each.") == [(12, "each")]


def test_product_size_is_not_a_quantity():
    assert list_quantities("Install a 36-inch vanity.") == [(1, "each")]


def test_later_correction_replaces_the_quantity():
    assert list_quantities("We'll add four cans.", "Actually, make that six.") == [(6, "each")]


def test_same_footage_repeats_the_previous_quantity():
    lines = ["Tear out the carpet, 300 square feet.", "Install laminate flooring, same footage."]

    assert list_quantities(*lines) == [(300, "sq ft"), (300, "sq ft")]


def test_count_of_another_task_is_not_borrowed():
    lines = ["Replace the gutters.", "Replace three pipe boots."]

    assert list_quantities(*lines) == [(None, None), (3, "each")]


def test_size_of_another_room_is_not_borrowed():
    lines = ["In the den, install carpet, ten by twelve.", "In the office, install hardwood."]

    assert list_quantities(*lines) == [(120, "sq ft"), (None, None)]


@pytest.mark.parametrize("spoken_range", ["two or three", "2 to 3"])
def test_range_is_unclear(spoken_range):
    [item] = list_included_items(f"Install {spoken_range} pendants.")

    assert (item.quantity, item.flag) == (None, "unclear")
    assert "2 to 3" in item.flag_reason


@pytest.mark.parametrize(
    "correction",
    [
        "Seventy-two, not sixty.",
        "I said sixty, but it's seventy-two.",
        "That takes it from sixty to seventy-two.",
    ],
)
def test_later_correction_finds_its_item_by_the_quoted_number(correction):
    quantities = list_quantities(
        "Replace the baseboard, sixty feet.", "Replace the faucet.", correction
    )

    assert quantities == [(72, "lin ft"), (1, "each")]


def test_dictated_removal_does_not_take_the_size_of_the_new_work():
    quantities = list_quantities("Demo the uppers.", "New shaker cabinets, twenty linear feet.")

    assert quantities == [(None, None), (20, "lin ft")]


def test_voltage_is_not_a_count():
    [item] = list_included_items("Run a 240 circuit.")

    assert (item.description, item.quantity) == ("Run 240-volt circuit", 1)


def test_plank_size_is_not_an_area():
    assert list_quantities("Install floor tile, it's eight by forty-eight.") == [(None, None)]


def test_distance_around_is_multiplied_by_the_height():
    assert list_quantities("Paint the walls, fifty around, eight high.") == [(400, "sq ft")]


def test_one_for_each_is_flagged():
    [item] = list_included_items("Hang a mirror over each sink.")

    assert "Confirm how many" in item.flag_reason


def test_one_for_each_takes_the_earlier_count():
    quantities = list_quantities("Install two sinks.", "Hang a mirror over each sink.")

    assert quantities == [(2, "each"), (2, "each")]


def test_several_for_each_are_multiplied():
    items = list_included_items("Replace five doors.", "Install three hinges on each door.")

    assert (items[-1].quantity, items[-1].quantity_expression) == (15, "3 × 5")


def test_size_of_each_room_is_unclear():
    [item] = list_included_items("Replace the carpet in two bedrooms, each one's ten by twelve.")

    assert "Confirm the total" in item.flag_reason


def test_each_room_keeps_its_own_count():
    items = list_included_items("Replace three windows in the den and two in the office.")

    assert [(item.area, item.quantity) for item in items] == [("Den", 3), ("Office", 2)]


@pytest.mark.parametrize(
    "text", ["New double vanity with two sinks.", "Replace the P-trap and both supply lines."]
)
def test_single_object_does_not_take_the_count_of_the_next(text):
    assert list_quantities(text)[0] == (1, "each")


def test_dictated_size_stays_with_its_own_work():
    quantities = list_quantities("Tile the floor, forty square feet.", "Paint the walls.")

    assert quantities == [(40, "sq ft"), (None, None)]


def test_unit_carries_through_a_list():
    quantities = list_quantities("Twenty feet of base cabinets and fifteen of uppers.")

    assert quantities == [(20, "lin ft"), (15, "lin ft")]


def test_uncounted_object_has_no_quantity():
    assert list_quantities("Move the furniture.") == [(None, None)]


def test_same_size_as_nothing_measured_is_unclear():
    [item] = list_included_items("Install carpet, same size as before.")

    assert "same size" in item.flag_reason


OTHER_TOPICS = ["Replace the faucet.", "Nice weather today."] * 5


@pytest.mark.parametrize(
    ("correction", "expected"),
    [
        ("Going back to the lights, make it six.", 6),
        ("There's room for two more cans.", 6),
        ("We could use a fifth can light.", 5),
    ],
)
def test_late_correction_finds_its_item_by_name(correction, expected):
    quantities = list_quantities("Install four cans.", *OTHER_TOPICS, correction)

    assert quantities[0] == (expected, "each")


def test_room_that_is_measured_again_corrects_its_work():
    quantities = list_quantities(
        "In the den, install carpet, ten by twelve.", *OTHER_TOPICS, "The den is ten by thirteen."
    )

    assert quantities[0] == (130, "sq ft")


def test_tile_size_is_not_a_perimeter():
    quantities = list_quantities("Install twelve by twenty-four tile.", "New baseboard.")

    assert quantities == [(None, None), (None, None)]
