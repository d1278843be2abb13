"""Serializer fields and base classes that implement the API's conventions."""

from datetime import UTC, datetime
from typing import Any, TypeVar

from django.db import models
from rest_framework import serializers
from rest_framework.fields import empty

from config.timestamps import truncate_to_milliseconds

ModelT = TypeVar("ModelT", bound=models.Model)


class TimestampField(serializers.DateTimeField):
    """ISO 8601 in UTC with millisecond precision."""

    def to_internal_value(self, value: Any) -> datetime:
        return truncate_to_milliseconds(super().to_internal_value(value))

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class RecordSerializer(serializers.ModelSerializer[ModelT]):
    """Validates and represents a model. Services do the writing, so `save` is never called."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
    }

    def get_extra_kwargs(self) -> dict[str, Any]:
        # `updated_at` has a model default for the server's own writes, but a client must send it.
        return {"updated_at": {"required": True}, **super().get_extra_kwargs()}


class OptionalEmailField(serializers.EmailField):
    """An email address or null. An empty string, which a cleared input sends, means null."""

    def __init__(self) -> None:
        super().__init__(max_length=254, allow_null=True, required=False)

    def run_validation(self, data: Any = empty) -> Any:
        is_blank = isinstance(data, str) and not data.strip()
        return super().run_validation(None if is_blank else data)


class UploadField(serializers.FileField):
    """A multipart file. An empty one passes, so that the service can give the specific reason."""

    def __init__(self) -> None:
        super().__init__(allow_empty_file=True)


class Sha256Field(serializers.RegexField):
    def __init__(self) -> None:
        super().__init__(r"^[0-9a-f]{64}$")
