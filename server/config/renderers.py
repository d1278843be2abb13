"""Renders replies as JSON with camelCase keys."""

from collections.abc import Mapping
from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


class CamelCaseRenderer(JSONRenderer):
    """The library's own renderer converts every key anew, which is slow on a page of changes."""

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return bytes(super().render(_convert_keys(data), accepted_media_type, renderer_context))


def _convert_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {
            _convert_key(key): _convert_keys(item) if isinstance(item, CONTAINER_TYPES) else item
            for key, item in value.items()
        }
    if isinstance(value, list | tuple):
        return [_convert_keys(item) for item in value]
    return value


@lru_cache(maxsize=1024)
def _convert_key(key: object) -> str:
    return str(camelize_re.sub(underscore_to_camel, str(key)))
