"""Converts an upload to M4A, whose sample table makes seeking exact."""

from contextlib import suppress
from fractions import Fraction
from pathlib import Path

import av
from av.container import InputContainer, OutputContainer

from transcription.audio import (
    SAMPLE_RATE,
    decode_frames,
    decode_packets,
    open_audio,
    resample_frames,
)
from transcription.errors import AudioTooLongError, EmptyAudioError, InvalidAudioError

ENCODER_BIT_RATE = 48_000


class _NotCopyableError(Exception):
    """The audio is not AAC with one sample rate and channel count."""


def remux_to_m4a(source_path: Path, destination_path: Path, max_duration_sec: float) -> float:
    """Write the audio of `source_path` to `destination_path` and return its duration in seconds.

    AAC is copied and other codecs are encoded. The duration is counted in decoded samples,
    because an ADTS file's own duration is an estimate. Raises `InvalidAudioError`, and leaves no
    destination file, if the audio is empty, undecodable or longer than `max_duration_sec`.
    """
    try:
        duration_sec = _write_m4a(source_path, destination_path, max_duration_sec)
        if duration_sec == 0:
            raise EmptyAudioError
    except InvalidAudioError:
        destination_path.unlink(missing_ok=True)
        raise
    return duration_sec


def _write_m4a(source_path: Path, destination_path: Path, max_duration_sec: float) -> float:
    # The muxer raises FFmpegError for the few AAC frames that decode but cannot be copied.
    with (
        suppress(_NotCopyableError, av.FFmpegError),
        open_audio(source_path) as source,
        _open_m4a(destination_path) as destination,
    ):
        return _copy_audio(source, destination, max_duration_sec)
    with open_audio(source_path) as source, _open_m4a(destination_path) as destination:
        return _encode_audio(source, destination, max_duration_sec)


def _open_m4a(path: Path) -> OutputContainer:
    # faststart puts the sample table first, so playback starts before the download ends.
    return av.open(path, "w", format="ipod", container_options={"movflags": "+faststart"})


def _copy_audio(
    source: InputContainer, destination: OutputContainer, max_duration_sec: float
) -> float:
    source_stream = source.streams.audio[0]
    sample_rate = source_stream.codec_context.sample_rate
    channel_count = source_stream.codec_context.channels
    if source_stream.codec_context.name != "aac" or not sample_rate:
        raise _NotCopyableError
    stream = destination.add_stream_from_template(source_stream)
    time_base = Fraction(1, sample_rate)
    sample_count = 0
    for packet, frames in decode_packets(source):
        if (frames[0].sample_rate, frames[0].layout.nb_channels) != (sample_rate, channel_count):
            raise _NotCopyableError
        # Timestamps are rewritten so that a skipped packet leaves no gap.
        packet.stream = stream
        packet.time_base = time_base
        packet.pts = packet.dts = sample_count
        packet.duration = sum(frame.samples for frame in frames)
        sample_count += packet.duration
        if sample_count > max_duration_sec * sample_rate:
            raise AudioTooLongError(max_duration_sec)
        destination.mux_one(packet)
    return sample_count / sample_rate


def _encode_audio(
    source: InputContainer, destination: OutputContainer, max_duration_sec: float
) -> float:
    stream = destination.add_stream(
        "aac", SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono", bit_rate=ENCODER_BIT_RATE
    )
    time_base = Fraction(1, SAMPLE_RATE)
    sample_count = 0
    for frame in resample_frames(decode_frames(source)):
        frame.time_base = time_base
        frame.pts = sample_count
        sample_count += frame.samples
        if sample_count > max_duration_sec * SAMPLE_RATE:
            raise AudioTooLongError(max_duration_sec)
        destination.mux(stream.encode(frame))
    destination.mux(stream.encode(None))
    return sample_count / SAMPLE_RATE
