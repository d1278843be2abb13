from contextlib import closing
from itertools import repeat

import numpy as np
import psutil
import pytest

from test_support import recordings
from test_support.recordings import KITCHEN_SHORT_PATH, create_silence, load_samples, write_audio
from transcription.audio import SAMPLE_RATE
from transcription.pool import RecognizerPool
from transcription.remux import remux_to_m4a
from transcription.second_decode import decode_again
from transcription.speech_models import find_model
from transcription.transcribe import transcribe_file
from transcription.windows import Window

SPEECH = load_samples(KITCHEN_SHORT_PATH)
SPEECH_SEC = len(SPEECH) / SAMPLE_RATE
FIRST_WORD_SEC = 0.8


@pytest.fixture(scope="module")
def pool(tmp_path_factory):
    with closing(RecognizerPool(find_model("tiny", tmp_path_factory.getbasetemp()), 1)) as pool:
        yield pool


def get_text(transcript):
    return " ".join(segment.text for segment in transcript.segments)


def get_recognizer_pids():
    children = psutil.Process().children()
    return {child.pid for child in children if "--multiprocessing-fork" in child.cmdline()}


@pytest.mark.parametrize(
    ("name", "sample_rate", "layout"),
    [
        ("phone.aac", 44_100, "mono"),
        ("memo.m4a", 22_050, "stereo"),
        ("browser.webm", 48_000, "stereo"),
        ("call.wav", 8_000, "mono"),
        ("studio.wav", 96_000, "stereo"),
    ],
)
def test_each_format_is_transcribed(pool, tmp_path, name, sample_rate, layout):
    path = write_audio(tmp_path / name, [SPEECH], sample_rate, layout)

    text = get_text(transcribe_file(pool, path))

    assert "kitchen" in text
    assert "dishwasher" in text


def test_quiet_speech_is_transcribed(pool, tmp_path):
    path = write_audio(tmp_path / "pocket.aac", [SPEECH * np.float32(0.01)])

    assert "dishwasher" in get_text(transcribe_file(pool, path))


@pytest.mark.parametrize(
    "create_noise",
    [
        create_silence,
        recordings.create_room_noise,
        recordings.create_saw_noise,
        recordings.create_hammer_noise,
    ],
)
def test_silence_and_tool_noise_give_no_text(pool, tmp_path, create_noise):
    path = write_audio(tmp_path / "noise.aac", [create_noise(30)])

    assert transcribe_file(pool, path).segments == []


def test_speech_at_the_end_of_a_window_does_not_leak_into_the_next(pool):
    cut_off_speech = Window(0, SPEECH[: round(4.5 * SAMPLE_RATE)])

    _, (_, segments) = pool.recognize_windows([cut_off_speech, Window(5, create_silence(5))])

    assert segments == []


def test_both_parts_of_a_resumed_recording_are_transcribed(pool, tmp_path):
    source = write_audio(tmp_path / "phone.aac", [SPEECH, recordings.create_room_noise(1)])
    chunk = source.read_bytes()
    source.write_bytes(chunk[:-50] + chunk)
    remux_to_m4a(source, tmp_path / "stored.m4a", 60)

    text = get_text(transcribe_file(pool, tmp_path / "stored.m4a"))

    assert (text.count("sink"), text.count("dishwasher")) == (2, 2)


def test_segments_are_timed_from_the_start_of_the_recording(pool, tmp_path):
    path = write_audio(tmp_path / "late.aac", [create_silence(72), SPEECH])

    segments = transcribe_file(pool, path).segments

    assert segments[0].start_sec == pytest.approx(72 + FIRST_WORD_SEC, abs=0.5)
    assert segments[-1].end_sec == pytest.approx(72 + SPEECH_SEC, abs=0.5)


def test_second_decode_hears_only_the_requested_line(pool, tmp_path):
    path = write_audio(tmp_path / "stored.m4a", [create_silence(10), SPEECH])
    *_, sink_segment, _ = transcribe_file(pool, path).segments

    (text,) = decode_again(pool, path, [sink_segment])

    assert "sink" in text
    assert "dishwasher" not in text


def test_progress_rises_to_the_duration(pool, tmp_path):
    path = write_audio(tmp_path / "silence.wav", [create_silence(45)])
    positions_sec = []

    transcribe_file(pool, path, positions_sec.append)

    assert len(positions_sec) > 2
    assert positions_sec == sorted(positions_sec)
    assert positions_sec[-1] == pytest.approx(45)


def test_windows_are_read_only_as_they_are_needed(pool):
    endless_windows = repeat(Window(0, create_silence(1)))

    with closing(pool.recognize_windows(endless_windows)) as results:
        _, segments = next(results)

    assert segments == []


def test_processes_are_kept_between_recordings(pool):
    pool.warm_up()
    pids = get_recognizer_pids()

    transcribe_file(pool, KITCHEN_SHORT_PATH)

    assert pids
    assert get_recognizer_pids() == pids


def test_recording_is_finished_after_a_process_dies(tmp_path):
    path = write_audio(tmp_path / "late.wav", [create_silence(60), SPEECH])
    other_pids = get_recognizer_pids()
    killed_pids = []

    def kill_process_once(position_sec):
        if not killed_pids:
            killed_pids.extend(get_recognizer_pids() - other_pids)
            psutil.Process(killed_pids[0]).kill()

    with closing(RecognizerPool(find_model("tiny", tmp_path), 1)) as pool:
        transcript = transcribe_file(pool, path, kill_process_once)

    assert get_text(transcript).count("dishwasher") == 1
