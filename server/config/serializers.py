"""Serializer fields and base classes that implement the API's conventions."""

from datetime import UTC, datetime
from typing import Any, TypeVar

from django.db import models
from rest_framework import serializers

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
