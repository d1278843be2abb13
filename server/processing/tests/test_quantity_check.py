from unittest.mock import Mock

from drafting.schema import Draft, DraftItem
from processing.quantity_check import flag_unstable_quantities
from transcription.schema import Segment

TEXTS = ["Add six outlets.", "Tile the floor.", "It is twelve by fifteen.", "Replace the toilet."]
SEGMENTS = [Segment(start_sec=0, end_sec=1, text=text) for text in TEXTS]
OUTLETS = {"description": "Add outlets", "quantity": 6, "source_segment_idx": 0}
FLOOR = {
    "description": "Tile floor",
    "quantity": 180,
    "quantity_expression": "12 × 15",
    "source_segment_idx": 1,
}


def check_item(values, decode_again):
    draft = Draft(items=[DraftItem(area="Bathroom", trade="General", **values)])
    (item,) = flag_unstable_quantities(draft, SEGMENTS, decode_again).items
    return item


def test_number_heard_again_in_another_spelling_stays_unflagged():
    assert check_item(OUTLETS, Mock(return_value=["Add 6 outlets."])).flag == "none"


def test_number_heard_differently_is_flagged_and_kept():
    item = check_item(OUTLETS, Mock(return_value=["Add sixty outlets."]))

    assert (item.flag, item.quantity) == ("unclear", 6)


def test_flag_names_the_dimension_that_changed_in_a_later_line():
    decode_again = Mock(return_value=["It is twelve by fifty."])

    item = check_item(FLOOR, decode_again)

    decode_again.assert_called_once_with([SEGMENTS[2]])
    assert "“15”" in item.flag_reason


def test_implied_single_object_is_not_decoded_again():
    decode_again = Mock(return_value=[])

    check_item(
        {"description": "Replace toilet", "quantity": 1, "source_segment_idx": 3}, decode_again
    )

    decode_again.assert_called_once_with([])
