"""These tests have no database access, so they also show that the commands need none."""

import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from test_support.recordings import KITCHEN_SHORT_PATH


@pytest.fixture
def transcript_path(tmp_path):
    segment = {"startSec": 0, "endSec": 4, "text": "Paint the kitchen walls, 400 square feet."}
    path = tmp_path / "transcript.json"
    path.write_text(json.dumps({"language": "en", "segments": [segment]}))
    return path


def run_command(*arguments):
    output = StringIO()
    call_command(*map(str, arguments), stdout=output)
    return json.loads(output.getvalue())


def test_transcribe_audio_prints_the_segments(settings):
    settings.SPEECH_PROCESS_COUNT = 1

    transcript = run_command("transcribe_audio", KITCHEN_SHORT_PATH)

    assert transcript["language"] == "en"
    assert transcript["segments"][-1].keys() == {"startSec", "endSec", "speaker", "text"}
    assert "dishwasher" in transcript["segments"][-1]["text"]


def test_transcribe_audio_refuses_a_file_that_is_not_audio(transcript_path):
    with pytest.raises(CommandError, match="isn't an audio file"):
        run_command("transcribe_audio", transcript_path)


def test_draft_scope_prints_the_items(transcript_path):
    (item,) = run_command("draft_scope", transcript_path)["items"]

    assert (item["trade"], item["quantity"], item["sourceSegmentIdx"]) == ("Painting", 400, 0)


def test_draft_scope_uses_a_starter_template_as_the_checklist(transcript_path):
    items = run_command("draft_scope", transcript_path, "--template", "kitchen")["items"]

    assert {item["flag"] for item in items if "backsplash" in item["description"]} == {"assumed"}


def test_draft_scope_names_the_invalid_field(transcript_path):
    transcript_path.write_text('{"segments": [{"text": "Paint the walls."}]}')

    with pytest.raises(CommandError, match=r"segments\.0\.startSec"):
        run_command("draft_scope", transcript_path)
