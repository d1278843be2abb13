import av
import pytest

from test_support.recordings import KITCHEN_SHORT_PATH, create_silence, load_samples, write_audio
from transcription.audio import SAMPLE_RATE
from transcription.errors import InvalidAudioError
from transcription.remux import remux_to_m4a

SPEECH = load_samples(KITCHEN_SHORT_PATH)
SPEECH_SEC = len(SPEECH) / SAMPLE_RATE
MAX_DURATION_SEC = 60
ADTS_HEADER_SIZE = 7


@pytest.fixture
def destination(tmp_path):
    return tmp_path / "stored.m4a"


def read_packets(path):
    with av.open(path) as container:
        return [bytes(packet) for packet in container.demux() if packet.size]


@pytest.mark.parametrize(
    ("name", "sample_rate", "layout"),
    [
        ("phone.aac", 44_100, "mono"),
        ("phone.aac", 16_000, "stereo"),
        ("memo.m4a", 48_000, "stereo"),
        ("browser.webm", 48_000, "mono"),
        ("call.wav", 8_000, "mono"),
        ("studio.wav", 96_000, "stereo"),
    ],
)
def test_each_format_becomes_an_m4a_of_the_same_duration(
    tmp_path, destination, name, sample_rate, layout
):
    source = write_audio(tmp_path / name, [SPEECH], sample_rate, layout)

    duration_sec = remux_to_m4a(source, destination, MAX_DURATION_SEC)

    assert duration_sec == pytest.approx(SPEECH_SEC, abs=0.15)
    with av.open(destination) as container:
        assert "m4a" in container.format.name
        assert container.duration / av.time_base == pytest.approx(duration_sec, abs=0.01)


def test_aac_is_copied_without_encoding(tmp_path, destination):
    source = write_audio(tmp_path / "phone.aac", [SPEECH])

    remux_to_m4a(source, destination, MAX_DURATION_SEC)

    expected_packets = [packet[ADTS_HEADER_SIZE:] for packet in read_packets(source)]
    assert read_packets(destination) == expected_packets


def test_sample_table_precedes_the_audio(destination):
    remux_to_m4a(KITCHEN_SHORT_PATH, destination, MAX_DURATION_SEC)

    content = destination.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")


def test_chunks_of_60_and_30_seconds_make_90_seconds(tmp_path, destination):
    chunks = [write_audio(tmp_path / f"{sec}.aac", [create_silence(sec)]) for sec in (60, 30)]
    source = tmp_path / "joined.aac"
    source.write_bytes(b"".join(chunk.read_bytes() for chunk in chunks))

    assert round(remux_to_m4a(source, destination, 120)) == 90


@pytest.mark.parametrize("kept_byte_count", [1, 3, ADTS_HEADER_SIZE, 20, 100])
@pytest.mark.parametrize("chunk_count", [1, 2])
def test_truncated_frame_does_not_lose_the_audio_around_it(
    tmp_path, destination, kept_byte_count, chunk_count
):
    source = write_audio(tmp_path / "phone.aac", [SPEECH])
    chunk, packets = source.read_bytes(), read_packets(source)
    truncated_frame = max(packets, key=len)[:kept_byte_count]
    source.write_bytes((chunk + truncated_frame) * chunk_count)

    duration_sec = remux_to_m4a(source, destination, MAX_DURATION_SEC)

    assert duration_sec == pytest.approx(chunk_count * SPEECH_SEC, abs=0.25)
    assert len(load_samples(destination)) / SAMPLE_RATE == pytest.approx(duration_sec, abs=0.05)


def test_chunks_with_different_sample_rates_keep_their_speed(tmp_path, destination):
    chunks = [write_audio(tmp_path / f"{rate}.aac", [SPEECH], rate) for rate in (44_100, 16_000)]
    source = tmp_path / "joined.aac"
    source.write_bytes(b"".join(chunk.read_bytes() for chunk in chunks))

    duration_sec = remux_to_m4a(source, destination, MAX_DURATION_SEC)

    assert duration_sec == pytest.approx(2 * SPEECH_SEC, abs=0.25)


def test_streams_other_than_audio_are_dropped(tmp_path, destination):
    source = tmp_path / "note.mkv"
    with av.open(KITCHEN_SHORT_PATH) as wav, av.open(source, "w") as container:
        stream = container.add_stream_from_template(wav.streams.audio[0])
        container.add_attachment("note.bin", "application/octet-stream", b"metadata")
        for packet in wav.demux():
            packet.stream = stream
            container.mux(packet)

    remux_to_m4a(source, destination, MAX_DURATION_SEC)

    with av.open(destination) as container:
        assert [stream.type for stream in container.streams] == ["audio"]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        (b"", "empty"),
        (KITCHEN_SHORT_PATH.read_bytes().partition(b"data")[0] + b"data\0\0\0\0", "empty"),
        (b"These are my notes, not a recording.\n" * 50, "isn't an audio file"),
    ],
    ids=["zero bytes", "header only", "text"],
)
def test_file_without_audio_is_refused(tmp_path, destination, content, message):
    source = tmp_path / "upload.aac"
    source.write_bytes(content)

    with pytest.raises(InvalidAudioError, match=message):
        remux_to_m4a(source, destination, MAX_DURATION_SEC)

    assert not destination.exists()


@pytest.mark.parametrize("name", ["long.aac", "long.wav"])
def test_audio_over_the_limit_is_refused(tmp_path, destination, name):
    source = write_audio(tmp_path / name, [create_silence(121)], 8_000)

    with pytest.raises(InvalidAudioError, match="longer than 2 minutes"):
        remux_to_m4a(source, destination, 120)

    assert not destination.exists()


@pytest.mark.parametrize(
    ("name", "playlist"),
    [
        ("list.ffconcat", "ffconcat version 1.0\nfile other.aac\n"),
        ("list.m3u8", "#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\nother.aac\n#EXT-X-ENDLIST\n"),
    ],
    ids=["concat", "hls"],
)
def test_playlist_cannot_read_another_file(tmp_path, destination, name, playlist):
    write_audio(tmp_path / "other.aac", [SPEECH])
    source = tmp_path / name
    source.write_text(playlist)

    with pytest.raises(InvalidAudioError, match="isn't an audio file"):
        remux_to_m4a(source, destination, MAX_DURATION_SEC)
