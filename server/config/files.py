"""Serves a stored file with support for `Range`, which Django's FileResponse ignores."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import BinaryIO

from django.http import StreamingHttpResponse

from config.errors import ApiError, NotFoundError

BLOCK_SIZE_BYTES = 256 * 1024
SINGLE_RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


class UnsatisfiableRangeError(ApiError):
    def __init__(self, file_size: int) -> None:
        super().__init__(416, "invalid_input", "That position is past the end of the file.")
        self.headers = {"Content-Range": f"bytes */{file_size}"}


class _FileSlice:
    """Iterates over a byte range of an open file. Django calls `close` after the response."""

    def __init__(self, file: BinaryIO, byte_range: range) -> None:
        self.file = file
        self.byte_range = byte_range

    def __iter__(self) -> Iterator[bytes]:
        self.file.seek(self.byte_range.start)
        for offset in self.byte_range[::BLOCK_SIZE_BYTES]:
            yield self.file.read(min(BLOCK_SIZE_BYTES, self.byte_range.stop - offset))

    def close(self) -> None:
        self.file.close()


def create_file_response(
    path: Path, content_type: str, range_header: str | None = None
) -> StreamingHttpResponse:
    try:
        file_size = path.stat().st_size
        requested_range = _parse_range(range_header or "", file_size)
        file = path.open("rb")
    except FileNotFoundError as error:
        raise NotFoundError from error
    byte_range = requested_range or range(file_size)
    response = StreamingHttpResponse(_FileSlice(file, byte_range), content_type=content_type)
    response["Accept-Ranges"] = "bytes"
    response["Content-Length"] = len(byte_range)
    if requested_range:
        response.status_code = 206
        response["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{file_size}"
    return response


def _parse_range(header: str, file_size: int) -> range | None:
    """Returns None for a missing, malformed or multipart range: the reply is the whole file."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    first, last = match.groups()
    if first and (not last or int(first) <= int(last)):
        byte_range = range(int(first), min(int(last) + 1, file_size) if last else file_size)
    elif last and not first:
        byte_range = range(max(file_size - int(last), 0), file_size)
    else:
        return None
    if not byte_range:
        raise UnsatisfiableRangeError(file_size)
    return byte_range
