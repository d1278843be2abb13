"""Serializer fields and base classes that implement the API's conventions."""

from copy import copy
from datetime import UTC, datetime
from typing import Any, ClassVar, TypeVar

from django.db import models
from rest_framework import serializers
from rest_framework.fields import empty

from config.timestamps import truncate_to_milliseconds

ModelT = TypeVar("ModelT", bound=models.Model)
FieldsByName = dict[str, serializers.Field[Any, Any, Any, Any]]


class TimestampField(serializers.DateTimeField):
    """ISO 8601 in UTC with millisecond precision."""

    def to_internal_value(self, value: Any) -> datetime:
        return truncate_to_milliseconds(super().to_internal_value(value))

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


class CachedFieldsSerializer(serializers.Serializer[Any]):
    """Builds its fields once for each class, where REST framework does so for each instance.

    Instances share the `child` of a list field, so a child must not read `context`.
    """

    _unbound_fields_by_class: ClassVar[dict[type, FieldsByName]] = {}

    def get_fields(self) -> FieldsByName:
        if type(self) not in self._unbound_fields_by_class:
            self._unbound_fields_by_class[type(self)] = super().get_fields()
        # An instance binds its fields to itself, so it needs its own copies.
        unbound_fields = self._unbound_fields_by_class[type(self)]
        return {name: copy(field) for name, field in unbound_fields.items()}


class RecordSerializer(CachedFieldsSerializer, serializers.ModelSerializer[ModelT]):
    """Validates and represents a model. Services do the writing, so `save` is never called."""

    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: TimestampField,
    }

    def get_extra_kwargs(self) -> dict[str, Any]:
        # `updated_at` has a model default for the server's own writes, but a client must send it.
        return {"updated_at": {"required": True}, **super().get_extra_kwargs()}


class FlatListSerializer(serializers.ListSerializer[Any]):
    """Represents a long list of records whose fields are all plain attributes.

    REST framework looks up each field's source anew for each record, which is most of the cost of
    a page of changes.
    """

    child: serializers.Serializer[Any]

    def to_representation(self, data: Any) -> list[dict[str, Any]]:
        fields = self.child.fields.items()
        converters = [(name, field.to_representation) for name, field in fields]
        return [
            {
                name: None if (value := getattr(record, name)) is None else convert(value)
                for name, convert in converters
            }
            for record in data
        ]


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
