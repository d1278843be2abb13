import pytest

from test_support.drafts import list_excluded_items, list_included_items


def list_descriptions(items):
    return [item.description for item in items]


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        (["Customer will move the furniture."], "Move furniture"),
        (["The customer is going to do the painting."], "Paint walls"),
        (["New toilet.", "No wait, keep the toilet."], "Replace toilet"),
        (["I'd replace that door.", "No, we'll live with it."], "Replace door"),
        (["The bathroom can wait."], "Work in bathroom"),
        (["What about upstairs?", "Not this year."], "Work upstairs"),
    ],
)
def test_work_is_not_included(lines, expected):
    assert list_included_items(*lines) == []
    assert list_descriptions(list_excluded_items(*lines)) == [expected]


def test_request_approved_after_its_price_is_included():
    lines = ["How much to add a window?", "Around two thousand.", "Okay, let's do it."]

    assert list_descriptions(list_included_items(*lines)) == ["Add window"]


def test_refusal_of_another_object_keeps_the_task():
    items = list_included_items("Sand the deck.", "They don't want to touch the railing.")

    assert list_descriptions(items) == ["Sand deck"]


def test_complaint_is_not_an_exclusion():
    assert list_excluded_items("AC isn't cooling.", "Replace the capacitor.") == []
