from itertools import repeat

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from test_support.recordings import create_room_noise, create_saw_noise, create_silence
from transcription.audio import SAMPLE_RATE
from transcription.windows import MAX_WINDOW_SEC, split_into_windows


@settings(max_examples=20, derandomize=True, deadline=None)
@given(duration_sec=st.floats(0.01, 70), block_count=st.integers(1, 40))
def test_windows_hold_every_sample_once(duration_sec, block_count):
    samples = create_room_noise(duration_sec)

    windows = list(split_into_windows(np.array_split(samples, block_count)))

    assert np.array_equal(np.concatenate([window.samples for window in windows]), samples)
    assert all(len(window.samples) <= MAX_WINDOW_SEC * SAMPLE_RATE for window in windows)


def test_cut_is_in_a_pause_and_not_in_a_short_gap():
    consonant_gap, pause = create_silence(0.06), create_room_noise(0.4)
    sound = [create_saw_noise(sec) for sec in (12, 4, 10)]

    first, _ = split_into_windows([sound[0], consonant_gap, sound[1], pause, sound[2]])

    assert first.end_sec == pytest.approx(16.26, abs=0.1)


def test_window_times_do_not_drift_over_90_minutes():
    blocks = repeat(create_room_noise(10), 90 * 6)

    end_sec = max(window.end_sec for window in split_into_windows(blocks))

    assert end_sec == pytest.approx(90 * 60, abs=0.001)
