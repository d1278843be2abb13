import json

import pytest

from drafting.language_model import (
    MAX_WINDOW_CHARACTER_COUNT,
    DrafterUnavailableError,
    LanguageModelDrafter,
)
from drafting.pipeline import build_draft
from drafting.schema import ChecklistTask, DraftItem, InvalidDraftError
from test_support.model_server import NO_REPLY, run_model_server
from transcription.schema import Segment

SEGMENTS = [Segment(start_sec=0, end_sec=4, text="Paint the kitchen walls, 400 square feet.")]
TWO_WINDOW_SEGMENTS = SEGMENTS * (MAX_WINDOW_CHARACTER_COUNT // len(SEGMENTS[0].text) + 10)
BACKSPLASH = ChecklistTask(area="Kitchen", trade="Tile", description="Install tile backsplash")
ITEM = {
    "area": "Kitchen",
    "trade": "Painting",
    "description": "Paint walls",
    "quantity": 400,
    "unit": "sq ft",
    "sourceSegmentIdx": 0,
}


@pytest.fixture
def server():
    with run_model_server() as server:
        server.replies = [{"items": [ITEM]}]
        yield server


def create_drafter(server, **options):
    return LanguageModelDrafter(server.url, **{"model": "estimator", "timeout_sec": 60, **options})


def get_prompt(request):
    return json.loads(request["body"]["messages"][-1]["content"])


def test_returns_the_items_of_the_reply(server):
    assert create_drafter(server)(SEGMENTS, []) == [DraftItem.model_validate(ITEM)]


def test_requests_a_chat_completion_from_the_configured_model(server):
    create_drafter(server, api_key="key")(SEGMENTS, [])

    (request,) = server.requests
    assert request["path"] == "/v1/chat/completions"
    assert request["headers"]["Authorization"] == "Bearer key"
    assert request["body"]["model"] == "estimator"


def test_constrains_the_reply_to_the_item_schema(server):
    create_drafter(server)(SEGMENTS, [])

    response_format = server.requests[0]["body"]["response_format"]
    item_schema = response_format["json_schema"]["schema"]["$defs"]["DraftItem"]
    assert response_format["type"] == "json_schema"
    assert {*ITEM, "flag", "isExcluded"} <= set(item_schema["required"])


def test_sends_the_template_as_a_checklist(server):
    create_drafter(server)(SEGMENTS, [BACKSPLASH])

    assert get_prompt(server.requests[0])["checklist"] == [BACKSPLASH.model_dump()]


def test_sends_each_line_of_a_long_transcript_in_exactly_one_window(server):
    create_drafter(server)(TWO_WINDOW_SEGMENTS, [])

    first, second = (get_prompt(request)["lines"] for request in server.requests)
    assert [line["index"] for line in first + second] == list(range(len(TWO_WINDOW_SEGMENTS)))


def test_item_repeated_by_a_later_window_appears_once(server):
    assert len(create_drafter(server)(TWO_WINDOW_SEGMENTS, [])) == 1


def test_later_window_can_correct_an_earlier_item(server):
    server.replies.append({"items": [{**ITEM, "quantity": 450}], "replacedItemIndexes": [0]})

    items = create_drafter(server)(TWO_WINDOW_SEGMENTS, [])

    assert get_prompt(server.requests[1])["earlierItems"] == [{"index": 0, **ITEM}]
    assert [item.quantity for item in items] == [450]


def test_invalid_reply_is_retried(server):
    server.replies.insert(0, "Here is the scope:")

    draft = build_draft(SEGMENTS, [], create_drafter(server))

    assert [item.description for item in draft.items] == ["Paint walls"]


@pytest.mark.parametrize(
    "reply",
    [
        '{"items": [{"area": "Kit',
        {"items": [{**ITEM, "flag": "maybe"}]},
        {"items": [{**ITEM, "quantity": -1}]},
        {"items": [{**ITEM, "description": "Paint\0"}]},
        b'{"choices": []}',
        b"<html></html>",
    ],
)
def test_second_invalid_reply_fails_the_draft(server, reply):
    server.replies = [reply]

    with pytest.raises(InvalidDraftError):
        build_draft(SEGMENTS, [], create_drafter(server))

    assert len(server.requests) == 2


def test_quantity_that_was_not_spoken_is_flagged_unclear(server):
    server.replies = [{"items": [{**ITEM, "quantity": 950}]}]

    assert build_draft(SEGMENTS, [], create_drafter(server)).items[0].flag == "unclear"


def test_item_whose_source_does_not_exist_is_flagged_assumed(server):
    server.replies = [{"items": [{**ITEM, "sourceSegmentIdx": 7}]}]

    assert build_draft(SEGMENTS, [], create_drafter(server)).items[0].flag == "assumed"


def test_error_status_means_the_drafter_is_unavailable(server):
    server.replies = [503]

    with pytest.raises(DrafterUnavailableError, match="503"):
        create_drafter(server)(SEGMENTS, [])


def test_timeout_means_the_drafter_is_unavailable(server):
    server.replies = [NO_REPLY]

    with pytest.raises(DrafterUnavailableError, match="Timeout"):
        create_drafter(server, timeout_sec=0.1)(SEGMENTS, [])
