from unittest.mock import Mock

import pytest

from drafting.pipeline import build_draft
from drafting.schema import DraftItem, InvalidDraftError
from test_support.drafts import build_segments, draft_lines

SEGMENTS = build_segments("Install carpet, twelve by fifteen, for 900 dollars.")


def build_item(**values):
    defaults = {"area": "Den", "trade": "Flooring", "description": "Install carpet"}
    return DraftItem(**{**defaults, "source_segment_idx": 0, **values})


def validate_item(segments=SEGMENTS, **values):
    [item] = build_draft(segments, [], Mock(return_value=[build_item(**values)])).items
    return item


def test_invalid_output_is_retried():
    drafter = Mock(side_effect=[InvalidDraftError, [build_item()]])

    assert build_draft(SEGMENTS, [], drafter).items == [build_item()]


def test_second_invalid_output_propagates():
    drafter = Mock(side_effect=[InvalidDraftError, InvalidDraftError, [build_item()]])

    with pytest.raises(InvalidDraftError):
        build_draft(SEGMENTS, [], drafter)


@pytest.mark.parametrize("index", [None, -1, 1])
def test_item_without_a_valid_source_is_assumed(index):
    item = validate_item(source_segment_idx=index)

    assert (item.flag, item.source_segment_idx) == ("assumed", None)


def test_arithmetic_on_spoken_numbers_is_not_flagged():
    assert validate_item(quantity=180, unit="sq ft", quantity_expression="12 × 15").flag == "none"


@pytest.mark.parametrize(
    ("quantity", "expression"),
    [(200, None), (900, None), (200, "12 × 15"), (168, "12 × 14"), (180, "about 180")],
)
def test_unsupported_quantity_is_unclear(quantity, expression):
    item = validate_item(quantity=quantity, unit="sq ft", quantity_expression=expression)

    assert item.flag == "unclear"


def test_implausible_quantity_is_unclear():
    segments = build_segments("Replace forty toilets.")

    item = validate_item(segments, description="Replace toilets", quantity=40, unit="each")

    assert item.flag_reason == "40 each is unusual for this work. Confirm the quantity."


def test_quantity_is_rounded_to_three_decimals():
    assert validate_item(quantity=20 / 3, unit="sq yd").quantity == 6.667


def test_flag_without_a_reason_gets_one():
    assert validate_item(flag="unclear").flag_reason


def test_work_without_an_item_is_possibly_missed():
    segments = build_segments("Install carpet.", "Nice dog.", "We'll replace the window.")

    draft = build_draft(segments, [], Mock(return_value=[build_item()]))

    assert draft.possibly_missed_segment_indexes == [2]


def test_line_that_gave_a_quantity_is_not_possibly_missed():
    draft = draft_lines("Install carpet.", "It's twelve by fifteen.")

    assert draft.possibly_missed_segment_indexes == []


@pytest.mark.parametrize("line", ["And four shutters.", "The baseboard, forty feet."])
def test_object_with_a_number_and_no_item_is_possibly_missed(line):
    segments = build_segments("Install carpet, forty square feet.", *["Nice dog."] * 20, line)
    item = build_item(quantity=40, unit="sq ft")

    draft = build_draft(segments, [], Mock(return_value=[item]))

    assert draft.possibly_missed_segment_indexes == [21]


@pytest.mark.parametrize("sentence", ["We'll replace the window.", "I'll run a new one, 8 feet."])
def test_missed_sentence_flags_an_item_of_its_line(sentence):
    item = validate_item(build_segments(f"Install carpet. {sentence}"))

    assert "gave no item" in item.flag_reason


def test_sentence_that_only_refers_to_an_item_flags_nothing():
    item = validate_item(build_segments("The carpet is worn. We'll replace it."))

    assert item.flag == "none"
