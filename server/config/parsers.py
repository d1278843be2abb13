"""Request parsers that refuse an oversized body before reading it.

A route with another limit subclasses a parser and overrides its two attributes.
"""

from collections.abc import Mapping
from typing import IO, Any

from djangorestframework_camel_case.parser import CamelCaseJSONParser, CamelCaseMultiPartParser
from rest_framework.exceptions import ParseError
from rest_framework.parsers import BaseParser

from config.errors import TooLargeError

MEGABYTE = 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 4096


def _get_content_length(parser_context: Mapping[str, Any] | None) -> int:
    # Django never reads past Content-Length, so the header is an upper bound.
    return int(parser_context["request"].META["CONTENT_LENGTH"]) if parser_context else 0


class LimitedJSONParser(BaseParser):
    media_type = "application/json"
    max_size_bytes = MEGABYTE
    too_large_message = "This is too large to save. The limit is 1 MB."

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        if _get_content_length(parser_context) > self.max_size_bytes:
            raise TooLargeError(self.too_large_message)
        try:
            return CamelCaseJSONParser().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise ParseError("The JSON body is nested too deeply") from error


class LimitedMultiPartParser(BaseParser):
    """Streams the file to a temporary file on disk."""

    media_type = "multipart/form-data"
    max_size_bytes = 10 * MEGABYTE
    too_large_message = "This file is too large. The limit is 10 MB."

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        if _get_content_length(parser_context) > self.max_size_bytes + MULTIPART_OVERHEAD_BYTES:
            raise TooLargeError(self.too_large_message)
        parsed = CamelCaseMultiPartParser().parse(stream, media_type, parser_context)
        if any(file.size > self.max_size_bytes for file in parsed.files.values()):
            raise TooLargeError(self.too_large_message)
        return parsed
