"""Streaming audio decoding. Nothing here holds more than a few seconds of audio."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import groupby
from pathlib import Path
from typing import BinaryIO, NamedTuple

import av
import numpy as np
from av.audio.frame import AudioFrame
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.packet import Packet
from numpy.typing import NDArray

from transcription.errors import EmptyAudioError, UndecodableAudioError

SAMPLE_RATE = 16_000
Samples = NDArray[np.float32]
"""Mono samples in [-1, 1] at `SAMPLE_RATE`."""

# Playlist formats such as HLS and concat make FFmpeg open the paths and URLs that they list.
CONTAINER_OPTIONS = {
    "format_whitelist": "aac,amr,caf,flac,matroska,mov,mp3,ogg,wav",
    "protocol_whitelist": "none",
}
MAX_DEMUX_ERROR_COUNT = 1_000


class DecodedPacket(NamedTuple):
    packet: "Packet[AudioStream]"
    frames: list[AudioFrame]


@contextmanager
def open_audio(path: Path) -> Iterator[InputContainer]:
    """Open a file that has an audio stream, or raise `InvalidAudioError`."""
    if path.stat().st_size == 0:
        raise EmptyAudioError
    with path.open("rb") as file, _open_container(file) as container:
        if not container.streams.audio or container.streams.audio[0].codec_context is None:
            raise UndecodableAudioError
        yield container


def _open_container(file: BinaryIO) -> InputContainer:
    try:
        return av.open(file, "r", container_options=CONTAINER_OPTIONS)
    except av.FFmpegError as error:
        raise UndecodableAudioError from error


def decode_packets(container: InputContainer) -> Iterator[DecodedPacket]:
    """Yield the decodable packets of the first audio stream.

    A recording that was resumed after a crash has a truncated frame in the middle, so an invalid
    packet is skipped.
    """
    resync_position = 0
    for packet in _demux_packets(container):
        try:
            frames = packet.decode()
        except av.FFmpegError:
            # An invalid ADTS frame's length is unreliable, and can cover seconds of valid frames.
            if container.format.name == "aac" and packet.pos and packet.pos >= resync_position:
                resync_position = packet.pos + 1
                container.seek(resync_position, unsupported_byte_offset=True)
            continue
        if frames:
            yield DecodedPacket(packet, frames)


def _demux_packets(container: InputContainer) -> Iterator["Packet[AudioStream]"]:
    # The ADTS demuxer raises on a truncated header, and resumes after it on the next call.
    for _ in range(MAX_DEMUX_ERROR_COUNT):
        try:
            yield from container.demux(container.streams.audio[0])
        except av.FFmpegError:
            continue
        return
    raise UndecodableAudioError


def decode_frames(container: InputContainer) -> Iterator[AudioFrame]:
    for decoded in decode_packets(container):
        yield from decoded.frames


def get_frame_format(frame: AudioFrame) -> tuple[int, str, str]:
    return frame.sample_rate, frame.layout.name, frame.format.name


def resample_frames(frames: Iterable[AudioFrame]) -> Iterator[AudioFrame]:
    """Convert `frames`, whose format may change midway, to mono frames at `SAMPLE_RATE`."""
    for _, same_format_frames in groupby(frames, key=get_frame_format):
        resampler = av.AudioResampler("fltp", "mono", SAMPLE_RATE, frame_size=SAMPLE_RATE)
        for frame in same_format_frames:
            frame.pts = None
            yield from resampler.resample(frame)
        yield from resampler.resample(None)


def read_samples(container: InputContainer) -> Iterator[Samples]:
    """Yield the audio in blocks of about one second."""
    for frame in resample_frames(decode_frames(container)):
        yield frame.to_ndarray()[0].astype(np.float32, copy=False)
